from abc import ABC, abstractmethod
from datetime import date, timedelta

from leadout.training.planner import Candidate, PlannerState, PlanningError

DEFAULT_TITLE = "Update your plan"
MAX_LEAD_TIME = timedelta(days=730)


class BaseEdit(ABC):
    """A request to change the plan. It is stored, so that a stale proposal can be made again."""

    @abstractmethod
    def build_candidate(self, state: PlannerState) -> Candidate:
        """Return the schedule after this edit, or raise PlanningError."""

    @abstractmethod
    def format_title(self, state: PlannerState) -> str: ...

    def format_cause(self, state: PlannerState) -> str | None:
        """Return what prompted the edit, if the rider did not ask for it."""
        return None


def require_lead_time(state: PlannerState, day: date) -> None:
    if day > state.today + MAX_LEAD_TIME:
        raise PlanningError("date_too_far", "Choose a date within the next two years.")
