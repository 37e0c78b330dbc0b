import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Overline, Text, useIsStackedLayout, ValueText } from '..';
import { formatNumber } from '../../format';
import { useStyles, useTheme } from '../../theme';

const MIN_BAR_HEIGHT = 14;
const MAX_BAR_HEIGHT = 100;

// Above 1, so that the first bars stay clear of the threshold value over them.
const BAR_HEIGHT_EXPONENT = 1.4;

// The tallest bars rise beside the threshold value.
const HEADING_OVERLAP = 58;

function computeBarHeight(zoneIndex, zoneCount) {
  const fraction = (zoneIndex / (zoneCount - 1)) ** BAR_HEIGHT_EXPONENT;
  return MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
}

/** A threshold above one bar per zone. `zoneSet` comes from listZoneSets. */
export function ZoneBars({ zoneSet: { mode, threshold, unit, zones } }) {
  const { t } = useTranslation('account');
  const { zoneColors } = useTheme();
  const styles = useStyles(createStyles);
  const isStacked = useIsStackedLayout();

  const lowerLimits = zones.map(zone => zone.low).join(', ');

  return (
    <View>
      <View style={[styles.heading, !isStacked && styles.overlap]}>
        <Overline>{t(`zones.${mode}.overline`)}</Overline>
        <ValueText variant="display" value={formatNumber(threshold)} unit={unit} />
      </View>
      <View
        accessible
        role="img"
        accessibilityLabel={t('zones.summary', { total: zones.length, lowerLimits, unit })}
        style={styles.bars}
      >
        {zones.map(({ index, low }) => (
          <View key={index} style={styles.zone}>
            <View
              style={[
                styles.bar,
                {
                  height: computeBarHeight(index, zones.length),
                  backgroundColor: zoneColors[index],
                },
              ]}
            />
            <Text variant="captionSmall" weight="bold" allowFontScaling={false}>
              {t('zones.shortName', { number: index + 1 })}
            </Text>
            <Text
              variant="captionSmall"
              tone="muted"
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
            >
              {t('zones.openRange', { low })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  heading: { gap: spacing[4] },
  overlap: { marginBottom: -HEADING_OVERLAP, zIndex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing[4] },
  zone: { flex: 1, alignItems: 'center' },
  bar: { alignSelf: 'stretch', marginBottom: spacing[6], borderRadius: radii.chart },
});
