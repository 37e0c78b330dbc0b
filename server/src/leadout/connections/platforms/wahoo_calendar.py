"""Wahoo's calendar. A definition is a Wahoo plan, and a schedule is a Wahoo workout."""

import json
from base64 import b64encode
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel, RootModel

from leadout.connections.exports.device_workout import DeviceWorkout
from leadout.connections.exports.wahoo_plan import build_wahoo_plan
from leadout.connections.platforms.errors import ResourceMissingError
from leadout.connections.platforms.interfaces import CalendarClient
from leadout.connections.platforms.transport import parse_response
from leadout.connections.platforms.wahoo import WORKOUTS_PATH, WahooWorkout, iterate_workouts

PLANS_PATH = "/v1/plans"
BIKING_TYPE_ID = 0
# Wahoo needs a start time. Noon keeps the date in nearby time zones.
START_TIME = time(12)


class WahooRecord(BaseModel):
    id: int
    deleted: bool = False


class WahooCalendar(CalendarClient):
    def find_definition(self, workout_id: UUID) -> int | None:
        plans = self.session.fetch_model(
            RootModel[list[WahooRecord]], PLANS_PATH, external_id=str(workout_id)
        ).root
        return next((plan.id for plan in plans if not plan.deleted), None)

    def create_definition(self, workout: DeviceWorkout) -> int:
        form = self._build_plan_form(workout) | {"plan[external_id]": str(workout.id)}
        body = self.session.send_request("POST", PLANS_PATH, data=form)
        return parse_response(WahooRecord, body).id

    def update_definition(self, definition_id: int, workout: DeviceWorkout) -> None:
        form = self._build_plan_form(workout)
        self.session.send_request("PUT", f"{PLANS_PATH}/{definition_id}", data=form)

    def delete_definition(self, definition_id: int) -> None:
        self.session.send_request("DELETE", f"{PLANS_PATH}/{definition_id}")

    def find_schedule(self, definition_id: int, day: date) -> int | None:
        earliest_start_at = datetime.combine(day - timedelta(days=1), time(), UTC)
        for workout in iterate_workouts(self.session, earliest_start_at):
            if workout.plan_id == definition_id and workout.workout_summary is None:
                return int(workout.id)
        return None

    def create_schedule(self, definition_id: int, workout: DeviceWorkout) -> int:
        form = _build_workout_form(definition_id, workout)
        body = self.session.send_request("POST", WORKOUTS_PATH, data=form)
        return parse_response(WahooRecord, body).id

    def update_schedule(self, schedule_id: int, definition_id: int, workout: DeviceWorkout) -> None:
        self._check_not_ridden(schedule_id)
        form = _build_workout_form(definition_id, workout)
        self.session.send_request("PUT", f"{WORKOUTS_PATH}/{schedule_id}", data=form)

    def delete_schedule(self, schedule_id: int) -> None:
        self._check_not_ridden(schedule_id)
        self.session.send_request("DELETE", f"{WORKOUTS_PATH}/{schedule_id}")

    def _check_not_ridden(self, schedule_id: int) -> None:
        """A ridden workout holds the rider's recording, which Leadout must not move or delete."""
        workout = self.session.fetch_model(WahooWorkout, f"{WORKOUTS_PATH}/{schedule_id}")
        if workout.workout_summary is not None:
            raise ResourceMissingError(f"schedule_id={schedule_id} has become a ride")

    def _build_plan_form(self, workout: DeviceWorkout) -> dict[str, str]:
        encoded_plan = b64encode(json.dumps(build_wahoo_plan(workout)).encode()).decode()
        return {
            "plan[file]": f"data:application/json;base64,{encoded_plan}",
            "plan[filename]": "plan.json",
            "plan[provider_updated_at]": self.now.isoformat(),
        }


def _build_workout_form(plan_id: int, workout: DeviceWorkout) -> dict[str, str | int]:
    starts = datetime.combine(workout.date, START_TIME, ZoneInfo(workout.time_zone))
    return {
        "workout[name]": workout.name,
        "workout[workout_token]": f"{workout.id}:{workout.date}",
        "workout[workout_type_id]": BIKING_TYPE_ID,
        "workout[starts]": starts.isoformat(),
        "workout[minutes]": round(workout.duration_s / 60),
        "workout[plan_id]": plan_id,
    }
