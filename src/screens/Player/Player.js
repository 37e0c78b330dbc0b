import { RideView } from './ride/RideView';
import { RideEnding } from './RideEnding';
import { RideSetup } from './RideSetup';
import { useObservedState } from './useObservedState';
import { useRideSession } from './useRideSession';

export function Player({ recording }) {
  const { session, sensors } = useRideSession(recording);
  const status = useObservedState(session, state => state.status);

  if (status === 'ready') {
    return <RideSetup session={session} sensors={sensors} />;
  }
  if (status === 'finished' || status === 'discarded') {
    return <RideEnding session={session} isDiscarded={status === 'discarded'} />;
  }
  return <RideView session={session} sensors={sensors} />;
}
