import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components';
import { formatDate, formatSpokenDuration, formatTimer } from '../../format';
import { useTheme } from '../../theme';
import { Waveform } from './Waveform';

// Lengths are in viewBox units, which are points at full size.
const FULL_SIZE = 312;
const RING_RADIUS = 106;
const RING_WIDTH = 6;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const WAVEFORM_RADIUS = 124;
const BAR_LENGTHS_BY_ACTIVITY = { speaking: 30, listening: 14, thinking: 5 };

const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.37;
const MIN_SIZE_FOR_LARGE_TIMER = 280;

/** The countdown. `voice` is the month's allowance, and `activity` is set during a call. */
export function CallDial({ remainingS, voice, activity }) {
  const { t } = useTranslation('coach');
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();

  const size = Math.min(FULL_SIZE, windowHeight * SIZE_TO_WINDOW_HEIGHT_RATIO);
  const isLarge = size >= MIN_SIZE_FOR_LARGE_TIMER;
  const barLength = BAR_LENGTHS_BY_ACTIVITY[activity] ?? 0;
  const month = formatDate(voice.month, 'month');

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={t('call.timeLeft', { duration: formatSpokenDuration(remainingS), month })}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-FULL_SIZE / 2} ${-FULL_SIZE / 2} ${FULL_SIZE} ${FULL_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Waveform
          innerRadius={WAVEFORM_RADIUS}
          maxLength={barLength}
          color={barLength > 0 ? colors.brandForeground : colors.chartNeutral}
        />
        <Circle
          r={RING_RADIUS}
          fill={colors.backdrop}
          stroke={colors.backgroundTranslucent}
          strokeWidth={RING_WIDTH}
        />
        {remainingS > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.foregroundDefault}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[(remainingS / voice.monthlyS) * RING_LENGTH, RING_LENGTH]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <Text
        isTabular
        allowFontScaling={false}
        variant={isLarge ? 'playerSecondary' : 'display'}
        tone={remainingS > 0 ? 'default' : 'muted'}
      >
        {formatTimer(remainingS)}
      </Text>
      <Text allowFontScaling={false} variant={isLarge ? 'caption' : 'captionSmall'} tone="muted">
        {t(isLarge ? 'call.allowance' : 'call.shortAllowance', {
          total: formatTimer(voice.monthlyS),
          month,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
