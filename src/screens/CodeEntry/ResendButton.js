import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, useToast } from '../../components';
import { useRequestCodeMutation } from '../../data/session/auth';
import { formatTimer } from '../../format';
import { useServices } from '../../ServicesContext';

// A new code replaces the previous one, whose email may still be in transit.
const RESEND_DELAY_S = 30;

export function ResendButton({ email, onSent, onError }) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const showToast = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [sentAt, setSentAt] = useState(clock.now);
  const [elapsedS, setElapsedS] = useState(0);

  // The time comes from the clock, because timers stop while the rider is in their mail app.
  useEffect(() => {
    const interval = setInterval(
      () => setElapsedS(Math.round((clock.now() - sentAt) / 1000)),
      1000,
    );
    return () => clearInterval(interval);
  }, [clock, sentAt]);

  const remainingS = RESEND_DELAY_S - elapsedS;

  const handlePress = async () => {
    const { error } = await requestCode(email);
    if (error) {
      onError(error.message);
      return;
    }
    setSentAt(clock.now());
    setElapsedS(0);
    showToast({ message: t('codeEntry.resent') });
    onSent();
  };

  return (
    <ActionButton
      variant="text"
      label={
        remainingS > 0
          ? t('codeEntry.resendIn', { time: formatTimer(remainingS) })
          : t('codeEntry.resend')
      }
      isDisabled={remainingS > 0}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
