import { clamp, max } from 'lodash-es';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { ChartCanvas, getScrubIndex, Icon, Text, useMeasuredSize } from '../../components';
import { formatSpokenDuration, formatTimer, joinDetails } from '../../format';
import { DarkScope, useStyles, useTheme } from '../../theme';
import { EffortBars } from './EffortBars';
import { selectMarkedEffort } from './effortLayout';
import { formatChannelValue } from './statValues';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';

const CALLOUT_HEIGHT = 22;
const GOLD_ZONE_INDEX = 3;
const BARS_TOP_Y = 26;
const BASELINE_Y = 148;
export const EFFORT_CHART_HEIGHT = BASELINE_Y + TIME_AXIS_HEIGHT;

/** A pill centred at `fraction` of the chart's width, and kept inside it. */
function Callout({ fraction, chartWidth, tone, icon, children }) {
  const { colors, tones } = useTheme();
  const styles = useStyles(createStyles);
  const { width, onLayout } = useMeasuredSize();

  const left = clamp(fraction * chartWidth - width / 2, 0, chartWidth - width);

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.callout, { left, backgroundColor: tones[tone].foreground }]}
    >
      {icon && <Icon icon={icon} size={13} strokeWidth={2.5} color={colors.backgroundBase} />}
      <Text variant="captionSmall" weight="bold" color={colors.backgroundBase} isTabular>
        {children}
      </Text>
    </View>
  );
}

function Bracket({ startX, endX }) {
  const { zoneColors } = useTheme();
  return (
    <Path
      d={`M${startX},${CALLOUT_HEIGHT} V${CALLOUT_HEIGHT / 2} H${endX} V${CALLOUT_HEIGHT}`}
      fill="none"
      stroke={zoneColors[GOLD_ZONE_INDEX]}
      strokeWidth={1.5}
    />
  );
}

/** The ride's power or heart rate as zone-coloured bars, with a new best bracketed. */
export function EffortChart({ ride, analysis: { effortChart, recordedS, bestEfforts } }) {
  const { t } = useTranslation('rides');
  const { width: chartWidth, onLayout } = useMeasuredSize();
  const [scrubIndex, setScrubIndex] = useState(null);

  const { bars, bucketS, mode } = effortChart;
  const markedEffort =
    scrubIndex === null && mode === 'power' && selectMarkedEffort(ride, bestEfforts);
  const summary = t('charts.summary', {
    channel: t(`charts.channels.${mode}`),
    duration: formatSpokenDuration(recordedS),
    peak: formatChannelValue(mode, max(bars.map(bar => bar.value))),
  });

  return (
    <View onLayout={onLayout}>
      <ChartCanvas
        height={EFFORT_CHART_HEIGHT}
        accessibilityLabel={summary}
        onScrub={(x, width) => setScrubIndex(getScrubIndex(x, width, bars.length))}
      >
        {width => (
          <>
            <EffortBars
              chart={effortChart}
              width={width}
              topY={BARS_TOP_Y}
              baselineY={BASELINE_Y}
              selectedIndex={scrubIndex}
            />
            {markedEffort && (
              <Bracket
                startX={(markedEffort.startS / recordedS) * width}
                endX={(markedEffort.endS / recordedS) * width}
              />
            )}
            <TimeAxis recordedS={recordedS} width={width} y={BASELINE_Y} />
          </>
        )}
      </ChartCanvas>
      {markedEffort && (
        // The dark theme's amber reads as gold, and the light theme's as brown.
        <DarkScope>
          <Callout
            fraction={(markedEffort.startS + markedEffort.endS) / 2 / recordedS}
            chartWidth={chartWidth}
            tone="warning"
            icon={Trophy}
          >
            {formatChannelValue(mode, markedEffort.watts)}
          </Callout>
        </DarkScope>
      )}
      {scrubIndex !== null && (
        <Callout fraction={(scrubIndex + 0.5) / bars.length} chartWidth={chartWidth} tone="default">
          {joinDetails([
            formatTimer(scrubIndex * bucketS),
            formatChannelValue(mode, bars[scrubIndex]?.value),
          ])}
        </Callout>
      )}
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  callout: {
    position: 'absolute',
    minHeight: CALLOUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[4],
    paddingHorizontal: spacing[8],
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
