"""Serves the local SMTP server and the HTTP stand-ins for outside services."""

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI

from dev.mailbox import Mailbox
from dev.services import create_dev_services
from dev.settings import HOST, SMTP_PORT, STAND_IN_PORT


def main() -> None:
    services = create_dev_services()
    app = FastAPI(openapi_url=None)

    smtp_server = Controller(Mailbox(services), hostname=HOST, port=SMTP_PORT, server_hostname=HOST)
    smtp_server.start()
    uvicorn.run(app, host=HOST, port=STAND_IN_PORT, log_level="warning")
    smtp_server.stop()


if __name__ == "__main__":
    main()
