from pydantic import SecretStr

from leadout.settings.platforms import (
    GarminSettings,
    PlatformSettings,
    StravaSettings,
    WahooSettings,
)

CLIENT_ID = "leadout-development"
CLIENT_SECRET = "development-only-client-secret"
WEBHOOK_SECRET = "development-only-webhook-secret-0000"


def build_platform_settings(base_url: str) -> PlatformSettings:
    """Return settings in which every address is under base_url, where the stand-ins are served."""

    def build_fields(provider: str) -> dict[str, object]:
        return {
            "client_id": CLIENT_ID,
            "client_secret": SecretStr(CLIENT_SECRET),
            "webhook_secret": SecretStr(WEBHOOK_SECRET),
            "authorize_url": f"{base_url}/{provider}/oauth/authorize",
            "token_url": f"{base_url}/{provider}/oauth/token",
            "api_url": f"{base_url}/{provider}",
            "file_host_url": f"{base_url}/{provider}/files",
        }

    return PlatformSettings(
        strava=StravaSettings(**build_fields("strava")),
        garmin=GarminSettings(**build_fields("garmin")),
        wahoo=WahooSettings(**build_fields("wahoo")),
        app_return_url=f"{base_url}/return",
    )
