import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListConnectionsQuery } from '../../data/connections';
import { zProvider } from '../../data/generated/schemas';
import { useStyles, useTheme } from '../../theme';
import { Card, QueryContent, Skeleton, SkeletonGroup, Text } from '..';
import { PlatformCard } from './PlatformCard';
import { useAuthorization } from './useAuthorization';

const CARD_HEIGHT = 76;

export function PlatformList() {
  const { t } = useTranslation('connections');
  const { radii } = useTheme();
  const styles = useStyles(createStyles);
  const query = useListConnectionsQuery();
  const { connectPlatform, isConnecting } = useAuthorization();

  const skeleton = (
    <SkeletonGroup style={styles.list}>
      {zProvider.options.map(provider => (
        <Skeleton key={provider} height={CARD_HEIGHT} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );

  return (
    <QueryContent query={query} errorTitle={t('loadError')} skeleton={skeleton}>
      {({ items }) => (
        <View style={styles.list}>
          {items.map(connection => (
            <PlatformCard
              key={connection.provider}
              connection={connection}
              isConnecting={isConnecting(connection.provider)}
              onConnect={() => connectPlatform(connection.provider)}
            />
          ))}
          {items.length === 0 && (
            <Card variant="dashed">
              <Text tone="muted">{t('noPlatforms')}</Text>
            </Card>
          )}
        </View>
      )}
    </QueryContent>
  );
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing.listGap },
});
