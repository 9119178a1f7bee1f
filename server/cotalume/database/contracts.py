"""One buyer's holding of one quota, and its installments."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    String,
    UniqueConstraint,
    or_,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship
from uuid_utils.compat import uuid7

from cotalume.database.base import Base, Entity
from cotalume.database.quotas import Quota
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import MAX_NAME_LENGTH
from cotalume.domain.quotas import QuotaStatus


class Contract(Entity):
    """member_id is empty until the sale is approved. A rejected sale sets voided_at and frees the quota."""

    __tablename__ = "contracts"
    __table_args__ = (
        UniqueConstraint("quota_id", "current_marker"),
        ForeignKeyConstraint(
            ["member_id", "member_name", "member_cpf"], ["users.id", "users.name", "users.cpf"], onupdate="CASCADE"
        ),
        # Covers the columns that a portfolio's list reads from each of the seller's contracts.
        Index(
            "ix_contracts_portfolio",
            "seller_id",
            "member_name",
            "member_id",
            "member_cpf",
            "voided_at",
            "quota_id",
            "oldest_unpaid_due_date",
            "contemplated_at",
            "created_at",
        ),
    )

    quota_id: Mapped[UUID] = mapped_column(ForeignKey("quotas.id"))
    member_id: Mapped[UUID | None] = mapped_column()
    # Copies for the portfolio's index. Assigning member sets them, and the foreign key keeps them equal to the user's.
    member_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    member_cpf: Mapped[str | None] = mapped_column(String(11))
    seller_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    # Lets a portfolio find its overdue clients without reading installments. A payoff or a cancellation empties it.
    oldest_unpaid_due_date: Mapped[date | None]
    contemplated_at: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    voided_at: Mapped[datetime | None]
    # A unique index ignores NULL, so a quota has one current contract and any number of voided ones.
    current_marker: Mapped[bool | None] = mapped_column(Computed("if(voided_at is null, 1, null)", persisted=True))

    quota: Mapped[Quota] = relationship()
    member: Mapped[User | None] = relationship(foreign_keys=[member_id, member_name, member_cpf])
    seller: Mapped[User | None] = relationship(foreign_keys=[seller_id])

    @property
    def approved_member(self) -> User:
        assert self.member is not None, f"contract_id={self.id} is not approved"
        return self.member

    @property
    def has_ended(self) -> bool:
        return self.voided_at is not None or self.quota.status == QuotaStatus.CANCELLED


class Installment(Base):
    """The primary key clusters a contract's rows. id is the identifier that the API and slips use."""

    __tablename__ = "installments"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"), primary_key=True)
    seq: Mapped[int] = mapped_column(SmallInteger, primary_key=True, autoincrement=False)
    id: Mapped[UUID] = mapped_column(default=uuid7)
    due_date: Mapped[date]
    amount_cents: Mapped[int]
    paid_at: Mapped[date | None]
    is_anticipated: Mapped[bool] = mapped_column(server_default="0")
    # The remainder of a winning bid, already subtracted from amount_cents.
    bid_credit_cents: Mapped[int] = mapped_column(server_default="0")
    bid_credited_at: Mapped[date | None]


def match_ended_contracts() -> ColumnElement[bool]:
    """Return the SQL condition that is equivalent to Contract.has_ended, for a query that joins the quota."""
    return or_(Contract.voided_at.is_not(None), Quota.status == QuotaStatus.CANCELLED)
