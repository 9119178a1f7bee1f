"""Password rules."""

from datetime import timedelta

from cotalume.domain.errors import ForbiddenError

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
# For this long after a sign-in by one-time code, that session can set a password without the current one.
PASSWORD_RESET_WINDOW = timedelta(minutes=15)


class WrongPasswordError(ForbiddenError):
    code = "wrong_password"
    message_template = "the password does not match the signed-in user's"


class CurrentPasswordRequiredError(ForbiddenError):
    code = "current_password_required"
    message_template = "current_password is required unless the session has just started with a one-time code"
