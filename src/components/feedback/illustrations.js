import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { Glow } from '../layout/Glow';

// Heights are percentages of the illustration.
const FUTURE_WEEK_HEIGHTS = [42, 52, 34, 64, 76, 88, 50, 100];
const HEIGHTS_BEFORE_GAP = [25, 33, 42, 27, 52];
const HEIGHTS_AFTER_GAP = [42, 81, 50];

function Bar({ height, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.column}>
      {children}
      <View style={[styles.bar, { height: `${height}%` }, style]} />
    </View>
  );
}

/** A season whose first week is filled in. It carries `icon`, or else ends in a flag. */
export function SeasonIllustration({ icon }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.chart}>
      <Glow preset="illustration" style={styles.glow} />
      <Bar height={31} style={styles.firstBar} />
      {FUTURE_WEEK_HEIGHTS.map(height => (
        <Bar key={height} height={height} style={styles.futureBar} />
      ))}
      <Bar height={62} style={styles.futureBar}>
        {!icon && <Icon icon={Flag} size={24} isFilled />}
      </Bar>
      {icon && (
        <View style={styles.seasonIcon}>
          <Icon icon={icon} size={26} strokeWidth={2.25} tone="onFill" />
        </View>
      )}
    </View>
  );
}

/** A chart with missing bars, and `icon` in the gap. */
export function GapIllustration({ icon, tone }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  const dashStyle = [styles.dash, { backgroundColor: tones[tone].foreground }];

  return (
    <View aria-hidden style={styles.chart}>
      {HEIGHTS_BEFORE_GAP.map(height => (
        <Bar key={height} height={height} />
      ))}
      <View style={styles.gap}>
        <IconTile icon={icon} tone={tone} size={52} style={styles.gapIcon} />
        <View style={styles.dashes}>
          <View style={dashStyle} />
          <View style={dashStyle} />
        </View>
      </View>
      {HEIGHTS_AFTER_GAP.map(height => (
        <Bar key={height} height={height} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing, zoneColors }) => ({
  chart: { flex: 1, flexDirection: 'row', gap: spacing[6] },
  // A glow that reached higher would be cut off by the top of the scroll view.
  glow: { top: '-15%', bottom: '-40%', left: -spacing.screenInset, right: -spacing.screenInset },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing[8] },
  bar: {
    alignSelf: 'stretch',
    borderRadius: spacing[8],
    backgroundColor: colors.backgroundControl,
  },
  firstBar: { backgroundColor: colors.brandFill },
  futureBar: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: zoneColors[1],
    backgroundColor: colors.backgroundBase,
    opacity: 0.8,
  },
  seasonIcon: {
    position: 'absolute',
    padding: spacing[14],
    borderRadius: radii.card,
    backgroundColor: colors.brandFill,
    boxShadow: shadows.button,
  },
  gap: { flex: 2.2, alignItems: 'center', justifyContent: 'flex-end', gap: spacing[16] },
  gapIcon: { borderRadius: radii.full },
  dashes: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing[4] },
  dash: { flex: 1, height: spacing[6], borderRadius: radii.full },
});
