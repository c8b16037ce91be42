from enum import auto

from bashirni.core.errors import ErrorCode, FieldErrorCode


class SearchErrorCode(ErrorCode):
    DUPLICATE_SEARCH = auto()
    SEARCH_LIMIT_REACHED = auto()


class SearchFieldErrorCode(FieldErrorCode):
    CRITERION_REQUIRED = auto()
    TOO_MANY_LOCATIONS = auto()
