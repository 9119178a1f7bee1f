"""The back office reviews and closes payment exceptions."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.payments import Payment, PaymentException
from cotalume.database.quotas import Quota
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_current_time
from cotalume.domain.formatting import format_number_ranges
from cotalume.domain.payment_exceptions import (
    ContractEndedError,
    InstallmentsNotUnpaidError,
    PaymentApplication,
    PaymentExceptionClosedError,
    PaymentExceptionNotFoundError,
    QuotaRequiredError,
    calculate_remainder_cents,
)
from cotalume.domain.payments import ExceptionReason, ExceptionResolution
from cotalume.domain.slips import SlipType
from cotalume.services.contracts import get_current_contract, lock_contract
from cotalume.services.events import publish_contract_change
from cotalume.services.quotas import get_quota_by_number
from cotalume.services.settlement import find_unpaid_installments, settle_installments


def list_exceptions(*, is_closed: bool) -> Sequence[PaymentException]:
    is_open = PaymentException.resolution.is_(None)
    return db.session.scalars(
        select(PaymentException)
        .join(PaymentException.payment)
        .where(~is_open if is_closed else is_open)
        .options(
            contains_eager(PaymentException.payment)
            .joinedload(Payment.contract)
            .joinedload(Contract.quota)
            .joinedload(Quota.group)
        )
        .order_by(Payment.paid_at, PaymentException.id)
    ).all()


def get_exception(exception_id: UUID) -> PaymentException:
    exception = db.session.get(PaymentException, exception_id)
    if exception is None:
        raise PaymentExceptionNotFoundError(exception_id=exception_id)
    return exception


def set_resolution(exception: PaymentException, resolution: ExceptionResolution) -> None:
    db.session.refresh(exception, with_for_update=True)
    if exception.resolution is not None:
        raise PaymentExceptionClosedError(exception_id=exception.id, resolution=exception.resolution)
    exception.resolution = resolution
    exception.resolved_at = get_current_time()
    if exception.payment.contract is not None:
        publish_contract_change(exception.payment.contract)


def close_exception(exception_id: UUID, resolution: ExceptionResolution) -> None:
    """Close an exception as refunded or dismissed. No installment changes."""
    set_resolution(get_exception(exception_id), resolution)
    db.session.commit()


def lock_target_contract(payment: Payment, application: PaymentApplication) -> Contract:
    contract = get_current_contract(get_quota_by_number(*application.quota)) if application.quota else payment.contract
    if contract is None:
        raise QuotaRequiredError(provider_ref=payment.provider_ref)
    if lock_contract(contract).has_ended:
        raise ContractEndedError
    return contract


def get_unpaid_installments(contract: Contract, seqs: Collection[int]) -> Sequence[Installment]:
    installments = find_unpaid_installments(contract, seqs)
    if missing_seqs := set(seqs) - {installment.seq for installment in installments}:
        raise InstallmentsNotUnpaidError(seqs=sorted(missing_seqs))
    return installments


def is_anticipated_by(slip: Slip, installments: Sequence[Installment]) -> bool:
    covers_installments = {installment.id for installment in installments} <= set(slip.installment_ids)
    return slip.type == SlipType.ANTICIPATION and covers_installments


def apply_exception(exception_id: UUID, application: PaymentApplication) -> int:
    """Settle installments with the unapplied amount. Return the remainder, which becomes a new surplus exception."""
    exception = get_exception(exception_id)
    payment = exception.payment
    contract = lock_target_contract(payment, application)
    set_resolution(exception, ExceptionResolution.APPLIED)

    installments = get_unpaid_installments(contract, application.seqs)
    remainder_cents = calculate_remainder_cents(
        exception.unapplied_cents,
        installments,
        slip_items=payment.slip.items if payment.slip else [],
        paid_at=payment.paid_at,
        waives_shortfall=application.waives_shortfall,
    )
    is_anticipated = payment.slip is not None and is_anticipated_by(payment.slip, installments)
    settle_installments(contract, installments, payment.paid_at, is_anticipated=is_anticipated)
    exception.applied_to = f"{contract.quota.label}: {format_number_ranges(application.seqs)}"
    exception.applied_contract = contract
    exception.applied_cents = exception.unapplied_cents - remainder_cents
    if remainder_cents:
        db.session.add(
            PaymentException(payment=payment, reason=ExceptionReason.SURPLUS, unapplied_cents=remainder_cents)
        )
    if contract is not payment.contract:
        publish_contract_change(contract)
    db.session.commit()
    return remainder_cents
