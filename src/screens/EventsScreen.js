import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'lodash-es';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  DatedRow,
  EmptyPlaceholder,
  IconButton,
  QueryContent,
  Screen,
  ScreenList,
  SectionHeader,
  StackHeader,
} from '../components';
import { EventListItem } from '../components/plan/calendar/EventListItem';
import { useListEventsQuery } from '../data/plan';
import { formatDate, formatDuration, joinDetails } from '../format';
import { useStyles } from '../theme';

function EventRow({ event }) {
  const { t } = useTranslation('plan');

  if (!event.repeatsWeekly) {
    return (
      <DatedRow date={event.date}>
        <EventListItem event={event} />
      </DatedRow>
    );
  }

  const details = joinDetails([
    t('event.everyWeekday', { weekday: formatDate(event.date, 'weekday') }),
    formatDuration(event.durationS),
    event.repeatUntil &&
      t('events.until', { date: formatDate(event.repeatUntil, 'dayMonthShort') }),
  ]);
  return <EventListItem event={event} details={details} />;
}

/** Lists the weekly rides, then the other events by month. */
function EventList({ events, onRefresh }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  const sortedEvents = sortBy(events, [event => !event.repeatsWeekly, 'date']);
  const sectionTitles = sortedEvents.map(event =>
    event.repeatsWeekly ? t('events.weekly') : formatDate(event.date, 'monthYear'),
  );

  return (
    <ScreenList
      data={sortedEvents}
      onRefresh={onRefresh}
      renderItem={({ item, index }) => (
        <>
          {sectionTitles[index] !== sectionTitles[index - 1] && (
            <SectionHeader title={sectionTitles[index]} style={styles.sectionHeader} />
          )}
          <EventRow event={item} />
        </>
      )}
    />
  );
}

export function EventsScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const query = useListEventsQuery();

  const addEvent = () => navigation.navigate('EventEditor');

  return (
    <Screen
      isScrollable={!query.data?.items.length}
      header={
        <StackHeader
          title={t('menu.events.label')}
          actions={
            <IconButton icon={Plus} accessibilityLabel={t('events.add')} onPress={addEvent} />
          }
        />
      }
    >
      <QueryContent query={query} errorTitle={t('events.errorTitle')}>
        {({ items }) =>
          items.length > 0 ? (
            <EventList events={items} onRefresh={query.refetch} />
          ) : (
            <EmptyPlaceholder
              title={t('events.emptyTitle')}
              message={t('events.emptyMessage')}
              actionLabel={t('events.add')}
              onActionPress={addEvent}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  sectionHeader: { marginVertical: spacing[10] },
});
