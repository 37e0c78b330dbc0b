"""Selects the settings and the clients of a provider."""

from leadout.connections.platforms.errors import PlatformError
from leadout.connections.platforms.garmin import GarminClient
from leadout.connections.platforms.garmin_calendar import GarminCalendar
from leadout.connections.platforms.interfaces import CalendarClient, PlatformClient
from leadout.connections.platforms.oauth import OAuthClient
from leadout.connections.platforms.session import AccessTokenSource, PlatformSession
from leadout.connections.platforms.strava import StravaClient
from leadout.connections.platforms.transport import Transport
from leadout.connections.platforms.wahoo import WahooClient
from leadout.connections.platforms.wahoo_calendar import WahooCalendar
from leadout.connections.providers import Provider
from leadout.core.services import Services
from leadout.settings import Settings
from leadout.settings.platforms import ProviderSettings

CLIENT_CLASSES: dict[Provider, type[PlatformClient]] = {
    Provider.STRAVA: StravaClient,
    Provider.GARMIN: GarminClient,
    Provider.WAHOO: WahooClient,
}
CALENDAR_CLASSES: dict[Provider, type[CalendarClient]] = {
    Provider.GARMIN: GarminCalendar,
    Provider.WAHOO: WahooCalendar,
}


def find_provider_settings(settings: Settings, provider: Provider) -> ProviderSettings | None:
    provider_settings: ProviderSettings | None = getattr(settings.platforms, provider)
    return provider_settings


def create_oauth_client(services: Services, provider: Provider) -> OAuthClient:
    return OAuthClient(
        settings=_get_provider_settings(services, provider),
        options=CLIENT_CLASSES[provider].oauth_options,
        redirect_uri=f"{services.settings.public_url}/oauth/{provider}/callback",
        timeout_s=services.settings.platforms.request_timeout_s,
    )


def create_platform_session(
    services: Services, provider: Provider, get_access_token: AccessTokenSource
) -> PlatformSession:
    transport = Transport(
        services.settings.platforms.request_timeout_s,
        lambda headers: CLIENT_CLASSES[provider].read_retry_after_s(headers, services.clock.now()),
    )
    return PlatformSession(_get_provider_settings(services, provider), transport, get_access_token)


def _get_provider_settings(services: Services, provider: Provider) -> ProviderSettings:
    provider_settings = find_provider_settings(services.settings, provider)
    if provider_settings is None:
        raise PlatformError(f"provider={provider} has no credentials")
    return provider_settings
