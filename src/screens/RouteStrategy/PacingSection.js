import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, SectionHeader, Text, ValueText } from '../../components';
import { useStyles } from '../../theme';
import { selectClimbAdvice } from './climbAdvice';
import { ClimbRow } from './ClimbRow';

export function PacingSection({ event, strategy }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  const { climbs, baseTarget } = strategy;
  const hasClimbs = climbs.length > 0;

  return (
    <View style={styles.section}>
      <SectionHeader title={hasClimbs ? t('route.climbsTitle') : t('route.pacingTitle')} />
      {climbs.map((climb, index) => (
        <Fragment key={climb.startM}>
          {index > 0 && <Divider />}
          <ClimbRow climb={climb} number={index + 1} advice={selectClimbAdvice(strategy, index)} />
        </Fragment>
      ))}
      <Card accessible style={styles.base}>
        <Text variant="caption" style={styles.baseLabel}>
          {hasClimbs ? t('route.base', { context: event.discipline }) : t('route.steady')}
        </Text>
        <ValueText
          variant={hasClimbs ? 'headline' : 'numericMedium'}
          value={baseTarget.value}
          unit={t(`route.targets.${baseTarget.kind}.unit`)}
        />
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing[12], marginTop: spacing[4] },
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[12],
  },
  baseLabel: { flex: 1 },
});
