"""The JWTs of a session."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.sessions import ACCESS_TOKEN_LIFETIME, SESSION_LIFETIME, InvalidSessionError


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    generation: int


def create_tokens(session: AuthSession, generation: int) -> SessionTokens:
    subject = str(session.user_id)
    claims = {"sid": str(session.id), "generation": generation}
    return SessionTokens(
        access_token=create_access_token(subject, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(subject, additional_claims=claims, expires_delta=SESSION_LIFETIME),
        user=session.user,
    )


def decode_claims(token: str, token_type: Literal["access", "refresh"]) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise InvalidSessionError from error
    if claims["type"] != token_type:
        raise InvalidSessionError
    return TokenClaims(UUID(claims["sid"]), claims["generation"])
