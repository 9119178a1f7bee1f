"""Recording the money that the bank received."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.payments import Payment, PaymentException
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_today
from cotalume.domain.payments import (
    DuplicatePaymentError,
    ExceptionReason,
    ExceptionResolution,
    PaymentReport,
    assess_payment,
    validate_payment_date,
)
from cotalume.domain.slips import SlipCancelReason, SlipStatus, SlipType
from cotalume.services.events import publish_slip_change
from cotalume.services.quotas import lock_quotas
from cotalume.services.settlement import find_unpaid_installments, settle_installments


def lock_slips(provider_refs: Collection[str]) -> dict[str, Slip]:
    """Lock the slips' quotas, then load the slips by provider_ref. An unknown one is omitted."""
    is_requested = Slip.provider_ref.in_(provider_refs)
    lock_quotas(db.session.scalars(select(Contract.quota_id).join(Slip).where(is_requested)).all())
    query = select(Slip).where(is_requested).options(joinedload(Slip.contract).joinedload(Contract.quota))
    return {slip.provider_ref: slip for slip in db.session.scalars(query.execution_options(populate_existing=True))}


def is_payment_recorded(report: PaymentReport) -> bool:
    query = select(Payment.id).where(
        Payment.provider_ref == report.provider_ref,
        Payment.paid_at == report.paid_at,
        Payment.amount_cents == report.amount_cents,
        Payment.ordinal == report.ordinal,
    )
    return db.session.scalar(query) is not None


def apply_to_slip(report: PaymentReport, slip: Slip | None) -> dict[ExceptionReason, int]:
    """Settle what report pays. Return the unapplied cents for each reason that needs a review."""
    if slip is None:
        return {ExceptionReason.UNKNOWN_REFERENCE: report.amount_cents}
    if slip.contract.has_ended:
        return {ExceptionReason.CONTRACT_ENDED: report.amount_cents}

    late_charges_by_seq = {item.seq: item.fee_cents + item.interest_cents for item in slip.items}
    installments = find_unpaid_installments(slip.contract, late_charges_by_seq.keys())
    unpaid_cents = sum(installment.amount_cents + late_charges_by_seq[installment.seq] for installment in installments)

    assessment = assess_payment(report, slip.amount_cents, slip.due_date, unpaid_cents)
    if assessment.settles_installments:
        slip.paid_at = slip.paid_at or report.paid_at
        is_anticipated = slip.type == SlipType.ANTICIPATION
        settle_installments(slip.contract, installments, report.paid_at, is_anticipated=is_anticipated)
    elif slip.status in (SlipStatus.ISSUED, SlipStatus.EXPIRED):
        # The bank closes a slip on its first payment, whatever the amount.
        slip.cancel_reason = SlipCancelReason.UNDERPAID
    return assessment.unapplied_cents_by_reason


def add_slip_payment(report: PaymentReport, slip: Slip | None) -> Payment | None:
    """Insert and apply the payment of a locked or unknown slip. Return None if it was recorded before."""
    if is_payment_recorded(report):
        return None

    unapplied_cents_by_reason = apply_to_slip(report, slip)
    payment = Payment(
        provider_ref=report.provider_ref,
        paid_at=report.paid_at,
        amount_cents=report.amount_cents,
        ordinal=report.ordinal,
        slip=slip,
        contract_id=slip.contract_id if slip else None,
        exceptions=[
            PaymentException(reason=reason, unapplied_cents=unapplied_cents)
            for reason, unapplied_cents in unapplied_cents_by_reason.items()
        ],
    )
    db.session.add(payment)
    return payment


def add_payment(report: PaymentReport) -> Payment:
    """Lock the slip and add its payment in the caller's transaction."""
    slip = lock_slips([report.provider_ref]).get(report.provider_ref)
    payment = add_slip_payment(report, slip)
    if payment is None:
        raise DuplicatePaymentError(
            provider_ref=report.provider_ref, paid_at=report.paid_at, amount_cents=report.amount_cents
        )
    if slip is not None:
        publish_slip_change(slip)
    return payment


def record_payment(report: PaymentReport) -> Payment:
    validate_payment_date(report.paid_at, get_today())
    payment = add_payment(report)
    db.session.commit()
    return payment


def calculate_retained_cents(payment: Payment, contract: Contract) -> int:
    """Return the part of payment that is credited to contract."""
    if payment.contract_id != contract.id:
        return sum(
            exception.applied_cents for exception in payment.exceptions if exception.applied_contract is contract
        )

    retained_cents = payment.amount_cents
    for exception in payment.exceptions:
        target = exception.applied_contract
        if exception.resolution in (None, ExceptionResolution.REFUNDED):
            retained_cents -= exception.unapplied_cents
        # Voiding the target turned its applied_cents into another exception of this payment.
        elif target is not None and target is not contract and target.voided_at is None:
            retained_cents -= exception.applied_cents
    return retained_cents


def add_contract_ended_exceptions(contract: Contract) -> int:
    """Put the money that is credited to a voided contract under review. Return the cents."""
    own_payments = db.session.scalars(select(Payment).where(Payment.contract_id == contract.id)).all()
    applied_payments = db.session.scalars(
        select(Payment).join(Payment.exceptions).where(PaymentException.applied_contract_id == contract.id)
    ).all()
    total_cents = 0
    for payment in {*own_payments, *applied_payments}:
        if retained_cents := calculate_retained_cents(payment, contract):
            payment.exceptions.append(
                PaymentException(reason=ExceptionReason.CONTRACT_ENDED, unapplied_cents=retained_cents)
            )
            total_cents += retained_cents
    return total_cents
