import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  DiscardChangesGuard,
  ListGroup,
  ListRow,
  Screen,
  StatusBanner,
} from '../../components';
import { PlanChangeSheet } from '../../components/plan/changes/PlanChangeSheet';
import { useProposal } from '../../components/plan/changes/useProposal';
import { useRouteUpload } from '../../components/route/useRouteUpload';
import { useTargetEventIds } from '../../data/planCalendar';
import { planEdits } from '../../data/planEdits';
import { useToday } from '../../data/useToday';
import { EventEditorHeader } from './EventEditorHeader';
import { EventFields } from './EventFields';
import { createEventSchema, toEventRequest } from './eventValues';
import { RouteField } from './RouteField';

/** `event` is absent for a new event. Nothing is saved until the rider applies the proposal. */
export function EventForm({ event, initialValues }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const today = useToday();
  const isTarget = useTargetEventIds().includes(event?.id);
  const scrollRef = useRef(null);
  const { uploadRoute, isUploading } = useRouteUpload();
  const [routeFile, setRouteFile] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const proposal = useProposal({ onApplied: handleApplied });
  const { control, getValues, handleSubmit, formState } = useForm({
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createEventSchema({ today, isSaved: Boolean(event) })),
  });

  // DiscardChangesGuard must first render as not dirty.
  useEffect(() => {
    if (outcome?.hasRoute) {
      navigation.replace('RouteStrategy', { eventId: outcome.eventId });
    } else if (outcome) {
      navigation.goBack();
    }
  }, [outcome, navigation]);

  const removal = event && planEdits.removeEvent(event.id);

  const proposeEvent = values =>
    proposal.proposeEdit(planEdits.saveEvent(event?.id, toEventRequest(values)));
  const revealErrors = () => scrollRef.current.scrollTo({ y: 0 });

  // A new event exists only once its proposal is applied, so its route is uploaded then.
  async function handleApplied({ eventId }) {
    const hasRoute = routeFile !== null && getValues('kind') !== 'club';
    if (hasRoute) {
      await uploadRoute(eventId, routeFile);
    }
    setOutcome({ eventId, hasRoute });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<EventEditorHeader control={control} isSaved={Boolean(event)} isTarget={isTarget} />}
      footer={
        <>
          {proposal.error && <StatusBanner tone="error" title={proposal.error.message} />}
          <ActionButton
            label={t('planChanges:actions.review')}
            isLoading={formState.isSubmitting || isUploading}
            isDisabled={Boolean(event) && !formState.isDirty}
            onPress={() => handleSubmit(proposeEvent, revealErrors)()}
          />
        </>
      }
    >
      {event && event.kind !== 'club' && (
        <ListGroup>
          <ListRow
            icon={Mountain}
            title={t('event.routeStrategy')}
            subtitle={t('event.routeStrategyDescription')}
            onPress={() => navigation.navigate('RouteStrategy', { eventId: event.id })}
          />
        </ListGroup>
      )}
      <EventFields control={control} />
      {!event && <RouteField control={control} file={routeFile} onChange={setRouteFile} />}
      {removal && (
        <ActionButton
          variant="destructive"
          icon={Trash}
          label={t(`event.remove.${isTarget ? 'target' : event.kind}`)}
          isLoading={proposal.isProposing(removal)}
          onPress={() => proposal.proposeEdit(removal)}
        />
      )}
      <PlanChangeSheet {...proposal.sheetProps} />
      <DiscardChangesGuard isDirty={formState.isDirty && !outcome} />
    </Screen>
  );
}
