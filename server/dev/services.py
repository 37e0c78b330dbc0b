from dataclasses import replace

from dev.clock import OffsetClock
from dev.settings import create_dev_settings
from leadout.core.services import Services, create_services


def create_dev_services() -> Services:
    services = create_services(create_dev_settings())
    return replace(services, clock=OffsetClock(services))
