from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field


def normalize_phone(text: str) -> str:
    """Convert an international number, typed with any punctuation and `+` or `00`, to E.164."""
    digits = phonenumbers.normalize_digits_only(text)
    try:
        number = phonenumbers.parse(f"+{digits[2:]}" if digits.startswith("00") else text)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone must start with + or 00 and a country code") from error
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise ValueError(f"phone has an invalid length for country_code={number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]
