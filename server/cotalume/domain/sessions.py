"""Sign-in and session rules."""

from datetime import timedelta

from cotalume.domain.contacts import parse_cpf, parse_email
from cotalume.domain.errors import NotFoundError, UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Counted from the last refresh. Members open the app about once a month.
SESSION_LIFETIME = timedelta(days=90)
MAX_DEVICE_NAME_LENGTH = 80


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"
    message_template = "identifier and password do not match an account"


class InvalidSessionError(UnauthenticatedError):
    code = "invalid_session"
    message_template = "the token is missing, invalid, expired or revoked"


class SessionNotFoundError(NotFoundError):
    code = "session_not_found"
    message_template = "the user has no session with session_id={session_id}"


def parse_identifier(text: str) -> str:
    return parse_email(text) if "@" in text else parse_cpf(text)


def normalize_identifier(text: str) -> str | None:
    """Return the stored form of a CPF or e-mail address, or None if text is neither."""
    try:
        return parse_identifier(text)
    except ValueError:
        return None
