from enum import auto

from bashirni.core.errors import ErrorCode


class ModerationErrorCode(ErrorCode):
    CANNOT_BLOCK_SELF = auto()
    CANNOT_REPORT_SELF = auto()
    TOO_MANY_REPORTS = auto()
