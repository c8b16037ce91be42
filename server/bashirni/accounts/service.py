"""Sign-in and the user's profile."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from sqlalchemy import exists, select

from bashirni.accounts.errors import AccountErrorCode
from bashirni.accounts.models import Ban, User
from bashirni.accounts.phones import hash_phone
from bashirni.accounts.public_text import find_public_text_error
from bashirni.accounts.sessions import create_session_token
from bashirni.accounts.sign_in_codes import consume_code
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.errors import ApiError, InvalidFieldsError


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def sign_in(phone: str, code: str) -> SignInResult:
    """Start a session. The first sign-in of a number creates its account."""
    consume_code(phone, code)
    # Checked after the code, so that a ban is disclosed only to the number's owner.
    if is_banned(phone):
        raise ApiError(
            HTTPStatus.FORBIDDEN, AccountErrorCode.ACCOUNT_BANNED, "This phone number is banned."
        )
    user = find_user_by_phone(phone) or User(phone=phone)
    token = create_session_token(user)
    db.session.commit()
    return SignInResult(token, user)


def find_user_by_phone(phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == phone))


def is_banned(phone: str) -> bool:
    return bool(db.session.scalar(select(exists().where(Ban.phone_hash == hash_phone(phone)))))


def update_profile(user: User, changes: dict[str, Any]) -> User:
    """Apply `changes`. Setting the name for the first time records acceptance of the terms."""
    if "display_name" in changes:
        validate_display_name(changes["display_name"], user)
        user.terms_accepted_at = user.terms_accepted_at or get_current_time()
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    db.session.commit()
    return user


def validate_display_name(display_name: str, user: User) -> None:
    if error_code := find_public_text_error(display_name, user):
        raise InvalidFieldsError({"display_name": error_code})
