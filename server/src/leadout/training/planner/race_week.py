"""Sizes race week to the Form that the rider really has when it arrives."""

from leadout.training.dates import DAYS_PER_WEEK, list_dates
from leadout.training.planner.days import find_upcoming_event
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.events import Event, Priority
from leadout.training.planner.forecast import project_race_morning
from leadout.training.planner.generation.taper_solver import MAX_FORM, MIN_FORM_FRACTION
from leadout.training.planner.state import PlannerState
from leadout.training.rounding import format_signed
from leadout.training.workouts.variants import scale_prescription

CUT_BELOW_FORM = -10
CUT_DURATION_FRACTION = 0.7
# In order of preference: the smallest change that puts Form in range wins.
RESIZE_FACTORS = (0.9, 1.1, 0.8, 1.2)
MIN_FORM_IMPROVEMENT = 1


def find_race_week_event(state: PlannerState) -> Event | None:
    """Return the A or B event in the next 7 days, if there is one."""
    return find_upcoming_event(state.calendar, state.today, DAYS_PER_WEEK, Priority.A, Priority.B)


def needs_race_week_cut(state: PlannerState) -> bool:
    return state.form < CUT_BELOW_FORM and find_race_week_event(state) is not None


def resize_race_week(state: PlannerState) -> Candidate:
    """Cut the volume 30% if Form is below -10, or else steer an A event's Form into range."""
    event, unchanged = find_race_week_event(state), Draft(state)
    if event and needs_race_week_cut(state):
        reason = f"Your Form is {format_signed(state.form)}, so race week is cut by 30%."
        return _scale_rides(state, event, CUT_DURATION_FRACTION, reason).to_candidate()
    if event is None or not event.has_priority(Priority.A):
        return unchanged.to_candidate()
    form = project_race_morning(unchanged, event).form
    reason = f"Your race-day Form was heading for {format_signed(form)}."
    options = [_scale_rides(state, event, factor, reason) for factor in RESIZE_FACTORS]
    best = min(options, key=lambda draft: _measure_form_error(draft, event))
    improvement = _measure_form_error(unchanged, event) - _measure_form_error(best, event)
    return (best if improvement >= MIN_FORM_IMPROVEMENT else unchanged).to_candidate()


def _scale_rides(state: PlannerState, event: Event, factor: float, reason: str) -> Draft:
    draft = Draft(state)
    for workout in draft.list_upcoming_rides(list_dates(state.today, event.date)):
        scaled = scale_prescription(workout.prescription, factor)
        added_s = scaled.duration_s - workout.duration_s
        used_s = draft.sum_active_duration(workout.date)
        has_room = used_s + added_s <= draft.get_day(workout.date).max_ride_s
        if added_s < 0 or (added_s > 0 and has_room and not workout.is_pinned):
            draft.pin(workout, scaled, reason)
    return draft


def _measure_form_error(draft: Draft, event: Event) -> float:
    morning = project_race_morning(draft, event)
    return max(morning.fitness * MIN_FORM_FRACTION - morning.form, morning.form - MAX_FORM, 0)
