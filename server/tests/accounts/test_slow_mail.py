from concurrent.futures import ThreadPoolExecutor
from threading import Event

from fastapi.testclient import TestClient

from leadout.main import create_app

TIMEOUT_S = 10


def test_api_responds_while_the_smtp_relay_hangs(services, mailer):
    is_sending, is_released = Event(), Event()

    def send_mail(*_arguments):
        is_sending.set()
        is_released.wait()

    mailer.send_mail = send_mail
    services.settings.database_pool_size = 2
    with TestClient(create_app(services)) as client, ThreadPoolExecutor() as executor:
        for email in ("sam@example.com", "alex@example.com"):
            executor.submit(client.post, "/auth/code", json={"email": email})
        is_sending.wait(TIMEOUT_S)

        try:
            response = executor.submit(client.get, "/health").result(TIMEOUT_S)
        finally:
            is_released.set()

    assert response.status_code == 200
