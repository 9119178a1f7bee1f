from datetime import date
from decimal import Decimal

import factory

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.domain.quotas import GroupStatus, QuotaStatus
from cotalume.services.contracts import add_contract, list_unpaid_installments
from tests.factories.base import ModelFactory
from tests.factories.users import MemberFactory


class GroupFactory(ModelFactory):
    """R$ 100.000,00 at 18% over 60 months: 59 × 1.966,67 and 1.966,47. Installment 19 is due on 2027-01-20."""

    class Meta:
        model = Group

    code = factory.Sequence(lambda index: f"G{index}")
    credit_value_cents = 100_000_00
    term_months = 60
    admin_fee_rate = Decimal("0.16")
    reserve_fund_rate = Decimal("0.02")
    start_date = date(2025, 7, 20)
    status = GroupStatus.ACTIVE


class QuotaFactory(ModelFactory):
    class Meta:
        model = Quota

    group = factory.SubFactory(GroupFactory)
    number = factory.Sequence(lambda index: index + 1)


def create_contract(member=None, seller=None, paid_count=18, contemplated_at=None, **quota_attributes):
    """By default an active quota that is 30% paid and up to date."""
    quota = QuotaFactory(**{"status": QuotaStatus.ACTIVE, **quota_attributes})
    contract = Contract(quota=quota, member=member or MemberFactory(), seller=seller, contemplated_at=contemplated_at)
    add_contract(contract, quota.group.start_date)
    installments = list_unpaid_installments(contract)
    for installment in installments[:paid_count]:
        installment.paid_at = installment.due_date
    contract.oldest_unpaid_due_date = installments[paid_count].due_date
    db.session.commit()
    return contract


def create_overdue_contract(member=None, seller=None, **quota_attributes):
    """Installments 5 and 6 of 180, of R$ 1.666,67 each, are 54 and 24 days overdue."""
    group = GroupFactory(
        credit_value_cents=250_000_00, term_months=180, admin_fee_rate=Decimal("0.18"), start_date=date(2026, 7, 15)
    )
    return create_contract(member, seller, paid_count=4, group=group, **quota_attributes)
