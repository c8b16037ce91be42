"""Kuwait mobile numbers, however they are spelled."""

import re

import phonenumbers
from marshmallow import ValidationError

from bashirni.accounts.errors import AccountFieldErrorCode
from bashirni.core.database import acquire_transaction_lock
from bashirni.core.hashing import compute_keyed_hash
from bashirni.core.text import normalize_digits, remove_format_characters

KUWAIT_COUNTRY_CODE = 965
NATIONAL_NUMBER_LENGTH = 8
# Wider than the ranges that phonenumbers knows, so that a newly allocated range works.
MOBILE_PREFIXES = ("41", "5", "6", "9")


def normalize_phone(text: str) -> str:
    """Return the E.164 form of `text`, or raise a ValidationError that names the cause."""
    # phonenumbers would read letters as keypad digits.
    if any(character.isalpha() for character in text):
        raise ValidationError(AccountFieldErrorCode.INVALID_PHONE)
    try:
        number = phonenumbers.parse(remove_format_characters(text), "KW")
    except phonenumbers.NumberParseException:
        raise ValidationError(AccountFieldErrorCode.INVALID_PHONE) from None
    if number.country_code != KUWAIT_COUNTRY_CODE:
        raise ValidationError(AccountFieldErrorCode.NOT_A_KUWAIT_NUMBER)
    national_number = phonenumbers.national_significant_number(number)
    if len(national_number) != NATIONAL_NUMBER_LENGTH:
        raise ValidationError(AccountFieldErrorCode.INVALID_PHONE)
    if not national_number.startswith(MOBILE_PREFIXES):
        raise ValidationError(AccountFieldErrorCode.NOT_A_MOBILE_NUMBER)
    return f"+{KUWAIT_COUNTRY_CODE}{national_number}"


def contains_phone_number(text: str, phone: str) -> bool:
    """Tell whether `text` spells the E.164 number `phone`, in any digits and separators."""
    pattern = r"[\W_ـ]*".join(phone[-NATIONAL_NUMBER_LENGTH:])
    return re.search(pattern, normalize_digits(text)) is not None


def lock_phone(phone: str) -> None:
    """Serialize the sign-ins, bans and deletions of `phone` until the transaction ends."""
    acquire_transaction_lock(hash_phone(phone))


def hash_phone(phone: str) -> str:
    return compute_keyed_hash("phone", phone)
