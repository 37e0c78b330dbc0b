"""Wahoo Cloud API. A Wahoo workout is a calendar entry; it gains a summary once it is ridden."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime
from itertools import count

import httpx2
from pydantic import AwareDatetime, BaseModel

from leadout.connections.platforms.errors import ForbiddenError, RejectedError, ResourceMissingError
from leadout.connections.platforms.fields import PlatformId, PlatformText
from leadout.connections.platforms.interfaces import (
    ActivityEvent,
    ActivityReference,
    Permissions,
    PlatformClient,
    WebhookEvent,
)
from leadout.connections.platforms.oauth import OAuthOptions
from leadout.connections.platforms.session import PlatformSession
from leadout.connections.platforms.transport import check_file_url, read_seconds_header
from leadout.rides.activity import Activity
from leadout.rides.errors import NotCyclingError
from leadout.rides.files.reader import read_activity

WORKOUTS_PATH = "/v1/workouts"
PAGE_SIZE = 100
OUTDOOR_TYPE_IDS = {0, 11, 13, 14, 15, 16, 70}
INDOOR_TYPE_IDS = {12, 21, 49, 61, 68}
E_BIKE_TYPE_ID = 64
CYCLING_TYPE_IDS = {*OUTDOOR_TYPE_IDS, *INDOOR_TYPE_IDS, E_BIKE_TYPE_ID}


class WahooUser(BaseModel):
    id: PlatformId


class WahooFile(BaseModel):
    url: str | None = None


class WahooSummary(BaseModel):
    file: WahooFile | None = None


class WahooWorkout(BaseModel):
    id: PlatformId
    starts: AwareDatetime
    name: PlatformText | None = None
    workout_type_id: int | None = None
    plan_id: int | None = None
    workout_summary: WahooSummary | None = None

    @property
    def is_cycling(self) -> bool:
        return self.workout_type_id in CYCLING_TYPE_IDS

    @property
    def file_url(self) -> str | None:
        summary = self.workout_summary
        return summary.file.url if summary and summary.file else None


class WahooWebhookSummary(BaseModel):
    workout: WahooWorkout


class WahooWebhook(BaseModel):
    webhook_token: PlatformText
    user: WahooUser
    workout_summary: WahooWebhookSummary | None = None

    def list_events(self) -> list[WebhookEvent]:
        if self.workout_summary is None or not self.workout_summary.workout.is_cycling:
            return []
        workout = self.workout_summary.workout
        # Wahoo sends the same event for a new summary and for an edited one.
        reference = ActivityReference(workout.id, workout.starts)
        return [ActivityEvent(self.user.id, reference, is_change=True)]


class WahooWorkoutPage(BaseModel):
    workouts: list[WahooWorkout]
    total: int
    per_page: int


class WahooClient(PlatformClient):
    oauth_options = OAuthOptions(
        scope="user_read workouts_read workouts_write plans_read plans_write offline_data",
        has_pkce=True,
        needs_verifier_to_refresh=True,
    )

    @staticmethod
    def read_retry_after_s(headers: httpx2.Headers, now: datetime) -> float:
        return read_seconds_header(headers, "X-RateLimit-Reset")

    def fetch_account_id(self) -> str:
        return self.session.fetch_model(WahooUser, "/v1/user").id

    def fetch_permissions(self, granted_scope: str) -> Permissions:
        """Wahoo's consent page grants all requested scopes or none."""
        return Permissions(can_import_rides=True, can_send_workouts=True)

    def list_rides(self, start_at: datetime, end_at: datetime) -> list[ActivityReference]:
        return [
            ActivityReference(workout.id, workout.starts)
            for workout in iterate_workouts(self.session, start_at)
            if workout.is_cycling and workout.file_url
        ]

    def fetch_activity(self, reference: ActivityReference) -> Activity:
        workout = self.session.fetch_model(WahooWorkout, f"{WORKOUTS_PATH}/{reference.external_id}")
        if not workout.is_cycling:
            raise NotCyclingError(str(workout.workout_type_id))
        if workout.file_url is None:
            raise RejectedError(f"workout id={workout.id} has no file")
        activity = read_activity(self._download_file(workout.file_url))
        is_e_bike = workout.workout_type_id == E_BIKE_TYPE_ID
        return replace(
            activity,
            name=workout.name or activity.name,
            is_indoor=activity.is_indoor or workout.workout_type_id in INDOOR_TYPE_IDS,
            is_power_estimated=activity.is_power_estimated or is_e_bike,
        )

    def revoke_access(self) -> None:
        self.session.send_request("DELETE", "/v1/permissions")

    def _download_file(self, file_url: str) -> bytes:
        check_file_url(file_url, allowed_prefix=f"{self.session.settings.file_host_url}/")
        try:
            # The file host needs no token, so it receives none.
            return self.session.transport.send_request("GET", file_url)
        except (ForbiddenError, ResourceMissingError) as error:
            # The workout exists, so these mean neither a deleted ride nor a withheld permission.
            raise RejectedError(str(error)) from error


def iterate_workouts(session: PlatformSession, start_at: datetime) -> Iterator[WahooWorkout]:
    """Yield the planned and ridden workouts that start at or after start_at, newest first."""
    for page_number in count(1):
        page = session.fetch_model(
            WahooWorkoutPage, WORKOUTS_PATH, page=page_number, per_page=PAGE_SIZE
        )
        for workout in page.workouts:
            if workout.starts < start_at:
                return
            yield workout
        if not page.workouts or page_number * page.per_page >= page.total:
            return
