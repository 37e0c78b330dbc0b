import { useNavigation } from '@react-navigation/native';

import { getRideTitle } from '../../components/rides/rideText';
import { useOutbox } from '../../data/outbox';
import { RIDE_CHANGE_TAGS, useReplaceManualRideMutation } from '../../data/rides';

/** Returns a function that saves a request body and leaves the form, or resolves to the error. */
export function useSaveManualRide(rideId) {
  const navigation = useNavigation();
  const { discardItem, enqueueWrite, waitForAttempt } = useOutbox();
  const [replaceManualRide] = useReplaceManualRideMutation();

  async function addRide(body) {
    const outboxId = await enqueueWrite({
      kind: 'ride',
      title: getRideTitle(body),
      request: { method: 'POST', url: '/rides/manual', body },
      invalidates: RIDE_CHANGE_TAGS,
    });
    const item = await waitForAttempt(outboxId);
    if (item?.status === 'rejected') {
      // The form still holds the values, so the rider corrects them there.
      await discardItem(outboxId);
      return item.error;
    }
    navigation.replace('RideDetail', { outboxId });
    return undefined;
  }

  async function editRide(body) {
    const { error } = await replaceManualRide({ rideId, ...body });
    if (!error) {
      navigation.goBack();
    }
    return error;
  }

  return rideId ? editRide : addRide;
}
