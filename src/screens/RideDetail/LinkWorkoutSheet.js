import { useTranslation } from 'react-i18next';

import {
  IntervalChart,
  ListGroup,
  ListRow,
  Sheet,
  Skeleton,
  SkeletonGroup,
  StatusBanner,
  Text,
  useResultToast,
} from '../../components';
import { useLinkWorkoutMutation, useListWorkoutCandidatesQuery } from '../../data/rides';
import { formatDate, formatDuration, joinDetails } from '../../format';
import { useTheme } from '../../theme';

const PROFILE_WIDTH = 76;

function WorkoutCandidates({ rideId, onSelect }) {
  const { t } = useTranslation('rides');
  const { sizes } = useTheme();
  const { data, error, refetch } = useListWorkoutCandidatesQuery(rideId);

  if (error) {
    return (
      <StatusBanner
        tone="error"
        title={error.message}
        actionLabel={t('common:actions.retry')}
        onActionPress={() => refetch()}
      />
    );
  }
  if (!data) {
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.listRowHeight} />
      </SkeletonGroup>
    );
  }
  if (data.items.length === 0) {
    return <Text tone="muted">{t('link.empty')}</Text>;
  }

  return (
    <ListGroup footnote={t('link.hint')}>
      {data.items.map(workout => (
        <ListRow
          key={workout.id}
          title={workout.name}
          subtitle={joinDetails([formatDate(workout.date), formatDuration(workout.durationS)])}
          trailing={<IntervalChart size="row" width={PROFILE_WIDTH} steps={workout.steps} />}
          hasChevron={false}
          onPress={() => onSelect(workout)}
        />
      ))}
    </ListGroup>
  );
}

export function LinkWorkoutSheet({ rideId, isOpen, onClose }) {
  const { t } = useTranslation('rides');
  const reportResult = useResultToast();
  const [linkWorkout] = useLinkWorkoutMutation();

  const handleSelect = ({ id: workoutId, name: workoutName }) => {
    onClose();
    reportResult(linkWorkout({ rideId, workoutId }), t('link.linked', { workoutName }));
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('link.title')}>
      <WorkoutCandidates rideId={rideId} onSelect={handleSelect} />
    </Sheet>
  );
}
