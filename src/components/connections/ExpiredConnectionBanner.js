import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConnections } from '../../data/connections';
import { StatusBanner } from '..';
import { STATUS_APPEARANCES } from './statusAppearance';

export function ExpiredConnectionBanner() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const expiredConnections = useConnections().filter(({ status }) => status === 'expired');

  if (expiredConnections.length === 0) {
    return null;
  }
  return (
    <StatusBanner
      {...STATUS_APPEARANCES.expired}
      title={t('expiredBanner.title')}
      message={t('expiredBanner.message', {
        count: expiredConnections.length,
        name: t(`names.${expiredConnections[0].provider}`),
      })}
      actionLabel={t('reconnect.action')}
      onActionPress={() => navigation.navigate('Connections')}
    />
  );
}
