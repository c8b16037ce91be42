from enum import auto

from bashirni.core.errors import ErrorCode, FieldErrorCode


class AdErrorCode(ErrorCode):
    TOO_MANY_ADS = auto()
    TOO_MANY_CONTACTS = auto()
    WRONG_AD_STATE = auto()


class AdFieldErrorCode(FieldErrorCode):
    MIN_ABOVE_MAX = auto()
    NOT_EDITABLE = auto()
    WRONG_CATEGORY = auto()
