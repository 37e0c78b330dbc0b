import { LoadingPlaceholder, Screen, StackHeader } from '../../components';
import { useStoredRecordings } from '../../data/recordings';
import { Player } from './Player';

export function ResumedRide({ recordingId }) {
  const recording = useStoredRecordings().recordings.find(({ id }) => id === recordingId);

  if (recording) {
    return <Player recording={recording} />;
  }

  return (
    <Screen header={<StackHeader isModal />}>
      <LoadingPlaceholder variant="detail" />
    </Screen>
  );
}
