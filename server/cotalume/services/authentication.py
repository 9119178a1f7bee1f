"""Identifies the caller of a request. The session's row is read every time, so a revocation is immediate."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cotalume.database.base import db
from cotalume.database.sessions import AuthSession, match_active_sessions
from cotalume.database.users import User
from cotalume.domain.sessions import InvalidSessionError
from cotalume.domain.users import Role, list_roles
from cotalume.services.tokens import decode_claims


@dataclass(frozen=True)
class Principal:
    session_id: UUID
    user_id: UUID
    roles: list[Role]


@cache
def select_session_user() -> Select[UUID, bool, str | None]:
    return (
        select(User.id, User.is_member, User.seller_code)
        .join_from(AuthSession, User)
        .where(AuthSession.id == bindparam("session_id"), match_active_sessions())
    )


def authenticate_token(access_token: str) -> Principal:
    session_id = decode_claims(access_token, "access").session_id
    row = db.session.connection().execute(select_session_user(), {"session_id": session_id}).first()
    if row is None:
        raise InvalidSessionError
    user_id, is_member, seller_code = row
    return Principal(session_id, user_id, list_roles(is_member, seller_code))


def load_user(principal: Principal) -> User:
    return db.session.get_one(User, principal.user_id)


def load_session(principal: Principal) -> AuthSession:
    """A completed deletion request can remove the row after the authentication."""
    session = db.session.get(AuthSession, principal.session_id)
    if session is None:
        raise InvalidSessionError
    return session
