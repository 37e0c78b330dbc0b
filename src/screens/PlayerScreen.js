import { useRoute } from '@react-navigation/native';

import { DarkScope } from '../theme';
import { NewRide } from './Player/NewRide';
import { ResumedRide } from './Player/ResumedRide';

export function PlayerScreen() {
  const { recordingId, workoutId, testKind } = useRoute().params;

  return (
    <DarkScope>
      {recordingId ? (
        <ResumedRide recordingId={recordingId} />
      ) : (
        <NewRide workoutId={workoutId} testKind={testKind} />
      )}
    </DarkScope>
  );
}
