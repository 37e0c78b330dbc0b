import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '..';

const APPEARANCE_BY_STATUS = {
  pending: { tone: 'warning', icon: Clock },
  unverified: { tone: 'warning', icon: Clock },
  cancelled: { tone: 'muted', icon: Info },
  notFound: { tone: 'muted', icon: Info },
  rejected: { tone: 'error' },
};

/** Explains a purchase or restore that did not grant Premium. */
export function PurchaseBanner({ outcome, error }) {
  const { t } = useTranslation('billing');

  const appearance = APPEARANCE_BY_STATUS[outcome?.status];

  if (error) {
    return <StatusBanner tone="error" title={t('outcomes.failed.title')} message={error.message} />;
  }
  if (!appearance) {
    return null;
  }
  return (
    <StatusBanner
      {...appearance}
      title={t(`outcomes.${outcome.status}.title`)}
      message={outcome.message ?? t(`outcomes.${outcome.status}.message`)}
    />
  );
}
