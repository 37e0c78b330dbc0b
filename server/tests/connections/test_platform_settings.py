import pytest
from pydantic import ValidationError

from leadout.settings import Settings


def read_settings(settings):
    return Settings(**settings.model_dump(exclude={"platforms"}))


@pytest.fixture(autouse=True)
def set_client_credentials(monkeypatch):
    monkeypatch.setenv("PLATFORMS__STRAVA__CLIENT_ID", "123456")
    monkeypatch.setenv("PLATFORMS__STRAVA__CLIENT_SECRET", "secret")


def test_three_variables_enable_one_platform(settings, monkeypatch):
    monkeypatch.setenv("PLATFORMS__STRAVA__WEBHOOK_SECRET", "a" * 32)

    platforms = read_settings(settings).platforms

    assert (platforms.strava.client_id, platforms.garmin, platforms.wahoo) == ("123456", None, None)


def test_platform_without_a_webhook_secret_stops_the_server(settings):
    with pytest.raises(ValidationError, match="webhook_secret"):
        read_settings(settings)


def test_trailing_slash_of_an_address_is_ignored(settings, monkeypatch):
    monkeypatch.setenv("PLATFORMS__STRAVA__WEBHOOK_SECRET", "a" * 32)
    monkeypatch.setenv("PLATFORMS__STRAVA__API_URL", "https://strava.example/")

    assert read_settings(settings).platforms.strava.api_url == "https://strava.example"
