import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, formatSigned } from '../../../format';
import { useStyles } from '../../../theme';
import { ValueChange } from './ValueChange';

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
});
