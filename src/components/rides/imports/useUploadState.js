import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../data/connectivity';

/** Returns the icon, tone and message that describe an unsent outbox item. */
export function useUploadState({ status, error }) {
  const { t } = useTranslation('rides');
  const isOnline = useIsOnline();

  if (status === 'rejected') {
    return { icon: TriangleAlert, tone: 'error', message: error.message };
  }
  return isOnline && !error
    ? { icon: CloudUpload, tone: 'brand', message: t('upload.sending'), isSending: true }
    : { icon: Clock, tone: 'warning', message: t('upload.queued') };
}
