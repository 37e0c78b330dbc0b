"""Sends the operations of openapi.json valid and invalid input that Schemathesis generates.

SCHEMA_EXAMPLE_COUNT=200 in the environment makes the run deeper.
"""

import os
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from fastapi import FastAPI
from hypothesis import strategies as st

from dev.threaded_server import serve_in_thread
from tests.support.plans import create_plan, format_day
from tests.support.resources import create_body_ids, create_path_parameters

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "6"))
GOAL_DAY_INDEX = 41

# Random dates almost never fall near the plan, where most of the logic applies.
nearby_dates = st.integers(-7, GOAL_DAY_INDEX + 7).map(format_day)
recent_times = st.integers(-60, 0).map(lambda index: f"{format_day(index)}T06:00:00Z")
any_times = st.datetimes(timezones=st.timezones()).map(lambda time: time.isoformat())
schemathesis.openapi.format("date", nearby_dates | st.dates().map(str))
schemathesis.openapi.format("date-time", recent_times | any_times)

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
schema.config.generation.update(with_security_parameters=False)
OPERATIONS_WITH_INPUT = [
    operation
    for operation in (result.ok() for result in schema.get_all_operations())
    if operation.path_parameters or operation.query or operation.body
]


@pytest.fixture(scope="module")
def api_url(shared_app):
    # A mounted app skips its lifespan, so the Coach and the decoder pool start only if used.
    parent_app = FastAPI(openapi_url=None)
    parent_app.mount("", shared_app)
    with serve_in_thread(parent_app) as url:
        yield url


@pytest.fixture
def rider(premium_rider):
    create_plan(premium_rider, GOAL_DAY_INDEX)
    return premium_rider


@pytest.mark.usefixtures("platforms", "stores")
@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=lambda operation: operation.label)
def test_generated_input_causes_no_server_error(operation, rider, api_url, run_jobs):
    path_parameters = create_path_parameters(rider, operation.path)
    body_ids = create_body_ids(rider, operation.path)
    headers = {"Authorization": f"Bearer {rider.token}"}

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
        # Examples share the rider's state, so replaying one to shrink it is not repeatable.
        phases=[hypothesis.Phase.generate],
    )
    @hypothesis.given(
        case=st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]),
        has_real_ids=st.sampled_from([True, True, True, False]),
    )
    def check_case(case, has_real_ids):
        if has_real_ids:
            case.path_parameters |= path_parameters
            if isinstance(case.body, dict):
                case.body = {name: body_ids.get(name, value) for name, value in case.body.items()}

        response = case.call(api_url, headers=dict(headers), allow_redirects=False, timeout=60)

        assert response.status_code < 500, response.text
        run_jobs()

    check_case()
