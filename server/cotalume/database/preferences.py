"""A contract's digital slip and direct debit preferences."""

from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Base
from cotalume.database.contracts import Contract
from cotalume.domain.contacts import MAX_EMAIL_LENGTH
from cotalume.domain.preferences import DebitStatus


class PaymentPreferences(Base):
    __tablename__ = "payment_preferences"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"), primary_key=True)
    digital_slip: Mapped[bool] = mapped_column(default=False)
    slip_email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH))
    debit_status: Mapped[DebitStatus] = mapped_column(default=DebitStatus.NONE, index=True)
    bank_code: Mapped[str | None] = mapped_column(String(3))
    branch: Mapped[str | None] = mapped_column(String(4))
    account: Mapped[str | None] = mapped_column(String(20))
    account_digit: Mapped[str | None] = mapped_column(String(1))

    contract: Mapped[Contract] = relationship()
