import logging
import traceback

import httpx2
import pytest
from sqlalchemy.exc import IntegrityError

from leadout.core.logs import add_request_id, configure_logging

EMAIL = "rider@example.com"
MESSAGE_TEXT = "Remember that I ride with Wilhelmina"


@pytest.fixture(autouse=True)
def capture_production_logs(caplog):
    configure_logging()
    caplog.set_level(logging.INFO)
    caplog.handler.addFilter(add_request_id)


@pytest.fixture
def reject_coach_messages(services):
    """Make PostgreSQL refuse every message with an error that quotes the row."""
    with services.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql("ALTER TABLE coach_messages ADD CONSTRAINT reject CHECK (false)")
        yield
        connection.exec_driver_sql("ALTER TABLE coach_messages DROP CONSTRAINT reject")


def assert_logged_without(caplog, operation, *secrets):
    assert operation in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_log_line_has_the_request_id_of_the_response(client, caplog):
    response = client.get("/health")

    assert [record.request_id for record in caplog.records] == [response.headers["X-Request-Id"]]


def test_sign_in_logs_no_email_code_or_token(client, mailer, caplog):
    client.post("/auth/code", json={"email": EMAIL})
    code = mailer.get_code(EMAIL)
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["accessToken"]
    client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert_logged_without(caplog, "GET /me 200", EMAIL, code, token)


def test_oauth_callback_logs_no_code(client, caplog):
    client.get("/oauth/strava/callback?code=secret-code&state=x", follow_redirects=False)

    assert_logged_without(caplog, "GET /oauth/{provider}/callback", "secret-code")


def test_calendar_feed_logs_no_address(rider, caplog):
    path = httpx2.URL(rider.post("/calendar-feed").json()["url"]).path

    rider.get(path)

    assert_logged_without(caplog, "{signature}.ics 200", path)


def test_coach_message_logs_no_text(rider, caplog):
    rider.post("/coach/messages", json={"text": MESSAGE_TEXT})

    assert_logged_without(caplog, "POST /coach/messages 200", "Wilhelmina")


@pytest.mark.usefixtures("reject_coach_messages")
def test_database_error_holds_no_message_text(rider):
    with pytest.raises(IntegrityError, match="violates check constraint") as error_info:
        rider.post("/coach/messages", json={"text": MESSAGE_TEXT})

    assert "Wilhelmina" not in "".join(traceback.format_exception(error_info.value))
