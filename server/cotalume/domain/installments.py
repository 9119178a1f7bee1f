"""A plan's installments: amounts, due dates and status."""

from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from functools import lru_cache
from typing import NamedTuple, Protocol
from uuid import UUID

from dateutil.relativedelta import relativedelta

from cotalume.domain.errors import InvalidInputError
from cotalume.domain.money import round_cents

MAX_TERM_MONTHS = 360
MIN_INTERVAL_AFTER_FIRST_INSTALLMENT = timedelta(days=15)


class InstallmentStatus(StrEnum):
    OPEN = auto()
    OVERDUE = auto()
    PAID = auto()
    ANTICIPATED = auto()


class InstallmentTerms(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def seq(self) -> int: ...
    @property
    def due_date(self) -> date: ...
    @property
    def amount_cents(self) -> int: ...


class UnpaidInstallment(NamedTuple):
    id: UUID
    seq: int
    due_date: date
    amount_cents: int


class InvalidTermError(InvalidInputError):
    code = "invalid_term"
    message_template = "term_months={term_months} is outside 1 to max_term_months={max_term_months}"


class CreditValueTooLowError(InvalidInputError):
    code = "credit_value_too_low"
    message_template = "credit_value_cents={credit_value_cents} is too low for term_months={term_months}"


def calculate_installment_amounts(
    credit_value_cents: int, admin_fee_rate: Decimal, reserve_fund_rate: Decimal, term_months: int
) -> list[int]:
    """Return equal amounts; the last takes the rounding remainder, which can be negative."""
    if not 1 <= term_months <= MAX_TERM_MONTHS:
        raise InvalidTermError(term_months=term_months, max_term_months=MAX_TERM_MONTHS)

    exact_total_cents = credit_value_cents * (1 + admin_fee_rate + reserve_fund_rate)
    regular_cents = round_cents(exact_total_cents / term_months)
    last_cents = round_cents(exact_total_cents) - regular_cents * (term_months - 1)
    if min(regular_cents, last_cents) < 1:
        raise CreditValueTooLowError(credit_value_cents=credit_value_cents, term_months=term_months)
    return [regular_cents] * (term_months - 1) + [last_cents]


@lru_cache(maxsize=1024)
def list_monthly_dates(start_date: date, day: int, month_count: int) -> tuple[date, ...]:
    """Cached because a portfolio import repeats a few schedules for many contracts."""
    return tuple(start_date + relativedelta(months=index, day=day) for index in range(month_count))


def calculate_due_dates(first_due_date: date, group_start_date: date, term_months: int) -> list[date]:
    """Return first_due_date, then monthly dates on the day of group_start_date, clamped to each month's end."""
    due_day = group_start_date.day
    earliest_date = max(first_due_date + MIN_INTERVAL_AFTER_FIRST_INSTALLMENT, group_start_date)
    second_due_date = earliest_date + relativedelta(day=due_day)
    if second_due_date < earliest_date:
        second_due_date += relativedelta(months=1, day=due_day)
    return [first_due_date, *list_monthly_dates(second_due_date, due_day, term_months - 1)]


def is_overdue(due_date: date, today: date) -> bool:
    return due_date < today


def get_installment_status(
    due_date: date, paid_at: date | None, is_anticipated: bool, today: date
) -> InstallmentStatus:
    if paid_at is not None:
        return InstallmentStatus.ANTICIPATED if is_anticipated else InstallmentStatus.PAID
    return InstallmentStatus.OVERDUE if is_overdue(due_date, today) else InstallmentStatus.OPEN
