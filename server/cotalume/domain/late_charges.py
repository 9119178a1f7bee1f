"""The fee and interest on one overdue installment."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from cotalume.domain.installments import is_overdue
from cotalume.domain.money import round_cents

LATE_FEE_RATE = Decimal("0.02")
MONTHLY_INTEREST_RATE = Decimal("0.01")
DAYS_PER_MONTH = 30


@dataclass(frozen=True)
class LateCharges:
    fee_cents: int
    interest_cents: int
    days_overdue: int


NO_LATE_CHARGES = LateCharges(fee_cents=0, interest_cents=0, days_overdue=0)


def calculate_late_charges(amount_cents: int, due_date: date, issue_date: date) -> LateCharges:
    if not is_overdue(due_date, issue_date):
        return NO_LATE_CHARGES
    days_overdue = (issue_date - due_date).days
    return LateCharges(
        fee_cents=round_cents(amount_cents * LATE_FEE_RATE),
        interest_cents=round_cents(amount_cents * days_overdue * MONTHLY_INTEREST_RATE / DAYS_PER_MONTH),
        days_overdue=days_overdue,
    )
