"""Normalisation of phone numbers and e-mail addresses as people type or paste them."""

import unicodedata

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from vanward.errors import ErrorCode, InvalidInputError


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks that contact apps copy."""
    normalized_text = unicodedata.normalize("NFKC", text)
    return "".join(char for char in normalized_text if unicodedata.category(char) != "Cf").strip()


def normalize_phone(text: str, country: str | None) -> str:
    """Return `text` in E.164. A number without a country code belongs to `country`."""
    try:
        number = phonenumbers.parse(remove_format_characters(text), country)
    except phonenumbers.NumberParseException:
        raise InvalidInputError(ErrorCode.INVALID_PHONE, "phone is not a phone number") from None

    # Only the length is checked: prefix tables lag behind newly assigned area codes.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result == phonenumbers.ValidationResult.IS_POSSIBLE_LOCAL_ONLY:
        raise InvalidInputError(ErrorCode.PHONE_AREA_CODE_MISSING, "phone has no area code")
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidInputError(ErrorCode.INVALID_PHONE, "phone has an invalid length")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(text: str) -> str:
    """Return `text` as a lower-case e-mail address."""
    try:
        address = validate_email(
            remove_format_characters(text),
            check_deliverability=False,
            allow_display_name=True,
            test_environment=True,
        )
    except EmailNotValidError as error:
        raise InvalidInputError(ErrorCode.INVALID_EMAIL, f"email is invalid: {error}") from None
    return address.normalized.lower()


def normalize_destination(text: str, country: str | None) -> str:
    """Return the e-mail address or the phone number that a user signs in with."""
    return normalize_email(text) if "@" in text else normalize_phone(text, country)
