import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IntervalChart, Text } from '../../../components';
import { formatTimer } from '../../../format';
import { useStyles } from '../../../theme';
import { useObservedState } from '../useObservedState';
import { IsCompactContext } from './IsCompactContext';
import { RideText } from './RideText';

const CHART_HEIGHT = 56;
const COMPACT_CHART_HEIGHT = 36;
// The marker moves about one point in this time, so drawing it more often shows no change.
const MARKER_RESOLUTION_S = 10;

function selectMarkerPositionS({ positionS, step, stepRemainingS }) {
  return positionS - ((step.durationS - stepRemainingS) % MARKER_RESOLUTION_S);
}

export function WorkoutProgress({ session, chartReplacement }) {
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);
  const workout = useObservedState(session, state => state.workout);
  const positionS = useObservedState(session, selectMarkerPositionS);

  return (
    <View style={!isCompact && styles.section}>
      {chartReplacement ?? (
        <IntervalChart
          steps={workout.steps}
          height={isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT}
          positionS={positionS}
        />
      )}
      <TotalTimes session={session} workoutType={workout.type} />
    </View>
  );
}

function TotalTimes({ session, workoutType }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const riddenS = useObservedState(session, state => state.riddenS);
  const remainingS = useObservedState(session, state => state.remainingS);

  return (
    <View style={styles.times}>
      <LabelledTime durationS={riddenS} label={t('ride.ridden', { context: workoutType })} />
      <LabelledTime durationS={remainingS} label={t('ride.left')} />
    </View>
  );
}

function LabelledTime({ durationS, label }) {
  return (
    <RideText isTabular>
      {formatTimer(durationS)}{' '}
      <Text variant="headline" tone="muted">
        {label}
      </Text>
    </RideText>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing[6], paddingBottom: spacing[4] },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
