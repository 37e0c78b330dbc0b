"""Routes of a stand-in that act as the rider or as the platform's operator."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException
from pydantic import AwareDatetime, Field

from dev.platforms.activities import PlatformActivity
from dev.platforms.stand_in import Account, CalendarItem, Fault, StandIn
from leadout.core.schemas import ApiModel, ItemList

router = APIRouter(prefix="/controls/{account_id}")


class RideRequest(ApiModel):
    start_at: AwareDatetime | None = None
    duration_s: int = Field(default=3600, ge=60, le=6 * 3600)
    avg_power_w: int = Field(default=180, ge=50, le=500)


class FaultRequest(ApiModel):
    fault: Fault | None


async def get_account(stand_in: StandIn, account_id: int) -> Account:
    for account in stand_in.accounts.values():
        if account.id == account_id:
            return account
    raise HTTPException(404, "The stand-in has restarted since this account connected.")


ControlledAccount = Annotated[Account, Depends(get_account)]


@router.post("/rides", status_code=204)
async def send_ride(stand_in: StandIn, account: ControlledAccount, body: RideRequest) -> None:
    start_at = body.start_at or stand_in.clock.now() - timedelta(seconds=body.duration_s)
    activity = PlatformActivity(start_at.replace(microsecond=0), body.duration_s, body.avg_power_w)
    stand_in.add_activity(account, activity)


@router.post("/revocation", status_code=204)
async def revoke_access(stand_in: StandIn, account: ControlledAccount) -> None:
    stand_in.revoke_access(account)


@router.post("/expiry", status_code=204)
async def expire_tokens(account: ControlledAccount) -> None:
    account.invalidate_tokens()


@router.post("/fault", status_code=204)
async def set_fault(stand_in: StandIn, body: FaultRequest) -> None:
    """Fail every API request, of all accounts, until the fault is set to null."""
    stand_in.choose_fault = lambda method, path: None if "/controls/" in path else body.fault


@router.get("/calendar")
async def get_calendar(stand_in: StandIn, account: ControlledAccount) -> ItemList[CalendarItem]:
    return ItemList(items=stand_in.list_calendar(account))
