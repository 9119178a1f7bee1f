"""Groups, quotas and their states."""

from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, NotFoundError

MAX_GROUP_CODE_LENGTH = 12
MAX_GROUP_QUOTA_COUNT = 10_000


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


class DuplicateGroupError(ConflictError):
    code = "duplicate_group"
    message_template = "group={group} already exists"


class QuotaNotSoldError(ConflictError):
    code = "quota_not_sold"
    message_template = "quota={quota} has status={status} and no contract"


class QuotaNotCancellableError(ConflictError):
    code = "quota_not_cancellable"
    message_template = "the quota has status={status}; only an active or contemplated quota can be cancelled"


class QuotaNotFoundError(NotFoundError):
    code = "quota_not_found"
    message_template = "quota={quota} was not found"
