"""Limits how fast planned Fitness rises."""

from datetime import date

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, ONE_WEEK, list_dates
from leadout.training.fitness import FitnessDay
from leadout.training.planner.days import MIN_RIDE_S
from leadout.training.planner.draft import Draft
from leadout.training.planner.state import ScheduledWorkout
from leadout.training.workouts import get_min_duration
from leadout.training.workouts.variants import DURATION_STEP_S, resize_prescription

# The product's limit is 6. The margin absorbs the rounding of displayed values.
MAX_WEEKLY_RISE = 5.8
MIN_RIDE_BESIDE_CLUB_RIDE_S = 1800
REASON = "Keeps your Fitness from rising more than 6 a week."


def limit_ramp(draft: Draft, first: date, last: date, start: FitnessDay | None = None) -> None:
    """Shorten rides until no 7 days that end from first through last gain too much Fitness.

    start is a projected day at least a week before first, and defaults to yesterday.
    """
    days = draft.project_fitness(last, start)
    for index in range(max((first - days[0].date).days, 1), len(days)):
        while days[index].fitness - days[max(index - DAYS_PER_WEEK, 0)].fitness > MAX_WEEKLY_RISE:
            ride = _choose_ride_to_shorten(draft, first, days[index].date)
            if ride is None:
                break
            shorter = resize_prescription(ride.prescription, ride.duration_s - DURATION_STEP_S)
            draft.prescribe(ride, shorter, REASON)
            days = draft.project_fitness(last, start)


def _choose_ride_to_shorten(draft: Draft, first: date, window_end: date) -> ScheduledWorkout | None:
    dates = list_dates(window_end - ONE_WEEK + ONE_DAY, window_end)
    events = [event for day in dates for event in draft.get_day(day).events]
    # A race is a spike that the rider chose, and the easy days around it absorb it.
    if any(not event.is_club_ride for event in events):
        return None
    floor_s = MIN_RIDE_BESIDE_CLUB_RIDE_S if events else MIN_RIDE_S
    rides = [
        ride
        for ride in draft.list_upcoming_rides(dates)
        if not ride.is_pinned
        and ride.duration_s - DURATION_STEP_S
        >= max(floor_s, get_min_duration(ride.prescription.structure_key))
    ]
    return max(rides, key=lambda ride: (ride.date >= first, ride.duration_s), default=None)
