"""Routes for the signed-in user."""

from cotalume.database.users import User
from cotalume.domain.passwords import CurrentPasswordRequiredError, WrongPasswordError
from cotalume.http.authentication import get_current_session, get_current_user, get_principal
from cotalume.http.rate_limits import RateLimitedError, limiter
from cotalume.http.routing import Blueprint
from cotalume.http.schemas.users import PasswordChangeSchema, UserSchema, UserUpdateSchema
from cotalume.services import passwords, users

blueprint = Blueprint("users")


def get_session_key() -> str:
    return str(get_principal().session_id)


@blueprint.get("/me")
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the signed-in user."""
    return get_current_user()


@blueprint.patch("/me")
@blueprint.arguments(UserUpdateSchema, as_kwargs=True)
@blueprint.response(204)
def update_user(biometric_enabled: bool) -> None:
    """Record the user's latest choice of biometric unlock. Each device enforces its own."""
    users.set_biometric_enabled(get_current_user(), biometric_enabled)


@blueprint.put("/me/password", errors=[WrongPasswordError, CurrentPasswordRequiredError, RateLimitedError])
# A limit per user would let a stolen session block the password change that revokes it.
@limiter.limit("5 per 15 minutes", key_func=get_session_key)
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def set_password(new_password: str, current_password: str | None) -> None:
    """Set the password and revoke the other sessions.

    currentPassword can be omitted by a user who has no password, and for 15 minutes after a sign-in by code.
    """
    passwords.set_password(get_current_session(), new_password, current_password)
