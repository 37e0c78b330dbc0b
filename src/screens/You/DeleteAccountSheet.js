import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmSheet, StatusBanner, useToast } from '../../components';
import { useDeleteRiderMutation, useRider } from '../../data/rider';
import { endSession } from '../../data/session/session';

export function DeleteAccountSheet({ isOpen, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { tier } = useRider();
  const [deleteRider, { error, isLoading, reset }] = useDeleteRiderMutation();

  const handleClose = () => {
    reset();
    onClose();
  };

  const handleConfirm = async () => {
    const result = await deleteRider();
    if (!result.error) {
      await dispatch(endSession());
      showToast({ message: t('deleteAccount.deleted') });
    }
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      overline={t('deleteAccount.overline')}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      cancelLabel={t('deleteAccount.cancel')}
      isDestructive
      isLoading={isLoading}
      errorMessage={error?.message}
      onConfirm={handleConfirm}
    >
      {tier === 'premium' && (
        <StatusBanner
          title={t('deleteAccount.subscriptionTitle')}
          message={t('deleteAccount.subscriptionMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
