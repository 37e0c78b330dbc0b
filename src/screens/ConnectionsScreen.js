import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, OfflineBanner, Screen, StackHeader, StatusBanner, Text } from '../components';
import { PlatformList } from '../components/connections/PlatformList';
import { useListConnectionsQuery } from '../data/connections';
import { useRider } from '../data/rider';
import { useStyles } from '../theme';
import { CalendarFeedGroup } from './Connections/CalendarFeedGroup';

export function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const rider = useRider();
  const { refetch } = useListConnectionsQuery();

  return (
    <Screen header={<StackHeader title={t('title')} />} onRefresh={refetch}>
      <OfflineBanner message={t('offline')} />
      <View style={styles.introduction}>
        <Headline>{t('headline')}</Headline>
        <Text tone="muted">{t('introduction')}</Text>
      </View>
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

const createStyles = ({ spacing }) => ({
  introduction: { gap: spacing[8] },
});
