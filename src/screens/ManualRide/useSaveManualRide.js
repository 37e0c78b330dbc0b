import { useNavigation } from '@react-navigation/native';

import { getRideTitle } from '../../components/rides/rideText';
import { useOutbox } from '../../data/outbox';
import { RIDE_CHANGE_TAGS, useReplaceManualRideMutation } from '../../data/rides';

/** Returns a function that saves a request body and leaves the form, or resolves to the error. */
export function useSaveManualRide(rideId) {
  const navigation = useNavigation();
  const { submitWrite } = useOutbox();
  const [replaceManualRide] = useReplaceManualRideMutation();

  async function addRide(body) {
    const { id: outboxId, error } = await submitWrite({
      kind: 'ride',
      title: getRideTitle(body),
      request: { method: 'POST', url: '/rides/manual', body },
      invalidates: RIDE_CHANGE_TAGS,
    });
    if (!error) {
      navigation.replace('RideDetail', { outboxId });
    }
    return error;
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
