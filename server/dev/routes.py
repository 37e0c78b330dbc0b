"""Routes that only the development API mounts."""

from datetime import datetime

from pydantic import Field

from dev.clock import OffsetClock
from dev.demo.riders import DEMO_RIDERS, DemoRider
from dev.job_queue import InProcessJobQueue
from dev.mailbox import ANY_RECIPIENT, Mailbox, ReceivedMail
from dev.tiers import set_tier
from dev.users import get_user_by_email
from leadout.accounts.models import Tier
from leadout.accounts.schemas import CodeRequest, Email, TokenResponse
from leadout.accounts.tokens import create_session
from leadout.accounts.users import get_or_create_user
from leadout.core.errors import NotFoundError
from leadout.core.schemas import ApiModel, ItemList
from leadout.routes.http import AppServices, RequestContext, create_router

MAX_OFFSET_S = 20 * 365 * 86_400

router = create_router("dev")


class TierUpdate(ApiModel):
    email: Email
    tier: Tier


class ClockUpdate(ApiModel):
    offset_s: float = Field(ge=-MAX_OFFSET_S, le=MAX_OFFSET_S)


class ClockResponse(ApiModel):
    offset_s: float
    now: datetime


@router.get("/dev/mail")
def get_mail(services: AppServices, to: str = ANY_RECIPIENT) -> ReceivedMail:
    mail = Mailbox(services).find_newest_mail(to)
    if mail is None:
        raise NotFoundError("not_found", f"No mail has arrived for {to}.")
    return mail


@router.put("/dev/tier")
def update_tier(context: RequestContext, body: TierUpdate) -> TierUpdate:
    set_tier(context, get_user_by_email(context, body.email), body.tier)
    return body


@router.get("/dev/clock")
def get_clock(services: AppServices) -> ClockResponse:
    return ClockResponse(offset_s=OffsetClock(services).get_offset_s(), now=services.clock.now())


@router.put("/dev/clock")
def update_clock(services: AppServices, body: ClockUpdate) -> ClockResponse:
    OffsetClock(services).set_offset_s(body.offset_s)
    return get_clock(services)


@router.post("/dev/jobs/run", status_code=204)
def run_jobs(services: AppServices) -> None:
    InProcessJobQueue().run_periodic_jobs(services)


@router.get("/dev/riders")
def list_demo_riders() -> ItemList[DemoRider]:
    return ItemList(items=DEMO_RIDERS)


@router.post("/dev/sign-in")
def sign_in_without_code(context: RequestContext, body: CodeRequest) -> TokenResponse:
    return create_session(context, get_or_create_user(context, body.email))
