"""The base class and field types of every request and response."""

from datetime import date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.errors import ErrorDetails
from app.core.limits import MAX_NAME_LENGTH
from app.core.text import normalize_text

MIN_YEAR = 1900
MAX_YEAR = 2200
# PostgreSQL text cannot hold NUL, and no other control character belongs in one line of text.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f]*$"

DateOrInstant = TypeVar("DateOrInstant", date, datetime)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_if_text(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


def validate_year(value: DateOrInstant) -> DateOrInstant:
    """Keep date arithmetic far from the overflow at years 1 and 9999."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=SINGLE_LINE_PATTERN),
    BeforeValidator(normalize_if_text),
]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinate(Schema):
    lat: Latitude
    lon: Longitude


class ErrorBody(Schema):
    code: str
    message: str
    details: ErrorDetails | None = None
