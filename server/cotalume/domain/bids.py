"""Bid rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError
from cotalume.domain.money import round_cents
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.statement import QuotaStatement

MIN_BID_PERCENT = Decimal("1.00")


class BidStatus(StrEnum):
    SUBMITTED = auto()
    CANCELLED = auto()
    WINNER = auto()
    LOST = auto()


class BidQuotaNotActiveError(ConflictError):
    code = "bid_quota_not_active"
    message_template = "the quota has status={status}; a bid requires status=active"


class BidQuotaOverdueError(ConflictError):
    code = "bid_quota_overdue"
    message_template = "the quota has overdue_count={overdue_count}; a bid requires none"


class BidAssemblyNotScheduledError(ConflictError):
    code = "bid_assembly_not_scheduled"
    message_template = "group={group} has no scheduled assembly"


class BidCutoffPassedError(ConflictError):
    code = "bid_cutoff_passed"
    message_template = "bid_cutoff={bid_cutoff} has passed"


class BidAlreadySubmittedError(ConflictError):
    code = "bid_already_submitted"
    message_template = "the quota already has a submitted bid for this assembly"


class BidMaximumTooLowError(ConflictError):
    code = "bid_maximum_too_low"
    message_template = "max_percent={max_percent} is below min_percent={min_percent}"


BLOCKING_ERRORS = (
    BidQuotaNotActiveError,
    BidQuotaOverdueError,
    BidAssemblyNotScheduledError,
    BidCutoffPassedError,
    BidAlreadySubmittedError,
    BidMaximumTooLowError,
)


class BidPercentTooLowError(InvalidInputError):
    code = "bid_percent_too_low"
    message_template = "percent={percent} is below min_percent={min_percent}"


class BidPercentTooHighError(InvalidInputError):
    code = "bid_percent_too_high"
    message_template = "percent={percent} exceeds max_percent={max_percent}"


class BidAssemblyChangedError(ConflictError):
    code = "bid_assembly_changed"
    message_template = "assembly_id={assembly_id} is not next_assembly_id={next_assembly_id}"


class BidKeyReusedError(ConflictError):
    code = "bid_key_reused"
    message_template = "idempotency_key={idempotency_key} was used for a different bid"


class BidNotFoundError(NotFoundError):
    code = "bid_not_found"
    message_template = "bid={bid} was not found"


class BidNotSubmittedError(ConflictError):
    code = "bid_not_submitted"
    message_template = "quota={quota} has no submitted bid for this assembly"


class BidNotWinnerError(ConflictError):
    code = "bid_not_winner"
    message_template = "the bid has status={status}; a payment requires status=winner"


class BidAlreadyPaidError(ConflictError):
    code = "bid_already_paid"
    message_template = "the bid already has a payment with paid_at={paid_at}"


class BidWithoutBalanceError(ConflictError):
    code = "bid_without_balance"
    message_template = "the quota has status={status} and no balance for the bid to settle"


class BidPaymentTooEarlyError(InvalidInputError):
    code = "bid_payment_too_early"
    message_template = "paid_at={paid_at} is before assembly_day={assembly_day}"


@dataclass(frozen=True)
class BidAllocation:
    """amount_cents settles the last settled_count installments, and remainder_cents of the one before them."""

    amount_cents: int
    settled_count: int
    remainder_cents: int


def calculate_max_percent(percent_paid: Decimal) -> Decimal:
    return 100 - percent_paid


def calculate_bid_value(credit_value_cents: int, percent: Decimal) -> int:
    return round_cents(credit_value_cents * percent / 100)


def has_cutoff_passed(bid_cutoff: datetime, now: datetime) -> bool:
    """The cutoff instant itself still accepts a submission or a cancellation."""
    return now > bid_cutoff


def find_blocking_error(
    quota: QuotaStatement, bid_cutoff: datetime | None, now: datetime, *, has_submitted_bid: bool
) -> ConflictError | None:
    """Return why quota cannot bid now. bid_cutoff is that of the group's next assembly, if it has one."""
    if quota.status != QuotaStatus.ACTIVE:
        return BidQuotaNotActiveError(status=quota.status)
    if quota.overdue_count:
        return BidQuotaOverdueError(overdue_count=quota.overdue_count)
    if bid_cutoff is None:
        return BidAssemblyNotScheduledError(group=quota.group_code)
    if has_cutoff_passed(bid_cutoff, now):
        return BidCutoffPassedError(bid_cutoff=bid_cutoff)
    if has_submitted_bid:
        return BidAlreadySubmittedError()
    if (max_percent := calculate_max_percent(quota.percent_paid)) < MIN_BID_PERCENT:
        return BidMaximumTooLowError(max_percent=max_percent, min_percent=MIN_BID_PERCENT)
    return None


def validate_bid_percent(percent: Decimal, max_percent: Decimal) -> None:
    if percent < MIN_BID_PERCENT:
        raise BidPercentTooLowError(percent=percent, min_percent=MIN_BID_PERCENT)
    if percent > max_percent:
        raise BidPercentTooHighError(percent=percent, max_percent=max_percent)


def build_protocol_number(group_code: str, quota_number: int, ordinal: int) -> str:
    """ordinal counts the quota's own bids, so a protocol number reveals nothing about competing ones."""
    return f"{group_code}-{quota_number}-{ordinal:04d}"


def allocate_bid_payment(value_cents: int, unpaid_amounts_cents: Sequence[int]) -> BidAllocation:
    """Cap value_cents at the balance and apply it from the last unpaid installment backwards."""
    amount_cents = remainder_cents = min(value_cents, sum(unpaid_amounts_cents))
    settled_count = 0
    for installment_cents in reversed(unpaid_amounts_cents):
        if installment_cents > remainder_cents:
            break
        remainder_cents -= installment_cents
        settled_count += 1
    return BidAllocation(amount_cents, settled_count, remainder_cents)
