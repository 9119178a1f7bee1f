"""Starting, refreshing, listing and revoking sessions.

Sessions start and credentials change under the user's row lock, so a sign-in cannot outlive a concurrent reset.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from cotalume.database.base import db
from cotalume.database.pool import release_connection
from cotalume.database.sessions import AuthSession, match_active_sessions
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.events import Topic
from cotalume.domain.sessions import InvalidCredentialsError, InvalidSessionError, SessionNotFoundError
from cotalume.services.events import publish_invalidation
from cotalume.services.password_hashes import verify_password
from cotalume.services.tokens import SessionTokens, create_tokens, decode_claims
from cotalume.services.users import find_credentials, lock_user


def add_session(session: AuthSession) -> SessionTokens:
    db.session.add(session)
    db.session.flush()
    publish_invalidation([session.user_id], [Topic.SESSIONS])
    return create_tokens(session, generation=1)


def mark_sessions_revoked(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the user's sessions that match conditions.

    The event is published first, so that it is their last one: it makes their apps refetch the user and get a 401.
    """
    publish_invalidation([user_id], [Topic.SESSIONS, Topic.USERS])
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user_id, match_active_sessions(), *conditions)
        .values(revoked_at=get_current_time())
    )


def lock_session_user(session: AuthSession) -> User:
    """Lock the user, then check that the session was not revoked while waiting for the lock."""
    user = lock_user(session.user_id)
    if db.session.scalar(select(AuthSession.id).where(AuthSession.id == session.id, match_active_sessions())) is None:
        raise InvalidSessionError
    return user


def sign_in(identifier: str, password: str, device_name: str) -> SessionTokens:
    credentials = find_credentials(identifier)
    release_connection()
    is_password_valid = verify_password(password, credentials.password_hash if credentials else None)
    if credentials is None or not is_password_valid:
        raise InvalidCredentialsError

    user = lock_user(credentials.user_id)
    if user.password_hash != credentials.password_hash:
        raise InvalidCredentialsError
    tokens = add_session(AuthSession(user=user, device_name=device_name))
    db.session.commit()
    return tokens


def refresh_session(refresh_token: str) -> SessionTokens:
    """Exchange generation N for N + 1.

    N may be presented again, because its response can be lost. An older one proves that the token was copied.
    """
    claims = decode_claims(refresh_token, "refresh")
    session = db.session.scalar(
        select(AuthSession).where(AuthSession.id == claims.session_id, match_active_sessions()).with_for_update()
    )
    if session is None:
        raise InvalidSessionError

    if claims.generation < session.highest_presented_generation:
        mark_sessions_revoked(session.user_id, AuthSession.id == session.id)
        db.session.commit()
        raise InvalidSessionError

    session.highest_presented_generation = claims.generation
    session.refreshed_at = get_current_time()
    db.session.commit()
    return create_tokens(session, claims.generation + 1)


def sign_out(refresh_token: str) -> None:
    claims = decode_claims(refresh_token, "refresh")
    session = db.session.scalar(select(AuthSession).where(AuthSession.id == claims.session_id, match_active_sessions()))
    if session is not None:
        mark_sessions_revoked(session.user_id, AuthSession.id == session.id)
        db.session.commit()


def list_sessions(user_id: UUID) -> Sequence[AuthSession]:
    query = select(AuthSession).where(AuthSession.user_id == user_id, match_active_sessions())
    return db.session.scalars(query.order_by(AuthSession.refreshed_at.desc())).all()


def revoke_session(user_id: UUID, session_id: UUID) -> None:
    if db.session.scalar(select(AuthSession.id).filter_by(id=session_id, user_id=user_id)) is None:
        raise SessionNotFoundError(session_id=session_id)
    mark_sessions_revoked(user_id, AuthSession.id == session_id)
    db.session.commit()
