"""A group's plan and how its amounts divide among the funds."""

from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from cotalume.domain.installments import calculate_installment_amounts
from cotalume.domain.money import convert_rate_to_percent, round_cents


@dataclass(frozen=True)
class Composition:
    amount_cents: int
    common_fund_cents: int
    admin_fee_cents: int
    reserve_fund_cents: int


@dataclass(frozen=True)
class Plan:
    credit_value_cents: int
    term_months: int
    admin_fee_pct: Decimal
    reserve_fund_pct: Decimal
    total: Composition
    installment: Composition
    last_installment_cents: int


def split_amount(amount_cents: int, admin_fee_rate: Decimal, reserve_fund_rate: Decimal) -> Composition:
    """Split amount_cents in proportion to the rates. The admin fee takes the rounding remainder."""
    surcharge_rate = admin_fee_rate + reserve_fund_rate
    common_fund_cents = round_cents(amount_cents / (1 + surcharge_rate))
    surcharge_cents = amount_cents - common_fund_cents
    reserve_fund_cents = round_cents(surcharge_cents * reserve_fund_rate / surcharge_rate) if surcharge_rate else 0
    return Composition(amount_cents, common_fund_cents, surcharge_cents - reserve_fund_cents, reserve_fund_cents)


@lru_cache(maxsize=1024)
def build_plan(credit_value_cents: int, admin_fee_rate: Decimal, reserve_fund_rate: Decimal, term_months: int) -> Plan:
    """Cached because all quotas of a group share one plan."""
    amounts = calculate_installment_amounts(credit_value_cents, admin_fee_rate, reserve_fund_rate, term_months)
    return Plan(
        credit_value_cents=credit_value_cents,
        term_months=term_months,
        admin_fee_pct=convert_rate_to_percent(admin_fee_rate),
        reserve_fund_pct=convert_rate_to_percent(reserve_fund_rate),
        total=split_amount(sum(amounts), admin_fee_rate, reserve_fund_rate),
        installment=split_amount(amounts[0], admin_fee_rate, reserve_fund_rate),
        last_installment_cents=amounts[-1],
    )
