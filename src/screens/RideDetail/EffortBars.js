import { max, uniq } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { ThresholdLine, useSvgId, VerticalGradient } from '../../components';
import { formatNumber } from '../../format';
import { useTheme } from '../../theme';
import { selectThresholdAnchor } from './effortLayout';

const BAR_WIDTH_RATIO = 0.72;
const MIN_BAR_HEIGHT = 3;
const BAR_BOTTOM_OPACITY = 0.55;
const UNSELECTED_OPACITY = 0.4;
// Keeps the threshold's label below the bracket on a ride that never reaches threshold.
const THRESHOLD_HEADROOM = 1.15;

/** One SVG bar per bucket, in its zone's colour, between `topY` and `baselineY`. */
export function EffortBars({ chart, width, topY, baselineY, selectedIndex }) {
  const { t } = useTranslation('rides');
  const { colors, radii, zoneColors } = useTheme();
  const gradientId = useSvgId();

  const { bars, mode, threshold } = chart;
  const maxValue = max([...bars.map(bar => bar.value), threshold * THRESHOLD_HEADROOM]);
  const getHeight = value => Math.max((value / maxValue) * (baselineY - topY), MIN_BAR_HEIGHT);
  const barWidth = (width / (bars.length - 1 + BAR_WIDTH_RATIO)) * BAR_WIDTH_RATIO;

  return (
    <>
      {uniq(bars.map(bar => bar.zoneIndex)).map(zoneIndex => (
        <VerticalGradient
          key={`${zoneIndex}`}
          id={`${gradientId}-${zoneIndex}`}
          color={zoneColors[zoneIndex] ?? colors.chartFitness}
          bottomOpacity={BAR_BOTTOM_OPACITY}
        />
      ))}
      {bars.map(
        ({ value, zoneIndex }, index) =>
          value !== null && (
            <Rect
              key={index}
              x={(index * barWidth) / BAR_WIDTH_RATIO}
              y={baselineY - getHeight(value)}
              width={barWidth}
              height={getHeight(value)}
              rx={Math.min(barWidth / 2, radii.chart)}
              fill={`url(#${gradientId}-${zoneIndex})`}
              opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
            />
          ),
      )}
      {threshold !== null && (
        <ThresholdLine
          y={baselineY - getHeight(threshold)}
          width={width}
          label={t(`charts.threshold.${mode}`, { value: formatNumber(threshold) })}
          labelAnchor={selectThresholdAnchor(chart)}
          haloColor={colors.backgroundBase}
        />
      )}
    </>
  );
}
