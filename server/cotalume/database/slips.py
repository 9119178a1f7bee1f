"""Slips, stored as they were issued."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, String, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Base, Entity
from cotalume.database.columns import JsonSnapshot
from cotalume.database.contracts import Contract
from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.slip_barcode import build_typeable_line
from cotalume.domain.slips import (
    Beneficiary,
    LineItem,
    Payer,
    SlipBreakdown,
    SlipCancelReason,
    SlipStatus,
    SlipType,
    calculate_breakdown,
)


class SlipNumber(Base):
    """The sequence behind the nosso número. MySQL has no sequence object, and never reuses an AUTO_INCREMENT value."""

    __tablename__ = "slip_numbers"

    value: Mapped[int] = mapped_column(primary_key=True, autoincrement=True)


class Slip(Entity):
    __tablename__ = "slips"
    __table_args__ = (UniqueConstraint("contract_id", "idempotency_key"),)

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"))
    type: Mapped[SlipType]
    amount_cents: Mapped[int]
    due_date: Mapped[date] = mapped_column(index=True)
    provider_ref: Mapped[str] = mapped_column(String(20), unique=True)
    barcode: Mapped[str] = mapped_column(String(44))
    items: Mapped[list[LineItem]] = mapped_column(JsonSnapshot(list[LineItem]))
    payer: Mapped[Payer] = mapped_column(JsonSnapshot(Payer))
    beneficiary: Mapped[Beneficiary] = mapped_column(JsonSnapshot(Beneficiary))
    idempotency_key: Mapped[UUID | None]
    issued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    paid_at: Mapped[date | None]
    cancel_reason: Mapped[SlipCancelReason | None]
    # The bank's reason in pt-BR, shown to the member when cancel_reason is bank_rejected.
    bank_rejection: Mapped[str | None] = mapped_column(String(500))

    contract: Mapped[Contract] = relationship()

    @property
    def status(self) -> SlipStatus:
        if self.paid_at is not None:
            return SlipStatus.PAID
        if self.cancel_reason is not None:
            return SlipStatus.CANCELLED
        return SlipStatus.EXPIRED if self.due_date < get_today() else SlipStatus.ISSUED

    @property
    def is_payable(self) -> bool:
        return self.status == SlipStatus.ISSUED

    @property
    def typeable_line(self) -> str:
        return build_typeable_line(self.barcode)

    @property
    def installment_ids(self) -> list[UUID]:
        return [item.installment_id for item in self.items]

    @property
    def breakdown(self) -> SlipBreakdown:
        return calculate_breakdown(self.items)


def match_slip_status(status: SlipStatus) -> ColumnElement[bool]:
    """Return the SQL condition that is equivalent to Slip.status == status."""
    is_unpaid = Slip.paid_at.is_(None)
    match status:
        case SlipStatus.PAID:
            return ~is_unpaid
        case SlipStatus.CANCELLED:
            return and_(is_unpaid, Slip.cancel_reason.is_not(None))
        case SlipStatus.EXPIRED:
            return and_(is_unpaid, Slip.cancel_reason.is_(None), Slip.due_date < get_today())
        case SlipStatus.ISSUED:
            return and_(is_unpaid, Slip.cancel_reason.is_(None), Slip.due_date >= get_today())
