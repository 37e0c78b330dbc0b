import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Gauge from 'lucide-react-native/icons/gauge';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, DatedRow, Icon, StatusLabel, Text } from '..';
import { useRider } from '../../data/rider';
import { formatNumber, joinDetails } from '../../format';
import { useStyles } from '../../theme';
import { formatAttribution, getRideTitle, listRideBasics } from './rideText';

// Power is the usual source of Load, so it has no mark.
const LOAD_SOURCE_ICONS = { hr: HeartPulse, rpe: Gauge };

export function RideListItem({ ride, onPress }) {
  const { t } = useTranslation('rides');
  const { units } = useRider();
  const styles = useStyles(createStyles);

  const title = getRideTitle(ride);
  const details = joinDetails(listRideBasics(ride, units));
  const attribution = formatAttribution(ride);
  const load = formatNumber(ride.load);
  const hasPersonalBest = ride.personalBests.length > 0;
  const summary = joinDetails([
    title,
    details,
    ride.needsRating ? t('list.needsRating') : t(`list.load.${ride.loadSource}`, { load }),
    hasPersonalBest && t('list.personalBest'),
    attribution,
  ]);

  return (
    <DatedRow date={ride.date} tone="muted">
      <Card accessibilityLabel={summary} onPress={onPress} style={styles.card}>
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <Text variant="headline" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {hasPersonalBest && <Icon icon={Trophy} size={15} tone="warning" />}
          </View>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
          {attribution && <StatusLabel label={attribution} />}
        </View>
        {ride.needsRating ? (
          <Badge label={t('list.rate')} />
        ) : (
          <View style={styles.load}>
            <Text variant="title2">{load}</Text>
            <StatusLabel
              icon={LOAD_SOURCE_ICONS[ride.loadSource]}
              label={t('common:metrics.load')}
            />
          </View>
        )}
      </Card>
    </DatedRow>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  card: {
    minHeight: sizes.listRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing[14],
    paddingVertical: spacing[10],
  },
  labels: { flex: 1, gap: spacing[2] },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
  title: { flexShrink: 1, minWidth: 0 },
  load: { alignItems: 'flex-end' },
});
