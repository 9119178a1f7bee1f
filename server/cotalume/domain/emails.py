"""Delivery states and the retry schedule of outgoing e-mail."""

from datetime import timedelta
from enum import StrEnum, auto

from cotalume.domain.errors import NotFoundError

RETRY_DELAYS = (
    timedelta(minutes=1),
    timedelta(minutes=5),
    timedelta(minutes=30),
    timedelta(hours=2),
    timedelta(hours=6),
)


class EmailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    CANCELLED = auto()


class FailedEmailNotFoundError(NotFoundError):
    code = "failed_email_not_found"
    message_template = "email_id={email_id} is not a failed e-mail"


def get_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after attempt_count failed attempts, or None when no retry is left."""
    return RETRY_DELAYS[attempt_count - 1] if attempt_count <= len(RETRY_DELAYS) else None
