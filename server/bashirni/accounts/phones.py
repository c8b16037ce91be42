"""Kuwait mobile numbers, however they are spelled."""

import re

import phonenumbers
from marshmallow import ValidationError

from bashirni.accounts.errors import AccountFieldErrorCode
from bashirni.core.database import acquire_transaction_lock
from bashirni.core.hashing import compute_keyed_hash
from bashirni.core.text import normalize_spelling

KUWAIT_COUNTRY_CODE = 965
NATIONAL_NUMBER_LENGTH = 8
# Wider than the ranges that phonenumbers knows, so that a newly allocated range works.
MOBILE_PREFIXES = ("41", "5", "6", "9")


def normalize_phone(text: str) -> str:
    """Return the E.164 form of `text`, or raise a ValidationError that names the cause."""
    if any(character.isalpha() for character in text):
        raise ValidationError(AccountFieldErrorCode.INVALID_PHONE)
    try:
        number = phonenumbers.parse(remove_separators(text), "KW")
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


def remove_separators(text: str) -> str:
    """Keep the digits and a plus sign. phonenumbers reads the text after "," as an extension."""
    characters = normalize_spelling(text)
    # In right-to-left text, people type the sign after the country code: "965+".
    sign = "+" if "+" in characters else ""
    return sign + re.sub("[^0-9]", "", characters)


def lock_phone(phone: str) -> None:
    """Serialize the sign-ins, bans and deletions of `phone` until the transaction ends."""
    acquire_transaction_lock(hash_phone(phone))


def hash_phone(phone: str) -> str:
    return compute_keyed_hash("phone", phone)
