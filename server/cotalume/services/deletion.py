"""Requesting and completing the deletion of a user's data."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import joinedload

from cotalume.database.base import db
from cotalume.database.contracts import Contract, match_ended_contracts
from cotalume.database.deletion import DeletionRequest
from cotalume.database.details import ProfileChange
from cotalume.database.preferences import PaymentPreferences
from cotalume.database.quotas import Quota
from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.deletion import DeletionAlreadyCompletedError, DeletionRequestNotFoundError, DeletionStatus
from cotalume.domain.events import Topic
from cotalume.mail.deletion import build_deletion_receipt_content
from cotalume.services.contracts import list_contracts
from cotalume.services.debit_cancellations import cancel_contract_debit
from cotalume.services.emails import erase_user_emails, queue_email
from cotalume.services.events import publish_invalidation
from cotalume.services.preferences import is_direct_debit_active
from cotalume.services.quotas import lock_quotas
from cotalume.services.sessions import lock_session_user, mark_sessions_revoked
from cotalume.services.users import lock_user


@dataclass(frozen=True)
class DeletionResult:
    request: DeletionRequest
    is_address_retained: bool
    quotas_with_active_debit: Sequence[Quota]


def find_open_request(user_id: UUID) -> DeletionRequest | None:
    return db.session.scalar(select(DeletionRequest).filter_by(user_id=user_id, status=DeletionStatus.RECEIVED))


def request_deletion(session: AuthSession) -> DeletionRequest:
    """Return the user's open request, creating it if there is none."""
    user = lock_session_user(session)
    request = find_open_request(user.id)
    if request is None:
        request = DeletionRequest(user=user)
        db.session.add(request)
        db.session.flush()
        assert user.email is not None, "a signed-in user has an e-mail address"
        content = build_deletion_receipt_content(user.name, request.protocol_number, request.created_at)
        queue_email(user.email, content, recipient_cpf=user.cpf)
        publish_invalidation([user.id], [Topic.DELETION])
    db.session.commit()
    return request


def list_requests(status: DeletionStatus) -> Sequence[DeletionRequest]:
    query = select(DeletionRequest).where(DeletionRequest.status == status).order_by(DeletionRequest.created_at)
    return db.session.scalars(query.options(joinedload(DeletionRequest.user))).all()


def get_open_request(request_id: UUID) -> DeletionRequest:
    request = db.session.get(DeletionRequest, request_id, populate_existing=True)
    if request is None:
        raise DeletionRequestNotFoundError(request_id=request_id)
    if request.status == DeletionStatus.DONE:
        raise DeletionAlreadyCompletedError(request_id=request_id)
    return request


def match_users_with_debt() -> ColumnElement[bool]:
    return (
        select(Contract.id)
        .join(Contract.quota)
        .where(Contract.member_id == User.id, Contract.oldest_unpaid_due_date.is_not(None))
        .where(~match_ended_contracts())
        .exists()
    )


def erase_user_data(user: User, contracts: Sequence[Contract]) -> None:
    contract_ids = [contract.id for contract in contracts]
    db.session.execute(delete(PaymentPreferences).where(PaymentPreferences.contract_id.in_(contract_ids)))
    db.session.execute(delete(ProfileChange).where(ProfileChange.user_id == user.id))
    erase_user_emails(user.cpf)
    mark_sessions_revoked(user.id)
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    if db.session.scalar(select(User.id).where(User.id == user.id, match_users_with_debt())) is None:
        user.address = None
    user.email = None
    user.phone = None
    user.marital_status = None
    user.password_hash = None
    user.biometric_enabled = False
    user.erased_at = get_current_time()


def complete_deletion(request_id: UUID) -> DeletionResult:
    user_id = get_open_request(request_id).user_id
    contracts = list_contracts(Contract.member_id == user_id)
    lock_quotas([contract.quota_id for contract in contracts])
    user = lock_user(user_id)
    # Another operator may have completed the request before the locks were granted.
    request = get_open_request(request_id)

    quotas_with_active_debit = [contract.quota for contract in contracts if is_direct_debit_active(contract)]
    for contract in contracts:
        cancel_contract_debit(contract)
    erase_user_data(user, contracts)
    request.status = DeletionStatus.DONE
    publish_invalidation([contract.seller_id for contract in contracts if contract.seller_id], [Topic.PORTFOLIO])
    db.session.commit()
    return DeletionResult(request, user.address is not None, quotas_with_active_debit)


def erase_retained_addresses() -> None:
    """Erase the postal address of each erased user who no longer owes money."""
    query = select(User).join(User.address).where(User.erased_at.is_not(None), ~match_users_with_debt())
    for user in db.session.scalars(query.with_for_update(skip_locked=True)).all():
        user.address = None
    db.session.commit()
