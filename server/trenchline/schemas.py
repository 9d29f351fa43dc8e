"""Base classes and field types of all request and response bodies."""

from datetime import UTC, datetime
from functools import lru_cache
from typing import Annotated

import email_validator
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2999

# Intranet and staging mail servers deliver to these domains.
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("local")
email_validator.SPECIAL_USE_DOMAIN_NAMES.remove("test")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value.astimezone(UTC)


# All rows of a batch share their creation and update time.
@lru_cache(maxsize=64)
def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's `toISOString`, whose values sort as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL cannot store NUL. Matching a pattern also rejects lone surrogates.
TEXT_PATTERN = r"^[^\x00]*$"
Text = Annotated[str, StringConstraints(pattern=TEXT_PATTERN)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=TEXT_PATTERN)]
Name = Annotated[TrimmedText, Field(min_length=1, max_length=200)]
LongText = Annotated[Text, Field(max_length=10_000)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Metres = Annotated[float, Field(ge=0)]
Percentage = Annotated[int, Field(ge=0, le=100)]
SortOrder = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]
Sha256 = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class ErrorResponse(Schema):
    code: str
    message: str
