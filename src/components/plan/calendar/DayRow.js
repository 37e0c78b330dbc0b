import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AnimatedRow, DatedRow, Icon, IconTile, LockedCard, Text, Touchable } from '../..';
import { countDaysBetween, formatDate, formatNearbyDate } from '../../../format';
import { useStyles } from '../../../theme';
import { formatTimeAndLoad } from '../formatTimeAndLoad';
import { UNAVAILABLE_ICONS } from '../planIcons';
import { CalendarCard } from './CalendarCard';
import { findWorkoutRide, hasEntries, listUnplannedRides } from './dayContent';
import { EventListItem } from './EventListItem';
import { FULL_PLAN_PAYWALL } from './FullPlanCard';
import { MovedWorkoutListItem, WorkoutListItem } from './WorkoutListItem';

function RestDay({ date, onAddPress }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  return (
    <Touchable
      accessibilityLabel={t('day.restOn', { date: formatDate(date) })}
      accessibilityHint={t('add.title')}
      isDisabled={!onAddPress}
      onPress={() => onAddPress(date)}
      style={styles.restDay}
    >
      <Icon icon={Moon} size={15} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.restLabel}>
        {t('day.rest')}
      </Text>
      {onAddPress && <Icon icon={Plus} size={16} tone="muted" />}
    </Touchable>
  );
}

function getDateTone(day, today) {
  if (day.date === today) {
    return 'brand';
  }
  return day.date < today || day.unlocksOn ? 'muted' : 'default';
}

function DayEntries({ day, today, onAddPress }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  const { date, unavailableReason, unlocksOn } = day;

  return (
    <DatedRow date={date} tone={getDateTone(day, today)}>
      {unavailableReason && (
        <CalendarCard
          variant="outlined"
          title={t(`period.reasons.${unavailableReason}`)}
          details={t('day.noTraining')}
          trailing={<IconTile icon={UNAVAILABLE_ICONS[unavailableReason]} tone="warning" />}
          onPress={() => navigation.navigate('UnavailablePeriods')}
        />
      )}
      {day.events.map(event => (
        <EventListItem key={event.id} event={event} />
      ))}
      {day.workouts.map(workout => (
        <WorkoutListItem
          key={workout.id}
          workout={workout}
          ride={findWorkoutRide(day, workout)}
          isToday={date === today}
        />
      ))}
      {listUnplannedRides(day).map(ride => (
        <CalendarCard
          key={ride.id}
          title={ride.name ?? t('day.ride')}
          details={formatTimeAndLoad(ride)}
          trailing={<IconTile icon={Bike} tone="success" />}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      ))}
      {day.movedWorkouts.map(workout => (
        <MovedWorkoutListItem key={workout.id} workout={workout} />
      ))}
      {unlocksOn && !hasEntries(day) && !unavailableReason && (
        <LockedCard
          label={t('day.unlocks', {
            count: countDaysBetween(today, unlocksOn),
            day: formatNearbyDate(unlocksOn, today),
          })}
          onPress={() => navigation.navigate('Paywall', FULL_PLAN_PAYWALL)}
        />
      )}
      {!unlocksOn && !hasEntries(day) && !unavailableReason && (
        <RestDay date={date} onAddPress={date >= today ? onAddPress : null} />
      )}
    </DatedRow>
  );
}

/** Lists everything on `day`. `onAddPress` receives the date of a rest day that is pressed. */
export function DayRow({ day, today, onAddPress, onLayout }) {
  const contentKey = day.workouts
    .map(({ name, durationS, status }) => [name, durationS, status])
    .join();

  return (
    <AnimatedRow contentKey={contentKey} onLayout={onLayout}>
      <DayEntries day={day} today={today} onAddPress={onAddPress} />
    </AnimatedRow>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  restDay: {
    minHeight: sizes.listRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing[14],
  },
  restLabel: { flex: 1 },
});
