"""Reading a member's statement."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ScalarSelect, case, func, select
from sqlalchemy.orm import joinedload

from cotalume.config import get_settings
from cotalume.database.assemblies import Assembly, match_upcoming_assemblies
from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.payments import Payment, PaymentException
from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.installments import get_installment_status
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slips import LineItem, build_line_item
from cotalume.domain.statement import (
    AccountPosition,
    BalanceHistory,
    DatedAmount,
    QuotaStatement,
    StatementInstallment,
    calculate_account_position,
    calculate_balance_history,
    sort_quotas,
)
from cotalume.pdf.statement import StatementDocument, render_statement_pdf
from cotalume.services.contracts import get_visible_contract, list_contracts
from cotalume.services.threads import run_in_thread


@dataclass(frozen=True)
class Statement:
    today: date
    position: AccountPosition
    quotas: list[QuotaStatement]
    next_assembly: Assembly | None


@dataclass(frozen=True)
class ContractTotals:
    outstanding_balance_cents: int
    paid_count: int
    bid_credit_cents: int
    payment_under_review_cents: int
    next_due_date: date | None
    end_date: date


def select_payment_under_review() -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.sum(PaymentException.unapplied_cents), 0))
        .join(PaymentException.payment)
        .where(Payment.contract_id == Installment.contract_id, PaymentException.resolution.is_(None))
        .scalar_subquery()
    )


def fetch_contract_totals(contract_ids: list[UUID], today: date) -> dict[UUID, ContractTotals]:
    is_unpaid = Installment.paid_at.is_(None)
    rows = db.session.execute(
        select(
            Installment.contract_id,
            func.sum(case((is_unpaid, Installment.amount_cents), else_=0)).label("outstanding_balance_cents"),
            func.count(Installment.paid_at).label("paid_count"),
            func.sum(Installment.bid_credit_cents).label("bid_credit_cents"),
            select_payment_under_review().label("payment_under_review_cents"),
            func.min(case((is_unpaid & (Installment.due_date >= today), Installment.due_date))).label("next_due_date"),
            func.max(case((is_unpaid, Installment.due_date))).label("last_due_date"),
            func.max(Installment.paid_at).label("last_paid_at"),
        )
        .where(Installment.contract_id.in_(contract_ids))
        .group_by(Installment.contract_id)
    )
    # MySQL returns SUM() as DECIMAL.
    return {
        row.contract_id: ContractTotals(
            outstanding_balance_cents=int(row.outstanding_balance_cents),
            paid_count=row.paid_count,
            bid_credit_cents=int(row.bid_credit_cents),
            payment_under_review_cents=int(row.payment_under_review_cents),
            next_due_date=row.next_due_date,
            end_date=row.last_due_date or row.last_paid_at,
        )
        for row in rows
    }


def fetch_unpaid_items(contract_ids: list[UUID], max_due_date: date, today: date) -> dict[UUID, list[LineItem]]:
    installments = db.session.scalars(
        select(Installment)
        .where(
            Installment.contract_id.in_(contract_ids),
            Installment.paid_at.is_(None),
            Installment.due_date <= max_due_date,
        )
        .order_by(Installment.contract_id, Installment.seq)
    )
    items_by_contract: dict[UUID, list[LineItem]] = defaultdict(list)
    for installment in installments:
        items_by_contract[installment.contract_id].append(build_line_item(installment, today))
    return items_by_contract


def build_quota_statement(contract: Contract, totals: ContractTotals, unpaid_items: list[LineItem]) -> QuotaStatement:
    quota = contract.quota
    return QuotaStatement(
        id=quota.id,
        group_id=quota.group_id,
        group_code=quota.group.code,
        number=quota.number,
        status=quota.status,
        contemplated_at=quota.contemplated_at,
        plan=quota.group.plan,
        outstanding_balance_cents=totals.outstanding_balance_cents,
        paid_count=totals.paid_count,
        bid_credit_cents=totals.bid_credit_cents,
        end_date=totals.end_date,
        overdue_items=[item for item in unpaid_items if item.days_overdue],
        next_installment=next((item for item in unpaid_items if not item.days_overdue), None),
        payment_under_review_cents=totals.payment_under_review_cents,
    )


def build_quota_statements(contracts: list[Contract], today: date) -> list[QuotaStatement]:
    """Return one statement per contract, in the same order, with two queries for any number of contracts."""
    totals_by_contract = fetch_contract_totals([contract.id for contract in contracts], today)
    max_due_date = max((totals.next_due_date or today for totals in totals_by_contract.values()), default=today)
    charged_contract_ids = [contract.id for contract in contracts if not contract.has_ended]
    items_by_contract = fetch_unpaid_items(charged_contract_ids, max_due_date, today)
    return [
        build_quota_statement(contract, totals_by_contract[contract.id], items_by_contract[contract.id])
        for contract in contracts
    ]


def find_next_assembly(quotas: list[QuotaStatement]) -> Assembly | None:
    group_ids = {quota.group_id for quota in quotas if quota.status != QuotaStatus.CANCELLED}
    return db.session.scalar(
        select(Assembly)
        .where(Assembly.group_id.in_(group_ids), match_upcoming_assemblies())
        .options(joinedload(Assembly.group))
        .order_by(Assembly.date)
        .limit(1)
    )


def build_statement(contracts: list[Contract]) -> Statement:
    today = get_today()
    quotas = sort_quotas(build_quota_statements(contracts, today))
    return Statement(today, calculate_account_position(quotas), quotas, find_next_assembly(quotas))


def get_member_statement(member_id: UUID) -> Statement:
    return build_statement(list_contracts(Contract.member_id == member_id))


def fetch_installments(contract: Contract, today: date) -> list[StatementInstallment]:
    rows = db.session.execute(
        select(
            Installment.id,
            Installment.seq,
            Installment.due_date,
            Installment.amount_cents,
            Installment.paid_at,
            Installment.is_anticipated,
        )
        .where(Installment.contract_id == contract.id)
        .order_by(Installment.seq)
    )
    installments = [
        StatementInstallment(
            id, seq, due_date, amount_cents, paid_at, get_installment_status(due_date, paid_at, is_anticipated, today)
        )
        for id, seq, due_date, amount_cents, paid_at, is_anticipated in rows
    ]
    # A cancelled quota's unpaid installments are no longer charged.
    return [installment for installment in installments if installment.paid_at] if contract.has_ended else installments


def list_installments(user_id: UUID, quota_id: UUID) -> list[StatementInstallment]:
    return fetch_installments(get_visible_contract(user_id, quota_id), get_today())


def get_balance_history(user_id: UUID, quota_id: UUID) -> BalanceHistory:
    contract = get_visible_contract(user_id, quota_id)
    paid: list[DatedAmount] = []
    unpaid: list[DatedAmount] = []
    for installment in db.session.scalars(select(Installment).where(Installment.contract_id == contract.id)):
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
    [quota] = build_quota_statements([contract], today)
    document = StatementDocument(
        administrator=get_settings().administrator,
        member_name=contract.approved_member.name,
        member_cpf=contract.approved_member.cpf,
        quota=quota,
        installments=fetch_installments(contract, today),
        issued_at=get_current_time(),
    )
    return run_in_thread(render_statement_pdf, document)
