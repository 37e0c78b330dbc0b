import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardChangesSheet({ isOpen, onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      overline={t('discard.overline')}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
