"""The Load and race-morning Fitness that a schedule leads to."""

from datetime import date

from leadout.training.dates import ONE_DAY, list_dates
from leadout.training.fitness import FitnessDay
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Event
from leadout.training.planner.state import PlannerState


def compute_planned_loads(state: PlannerState, end_date: date) -> dict[date, float]:
    """Return each date's Load from today on: today's rides, pending workouts and events."""
    draft = Draft(state)
    return {day: draft.compute_load(day) for day in list_dates(state.today, end_date)}


def project_race_morning(draft: Draft, event: Event) -> FitnessDay:
    eve = draft.project_fitness(event.date - ONE_DAY)[-1]
    return FitnessDay(event.date, eve.fitness, eve.fatigue, form=eve.fitness - eve.fatigue)
