from datetime import date, timedelta
from typing import Annotated, ClassVar

from fastapi import APIRouter, Depends, HTTPException, Query, Response

from dev.platforms.settings import WEBHOOK_SECRET
from dev.platforms.stand_in import (
    Account,
    CalendarItem,
    CurrentAccount,
    Json,
    PlatformStandIn,
    StandIn,
    delete_record,
    get_record,
)

WEBHOOK_PATH = f"/webhooks/garmin/{WEBHOOK_SECRET}"
MAX_BACKFILL_S = 30 * 86_400
MAX_STEP_COUNT = 100

router = APIRouter()


class GarminStandIn(PlatformStandIn):
    name = "Garmin Connect"
    router = router
    token_lifetime = timedelta(hours=24)
    optional_permissions: ClassVar = {
        "ACTIVITY_EXPORT": "Share your activities",
        "HISTORICAL_DATA_EXPORT": "Share your history",
        "WORKOUT_IMPORT": "Receive workouts",
    }

    def notify_activity(self, account: Account, activity_id: int) -> None:
        activity = account.activities[activity_id]
        file = {
            "userId": str(account.id),
            "summaryId": f"{activity_id}-file",
            "fileType": "FIT",
            "activityName": activity.name,
            "activityType": "ROAD_BIKING" if activity.is_cycling else "RUNNING",
            "startTimeInSeconds": int(activity.start_at.timestamp()),
            "callbackURL": f"{self.base_url}/wellness-api/rest/activityFile?id={activity_id}",
        }
        self.send_webhook(WEBHOOK_PATH, {"activityFiles": [file]})

    def revoke_access(self, account: Account) -> None:
        super().revoke_access(account)
        self.send_webhook(WEBHOOK_PATH, {"deregistrations": [{"userId": str(account.id)}]})

    def change_permissions(self, account: Account, permissions: list[str]) -> None:
        account.permissions = permissions
        change = {"userId": str(account.id), "permissions": permissions}
        self.send_webhook(WEBHOOK_PATH, {"userPermissionsChange": [change]})

    def list_calendar(self, account: Account) -> list[CalendarItem]:
        items = []
        for schedule in account.schedules.values():
            workout = account.definitions[schedule["workoutId"]]
            steps = [
                (step["durationValue"], step["targetValueLow"], step["targetValueHigh"])
                for block in workout["segments"][0]["steps"]
                for step in block.get("steps", [block]) * block.get("repeatValue", 1)
            ]
            items.append(CalendarItem(schedule["date"], workout["workoutName"], steps))
        return sorted(items)


async def require_workout_import(account: CurrentAccount) -> Account:
    if "WORKOUT_IMPORT" not in account.permissions:
        raise HTTPException(412)
    return account


TrainingAccount = Annotated[Account, Depends(require_workout_import)]


@router.get("/wellness-api/rest/user/id")
async def get_user_id(account: CurrentAccount) -> Json:
    return {"userId": str(account.id)}


@router.get("/wellness-api/rest/user/permissions")
async def get_permissions(account: CurrentAccount) -> Json:
    return {"permissions": account.permissions}


@router.delete("/wellness-api/rest/user/registration", status_code=204)
async def delete_registration(account: CurrentAccount) -> None:
    account.invalidate_tokens()


@router.get("/wellness-api/rest/backfill/activities", status_code=202)
async def request_backfill(
    stand_in: StandIn,
    account: CurrentAccount,
    start_s: Annotated[int, Query(alias="summaryStartTimeInSeconds")],
    end_s: Annotated[int, Query(alias="summaryEndTimeInSeconds")],
) -> None:
    if "HISTORICAL_DATA_EXPORT" not in account.permissions:
        raise HTTPException(403)
    if end_s - start_s > MAX_BACKFILL_S:
        raise HTTPException(400)
    for activity_id, activity in list(account.activities.items()):
        if start_s <= activity.start_at.timestamp() < end_s:
            stand_in.notify_activity(account, activity_id)


@router.get("/wellness-api/rest/activityFile")
def download_activity_file(
    account: CurrentAccount, activity_id: Annotated[int, Query(alias="id")]
) -> Response:
    if activity_id not in account.activities:
        raise HTTPException(410)
    return Response(account.activities[activity_id].encode_fit("garmin"))


@router.post("/workoutportal/workout/v2")
async def create_workout(stand_in: StandIn, account: TrainingAccount, workout: Json) -> Json:
    validate_workout(workout)
    workout_id = stand_in.create_id()
    account.definitions[workout_id] = workout | {"workoutId": workout_id, "ownerId": account.id}
    return account.definitions[workout_id]


@router.get("/training-api/workout/v2/{workout_id}")
async def get_workout(account: TrainingAccount, workout_id: int) -> Json:
    return get_record(account.definitions, workout_id)


@router.put("/training-api/workout/v2/{workout_id}", status_code=204)
async def update_workout(account: TrainingAccount, workout_id: int, workout: Json) -> None:
    validate_workout(workout)
    if (workout.get("workoutId"), workout.get("ownerId")) != (workout_id, account.id):
        raise HTTPException(400)
    get_record(account.definitions, workout_id).update(workout)


@router.delete("/training-api/workout/v2/{workout_id}", status_code=204)
async def delete_workout(account: TrainingAccount, workout_id: int) -> None:
    delete_record(account.definitions, workout_id)


@router.get("/training-api/schedule")
async def list_schedules(
    account: TrainingAccount,
    start_date: Annotated[date, Query(alias="startDate")],
    end_date: Annotated[date, Query(alias="endDate")],
) -> list[Json]:
    schedules = account.schedules.values()
    return [item for item in schedules if str(start_date) <= item["date"] <= str(end_date)]


@router.post("/training-api/schedule/", status_code=204)
async def create_schedule(stand_in: StandIn, account: TrainingAccount, schedule: Json) -> None:
    get_record(account.definitions, schedule["workoutId"])
    schedule_id = stand_in.create_id()
    account.schedules[schedule_id] = schedule | {"scheduleId": schedule_id}


@router.put("/training-api/schedule/{schedule_id}", status_code=204)
async def update_schedule(account: TrainingAccount, schedule_id: int, schedule: Json) -> None:
    get_record(account.schedules, schedule_id).update(schedule)


@router.delete("/training-api/schedule/{schedule_id}", status_code=204)
async def delete_schedule(account: TrainingAccount, schedule_id: int) -> None:
    delete_record(account.schedules, schedule_id)


def validate_workout(workout: Json) -> None:
    if not has_valid_step_orders(workout):
        raise HTTPException(400)


def has_valid_step_orders(workout: Json) -> bool:
    blocks = workout["segments"][0]["steps"]
    orders = [step["stepOrder"] for block in blocks for step in [block, *block.get("steps", [])]]
    return orders == list(range(1, len(orders) + 1)) and len(orders) <= MAX_STEP_COUNT
