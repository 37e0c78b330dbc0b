import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ActionButton, IntervalChart, Text, useIsNarrowScreen } from '../../../components';
import {
  buildLoadStat,
  buildTimeStat,
  buildWorkoutStats,
} from '../../../components/plan/workoutStats';
import { WorkoutStatusLabel } from '../../../components/plan/WorkoutStatusLabel';
import { getWorkoutColor, isPending } from '../../../components/plan/workoutTraits';
import { joinDetails } from '../../../format';
import { useTheme } from '../../../theme';
import { TodayLayout } from './TodayLayout';
import { ViewRideButton } from './ViewRideButton';

const NARROW_CHART_HEIGHT = 64;

/** `ride` is the ride that completed `workout`, if any. */
export function TodayWorkout({ workout, ride }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const theme = useTheme();
  const isNarrow = useIsNarrowScreen();

  const params = { workoutId: workout.id };
  const category = workout.isKey ? t('workout.key') : t(`common:workoutTypes.${workout.type}`);
  const startButton = isPending(workout) && (
    <ActionButton
      size="medium"
      icon={Play}
      isIconFilled
      label={t('today.start')}
      onPress={() => navigation.navigate('Player', params)}
    />
  );

  return (
    <TodayLayout
      overline={joinDetails([t('common:date.today'), category])}
      dotColor={getWorkoutColor(workout, theme)}
      status={<WorkoutStatusLabel workout={workout} />}
      title={workout.name}
      stats={
        ride
          ? [buildTimeStat(ride.durationS), buildLoadStat(ride.load)]
          : buildWorkoutStats(workout)
      }
      action={ride ? <ViewRideButton rideId={ride.id} /> : startButton}
      onPress={() => navigation.navigate('WorkoutDetail', params)}
    >
      {workout.type === 'strength' ? (
        <Text tone="muted">{joinDetails(workout.exercises.map(exercise => exercise.name))}</Text>
      ) : (
        <IntervalChart steps={workout.steps} height={isNarrow ? NARROW_CHART_HEIGHT : undefined} />
      )}
    </TodayLayout>
  );
}
