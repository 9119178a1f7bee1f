"""Digital slip and direct debit preferences."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import contains_eager, joinedload

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.preferences import PaymentPreferences
from cotalume.database.quotas import Group, Quota
from cotalume.database.users import User
from cotalume.domain.events import Topic
from cotalume.domain.preferences import (
    OPEN_DEBIT_STATUSES,
    BankAccount,
    DebitRequestNotFoundError,
    DebitStatus,
    DirectDebitExistsError,
    QuotaNotPayableError,
)
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES
from cotalume.services.contracts import lock_contract, lock_member_contract, select_approved_contracts
from cotalume.services.debit_cancellations import cancel_debit
from cotalume.services.events import publish_invalidation


def is_direct_debit_active(contract: Contract) -> bool:
    preferences = db.session.get(PaymentPreferences, contract.id)
    return preferences is not None and preferences.debit_status == DebitStatus.ACTIVE


def build_default_preferences(contract: Contract) -> PaymentPreferences:
    """A contract has no row until its member changes a preference."""
    return PaymentPreferences(contract=contract, digital_slip=False, debit_status=DebitStatus.NONE)


def list_preferences(member_id: UUID) -> list[PaymentPreferences]:
    rows = db.session.execute(
        select_approved_contracts()
        .add_columns(PaymentPreferences)
        .outerjoin(PaymentPreferences, PaymentPreferences.contract_id == Contract.id)
        .where(Contract.member_id == member_id, Quota.status.in_(PAYABLE_QUOTA_STATUSES))
        .options(contains_eager(PaymentPreferences.contract))
        .order_by(Group.code, Quota.number)
    )
    return [preferences or build_default_preferences(contract) for contract, preferences in rows]


def lock_preferences(member_id: UUID, quota_id: UUID) -> PaymentPreferences:
    contract = lock_member_contract(member_id, quota_id)
    if contract.quota.status not in PAYABLE_QUOTA_STATUSES:
        raise QuotaNotPayableError(status=contract.quota.status)
    preferences = db.session.get(PaymentPreferences, contract.id) or build_default_preferences(contract)
    db.session.add(preferences)
    return preferences


def commit_preferences(preferences: PaymentPreferences) -> PaymentPreferences:
    """Slip previews and reminders also say whether direct debit is active."""
    member_id = preferences.contract.approved_member.id
    publish_invalidation([member_id], [Topic.PREFERENCES, Topic.REMINDERS, Topic.SLIPS])
    db.session.commit()
    return preferences


def set_slip_email(member_id: UUID, quota_id: UUID, slip_email: str | None) -> PaymentPreferences:
    """Opt in to digital slips, or out of them when slip_email is None."""
    preferences = lock_preferences(member_id, quota_id)
    preferences.digital_slip = slip_email is not None
    preferences.slip_email = slip_email
    return commit_preferences(preferences)


def replace_slip_email(user: User, email: str) -> None:
    """Redirect to email the digital slips that go to the user's current address."""
    contract_ids = select(Contract.id).where(Contract.member_id == user.id)
    db.session.execute(
        update(PaymentPreferences)
        .where(PaymentPreferences.contract_id.in_(contract_ids), PaymentPreferences.slip_email == user.email)
        .values(slip_email=email)
    )


def request_direct_debit(member_id: UUID, quota_id: UUID, bank_account: BankAccount) -> PaymentPreferences:
    preferences = lock_preferences(member_id, quota_id)
    if preferences.debit_status in OPEN_DEBIT_STATUSES:
        if preferences.bank_account != bank_account:
            raise DirectDebitExistsError(debit_status=preferences.debit_status)
        return preferences

    preferences.debit_request_id = uuid4()
    preferences.bank_account = bank_account
    preferences.set_debit_status(DebitStatus.REQUESTED)
    return commit_preferences(preferences)


def cancel_direct_debit(member_id: UUID, quota_id: UUID) -> PaymentPreferences:
    preferences = lock_preferences(member_id, quota_id)
    if preferences.debit_status != DebitStatus.NONE:
        cancel_debit(preferences)
    return commit_preferences(preferences)


def list_debits(status: DebitStatus) -> list[PaymentPreferences]:
    contract_loader = joinedload(PaymentPreferences.contract)
    query = (
        select(PaymentPreferences)
        .where(PaymentPreferences.debit_status == status)
        .options(
            contract_loader.joinedload(Contract.member),
            contract_loader.joinedload(Contract.quota).joinedload(Quota.group),
        )
        .order_by(PaymentPreferences.debit_changed_at)
    )
    return list(db.session.scalars(query))


def get_debit_request(request_id: UUID) -> PaymentPreferences:
    query = select(PaymentPreferences).filter_by(debit_request_id=request_id, debit_status=DebitStatus.REQUESTED)
    preferences = db.session.scalar(query)
    if preferences is None:
        raise DebitRequestNotFoundError(request_id=request_id)
    return preferences


def lock_debit_request(request_id: UUID) -> PaymentPreferences:
    """Lock the request's quota, then verify that the request still awaits a reply."""
    lock_contract(get_debit_request(request_id).contract)
    return get_debit_request(request_id)


def record_debit_reply(request_id: UUID, status: DebitStatus, refusal_reason: str | None) -> PaymentPreferences:
    preferences = lock_debit_request(request_id)
    preferences.set_debit_status(status, refusal_reason)
    return commit_preferences(preferences)
