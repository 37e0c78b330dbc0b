import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader, StepProgress, Text } from '../../components';
import { SignOutSheet } from '../../components/account/SignOutSheet';

export function StepHeader({ stepIndex, stepCount }) {
  const { t } = useTranslation('account');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const position = { number: stepIndex + 1, total: stepCount };

  return (
    <>
      <StackHeader
        onBack={stepIndex === 0 ? () => setIsSignOutOpen(true) : undefined}
        actions={
          <Text aria-hidden variant="caption" tone="muted">
            {t('onboarding.position', position)}
          </Text>
        }
      >
        <StepProgress
          count={stepCount}
          completedCount={position.number}
          accessibilityLabel={t('onboarding.progress', position)}
        />
      </StackHeader>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
