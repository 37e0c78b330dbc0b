"""Strava API v3. It serves streams instead of files, and has no workout calendar."""

from datetime import datetime
from itertools import count
from typing import Any

import httpx2
from pydantic import AwareDatetime, BaseModel, RootModel

from leadout.connections.platforms.errors import ResourceMissingError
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
from leadout.rides.activity import Activity
from leadout.rides.errors import NotCyclingError

PAGE_SIZE = 200
SHORT_RATE_WINDOW_S = 15 * 60
DAILY_RATE_WINDOW_S = 24 * 60 * 60
READ_SCOPES = {"activity:read", "activity:read_all"}
STREAM_KEYS = "time,watts,heartrate,cadence,distance,altitude,temp"
E_BIKE_SPORT_TYPES = {"EBikeRide", "EMountainBikeRide"}
CYCLING_SPORT_TYPES = {
    *E_BIKE_SPORT_TYPES,
    *("Ride", "VirtualRide", "GravelRide", "MountainBikeRide", "Handcycle", "Velomobile"),
}


class StravaAthlete(BaseModel):
    id: PlatformId


class StravaActivity(BaseModel):
    id: PlatformId
    name: PlatformText | None = None
    sport_type: str
    start_date: AwareDatetime
    moving_time: int
    distance: float | None = None
    total_elevation_gain: float | None = None
    device_name: PlatformText | None = None
    device_watts: bool | None = None
    trainer: bool | None = None


class StravaStream(BaseModel):
    data: list[Any]


class StravaWebhook(BaseModel):
    object_type: str
    object_id: PlatformId
    aspect_type: str
    owner_id: PlatformId

    def list_events(self) -> list[WebhookEvent]:
        if self.object_type == "activity":
            reference = ActivityReference(self.object_id)
            return [ActivityEvent(self.owner_id, reference, is_change=self.aspect_type != "create")]
        return [AccessEvent(self.owner_id)]


class StravaClient(PlatformClient):
    # Without approval_prompt, Strava can skip the page on which a rider grants a withheld scope.
    oauth_options = OAuthOptions(
        scope="activity:read_all", authorization_params={"approval_prompt": "force"}
    )

    @staticmethod
    def read_retry_after_s(headers: httpx2.Headers, now: datetime) -> float:
        """Limits reset on the quarter hour and at midnight UTC."""
        is_daily = any(
            _is_daily_limit_reached(headers, prefix)
            for prefix in ("X-RateLimit", "X-ReadRateLimit")
        )
        window_s = DAILY_RATE_WINDOW_S if is_daily else SHORT_RATE_WINDOW_S
        return window_s - now.timestamp() % window_s

    def fetch_account_id(self) -> str:
        return self.session.fetch_model(StravaAthlete, "/athlete").id

    def fetch_permissions(self, granted_scope: str) -> Permissions:
        can_read = not READ_SCOPES.isdisjoint(granted_scope.split(","))
        return Permissions(can_import_rides=can_read, can_send_workouts=False)

    def list_rides(self, start_at: datetime, end_at: datetime) -> list[ActivityReference]:
        activities: list[StravaActivity] = []
        # A page can be shorter than per_page before the last one, so only an empty page ends.
        for page in count(1):
            page_activities = self.session.fetch_model(
                RootModel[list[StravaActivity]],
                "/athlete/activities",
                after=int(start_at.timestamp()),
                before=int(end_at.timestamp()),
                page=page,
                per_page=PAGE_SIZE,
            ).root
            if not page_activities:
                break
            activities += page_activities
        return [
            ActivityReference(activity.id, activity.start_date)
            for activity in activities
            if activity.sport_type in CYCLING_SPORT_TYPES
        ]

    def fetch_activity(self, reference: ActivityReference) -> Activity:
        path = f"/activities/{reference.external_id}"
        activity = self.session.fetch_model(StravaActivity, path)
        if activity.sport_type not in CYCLING_SPORT_TYPES:
            raise NotCyclingError(activity.sport_type)
        streams = self._fetch_streams(path)
        # Load needs the duration that the samples cover, and moving_time omits recorded stops.
        has_sensor_data = "watts" in streams or "heartrate" in streams
        return Activity(
            start_at=activity.start_date,
            time_s=streams.get("time", []),
            power_w=streams.get("watts", []),
            heart_rate=streams.get("heartrate", []),
            cadence=streams.get("cadence", []),
            distance_m=streams.get("distance", []),
            altitude_m=streams.get("altitude", []),
            temperature_c=streams.get("temp", []),
            total_duration_s=None if has_sensor_data else activity.moving_time,
            total_distance_m=activity.distance,
            total_ascent_m=activity.total_elevation_gain,
            name=activity.name,
            device_name=activity.device_name,
            is_indoor=activity.trainer or activity.sport_type == "VirtualRide",
            is_power_estimated=(
                not activity.device_watts or activity.sport_type in E_BIKE_SPORT_TYPES
            ),
        )

    def revoke_access(self) -> None:
        settings = self.session.settings
        self.session.transport.send_request(
            "POST",
            str(httpx2.URL(settings.token_url).join("revoke")),
            auth=(settings.client_id, settings.client_secret.get_secret_value()),
            data={"token": self.session.get_access_token(rejected_token=None)},
        )

    def _fetch_streams(self, activity_path: str) -> dict[str, list[Any]]:
        try:
            streams = self.session.fetch_model(
                RootModel[dict[str, StravaStream]],
                f"{activity_path}/streams",
                keys=STREAM_KEYS,
                key_by_type="true",
            )
        except ResourceMissingError:
            # A manually entered activity has no streams.
            return {}
        return {key: stream.data for key, stream in streams.root.items()}


def _is_daily_limit_reached(headers: httpx2.Headers, prefix: str) -> bool:
    """Both headers hold "short,daily" request counts."""
    limit = headers.get(f"{prefix}-Limit", "").rpartition(",")[2].strip()
    usage = headers.get(f"{prefix}-Usage", "").rpartition(",")[2].strip()
    return bool(limit.isdecimal() and usage.isdecimal() and int(usage) >= int(limit))
