import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PlaceholderScrollView, QueryContent, Screen } from '../components';
import { useWeek } from '../data/planCalendar';
import { useToday } from '../data/useToday';
import { getMonday } from '../format';
import { useStyles } from '../theme';
import { WeekDays } from './PlanWeek/WeekDays';
import { WeekHeader } from './PlanWeek/WeekHeader';
import { WeekSummary } from './PlanWeek/WeekSummary';

/** Shows the week that contains the route's `date`. */
export function PlanWeekScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { date } = useRoute().params;
  const today = useToday();
  const styles = useStyles(createStyles);
  const monday = getMonday(date);
  const query = useWeek(monday);

  const selectDate = nextDate => navigation.setParams({ date: nextDate });
  const selectWeek = nextMonday => selectDate(nextMonday === getMonday(today) ? today : nextMonday);

  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <WeekHeader monday={monday} onChange={selectWeek} />
      <QueryContent
        query={query}
        errorTitle={t('week.errorTitle')}
        renderPlaceholder={placeholder => (
          <PlaceholderScrollView>{placeholder}</PlaceholderScrollView>
        )}
      >
        {week => (
          <>
            <WeekSummary week={week} today={today} selectedDate={date} onSelectDate={selectDate} />
            <WeekDays key={monday} week={week} today={today} selectedDate={date} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing[4], paddingBottom: 0 },
});
