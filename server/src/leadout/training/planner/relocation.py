"""Finds another day for a workout that was missed or whose day was lost."""

from dataclasses import dataclass
from datetime import date
from enum import IntEnum

from leadout.training.dates import ONE_DAY, ONE_WEEK, get_monday, list_dates, list_week_dates
from leadout.training.planner.draft import Draft
from leadout.training.planner.generation.layout import MIN_LONG_RIDE_S
from leadout.training.planner.outline import list_recovery_mondays
from leadout.training.planner.state import ScheduledWorkout
from leadout.training.workouts import WorkoutType, build_workout, get_min_duration
from leadout.training.workouts.variants import prescribe_type, resize_prescription

# A workout is still worth riding at this fraction of its duration.
MIN_RETAINED_FRACTION = 0.5
AMPLE_HARD_WORKOUT_S = 2400
SPACING_REASON = "Avoids two hard days in a row."


class Importance(IntEnum):
    FILLER = 0
    ENDURANCE = 1
    LONG = 2
    HARD = 3
    KEY = 4
    TEST = 5


@dataclass(frozen=True)
class Relocation:
    """dropped are the workouts that give up date, and eased the hard ones beside it."""

    date: date
    duration_s: int
    dropped: list[ScheduledWorkout]
    eased: list[ScheduledWorkout]


def get_importance(workout: ScheduledWorkout) -> Importance:
    if workout.is_test:
        return Importance.TEST
    if workout.is_hard:
        return Importance.KEY if workout.is_key else Importance.HARD
    if workout.type is not WorkoutType.ENDURANCE:
        return Importance.FILLER
    return Importance.LONG if workout.duration_s >= MIN_LONG_RIDE_S else Importance.ENDURANCE


def relocate_workout(
    draft: Draft, workout: ScheduledWorkout, reason: str
) -> ScheduledWorkout | None:
    """Move workout to the day of its week that costs the least training, if any can take it."""
    dates = _list_open_dates(draft, workout, list_week_dates(workout.date))
    options = [option for day in dates if (option := _plan_relocation(draft, workout, day))]
    best = min(options, key=lambda option: _rank_relocation(workout, option), default=None)
    return _apply_relocation(draft, workout, best, reason) if best else None


def substitute_workout(
    draft: Draft, workout: ScheduledWorkout, reason: str
) -> ScheduledWorkout | None:
    """Put workout in place of a ride up to 7 days after its original date, if one may give way.

    It is no longer than the ride that it replaces, so no week gains a ride or a minute.
    """
    last_date = (workout.moved_from or workout.date) + ONE_WEEK
    dates = _list_open_dates(draft, workout, list_dates(draft.today, last_date))
    rides = [
        ride for ride in draft.list_upcoming_rides(dates) if _may_replace(draft, workout, ride)
    ]
    for ride in sorted(
        rides,
        key=lambda ride: (ride.is_key, ride.is_hard, abs(ride.duration_s - workout.duration_s)),
    ):
        option = Relocation(ride.date, min(workout.duration_s, ride.duration_s), [ride], [])
        if _is_legal(draft, workout, option):
            return _apply_relocation(draft, workout, option, reason)
    return None


def _list_open_dates(draft: Draft, workout: ScheduledWorkout, dates: list[date]) -> list[date]:
    days = (draft.get_day(day) for day in dates if day >= draft.today and day != workout.date)
    return [
        day.date
        for day in days
        if day.plan_id and day.allows_hard_ride and not draft.is_settled(day.date)
    ]


def _apply_relocation(
    draft: Draft, workout: ScheduledWorkout, option: Relocation, reason: str
) -> ScheduledWorkout:
    resized = resize_prescription(workout.prescription, option.duration_s)
    for other in option.dropped:
        draft.remove(other, f"Makes room for {build_workout(resized).name}.")
    for other in option.eased:
        endurance = prescribe_type(WorkoutType.ENDURANCE, other.duration_s)
        draft.prescribe(other, endurance, SPACING_REASON)
    return draft.prescribe(draft.move(workout, option.date, reason), resized, reason)


def _rank_relocation(workout: ScheduledWorkout, option: Relocation) -> tuple[int, int, date]:
    lost_hard_count = sum(other.is_hard for other in [*option.dropped, *option.eased])
    lost_s = (
        workout.duration_s - option.duration_s + sum(other.duration_s for other in option.dropped)
    )
    return lost_hard_count, lost_s, option.date


def _plan_relocation(draft: Draft, workout: ScheduledWorkout, day: date) -> Relocation | None:
    available_s = draft.get_day(day).available_s
    duration_s = min(workout.duration_s, available_s)
    dropped = [
        other
        for other in draft.list_upcoming([day])
        if other.is_ride or other.duration_s + duration_s > available_s
    ]
    adjacent = draft.list_upcoming([day - ONE_DAY, day + ONE_DAY]) if workout.is_hard else []
    eased = [other for other in adjacent if other.is_hard and other.id != workout.id]
    if not all(_may_displace(workout, other) for other in [*dropped, *eased]):
        return None
    option = Relocation(day, duration_s, dropped, eased)
    return option if _is_legal(draft, workout, option) else None


def _is_legal(draft: Draft, workout: ScheduledWorkout, option: Relocation) -> bool:
    if option.duration_s < _compute_min_duration(workout):
        return False
    return not workout.is_hard or _keeps_hard_day_rules(draft, workout, option)


def _compute_min_duration(workout: ScheduledWorkout) -> float:
    retained_s = workout.duration_s * MIN_RETAINED_FRACTION
    if workout.is_hard:
        retained_s = min(retained_s, AMPLE_HARD_WORKOUT_S)
    return max(retained_s, get_min_duration(workout.prescription.structure_key))


def _may_displace(workout: ScheduledWorkout, other: ScheduledWorkout) -> bool:
    """Only the key session is worth more than the long ride."""
    importance, other_importance = get_importance(workout), get_importance(other)
    if other.is_pinned or (other_importance is Importance.LONG and importance < Importance.KEY):
        return False
    if importance == other_importance and not workout.is_hard:
        return other.is_ride and other.planned_load < workout.planned_load
    return other_importance < importance


def _may_replace(draft: Draft, workout: ScheduledWorkout, other: ScheduledWorkout) -> bool:
    """Hard work spares the long ride, and only a test adds a hard day to a week meant for rest."""
    if not workout.is_hard:
        return (
            other.type is workout.type
            and workout.duration_s >= other.duration_s * MIN_RETAINED_FRACTION
        )
    if other.is_hard:
        return get_importance(other) <= get_importance(workout)
    is_recovery_week = get_monday(other.date) in list_recovery_mondays(
        draft.rider, draft.state.calendar
    )
    is_resting = is_recovery_week or draft.get_day(other.date).taper_event is not None
    return get_importance(other) is not Importance.LONG and (workout.is_test or not is_resting)


def _keeps_hard_day_rules(draft: Draft, workout: ScheduledWorkout, option: Relocation) -> bool:
    vacating_ids = {other.id for other in [workout, *option.dropped, *option.eased]}

    def stays_hard(day: date) -> bool:
        staying = (other for other in draft.list_active(day) if other.id not in vacating_ids)
        return draft.get_day(day).has_hard_event or any(other.is_hard for other in staying)

    if stays_hard(option.date - ONE_DAY) or stays_hard(option.date + ONE_DAY):
        return False
    return sum(stays_hard(day) for day in list_week_dates(option.date)) < draft.rider.max_hard_days
