import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { ChartCanvas, Icon, useSvgId, VerticalGradient } from '../../components';
import { useStyles, useTheme } from '../../theme';

const BAR_GAP = 4;
const BAR_RADIUS = 8;
const BAR_BOTTOM_OPACITY = 0.42;

/**
 * A decorative bar chart. `heights` are fractions of `height`. The first `freeCount` bars are
 * grey, and `icon` stands on the last bar.
 */
export function FeatureChart({ heights, height, freeCount = 0, isCentered, icon }) {
  const { colors, spacing, zoneColors } = useTheme();
  const styles = useStyles(createStyles);
  const freeGradientId = useSvgId();
  const premiumGradientId = useSvgId();

  const iconPosition = {
    width: `${100 / heights.length}%`,
    bottom: heights.at(-1) * height + spacing[6],
  };

  function renderBars(width) {
    const stride = (width + BAR_GAP) / heights.length;
    const barWidth = stride - BAR_GAP;
    return heights.map((fraction, index) => (
      <Rect
        key={index}
        x={index * stride}
        y={((1 - fraction) * height) / (isCentered ? 2 : 1)}
        width={barWidth}
        height={fraction * height}
        rx={Math.min(BAR_RADIUS, barWidth / 2)}
        fill={`url(#${index < freeCount ? freeGradientId : premiumGradientId})`}
      />
    ));
  }

  return (
    <View aria-hidden>
      <ChartCanvas height={height}>
        {width => (
          <>
            <VerticalGradient
              id={freeGradientId}
              color={zoneColors[0]}
              bottomOpacity={BAR_BOTTOM_OPACITY}
            />
            <VerticalGradient
              id={premiumGradientId}
              color={colors.chartFitness}
              bottomOpacity={BAR_BOTTOM_OPACITY}
            />
            {renderBars(width)}
          </>
        )}
      </ChartCanvas>
      {icon && (
        <View style={[styles.icon, iconPosition]}>
          <Icon icon={icon} size={18} isFilled />
        </View>
      )}
    </View>
  );
}

const createStyles = () => ({
  icon: { position: 'absolute', right: -BAR_GAP / 2, alignItems: 'center' },
});
