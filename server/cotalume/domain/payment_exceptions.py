"""Rules for closing a payment exception."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError
from cotalume.domain.installments import InstallmentTerms
from cotalume.domain.slips import LineItem, build_line_item


class PaymentExceptionNotFoundError(NotFoundError):
    code = "payment_exception_not_found"
    message_template = "exception_id={exception_id} was not found"


class PaymentExceptionClosedError(ConflictError):
    code = "payment_exception_closed"
    message_template = "exception_id={exception_id} is already closed with resolution={resolution}"


class QuotaRequiredError(InvalidInputError):
    code = "quota_required"
    message_template = "provider_ref={provider_ref} belongs to no quota; name one with --quota"


class ContractEndedError(ConflictError):
    code = "contract_ended"
    message_template = "the contract was cancelled or voided; name another quota with --quota"


class InstallmentsNotUnpaidError(ConflictError):
    code = "installments_not_unpaid"
    message_template = "installments seqs={seqs} are already paid or do not exist"


class NothingToApplyError(ConflictError):
    code = "nothing_to_apply"
    message_template = "the exception has unapplied_cents=0"


class ShortfallNotWaivedError(ConflictError):
    code = "shortfall_not_waived"
    message_template = (
        "unapplied_cents={unapplied_cents} is less than due_cents={due_cents}; "
        "--waive-shortfall settles the installments anyway"
    )


@dataclass(frozen=True)
class PaymentApplication:
    """quota is a group code and a quota number. Without it, seqs are installments of the payment's own contract."""

    seqs: frozenset[int]
    quota: tuple[str, int] | None
    waives_shortfall: bool


def calculate_remainder_cents(
    unapplied_cents: int,
    installments: Sequence[InstallmentTerms],
    *,
    slip_items: Sequence[LineItem],
    paid_at: date,
    waives_shortfall: bool,
) -> int:
    """An installment on the paid slip keeps the late charges printed there; any other is charged up to paid_at."""
    if unapplied_cents == 0:
        raise NothingToApplyError

    items_by_installment = {item.installment_id: item for item in slip_items}
    due_cents = 0
    for installment in installments:
        item = items_by_installment.get(installment.id) or build_line_item(installment, paid_at)
        due_cents += installment.amount_cents + item.fee_cents + item.interest_cents

    if unapplied_cents < due_cents and not waives_shortfall:
        raise ShortfallNotWaivedError(unapplied_cents=unapplied_cents, due_cents=due_cents)
    return max(unapplied_cents - due_cents, 0)
