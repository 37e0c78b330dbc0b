import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components';
import { useOutboxItems } from '../../data/outbox';

export function ExpiredSessionBanner({ email }) {
  const { t } = useTranslation('account');
  const unsentItems = useOutboxItems();

  return (
    <StatusBanner
      title={t('signIn.expiredTitle')}
      message={t('signIn.expiredMessage', { count: unsentItems.length, email })}
    />
  );
}
