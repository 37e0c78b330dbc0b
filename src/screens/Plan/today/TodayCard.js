import { HeroCard } from '../../../components';
import { selectDayHighlight } from '../../../components/plan/calendar/dayContent';
import { TodayEvent } from './TodayEvent';
import { TodayRest } from './TodayRest';
import { TodayRide } from './TodayRide';
import { TodayWorkout } from './TodayWorkout';

function TodayContent({ day, laterDays }) {
  const { event, ride, workout } = selectDayHighlight(day);

  if (workout) return <TodayWorkout workout={workout} ride={ride} />;
  if (ride) return <TodayRide ride={ride} event={event} />;
  if (event) return <TodayEvent event={event} />;
  return <TodayRest day={day} laterDays={laterDays} />;
}

export function TodayCard({ day, laterDays }) {
  return (
    <HeroCard>
      <TodayContent day={day} laterDays={laterDays} />
    </HeroCard>
  );
}
