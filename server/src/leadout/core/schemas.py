"""Base classes and field types of request and response bodies."""

from datetime import date
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2200

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    message: str


def validate_text(text: str) -> str:
    # PostgreSQL cannot store U+0000.
    if "\x00" in text:
        raise ValueError("must not contain a null character")
    return text


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"the year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


InputText = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(validate_text)]
InputDate = Annotated[date, AfterValidator(validate_year)]
InputTime = Annotated[AwareDatetime, AfterValidator(validate_year)]
Rounded = Annotated[float, AfterValidator(lambda value: round(value, 3))]
