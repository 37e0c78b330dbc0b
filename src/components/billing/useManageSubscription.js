import { useTranslation } from 'react-i18next';

import { useToast } from '..';
import { useServices } from '../../ServicesContext';

/** Returns a function that opens the subscriptions page of a store. */
export function useManageSubscription() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const showToast = useToast();

  return store =>
    billing.manageSubscription(store).catch(() =>
      showToast({
        tone: 'error',
        message: t('errors.manage_failed', { store: t(`stores.${store}`) }),
      }),
    );
}
