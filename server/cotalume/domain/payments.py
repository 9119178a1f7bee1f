"""How a payment reported by the bank applies to its slip."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, InvalidInputError


class ExceptionReason(StrEnum):
    SURPLUS = auto()
    SHORTFALL = auto()
    LATE = auto()
    CONTRACT_ENDED = auto()
    UNKNOWN_REFERENCE = auto()


class ExceptionResolution(StrEnum):
    REFUNDED = auto()
    DISMISSED = auto()
    APPLIED = auto()


class DuplicatePaymentError(ConflictError):
    code = "duplicate_payment"
    message_template = (
        "provider_ref={provider_ref} already has a payment with paid_at={paid_at} and amount_cents={amount_cents}"
    )


class FuturePaymentDateError(InvalidInputError):
    code = "future_payment_date"
    message_template = "paid_at={paid_at} is after today={today}"


@dataclass(frozen=True)
class PaymentReport:
    """ordinal tells identical records of one return file apart."""

    provider_ref: str
    paid_at: date
    amount_cents: int
    ordinal: int = 1


@dataclass(frozen=True)
class PaymentAssessment:
    settles_installments: bool
    unapplied_cents_by_reason: dict[ExceptionReason, int]


def validate_payment_date(paid_at: date, today: date) -> None:
    if paid_at > today:
        raise FuturePaymentDateError(paid_at=paid_at, today=today)


def assess_payment(
    report: PaymentReport, slip_amount_cents: int, slip_due_date: date, unpaid_cents: int
) -> PaymentAssessment:
    """unpaid_cents is the part of the slip, with its late charges, whose installments are still unpaid."""
    if report.amount_cents < slip_amount_cents:
        return PaymentAssessment(False, {ExceptionReason.SHORTFALL: report.amount_cents})

    unapplied_cents_by_reason: dict[ExceptionReason, int] = {}
    if report.amount_cents > unpaid_cents:
        unapplied_cents_by_reason[ExceptionReason.SURPLUS] = report.amount_cents - unpaid_cents
    if report.paid_at > slip_due_date:
        unapplied_cents_by_reason[ExceptionReason.LATE] = 0
    return PaymentAssessment(True, unapplied_cents_by_reason)
