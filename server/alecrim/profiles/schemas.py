from decimal import Decimal
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, Money, Name, ShortText, constrain_text

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name")
    return name


TimeZone = Annotated[str, AfterValidator(check_time_zone)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
DurationMinutes = Annotated[int, Field(ge=5, le=720)]


class ProfileValues(ApiModel):
    name: Name
    register_number: ShortText = ""
    default_price: Money = Decimal(0)
    default_duration_min: DurationMinutes = 60
    currency: Currency
    time_zone: TimeZone
    pix_key: Annotated[str, constrain_text(77)] = ""
    pix_city: ShortText = ""


class Profile(ProfileValues, RecordMetadata):
    pass
