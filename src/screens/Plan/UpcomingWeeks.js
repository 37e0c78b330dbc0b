import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, SectionHeader, Text, Touchable } from '../../components';
import { hasEntries, omitHighlight } from '../../components/plan/calendar/dayContent';
import { DayRow } from '../../components/plan/calendar/DayRow';
import { WeekdaySelector } from '../../components/plan/calendar/WeekdaySelector';
import { WeekLoadText } from '../../components/plan/calendar/WeekLoadText';
import { selectWeek } from '../../data/planCalendar';
import { formatWeekRange, getMonday, shiftDate } from '../../format';
import { useStyles } from '../../theme';

const LISTED_DAY_COUNT = 14;

/** Omits rest days, past days, and what the card for today already shows. */
function selectListedDays(week, today) {
  const endDate = shiftDate(today, LISTED_DAY_COUNT);
  return week.days
    .filter(day => day.date >= today && day.date < endDate)
    .map(day => (day.date === today ? omitHighlight(day) : day))
    .filter(day => hasEntries(day) || day.unavailableReason);
}

function WeekSection({ title, week, today, emptyMessage }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const isCurrent = week.startDate <= today;
  const days = selectListedDays(week, today);

  const openWeek = date => navigation.navigate('PlanWeek', { date });

  if (days.length === 0 && !isCurrent && !emptyMessage) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Touchable onPress={() => openWeek(isCurrent ? today : week.startDate)} style={styles.header}>
        <SectionHeader
          title={title}
          trailing={<WeekLoadText week={week} today={today} />}
          style={styles.title}
        />
        <Icon icon={ChevronRight} size={16} tone="muted" />
      </Touchable>
      {week.isRecovery && (
        <Text variant="caption" tone="muted">
          {t('week.recoveryNote')}
        </Text>
      )}
      {isCurrent && <WeekdaySelector days={week.days} selectedDate={today} onSelect={openWeek} />}
      {days.map(day => (
        <DayRow key={day.date} day={day} today={today} />
      ))}
      {days.length === 0 && emptyMessage && <Text tone="muted">{emptyMessage}</Text>}
    </View>
  );
}

/** Lists the next 14 days, which touch up to three weeks. */
export function UpcomingWeeks({ calendar, today }) {
  const { t } = useTranslation('plan');

  const [currentWeek, nextWeek, lastWeek] = [0, 1, 2].map(weekOffset =>
    selectWeek(calendar, shiftDate(getMonday(today), weekOffset * daysInWeek)),
  );

  return (
    <>
      {currentWeek && <WeekSection title={t('week.current')} week={currentWeek} today={today} />}
      {nextWeek && (
        <WeekSection
          title={t('week.next')}
          week={nextWeek}
          today={today}
          emptyMessage={t('week.empty')}
        />
      )}
      {lastWeek && (
        <WeekSection title={formatWeekRange(lastWeek.startDate)} week={lastWeek} today={today} />
      )}
    </>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  section: { gap: spacing.listGap },
  header: {
    minHeight: sizes.minTouchTarget,
    marginBottom: -spacing[8],
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
  },
  title: { flex: 1 },
});
