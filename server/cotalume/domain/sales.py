"""Sale rules. Drafts and sales pending sync exist only on the seller's phone."""

from collections.abc import Set
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from cotalume.domain.details import ContactDetails
from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError
from cotalume.domain.slips import Payer

FIRST_INSTALLMENT_DELAY = timedelta(days=3)
WITHDRAWAL_PERIOD = timedelta(days=7)
# The acceptance time comes from an offline phone, whose clock or time zone can be wrong.
DEVICE_CLOCK_TOLERANCE = timedelta(hours=12)


class SaleStatus(StrEnum):
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()


class SaleNotFoundError(NotFoundError):
    code = "sale_not_found"
    message_template = "sale_id={sale_id} was not found"


class SaleIdReusedError(ConflictError):
    code = "sale_id_reused"
    message_template = "sale_id={sale_id} was used for a different sale"


class SaleRejectedError(ConflictError):
    code = "sale_rejected"
    message_template = "sale_id={sale_id} was rejected and has no proposal to send"


class SaleAlreadyDecidedError(ConflictError):
    code = "sale_already_decided"
    message_template = "sale_id={sale_id} already has status={status}"


class ClientEmailMismatchError(ConflictError):
    code = "client_email_mismatch"
    message_template = (
        "the account with the client's CPF has account_email={account_email}, not sale_email={sale_email}"
    )


class InvalidAcceptanceTimeError(InvalidInputError):
    code = "invalid_acceptance_time"
    message_template = "accepted_at is not between reserved_at={reserved_at} and current_time={current_time}"


@dataclass(frozen=True)
class SaleClient(ContactDetails):
    """The buyer as the seller typed them. Until the approval, the client exists only here."""

    name: str
    cpf: str

    @property
    def payer(self) -> Payer:
        return Payer(self.name, self.cpf, self.address)


@dataclass(frozen=True)
class SaleSubmission:
    id: UUID
    reservation_id: UUID
    quota_ids: Set[UUID]
    document_ids: Set[UUID]
    client: SaleClient
    accepted_at: datetime


@dataclass(frozen=True)
class SaleFilter:
    """The dates are inclusive and apply to the submission."""

    status: SaleStatus | None = None
    start_date: date | None = None
    end_date: date | None = None


@dataclass(frozen=True)
class SellerSummary:
    month_start_date: date
    credit_sold_cents: int
    client_count: int
    active_reservation_count: int


def validate_acceptance_time(accepted_at: datetime, reserved_at: datetime, current_time: datetime) -> None:
    """The client accepts specific quotas, so an acceptance from before their reservation is not valid."""
    if not reserved_at - DEVICE_CLOCK_TOLERANCE <= accepted_at <= current_time + DEVICE_CLOCK_TOLERANCE:
        raise InvalidAcceptanceTimeError(reserved_at=reserved_at, current_time=current_time)
