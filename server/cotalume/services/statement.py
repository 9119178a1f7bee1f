"""Reading a member's statement."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Select, String, bindparam, case, cast, func, select

from cotalume.config import get_settings
from cotalume.database.assemblies import Assembly, match_upcoming_assemblies
from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment, match_ended_contracts
from cotalume.database.packed_rows import pack_row, pack_rows
from cotalume.database.payments import Payment, PaymentException
from cotalume.database.pool import release_connection
from cotalume.database.quotas import Group, Quota
from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.installments import UnpaidInstallment
from cotalume.domain.plans import build_plan
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slips import build_line_item
from cotalume.domain.statement import (
    AccountPosition,
    BalanceHistory,
    DatedAmount,
    QuotaStatement,
    UpcomingAssembly,
    calculate_account_position,
    calculate_balance_history,
    find_next_assembly,
    sort_quotas,
)
from cotalume.pdf.statement import StatementDocument, render_statement_pdf
from cotalume.services.contracts import get_visible_contract, match_approved_contracts
from cotalume.services.installments import fetch_installments, select_next_installment, select_overdue_installments
from cotalume.services.pdf_rendering import render_pdf


@dataclass(frozen=True)
class Statement:
    today: date
    position: AccountPosition
    quotas: list[QuotaStatement]
    next_assembly: UpcomingAssembly | None


class QuotaRow(NamedTuple):
    id: UUID
    group_id: UUID
    group_code: str
    number: int
    status: QuotaStatus
    contemplated_at: date | None
    payment_under_review_cents: int


class ContractTotals(NamedTuple):
    outstanding_balance_cents: int
    paid_count: int
    bid_credit_cents: int
    end_date: date


class PlanTerms(NamedTuple):
    credit_value_cents: int
    admin_fee_rate: Decimal
    reserve_fund_rate: Decimal
    term_months: int


class BalanceRow(NamedTuple):
    due_date: date
    amount_cents: int
    paid_at: date | None
    bid_credit_cents: int
    bid_credited_at: date | None


StatementQuery = Select[
    QuotaRow, PlanTerms, ContractTotals, list[UnpaidInstallment], UnpaidInstallment, UpcomingAssembly
]


def select_contract_totals() -> Select[ContractTotals]:
    is_unpaid = Installment.paid_at.is_(None)
    totals = pack_row(
        ContractTotals,
        func.sum(case((is_unpaid, Installment.amount_cents), else_=0)),
        func.count(Installment.paid_at),
        func.sum(Installment.bid_credit_cents),
        func.coalesce(func.max(case((is_unpaid, Installment.due_date))), func.max(Installment.paid_at)),
    )
    return select(totals).where(Installment.contract_id == Contract.id)


def select_payment_under_review() -> Select[int]:
    return (
        select(cast(func.coalesce(func.sum(PaymentException.unapplied_cents), 0), BigInteger))
        .join(PaymentException.payment)
        .where(Payment.contract_id == Contract.id, PaymentException.resolution.is_(None))
    )


def select_next_assembly() -> Select[UpcomingAssembly]:
    utc_times = (func.concat(Assembly.date, "Z"), func.concat(Assembly.bid_cutoff, "Z"))
    return (
        select(pack_row(UpcomingAssembly, func.hex(Assembly.id), Group.code, *utc_times))
        .where(Assembly.group_id == Group.id, match_upcoming_assemblies(), ~match_ended_contracts())
        .order_by(Assembly.date)
        .limit(1)
    )


def select_quota_statements() -> StatementQuery:
    quota_columns = (func.hex(Quota.id), func.hex(Group.id), Group.code, Quota.number, Quota.status)
    # A JSON number would pass the rates through a float.
    rates = (cast(Group.admin_fee_rate, String), cast(Group.reserve_fund_rate, String))
    return (
        select(
            pack_row(
                QuotaRow, *quota_columns, Contract.contemplated_at, select_payment_under_review().scalar_subquery()
            ),
            pack_row(PlanTerms, Group.credit_value_cents, *rates, Group.term_months),
            select_contract_totals().scalar_subquery(),
            select_overdue_installments().scalar_subquery(),
            select_next_installment().scalar_subquery(),
            select_next_assembly().scalar_subquery(),
        )
        .join_from(Contract, Quota)
        .join(Quota.group)
    )


@cache
def select_member_quota_statements() -> StatementQuery:
    return select_quota_statements().where(match_approved_contracts(), Contract.member_id == bindparam("member_id"))


@cache
def select_contract_statements() -> StatementQuery:
    return select_quota_statements().where(Contract.id.in_(bindparam("contract_ids")))


def fetch_quota_statements(query: StatementQuery, today: date, **parameters: object) -> list[QuotaStatement]:
    rows = db.session.connection().execute(query, {"today": today, **parameters})
    return sort_quotas(
        QuotaStatement(
            **quota._asdict(),
            **totals._asdict(),
            plan=build_plan(*plan_terms),
            overdue_items=[build_line_item(item, today) for item in sorted(overdue, key=attrgetter("seq"))],
            next_installment=build_line_item(next_installment, today) if next_installment else None,
            next_assembly=next_assembly,
        )
        for quota, plan_terms, totals, overdue, next_installment, next_assembly in rows
    )


def fetch_contract_statements(contracts: list[Contract], today: date) -> list[QuotaStatement]:
    contract_ids = [contract.id for contract in contracts]
    return fetch_quota_statements(select_contract_statements(), today, contract_ids=contract_ids)


def build_statement(quotas: list[QuotaStatement], today: date) -> Statement:
    return Statement(today, calculate_account_position(quotas), quotas, find_next_assembly(quotas))


def get_member_statement(member_id: UUID) -> Statement:
    today = get_today()
    return build_statement(fetch_quota_statements(select_member_quota_statements(), today, member_id=member_id), today)


def get_balance_history(user_id: UUID, quota_id: UUID) -> BalanceHistory:
    contract = get_visible_contract(user_id, quota_id)
    rows = pack_rows(list[BalanceRow], *(getattr(Installment, name) for name in BalanceRow._fields))
    paid: list[DatedAmount] = []
    unpaid: list[DatedAmount] = []
    for installment in db.session.scalars(select(rows).where(Installment.contract_id == contract.id)).one():
        if installment.bid_credited_at is not None:
            paid.append(DatedAmount(installment.bid_credited_at, installment.bid_credit_cents))
        if installment.paid_at is None:
            unpaid.append(DatedAmount(installment.due_date, installment.amount_cents))
        else:
            paid.append(DatedAmount(installment.paid_at, installment.amount_cents))
    return calculate_balance_history(paid, unpaid, get_today())


def get_statement_pdf(user_id: UUID, quota_id: UUID) -> bytes:
    contract = get_visible_contract(user_id, quota_id)
    today = get_today()
    [quota] = fetch_contract_statements([contract], today)
    document = StatementDocument(
        administrator=get_settings().administrator,
        member_name=contract.approved_member.name,
        member_cpf=contract.approved_member.cpf,
        quota=quota,
        installments=fetch_installments(contract, today),
        issued_at=get_current_time(),
    )
    release_connection()
    return render_pdf(render_statement_pdf, document)
