"""Groups and their quotas."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, Numeric, SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.domain.formatting import format_quota_label
from cotalume.domain.plans import Plan, build_plan
from cotalume.domain.quotas import MAX_GROUP_CODE_LENGTH, GroupStatus, QuotaStatus


class Group(Entity):
    # GROUPS is a reserved word in MySQL 8.
    __tablename__ = "quota_groups"
    __table_args__ = (Index(None, "credit_value_cents", "term_months", "code"),)

    code: Mapped[str] = mapped_column(String(MAX_GROUP_CODE_LENGTH), unique=True)
    credit_value_cents: Mapped[int]
    term_months: Mapped[int] = mapped_column(SmallInteger)
    admin_fee_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4))
    reserve_fund_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4))
    start_date: Mapped[date]
    status: Mapped[GroupStatus]

    @property
    def plan(self) -> Plan:
        return build_plan(self.credit_value_cents, self.admin_fee_rate, self.reserve_fund_rate, self.term_months)


class Quota(Entity):
    """The row that a write locks before it changes the quota's contract, installments, slips or bids."""

    __tablename__ = "quotas"
    __table_args__ = (UniqueConstraint("group_id", "number"), Index(None, "group_id", "status", "number"))

    group_id: Mapped[UUID] = mapped_column(ForeignKey("quota_groups.id"))
    number: Mapped[int] = mapped_column(Integer)
    status: Mapped[QuotaStatus] = mapped_column(default=QuotaStatus.AVAILABLE)
    reservation_id: Mapped[UUID | None] = mapped_column(ForeignKey("reservations.id"))

    group: Mapped[Group] = relationship()

    @property
    def label(self) -> str:
        return format_quota_label(self.group.code, self.number)
