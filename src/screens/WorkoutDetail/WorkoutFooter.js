import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, useResultToast } from '../../components';
import { useSetCompletionMutation } from '../../data/plan';

function CompletionButton({ workout }) {
  const { t } = useTranslation('plan');
  const reportResult = useResultToast();
  const [setCompletion, { isLoading }] = useSetCompletionMutation();

  const isDone = workout.status === 'done';

  const toggleCompletion = () =>
    reportResult(setCompletion({ workoutId: workout.id, isDone: !isDone }));

  return (
    <ActionButton
      variant="secondary"
      icon={isDone ? Undo2 : Check}
      label={isDone ? t('workout.markNotDone') : t('workout.markDone')}
      isLoading={isLoading}
      onPress={toggleCompletion}
    />
  );
}

export function WorkoutFooter({ workout, today, sendButton }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  const isStrength = workout.type === 'strength';

  if (workout.rideId) {
    return (
      <ActionButton
        icon={Bike}
        label={t('workout.viewRide')}
        onPress={() => navigation.navigate('RideDetail', { rideId: workout.rideId })}
      />
    );
  }
  return (
    <ButtonRow>
      {sendButton}
      {isStrength && workout.date <= today && <CompletionButton workout={workout} />}
      {workout.status !== 'done' && (
        <ActionButton
          icon={Play}
          isIconFilled
          label={isStrength ? t('workout.startStrength') : t('workout.startIndoor')}
          onPress={() => navigation.navigate('Player', { workoutId: workout.id })}
        />
      )}
    </ButtonRow>
  );
}
