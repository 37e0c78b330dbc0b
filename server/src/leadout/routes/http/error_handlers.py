"""Maps every error to a {code, message} response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from redis import RedisError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from leadout.core.errors import ApiError

MAX_REPORTED_ERROR_COUNT = 3

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    content = jsonable_encoder({"code": error.code, "message": error.message, **details})
    headers = {"Retry-After": str(details["retryAfterS"])} if "retryAfterS" in details else None
    return JSONResponse(content, error.status_code, headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    descriptions = []
    for field_error in error.errors()[:MAX_REPORTED_ERROR_COUNT]:
        source, *path = field_error["loc"]
        has_field = path and field_error["type"] != "json_invalid"
        field_name = ".".join(map(str, path)) if has_field else source
        descriptions.append(f"{field_name}: {field_error['msg'].removeprefix('Value error, ')}")
    return build_error_response(422, "invalid_input", "; ".join(descriptions))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
    # An outage fails every request, so tracebacks would flood the log.
    logger.error("PostgreSQL or Redis failed: %s", str(error).partition("\n")[0])
    return build_error_response(503, "unavailable", "Leadout is unavailable. Try again shortly.")


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(OperationalError)(handle_outage)
    app.exception_handler(RedisError)(handle_outage)
