"""Groups, quotas and their states."""

from enum import StrEnum, auto

from cotalume.domain.errors import NotFoundError

MAX_GROUP_CODE_LENGTH = 12


class GroupStatus(StrEnum):
    FORMING = auto()
    ACTIVE = auto()
    CLOSED = auto()


class QuotaStatus(StrEnum):
    AVAILABLE = auto()
    RESERVED = auto()
    SOLD = auto()
    ACTIVE = auto()
    CONTEMPLATED = auto()
    CANCELLED = auto()
    PAID_OFF = auto()


PAYABLE_QUOTA_STATUSES = (QuotaStatus.ACTIVE, QuotaStatus.CONTEMPLATED)


class GroupNotFoundError(NotFoundError):
    code = "group_not_found"
    message_template = "group={group} was not found"


class QuotaNotFoundError(NotFoundError):
    code = "quota_not_found"
    message_template = "quota={quota} was not found"
