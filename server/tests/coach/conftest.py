"""Both riders have workouts on Tuesday, Thursday, Saturday and Sunday, and an event in 9 weeks."""

import pytest

from tests.support.plans import create_plan

EVENT_DAY_INDEX = 62


@pytest.fixture
def rider(rider):
    create_plan(rider, EVENT_DAY_INDEX)
    return rider


@pytest.fixture
def premium_rider(premium_rider):
    create_plan(premium_rider, EVENT_DAY_INDEX)
    return premium_rider
