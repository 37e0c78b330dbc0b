import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Overline, RichText, Text } from '../..';
import { formatNumber, formatWeekRange } from '../../../format';
import { useStyles } from '../../../theme';

/** Summarises the changed weeks whose workouts the rider's tier hides. */
export function LaterWeeks({ weeks }) {
  const { t } = useTranslation('planChanges');
  const styles = useStyles(createStyles);

  const renderTotal = (week, key) => (
    <RichText variant="caption" tone="muted" align="right" isTabular>
      {t(`diff.weekTotals.${key}`, {
        before: formatNumber(week.before[key]),
        after: formatNumber(week.after[key]),
      })}
    </RichText>
  );

  return (
    <View style={styles.list}>
      <Overline icon={Lock}>{t('diff.laterWeeks')}</Overline>
      {weeks.map(week => (
        <View key={week.startDate} accessible style={styles.week}>
          <Text variant="headline" style={styles.range}>
            {formatWeekRange(week.startDate)}
          </Text>
          <View>
            {renderTotal(week, 'workoutCount')}
            {renderTotal(week, 'load')}
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing[10] },
  week: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  range: { flex: 1 },
});
