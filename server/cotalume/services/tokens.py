"""The JWTs of a session."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

import jwt
from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token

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
        # Flask-JWT-Extended's decode_token parses the token three times, and this runs before every request.
        claims = jwt.decode(token, current_app.config["JWT_SECRET_KEY"], [current_app.config["JWT_ALGORITHM"]])
    except jwt.PyJWTError as error:
        raise InvalidSessionError from error
    if claims["type"] != token_type:
        raise InvalidSessionError
    return TokenClaims(UUID(claims["sid"]), claims["generation"])
