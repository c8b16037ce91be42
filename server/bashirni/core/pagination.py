"""Keyset pagination, newest first. A row that is added meanwhile shifts no later page."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement, DateTime, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from bashirni.core.database import db
from bashirni.core.errors import CommonFieldErrorCode, InvalidFieldsError
from bashirni.core.limits import PAGE_SIZE

Item = TypeVar("Item")
SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
MAX_BIGINT = 2**63 - 1


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SortColumn],
    cursor: str | None,
) -> Page[Any]:
    """Return the page of `statement` that follows `cursor`, descending by `sort_columns`.

    The sort columns hold timestamps or bigints, and together they are unique. An item is the
    selected entity, or a tuple when `statement` selects several.
    """
    if cursor:
        statement = statement.where(build_cursor_condition(sort_columns, cursor, "cursor"))
    statement = (
        statement.add_columns(*sort_columns)
        .order_by(*(column.desc() for column in sort_columns))
        .limit(PAGE_SIZE + 1)
    )
    rows = db.session.execute(statement).unique().all()
    key_length = len(sort_columns)
    selections = [row[:-key_length] for row in rows[:PAGE_SIZE]]
    has_next_page = len(rows) > PAGE_SIZE
    return Page(
        items=[selection[0] if len(selection) == 1 else selection for selection in selections],
        next_cursor=encode_cursor(rows[PAGE_SIZE - 1][-key_length:]) if has_next_page else None,
    )


def build_cursor_condition(
    sort_columns: Sequence[SortColumn], cursor: str, cursor_field: str
) -> ColumnElement[bool]:
    """Select the rows that follow `cursor`. A damaged one raises a 422 naming `cursor_field`."""
    return tuple_(*sort_columns) < tuple_(*decode_cursor(cursor, sort_columns, cursor_field))


def encode_cursor(values: Sequence[datetime | int]) -> str:
    numbers = (
        (value - EPOCH) // MICROSECOND if isinstance(value, datetime) else value for value in values
    )
    return ".".join(f"{number:x}" for number in numbers)


def decode_cursor(
    cursor: str, sort_columns: Sequence[SortColumn], cursor_field: str
) -> list[ColumnElement[Any]]:
    try:
        return [
            literal(decode_cursor_value(part, column), column.type)
            for part, column in zip(cursor.split("."), sort_columns, strict=True)
        ]
    except (ValueError, OverflowError):
        raise InvalidFieldsError({cursor_field: CommonFieldErrorCode.INVALID_CURSOR}) from None


def decode_cursor_value(part: str, column: SortColumn) -> datetime | int:
    number = int(part, 16)
    if not 0 <= number <= MAX_BIGINT:
        raise ValueError(f"Cursor value {number} is outside the range of a bigint.")
    return EPOCH + number * MICROSECOND if isinstance(column.type, DateTime) else number
