from enum import auto

from bashirni.core.errors import FieldErrorCode


class CatalogFieldErrorCode(FieldErrorCode):
    MODEL_NOT_OF_MAKE = auto()
    UNKNOWN_ID = auto()
