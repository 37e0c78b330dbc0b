import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../data/useToday';
import { formatNearbyDate, formatNumber, formatSigned } from '../../format';
import { useStyles } from '../../theme';
import { ValueChange } from '../plan/changes/ValueChange';

/** A proposal's effect on Form at the next ride and on Fitness at the goal event. Either can be null. */
export function ActionEffects({ formEffect, raceDay }) {
  const { t } = useTranslation('coach');
  const today = useToday();
  const styles = useStyles(createStyles);

  if (!formEffect && !raceDay) {
    return null;
  }
  return (
    <View style={styles.row}>
      {formEffect && (
        <ValueChange
          label={t('action.formOn', { day: formatNearbyDate(formEffect.date, today) })}
          before={formatSigned(formEffect.before)}
          after={formatSigned(formEffect.after)}
          tone={formEffect.after > formEffect.before ? 'success' : 'default'}
        />
      )}
      {raceDay && (
        <ValueChange
          label={t('action.raceDayFitness')}
          before={formatNumber(raceDay.before.fitness, 1)}
          after={formatNumber(raceDay.after.fitness, 1)}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
});
