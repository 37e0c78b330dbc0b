"""Garmin Connect Training API. A definition is a Garmin workout."""

from datetime import date
from uuid import UUID

from pydantic import RootModel

from leadout.connections.exports.device_workout import DeviceWorkout
from leadout.connections.exports.garmin_workout import build_garmin_workout
from leadout.connections.platforms.errors import PlatformError
from leadout.connections.platforms.garmin import GarminModel
from leadout.connections.platforms.interfaces import CalendarClient
from leadout.connections.platforms.transport import parse_response

CREATE_WORKOUT_PATH = "/workoutportal/workout/v2"
WORKOUT_PATH = "/training-api/workout/v2"
SCHEDULE_PATH = "/training-api/schedule"


class GarminWorkout(GarminModel):
    workout_id: int
    owner_id: int | None = None


class GarminSchedule(GarminModel):
    schedule_id: int
    workout_id: int


class GarminCalendar(CalendarClient):
    def find_definition(self, workout_id: UUID) -> None:
        """Garmin has no lookup. A workout whose ID was lost stays in the library, unscheduled."""

    def create_definition(self, workout: DeviceWorkout) -> int:
        payload = build_garmin_workout(workout)
        body = self.session.send_request("POST", CREATE_WORKOUT_PATH, json=payload)
        return parse_response(GarminWorkout, body).workout_id

    def update_definition(self, definition_id: int, workout: DeviceWorkout) -> None:
        path = f"{WORKOUT_PATH}/{definition_id}"
        ids = self.session.fetch_model(GarminWorkout, path).model_dump(by_alias=True)
        self.session.send_request("PUT", path, json=build_garmin_workout(workout) | ids)

    def find_schedule(self, definition_id: int, day: date) -> int | None:
        schedules = self.session.fetch_model(
            RootModel[list[GarminSchedule]],
            SCHEDULE_PATH,
            startDate=day.isoformat(),
            endDate=day.isoformat(),
        ).root
        return next(
            (item.schedule_id for item in schedules if item.workout_id == definition_id), None
        )

    def create_schedule(self, definition_id: int, workout: DeviceWorkout) -> int:
        payload = {"workoutId": definition_id, "date": workout.date.isoformat()}
        self.session.send_request("POST", f"{SCHEDULE_PATH}/", json=payload)
        # The response can be an object, a bare ID or empty. The list always has the ID.
        schedule_id = self.find_schedule(definition_id, workout.date)
        if schedule_id is None:
            raise PlatformError(f"definition_id={definition_id} is absent from the schedule list")
        return schedule_id

    def update_schedule(self, schedule_id: int, definition_id: int, workout: DeviceWorkout) -> None:
        payload = {
            "scheduleId": schedule_id,
            "workoutId": definition_id,
            "date": workout.date.isoformat(),
        }
        self.session.send_request("PUT", f"{SCHEDULE_PATH}/{schedule_id}", json=payload)

    def delete_definition(self, definition_id: int) -> None:
        self.session.send_request("DELETE", f"{WORKOUT_PATH}/{definition_id}")

    def delete_schedule(self, schedule_id: int) -> None:
        self.session.send_request("DELETE", f"{SCHEDULE_PATH}/{schedule_id}")
