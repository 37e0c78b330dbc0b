"""Simulates a season day by day, with missed workouts, illness and overreaching weeks."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from random import Random

from leadout.training.dates import get_monday, list_week_dates
from leadout.training.fitness import compute_next_day
from leadout.training.planner import (
    UnavailablePeriod,
    UnavailableReason,
    WorkoutStatus,
    adjust_levels,
    auto_ease_week,
    compute_diff,
    find_race_week_event,
    repair_week,
    resize_race_week,
    update_levels,
    validate_schedule,
)
from leadout.training.planner.draft import Draft
from tests.support.planner_states import (
    draw_event_plan,
    edit_calendar,
    list_workouts,
    ride_workout,
    set_status,
)

MISS_PROBABILITY = 0.2
DAILY_ILLNESS_PROBABILITY = 0.01
OVERREACHING_WEEK_PROBABILITY = 0.1
OVERREACHING_LOAD_FACTOR = 1.3


@dataclass
class SeasonResult:
    """A missed key workout is savable if its week still has a legal free day."""

    day_count: int = 0
    change_count: int = 0
    violations: list = field(default_factory=list)
    missed_key_ids: set = field(default_factory=set)
    savable_key_ids: set = field(default_factory=set)
    done_ids: set = field(default_factory=set)
    unwarranted_ease_count: int = 0


class SeasonSimulation:
    def __init__(self, seed):
        self.random = Random(seed)
        self.state = draw_event_plan(self.random, min_days=56, max_days=168)
        self.result = SeasonResult()
        self.is_overreaching = False
        self.eased_monday = None
        self.is_race_week_sized = False

    def run(self):
        while self.state.today < self.state.calendar.events[0].date:
            self._start_day()
            missed = self._train()
            self._close_day(missed)
        return self.result

    def _apply(self, candidate):
        has_changes = bool(compute_diff(self.state, candidate))
        if has_changes:
            self.result.change_count += 1
            self.result.violations += validate_schedule(self.state, candidate)
        self.state = candidate.state
        return has_changes

    def _start_day(self):
        today = self.state.today
        if today.weekday() == 0:
            self.is_overreaching = self.random.random() < OVERREACHING_WEEK_PROBABILITY
        if self.random.random() < DAILY_ILLNESS_PROBABILITY:
            end_date = today + timedelta(days=self.random.randint(1, 9))
            illness = UnavailablePeriod(today, end_date, UnavailableReason.ILL)
            periods = (*self.state.calendar.unavailable_periods, illness)
            self._apply(edit_calendar(self.state, unavailable_periods=periods))
        if not self.is_race_week_sized and find_race_week_event(self.state):
            self.is_race_week_sized = True
            self._apply(resize_race_week(self.state))

    def _train(self):
        """Return the workouts that the rider missed today."""
        workouts = list_workouts(self.state, self.state.today)
        if self.random.random() < MISS_PROBABILITY:
            return workouts
        self.state = set_status(self.state, workouts, WorkoutStatus.DONE)
        for workout in (workout for workout in workouts if workout.is_ride):
            self._record_ride(workout)
        return []

    def _record_ride(self, workout):
        load_factor = OVERREACHING_LOAD_FACTOR if self.is_overreaching else 1
        ride = ride_workout(workout, self.state.rider.target_mode, load_factor)
        rider = update_levels(self.state.rider, workout, ride)
        self.state = replace(self.state, rider=rider, rides=(*self.state.rides, ride))
        self.result.done_ids.add(workout.id)
        self._apply(adjust_levels(self.state, workout.id))
        if self.eased_monday != get_monday(ride.date) and self._apply(auto_ease_week(self.state)):
            self.eased_monday = get_monday(ride.date)
            self.result.unwarranted_ease_count += not self.is_overreaching

    def _close_day(self, missed):
        state = set_status(self.state, missed, WorkoutStatus.MISSED)
        load = sum(ride.load for ride in state.rides if ride.date == state.today)
        self.state = replace(
            state,
            today=state.today + timedelta(days=1),
            fitness=compute_next_day(state.fitness, load),
        )
        self.result.day_count += 1
        for workout in (workout for workout in missed if workout.is_key):
            self.result.missed_key_ids.add(workout.id)
            if has_legal_free_day(self.state, workout):
                self.result.savable_key_ids.add(workout.id)
        if missed:
            self._apply(repair_week(self.state, [workout.id for workout in missed]))


def has_legal_free_day(state, workout):
    """Return whether a later day of the week has the time for workout, and may be a hard day."""
    draft = Draft(state)
    return any(
        day >= state.today
        and draft.get_day(day).available_s >= workout.duration_s
        and not draft.is_hard_day(day)
        and draft.accepts_hard_workout(day)
        for day in list_week_dates(workout.date)
    )
