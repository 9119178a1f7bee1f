"""Routes for signing in and out."""

from uuid import UUID

from flask import Response

from cotalume.domain.one_time_codes import CodeAttemptsExceededError, CodeExpiredError, WrongCodeError
from cotalume.domain.sessions import InvalidCredentialsError, InvalidSessionError, SessionNotFoundError
from cotalume.http.authentication import get_current_user_id, get_principal
from cotalume.http.rate_limits import RateLimitedError, get_identifier_key, limiter
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.sessions import (
    CodeRequestSchema,
    CodeVerificationSchema,
    RefreshRequestSchema,
    SessionListSchema,
    SessionTokensSchema,
    SignInRequestSchema,
)
from cotalume.services import one_time_codes, sessions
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


@blueprint.post("/auth/code", access=Access.PUBLIC, errors=[RateLimitedError])
# Each code allows new guesses, so the daily limit bounds a brute-force search.
@limiter.limit("5 per hour; 10 per day", key_func=get_identifier_key)
@limiter.limit("100 per 15 minutes")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(identifier: str) -> None:
    """E-mail a one-time code. The response is the same whether or not the identifier has an account."""
    one_time_codes.request_code(identifier)


@blueprint.post(
    "/auth/verify",
    access=Access.PUBLIC,
    errors=[WrongCodeError, CodeExpiredError, CodeAttemptsExceededError, RateLimitedError],
)
@limiter.limit("100 per 15 minutes", deduct_when=is_unauthorized)
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def verify_code(identifier: str, code: str, device_name: str) -> SessionTokens:
    """Start a session with the latest code requested for the same identifier."""
    return one_time_codes.verify_code(identifier, code, device_name)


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


@blueprint.get("/me/sessions")
@blueprint.response(200, SessionListSchema)
def list_sessions() -> dict[str, object]:
    """List the user's signed-in devices, most recently active first."""
    return {"current_session_id": get_principal().session_id, "sessions": sessions.list_sessions(get_current_user_id())}


@blueprint.delete("/me/sessions/<uuid:session_id>", errors=[SessionNotFoundError])
@blueprint.response(204)
def revoke_session(session_id: UUID) -> None:
    """Sign one of the user's devices out."""
    sessions.revoke_session(get_current_user_id(), session_id)
