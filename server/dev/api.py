"""The API with the development services and routes."""

import logging

import email_validator
import uvicorn
from fastapi import FastAPI

from dev import routes
from dev.platforms import routes as platform_routes
from dev.services import create_dev_services
from dev.settings import API_PORT, HOST
from dev.stores import routes as store_routes
from leadout.core.logs import configure_logging
from leadout.main import create_app


def create_dev_app() -> FastAPI:
    configure_logging()
    # A line for each request would hide the sign-in codes and errors.
    logging.getLogger("leadout.access").setLevel(logging.WARNING)
    # Accepts addresses in the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    app = create_app(create_dev_services())
    for module in (routes, platform_routes, store_routes):
        app.include_router(module.router, include_in_schema=False)
    return app


if __name__ == "__main__":
    uvicorn.run(create_dev_app, factory=True, host=HOST, port=API_PORT, log_level="warning")
