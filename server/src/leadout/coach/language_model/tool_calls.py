"""The Coach's tools as a language model sees them. None takes a rider or a row id."""

from typing import Annotated, Literal, get_args

from pydantic import BaseModel, Field
from pydantic.alias_generators import to_snake

from leadout.coach.language.dates import list_days
from leadout.coach.language.periods import MAX_PERIOD_DAYS
from leadout.coach.language.requests import Intent, Reduction, Request
from leadout.coach.language_model.client import FunctionCall
from leadout.coach.memory import MAX_FACT_LENGTH
from leadout.core.schemas import InputDate, InputText
from leadout.training.dates import list_week_dates

ShortText = Annotated[InputText, Field(min_length=1, max_length=MAX_FACT_LENGTH)]
DayCount = Annotated[int, Field(ge=1, le=MAX_PERIOD_DAYS)]
Topic = Literal[
    "workout", "reason", "week", "event", "availability", "ride", "volume", "bests", "fitness",
    "progress", "threshold", "zones", "memory",
]  # fmt: skip


class ReadRiderData(BaseModel):
    """Read one topic. reason says why a workout is planned, and volume totals past rides."""

    topic: Topic
    date: InputDate | None = None
    day_count: DayCount = 1

    def build_request(self) -> Request:
        dates = list_days(self.date, self.day_count) if self.date else ()
        return Request(intent=Intent(f"ask_{self.topic}"), dates=dates)


class SearchKnowledge(BaseModel):
    """Find the article of training science that best answers a question."""

    question: ShortText

    def build_request(self) -> Request:
        return Request(intent=Intent.KNOWLEDGE, text=self.question)


class ProposeSkip(BaseModel):
    """Propose skipping the workout on date."""

    date: InputDate

    def build_request(self) -> Request:
        return Request(intent=Intent.SKIP, dates=(self.date,))


class ProposeMove(BaseModel):
    """Propose moving the workout on date. Omit destination to use the best free day."""

    date: InputDate
    destination: InputDate | None = None

    def build_request(self) -> Request:
        return Request(intent=Intent.MOVE, dates=(self.date,), destination=self.destination)


class ProposeReduction(BaseModel):
    """Propose shortening the workout on date to max_minutes, or without it, making it easier."""

    date: InputDate
    max_minutes: int | None = Field(default=None, ge=1, le=1440)

    def build_request(self) -> Request:
        reduction = Reduction(max_minutes=self.max_minutes)
        return Request(intent=Intent.REDUCE, dates=(self.date,), reduction=reduction)


class ProposeLighterWeek(BaseModel):
    """Propose making the week that holds date lighter."""

    date: InputDate

    def build_request(self) -> Request:
        return Request(intent=Intent.LIGHTEN_WEEK, dates=tuple(list_week_dates(self.date)))


class ProposeTimeOff(BaseModel):
    """Propose clearing day_count days from date."""

    reason: Literal["ill", "injured", "away"]
    date: InputDate
    day_count: DayCount

    def build_request(self) -> Request:
        return Request(intent=Intent(self.reason), dates=list_days(self.date, self.day_count))


class SaveMemory(BaseModel):
    """Remember a lasting fact, in the rider's own words."""

    category: Literal["goal", "injury", "preference", "schedule"]
    fact: ShortText

    def build_request(self) -> Request:
        return Request(intent=Intent(f"memory_{self.category}"), wording=self.fact)


ToolArguments = (
    ReadRiderData
    | SearchKnowledge
    | ProposeSkip
    | ProposeMove
    | ProposeReduction
    | ProposeLighterWeek
    | ProposeTimeOff
    | SaveMemory
)
ARGUMENTS_BY_NAME: dict[str, type[ToolArguments]] = {
    to_snake(model.__name__): model for model in get_args(ToolArguments)
}
TOOL_DEFINITIONS = [
    {
        "type": "function",
        "function": {
            "name": name,
            "description": model.__doc__,
            "parameters": model.model_json_schema(),
        },
    }
    for name, model in ARGUMENTS_BY_NAME.items()
]


def parse_tool_call(call: FunctionCall) -> Request:
    """Raise ValueError for an unknown tool or invalid arguments."""
    if call.name not in ARGUMENTS_BY_NAME:
        raise ValueError("call.name is not a defined tool")
    return ARGUMENTS_BY_NAME[call.name].model_validate_json(call.arguments).build_request()
