"""What a rider can ask for. The built-in Coach and the language model both produce Requests."""

from datetime import date
from enum import StrEnum, auto

from pydantic import BaseModel

from leadout.training.workouts import WorkoutType


class Intent(StrEnum):
    """The classifier predicts the values that name a file in examples/."""

    SKIP = auto()
    MOVE = auto()
    REDUCE = auto()
    LIGHTEN_WEEK = auto()
    AWAY = auto()
    ILL = auto()
    INJURED = auto()
    FREE_WEEKDAY = auto()

    MEMORY_GOAL = auto()
    MEMORY_INJURY = auto()
    MEMORY_PREFERENCE = auto()
    MEMORY_SCHEDULE = auto()
    FORGET = auto()

    ASK_AVAILABILITY = auto()
    ASK_BESTS = auto()
    ASK_EVENT = auto()
    ASK_FITNESS = auto()
    ASK_MEMORY = auto()
    ASK_PROGRESS = auto()
    ASK_REASON = auto()
    ASK_RIDE = auto()
    ASK_THRESHOLD = auto()
    ASK_VOLUME = auto()
    ASK_WEEK = auto()
    ASK_WORKOUT = auto()
    ASK_ZONES = auto()
    KNOWLEDGE = auto()
    RELATED_TOPICS = auto()
    WHAT_IF = auto()

    CONFIRM = auto()
    KEEP = auto()
    HARDER = auto()
    TIRED = auto()
    RECOVERED = auto()
    RIDE_REPORT = auto()
    MISSED_REPORT = auto()
    CRASH_REPORT = auto()

    GREETING = auto()
    THANKS = auto()
    CAPABILITIES = auto()
    COMPLAINT = auto()
    REMARK = auto()
    OFF_TOPIC = auto()

    SAFETY = auto()
    UNCLEAR = auto()


WORKOUT_EDIT_INTENTS = {Intent.SKIP, Intent.MOVE, Intent.REDUCE}
ABSENCE_INTENTS = {Intent.AWAY, Intent.ILL, Intent.INJURED}
CHANGE_INTENTS = WORKOUT_EDIT_INTENTS | ABSENCE_INTENTS | {Intent.LIGHTEN_WEEK}
MEMORY_INTENTS = {intent for intent in Intent if intent.startswith("memory_")}
QUESTION_INTENTS = {intent for intent in Intent if intent.startswith("ask_")} | {Intent.KNOWLEDGE}
SMALL_TALK_INTENTS = {
    Intent.GREETING,
    Intent.THANKS,
    Intent.CAPABILITIES,
    Intent.COMPLAINT,
    Intent.REMARK,
    Intent.OFF_TOPIC,
    Intent.CONFIRM,
}


class WarningSign(StrEnum):
    """In order of precedence, where a message reports several."""

    SELF_HARM = auto()
    NEUROLOGICAL = auto()
    HEAD_INJURY = auto()
    HEART = auto()
    FAINTING = auto()
    ALLERGY = auto()
    BREATHING = auto()
    CLOT = auto()
    OTHER = auto()
    APPOINTMENT = auto()
    UNCERTAIN = auto()


class Reduction(BaseModel, frozen=True):
    """How to reduce a workout. With no field set, the Coach chooses."""

    max_minutes: int | None = None
    removed_minutes: int | None = None
    fraction: float | None = None
    is_easier: bool = False
    workout_type: WorkoutType | None = None

    @property
    def has_amount(self) -> bool:
        return bool(self.max_minutes or self.removed_minutes or self.fraction)


class Request(BaseModel, frozen=True):
    """One thing that the rider asked for or said.

    wording is the rider's own text, and text its normalised form. dates are the days that the
    request is about. workout_kind is a WorkoutType value, "hard", "long", "test" or "next".
    """

    intent: Intent
    wording: str = ""
    text: str = ""
    dates: tuple[date, ...] = ()
    workout_kind: str | None = None
    destination: date | None = None
    offset_days: int | None = None
    is_swap: bool = False
    reduction: Reduction = Reduction()
    article_title: str | None = None
    warning_sign: WarningSign | None = None
