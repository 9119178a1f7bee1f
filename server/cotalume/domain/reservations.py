"""Reservation rules."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from cotalume.domain.errors import ConflictError, NotFoundError
from cotalume.domain.quotas import GroupStatus

RESERVATION_LIFETIME = timedelta(hours=48)
MAX_RESERVED_QUOTA_COUNT = 10
OPEN_GROUP_STATUSES = (GroupStatus.FORMING, GroupStatus.ACTIVE)


class ReservationStatus(StrEnum):
    ACTIVE = auto()
    CONVERTED = auto()
    EXPIRED = auto()
    RELEASED = auto()


class ReservationItemStatus(StrEnum):
    RESERVED = auto()
    SOLD = auto()
    RELEASED = auto()


class ReservationNotFoundError(NotFoundError):
    code = "reservation_not_found"
    message_template = "reservation_id={reservation_id} was not found"


class ReservationIdReusedError(ConflictError):
    code = "reservation_id_reused"
    message_template = "reservation_id={reservation_id} was used for a different reservation"


class ReservationNotActiveError(ConflictError):
    code = "reservation_not_active"
    message_template = "reservation_id={reservation_id} has status={status}"


class GroupNotOpenError(ConflictError):
    code = "group_not_open"
    message_template = "group={group} has status={status} and takes no reservation"


class QuotasTakenError(ConflictError):
    code = "quotas_taken"
    message_template = "quota_numbers={quota_numbers} are no longer available"


class NotEnoughQuotasError(ConflictError):
    code = "not_enough_quotas"
    message_template = "quantity={quantity} exceeds available_count={available_count}"


class QuotasNotReservedError(ConflictError):
    code = "quotas_not_reserved"
    message_template = "reservation_id={reservation_id} does not hold quota_ids={quota_ids}"


@dataclass(frozen=True)
class GroupFilter:
    """The bounds are inclusive."""

    min_credit_value_cents: int | None = None
    max_credit_value_cents: int | None = None
    min_term_months: int | None = None
    max_term_months: int | None = None


@dataclass(frozen=True)
class ReservationRequest:
    """Without quota_ids, the available quotas with the lowest numbers are reserved."""

    id: UUID
    group_id: UUID
    quantity: int
    quota_ids: Set[UUID] = frozenset()

    def is_satisfied_by(self, group_id: UUID, quota_ids: Set[UUID]) -> bool:
        return self.group_id == group_id and self.quantity == len(quota_ids) and self.quota_ids <= quota_ids
