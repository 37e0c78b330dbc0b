import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  Glow,
  Headline,
  IntervalChart,
  Overline,
  Screen,
  StackHeader,
  Text,
} from '../../components';
import { ExerciseList } from '../../components/plan/ExerciseList';
import { formatDuration, joinDetails } from '../../format';
import { isStrengthSession } from '../../player/recording';
import { THRESHOLDS_BY_TEST_KIND } from '../../player/thresholdTests';
import { useServices } from '../../ServicesContext';
import { useStyles } from '../../theme';
import { MuteButton } from './MuteButton';
import { SensorPairing } from './sensors/SensorPairing';
import { useObservedState } from './useObservedState';

const CHART_HEIGHT = 72;

function getStartLabelKey(workout, measuredMetrics) {
  if (isStrengthSession(workout)) return 'setup.startStrength';
  if (workout.testKind) {
    const canMeasure = measuredMetrics.includes(THRESHOLDS_BY_TEST_KIND[workout.testKind].metric);
    return canMeasure ? 'setup.startTest' : 'setup.startUnmeasuredTest';
  }
  return measuredMetrics.length > 0 ? 'setup.startRide' : 'setup.startTimerOnly';
}

export function RideSetup({ session, sensors }) {
  const { t } = useTranslation('player');
  const { clock } = useServices();
  const styles = useStyles(createStyles);
  const workout = useObservedState(session, state => state.workout);
  const measuredMetrics = useObservedState(session, state => state.measuredMetrics);

  const startRide = () => session.start(new Date(clock.now()).toISOString());

  return (
    <Screen
      background={<Glow preset="corner" />}
      header={<StackHeader isModal buttonVariant="translucent" actions={<MuteButton />} />}
      footer={
        <ActionButton
          label={t(getStartLabelKey(workout, measuredMetrics))}
          icon={Play}
          isIconFilled
          onPress={startRide}
        />
      }
    >
      <View style={styles.heading}>
        <Overline>
          {joinDetails([
            t('setup.overline', { context: workout.type }),
            formatDuration(workout.durationS),
          ])}
        </Overline>
        <Headline>{workout.name}</Headline>
        <Text tone="muted">
          {workout.testKind ? t(`tests.${workout.testKind}.instructions`) : workout.purpose}
        </Text>
      </View>
      {isStrengthSession(workout) ? (
        <ExerciseList
          title={t('setup.rounds', { count: workout.exercises[0].setCount })}
          exercises={workout.exercises}
        />
      ) : (
        <>
          <IntervalChart steps={workout.steps} height={CHART_HEIGHT} />
          <SensorPairing session={session} sensors={sensors} />
        </>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing[6] },
});
