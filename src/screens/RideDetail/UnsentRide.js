import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  IconButton,
  LoadingPlaceholder,
  Screen,
  StackHeader,
  StatRow,
  StatusBanner,
  Text,
} from '../../components';
import { useUploadState } from '../../components/rides/imports/useUploadState';
import { formatRideStart } from '../../components/rides/rideText';
import { useOutbox, useOutboxBody } from '../../data/outbox';
import { useRider } from '../../data/rider';
import { useToday } from '../../data/useToday';
import { EffortChart } from './EffortChart';
import { RideHeading } from './RideHeading';
import { RideRating } from './RideRating';
import { listRideStats } from './statValues';
import { summarizeUnsentRide } from './unsentSummary';

/** What the phone knows of a ride in the outbox. */
export function UnsentRide({ item }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const rider = useRider();
  const today = useToday();
  const body = useOutboxBody(item.id);
  const uploadState = useUploadState(item);
  const { discardItem, retryItem } = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = useMemo(() => body && summarizeUnsentRide(body, rider), [body, rider]);

  const isRejected = item.status === 'rejected';

  const handleDelete = () => {
    navigation.goBack();
    discardItem(item.id);
  };

  if (!summary) {
    return (
      <Screen header={<StackHeader />}>
        <LoadingPlaceholder variant="detail" />
      </Screen>
    );
  }

  const { ride, analysis } = summary;
  const deleteButton = (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('menu.delete')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen header={<StackHeader title={formatRideStart(ride, today)} actions={deleteButton} />}>
      <StatusBanner
        {...uploadState}
        title={t('unsent.title')}
        actionLabel={isRejected ? t('common:actions.retry') : undefined}
        onActionPress={() => retryItem(item.id)}
      />
      <RideHeading ride={ride} />
      {analysis.effortChart && <EffortChart ride={ride} analysis={analysis} />}
      <StatRow stats={listRideStats(ride, rider.units)} />
      <Text variant="caption" tone="muted">
        {t('unsent.metricsPending')}
      </Text>
      <RideRating ride={ride} outboxId={item.id} />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('delete.title')}
        message={t('unsent.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={handleDelete}
      />
    </Screen>
  );
}
