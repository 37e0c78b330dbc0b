import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components';
import { useIsOnline } from '../../data/connectivity';
import { useOutboxItems } from '../../data/outbox';

export function OutboxBanner() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxItems();

  // A first attempt usually succeeds at once, and must not flash the banner.
  const hasWaitingItem = items.some(item => !isOnline || item.error);
  const rejectedCount = items.filter(item => item.status === 'rejected').length;
  const appearance =
    rejectedCount > 0
      ? { tone: 'error', title: t('outbox.rejectedCount', { count: rejectedCount }) }
      : { icon: CloudUpload, title: t('outbox.queuedCount', { count: items.length }) };

  if (!hasWaitingItem) {
    return null;
  }
  return (
    <StatusBanner
      {...appearance}
      actionLabel={t('outbox.view')}
      onActionPress={() => navigation.navigate('Outbox')}
    />
  );
}
