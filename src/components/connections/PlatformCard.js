import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { ActionButton, Card, Divider, IconTile, Text } from '..';
import { ConnectionDetails } from './ConnectionDetails';
import { ManageConnectionButton } from './ManageConnectionButton';

const PLATFORM_ICONS = { strava: Route, garmin: Watch, wahoo: Gauge };
const MIN_HEADING_WIDTH = 180;

export function PlatformCard({ connection, isConnecting, onConnect }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);

  const { provider, status, errorCode, hasCalendar } = connection;
  const name = t(`names.${provider}`);
  const isDisconnected = status === 'disconnected';
  const needsReconnect = status === 'expired' || errorCode?.startsWith('missing_');

  const renderConnectButton = key => (
    <ActionButton
      size="medium"
      label={t(`${key}.action`)}
      accessibilityLabel={t(`${key}.label`, { name })}
      isLoading={isConnecting}
      onPress={onConnect}
      style={styles.connectButton}
    />
  );

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <IconTile icon={PLATFORM_ICONS[provider]} size={44} />
          <View style={styles.labels}>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" tone="muted">
              {t(hasCalendar ? 'capabilities.ridesAndWorkouts' : 'capabilities.rides')}
            </Text>
          </View>
        </View>
        {isDisconnected ? (
          renderConnectButton('connect')
        ) : (
          <ManageConnectionButton connection={connection} />
        )}
      </View>
      {!isDisconnected && (
        <>
          <Divider />
          <ConnectionDetails connection={connection} />
        </>
      )}
      {needsReconnect && renderConnectButton('reconnect')}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[12] },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[12] },
  // The heading takes nearly all spare width. A button that wraps has its own line to fill.
  heading: {
    flexGrow: 100,
    flexBasis: MIN_HEADING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
  },
  labels: { flex: 1, gap: spacing[2] },
  connectButton: { flexGrow: 1 },
});
