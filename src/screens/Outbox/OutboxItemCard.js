import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Card, IconButton, IconTile, StatusLabel, Text } from '../../components';
import { formatDate, joinDetails } from '../../format';
import { useStyles } from '../../theme';

const ICONS_BY_KIND = {
  ride: Bike,
  import: FileUp,
  rating: Gauge,
  completion: Dumbbell,
  threshold: Zap,
  units: Ruler,
  coachMessage: MessageCircle,
  deviceSend: Watch,
};
const APPEARANCE_BY_STATUS = {
  queued: { icon: Clock, tone: 'warning' },
  rejected: { icon: TriangleAlert, tone: 'error' },
};

export function OutboxItemCard({
  item: { kind, title, createdAt, status, error },
  onRetry,
  onDiscard,
}) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={ICONS_BY_KIND[kind]} />
        <View accessible style={styles.labels}>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails([t(`outbox.kinds.${kind}`), formatDate(new Date(createdAt), 'dateTime')])}
          </Text>
          <StatusLabel {...APPEARANCE_BY_STATUS[status]} label={t(`outbox.statuses.${status}`)} />
        </View>
        <IconButton
          icon={Trash}
          variant="secondary"
          accessibilityLabel={t('outbox.discard')}
          onPress={onDiscard}
        />
      </View>
      {error && <Text>{error.message}</Text>}
      {error && (
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('common:actions.retry')}
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[12] },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[2] },
});
