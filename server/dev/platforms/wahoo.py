import json
from base64 import b64decode
from datetime import datetime, timedelta

from fastapi import APIRouter, HTTPException, Request, Response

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

MAX_PAGE_SIZE = 30
BIKING_TYPE_ID = 0
RUNNING_TYPE_ID = 1

router = APIRouter()


class WahooStandIn(PlatformStandIn):
    name = "Wahoo"
    router = router
    token_lifetime = timedelta(hours=2)
    requires_verifier_to_refresh = True

    def notify_activity(self, account: Account, activity_id: int) -> None:
        workout = describe_activity(self, account, activity_id)
        summary = workout.pop("workout_summary")
        event = {
            "event_type": "workout_summary",
            "webhook_token": WEBHOOK_SECRET,
            "user": {"id": account.id},
            "workout_summary": summary | {"workout": workout},
        }
        self.send_webhook("/webhooks/wahoo", event)

    def list_calendar(self, account: Account) -> list[CalendarItem]:
        items = []
        for workout in account.schedules.values():
            steps = [
                (item["exit_trigger_value"], item["targets"][0]["low"], item["targets"][0]["high"])
                for item in account.definitions[workout["plan_id"]]["file"]["intervals"]
            ]
            day = datetime.fromisoformat(workout["starts"]).date()
            items.append(CalendarItem(day.isoformat(), workout["name"], steps))
        return sorted(items)


@router.get("/v1/user")
async def get_user(account: CurrentAccount) -> Json:
    return {"id": account.id}


@router.delete("/v1/permissions")
async def delete_permissions(account: CurrentAccount) -> None:
    account.invalidate_tokens()


@router.get("/files/{activity_id}.fit")
def download_file(stand_in: StandIn, activity_id: int) -> Response:
    for account in stand_in.accounts.values():
        if activity_id in account.activities:
            return Response(account.activities[activity_id].encode_fit("wahoo_fitness"))
    raise HTTPException(404)


@router.get("/v1/workouts")
async def list_workouts(
    stand_in: StandIn, account: CurrentAccount, page: int, per_page: int
) -> Json:
    ridden = [describe_activity(stand_in, account, key) for key in list(account.activities)]
    workouts = sorted(
        [*ridden, *account.schedules.values()],
        key=lambda workout: datetime.fromisoformat(workout["starts"]),
        reverse=True,
    )
    page_size = min(per_page, MAX_PAGE_SIZE)
    page_workouts = workouts[(page - 1) * page_size : page * page_size]
    return {"workouts": page_workouts, "total": len(workouts), "page": page, "per_page": page_size}


@router.get("/v1/workouts/{workout_id}")
async def get_workout(stand_in: StandIn, account: CurrentAccount, workout_id: int) -> Json:
    if workout_id in account.activities:
        return describe_activity(stand_in, account, workout_id)
    return get_record(account.schedules, workout_id)


@router.post("/v1/workouts", status_code=201)
async def create_workout(request: Request, stand_in: StandIn, account: CurrentAccount) -> Json:
    workout = await read_workout(request) | {"id": stand_in.create_id()}
    account.schedules[workout["id"]] = workout
    return workout


@router.put("/v1/workouts/{workout_id}")
async def update_workout(request: Request, account: CurrentAccount, workout_id: int) -> None:
    get_record(account.schedules, workout_id).update(await read_workout(request))


@router.delete("/v1/workouts/{workout_id}", status_code=204)
async def delete_workout(account: CurrentAccount, workout_id: int) -> None:
    is_ridden = workout_id in account.activities
    delete_record(account.activities if is_ridden else account.schedules, workout_id)


@router.get("/v1/plans")
async def list_plans(account: CurrentAccount, external_id: str) -> list[Json]:
    return [plan for plan in account.definitions.values() if plan["external_id"] == external_id]


@router.post("/v1/plans", status_code=201)
async def create_plan(request: Request, stand_in: StandIn, account: CurrentAccount) -> Json:
    plan = await read_plan(request) | {"id": stand_in.create_id()}
    account.definitions[plan["id"]] = plan
    return plan


@router.put("/v1/plans/{plan_id}")
async def update_plan(request: Request, account: CurrentAccount, plan_id: int) -> None:
    get_record(account.definitions, plan_id).update(await read_plan(request))


@router.delete("/v1/plans/{plan_id}", status_code=204)
async def delete_plan(account: CurrentAccount, plan_id: int) -> None:
    delete_record(account.definitions, plan_id)


def describe_activity(stand_in: PlatformStandIn, account: Account, activity_id: int) -> Json:
    activity = account.activities[activity_id]
    return {
        "id": activity_id,
        "name": activity.name,
        "starts": activity.start_at.isoformat(),
        "workout_type_id": BIKING_TYPE_ID if activity.is_cycling else RUNNING_TYPE_ID,
        "plan_id": None,
        "workout_summary": {"file": {"url": f"{stand_in.base_url}/files/{activity_id}.fit"}},
    }


async def read_nested_form(request: Request, name: str) -> Json:
    """Return the fields that a form names as name[field]."""
    form = await request.form()
    return {key.removeprefix(f"{name}[").removesuffix("]"): value for key, value in form.items()}


async def read_workout(request: Request) -> Json:
    workout = await read_nested_form(request, "workout")
    numbers = {key: int(workout[key]) for key in ("plan_id", "minutes", "workout_type_id")}
    return workout | numbers | {"workout_summary": None}


async def read_plan(request: Request) -> Json:
    plan = await read_nested_form(request, "plan")
    file = json.loads(b64decode(plan["file"].removeprefix("data:application/json;base64,")))
    if not file["header"]["description"] or not all(item["targets"] for item in file["intervals"]):
        raise HTTPException(422)
    return plan | {"file": file}
