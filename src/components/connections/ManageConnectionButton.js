import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useLazyGetConnectionRemovalQuery,
  useSyncConnectionMutation,
} from '../../data/connections';
import { IconButton, MenuSheet, useResultToast } from '..';
import { DisconnectSheet } from './DisconnectSheet';

export function ManageConnectionButton({ connection }) {
  const { t } = useTranslation('connections');
  const reportResult = useResultToast();
  const [syncConnection] = useSyncConnectionMutation();
  const [fetchRemoval, removalQuery] = useLazyGetConnectionRemovalQuery();
  const [openSheet, setOpenSheet] = useState(null);

  const { provider, status } = connection;
  const name = t(`names.${provider}`);

  const closeSheet = () => setOpenSheet(null);

  const handleSync = () =>
    reportResult(syncConnection(provider), t('manage.syncStarted', { name }));

  // The confirmation opens only with a current ride count.
  const handleDisconnect = async () => {
    const { error } = await reportResult(fetchRemoval(provider));
    if (!error) {
      setOpenSheet('disconnect');
    }
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="secondary"
        accessibilityLabel={t('manage.label', { name })}
        isLoading={removalQuery.isFetching}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        overline={t('title')}
        title={name}
        items={[
          status !== 'expired' && {
            label: t('manage.sync'),
            description: t('manage.syncDescription'),
            icon: RefreshCw,
            onPress: handleSync,
          },
          { label: t('manage.disconnect'), icon: Unlink, tone: 'error', onPress: handleDisconnect },
        ]}
      />
      {removalQuery.data && (
        <DisconnectSheet
          isOpen={openSheet === 'disconnect'}
          onClose={closeSheet}
          connection={connection}
          rideCount={removalQuery.data.rideCount}
        />
      )}
    </>
  );
}
