"""Reading a contract's installments without loading entities."""

from datetime import date
from functools import cache
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment, match_ended_contracts
from cotalume.database.packed_rows import pack_row, pack_rows
from cotalume.database.quotas import Quota
from cotalume.domain.clock import get_today
from cotalume.domain.installments import UnpaidInstallment, get_installment_status
from cotalume.domain.quotas import QuotaNotFoundError
from cotalume.domain.statement import StatementInstallment
from cotalume.services.contracts import VISIBLE_SCOPE, match_approved_contracts

# id, seq, due_date, amount_cents, paid_at and is_anticipated.
InstallmentRow = tuple[UUID, int, date, int, date | None, bool]

TERMS_COLUMNS = (func.hex(Installment.id), Installment.seq, Installment.due_date, Installment.amount_cents)


def match_charged_installments() -> ColumnElement[bool]:
    """Match the unpaid installments of the enclosing query's contract, unless it has ended."""
    return (Installment.contract_id == Contract.id) & Installment.paid_at.is_(None) & ~match_ended_contracts()


def select_charged_installments() -> Select[list[UnpaidInstallment]]:
    return select(pack_rows(list[UnpaidInstallment], *TERMS_COLUMNS)).where(match_charged_installments())


def select_overdue_installments() -> Select[list[UnpaidInstallment]]:
    return select_charged_installments().where(Installment.due_date < bindparam("today"))


def select_next_installment() -> Select[UnpaidInstallment]:
    return (
        select(pack_row(UnpaidInstallment, *TERMS_COLUMNS))
        .where(match_charged_installments(), Installment.due_date >= bindparam("today"))
        .order_by(Installment.seq)
        .limit(1)
    )


@cache
def select_contract_charges() -> Select[list[UnpaidInstallment]]:
    installments = select_charged_installments().scalar_subquery()
    return select(installments).join_from(Contract, Quota).where(Contract.id == bindparam("contract_id"))


def list_charged_installments(contract: Contract) -> list[UnpaidInstallment]:
    installments = db.session.scalars(select_contract_charges(), {"contract_id": contract.id}).one()
    return sorted(installments, key=attrgetter("seq"))


def select_schedules() -> Select[list[InstallmentRow]]:
    """Select each contract's installments. The unpaid ones of an ended contract are no longer charged."""
    rows = pack_rows(list[InstallmentRow], *TERMS_COLUMNS, Installment.paid_at, Installment.is_anticipated)
    is_listed = Installment.paid_at.is_not(None) | ~match_ended_contracts()
    schedule = select(rows).where(Installment.contract_id == Contract.id, is_listed)
    return select(schedule.scalar_subquery()).join_from(Contract, Quota)


@cache
def select_contract_schedule() -> Select[list[InstallmentRow]]:
    return select_schedules().where(Contract.id == bindparam("contract_id"))


@cache
def select_visible_schedule() -> Select[list[InstallmentRow]]:
    return select_schedules().where(
        Contract.quota_id == bindparam("quota_id"), match_approved_contracts(), VISIBLE_SCOPE
    )


def build_installments(rows: list[InstallmentRow], today: date) -> list[StatementInstallment]:
    installments = [
        StatementInstallment(
            id, seq, due_date, amount_cents, paid_at, get_installment_status(due_date, paid_at, is_anticipated, today)
        )
        for id, seq, due_date, amount_cents, paid_at, is_anticipated in rows
    ]
    return sorted(installments, key=attrgetter("seq"))


def fetch_installments(contract: Contract, today: date) -> list[StatementInstallment]:
    rows = db.session.scalars(select_contract_schedule(), {"contract_id": contract.id}).one()
    return build_installments(rows, today)


def list_installments(user_id: UUID, quota_id: UUID) -> list[StatementInstallment]:
    rows = db.session.connection().scalar(select_visible_schedule(), {"user_id": user_id, "quota_id": quota_id})
    if rows is None:
        raise QuotaNotFoundError(quota=quota_id)
    return build_installments(rows, get_today())
