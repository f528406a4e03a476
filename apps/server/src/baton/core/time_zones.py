from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field


@cache
def list_time_zone_names() -> list[str]:
    return sorted(available_timezones())


def validate_time_zone_name(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError(f"time_zone={name!r} is not an IANA time zone name")
    return name


TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone_name)]
