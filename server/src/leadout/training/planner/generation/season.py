"""Generates every plan's workouts from today on, one week after another."""

from dataclasses import replace

from leadout.training.dates import ONE_DAY, ONE_WEEK, get_monday, list_week_dates
from leadout.training.planner.calendar import Plan
from leadout.training.planner.days import MIN_RIDE_S, TAPER_DAYS
from leadout.training.planner.draft import Draft
from leadout.training.planner.fitting import fit_to_day
from leadout.training.planner.generation.budget import (
    compute_first_week_limit,
    compute_week_budget,
)
from leadout.training.planner.generation.selection import WorkoutSelector
from leadout.training.planner.generation.sizing import Rides
from leadout.training.planner.generation.taper import Taper
from leadout.training.planner.generation.week import WeekDesigner
from leadout.training.planner.outline import WeekOutline, outline_calendar
from leadout.training.planner.ramp import limit_ramp
from leadout.training.planner.state import PlannerState
from leadout.training.workouts.variants import DURATION_STEP_S, resize_prescription


def generate_season(state: PlannerState) -> Draft:
    """Return state's schedule with every upcoming workout that is not pinned generated anew."""
    draft = Draft(state)
    for workout in draft.list_upcoming():
        if not workout.is_pinned:
            draft.remove(workout)
    outlines = outline_calendar(state.rider, state.calendar)
    weeks = [outlines[monday] for monday in sorted(outlines) if monday >= get_monday(state.today)]
    if weeks:
        generator = SeasonGenerator(draft, weeks[0].index)
        for week in weeks:
            generator.add_week(week)
    for week in weeks:
        _mark_key_workout(draft, week)
    return draft


class SeasonGenerator:
    """Sizes each week from the Fitness that the weeks before it lead to."""

    def __init__(self, draft: Draft, first_week_index: int) -> None:
        self._draft = draft
        self._selector = WorkoutSelector(draft.rider, first_week_index)
        # Projections start here, two weeks back, so that their cost does not grow with the plan.
        self._checkpoint = draft.state.fitness
        self._untapered_rides: Rides = {}

    def add_week(self, week: WeekOutline) -> None:
        draft, dates = self._draft, list_week_dates(week.start_date)
        self._checkpoint = draft.project_fitness(dates[0] - 2 * ONE_WEEK, self._checkpoint)[-1]
        fitness = draft.project_fitness(dates[0] - ONE_DAY, self._checkpoint)[-1].fitness
        self._add_workouts(week, fitness)
        for day in dates:
            event = draft.get_day(day).taper_event
            if event and event.date == day + ONE_DAY:
                Taper(draft, event, self._untapered_rides).apply()
                limit_ramp(draft, event.date - ONE_DAY * TAPER_DAYS, day)
        for plan in draft.state.calendar.plans:
            if draft.today <= plan.start_date <= dates[-1]:
                _limit_first_week(draft, plan)
        limit_ramp(draft, dates[0], dates[-1], self._checkpoint)
        if not week.is_recovery:
            self._selector.advance_levels(
                {workout.type for workout in draft.list_upcoming(dates) if not workout.is_test}
            )

    def _add_workouts(self, week: WeekOutline, fitness: float) -> None:
        draft = self._draft
        budget = compute_week_budget(draft, week, fitness)
        designer = WeekDesigner(draft, week, budget, self._selector)
        if week.is_recovery:
            rides = designer.design_recovery_week()
        else:
            rides = designer.design_loading_week()
        self._untapered_rides |= rides
        for day, prescription in [*sorted(rides.items()), *designer.strength_sessions.items()]:
            if not draft.is_settled(day) and (fitted := fit_to_day(draft, day, prescription)):
                draft.add(day, fitted)


def _limit_first_week(draft: Draft, plan: Plan) -> None:
    """A plan's first 7 days span two ISO weeks, so neither week's budget bounds them."""
    dates = plan.first_week_dates
    limit_s = compute_first_week_limit(draft.rider)
    while sum(workout.duration_s for workout in draft.list_upcoming(dates)) > limit_s:
        rides = [
            ride
            for ride in draft.list_upcoming_rides(dates)
            if ride.duration_s > MIN_RIDE_S and not (ride.is_test or ride.is_pinned)
        ]
        if not rides:
            return
        longest = max(rides, key=lambda ride: ride.duration_s)
        draft.prescribe(
            longest, resize_prescription(longest.prescription, longest.duration_s - DURATION_STEP_S)
        )


def _mark_key_workout(draft: Draft, week: WeekOutline) -> None:
    """The week's first hard workout, ridden on the freshest legs, is its key session."""
    dates = list_week_dates(week.start_date)
    first = next((workout for workout in draft.list_upcoming(dates) if workout.is_hard), None)
    if first and not any(workout.is_key for workout in draft.list_workouts(dates)):
        draft.put(replace(first, is_key=True))
