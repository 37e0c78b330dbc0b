import { useTranslation } from 'react-i18next';

import { Introduction, OfflineBanner, Screen, StackHeader, StatusBanner } from '../components';
import { PlatformList } from '../components/connections/PlatformList';
import { useListConnectionsQuery } from '../data/connections';
import { useRider } from '../data/rider';
import { CalendarFeedGroup } from './Connections/CalendarFeedGroup';

export function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  const rider = useRider();
  const { data: connections, refetch } = useListConnectionsQuery();

  return (
    <Screen header={<StackHeader title={t('title')} />} onRefresh={refetch}>
      {connections && <OfflineBanner message={t('offline')} />}
      <Introduction title={t('headline')} message={t('introduction')} />
      {rider.externalPlan && (
        <StatusBanner
          tone="brand"
          title={t('externalPlan.title')}
          message={t('externalPlan.message')}
        />
      )}
      <PlatformList />
      <CalendarFeedGroup />
    </Screen>
  );
}
