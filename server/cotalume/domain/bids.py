"""Bid rules."""

from enum import StrEnum, auto


class BidStatus(StrEnum):
    SUBMITTED = auto()
    CANCELLED = auto()
    WINNER = auto()
    LOST = auto()
