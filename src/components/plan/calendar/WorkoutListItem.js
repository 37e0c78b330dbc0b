import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../..';
import { formatNearbyDate } from '../../../format';
import { formatTimeAndLoad } from '../formatTimeAndLoad';
import { WorkoutStatusLabel } from '../WorkoutStatusLabel';
import { isPending } from '../workoutTraits';
import { CalendarCard } from './CalendarCard';
import { WorkoutThumbnail } from './WorkoutThumbnail';

function WorkoutCard({ workout, isMuted, ...cardProps }) {
  const navigation = useNavigation();

  return (
    <CalendarCard
      title={workout.name}
      trailing={<WorkoutThumbnail type={workout.type} steps={workout.steps} isMuted={isMuted} />}
      isMuted={isMuted}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      {...cardProps}
    />
  );
}

/** The time and Load are those of `ride` once it has completed the workout. */
export function WorkoutListItem({ workout, ride, isToday }) {
  const isUnridden = workout.status === 'missed' || workout.status === 'skipped';
  const activeVariant = isToday && isPending(workout) ? 'selected' : 'filled';

  return (
    <WorkoutCard
      workout={workout}
      variant={isUnridden ? 'dashed' : activeVariant}
      details={formatTimeAndLoad(ride ?? workout)}
      status={<WorkoutStatusLabel workout={workout} />}
      isMuted={isUnridden}
    />
  );
}

/** Stands on the day that `workout` was moved from. */
export function MovedWorkoutListItem({ workout }) {
  const { t } = useTranslation('plan');

  const label = t('day.movedTo', { day: formatNearbyDate(workout.date, workout.movedFrom) });

  return (
    <WorkoutCard
      workout={workout}
      variant="dashed"
      status={<StatusLabel icon={ArrowRight} tone="warning" label={label} />}
      isMuted
    />
  );
}
