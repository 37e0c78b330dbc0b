import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, useToast } from '../../components';
import { PurchaseBanner } from '../../components/billing/PurchaseBanner';
import { useRestorePurchaseMutation } from '../../data/billing';
import { useIsOnline } from '../../data/connectivity';

export function RestoreGroup() {
  const { t } = useTranslation('billing');
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [restorePurchase, { data: outcome, error, isLoading }] = useRestorePurchaseMutation();

  async function handleRestore() {
    const { data } = await restorePurchase();
    if (data?.status === 'verified') {
      showToast({ message: t('restore.done') });
    }
  }

  return (
    <>
      <PurchaseBanner outcome={outcome} error={error} />
      <ListGroup footnote={t('restore.footnote')}>
        <ListRow
          icon={RotateCw}
          title={isLoading ? t('restore.inProgress') : t('restore.action')}
          hasChevron={false}
          isDisabled={isLoading || !isOnline}
          onPress={handleRestore}
        />
      </ListGroup>
    </>
  );
}
