import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, StackHeader } from '../components';
import { useEvent } from '../data/planCalendar';
import { EventForm } from './EventEditor/EventForm';
import { createNewEventValues, toEventValues } from './EventEditor/eventValues';

/** Edits the route's `eventId`. Without it, `kind`, `date` and `priority` preset a new event. */
export function EventEditorScreen() {
  const { t } = useTranslation('plan');
  const { eventId, ...presets } = useRoute().params ?? {};
  const query = useEvent(eventId);

  if (!eventId) {
    return <EventForm initialValues={createNewEventValues(presets)} />;
  }
  return (
    <QueryContent
      query={query}
      errorTitle={t('event.errorTitle')}
      renderPlaceholder={placeholder => (
        <Screen header={<StackHeader isModal />}>{placeholder}</Screen>
      )}
    >
      {event => <EventForm event={event} initialValues={toEventValues(event)} />}
    </QueryContent>
  );
}
