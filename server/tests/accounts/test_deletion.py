from leadout.core.database import Base
from tests.support.database import list_populated_tables
from tests.support.plans import create_plan
from tests.support.riders import download_export

TABLES_WITHOUT_RIDER_DATA = {"rate_limit_pauses"}


def test_populated_rider_has_a_row_in_every_table(populated_rider, services):
    empty_tables = set(Base.metadata.tables) - set(list_populated_tables(services))

    assert empty_tables == TABLES_WITHOUT_RIDER_DATA


def test_deletion_leaves_no_row(populated_rider, services, run_jobs):
    populated_rider.delete("/me").raise_for_status()
    run_jobs()

    assert list_populated_tables(services) == []


def test_deletion_revokes_every_platform_token(populated_rider, platforms, run_jobs):
    populated_rider.delete("/me").raise_for_status()
    run_jobs()

    assert {platform.account.refresh_token for platform in platforms.values()} == {None}


def test_deletion_clears_the_device_calendars(populated_rider, platforms, run_jobs):
    populated_rider.delete("/me").raise_for_status()
    run_jobs()

    assert platforms["garmin"].list_calendar() + platforms["wahoo"].list_calendar() == []


def test_deletion_ends_the_session(rider):
    rider.delete("/me").raise_for_status()

    assert rider.get("/me").status_code == 401


def test_deletion_leaves_other_riders_unchanged(populated_rider, create_rider):
    other_rider = create_rider()
    create_plan(other_rider)
    expected_export = download_export(other_rider)

    populated_rider.delete("/me").raise_for_status()

    assert download_export(other_rider) == expected_export
