import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { formatTimer } from '../../../format';
import { useStyles, useTheme } from '../../../theme';
import { formatNextStep, formatRepetition, getStepLabel } from '../stepText';
import { useObservedState } from '../useObservedState';
import { FittedNumber } from './FittedNumber';
import { IsCompactContext } from './IsCompactContext';
import { RideText } from './RideText';

const MAX_LARGE_LABEL_LENGTH = 10;

/** The current step and its remaining time. With `isProminent` the time is the largest number. */
export function StepTimer({ session, isProminent }) {
  const { t } = useTranslation('player');
  const { colors, zoneColors } = useTheme();
  const styles = useStyles(createStyles);
  const step = useObservedState(session, state => state.step);
  const isPaused = useObservedState(session, state => state.status === 'paused');
  const repetition = useObservedState(session, state =>
    formatRepetition(state.step, state.workout),
  );
  const nextStepText = useObservedState(session, formatNextStep);

  const label = isPaused ? t('ride.paused') : getStepLabel(step);
  const labelVariant = label.length > MAX_LARGE_LABEL_LENGTH ? 'title2' : 'title1';
  // The grey of zone 1 has too little contrast for text.
  const zoneColor = step.zoneIndex === 0 ? colors.foregroundMuted : zoneColors[step.zoneIndex];
  const labelColor = isPaused ? colors.warningForeground : zoneColor;
  const timeProps = { session, tone: isPaused ? 'muted' : 'default' };

  return (
    <View style={styles.section}>
      {isProminent ? (
        <>
          <RideText variant="title1" align="center" role="heading">
            <Text color={labelColor}>{label}</Text>
            {repetition && t('ride.repetitionSuffix', { repetition })}
          </RideText>
          <RemainingTime {...timeProps} variant="playerPrimary" isCentered />
        </>
      ) : (
        <View style={styles.row}>
          <View style={styles.time}>
            <RemainingTime {...timeProps} variant="playerTimer" />
          </View>
          <View style={styles.labels}>
            <RideText
              variant={labelVariant}
              color={labelColor}
              align="right"
              role="heading"
              numberOfLines={2}
            >
              {label}
            </RideText>
            {repetition && (
              <RideText variant={labelVariant} align="right">
                {repetition}
              </RideText>
            )}
          </View>
        </View>
      )}
      <StepProgressBar session={session} color={zoneColor} />
      <RideText
        tone="muted"
        weight="semiBold"
        numberOfLines={2}
        align={isProminent ? 'center' : 'left'}
      >
        {nextStepText}
      </RideText>
    </View>
  );
}

function RemainingTime({ session, ...numberProps }) {
  const stepRemainingS = useObservedState(session, state => state.stepRemainingS);

  return <FittedNumber text={formatTimer(stepRemainingS)} {...numberProps} />;
}

function StepProgressBar({ session, color }) {
  const { t } = useTranslation('player');
  const { spacing } = useTheme();
  const isCompact = useContext(IsCompactContext);
  const progress = useObservedState(
    session,
    state => 1 - state.stepRemainingS / state.step.durationS,
  );

  const thickness = isCompact ? spacing[6] : spacing[10];

  return (
    <ProgressBar
      progress={progress}
      color={color}
      height={thickness}
      accessibilityLabel={t('ride.stepProgress')}
      style={{ marginBottom: thickness }}
    />
  );
}

const createStyles = ({ sizes, spacing }) => ({
  section: { flexShrink: 1 },
  row: { flexShrink: 1, minHeight: sizes.buttonHeight, flexDirection: 'row', gap: spacing[8] },
  time: { flex: 1, justifyContent: 'center' },
  labels: { maxWidth: '50%', justifyContent: 'center' },
});
