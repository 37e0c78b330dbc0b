from io import BytesIO

import fitdecode
import pytest
from lxml import etree

from dev.platforms.expected_calendar import list_upcoming_rides


def export_workout(rider, workout, export_format):
    return rider.get(f"/workouts/{workout['id']}/export", params={"format": export_format})


def test_the_fit_export_is_a_cycling_workout(rider, workout):
    with fitdecode.FitReader(BytesIO(export_workout(rider, workout, "fit").content)) as reader:
        messages = {
            item.name: item for item in reader if isinstance(item, fitdecode.FitDataMessage)
        }

    assert messages["file_id"].get_value("type") == "workout"
    assert messages["workout"].get_value("sport") == "cycling"
    assert messages["workout"].get_value("wkt_name") == workout["name"]


def test_the_zwo_export_has_the_name_of_the_workout(rider, workout):
    response = export_workout(rider, workout, "zwo")

    assert etree.fromstring(response.content).findtext("name") == workout["name"]
    assert response.headers["Content-Disposition"].endswith('.zwo"')


def test_an_unknown_format_is_refused(rider, workout):
    assert export_workout(rider, workout, "gpx").status_code == 422


def test_the_workout_of_another_rider_is_not_found(create_rider, workout):
    assert export_workout(create_rider(), workout, "fit").status_code == 404


@pytest.mark.usefixtures("workout")
def test_a_free_rider_cannot_export_or_send_a_later_workout(rider, change_tier):
    change_tier(rider, "premium")
    later_workout = list_upcoming_rides(rider)[-1]
    change_tier(rider, "free")

    assert export_workout(rider, later_workout, "fit").status_code == 402
    assert rider.post(f"/workouts/{later_workout['id']}/send").status_code == 402
