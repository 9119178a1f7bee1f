"""Digital slip and direct debit rules."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto

from cotalume.domain.errors import ConflictError, NotFoundError

MAX_ACCOUNT_LENGTH = 20


class DebitStatus(StrEnum):
    NONE = auto()
    REQUESTED = auto()
    ACTIVE = auto()
    REFUSED = auto()


OPEN_DEBIT_STATUSES = (DebitStatus.REQUESTED, DebitStatus.ACTIVE)


class QuotaNotPayableError(ConflictError):
    code = "quota_not_payable"
    message_template = "a quota with status={status} has no payment preferences"


class DirectDebitExistsError(ConflictError):
    code = "direct_debit_exists"
    message_template = "another account has debit_status={debit_status}; cancel it first"


class DebitRequestNotFoundError(NotFoundError):
    code = "debit_request_not_found"
    message_template = "request_id={request_id} awaits no reply; it may have been answered or cancelled"


class DebitCancellationNotFoundError(NotFoundError):
    code = "debit_cancellation_not_found"
    message_template = "request_id={request_id} is not a cancelled debit, or its stop is already recorded"


@dataclass(frozen=True)
class BankAccount:
    bank_code: str
    branch: str
    account: str
    account_digit: str


def parse_bank_code(text: str) -> str:
    digits = text.strip()
    if not re.fullmatch(r"[0-9]{3}", digits):
        raise ValueError("bank_code must have 3 digits")
    return digits


def parse_branch(text: str) -> str:
    digits = text.strip()
    if not re.fullmatch(r"[0-9]{1,4}", digits):
        raise ValueError("branch must have 1 to 4 digits")
    return digits.zfill(4)


def parse_account(text: str) -> str:
    digits = text.strip()
    if not re.fullmatch(r"[0-9]+", digits) or len(digits) > MAX_ACCOUNT_LENGTH:
        raise ValueError(f"account must have 1 to {MAX_ACCOUNT_LENGTH} digits")
    return digits


def parse_account_digit(text: str) -> str:
    character = text.strip().upper()
    if not re.fullmatch(r"[0-9XP]", character):
        raise ValueError("account_digit must be a digit, X or P")
    return character
