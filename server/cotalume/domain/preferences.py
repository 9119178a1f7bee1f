"""Digital slip and direct debit rules."""

from enum import StrEnum, auto


class DebitStatus(StrEnum):
    NONE = auto()
    REQUESTED = auto()
    ACTIVE = auto()
    REFUSED = auto()
