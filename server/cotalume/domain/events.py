"""What a live update tells the app to fetch again."""

from enum import StrEnum, auto


class Topic(StrEnum):
    """Each value is the name of a blueprint, and so an OpenAPI tag and a cache tag in the app."""

    ASSEMBLIES = auto()
    BIDS = auto()
    DELETION = auto()
    DETAILS = auto()
    PORTFOLIO = auto()
    PREFERENCES = auto()
    REMINDERS = auto()
    RESERVATIONS = auto()
    SALES = auto()
    SESSIONS = auto()
    SLIPS = auto()
    STATEMENT = auto()
    USERS = auto()
