"""Calculating the reminders of contracts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from cotalume.database.assemblies import Assembly
from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.assemblies import AssemblyStatus, is_awardable
from cotalume.domain.clock import get_business_date, get_current_time, get_today
from cotalume.domain.preferences import DebitStatus
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES
from cotalume.domain.reminders import (
    ASSEMBLY_LEAD_TIME,
    DUE_LEAD_TIME,
    SCHEDULING_PERIOD,
    AssemblyReminder,
    DueReminder,
)
from cotalume.services.contracts import list_contracts


@dataclass(frozen=True)
class MemberReminders:
    due: list[DueReminder]
    assembly: list[AssemblyReminder]


def is_due_by(contract: Contract, max_due_date: date) -> bool:
    due_date = contract.oldest_unpaid_due_date
    return not contract.has_ended and due_date is not None and due_date <= max_due_date


def fetch_due_reminders(contracts: Sequence[Contract], max_fire_at: datetime) -> list[DueReminder]:
    """Return the unexpired reminders that fire up to max_fire_at, earliest first."""
    max_due_date = get_business_date(max_fire_at) + DUE_LEAD_TIME
    quotas_by_contract = {contract.id: contract.quota for contract in contracts if is_due_by(contract, max_due_date)}
    rows = db.session.execute(
        select(Installment, PaymentPreferences.debit_status)
        .outerjoin(PaymentPreferences, PaymentPreferences.contract_id == Installment.contract_id)
        .where(
            Installment.contract_id.in_(quotas_by_contract),
            Installment.paid_at.is_(None),
            Installment.due_date.between(get_today(), max_due_date),
        )
        .order_by(Installment.due_date, Installment.contract_id)
    )
    reminders = [
        DueReminder(
            contract_id=installment.contract_id,
            quota_id=quotas_by_contract[installment.contract_id].id,
            group_code=quotas_by_contract[installment.contract_id].group.code,
            quota_number=quotas_by_contract[installment.contract_id].number,
            installment_id=installment.id,
            seq=installment.seq,
            due_date=installment.due_date,
            amount_cents=installment.amount_cents,
            is_direct_debit_active=debit_status == DebitStatus.ACTIVE,
        )
        for installment, debit_status in rows
    ]
    return [reminder for reminder in reminders if reminder.fire_at <= max_fire_at]


def is_assembly_participant(contract: Contract) -> bool:
    status = contract.quota.status
    return status in PAYABLE_QUOTA_STATUSES or is_awardable(status, contract.contemplated_at)


def fetch_assembly_reminders(contracts: Sequence[Contract], max_fire_at: datetime) -> list[AssemblyReminder]:
    """Return each contract's unexpired reminders that fire up to max_fire_at, earliest first."""
    contracts_by_group: dict[UUID, list[Contract]] = defaultdict(list)
    for contract in contracts:
        if is_assembly_participant(contract):
            contracts_by_group[contract.quota.group_id].append(contract)

    assemblies = db.session.scalars(
        select(Assembly)
        .where(
            Assembly.group_id.in_(contracts_by_group),
            Assembly.status == AssemblyStatus.SCHEDULED,
            Assembly.bid_cutoff > get_current_time(),
            Assembly.bid_cutoff <= max_fire_at + ASSEMBLY_LEAD_TIME,
        )
        .order_by(Assembly.bid_cutoff, Assembly.id)
    )
    return [
        AssemblyReminder(
            contract.id, assembly.id, contract.quota.group.code, assembly.date, assembly.bid_cutoff, assembly.location
        )
        for assembly in assemblies
        for contract in contracts_by_group[assembly.group_id]
    ]


def list_member_reminders(member_id: UUID) -> MemberReminders:
    """A member with several quotas in one group gets one reminder of each assembly."""
    contracts = list_contracts(Contract.member_id == member_id)
    max_fire_at = get_current_time() + SCHEDULING_PERIOD
    assembly_reminders = {reminder.id: reminder for reminder in fetch_assembly_reminders(contracts, max_fire_at)}
    return MemberReminders(fetch_due_reminders(contracts, max_fire_at), list(assembly_reminders.values()))
