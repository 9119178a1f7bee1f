"""Cancelled direct debits, which are listed until the back office has stopped them at the bank."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.preferences import DebitCancellation, PaymentPreferences
from cotalume.database.quotas import Quota
from cotalume.domain.events import Topic
from cotalume.domain.preferences import OPEN_DEBIT_STATUSES, DebitCancellationNotFoundError, DebitStatus
from cotalume.services.events import publish_invalidation


def cancel_debit(preferences: PaymentPreferences) -> None:
    """A requested debit may already be at the bank; a refused one has nothing to stop."""
    if preferences.debit_status in OPEN_DEBIT_STATUSES:
        cancellation = DebitCancellation(
            id=preferences.debit_request_id, contract_id=preferences.contract_id, bank_account=preferences.bank_account
        )
        db.session.add(cancellation)
    preferences.set_debit_status(DebitStatus.NONE)


def cancel_contract_debit(contract: Contract) -> None:
    preferences = db.session.get(PaymentPreferences, contract.id)
    if preferences is not None and preferences.debit_status in OPEN_DEBIT_STATUSES:
        cancel_debit(preferences)
        publish_invalidation([contract.approved_member.id], [Topic.PREFERENCES])


def list_cancellations() -> list[DebitCancellation]:
    contract_loader = joinedload(DebitCancellation.contract)
    query = select(DebitCancellation).options(
        contract_loader.joinedload(Contract.member), contract_loader.joinedload(Contract.quota).joinedload(Quota.group)
    )
    return list(db.session.scalars(query.order_by(DebitCancellation.created_at)))


def record_debit_stop(request_id: UUID) -> Quota:
    cancellation = db.session.get(DebitCancellation, request_id, with_for_update=True)
    if cancellation is None:
        raise DebitCancellationNotFoundError(request_id=request_id)
    quota = cancellation.contract.quota
    db.session.delete(cancellation)
    db.session.commit()
    return quota
