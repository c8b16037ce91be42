"""Each route declares whether it needs a session. A test fails for one that does not."""

from collections.abc import Callable
from enum import StrEnum, auto
from typing import Any, TypeVar

View = TypeVar("View", bound=Callable[..., Any])


class AccessLevel(StrEnum):
    PUBLIC = auto()
    SESSION_OPTIONAL = auto()
    SESSION_REQUIRED = auto()


def declare_access_level(view: View, access_level: AccessLevel) -> View:
    vars(view)["access_level"] = access_level
    return view


def get_access_level(view: Callable[..., Any]) -> AccessLevel | None:
    access_level: AccessLevel | None = vars(view).get("access_level")
    return access_level


def public(view: View) -> View:
    """Mark a route whose response does not depend on the requester."""
    return declare_access_level(view, AccessLevel.PUBLIC)
