"""Query parameters of the lists that are paged by sequence number."""

from typing import Annotated

from fastapi import Query

MAX_SAFE_JSON_INTEGER = 2**53 - 1
MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 30

SequenceCursor = Annotated[int | None, Query(ge=0, le=MAX_SAFE_JSON_INTEGER)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
