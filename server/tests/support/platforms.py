from datetime import timedelta

from dev.platforms.activities import PlatformActivity
from dev.platforms.app import create_platforms_app, create_stand_ins
from dev.platforms.settings import build_platform_settings
from tests.support.responses import list_items


class Platform:
    """A stand-in, and the account on it that tests connect."""

    def __init__(self, provider, stand_in):
        self.provider = provider
        self.stand_in = stand_in
        self.account = stand_in.get_or_create_account("rider")

    def add_ride(self, hours_ago=2, should_notify=True, **fields):
        start_at = self.stand_in.clock.now() - timedelta(hours=hours_ago)
        activity = PlatformActivity(start_at, **{"duration_s": 300} | fields)
        return self.stand_in.add_activity(self.account, activity, should_notify=should_notify)

    def list_calendar(self):
        return self.stand_in.list_calendar(self.account)

    def set_fault(self, fault):
        self.stand_in.choose_fault = lambda method, path: fault

    def fail_once(self, fault, method, path_part):
        def choose_fault(request_method, path):
            if request_method == method and path_part in path:
                self.set_fault(None)
                return fault
            return None

        self.stand_in.choose_fault = choose_fault


def mount_platforms(app, url, services, send_webhook):
    """Add the stand-ins to app, which is served at url, and point the settings at them."""
    stand_ins = create_stand_ins(f"{url}/platforms", services.clock, send_webhook)
    app.mount("/platforms", create_platforms_app(stand_ins))
    services.settings.platforms = build_platform_settings(f"{url}/platforms")
    return {provider: Platform(provider, stand_in) for provider, stand_in in stand_ins.items()}


def get_connection(rider, platform):
    connections = list_items(rider, "/connections")
    return next(item for item in connections if item["provider"] == platform.provider)
