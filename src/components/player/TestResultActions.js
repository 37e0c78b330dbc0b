import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../data/outbox';
import { usePendingTestResult } from '../../data/player';
import { RIDER_UPDATE_TAGS, useRider } from '../../data/rider';
import { THRESHOLDS_BY_TEST_KIND } from '../../player/thresholdTests';
import { ActionButton, Text, useResultToast } from '..';

/** The buttons that accept or decline a test's result. */
export function TestResultActions({ testKind, result, peakHeartRate, onDone }) {
  const { t } = useTranslation('player');
  const rider = useRider();
  const { enqueueWrite } = useOutbox();
  const [, setPendingTestResult] = usePendingTestResult();
  const reportResult = useResultToast();

  const { field, metric } = THRESHOLDS_BY_TEST_KIND[testKind];
  const formatValue = value => t(`metrics.${metric}.value`, { value });
  // The server rejects a threshold heart rate above the maximum.
  const isAboveMaxHr = field === 'thrHr' && rider.maxHr !== null && result > rider.maxHr;
  const body = isAboveMaxHr ? { thrHr: result, maxHr: peakHeartRate } : { [field]: result };

  const closeResult = () => {
    setPendingTestResult(null);
    onDone?.();
  };
  const acceptResult = async () => {
    const write = {
      kind: 'threshold',
      title: t(`tests.${testKind}.outboxTitle`, { value: result }),
      request: { method: 'PUT', url: '/me', body },
      invalidates: RIDER_UPDATE_TAGS,
    };
    const { error } = await reportResult(enqueueWrite(write));
    if (!error) {
      closeResult();
    }
  };

  return (
    <>
      {isAboveMaxHr && (
        <Text tone="muted" align="center">
          {t('tests.raisesMaxHr', { peakHeartRate })}
        </Text>
      )}
      <ActionButton
        label={t('tests.accept', { value: formatValue(result) })}
        onPress={acceptResult}
      />
      <ActionButton
        label={
          rider[field] ? t('tests.keep', { value: formatValue(rider[field]) }) : t('tests.decline')
        }
        variant="text"
        onPress={closeResult}
      />
    </>
  );
}
