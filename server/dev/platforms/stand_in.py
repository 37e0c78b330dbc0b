"""The state and behaviour that the three stand-ins share. All state is in memory."""

import time
from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from itertools import count
from typing import Annotated, Any, ClassVar, Literal, TypeVar

from fastapi import APIRouter, Depends, HTTPException, Request
from fastapi.responses import JSONResponse

from dev.platforms.activities import PlatformActivity
from leadout.core.clock import Clock

Json = dict[str, Any]
# Takes the path on Leadout's API and the body. It must not block.
WebhookSender = Callable[[str, Json], None]
TokenError = Literal["invalid_client", "invalid_grant"]
RecordT = TypeVar("RecordT")


class Fault(StrEnum):
    """The first three refuse a request. The last two carry it out and withhold the response."""

    NOT_FOUND = "not_found"
    RATE_LIMIT = "rate_limit"
    SERVER_ERROR = "server_error"
    LOST_RESPONSE = "lost_response"
    TIMEOUT = "timeout"


@dataclass
class Account:
    id: int
    permissions: list[str] = field(default_factory=list)
    token_expiries: dict[str, datetime] = field(default_factory=dict)
    refresh_token: str | None = None
    code_verifier: str = ""
    activities: dict[int, PlatformActivity] = field(default_factory=dict)
    definitions: dict[int, Json] = field(default_factory=dict)
    schedules: dict[int, Json] = field(default_factory=dict)

    def invalidate_tokens(self) -> None:
        self.token_expiries.clear()
        self.refresh_token = None


@dataclass(frozen=True, order=True)
class CalendarItem:
    """Each step is (duration_s, low, high)."""

    date: str
    name: str
    steps: list[tuple[int, int | None, int | None]]


class PlatformStandIn(ABC):
    name: ClassVar[str]
    router: ClassVar[APIRouter]
    token_lifetime: ClassVar[timedelta]
    requires_pkce: ClassVar[bool] = True
    requires_verifier_to_refresh: ClassVar[bool] = False
    # The permissions that the rider can withhold on the consent page, with their labels.
    optional_permissions: ClassVar[dict[str, str]] = {}

    def __init__(self, base_url: str, clock: Clock, send_webhook: WebhookSender) -> None:
        self.base_url = base_url
        self.clock = clock
        self.send_webhook = send_webhook
        self.accounts: dict[str, Account] = {}
        self.authorizations: dict[str, tuple[Account, dict[str, str]]] = {}
        self.request_count = 0
        self.choose_fault: Callable[[str, str], Fault | None] = lambda method, path: None
        # IDs stay unique across restarts, because Leadout's database outlives this process.
        self._ids = count(time.time_ns() // 1_000_000)

    def create_id(self) -> int:
        return next(self._ids)

    def get_or_create_account(self, username: str) -> Account:
        return self.accounts.setdefault(username, Account(self.create_id()))

    def add_activity(
        self, account: Account, activity: PlatformActivity, *, should_notify: bool = True
    ) -> int:
        activity_id = self.create_id()
        account.activities[activity_id] = activity
        if should_notify:
            self.notify_activity(account, activity_id)
        return activity_id

    def delete_activity(self, account: Account, activity_id: int) -> None:
        del account.activities[activity_id]

    def revoke_access(self, account: Account) -> None:
        """Act as the rider who removes Leadout in the platform's settings."""
        account.invalidate_tokens()

    def build_token_error(self, error: TokenError) -> JSONResponse:
        return JSONResponse({"error": error}, 401 if error == "invalid_client" else 400)

    def list_calendar(self, account: Account) -> list[CalendarItem]:
        return []

    @abstractmethod
    def notify_activity(self, account: Account, activity_id: int) -> None: ...


async def get_stand_in(request: Request) -> PlatformStandIn:
    return request.app.state.stand_in


StandIn = Annotated[PlatformStandIn, Depends(get_stand_in)]


async def authenticate_account(request: Request, stand_in: StandIn) -> Account:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    now = stand_in.clock.now()
    for account in stand_in.accounts.values():
        if account.token_expiries.get(token, now) > now:
            return account
    raise HTTPException(401)


CurrentAccount = Annotated[Account, Depends(authenticate_account)]


def get_record(records: dict[int, RecordT], record_id: int) -> RecordT:
    if record_id not in records:
        raise HTTPException(404)
    return records[record_id]


def delete_record(records: dict[int, RecordT], record_id: int) -> None:
    get_record(records, record_id)
    del records[record_id]
