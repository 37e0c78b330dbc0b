"""Credentials and addresses of the platforms. One without credentials is not offered."""

from pydantic import BaseModel, Field, SecretStr

from leadout.settings.fields import BaseUrl


class ProviderSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    webhook_secret: SecretStr = Field(min_length=32)
    authorize_url: str
    token_url: str
    api_url: BaseUrl
    # Set where ride files are served from another host than api_url.
    file_host_url: BaseUrl | None = None


class StravaSettings(ProviderSettings):
    authorize_url: str = "https://www.strava.com/oauth/authorize"
    token_url: str = "https://www.strava.com/oauth/token"
    api_url: BaseUrl = "https://www.strava.com/api/v3"


class GarminSettings(ProviderSettings):
    authorize_url: str = "https://connect.garmin.com/oauth2Confirm"
    token_url: str = "https://diauth.garmin.com/di-oauth2-service/oauth/token"
    api_url: BaseUrl = "https://apis.garmin.com"


class WahooSettings(ProviderSettings):
    authorize_url: str = "https://api.wahooligan.com/oauth/authorize"
    token_url: str = "https://api.wahooligan.com/oauth/token"
    api_url: BaseUrl = "https://api.wahooligan.com"
    file_host_url: BaseUrl | None = "https://cdn.wahooligan.com"


class PlatformSettings(BaseModel):
    strava: StravaSettings | None = None
    garmin: GarminSettings | None = None
    wahoo: WahooSettings | None = None
    backfill_days: int = Field(default=365, ge=1, le=3650)
    request_timeout_s: float = Field(default=15, gt=0, le=60)
    # Where the OAuth callback sends the browser.
    app_return_url: str = "leadout://connections"
