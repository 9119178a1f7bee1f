"""Money received, and the cases that the back office must review."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.contracts import Contract
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_current_time
from cotalume.domain.payments import ExceptionReason, ExceptionResolution


class Payment(Entity):
    """Append-only. contract_id is empty when provider_ref is unknown; slip_id also for a bid's payment."""

    __tablename__ = "payments"
    __table_args__ = (UniqueConstraint("provider_ref", "paid_at", "amount_cents", "ordinal"),)

    provider_ref: Mapped[str] = mapped_column(String(40))
    paid_at: Mapped[date]
    amount_cents: Mapped[int]
    ordinal: Mapped[int] = mapped_column(Integer)
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))
    slip_id: Mapped[UUID | None] = mapped_column(ForeignKey("slips.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    contract: Mapped[Contract | None] = relationship()
    slip: Mapped[Slip | None] = relationship()
    exceptions: Mapped[list["PaymentException"]] = relationship(back_populates="payment")


class PaymentException(Entity):
    """Open until resolution is set."""

    __tablename__ = "payment_exceptions"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    reason: Mapped[ExceptionReason]
    unapplied_cents: Mapped[int]
    resolution: Mapped[ExceptionResolution | None] = mapped_column(index=True)
    resolved_at: Mapped[datetime | None]
    # The quota and installment numbers, kept for audits when resolution is applied.
    applied_to: Mapped[str | None] = mapped_column(Text)
    applied_contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))
    # Less than unapplied_cents when a remainder became a new exception.
    applied_cents: Mapped[int] = mapped_column(default=0)

    payment: Mapped[Payment] = relationship(back_populates="exceptions")
    applied_contract: Mapped[Contract | None] = relationship()
