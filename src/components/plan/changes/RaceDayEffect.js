import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../..';
import { formatNumber, formatSigned } from '../../../format';
import { useStyles } from '../../../theme';

export function ValueChange({ label, before, after, tone }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      accessibilityLabel={t('diff.valueChange', { label, before, after })}
      style={styles.column}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text tone="muted">{before}</Text>
        <Icon icon={ArrowRight} size={14} tone="muted" />
        <Text variant="numericMedium" tone={tone}>
          {after}
        </Text>
      </View>
    </View>
  );
}

export function RaceDayEffect({ raceDay: { before, after } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <ValueChange
        label={t('metrics.fitness')}
        before={formatNumber(before.fitness, 1)}
        after={formatNumber(after.fitness, 1)}
        tone={after.fitness < before.fitness ? 'default' : 'brand'}
      />
      <ValueChange
        label={t('metrics.form')}
        before={formatSigned(before.form, 1)}
        after={formatSigned(after.form, 1)}
        tone={after.form < 0 ? 'warning' : 'success'}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  column: { flexGrow: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
});
