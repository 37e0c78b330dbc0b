import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components';
import { useIsOnline } from '../../data/connectivity';

export function FooterLinks({ flow: { isPurchasing, isRestoring, startRestore } }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const restoreLink = {
    label: isRestoring ? t('restore.inProgress') : t('restore.action'),
    isDisabled: isPurchasing || isRestoring,
    onPress: startRestore,
  };
  const legalLinks = [
    { label: t('legal:terms.link'), onPress: () => navigation.navigate('Terms') },
    { label: t('legal:privacy.link'), onPress: () => navigation.navigate('Privacy') },
  ];

  return <LinkRow links={isOnline ? [restoreLink, ...legalLinks] : legalLinks} />;
}
