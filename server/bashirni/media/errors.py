from enum import auto
from http import HTTPStatus

from bashirni.core.errors import ApiError, ErrorCode


class MediaErrorCode(ErrorCode):
    IMAGE_TOO_LARGE = auto()
    LAST_MEDIA_ITEM = auto()
    MEDIA_DAMAGED = auto()
    MEDIA_TOO_LARGE = auto()
    MEDIA_UNSUPPORTED = auto()
    PHOTO_LIMIT_REACHED = auto()
    UPLOAD_CLOSED = auto()
    UPLOAD_MISSING = auto()
    UPLOAD_URL_INVALID = auto()
    VIDEO_LIMIT_REACHED = auto()
    VIDEO_TOO_LONG = auto()


class InvalidMediaError(ApiError):
    """The content of an uploaded file is refused."""

    def __init__(self, code: MediaErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)
