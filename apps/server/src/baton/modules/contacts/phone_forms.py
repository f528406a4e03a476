"""WhatsApp reports some Brazilian and Mexican mobile numbers in a form that is not dialable."""

import re

# Subscriber numbers that start with 2 to 5 are landlines, which never gained the ninth digit.
BRAZIL_MOBILE_PATTERN = re.compile(r"\+55(?P<area>\d{2})9?(?P<subscriber>[6-9]\d{7})")
MEXICO_PATTERN = re.compile(r"\+521?(?P<national>\d{10})")


def list_phone_forms(phone: str) -> list[str]:
    """Return the equivalent forms of the E.164 `phone`, dialable form first."""
    if match := BRAZIL_MOBILE_PATTERN.fullmatch(phone):
        area, subscriber = match["area"], match["subscriber"]
        return [f"+55{area}9{subscriber}", f"+55{area}{subscriber}"]
    if match := MEXICO_PATTERN.fullmatch(phone):
        return [f"+52{match['national']}", f"+521{match['national']}"]
    return [phone]
