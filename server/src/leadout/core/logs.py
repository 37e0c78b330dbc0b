import logging
from contextvars import ContextVar

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")

# These log whole URLs, which can hold OAuth codes and calendar-feed tokens.
URL_LOGGER_NAMES = ("httpx2", "uvicorn.access")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(
        level=logging.INFO,
        format="%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s",
        handlers=[handler],
    )
    # Celery sets the root logger's level from its own --loglevel option.
    logging.getLogger("leadout").setLevel(logging.INFO)
    # Uvicorn logs unhandled exceptions, and its own handler would omit their request id.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
