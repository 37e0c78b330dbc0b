"""Tapers the last 10 days before an A event: less volume, the same intensity."""

from dataclasses import replace
from datetime import date

import numpy as np

from leadout.training.dates import ONE_DAY, ONE_WEEK, get_monday, list_dates
from leadout.training.planner.days import TAPER_DAYS
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Event
from leadout.training.planner.forecast import project_race_morning
from leadout.training.planner.generation.sizing import (
    SHORT_DAY_S,
    Rides,
    compute_reduced_min_duration,
    list_durations,
)
from leadout.training.planner.generation.taper_solver import (
    MIN_FORM_FRACTION,
    TaperDay,
    solve_taper,
)
from leadout.training.planner.outline import list_recovery_mondays
from leadout.training.planner.state import ScheduledWorkout
from leadout.training.workouts import (
    MIN_LEVEL,
    Prescription,
    WorkoutType,
    build_workout,
    get_min_duration,
)
from leadout.training.workouts.library import OPENERS_KEY, list_structure_keys
from leadout.training.workouts.variants import prescribe_type, scale_prescription

TAPER_LOAD_FRACTION = 0.6
REFERENCE_WEEKS_EARLIER = (2, 3, 4)
# The fraction of a normal day's Load, by days before the event.
SHAPE_DAYS_BEFORE = (2, 3, TAPER_DAYS)
SHAPE_LOAD_FRACTIONS = (0.3, 0.5, 0.75)
IDEAL_OPENERS_S = 2400
MAX_TAPER_LEVEL = 4
# In a shorter plan, no taper day is longer than the normal day that it replaces.
MIN_BUILD_UP_DAYS = 40
# The fractions of the week before the taper to try, in order, until Form is high enough.
LEAD_IN_FRACTIONS = (1.0, 0.75, 0.5, 0.25)

# The rides that each date can take. None is rest.
Options = dict[date, list[Prescription | None]]


class Taper:
    def __init__(self, draft: Draft, event: Event, untapered: Rides) -> None:
        """untapered holds what a normal week has on each date."""
        self._draft = draft
        self._event = event
        self._untapered = untapered
        self._window = list_dates(event.date - ONE_DAY * TAPER_DAYS, event.date - ONE_DAY)
        self._has_build_up = (event.date - draft.today).days >= MIN_BUILD_UP_DAYS
        self._hard_dates = [ride.date for ride in draft.list_upcoming(self._window) if ride.is_hard]
        self._templates = {
            day: self._choose_template(day) for day in self._window if self._is_adjustable(day)
        }

    def apply(self) -> None:
        if not self._templates:
            return
        options = {day: self._list_usual_options(day) for day in self._templates}
        self._schedule_rides(options)
        if self._has_build_up and not self._is_fresh() and not self._shed_fatigue():
            self._schedule_rides(options)

    def _shed_fatigue(self) -> bool:
        """Allow rides of any length, then shrink the week before. Return whether Form is met.

        A rider who started from very little Fitness needs this: Load is still far above it.
        """
        draft = self._draft
        options = {
            day: self._list_options(
                day, get_min_duration(template.structure_key), draft.get_day(day).available_s
            )
            for day, template in self._templates.items()
        }
        lead_in = self._list_lead_in_rides()
        for fraction in LEAD_IN_FRACTIONS:
            for ride in lead_in:
                draft.prescribe(ride, scale_prescription(ride.prescription, fraction))
            self._schedule_rides(options)
            if self._is_fresh():
                return True
        for ride in lead_in:
            draft.put(ride)
        return False

    def _list_lead_in_rides(self) -> list[ScheduledWorkout]:
        recovery_mondays = list_recovery_mondays(self._draft.rider, self._draft.state.calendar)
        dates = list_dates(self._window[0] - ONE_WEEK, self._window[0] - ONE_DAY)
        return [
            ride
            for ride in self._draft.list_upcoming_rides(dates)
            if not (ride.is_pinned or ride.is_test or get_monday(ride.date) in recovery_mondays)
        ]

    def _is_fresh(self) -> bool:
        morning = project_race_morning(self._draft, self._event)
        return morning.form >= morning.fitness * MIN_FORM_FRACTION

    def _schedule_rides(self, options: Options) -> None:
        draft = self._draft
        for ride in draft.list_upcoming_rides(options):
            draft.remove(ride)
        days = [
            TaperDay(
                (self._event.date - day).days,
                self._compute_ideal_load(day),
                [self._get_load(ride) for ride in rides],
            )
            for day, rides in options.items()
        ]
        target_load = self._compute_target_load() or sum(day.ideal_load for day in days)
        indexes = solve_taper(days, target_load, project_race_morning(draft, self._event))
        for (day, rides), index in zip(options.items(), indexes, strict=True):
            if prescription := rides[index]:
                draft.add(day, prescription)

    def _is_adjustable(self, day: date) -> bool:
        limits = self._draft.get_day(day)
        if day < self._draft.today or not (limits.plan_id and limits.allows_ride):
            return False
        if limits.taper_event != self._event or (limits.easy and limits.easy.event != self._event):
            return False
        has_test = any(ride.is_test for ride in self._draft.list_upcoming([day]))
        return not (has_test or self._draft.is_settled(day))

    def _choose_template(self, day: date) -> Prescription:
        """Return the structure and level of the ride on day. The solver sets its duration."""
        limits = self._draft.get_day(day)
        if limits.has_openers:
            return Prescription(OPENERS_KEY, MIN_LEVEL, min(IDEAL_OPENERS_S, limits.max_ride_s))
        for ride in self._draft.list_upcoming_rides([day]):
            if ride.is_hard and limits.available_s <= SHORT_DAY_S:
                return prescribe_type(ride.type, ride.duration_s)
            if ride.is_hard:
                return replace(
                    ride.prescription, level=min(ride.prescription.level, MAX_TAPER_LEVEL)
                )
            if ride.prescription.structure_key in list_structure_keys(WorkoutType.ENDURANCE):
                return ride.prescription
        return prescribe_type(WorkoutType.ENDURANCE, limits.available_s)

    def _list_usual_options(self, day: date) -> list[Prescription | None]:
        normal_durations_s = [
            ride.duration_s
            for other, ride in self._untapered.items()
            if self._has_build_up or other == day
        ]
        available_s = self._draft.get_day(day).available_s
        max_s = min(available_s, max([SHORT_DAY_S, *normal_durations_s]))
        min_s = compute_reduced_min_duration(self._templates[day].structure_key, available_s)
        return self._list_options(day, min_s, max_s)

    def _list_options(self, day: date, min_s: int, max_s: int) -> list[Prescription | None]:
        """The first hard day stays hard. A later one turns easy only below its lightest size."""
        durations_s = list_durations(min_s, max_s)
        rides = [replace(self._templates[day], duration_s=duration_s) for duration_s in durations_s]
        if day not in self._hard_dates:
            return [None, *rides]
        if day == self._hard_dates[0]:
            return [*rides]
        easy = (prescribe_type(WorkoutType.ENDURANCE, duration_s) for duration_s in durations_s)
        lighter = [ride for ride in easy if self._get_load(ride) < self._get_load(rides[0])]
        return [None, *lighter, *rides]

    def _get_load(self, ride: Prescription | None) -> float:
        return build_workout(ride).get_load(self._draft.rider.target_mode) if ride else 0.0

    def _compute_ideal_load(self, day: date) -> float:
        if self._draft.get_day(day).has_openers:
            return self._get_load(self._templates[day])
        fraction = np.interp((self._event.date - day).days, SHAPE_DAYS_BEFORE, SHAPE_LOAD_FRACTIONS)
        return self._get_load(self._untapered.get(day)) * float(fraction)

    def _compute_target_load(self) -> float | None:
        """Return the Load left for the adjustable days, or None with no weeks to compare."""
        draft, window = self._draft, self._window
        is_partial = window[0] < draft.today or any(draft.get_day(day).period for day in window)
        if (
            is_partial
            or not draft.get_day(window[0] - ONE_WEEK * REFERENCE_WEEKS_EARLIER[0]).plan_id
        ):
            return None
        reference_load = max(
            self._sum_planned_load([day - ONE_WEEK * week_count for day in window])
            for week_count in REFERENCE_WEEKS_EARLIER
        )
        remaining_load = reference_load * TAPER_LOAD_FRACTION - self._sum_planned_load(window)
        return remaining_load if remaining_load > 0 else None

    def _sum_planned_load(self, dates: list[date]) -> float:
        draft = self._draft
        event_load = sum(
            draft.get_day(day).get_event_load(draft.rider.target_mode) for day in dates
        )
        return event_load + sum(workout.planned_load for workout in draft.list_workouts(dates))
