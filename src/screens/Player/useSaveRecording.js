import { maxBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { usePendingTestResult } from '../../data/player';
import { useQueueRecording } from '../../data/recordings';
import { isStrengthSession } from '../../player/recording';
import { computeTestResult } from '../../player/thresholdTests';

/** Returns a function that saves a Recording and resolves to the route to open next, if any. */
export function useSaveRecording() {
  const { t } = useTranslation('player');
  const queueRecording = useQueueRecording();
  const [, setPendingTestResult] = usePendingTestResult();
  const showToast = useToast();

  async function saveTest(recording) {
    const testResult = {
      testKind: recording.workout.testKind,
      result: computeTestResult(recording),
      peakHeartRate: maxBy(recording.samples, 'heartRate')?.heartRate,
    };
    // Queueing writes the persisted state, and so the result, before it deletes the recording.
    if (testResult.result !== null) setPendingTestResult(testResult);
    const outboxId = await queueRecording(recording);
    return { name: 'TestResult', params: { outboxId, ...testResult } };
  }

  return async function saveRecording(recording) {
    const { workout } = recording;
    if (workout.testKind) {
      return saveTest(recording);
    }
    const outboxId = await queueRecording(recording);
    if (isStrengthSession(workout)) {
      showToast({ message: t('end.strengthDone', { name: workout.name }) });
      return null;
    }
    return { name: 'RideDetail', params: { outboxId } };
  };
}
