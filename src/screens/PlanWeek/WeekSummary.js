import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, RichText, StatusBanner } from '../../components';
import { WeekdaySelector } from '../../components/plan/calendar/WeekdaySelector';
import { WeekLoadText } from '../../components/plan/calendar/WeekLoadText';
import { formatWeekFocus, formatWeekNumber } from '../../components/plan/calendar/weekText';
import { useStyles } from '../../theme';
import { computeLoadSegments } from './loadSegments';

export function WeekSummary({ week, today, selectedDate, onSelectDate }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const hasNoAvailability = week.phase && week.days.every(day => day.availableMinutes === 0);

  return (
    <View style={styles.summary}>
      <View style={styles.labels}>
        <RichText variant="caption" tone="muted">
          {week.phase
            ? t('week.position', { focus: formatWeekFocus(week), number: formatWeekNumber(week) })
            : t('week.outsidePlan')}
        </RichText>
        <WeekLoadText week={week} today={today} />
      </View>
      <View aria-hidden style={styles.segments}>
        {computeLoadSegments(week).map(({ load, progress }, index) => (
          <View key={index} style={{ flex: load }}>
            <ProgressBar progress={progress} />
          </View>
        ))}
      </View>
      <WeekdaySelector days={week.days} selectedDate={selectedDate} onSelect={onSelectDate} />
      {hasNoAvailability && (
        <StatusBanner
          icon={CalendarClock}
          title={t('week.noAvailability')}
          actionLabel={t('common:actions.edit')}
          onActionPress={() => navigation.navigate('Availability')}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  summary: { gap: spacing[8], paddingBottom: spacing[8] },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing[8],
  },
  segments: { height: spacing[6], flexDirection: 'row', gap: spacing[2], marginBottom: spacing[8] },
});
