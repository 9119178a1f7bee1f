"""Sign-in and session rules."""

from datetime import timedelta

from cotalume.domain.contacts import parse_cpf, parse_email
from cotalume.domain.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Counted from the last refresh. Members open the app about once a month.
SESSION_LIFETIME = timedelta(days=90)
MAX_DEVICE_NAME_LENGTH = 80
MAX_PASSWORD_LENGTH = 128


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"
    message_template = "identifier and password do not match an account"


class InvalidSessionError(UnauthenticatedError):
    code = "invalid_session"
    message_template = "the token is missing, invalid, expired or revoked"


def normalize_identifier(text: str) -> str | None:
    """Return the stored form of a CPF or e-mail address, or None if text is neither."""
    try:
        return parse_email(text) if "@" in text else parse_cpf(text)
    except ValueError:
        return None
