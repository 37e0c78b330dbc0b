import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '../../components';
import { TestResultActions } from '../../components/player/TestResultActions';
import { usePendingTestResult } from '../../data/player';

/** Offers a test's result again if the rider left its screen, or the app was killed there. */
export function PendingResultSheet() {
  const { t } = useTranslation('player');
  const [testResult] = usePendingTestResult();
  const [isOpen, setIsOpen] = useState(true);

  if (!testResult) {
    return null;
  }

  const { testKind, result } = testResult;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      overline={t('tests.complete')}
      title={t(`tests.${testKind}.pendingTitle`, { result })}
      footer={<TestResultActions {...testResult} />}
    >
      <Text variant="bodyLarge" tone="muted">
        {t(`tests.${testKind}.resultMessage`)}
      </Text>
    </Sheet>
  );
}
