"""Rules of the one-time sign-in code."""

import re
import secrets
from datetime import timedelta

from cotalume.domain.errors import UnauthenticatedError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


class WrongCodeError(UnauthenticatedError):
    code = "wrong_code"
    message_template = "code does not match; remaining_attempt_count={remaining_attempt_count}"


class CodeExpiredError(UnauthenticatedError):
    code = "code_expired"
    message_template = "the identifier's code has expired, was used or was never requested"


class CodeAttemptsExceededError(UnauthenticatedError):
    code = "code_attempts_exceeded"
    message_template = "the identifier's code reached max_attempts={max_attempts}"


def generate_one_time_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def parse_one_time_code(text: str) -> str:
    if len(text) != CODE_LENGTH or not re.fullmatch(r"[0-9]+", text):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return text
