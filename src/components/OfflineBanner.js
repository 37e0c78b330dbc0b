import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../data/connectivity';
import { StatusBanner } from './feedback/StatusBanner';

/** Draws nothing while the phone is online. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <StatusBanner
      icon={CloudOff}
      title={t('offline.title')}
      message={message ?? t('offline.bannerMessage')}
      style={style}
    />
  );
}
