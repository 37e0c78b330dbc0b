import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '../../components';
import { useDeleteRideMutation } from '../../data/rides';

export function DeleteRideSheet({ rideId, isOpen, onClose }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const showToast = useToast();
  const [deleteRide, { isLoading, error }] = useDeleteRideMutation();

  const handleConfirm = async () => {
    const result = await deleteRide(rideId);
    if (!result.error) {
      showToast({ message: t('delete.done') });
      navigation.goBack();
    }
  };

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={handleConfirm}
      isLoading={isLoading}
      errorMessage={error?.message}
    />
  );
}
