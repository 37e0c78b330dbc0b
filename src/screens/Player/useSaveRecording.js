import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useQueueRecording } from '../../data/recordings';
import { isStrengthSession } from '../../player/recording';
import { computeTestResult } from '../../player/thresholdTests';

/** Returns a function that saves a Recording and resolves to the route to open next, if any. */
export function useSaveRecording() {
  const { t } = useTranslation('player');
  const queueRecording = useQueueRecording();
  const showToast = useToast();

  return async function saveRecording(recording) {
    const { workout } = recording;
    const outboxId = await queueRecording(recording);
    if (isStrengthSession(workout)) {
      showToast({ message: t('end.strengthDone', { name: workout.name }) });
      return null;
    }
    if (workout.testKind) {
      const result = computeTestResult(recording);
      return { name: 'TestResult', params: { outboxId, testKind: workout.testKind, result } };
    }
    return { name: 'RideDetail', params: { outboxId } };
  };
}
