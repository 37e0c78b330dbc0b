import { max } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import { Card, ChartCanvas, getScrubIndex, Overline, Text } from '../../components';
import { useRider } from '../../data/rider';
import { formatSpokenDuration, formatTimer } from '../../format';
import { useStyles, useTheme } from '../../theme';
import { ChannelPlot } from './ChannelPlot';
import { Section } from './Section';
import { formatChannelValue } from './statValues';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';

const PLOT_HEIGHT = 72;
const COLOR_TOKENS = {
  power: 'chartFitness',
  hr: 'chartFatigue',
  cadence: 'chartForm',
  altitude: 'foregroundMuted',
};

function ChannelChart({ chart, recordedS, hasAxis, scrubIndex, onScrub }) {
  const { t } = useTranslation('rides');
  const { units } = useRider();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  const color = colors[COLOR_TOKENS[chart.channel]];
  const channel = t(`charts.channels.${chart.channel}`);
  const peak = formatChannelValue(chart.channel, max(chart.peaks), units);
  const isScrubbing = scrubIndex !== null;
  const cursorFraction = (scrubIndex + 0.5) / chart.means.length;

  return (
    <View style={styles.chart}>
      <View style={styles.legend}>
        <Overline dotColor={color}>{channel}</Overline>
        <Text variant="caption" weight="bold" tone={isScrubbing ? 'default' : 'muted'} isTabular>
          {isScrubbing
            ? formatChannelValue(chart.channel, chart.means[scrubIndex], units)
            : t('charts.peak', { peak })}
        </Text>
      </View>
      <ChartCanvas
        height={PLOT_HEIGHT + (hasAxis ? TIME_AXIS_HEIGHT : 0)}
        accessibilityLabel={t('charts.summary', {
          channel,
          peak,
          duration: formatSpokenDuration(recordedS),
        })}
        onScrub={(x, width) => onScrub(getScrubIndex(x, width, chart.means.length))}
      >
        {width => (
          <>
            <ChannelPlot chart={chart} color={color} width={width} height={PLOT_HEIGHT} />
            {isScrubbing && (
              <Line
                x1={cursorFraction * width}
                x2={cursorFraction * width}
                y1={0}
                y2={PLOT_HEIGHT}
                stroke={colors.foregroundDefault}
              />
            )}
            {hasAxis && <TimeAxis recordedS={recordedS} width={width} y={PLOT_HEIGHT} />}
          </>
        )}
      </ChartCanvas>
    </View>
  );
}

/** One chart per recorded channel. Scrubbing any of them moves the cursor of all. */
export function ChannelCharts({ analysis: { channelCharts, recordedS } }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const [scrubIndex, setScrubIndex] = useState(null);

  const note =
    scrubIndex === null ? t('charts.hint') : formatTimer(scrubIndex * channelCharts[0].bucketS);

  return (
    <Section title={t('charts.title')} note={note}>
      <Card style={styles.card}>
        {channelCharts.map((chart, index) => (
          <ChannelChart
            key={chart.channel}
            chart={chart}
            recordedS={recordedS}
            hasAxis={index === channelCharts.length - 1}
            scrubIndex={scrubIndex}
            onScrub={setScrubIndex}
          />
        ))}
      </Card>
    </Section>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[14] },
  chart: { gap: spacing[6] },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
