"""Ownership scopes, locking and creation of contracts."""

from datetime import date
from functools import cache
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, insert, or_, select
from sqlalchemy.orm import contains_eager

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.quotas import Group, Quota
from cotalume.domain.installments import calculate_due_dates, calculate_installment_amounts
from cotalume.domain.quotas import QuotaNotFoundError, QuotaNotSoldError
from cotalume.services.quotas import lock_quotas

MEMBER_SCOPE = Contract.member_id == bindparam("user_id")
SELLER_SCOPE = Contract.seller_id == bindparam("user_id")
# A contract is visible to its member and to the seller who sold it.
VISIBLE_SCOPE = or_(MEMBER_SCOPE, SELLER_SCOPE)


class InstallmentValues(TypedDict):
    contract_id: UUID
    seq: int
    due_date: date
    amount_cents: int


def match_approved_contracts() -> ColumnElement[bool]:
    return and_(Contract.member_id.is_not(None), Contract.voided_at.is_(None))


def select_approved_contracts() -> Select[Contract]:
    """Select the contracts that have a member, joined to their quotas and groups."""
    return (
        select(Contract)
        .join(Contract.quota)
        .join(Quota.group)
        .where(match_approved_contracts())
        .options(contains_eager(Contract.quota).contains_eager(Quota.group))
    )


def list_contracts(scope: ColumnElement[bool]) -> list[Contract]:
    return list(db.session.scalars(select_approved_contracts().where(scope)))


@cache
def select_quota_contract(scope: ColumnElement[bool]) -> Select[Contract]:
    return select_approved_contracts().where(Contract.quota_id == bindparam("quota_id"), scope)


def get_contract(user_id: UUID, quota_id: UUID, scope: ColumnElement[bool]) -> Contract:
    contract = db.session.scalar(select_quota_contract(scope), {"user_id": user_id, "quota_id": quota_id})
    if contract is None:
        raise QuotaNotFoundError(quota=quota_id)
    return contract


def get_member_contract(member_id: UUID, quota_id: UUID) -> Contract:
    return get_contract(member_id, quota_id, MEMBER_SCOPE)


def get_seller_contract(seller_id: UUID, quota_id: UUID) -> Contract:
    return get_contract(seller_id, quota_id, SELLER_SCOPE)


def get_visible_contract(user_id: UUID, quota_id: UUID) -> Contract:
    return get_contract(user_id, quota_id, VISIBLE_SCOPE)


def get_current_contract(quota: Quota) -> Contract:
    contract = db.session.scalar(select(Contract).where(Contract.quota_id == quota.id, Contract.voided_at.is_(None)))
    if contract is None:
        raise QuotaNotSoldError(quota=f"{quota.group.code}/{quota.number}", status=quota.status)
    return contract


def lock_contract(contract: Contract) -> Contract:
    """Lock the contract's quota, then reload what another transaction may have changed before the lock."""
    lock_quotas([contract.quota_id])
    db.session.refresh(contract)
    return contract


def lock_member_contract(member_id: UUID, quota_id: UUID) -> Contract:
    """Lock the quota if the member holds it. Loading the contract afterwards saves the reload of lock_contract."""
    is_held = exists().where(Contract.quota_id == Quota.id, Contract.member_id == member_id)
    db.session.execute(select(Quota.id).where(Quota.id == quota_id, is_held).with_for_update())
    db.session.expire_all()
    return get_member_contract(member_id, quota_id)


def list_unpaid_installments(contract: Contract) -> list[Installment]:
    query = select(Installment).where(Installment.contract_id == contract.id, Installment.paid_at.is_(None))
    return list(db.session.scalars(query.order_by(Installment.seq).execution_options(populate_existing=True)))


def build_installment_values(contract_id: UUID, group: Group, first_due_date: date) -> list[InstallmentValues]:
    due_dates = calculate_due_dates(first_due_date, group.start_date, group.term_months)
    amounts = calculate_installment_amounts(
        group.credit_value_cents, group.admin_fee_rate, group.reserve_fund_rate, group.term_months
    )
    return [
        InstallmentValues(contract_id=contract_id, seq=seq, due_date=due_date, amount_cents=amount_cents)
        for seq, (due_date, amount_cents) in enumerate(zip(due_dates, amounts, strict=True), start=1)
    ]


def add_contract(contract: Contract, first_due_date: date) -> None:
    """Insert contract and its installments in the caller's transaction."""
    contract.oldest_unpaid_due_date = first_due_date
    db.session.add(contract)
    db.session.flush()
    db.session.execute(insert(Installment), build_installment_values(contract.id, contract.quota.group, first_due_date))
