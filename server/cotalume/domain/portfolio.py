"""A seller's clients."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from cotalume.domain.errors import ConflictError, NotFoundError
from cotalume.domain.quotas import QuotaStatus


class ClientFilter(StrEnum):
    ALL = auto()
    OVERDUE = auto()
    CONTEMPLATED = auto()


class ClientSort(StrEnum):
    OVERDUE = auto()
    NAME = auto()
    NEWEST = auto()


class ClientNotFoundError(NotFoundError):
    code = "client_not_found"
    message_template = "client_id={client_id} was not found"


class ClientEmailMissingError(ConflictError):
    code = "client_email_missing"
    message_template = "client_id={client_id} has no registered e-mail address"


@dataclass(frozen=True)
class ClientQuota:
    id: UUID
    group_code: str
    number: int
    status: QuotaStatus
    overdue_total_cents: int


@dataclass(frozen=True)
class ClientSummary:
    id: UUID
    name: str
    quotas: list[ClientQuota]

    @property
    def overdue_total_cents(self) -> int:
        return sum(quota.overdue_total_cents for quota in self.quotas)

    @property
    def is_overdue(self) -> bool:
        return self.overdue_total_cents > 0
