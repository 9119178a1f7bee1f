"""Routes for signing in and out."""

from flask import Response

from cotalume.domain.sessions import InvalidCredentialsError, InvalidSessionError
from cotalume.http.rate_limits import RateLimitedError, get_identifier_key, limiter
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.sessions import RefreshRequestSchema, SessionTokensSchema, SignInRequestSchema
from cotalume.services import sessions
from cotalume.services.tokens import SessionTokens

blueprint = Blueprint("sessions")


def is_unauthorized(response: Response) -> bool:
    return response.status_code == 401


@blueprint.post("/auth/login", access=Access.PUBLIC, errors=[InvalidCredentialsError, RateLimitedError])
@limiter.limit("10 per 15 minutes", key_func=get_identifier_key)
# Mobile carriers put many users behind one address, so only failures count against it.
@limiter.limit("100 per 15 minutes", deduct_when=is_unauthorized)
@blueprint.arguments(SignInRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def sign_in(identifier: str, password: str, device_name: str) -> SessionTokens:
    """Start a session with a CPF or e-mail address and a password."""
    return sessions.sign_in(identifier, password, device_name)


@blueprint.post("/auth/refresh", access=Access.PUBLIC, errors=[InvalidSessionError])
@blueprint.arguments(RefreshRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def refresh_session(refresh_token: str) -> SessionTokens:
    """Exchange a refresh token for new tokens."""
    return sessions.refresh_session(refresh_token)


@blueprint.post("/auth/logout", access=Access.PUBLIC, errors=[InvalidSessionError])
@blueprint.arguments(RefreshRequestSchema, as_kwargs=True)
@blueprint.response(204)
def sign_out(refresh_token: str) -> None:
    """Revoke the refresh token's session."""
    sessions.sign_out(refresh_token)
