import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { Dot } from '../icons/Dot';
import { useHasShortLines } from '../layout/breakpoints';
import { Text } from '../text/Text';

const DOT_SIZE = 7;
// A legend with more zones wraps, and is aligned in columns.
const MAX_SINGLE_ROW_ZONE_COUNT = 4;

/** `secondsByZone` is indexed by zone. Empty zones are omitted. */
export function TimeInZoneBar({ secondsByZone }) {
  const { t } = useTranslation();
  const { zoneColors } = useTheme();
  const styles = useStyles(createStyles);
  const hasShortLines = useHasShortLines();

  const zones = secondsByZone
    .map((durationS, index) => ({
      durationS,
      color: zoneColors[index],
      label: t('charts.zoneLabel', {
        number: index + 1,
        name: t(`zones.${index}`),
      }),
    }))
    .filter(zone => zone.durationS > 0);
  const isGrid = hasShortLines || zones.length > MAX_SINGLE_ROW_ZONE_COUNT;
  const gridCellStyle = hasShortLines ? styles.half : styles.third;

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {zones.map(({ label, color, durationS }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: durationS, backgroundColor: color }]}
          />
        ))}
      </View>
      <View style={[styles.legend, !isGrid && styles.singleRow]}>
        {zones.map(({ label, color, durationS }) => (
          <View key={label} accessible style={isGrid && gridCellStyle}>
            <View style={styles.legendTitle}>
              <Dot color={color} size={DOT_SIZE} />
              <Text variant="captionSmall" tone="muted">
                {label}
              </Text>
            </View>
            <Text variant="headline" style={styles.duration}>
              {formatDuration(durationS)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[10] },
  bar: { height: spacing[14], flexDirection: 'row', gap: spacing[2] },
  segment: { width: spacing[4], borderRadius: spacing[4] },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[10] },
  singleRow: { columnGap: spacing[14] },
  half: { minWidth: '50%' },
  third: { minWidth: '33.3%' },
  legendTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
  duration: { marginLeft: DOT_SIZE + spacing[4] },
});
