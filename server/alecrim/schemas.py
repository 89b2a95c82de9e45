"""The base model and the field types of the API."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAXIMUM_AMOUNT = 1_000_000
UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
TEXT_WITHOUT_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=TEXT_WITHOUT_NUL_PATTERN,
    )


def format_instant(value: datetime) -> str:
    """Match JavaScript's toISOString, so that the app can compare instants as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


RecordId = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]
Name = Annotated[str, constrain_text(200, min_length=1)]
ShortText = Annotated[str, constrain_text(200)]
Paragraph = Annotated[str, constrain_text(2000)]
LongText = Annotated[str, constrain_text(20_000)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_instant, when_used="json"),
]
Money = Annotated[
    Decimal,
    Field(ge=0, le=MAXIMUM_AMOUNT, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAXIMUM_AMOUNT}),
]
