import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, QueryContent, Screen, StackHeader } from '../components';
import { useWorkout } from '../data/planCalendar';
import { WorkoutDetail } from './WorkoutDetail/WorkoutDetail';

export function WorkoutDetailScreen() {
  const { t } = useTranslation('plan');
  const { workoutId } = useRoute().params;
  const query = useWorkout(workoutId);

  return (
    <QueryContent
      query={query}
      errorTitle={t('workout.errorTitle')}
      skeleton={<LoadingPlaceholder variant="detail" />}
      renderPlaceholder={placeholder => <Screen header={<StackHeader />}>{placeholder}</Screen>}
    >
      {workout => <WorkoutDetail key={workout.id} workout={workout} />}
    </QueryContent>
  );
}
