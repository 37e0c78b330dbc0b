import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '../../components';
import { useDeleteMemoryMutation } from '../../data/coach';

/** Is closed while `item` is null. */
export function DeleteMemorySheet({ item, onClose }) {
  const { t } = useTranslation('coach');
  const showToast = useToast();
  const [deleteMemory, request] = useDeleteMemoryMutation();

  const handleClose = () => {
    request.reset();
    onClose();
  };
  const handleConfirm = async () => {
    const { error } = await deleteMemory(item.id);
    if (!error) {
      showToast({ message: t('memory.deleted') });
      handleClose();
    }
  };

  return (
    <ConfirmSheet
      isDestructive
      isOpen={item !== null}
      title={t('memory.deleteTitle')}
      message={t('memory.deleteMessage', { text: item?.text })}
      confirmLabel={t('common:actions.delete')}
      isLoading={request.isLoading}
      errorMessage={request.error?.message}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
