"""A contract's digital slip and direct debit preferences."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Base, Entity
from cotalume.database.columns import JsonSnapshot
from cotalume.database.contracts import Contract
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import MAX_EMAIL_LENGTH
from cotalume.domain.parsing import MAX_REASON_LENGTH
from cotalume.domain.preferences import BankAccount, DebitStatus


class PaymentPreferences(Base):
    __tablename__ = "payment_preferences"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"), primary_key=True)
    digital_slip: Mapped[bool] = mapped_column(default=False)
    slip_email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH))
    debit_status: Mapped[DebitStatus] = mapped_column(default=DebitStatus.NONE, index=True)
    # New for each request, so that the bank's reply about one account is never recorded on another.
    debit_request_id: Mapped[UUID | None] = mapped_column(unique=True)
    bank_account: Mapped[BankAccount | None] = mapped_column(JsonSnapshot(BankAccount))
    debit_refusal_reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    debit_changed_at: Mapped[datetime | None]

    contract: Mapped[Contract] = relationship()

    def set_debit_status(self, status: DebitStatus, refusal_reason: str | None = None) -> None:
        self.debit_status = status
        self.debit_refusal_reason = refusal_reason
        self.debit_changed_at = get_current_time()


class DebitCancellation(Entity):
    """A debit that the back office must still stop at the bank. id is its debit_request_id.

    It has its own copy of the account, because the member can request another debit in the meantime.
    """

    __tablename__ = "debit_cancellations"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"))
    bank_account: Mapped[BankAccount] = mapped_column(JsonSnapshot(BankAccount))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    contract: Mapped[Contract] = relationship()
