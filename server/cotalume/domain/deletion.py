"""Data deletion rules."""

from enum import StrEnum, auto


class DeletionStatus(StrEnum):
    RECEIVED = auto()
    DONE = auto()
