"""Signing in, refreshing and signing out."""

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from cotalume.database.base import db
from cotalume.database.sessions import AuthSession, match_active_sessions
from cotalume.domain.clock import get_current_time
from cotalume.domain.sessions import InvalidCredentialsError, InvalidSessionError
from cotalume.services.password_hashes import verify_password
from cotalume.services.tokens import SessionTokens, create_tokens, decode_claims
from cotalume.services.users import find_user_by_identifier


def sign_in(identifier: str, password: str, device_name: str) -> SessionTokens:
    user = find_user_by_identifier(identifier)
    is_password_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise InvalidCredentialsError

    session = AuthSession(user=user, device_name=device_name)
    db.session.add(session)
    db.session.commit()
    return create_tokens(session, generation=1)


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
        session.revoked_at = get_current_time()
        db.session.commit()
        raise InvalidSessionError

    session.highest_presented_generation = claims.generation
    session.refreshed_at = get_current_time()
    db.session.commit()
    return create_tokens(session, claims.generation + 1)


def sign_out(refresh_token: str) -> None:
    claims = decode_claims(refresh_token, "refresh")
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == claims.session_id, match_active_sessions())
        .values(revoked_at=get_current_time())
    )
    db.session.commit()


def authenticate_token(access_token: str) -> AuthSession:
    claims = decode_claims(access_token, "access")
    session = db.session.scalar(
        select(AuthSession)
        .where(AuthSession.id == claims.session_id, match_active_sessions())
        .options(joinedload(AuthSession.user))
    )
    if session is None:
        raise InvalidSessionError
    return session
