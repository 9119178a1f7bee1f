"""Sample groups and their quotas."""

from decimal import Decimal
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from cotalume.database.quotas import Group
from cotalume.domain.clock import get_today
from cotalume.domain.quotas import GroupStatus
from cotalume.services.group_management import create_group


class GroupSample(NamedTuple):
    code: str
    credit_value_cents: int
    term_months: int
    admin_fee_rate: str
    quota_count: int
    elapsed_months: int
    days_until_next_due_date: int


GROUPS = [
    GroupSample("0930", 30_000_00, 36, "0.13", quota_count=60, elapsed_months=28, days_until_next_due_date=18),
    GroupSample("1042", 80_000_00, 60, "0.16", quota_count=130, elapsed_months=18, days_until_next_due_date=12),
    GroupSample("1107", 45_000_00, 48, "0.16", quota_count=80, elapsed_months=24, days_until_next_due_date=3),
    GroupSample("2087", 250_000_00, 180, "0.18", quota_count=420, elapsed_months=6, days_until_next_due_date=7),
    GroupSample("3015", 12_000_000_00, 240, "0.20", quota_count=40, elapsed_months=30, days_until_next_due_date=21),
]


def seed_groups() -> None:
    for sample in GROUPS:
        next_due_date = get_today() + relativedelta(days=sample.days_until_next_due_date)
        group = Group(
            code=sample.code,
            credit_value_cents=sample.credit_value_cents,
            term_months=sample.term_months,
            admin_fee_rate=Decimal(sample.admin_fee_rate),
            reserve_fund_rate=Decimal("0.02"),
            # A shorter start month clamps the due day, which brings the next due date forward by up to 3 days.
            start_date=next_due_date - relativedelta(months=sample.elapsed_months),
            status=GroupStatus.ACTIVE,
        )
        create_group(group, sample.quota_count)
