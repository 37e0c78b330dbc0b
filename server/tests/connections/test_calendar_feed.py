import pytest
import vobject
from pydantic import SecretStr

from tests.support.calendars import list_upcoming_rides
from tests.support.plans import (
    WEDNESDAY,
    apply_change,
    apply_workout_edit,
    propose_event,
)


@pytest.fixture
def feed_url(rider, workout):
    return rider.post("/calendar-feed").json()["url"]


def read_events(client, feed_url):
    return vobject.readOne(client.get(feed_url).text, validate=True).contents.get("vevent", [])


def add_club_ride(rider, name="Chaingang", **fields):
    change = propose_event(rider, WEDNESDAY, name=name, kind="club", priority="C", **fields)
    apply_change(rider, change)


def test_there_is_no_feed_until_the_rider_asks(rider):
    assert rider.get("/calendar-feed").json() == {"url": None}


def test_feed_holds_the_visible_plan_and_no_more(rider, client, feed_url):
    events = [
        (str(event.dtstart.value), event.summary.value.split(" · ")[0])
        for event in read_events(client, feed_url)
    ]

    assert events == [(item["date"], item["name"]) for item in list_upcoming_rides(rider)]
    assert events[-1][0] <= "2027-04-25"


def test_moved_workout_keeps_its_uid(rider, client, workout, feed_url):
    uid = read_events(client, feed_url)[0].uid.value

    apply_workout_edit(rider, workout, "move", date="2027-04-14")

    event = read_events(client, feed_url)[0]
    assert (event.uid.value, str(event.dtstart.value)) == (uid, "2027-04-14")


def test_skipped_workout_leaves_the_feed(rider, client, workout, feed_url):
    apply_workout_edit(rider, workout, "skip")

    assert workout["id"] not in client.get(feed_url).text


def test_external_plan_empties_the_feed(rider, client, feed_url):
    rider.put("/me", json={"externalPlan": True})

    assert read_events(client, feed_url) == []


def test_asking_again_keeps_the_address(rider, feed_url):
    assert rider.post("/calendar-feed").json()["url"] == feed_url


def test_revoked_address_never_works_again(rider, client, feed_url):
    rider.delete("/calendar-feed")
    rider.post("/calendar-feed")

    assert client.get(feed_url).status_code == 404


def test_wrong_signature_is_refused(client, feed_url):
    assert client.get(feed_url.replace(".ics", "0.ics")).status_code == 404


def test_address_survives_a_new_encryption_secret(rider, settings, feed_url):
    settings.encryption_secret = SecretStr("n" * 32)

    assert rider.get("/calendar-feed").json() == {"url": feed_url}


def test_weekly_club_ride_repeats_through_the_visible_days(rider, client, feed_url):
    add_club_ride(rider, repeatsWeekly=True)

    events = [item for item in read_events(client, feed_url) if item.summary.value == "Chaingang"]

    assert [str(event.dtstart.value) for event in events] == ["2027-04-14", "2027-04-21"]


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [
        ("Ride\r\nEND:VEVENT\rBEGIN:VEVENT\x07!", "Ride END:VEVENT BEGIN:VEVENT !"),
        ('Côte; <b>50%2C</b>, "a\\n" 🚴', 'Côte; <b>50%2C</b>, "a\\n" 🚴'),
    ],
)
def test_event_name_stays_text(rider, client, feed_url, name, expected_title):
    add_club_ride(rider, name=name)

    assert read_events(client, feed_url)[-1].summary.value == expected_title
