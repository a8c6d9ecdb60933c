"""The base model and field types that request and response bodies share."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1
LONE_SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


def sanitize_text(value: object) -> object:
    """Remove what PostgreSQL cannot store, so that one character does not cost a whole answer."""
    if not isinstance(value, str):
        return value
    return LONE_SURROGATE_PATTERN.sub("\ufffd", value.replace("\x00", ""))


def normalize_timestamp(value: datetime) -> datetime:
    """Truncate to milliseconds, so that a stored value equals the value that a client receives."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Sanitized = BeforeValidator(sanitize_text)

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[
    date,
    Field(ge=date(1900, 1, 1), lt=date(9000, 1, 1)),
    WithJsonSchema({"type": "string", "format": "date"}),
]
Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]
