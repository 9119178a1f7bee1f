"""The JWTs of a session."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.sessions import ACCESS_TOKEN_LIFETIME, SESSION_LIFETIME, InvalidSessionError

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


@dataclass(frozen=True)
class TokenClaims:
    type: TokenType
    session_id: UUID
    generation: int
    expires_at: datetime


def create_tokens(session: AuthSession, generation: int) -> SessionTokens:
    subject = str(session.user_id)
    claims = {"sid": str(session.id), "generation": generation}
    return SessionTokens(
        access_token=create_access_token(subject, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(subject, additional_claims=claims, expires_delta=SESSION_LIFETIME),
        user=session.user,
    )


@lru_cache(maxsize=4096)
def verify_signature(token: str) -> TokenClaims:
    """Cached, because the app sends one token with many requests. decode_claims checks the expiry each time."""
    try:
        claims = decode_token(token, allow_expired=True)
    except (PyJWTError, JWTExtendedException) as error:
        raise InvalidSessionError from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(claims["type"], UUID(claims["sid"]), claims["generation"], expires_at)


def decode_claims(token: str, token_type: TokenType) -> TokenClaims:
    claims = verify_signature(token)
    if claims.type != token_type or claims.expires_at <= get_current_time():
        raise InvalidSessionError
    return claims
