"""A member requests a change of registration details, and the back office decides it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import joinedload

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.details import ProfileChange
from cotalume.database.sessions import AuthSession
from cotalume.database.users import Address, User
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.details import (
    DECISION_DISPLAY_PERIOD,
    ContactDetails,
    DetailsUnchangedError,
    ProfileChangeNotFoundError,
    ProfileChangeStatus,
)
from cotalume.domain.events import Topic
from cotalume.domain.passwords import WrongPasswordError
from cotalume.services.contracts import list_contracts
from cotalume.services.events import publish_invalidation
from cotalume.services.password_hashes import verify_password
from cotalume.services.preferences import replace_slip_email
from cotalume.services.sessions import lock_session_user
from cotalume.services.users import lock_user

IS_PENDING = ProfileChange.status == ProfileChangeStatus.PENDING
# A new e-mail address also redirects digital slips.
DECISION_TOPICS = (Topic.DETAILS, Topic.PREFERENCES, Topic.USERS)


@dataclass(frozen=True)
class MemberDetails:
    user: User
    latest_change: ProfileChange | None

    @property
    def phone(self) -> str:
        """An erased account that the back office restored has only an e-mail address."""
        return self.user.phone or ""

    @property
    def address(self) -> PostalAddress | None:
        return self.user.address.value if self.user.address else None


def get_details(user: User) -> MemberDetails:
    is_recently_decided = ProfileChange.decided_at >= get_current_time() - DECISION_DISPLAY_PERIOD
    latest_change = db.session.scalar(
        select(ProfileChange)
        .where(ProfileChange.user_id == user.id, or_(IS_PENDING, is_recently_decided))
        .order_by(IS_PENDING.desc(), ProfileChange.created_at.desc())
        .limit(1)
    )
    return MemberDetails(user, latest_change)


def has_details(user: User, details: ContactDetails) -> bool:
    registered_values = (user.email, user.phone, user.marital_status, user.address and user.address.value)
    return registered_values == (details.email, details.phone, details.marital_status, details.address)


def delete_pending_change(user: User) -> None:
    db.session.execute(delete(ProfileChange).where(ProfileChange.user_id == user.id, IS_PENDING))
    publish_invalidation([user.id], [Topic.DETAILS])


def request_change(session: AuthSession, details: ContactDetails, password: str | None) -> MemberDetails:
    """A replacement gets a new id, so the back office never applies values that it has not seen."""
    user = lock_session_user(session)
    if has_details(user, details):
        raise DetailsUnchangedError
    if details.email != user.email and not (password and verify_password(password, user.password_hash)):
        raise WrongPasswordError

    delete_pending_change(user)
    change = ProfileChange(user=user, payload=details)
    db.session.add(change)
    db.session.commit()
    return MemberDetails(user, change)


def cancel_change(user_id: UUID) -> MemberDetails:
    user = lock_user(user_id)
    delete_pending_change(user)
    db.session.commit()
    return get_details(user)


def list_pending_changes() -> list[ProfileChange]:
    query = select(ProfileChange).where(IS_PENDING).order_by(ProfileChange.created_at)
    return list(db.session.scalars(query.options(joinedload(ProfileChange.user).joinedload(User.address))))


def get_pending_change(change_id: UUID) -> ProfileChange:
    change = db.session.scalar(select(ProfileChange).where(ProfileChange.id == change_id, IS_PENDING))
    if change is None:
        raise ProfileChangeNotFoundError(change_id=change_id)
    return change


def lock_pending_change(change_id: UUID) -> ProfileChange:
    """Lock the change's user, then verify that the change is still pending."""
    lock_user(get_pending_change(change_id).user_id)
    return get_pending_change(change_id)


def record_decision(change: ProfileChange, status: ProfileChangeStatus) -> None:
    change.status = status
    change.decided_at = get_current_time()
    publish_invalidation([change.user_id], DECISION_TOPICS)


def apply_change(change_id: UUID) -> ProfileChange:
    change = lock_pending_change(change_id)
    user, details = change.user, change.payload
    replace_slip_email(user, details.email)
    user.set_contact(details.email, details.phone)
    user.marital_status = details.marital_status
    user.address = Address(value=details.address)
    record_decision(change, ProfileChangeStatus.APPLIED)
    contracts = list_contracts(Contract.member_id == user.id)
    publish_invalidation([contract.seller_id for contract in contracts if contract.seller_id], [Topic.PORTFOLIO])
    db.session.commit()
    return change


def reject_change(change_id: UUID, reason: str) -> ProfileChange:
    change = lock_pending_change(change_id)
    change.reject_reason = reason
    record_decision(change, ProfileChangeStatus.REJECTED)
    db.session.commit()
    return change
