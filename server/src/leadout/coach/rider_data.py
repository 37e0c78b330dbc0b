"""Everything that the Coach's tools may read about one rider."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cached_property

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.coach.memory import find_blocked_weekdays, list_memory_items
from leadout.coach.models import MemoryCategory, MemoryItem
from leadout.core.context import Context
from leadout.plans.events import find_target_event
from leadout.plans.planner_state import convert_event, get_planned_loads, load_planner_state
from leadout.rides.daily_fitness import get_fitness_day
from leadout.rides.models import Ride, RideSource
from leadout.rides.queries import list_rides_between
from leadout.training.dates import get_monday
from leadout.training.fitness import FitnessDay, project_fitness
from leadout.training.planner import (
    HISTORY_DAYS,
    Event,
    PlannerState,
    ScheduledWorkout,
    WeekOutline,
)
from leadout.training.planner.outline import outline_calendar


@dataclass
class RiderData:
    """Reads lazily, and omits workouts that the tier hides and rides from hidden_source."""

    context: Context
    user: User
    hidden_source: RideSource | None = None

    @cached_property
    def today(self) -> date:
        return self.user.get_local_date(self.context.now)

    @cached_property
    def last_visible_date(self) -> date:
        return get_last_visible_date(self.context, self.user)

    @cached_property
    def state(self) -> PlannerState:
        """Holds hidden workouts too, so it serves calculations and never a reply's text."""
        return load_planner_state(self.context, self.user)

    @cached_property
    def workouts(self) -> list[ScheduledWorkout]:
        visible = (item for item in self.state.workouts if item.date <= self.last_visible_date)
        return sorted(visible, key=lambda item: (item.date, not item.is_ride))

    @cached_property
    def upcoming_workouts(self) -> list[ScheduledWorkout]:
        return [item for item in self.workouts if item.is_pending and item.date >= self.today]

    @cached_property
    def longest_workouts(self) -> dict[date, ScheduledWorkout]:
        """The longest workout of each week, by the week's Monday."""
        by_duration = sorted(self.workouts, key=lambda item: item.duration_s)
        return {get_monday(item.date): item for item in by_duration}

    @cached_property
    def weeks(self) -> dict[date, WeekOutline]:
        return outline_calendar(self.state.rider, self.state.calendar)

    @cached_property
    def target_event(self) -> Event | None:
        row = find_target_event(self.context, self.user)
        return convert_event(row) if row else None

    @cached_property
    def fitness(self) -> FitnessDay:
        return get_fitness_day(self.context, self.user, self.today)

    @cached_property
    def rides(self) -> list[Ride]:
        """The rides of the last HISTORY_DAYS, oldest first."""
        return self.list_rides(self.today - timedelta(days=HISTORY_DAYS), self.today)

    def list_rides(self, start_date: date, end_date: date) -> list[Ride]:
        rides = list_rides_between(self.context, self.user, start_date, end_date)
        return [ride for ride in rides if ride.source is not self.hidden_source]

    def list_memories(self, category: MemoryCategory) -> list[MemoryItem]:
        """Return the items of category, newest first. Not cached, as a message can change them."""
        items = list_memory_items(self.context, self.user)
        return [item for item in items if item.category is category]

    def find_commitments(self) -> dict[int, MemoryItem]:
        """Return the memory item that rules each weekday out, for those that have one."""
        items = list_memory_items(self.context, self.user)
        return {weekday: item for item in items for weekday in find_blocked_weekdays(item)}

    def find_week(self, day: date) -> WeekOutline | None:
        return self.weeks.get(get_monday(day))

    def find_workouts(self, dates: Collection[date], kind: str | None) -> list[ScheduledWorkout]:
        """Return the upcoming workouts on dates, or with no dates, the next one of kind."""
        of_kind = [item for item in self.upcoming_workouts if kind in self.list_kinds(item)]
        if not dates:
            return of_kind[:1]
        on_dates = [item for item in self.upcoming_workouts if item.date in dates]
        return [item for item in on_dates if item in of_kind] or on_dates

    def project_day(
        self,
        day: date,
        removed: Collection[ScheduledWorkout] = (),
        added: Collection[ScheduledWorkout] = (),
    ) -> FitnessDay:
        """Return day, today or later, if the plan is ridden without removed and with added."""
        loads = defaultdict(float, get_planned_loads(self.context, self.user, day))
        for workout in removed:
            loads[workout.date] = max(loads[workout.date] - workout.planned_load, 0)
        for workout in added:
            loads[workout.date] += workout.planned_load
        return project_fitness(self.state.fitness, loads, day)[-1]

    def list_kinds(self, workout: ScheduledWorkout) -> list[str]:
        """Return the values of Request.workout_kind that describe workout."""
        conditions = {
            workout.type.value: True,
            "next": workout.is_ride,
            "hard": workout.is_hard,
            "test": workout.is_test,
            "long": workout is self.longest_workouts[get_monday(workout.date)],
        }
        return [kind for kind, is_met in conditions.items() if is_met]
