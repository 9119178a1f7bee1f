"""The figures of a member's statement."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from cotalume.domain.installments import InstallmentStatus
from cotalume.domain.money import calculate_percent
from cotalume.domain.plans import Plan
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slips import LineItem


class StatementInstallment(NamedTuple):
    id: UUID
    seq: int
    due_date: date
    amount_cents: int
    paid_at: date | None
    status: InstallmentStatus


class UpcomingAssembly(NamedTuple):
    id: UUID
    group_code: str
    date: datetime
    bid_cutoff: datetime


@dataclass(frozen=True)
class QuotaStatement:
    id: UUID
    group_id: UUID
    group_code: str
    number: int
    status: QuotaStatus
    contemplated_at: date | None
    plan: Plan
    outstanding_balance_cents: int
    paid_count: int
    bid_credit_cents: int
    end_date: date
    overdue_items: list[LineItem]
    next_installment: LineItem | None
    payment_under_review_cents: int
    next_assembly: UpcomingAssembly | None

    @property
    def paid_amount_cents(self) -> int:
        return self.plan.total.amount_cents - self.outstanding_balance_cents

    @property
    def percent_paid(self) -> Decimal:
        return calculate_percent(self.paid_amount_cents, self.plan.total.amount_cents)

    @property
    def overdue_count(self) -> int:
        return len(self.overdue_items)

    @property
    def overdue_total_cents(self) -> int:
        return sum(item.total_cents for item in self.overdue_items)

    @property
    def percent_overdue(self) -> Decimal:
        return calculate_percent(sum(item.amount_cents for item in self.overdue_items), self.plan.total.amount_cents)


@dataclass(frozen=True)
class AccountPosition:
    quota_count: int
    credit_value_cents: int
    paid_amount_cents: int
    outstanding_balance_cents: int
    overdue_total_cents: int


class DatedAmount(NamedTuple):
    date: date
    amount_cents: int


@dataclass(frozen=True)
class BalanceHistory:
    """actual ends, and projected starts, with today's balance."""

    actual: list[DatedAmount]
    projected: list[DatedAmount]


def calculate_account_position(quotas: Sequence[QuotaStatement]) -> AccountPosition:
    """Total the quotas, except the cancelled ones, on which nothing is charged."""
    held_quotas = [quota for quota in quotas if quota.status != QuotaStatus.CANCELLED]
    return AccountPosition(
        quota_count=len(held_quotas),
        credit_value_cents=sum(quota.plan.credit_value_cents for quota in held_quotas),
        paid_amount_cents=sum(quota.paid_amount_cents for quota in held_quotas),
        outstanding_balance_cents=sum(quota.outstanding_balance_cents for quota in held_quotas),
        overdue_total_cents=sum(quota.overdue_total_cents for quota in held_quotas),
    )


def find_next_assembly(quotas: Iterable[QuotaStatement]) -> UpcomingAssembly | None:
    assemblies = [quota.next_assembly for quota in quotas if quota.next_assembly]
    return min(assemblies, key=lambda assembly: assembly.date, default=None)


def sort_quotas(quotas: Iterable[QuotaStatement]) -> list[QuotaStatement]:
    """Sort by the oldest unpaid due date, which puts overdue quotas first and finished ones last."""

    def get_sort_key(quota: QuotaStatement) -> tuple[date, bool, str, int]:
        oldest_item = quota.overdue_items[0] if quota.overdue_items else quota.next_installment
        due_date = oldest_item.due_date if oldest_item else date.max
        return due_date, quota.status == QuotaStatus.CANCELLED, quota.group_code, quota.number

    return sorted(quotas, key=get_sort_key)


def calculate_running_balance(opening: DatedAmount, payments: Iterable[DatedAmount]) -> list[DatedAmount]:
    """Return opening, then the balance after each date that has a payment."""
    cents_by_date: Counter[date] = Counter()
    for payment in payments:
        cents_by_date[payment.date] += payment.amount_cents

    balances = [opening]
    for payment_date, amount_cents in sorted(cents_by_date.items()):
        balances.append(DatedAmount(payment_date, balances[-1].amount_cents - amount_cents))
    return balances


def calculate_balance_history(
    paid: Sequence[DatedAmount], unpaid: Sequence[DatedAmount], today: date
) -> BalanceHistory:
    """The projection has overdue installments paid today and the others on their due dates."""
    amounts = [*paid, *unpaid]
    start_date = min(today, *(amount.date for amount in amounts))
    actual = calculate_running_balance(DatedAmount(start_date, sum(amount.amount_cents for amount in amounts)), paid)

    current_balance = DatedAmount(today, actual[-1].amount_cents)
    if actual[-1] != current_balance:
        actual.append(current_balance)
    future_payments = [DatedAmount(max(amount.date, today), amount.amount_cents) for amount in unpaid]
    return BalanceHistory(actual, calculate_running_balance(current_balance, future_payments))
