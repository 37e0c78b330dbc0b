import { useTranslation } from 'react-i18next';

import { useDisconnectMutation } from '../../data/connections';
import { ConfirmSheet, Text, useToast } from '..';

export function DisconnectSheet({ connection, rideCount, isOpen, onClose }) {
  const { t } = useTranslation('connections');
  const showToast = useToast();
  const [disconnect, request] = useDisconnectMutation();

  const name = t(`names.${connection.provider}`);
  const canClearCalendar = connection.canSendWorkouts && connection.status !== 'expired';

  async function handleConfirm() {
    const { error } = await disconnect(connection.provider);
    if (!error) {
      onClose();
      showToast({ message: t('disconnect.success', { name }) });
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      overline={t('title')}
      title={t('disconnect.title', { name })}
      message={t('disconnect.rides', { name, count: rideCount })}
      confirmLabel={t('disconnect.confirm', { count: rideCount })}
      isLoading={request.isLoading}
      errorMessage={request.error?.message}
      onConfirm={handleConfirm}
    >
      {canClearCalendar && (
        <Text variant="bodyLarge" tone="muted">
          {t('disconnect.workouts')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
