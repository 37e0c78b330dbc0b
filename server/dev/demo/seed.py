from dev.demo.riders import DEMO_RIDERS
from leadout.accounts.users import get_or_create_user
from leadout.core.context import open_context
from leadout.core.services import Services


def seed_demo_riders(services: Services) -> None:
    with open_context(services) as context:
        for rider in DEMO_RIDERS:
            get_or_create_user(context, rider.email)
