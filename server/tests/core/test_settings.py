import pytest
from pydantic import ValidationError

from leadout.main import create_production_app
from leadout.settings import Settings


@pytest.mark.parametrize("name", ["signing_secret", "encryption_secret"])
def test_secret_has_no_default(settings, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump(exclude={name}))


def test_production_does_not_use_the_development_settings(monkeypatch):
    monkeypatch.delenv("SIGNING_SECRET", raising=False)

    with pytest.raises(ValidationError, match="signing_secret"):
        create_production_app()


def test_production_app_has_no_development_routes(client):
    assert client.get("/dev/clock").status_code == 404


def test_trailing_slash_of_the_public_url_is_ignored(settings):
    fields = settings.model_dump() | {"public_url": "https://leadout.example/"}

    assert Settings(**fields).public_url == "https://leadout.example"
