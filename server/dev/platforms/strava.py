from datetime import timedelta
from typing import Annotated, ClassVar

from fastapi import APIRouter, Depends, Form, HTTPException
from fastapi.responses import JSONResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from dev.platforms.activities import PlatformActivity
from dev.platforms.settings import CLIENT_SECRET, WEBHOOK_SECRET
from dev.platforms.stand_in import (
    Account,
    CurrentAccount,
    Json,
    PlatformStandIn,
    StandIn,
    TokenError,
    get_record,
)

# Far below Strava's, so that a short history takes several pages.
MAX_PAGE_SIZE = 10

router = APIRouter()


class StravaStandIn(PlatformStandIn):
    name = "Strava"
    router = router
    token_lifetime = timedelta(hours=6)
    requires_pkce = False
    optional_permissions: ClassVar = {"activity:read_all": "View your activities"}

    def notify_activity(self, account: Account, activity_id: int, aspect: str = "create") -> None:
        self._send_event(account, object_type="activity", object_id=activity_id, aspect_type=aspect)

    def delete_activity(self, account: Account, activity_id: int) -> None:
        super().delete_activity(account, activity_id)
        self.notify_activity(account, activity_id, "delete")

    def revoke_access(self, account: Account) -> None:
        super().revoke_access(account)
        self.notify_revocation(account)

    def build_token_error(self, error: TokenError) -> JSONResponse:
        """Strava has its own error format, and answers 400 to wrong client credentials too."""
        resource = "Application" if error == "invalid_client" else "RefreshToken"
        errors = [{"resource": resource, "code": "invalid"}]
        return JSONResponse({"message": "Bad Request", "errors": errors}, 400)

    def notify_revocation(self, account: Account) -> None:
        self._send_event(
            account,
            object_type="athlete",
            object_id=account.id,
            aspect_type="update",
            updates={"authorized": "false"},
        )

    def _send_event(self, account: Account, **fields: object) -> None:
        event_time = int(self.clock.now().timestamp())
        event = {"owner_id": account.id, "subscription_id": 1, "event_time": event_time}
        self.send_webhook(f"/webhooks/strava/{WEBHOOK_SECRET}", {"updates": {}, **event, **fields})


@router.post("/oauth/revoke")
async def revoke_token(
    stand_in: StandIn,
    credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    token: Annotated[str, Form()],
) -> None:
    if credentials.password != CLIENT_SECRET:
        raise HTTPException(401)
    for account in stand_in.accounts.values():
        if token in account.token_expiries:
            account.invalidate_tokens()


@router.get("/athlete")
async def get_athlete(account: CurrentAccount) -> Json:
    return {"id": account.id}


@router.get("/athlete/activities")
async def list_activities(
    account: CurrentAccount, after: int, before: int, page: int, per_page: int
) -> list[Json]:
    activities = [
        describe_activity(activity_id, activity)
        for activity_id, activity in list(account.activities.items())
        if after < activity.start_at.timestamp() < before
    ]
    page_size = min(per_page, MAX_PAGE_SIZE)
    return activities[(page - 1) * page_size : page * page_size]


@router.get("/activities/{activity_id}")
async def get_activity(account: CurrentAccount, activity_id: int) -> Json:
    return describe_activity(activity_id, get_record(account.activities, activity_id))


@router.get("/activities/{activity_id}/streams")
async def get_streams(account: CurrentAccount, activity_id: int, keys: str) -> Json:
    streams = get_record(account.activities, activity_id).streams
    return {key: {"data": streams[key]} for key in keys.split(",") if key in streams}


def describe_activity(activity_id: int, activity: PlatformActivity) -> Json:
    return {
        "id": activity_id,
        "name": activity.name,
        "sport_type": "Ride" if activity.is_cycling else "Run",
        "start_date": activity.start_at.isoformat(),
        "elapsed_time": activity.duration_s,
        "moving_time": activity.duration_s,
        "distance": activity.distance_m,
        "device_name": "Garmin Edge 840",
        "device_watts": True,
        "trainer": False,
    }
