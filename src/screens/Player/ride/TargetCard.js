import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRange, joinDetails } from '../../../format';
import { isStrengthSession } from '../../../player/recording';
import { METRICS } from '../../../player/sensorSelection';
import { getMidpoint } from '../../../player/targets';
import { useStyles } from '../../../theme';
import { formatIntensity, formatTarget } from '../stepText';
import { useObservedState } from '../useObservedState';
import { FittedNumber } from './FittedNumber';
import { IntensityControl } from './IntensityControl';
import { IsCompactContext } from './IsCompactContext';
import { RideText } from './RideText';

/** What to do in a step that no sensor measures. `hasDetails` adds the secondary targets. */
export function TargetCard({ session, hasDetails }) {
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);
  const workout = useObservedState(session, state => state.workout);
  const step = useObservedState(session, state => state.step);

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      {isStrengthSession(workout) ? (
        <ExerciseInstruction step={step} exercises={workout.exercises} />
      ) : (
        <StepTargets session={session} cue={step.cue} hasDetails={hasDetails} />
      )}
    </View>
  );
}

function StepTargets({ session, cue, hasDetails }) {
  const { t } = useTranslation('player');
  const targets = useObservedState(session, state => state.targets);
  const intensityText = useObservedState(session, formatIntensity);

  const { metric } = targets;
  const isByFeel = metric === 'rpe';
  const effortText = isByFeel && t(`common:rpe.levels.${getMidpoint(targets.rpe)}`);
  const details = METRICS.filter(other => other !== metric && targets[other]).map(other =>
    formatTarget(other, targets[other]),
  );

  return (
    <>
      <IntensityControl session={session}>
        <RideText variant="headline" tone="muted" align="center" numberOfLines={2}>
          {joinDetails([t(`metrics.${metric}.target`), intensityText ?? effortText])}
        </RideText>
      </IntensityControl>
      <FittedNumber
        variant="playerTimer"
        text={formatRange(targets[metric].low, targets[metric].high)}
        isCentered
      />
      {isByFeel && (
        <RideText weight="semiBold" align="center" numberOfLines={2}>
          {cue}
        </RideText>
      )}
      {hasDetails && details.length > 0 && (
        <RideText tone={isByFeel ? 'muted' : 'default'} align="center">
          {joinDetails(details)}
        </RideText>
      )}
    </>
  );
}

function ExerciseInstruction({ step, exercises }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);

  const exercise = exercises.find(({ name }) => name === step.label);
  // `repetitions` is either a bare count or a phrase such as "40 seconds".
  const count = Number(exercise?.repetitions);

  return (
    <View style={styles.exercise}>
      {exercise && (
        <RideText variant="display" align="center">
          {count ? t('ride.repetitions', { count }) : exercise.repetitions}
        </RideText>
      )}
      <RideText
        weight="semiBold"
        tone={exercise ? 'muted' : 'default'}
        align="center"
        numberOfLines={3}
      >
        {(exercise ?? step).cue}
      </RideText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    flexShrink: 1,
    gap: spacing[2],
    padding: spacing.cardInset,
    borderRadius: radii.hero,
    backgroundColor: colors.backgroundCard,
  },
  compactCard: { padding: spacing[8] },
  exercise: { gap: spacing[8], paddingVertical: spacing[16] },
});
