import { daysInWeek, secondsInMinute } from 'date-fns/constants';
import { max } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge, ListGroup, ListRow } from '../../components';
import { WorkoutThumbnail } from '../../components/plan/calendar/WorkoutThumbnail';
import { useCachedCalendar } from '../../data/planCalendar';
import { planEdits } from '../../data/planEdits';
import { useToday } from '../../data/useToday';
import { formatDuration, formatRelativeDate, joinDetails, shiftDate } from '../../format';
import { useTheme } from '../../theme';

const OFFERED_DAY_COUNT = 13;

function DayOption({ day, workout, today, proposal }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();

  const edit = planEdits.moveWorkout(workout.id, day.date);
  const availableS = day.availableMinutes * secondsInMinute;
  const otherWorkouts = day.workouts.filter(other => other.status !== 'skipped');
  const commitments = joinDetails([
    day.unavailableReason && t(`period.reasons.${day.unavailableReason}`),
    ...day.events.map(event => event.name),
    ...otherWorkouts.map(other => other.name),
  ]);
  const availability =
    availableS > 0
      ? t('edit.move.available', { duration: formatDuration(availableS) })
      : t('day.rest');
  const hasRoom = !commitments && availableS >= workout.durationS;
  const [otherWorkout] = otherWorkouts;
  const preview = otherWorkout ? (
    <WorkoutThumbnail type={otherWorkout.type} steps={otherWorkout.steps} />
  ) : (
    hasRoom && <Badge tone="success" label={t('edit.move.fits')} />
  );

  return (
    <ListRow
      title={formatRelativeDate(day.date, today)}
      subtitle={commitments || availability}
      trailing={
        proposal.isProposing(edit) ? <ActivityIndicator color={colors.brandForeground} /> : preview
      }
      onPress={() => proposal.proposeEdit(edit)}
    />
  );
}

/** Offers the visible days around the date of `workout`, with what each already holds. */
export function MoveForm({ workout, proposal }) {
  const today = useToday();
  const calendar = useCachedCalendar();

  const firstDate = max([today, shiftDate(workout.date, 1 - daysInWeek)]);
  const days = calendar.days
    .filter(day => day.date >= firstDate && day.date !== workout.date && !day.unlocksOn)
    .slice(0, OFFERED_DAY_COUNT);

  return (
    <ListGroup>
      {days.map(day => (
        <DayOption key={day.date} day={day} workout={workout} today={today} proposal={proposal} />
      ))}
    </ListGroup>
  );
}
