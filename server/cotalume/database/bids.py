"""A contract's bids."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Numeric, String, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.assemblies import Assembly
from cotalume.database.base import Entity
from cotalume.database.contracts import Contract
from cotalume.database.payments import Payment
from cotalume.database.quotas import Quota
from cotalume.domain.bids import BidStatus, has_cutoff_passed
from cotalume.domain.clock import get_current_time
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES


class Bid(Entity):
    __tablename__ = "bids"
    __table_args__ = (
        UniqueConstraint("contract_id", "assembly_id", "submitted_marker"),
        UniqueConstraint("contract_id", "idempotency_key"),
    )

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"))
    assembly_id: Mapped[UUID] = mapped_column(ForeignKey("assemblies.id"))
    protocol_number: Mapped[str] = mapped_column(String(32), unique=True)
    percent: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    value_cents: Mapped[int]
    status: Mapped[BidStatus] = mapped_column(default=BidStatus.SUBMITTED, index=True)
    idempotency_key: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    cancelled_at: Mapped[datetime | None]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    # A unique index ignores NULL, so a contract has one submitted bid per assembly and any number of cancelled ones.
    submitted_marker: Mapped[bool | None] = mapped_column(Computed("if(status = 'submitted', 1, null)", persisted=True))

    contract: Mapped[Contract] = relationship()
    assembly: Mapped[Assembly] = relationship()
    payment: Mapped[Payment | None] = relationship()

    @property
    def is_cancellable(self) -> bool:
        is_submitted = self.status == BidStatus.SUBMITTED
        return is_submitted and not has_cutoff_passed(self.assembly.bid_cutoff, get_current_time())

    @property
    def paid_at(self) -> date | None:
        return self.payment.paid_at if self.payment else None


def match_bids_awaiting_payment() -> ColumnElement[bool]:
    has_balance = Bid.contract.has(Contract.quota.has(Quota.status.in_(PAYABLE_QUOTA_STATUSES)))
    return and_(Bid.status == BidStatus.WINNER, Bid.payment_id.is_(None), has_balance)
