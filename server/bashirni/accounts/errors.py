from enum import auto

from bashirni.core.errors import ErrorCode, FieldErrorCode


class AccountErrorCode(ErrorCode):
    ACCOUNT_BANNED = auto()
    CODE_EXPIRED = auto()
    CODE_RECENTLY_SENT = auto()
    SMS_UNAVAILABLE = auto()
    TOO_MANY_ATTEMPTS = auto()
    TOO_MANY_CODE_REQUESTS = auto()
    UNAUTHENTICATED = auto()
    WRONG_CODE = auto()


class AccountFieldErrorCode(FieldErrorCode):
    CONTAINS_PHONE_NUMBER = auto()
    CONTAINS_PROHIBITED_TERM = auto()
    EMPTY_TIME_RANGE = auto()
    INVALID_PHONE = auto()
    NOT_A_KUWAIT_NUMBER = auto()
    NOT_A_MOBILE_NUMBER = auto()
