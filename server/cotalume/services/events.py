"""Live updates. An event names what to fetch again and carries no data."""

from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.emails import OutgoingEmail
from cotalume.database.hooks import run_after_commit
from cotalume.database.sales import Sale
from cotalume.database.sessions import AuthSession, match_active_sessions
from cotalume.database.slips import Slip
from cotalume.domain.events import Topic
from cotalume.domain.slips import SlipType
from cotalume.extensions import get_socketio

CONTRACT_TOPICS = (Topic.STATEMENT, Topic.SLIPS, Topic.BIDS, Topic.REMINDERS, Topic.PORTFOLIO)


def get_room_name(session_id: UUID) -> str:
    return f"session:{session_id}"


@cache
def select_active_session_ids() -> Select[UUID]:
    return select(AuthSession.id).where(AuthSession.user_id.in_(bindparam("user_ids")), match_active_sessions())


def publish_invalidation(user_ids: Iterable[UUID], topics: Iterable[Topic]) -> None:
    """Notify the devices of user_ids after the commit.

    A user has one room per active session, so a revoked session receives nothing even if its socket stays open.
    """
    session_ids = db.session.scalars(select_active_session_ids(), {"user_ids": list(set(user_ids))})
    rooms = [get_room_name(session_id) for session_id in session_ids]
    if rooms:
        payload = {"topics": list(topics)}
        run_after_commit(lambda: get_socketio().emit("invalidate", payload, to=rooms))


def publish_contract_change(*contracts: Contract) -> None:
    user_ids = [user_id for contract in contracts for user_id in (contract.member_id, contract.seller_id) if user_id]
    publish_invalidation(user_ids, CONTRACT_TOPICS)


def publish_slip_change(*slips: Slip) -> None:
    """A sale shows its seller the status of its first slips."""
    publish_contract_change(*(slip.contract for slip in slips))
    if seller_ids := [slip.contract.seller_id for slip in slips if slip.type == SlipType.FIRST]:
        publish_invalidation(filter(None, seller_ids), [Topic.SALES])


def publish_email_change(email: OutgoingEmail) -> None:
    """A sale shows its seller the delivery status of its e-mail."""
    if seller_ids := db.session.scalars(select(Sale.seller_id).where(Sale.email_id == email.id)).all():
        publish_invalidation(seller_ids, [Topic.SALES])
