import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOutboxItem } from '../data/outbox';
import { SavedRide } from './RideDetail/SavedRide';
import { UnsentRide } from './RideDetail/UnsentRide';

/** Takes `rideId`, or the `outboxId` of a ride that may not have reached the server yet. */
export function RideDetailScreen() {
  const navigation = useNavigation();
  const { rideId, outboxId } = useRoute().params;
  const item = useOutboxItem(outboxId);

  const sentRide = item?.response ?? undefined;

  // The outbox forgets a sent item after a while.
  useEffect(() => {
    if (sentRide) {
      navigation.setParams({ rideId: sentRide.id });
    }
  }, [navigation, sentRide]);

  if (item && !sentRide) {
    return <UnsentRide item={item} />;
  }

  const savedRideId = sentRide?.id ?? rideId;
  return (
    <SavedRide key={savedRideId} rideId={savedRideId} outboxId={outboxId} sentRide={sentRide} />
  );
}
