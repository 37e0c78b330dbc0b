"""Serves the local SMTP server and the HTTP stand-ins for outside services."""

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI

from dev.language_model import create_language_model_app
from dev.mailbox import Mailbox
from dev.platforms.app import create_platforms_app, create_stand_ins, create_webhook_sender
from dev.services import create_dev_services
from dev.settings import HOST, PLATFORMS_URL, SMTP_PORT, STAND_IN_PORT
from dev.stores.app import create_stores_app


def main() -> None:
    services = create_dev_services()
    send_webhook = create_webhook_sender(services.settings.public_url)
    platforms = create_stand_ins(PLATFORMS_URL, services.clock, send_webhook)
    app = FastAPI(openapi_url=None)
    app.mount("/platforms", create_platforms_app(platforms))
    app.mount("/stores", create_stores_app(services))
    app.mount("/language-model", create_language_model_app())

    smtp_server = Controller(Mailbox(services), hostname=HOST, port=SMTP_PORT, server_hostname=HOST)
    smtp_server.start()
    uvicorn.run(app, host=HOST, port=STAND_IN_PORT, log_level="warning")
    smtp_server.stop()


if __name__ == "__main__":
    main()
