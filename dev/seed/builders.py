"""Building blocks of the sample data."""

from datetime import date, datetime, time, timedelta

import time_machine
from dateutil.relativedelta import relativedelta

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.users import Address, User
from cotalume.domain.clock import BUSINESS_TIME_ZONE, get_current_time, get_day_start, get_today
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.users import MaritalStatus
from cotalume.services.contracts import add_contract, list_contracts, list_unpaid_installments
from cotalume.services.quotas import get_quota_by_number

ADDRESS = PostalAddress("04022020", "Rua das Acácias", "245", "Apto. 72", "Vila Mariana", "São Paulo", "SP")


def set_clock_date(day: date) -> time_machine.travel:
    """Return a context manager in which the server clock reads the start of day."""
    return time_machine.travel(get_day_start(day).timestamp())


def rewind_clock(offset: timedelta) -> time_machine.travel:
    """Return a context manager in which the server clock is earlier by offset."""
    return time_machine.travel((get_current_time() - offset).timestamp())


def create_member(name: str, cpf: str, email: str) -> User:
    user = User(
        cpf=cpf,
        name=name,
        email=email,
        phone="11933334444",
        marital_status=MaritalStatus.MARRIED,
        is_member=True,
        address=Address(value=ADDRESS),
    )
    db.session.add(user)
    return user


def create_contract(
    member: User, seller: User | None, group_code: str, number: int, overdue_count: int = 0
) -> Contract:
    """Create a contract from the group's start, paid up to today except for the last overdue_count installments."""
    quota = get_quota_by_number(group_code, number)
    quota.status = QuotaStatus.ACTIVE
    created_at = datetime.combine(quota.group.start_date, time(12), BUSINESS_TIME_ZONE)
    contract = Contract(quota=quota, member=member, seller=seller, created_at=created_at)
    add_contract(contract, quota.group.start_date)

    installments = list_unpaid_installments(contract)
    paid_count = sum(installment.due_date < get_today() for installment in installments) - overdue_count
    for installment in installments[:paid_count]:
        installment.paid_at = installment.due_date - timedelta(days=installment.seq % 3)
    contract.oldest_unpaid_due_date = installments[paid_count].due_date
    return contract


def award_quota(contract: Contract, months_ago: int) -> None:
    contract.quota.status = QuotaStatus.CONTEMPLATED
    contract.contemplated_at = get_today() - relativedelta(months=months_ago)


def get_seeded_contract(group_code: str, number: int) -> Contract:
    [contract] = list_contracts(Contract.quota_id == get_quota_by_number(group_code, number).id)
    return contract
