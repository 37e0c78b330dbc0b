"""The working copy of a schedule that an operation edits, and the Candidate that it returns."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID, uuid4

from leadout.training.dates import ONE_DAY, list_dates, list_week_dates
from leadout.training.fitness import FitnessDay, project_fitness
from leadout.training.planner.days import get_day_resolver
from leadout.training.planner.state import PlannerState, ScheduledWorkout, WorkoutStatus
from leadout.training.workouts import Prescription, build_workout


@dataclass(frozen=True)
class Candidate:
    """A proposed state. reasons maps a workout id to one short sentence on why it changes."""

    state: PlannerState
    reasons: Mapping[UUID, str]


class Draft:
    def __init__(self, state: PlannerState) -> None:
        self.state = state
        self.rider = state.rider
        self.today = state.today
        self.get_day = get_day_resolver(state.rider, state.calendar)
        self._reasons: dict[UUID, str] = {}
        self._workouts: dict[date, dict[UUID, ScheduledWorkout]] = defaultdict(dict)
        for workout in state.workouts:
            self._workouts[workout.date][workout.id] = workout

    def list_workouts(self, dates: Iterable[date] | None = None) -> list[ScheduledWorkout]:
        """Return the workouts of every status on dates, or on all dates in order."""
        dates = sorted(self._workouts) if dates is None else dates
        return [workout for day in dates for workout in self._workouts[day].values()]

    def list_upcoming(self, dates: Iterable[date] | None = None) -> list[ScheduledWorkout]:
        """Return the workouts that may still change: pending, and not in the past."""
        return [
            workout
            for workout in self.list_workouts(dates)
            if workout.is_pending and workout.date >= self.today
        ]

    def list_upcoming_rides(self, dates: Iterable[date] | None = None) -> list[ScheduledWorkout]:
        return [workout for workout in self.list_upcoming(dates) if workout.is_ride]

    def list_active(self, day: date) -> list[ScheduledWorkout]:
        """Return the workouts that take up time on day: pending or done."""
        return [
            workout
            for workout in self._workouts[day].values()
            if workout.is_pending or workout.is_done
        ]

    def sum_active_duration(self, day: date) -> int:
        return sum(workout.duration_s for workout in self.list_active(day))

    def is_settled(self, day: date) -> bool:
        """Return whether day holds a decision that generation must not override."""
        return any(
            (workout.date == day and (workout.is_pinned or not workout.is_pending))
            or (workout.moved_from == day and workout.is_pinned)
            for workout in self.list_workouts(list_week_dates(day))
        )

    def is_hard_day(self, day: date) -> bool:
        return self.get_day(day).has_hard_event or any(
            workout.is_hard for workout in self.list_active(day)
        )

    def count_hard_days(self, week_date: date) -> int:
        return sum(self.is_hard_day(day) for day in list_week_dates(week_date))

    def list_adjacent_hard_dates(self, day: date) -> list[date]:
        return [other for other in (day - ONE_DAY, day + ONE_DAY) if self.is_hard_day(other)]

    def is_open_to_hard_work(self, day: date) -> bool:
        """Return whether the calendar, without its workouts, allows a hard workout on day."""
        return self.get_day(day).allows_hard_ride and not any(
            self.get_day(other).has_hard_event for other in (day - ONE_DAY, day + ONE_DAY)
        )

    def accepts_hard_workout(self, day: date) -> bool:
        return (
            self.get_day(day).allows_hard_ride
            and not self.list_adjacent_hard_dates(day)
            and self.count_hard_days(day) < self.rider.max_hard_days
        )

    def compute_load(self, day: date) -> float:
        """Return the Load expected on day, which is today or later."""
        workout_load = sum(workout.planned_load for workout in self.list_upcoming([day]))
        event_load = self.get_day(day).get_event_load(self.rider.target_mode)
        if day != self.today:
            return workout_load + event_load
        rides = [ride for ride in self.state.rides if ride.date == day]
        is_event_ridden = any(ride.workout_id is None for ride in rides)
        return (
            workout_load + sum(ride.load for ride in rides) + (0 if is_event_ridden else event_load)
        )

    def project_fitness(self, end_date: date, start: FitnessDay | None = None) -> list[FitnessDay]:
        """Return start, by default yesterday, and each day after it through end_date."""
        start = start or self.state.fitness
        loads = {day: self.compute_load(day) for day in list_dates(start.date + ONE_DAY, end_date)}
        return [start, *project_fitness(start, loads, end_date)]

    def add(
        self, day: date, prescription: Prescription, is_key: bool = False, reason: str = ""
    ) -> None:
        """Add a workout, unless day is in the past or outside every plan."""
        plan_id = self.get_day(day).plan_id
        if plan_id and day >= self.today:
            load = build_workout(prescription).get_load(self.rider.target_mode)
            self.put(
                ScheduledWorkout(uuid4(), plan_id, day, prescription, load, is_key=is_key), reason
            )

    def put(self, workout: ScheduledWorkout, reason: str = "") -> ScheduledWorkout:
        """Store workout in place of the version with the same id and date."""
        self._workouts[workout.date][workout.id] = workout
        self._reasons[workout.id] = reason
        return workout

    def prescribe(
        self, workout: ScheduledWorkout, prescription: Prescription, reason: str = ""
    ) -> ScheduledWorkout:
        load = build_workout(prescription).get_load(self.rider.target_mode)
        changed = replace(workout, prescription=prescription, planned_load=load)
        return self.put(replace(changed, is_key=changed.is_key and changed.is_hard), reason)

    def pin(
        self, workout: ScheduledWorkout, prescription: Prescription, reason: str
    ) -> ScheduledWorkout:
        """Prescribe, and protect the result from later replanning."""
        return self.prescribe(replace(workout, is_pinned=True), prescription, reason)

    def move(self, workout: ScheduledWorkout, day: date, reason: str) -> ScheduledWorkout:
        self.remove(workout)
        original_date = workout.moved_from or workout.date
        moved = replace(
            workout,
            date=day,
            plan_id=self.get_day(day).plan_id or workout.plan_id,
            status=WorkoutStatus.PLANNED if day == original_date else WorkoutStatus.MOVED,
            moved_from=None if day == original_date else original_date,
        )
        return self.prescribe(moved, moved.prescription, reason)

    def remove(self, workout: ScheduledWorkout, reason: str = "") -> None:
        del self._workouts[workout.date][workout.id]
        self._reasons[workout.id] = reason

    def to_candidate(self) -> Candidate:
        return Candidate(
            replace(self.state, workouts=tuple(self.list_workouts())), dict(self._reasons)
        )
