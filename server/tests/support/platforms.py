from datetime import timedelta

from dev.platforms.activities import PlatformActivity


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


def get_connection(rider, platform):
    connections = rider.get("/connections").json()["items"]
    return next(item for item in connections if item["provider"] == platform.provider)
