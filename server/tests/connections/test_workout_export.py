from io import BytesIO

import fitdecode
from lxml import etree


def export_workout(rider, workout, export_format):
    return rider.get(f"/workouts/{workout['id']}/export", params={"format": export_format})


def test_fit_export_is_a_cycling_workout(rider, workout):
    with fitdecode.FitReader(BytesIO(export_workout(rider, workout, "fit").content)) as reader:
        messages = {
            item.name: item for item in reader if isinstance(item, fitdecode.FitDataMessage)
        }

    assert messages["file_id"].get_value("type") == "workout"
    assert messages["workout"].get_value("sport") == "cycling"
    assert messages["workout"].get_value("wkt_name") == workout["name"]


def test_zwo_export_has_the_name_of_the_workout(rider, workout):
    response = export_workout(rider, workout, "zwo")

    assert etree.fromstring(response.content).findtext("name") == workout["name"]


def test_file_name_has_the_extension_of_its_format(rider, workout):
    response = export_workout(rider, workout, "zwo")

    assert response.headers["Content-Disposition"].endswith('.zwo"')


def test_unknown_format_is_refused(rider, workout):
    assert export_workout(rider, workout, "gpx").status_code == 422


def test_locked_workout_cannot_be_exported(rider, locked_workout):
    assert export_workout(rider, locked_workout, "fit").status_code == 402
