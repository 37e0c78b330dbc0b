import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components';

export function DiscardSheet({ isOpen, workout, onConfirm, onClose }) {
  const { t } = useTranslation('player');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('discard.title', { context: workout?.type })}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
