"""The back office lists bids and records the payment of winning ones."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import or_, select
from sqlalchemy.orm import contains_eager, joinedload

from cotalume.database.assemblies import Assembly
from cotalume.database.base import db
from cotalume.database.bids import Bid, match_bids_awaiting_payment
from cotalume.database.contracts import Contract, Installment
from cotalume.database.payments import Payment
from cotalume.database.quotas import Quota
from cotalume.domain.bids import (
    BidAllocation,
    BidAlreadyPaidError,
    BidNotFoundError,
    BidNotWinnerError,
    BidPaymentTooEarlyError,
    BidStatus,
    BidWithoutBalanceError,
    allocate_bid_payment,
)
from cotalume.domain.clock import get_business_date, get_today
from cotalume.domain.payments import validate_payment_date
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES
from cotalume.domain.slips import SlipCancelReason
from cotalume.services.bids import lock_bid
from cotalume.services.contracts import list_unpaid_installments
from cotalume.services.events import publish_contract_change
from cotalume.services.quotas import get_group_by_code
from cotalume.services.settlement import settle_installments
from cotalume.services.slip_issuance import cancel_overlapping_slips


@dataclass(frozen=True)
class BidSettlement:
    quota: Quota
    allocation: BidAllocation


def list_bids(group_code: str | None, *, includes_closed: bool) -> Sequence[Bid]:
    """List by assembly, highest percent first. A bid is open while it awaits a result or a payment."""
    query = (
        select(Bid)
        .join(Bid.assembly)
        .options(
            contains_eager(Bid.assembly).joinedload(Assembly.group),
            joinedload(Bid.contract).joinedload(Contract.quota),
            joinedload(Bid.payment),
        )
        .order_by(Assembly.date, Assembly.id, Bid.percent.desc(), Bid.created_at)
    )
    if group_code is not None:
        query = query.where(Assembly.group_id == get_group_by_code(group_code).id)
    if not includes_closed:
        query = query.where(or_(Bid.status == BidStatus.SUBMITTED, match_bids_awaiting_payment()))
    return db.session.scalars(query).all()


def get_bid_by_protocol_number(protocol_number: str) -> Bid:
    bid = db.session.scalar(select(Bid).where(Bid.protocol_number == protocol_number))
    if bid is None:
        raise BidNotFoundError(bid=protocol_number)
    return bid


def validate_bid_payment(bid: Bid, paid_at: date) -> None:
    if bid.status != BidStatus.WINNER:
        raise BidNotWinnerError(status=bid.status)
    if bid.paid_at is not None:
        raise BidAlreadyPaidError(paid_at=bid.paid_at)
    if bid.contract.quota.status not in PAYABLE_QUOTA_STATUSES:
        raise BidWithoutBalanceError(status=bid.contract.quota.status)
    validate_payment_date(paid_at, get_today())
    if paid_at < (assembly_day := get_business_date(bid.assembly.date)):
        raise BidPaymentTooEarlyError(paid_at=paid_at, assembly_day=assembly_day)


def add_bid_credit(contract: Contract, installment: Installment, credit_cents: int, paid_at: date) -> None:
    installment.amount_cents -= credit_cents
    installment.bid_credit_cents += credit_cents
    installment.bid_credited_at = paid_at
    cancel_overlapping_slips(contract, [installment.id], SlipCancelReason.INSTALLMENTS_CHANGED)


def record_bid_payment(protocol_number: str, paid_at: date) -> BidSettlement:
    bid = lock_bid(get_bid_by_protocol_number(protocol_number))
    validate_bid_payment(bid, paid_at)

    contract = bid.contract
    installments = list_unpaid_installments(contract)
    allocation = allocate_bid_payment(bid.value_cents, [installment.amount_cents for installment in installments])
    remaining_count = len(installments) - allocation.settled_count
    if allocation.remainder_cents:
        add_bid_credit(contract, installments[remaining_count - 1], allocation.remainder_cents, paid_at)
    settle_installments(contract, installments[remaining_count:], paid_at, is_anticipated=True)

    bid.payment = Payment(
        provider_ref=bid.protocol_number,
        paid_at=paid_at,
        amount_cents=allocation.amount_cents,
        ordinal=1,
        contract=contract,
    )
    publish_contract_change(contract)
    db.session.commit()
    return BidSettlement(contract.quota, allocation)
