import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { retryRequested, selectIsServerReachable, useIsOnline } from '../data/connectivity';
import { StatusBanner } from './feedback/StatusBanner';

/** Draws nothing while the phone is online and the server answers. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isServerReachable = useSelector(selectIsServerReachable);

  if (isOnline && isServerReachable) {
    return null;
  }
  return (
    <StatusBanner
      icon={CloudOff}
      title={isOnline ? t('offline.unreachableTitle') : t('offline.title')}
      message={message ?? t('offline.bannerMessage')}
      actionLabel={isOnline ? t('offline.retry') : undefined}
      onActionPress={() => dispatch(retryRequested())}
    />
  );
}
