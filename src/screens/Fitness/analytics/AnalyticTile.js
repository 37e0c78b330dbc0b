import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Sparkline, Text, ValueText } from '../../../components';
import { joinDetails } from '../../../format';
import { useStyles } from '../../../theme';

/** Without `value`, the tile says that there is not enough data. */
export function AnalyticTile({ title, value, unit, trend = [], caption, onPress }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  const reading = value ? `${value} ${unit}` : t('notEnoughData');

  return (
    <Card
      variant={value ? 'filled' : 'dashed'}
      accessibilityLabel={joinDetails([title, reading, caption])}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="caption" tone="muted" style={styles.title}>
            {title}
          </Text>
          <Icon icon={ChevronRight} size={14} tone="muted" />
        </View>
        {value ? (
          <ValueText value={value} unit={unit} />
        ) : (
          <Text variant="headline">{reading}</Text>
        )}
      </View>
      {trend.length > 1 && <Sparkline values={trend} accessibilityLabel={caption} />}
      <Text variant="captionSmall" tone="muted">
        {caption}
      </Text>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  tile: { flex: 1, justifyContent: 'space-between', gap: spacing[8] },
  labels: { gap: spacing[2] },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing[10] },
  title: { flex: 1 },
});
