"""Reservation rules."""

from enum import StrEnum, auto


class ReservationStatus(StrEnum):
    ACTIVE = auto()
    CONVERTED = auto()
    EXPIRED = auto()
    RELEASED = auto()
