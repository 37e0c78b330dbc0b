import logging
from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from dev.platforms.stand_in import Fault
from leadout.accounts.models import User
from leadout.connections.models import PlatformGrant
from leadout.connections.tokens import get_access_token
from leadout.core.context import open_context
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


def load_grant(services):
    with open_context(services) as context:
        return context.session.scalars(select(PlatformGrant)).one()


def test_tokens_are_encrypted_at_rest(services, strava, connect_rider):
    connect_rider(strava)

    assert strava.account.refresh_token.encode() not in load_grant(services).encrypted_tokens


def test_tokens_are_not_logged(strava, connect_rider, advance_time, caplog):
    caplog.set_level(logging.DEBUG, logger="leadout")
    connect_rider(strava)
    strava.fail_once(Fault.SERVER_ERROR, "GET", "/athlete")

    advance_time(days=1)

    tokens = [strava.account.refresh_token, *strava.account.token_expiries]
    assert "returned 500" in caplog.text
    assert not any(token in caplog.text for token in tokens)


def test_rotating_tokens_keep_a_connection_working(rider, platform, connect_rider, advance_time):
    connect_rider(platform)
    advance_time(days=2)

    platform.add_ride()
    advance_time(days=2)

    assert len(list_rides(rider)) == 1


def test_access_token_that_is_refused_early_is_refreshed(
    rider, strava, connect_rider, run_until_idle
):
    connect_rider(strava)
    strava.account.token_expiries.clear()

    strava.add_ride()
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_concurrent_jobs_share_one_refresh(services, clock, strava, connect_rider):
    connect_rider(strava)
    grant = load_grant(services)
    clock.advance_time(hours=7)

    with ThreadPoolExecutor(max_workers=6) as executor:
        tokens = set(executor.map(lambda _: get_access_token(services, grant, None), range(6)))

    assert len(tokens) == 1


def test_refused_refresh_token_expires_the_connection(rider, platform, connect_rider, advance_time):
    connect_rider(platform)

    platform.account.invalidate_tokens()
    advance_time(days=1)

    assert get_connection(rider, platform)["status"] == "expired"


@pytest.mark.parametrize("setting_name", ["client_id", "token_url"])
def test_mistyped_setting_does_not_expire_the_connection(
    rider, settings, platform, connect_rider, advance_time, setting_name
):
    connect_rider(platform)
    provider_settings = getattr(settings.platforms, platform.provider)

    setattr(provider_settings, setting_name, getattr(provider_settings, setting_name) + "x")
    advance_time(days=1)

    assert get_connection(rider, platform)["status"] == "connected"


def test_new_encryption_secret_expires_the_connection(rider, settings, strava, connect_rider):
    connect_rider(strava)

    settings.encryption_secret = SecretStr("n" * 32)

    assert get_connection(rider, strava)["status"] == "expired"


def test_restoring_the_encryption_secret_resumes_imports(
    rider, settings, strava, connect_rider, advance_time
):
    connect_rider(strava)
    original_secret = settings.encryption_secret
    settings.encryption_secret = SecretStr("n" * 32)
    strava.add_ride()
    advance_time(days=1)

    settings.encryption_secret = original_secret
    advance_time(hours=1)

    assert len(list_rides(rider)) == 1


def test_reconnecting_imports_the_rides_of_the_gap(rider, platform, connect_rider, advance_time):
    connect_rider(platform)
    platform.account.invalidate_tokens()
    advance_time(days=1)
    platform.add_ride(should_notify=False)
    advance_time(days=40)

    connect_rider(platform)

    assert len(list_rides(rider)) == 1


def test_no_platform_call_holds_the_rider_lock(
    rider, services, workout, platform, connect_rider, advance_time
):
    is_unlocked_by_call = []

    def record_lock_state(method, path):
        with open_context(services) as context:
            query = select(User.id).with_for_update(key_share=True, skip_locked=True)
            is_unlocked_by_call.append(context.session.scalar(query) is not None)

    platform.stand_in.choose_fault = record_lock_state
    platform.add_ride(should_notify=False)

    connect_rider(platform)
    rider.delete(f"/connections/{platform.provider}")
    advance_time(days=2)

    assert set(is_unlocked_by_call) == {True}
