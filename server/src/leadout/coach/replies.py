"""A Coach reply before it is stored."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel

from leadout.coach.knowledge.articles import Source
from leadout.coach.language.requests import Request
from leadout.coach.models import MemoryItem, MessageKind
from leadout.coach.schemas import FormEffect
from leadout.plans.edits import PlanEdit
from leadout.plans.models import PlanChange

MAX_OPTION_COUNT = 4


class Option(BaseModel, frozen=True):
    """A tappable answer. Sending label runs request."""

    label: str
    request: Request


@dataclass(frozen=True)
class Reply:
    """A tool returns edits. The responder turns all of a message's edits into one change."""

    text: str
    kind: MessageKind = MessageKind.TEXT
    options: Sequence[Option] = ()
    sources: Sequence[Source] = ()
    memories: Sequence[MemoryItem] = ()
    edits: Sequence[PlanEdit] = ()
    ride_id: UUID | None = None
    change: PlanChange | None = None
    form_effect: FormEffect | None = None
    answered_request: Request | None = None
    is_model_written: bool = False


def merge_replies(replies: Sequence[Reply]) -> Reply:
    kinds = {reply.kind for reply in replies}
    options = {option.label: option for reply in replies for option in reply.options}
    return Reply(
        text="\n\n".join(dict.fromkeys(reply.text for reply in replies)),
        kind=kinds.pop() if len(kinds) == 1 else MessageKind.TEXT,
        options=list(options.values())[:MAX_OPTION_COUNT],
        sources=list(dict.fromkeys(source for reply in replies for source in reply.sources)),
        memories=list(dict.fromkeys(item for reply in replies for item in reply.memories)),
        edits=[edit for reply in replies for edit in reply.edits],
        ride_id=next((reply.ride_id for reply in replies if reply.ride_id), None),
    )
