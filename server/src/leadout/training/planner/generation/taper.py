"""Tapers the last 10 days before an A event: less volume, the same intensity."""

from dataclasses import replace
from datetime import date

import numpy as np

from leadout.training.planner.dates import ONE_DAY, ONE_WEEK, list_dates
from leadout.training.planner.days import TAPER_DAYS
from leadout.training.planner.diff import project_race_morning
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Event
from leadout.training.planner.generation.sizing import (
    SHORT_DAY_S,
    Rides,
    compute_reduced_min_duration,
    list_durations,
)
from leadout.training.planner.generation.taper_solver import MIN_FORM_SHARE, TaperDay, solve_taper
from leadout.training.workouts import MIN_LEVEL, Prescription, WorkoutType, build_workout
from leadout.training.workouts.library import OPENERS_KEY, list_structure_keys
from leadout.training.workouts.variants import prescribe_type, scale_prescription

TAPER_LOAD_SHARE = 0.6
REFERENCE_WEEKS_EARLIER = (2, 3, 4)
# The share of a normal day's Load, by days before the event.
SHAPE_DAYS_BEFORE = (2, 3, TAPER_DAYS)
SHAPE_LOAD_SHARES = (0.3, 0.5, 0.75)
IDEAL_OPENERS_S = 2400
MIN_WORTHWHILE_RIDE_S = 1800
MAX_TAPER_LEVEL = 4
# Until a plan has built up, no taper day is longer than the normal day that it replaces.
MIN_DAYS_TO_REDISTRIBUTE = 40
LEAD_IN_CUT_SHARE = 0.8
MAX_LEAD_IN_CUT_COUNT = 4


def apply_taper(draft: Draft, event: Event, untapered: Rides) -> None:
    """Resize the rides before event. untapered holds what a normal week has on each date.

    After a steep ramp no 10 days can shed enough Fatigue, so the week before them shrinks too.
    """
    window = _list_taper_dates(event)
    options = {
        day: _list_options(draft, event, day, untapered)
        for day in window
        if _is_adjustable(draft, day, event)
    }
    if not options:
        return
    days = [
        TaperDay(
            days_before=(event.date - day).days,
            ideal_load=_compute_ideal_load(draft, event, day, untapered),
            loads=[_get_load(draft, option) for option in day_options],
        )
        for day, day_options in options.items()
    ]
    _place_rides(draft, event, options, days)
    lead_in = list_dates(window[0] - ONE_WEEK, window[0] - ONE_DAY)
    for _ in range(MAX_LEAD_IN_CUT_COUNT):
        morning = project_race_morning(draft, event)
        if morning.form >= morning.fitness * MIN_FORM_SHARE or not _has_built_up(draft, event):
            return
        for ride in draft.list_upcoming_rides(lead_in):
            if not (ride.is_pinned or ride.is_test):
                draft.prescribe(ride, scale_prescription(ride.prescription, LEAD_IN_CUT_SHARE))
        _place_rides(draft, event, options, days)


def _place_rides(
    draft: Draft, event: Event, options: dict[date, list[Prescription | None]], days: list[TaperDay]
) -> None:
    for ride in draft.list_upcoming_rides(options):
        draft.remove(ride)
    target_load = _compute_target_load(draft, _list_taper_dates(event)) or sum(
        day.ideal_load for day in days
    )
    indexes = solve_taper(days, target_load, project_race_morning(draft, event))
    for (day, day_options), index in zip(options.items(), indexes, strict=True):
        if prescription := day_options[index]:
            draft.add(day, prescription)


def _has_built_up(draft: Draft, event: Event) -> bool:
    return (event.date - draft.today).days >= MIN_DAYS_TO_REDISTRIBUTE


def _is_adjustable(draft: Draft, day: date, event: Event) -> bool:
    limits = draft.get_day(day)
    is_planned = day >= draft.today and limits.plan_id is not None and limits.allows_ride
    is_easy_for_other_cause = limits.easy is not None and limits.easy.event != event
    has_test = any(ride.is_test for ride in draft.list_upcoming([day]))
    return (
        is_planned
        and limits.taper_event == event
        and not (is_easy_for_other_cause or has_test or draft.is_settled(day))
    )


def _get_load(draft: Draft, prescription: Prescription | None) -> float:
    return build_workout(prescription).get_load(draft.rider.target_mode) if prescription else 0


def _compute_ideal_load(draft: Draft, event: Event, day: date, untapered: Rides) -> float:
    limits = draft.get_day(day)
    if limits.has_openers:
        return _get_load(
            draft, Prescription(OPENERS_KEY, MIN_LEVEL, min(IDEAL_OPENERS_S, limits.max_ride_s))
        )
    share = np.interp((event.date - day).days, SHAPE_DAYS_BEFORE, SHAPE_LOAD_SHARES)
    return _get_load(draft, untapered.get(day)) * float(share)


def _list_options(
    draft: Draft, event: Event, day: date, untapered: Rides
) -> list[Prescription | None]:
    """Return the rides that day can take. None is rest, never the first hard day."""
    limits = draft.get_day(day)
    if _has_built_up(draft, event):
        normal_s = max((ride.duration_s for ride in untapered.values()), default=0)
    else:
        normal_s = untapered[day].duration_s if day in untapered else 0
    max_s = min(limits.available_s, max(normal_s, MIN_WORTHWHILE_RIDE_S))
    template = _choose_template(draft, day)
    min_s = compute_reduced_min_duration(template.structure_key, max_s)
    rides = [
        replace(template, duration_s=duration_s) for duration_s in list_durations(min_s, max_s)
    ]
    hard_dates = [
        ride.date for ride in draft.list_upcoming(_list_taper_dates(event)) if ride.is_hard
    ]
    return [*rides] if day in hard_dates[:1] else [None, *rides]


def _choose_template(draft: Draft, day: date) -> Prescription:
    """Return the structure and level of the ride on day. The caller sets its duration."""
    limits = draft.get_day(day)
    if limits.has_openers:
        return Prescription(OPENERS_KEY, MIN_LEVEL, IDEAL_OPENERS_S)
    for ride in draft.list_upcoming_rides([day]):
        if ride.is_hard and limits.available_s <= SHORT_DAY_S:
            return prescribe_type(ride.type, ride.duration_s)
        if ride.is_hard or ride.prescription.structure_key in list_structure_keys(
            WorkoutType.ENDURANCE
        ):
            return replace(ride.prescription, level=min(ride.prescription.level, MAX_TAPER_LEVEL))
    return prescribe_type(WorkoutType.ENDURANCE, limits.available_s)


def _list_taper_dates(event: Event) -> list[date]:
    return list_dates(event.date - ONE_DAY * TAPER_DAYS, event.date - ONE_DAY)


def _sum_planned_load(draft: Draft, dates: list[date]) -> float:
    event_load = sum(draft.get_day(day).get_event_load(draft.rider.target_mode) for day in dates)
    return event_load + sum(workout.planned_load for workout in draft.list_workouts(dates))


def _compute_target_load(draft: Draft, window: list[date]) -> float | None:
    """Return the Load left for the adjustable days, or None if no comparison is meaningful."""
    is_interrupted = any(draft.get_day(day).period for day in window)
    latest_reference_date = window[0] - ONE_WEEK * REFERENCE_WEEKS_EARLIER[0]
    if (
        window[0] < draft.today
        or is_interrupted
        or not draft.get_day(latest_reference_date).plan_id
    ):
        return None
    reference_load = max(
        _sum_planned_load(draft, [day - ONE_WEEK * week_count for day in window])
        for week_count in REFERENCE_WEEKS_EARLIER
    )
    remaining_load = reference_load * TAPER_LOAD_SHARE - _sum_planned_load(draft, window)
    return remaining_load if remaining_load > 0 else None
