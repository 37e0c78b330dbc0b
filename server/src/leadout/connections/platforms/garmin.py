"""Garmin Connect Activity API. It cannot list rides: each one arrives as a webhook."""

from contextlib import suppress
from dataclasses import replace
from datetime import datetime, timedelta

import httpx2
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel

from leadout.connections.platforms.errors import ForbiddenError, RejectedError
from leadout.connections.platforms.fields import PlatformId, PlatformText
from leadout.connections.platforms.interfaces import (
    AccessEvent,
    ActivityEvent,
    ActivityReference,
    Permissions,
    PlatformClient,
    WebhookEvent,
)
from leadout.connections.platforms.oauth import OAuthOptions
from leadout.connections.platforms.transport import check_file_url, read_seconds_header
from leadout.rides.activity import Activity
from leadout.rides.files.reader import read_activity

WELLNESS_PATH = "/wellness-api/rest"
# Open-source clients report limits of 30 and of 90 days.
BACKFILL_WINDOW = timedelta(days=30)
CYCLING_ACTIVITY_TYPES = {
    *("CYCLING", "ROAD_BIKING", "GRAVEL_CYCLING", "MOUNTAIN_BIKING", "CYCLOCROSS", "BMX"),
    *("INDOOR_CYCLING", "VIRTUAL_RIDE", "TRACK_CYCLING", "RECUMBENT_CYCLING"),
    *("DOWNHILL_BIKING", "ENDURO_MTB", "HANDCYCLING", "INDOOR_HANDCYCLING"),
    *("E_BIKE_FITNESS", "E_BIKE_MOUNTAIN", "E_ENDURO_MTB"),
}


class GarminModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class GarminUser(GarminModel):
    user_id: PlatformId


class GarminPermissions(GarminModel):
    permissions: list[str]


class GarminActivityFile(GarminUser):
    summary_id: PlatformId
    callback_url: PlatformText = Field(alias="callbackURL")
    start_at: AwareDatetime | None = Field(default=None, alias="startTimeInSeconds")
    activity_name: PlatformText | None = None
    activity_type: str | None = None

    def build_reference(self) -> ActivityReference:
        external_id = self.summary_id.removesuffix("-file")
        return ActivityReference(external_id, self.start_at, self.activity_name, self.callback_url)


class GarminWebhook(GarminModel):
    activity_files: list[GarminActivityFile] = Field(default_factory=list)
    deregistrations: list[GarminUser] = Field(default_factory=list)
    user_permissions_change: list[GarminUser] = Field(default_factory=list)

    def list_events(self) -> list[WebhookEvent]:
        activity_events = [
            ActivityEvent(file.user_id, file.build_reference())
            for file in self.activity_files
            # Without a type, the sport in the file decides.
            if file.activity_type is None or file.activity_type in CYCLING_ACTIVITY_TYPES
        ]
        changed_users = self.deregistrations + self.user_permissions_change
        return [*activity_events, *(AccessEvent(user.user_id) for user in changed_users)]


class GarminClient(PlatformClient):
    oauth_options = OAuthOptions(has_pkce=True)
    # Garmin sends every file of a backfill period again, so the overlap is short.
    catch_up_overlap = timedelta(days=3)

    @staticmethod
    def read_retry_after_s(headers: httpx2.Headers, now: datetime) -> float:
        return read_seconds_header(headers, "Retry-After")

    def fetch_account_id(self) -> str:
        return self.session.fetch_model(GarminUser, f"{WELLNESS_PATH}/user/id").user_id

    def fetch_permissions(self, granted_scope: str) -> Permissions:
        # Open-source clients report both an object and a bare array.
        response = self.session.fetch_model(
            RootModel[GarminPermissions | list[str]], f"{WELLNESS_PATH}/user/permissions"
        ).root
        names = response if isinstance(response, list) else response.permissions
        return Permissions(
            can_import_rides="ACTIVITY_EXPORT" in names, can_send_workouts="WORKOUT_IMPORT" in names
        )

    def list_rides(self, start_at: datetime, end_at: datetime) -> None:
        """Ask Garmin to send the period's rides to the webhook, newest window first."""
        # 403: the operator's Garmin plan or the rider's consent does not include history.
        with suppress(ForbiddenError):
            while end_at > start_at:
                window_start_at = max(start_at, end_at - BACKFILL_WINDOW)
                self._request_backfill(window_start_at, end_at)
                end_at = window_start_at

    def fetch_activity(self, reference: ActivityReference) -> Activity:
        api_url = self.session.settings.api_url
        file_url = reference.file_url or ""
        check_file_url(file_url, allowed_prefix=f"{api_url}{WELLNESS_PATH}/activityFile?")
        activity = read_activity(self.session.send_request("GET", file_url.removeprefix(api_url)))
        return replace(activity, name=reference.name or activity.name)

    def revoke_access(self) -> None:
        self.session.send_request("DELETE", f"{WELLNESS_PATH}/user/registration")

    def _request_backfill(self, start_at: datetime, end_at: datetime) -> None:
        params = {
            "summaryStartTimeInSeconds": int(start_at.timestamp()),
            "summaryEndTimeInSeconds": int(end_at.timestamp()),
        }
        # 409: the window was requested before. 400: it is older than Garmin serves.
        with suppress(RejectedError):
            self.session.send_request("GET", f"{WELLNESS_PATH}/backfill/activities", params=params)
