import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRange } from '../../../format';
import { useStyles, useTheme } from '../../../theme';
import { formatLiveValue, formatTarget } from '../stepText';
import { useObservedState } from '../useObservedState';
import { FittedNumber } from './FittedNumber';
import { IsCompactContext } from './IsCompactContext';
import { getRangeAppearance } from './rangeAppearance';
import { RangeIcon } from './RangeIcon';
import { RideText } from './RideText';

const ICON_SIZES = { small: 22, medium: 30, large: 48 };
const MAX_USUAL_DIGIT_COUNT = 3;

function getIconSize({ rangeStatus, digitCount, isNarrow, isCompact }) {
  if (!rangeStatus) return 0;
  if (isNarrow) return ICON_SIZES.small;
  const isLargeArrow =
    rangeStatus !== 'inRange' && digitCount < MAX_USUAL_DIGIT_COUNT && !isCompact;
  return isLargeArrow ? ICON_SIZES.large : ICON_SIZES.medium;
}

export function LiveMetricTile({ session, metric, isNarrow }) {
  const { t } = useTranslation('player');
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);
  const { value, rangeStatus } = useObservedState(session, state => state[metric]);
  const range = useObservedState(session, state => state.targets[metric]);

  const { tone } = getRangeAppearance(rangeStatus);
  const valueText = formatLiveValue(value);
  const iconSize = getIconSize({ rangeStatus, digitCount: valueText.length, isNarrow, isCompact });
  const rangeText =
    range && (isNarrow ? formatRange(range.low, range.high) : formatTarget(metric, range));

  return (
    <View
      testID={`live-${metric}`}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        isCompact && styles.compactTile,
        rangeStatus && { backgroundColor: tones[tone].background },
      ]}
    >
      <RideText variant="headline" weight="bold" tone={rangeStatus ? tone : 'muted'}>
        {t(`common:metrics.${metric}`)}
      </RideText>
      <FittedNumber
        variant="playerSecondary"
        text={valueText}
        tone={value === null ? 'muted' : tone}
        reservedWidth={iconSize}
        minDigitCount={isNarrow ? MAX_USUAL_DIGIT_COUNT : 0}
        accessory={
          rangeStatus && (
            <RangeIcon
              metric={metric}
              rangeStatus={rangeStatus}
              size={iconSize}
              style={styles.icon}
            />
          )
        }
      />
      <RideText tone={range ? 'default' : 'muted'}>
        {rangeText ?? t(`metrics.${metric}.unit`)}
      </RideText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    paddingHorizontal: spacing.cardInset,
    paddingVertical: spacing[14],
    borderRadius: radii.hero,
    backgroundColor: colors.backgroundCard,
  },
  narrowTile: { paddingLeft: spacing[10], paddingRight: spacing[4] },
  compactTile: { paddingVertical: spacing[6], borderRadius: radii.card },
  icon: { marginLeft: 'auto' },
});
