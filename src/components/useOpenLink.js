import { useTranslation } from 'react-i18next';

import { useServices } from '../ServicesContext';
import { useToast } from './feedback/ToastProvider';

/** Returns `openLink(url, errorMessage)`, which shows a toast if no app can open `url`. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return (url, errorMessage = t('linkError')) =>
    links.openUrl(url).catch(() => showToast({ tone: 'error', message: errorMessage }));
}
