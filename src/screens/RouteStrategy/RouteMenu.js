import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, MenuSheet } from '../../components';
import { useRemoveEventRouteMutation } from '../../data/eventRoutes';

export function RouteMenu({ eventId, fileName, onReplace, ...sheetProps }) {
  const { t } = useTranslation('fitness', { keyPrefix: 'route' });
  const [removeRoute, removal] = useRemoveEventRouteMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const items = [
    { icon: FileUp, label: t('replace'), onPress: onReplace },
    { icon: Trash, label: t('remove'), tone: 'error', onPress: () => setIsConfirming(true) },
  ];

  return (
    <>
      <MenuSheet overline={t('menu')} title={fileName} items={items} {...sheetProps} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('removeTitle')}
        message={t('removeMessage')}
        confirmLabel={t('confirmRemoval')}
        isDestructive
        isLoading={removal.isLoading || removal.isSuccess}
        errorMessage={removal.error?.message}
        onConfirm={() => removeRoute(eventId)}
      />
    </>
  );
}
