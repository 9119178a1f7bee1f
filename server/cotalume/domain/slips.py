"""What a slip covers, costs and when it is due. Previews and issued slips share this calculation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from uuid import UUID

from cotalume.domain.contacts import PostalAddress
from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError
from cotalume.domain.installments import InstallmentTerms, is_overdue
from cotalume.domain.late_charges import calculate_late_charges
from cotalume.domain.slip_barcode import MAX_SLIP_AMOUNT_CENTS

SLIP_VALIDITY = timedelta(days=3)
# A slip paid on its due date can take this long to appear in the bank's return file.
CLEARING_PERIOD = timedelta(days=5)


class SlipType(StrEnum):
    OPEN = auto()
    BALANCE = auto()
    ANTICIPATION = auto()
    FIRST = auto()


class SlipStatus(StrEnum):
    ISSUED = auto()
    PAID = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class SlipCancelReason(StrEnum):
    REPLACED = auto()
    INSTALLMENTS_CHANGED = auto()
    CONTRACT_ENDED = auto()
    BANK_REJECTED = auto()
    UNDERPAID = auto()


class SlipNotFoundError(NotFoundError):
    code = "slip_not_found"
    message_template = "slip_id={slip_id} was not found"


class UnknownProviderRefError(NotFoundError):
    code = "unknown_provider_ref"
    message_template = "no slip has provider_ref={provider_ref}"


class SlipNotPayableError(ConflictError):
    code = "slip_not_payable"
    message_template = "slip_id={slip_id} has status={status}"


class NothingToPayError(ConflictError):
    code = "nothing_to_pay"
    message_template = "the quota has no installment that a slip of type={type} can cover"


class InstallmentsNotPayableError(ConflictError):
    code = "installments_not_payable"
    message_template = "the selection is not within the {eligible_count} installments eligible for type={type}"


class SlipAmountChangedError(ConflictError):
    code = "slip_amount_changed"
    message_template = "expected_amount={expected_amount} differs from amount={amount}"


class SlipAmountTooLargeError(InvalidInputError):
    code = "slip_amount_too_large"
    message_template = "amount={amount} exceeds max_amount={max_amount}"


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message_template = "idempotency_key={idempotency_key} was used for a different slip"


@dataclass(frozen=True)
class Payer:
    name: str
    cpf: str
    address: PostalAddress


@dataclass(frozen=True)
class Beneficiary:
    name: str
    cnpj: str
    address: str
    branch: str
    branch_digit: str
    account: str
    account_digit: str
    agreement: str
    wallet: str
    wallet_variation: str


@dataclass(frozen=True)
class SlipSelection:
    """The member's choice. Without installment_ids or installment_count, every eligible installment is covered."""

    type: SlipType
    installment_ids: Sequence[UUID] | None = None
    installment_count: int | None = None


@dataclass(frozen=True)
class LineItem:
    installment_id: UUID
    seq: int
    due_date: date
    amount_cents: int
    fee_cents: int
    interest_cents: int
    days_overdue: int

    @property
    def total_cents(self) -> int:
        return self.amount_cents + self.fee_cents + self.interest_cents


@dataclass(frozen=True)
class SlipBreakdown:
    upcoming_count: int
    upcoming_amount_cents: int
    overdue_count: int
    overdue_amount_cents: int
    fee_cents: int
    interest_cents: int

    @property
    def principal_cents(self) -> int:
        return self.upcoming_amount_cents + self.overdue_amount_cents


@dataclass(frozen=True)
class SlipQuote:
    """end_date is the quota's last due date today; new_end_date is that date once the slip is paid."""

    type: SlipType
    items: list[LineItem]
    amount_cents: int
    due_date: date
    end_date: date
    new_end_date: date | None

    @property
    def installment_ids(self) -> list[UUID]:
        return [item.installment_id for item in self.items]

    @property
    def breakdown(self) -> SlipBreakdown:
        return calculate_breakdown(self.items)


def list_eligible_installments(
    slip_type: SlipType, unpaid_installments: Sequence[InstallmentTerms], today: date
) -> list[InstallmentTerms]:
    """Return what a slip of slip_type may cover. unpaid_installments is in due date order."""
    match slip_type:
        case SlipType.BALANCE:
            return list(unpaid_installments)
        case SlipType.OPEN:
            overdue_count = sum(is_overdue(installment.due_date, today) for installment in unpaid_installments)
            return list(unpaid_installments[: overdue_count + 1])
        case SlipType.ANTICIPATION:
            return [installment for installment in unpaid_installments if installment.due_date > today]
        case SlipType.FIRST:
            return [installment for installment in unpaid_installments if installment.seq == 1]


def select_installments(
    selection: SlipSelection, unpaid_installments: Sequence[InstallmentTerms], today: date
) -> list[InstallmentTerms]:
    eligible = list_eligible_installments(selection.type, unpaid_installments, today)
    if not eligible:
        raise NothingToPayError(type=selection.type)

    if selection.installment_ids is not None:
        requested_count = len(set(selection.installment_ids))
        selected = [installment for installment in eligible if installment.id in selection.installment_ids]
    else:
        requested_count = selection.installment_count or len(eligible)
        selected = eligible[-requested_count:]

    if len(selected) != requested_count:
        raise InstallmentsNotPayableError(type=selection.type, eligible_count=len(eligible))
    return selected


def build_line_item(installment: InstallmentTerms, today: date) -> LineItem:
    charges = calculate_late_charges(installment.amount_cents, installment.due_date, today)
    return LineItem(
        installment_id=installment.id,
        seq=installment.seq,
        due_date=installment.due_date,
        amount_cents=installment.amount_cents,
        fee_cents=charges.fee_cents,
        interest_cents=charges.interest_cents,
        days_overdue=charges.days_overdue,
    )


def calculate_slip_due_date(items: Sequence[LineItem], today: date) -> date:
    return min([today + SLIP_VALIDITY, *(item.due_date for item in items if item.due_date > today)])


def calculate_quote(
    selection: SlipSelection, unpaid_installments: Sequence[InstallmentTerms], today: date
) -> SlipQuote:
    installments = select_installments(selection, unpaid_installments, today)
    items = [build_line_item(installment, today) for installment in installments]
    amount_cents = sum(item.total_cents for item in items)
    if amount_cents > MAX_SLIP_AMOUNT_CENTS:
        raise SlipAmountTooLargeError(amount=amount_cents, max_amount=MAX_SLIP_AMOUNT_CENTS)

    covered_seqs = {item.seq for item in items}
    remaining = [installment for installment in unpaid_installments if installment.seq not in covered_seqs]
    return SlipQuote(
        type=selection.type,
        items=items,
        amount_cents=amount_cents,
        due_date=calculate_slip_due_date(items, today),
        end_date=unpaid_installments[-1].due_date,
        new_end_date=remaining[-1].due_date if remaining else None,
    )


def calculate_breakdown(items: Sequence[LineItem]) -> SlipBreakdown:
    upcoming_amounts = [item.amount_cents for item in items if not item.days_overdue]
    overdue_amounts = [item.amount_cents for item in items if item.days_overdue]
    return SlipBreakdown(
        upcoming_count=len(upcoming_amounts),
        upcoming_amount_cents=sum(upcoming_amounts),
        overdue_count=len(overdue_amounts),
        overdue_amount_cents=sum(overdue_amounts),
        fee_cents=sum(item.fee_cents for item in items),
        interest_cents=sum(item.interest_cents for item in items),
    )
