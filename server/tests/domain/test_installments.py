from datetime import date
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given, strategies

from cotalume.domain.installments import (
    CreditValueTooLowError,
    InvalidTermError,
    calculate_due_dates,
    calculate_installment_amounts,
    get_installment_status,
)
from cotalume.domain.plans import Composition, build_plan

credit_values = strategies.integers(1_000_00, 50_000_000_00)
rates = strategies.decimals("0", "0.4", places=4)
terms = strategies.integers(1, 360)


def test_last_installment_takes_a_negative_remainder():
    amounts = calculate_installment_amounts(100_000_00, Decimal("0.16"), Decimal("0.02"), 60)

    assert amounts == [1_966_67] * 59 + [1_966_47]


def test_installment_amount_rounds_half_up():
    assert calculate_installment_amounts(1_001, Decimal(0), Decimal(0), 2) == [501, 500]


@given(credit_values, rates, rates, terms)
def test_installments_add_up_to_the_plan_total(credit_value_cents, admin_fee_rate, reserve_fund_rate, term_months):
    exact_total = credit_value_cents * (1 + Fraction(admin_fee_rate) + Fraction(reserve_fund_rate))

    amounts = calculate_installment_amounts(credit_value_cents, admin_fee_rate, reserve_fund_rate, term_months)

    assert sum(amounts) == int(exact_total + Fraction(1, 2))


@given(credit_values, rates, rates, terms)
def test_installment_composition_adds_up(credit_value_cents, admin_fee_rate, reserve_fund_rate, term_months):
    installment = build_plan(credit_value_cents, admin_fee_rate, reserve_fund_rate, term_months).installment

    parts = [installment.common_fund_cents, installment.admin_fee_cents, installment.reserve_fund_cents]
    assert sum(parts) == installment.amount_cents
    assert min(parts) >= 0


@given(credit_values, rates, rates)
def test_plan_common_fund_equals_the_credit_value(credit_value_cents, admin_fee_rate, reserve_fund_rate):
    plan = build_plan(credit_value_cents, admin_fee_rate, reserve_fund_rate, 60)

    assert plan.total.common_fund_cents == credit_value_cents


def test_installment_composition_follows_the_rates():
    plan = build_plan(100_000_00, Decimal("0.16"), Decimal("0.02"), 60)

    assert plan.installment == Composition(1_966_67, 1_666_67, 266_67, 33_33)


@pytest.mark.parametrize("term_months", [0, 361])
def test_term_outside_the_limit_is_refused(term_months):
    with pytest.raises(InvalidTermError):
        calculate_installment_amounts(100_000_00, Decimal(0), Decimal(0), term_months)


def test_plan_with_a_negative_last_installment_is_refused():
    with pytest.raises(CreditValueTooLowError):
        calculate_installment_amounts(5_40, Decimal(0), Decimal(0), 360)


def test_due_day_is_clamped_to_each_month_end():
    due_dates = calculate_due_dates(date(2027, 1, 11), date(2026, 8, 31), 4)

    assert due_dates == [date(2027, 1, 11), date(2027, 1, 31), date(2027, 2, 28), date(2027, 3, 31)]


@pytest.mark.parametrize(("first_day", "expected_date"), [(5, date(2027, 1, 20)), (6, date(2027, 2, 20))])
def test_second_installment_is_at_least_15_days_after_the_first(first_day, expected_date):
    assert calculate_due_dates(date(2027, 1, first_day), date(2025, 7, 20), 2)[1] == expected_date


def test_second_installment_is_never_before_the_group_start():
    assert calculate_due_dates(date(2027, 1, 11), date(2027, 6, 10), 2)[1] == date(2027, 6, 10)


@pytest.mark.parametrize(("day", "expected_status"), [(20, "open"), (21, "overdue")])
def test_installment_is_overdue_the_day_after_its_due_date(day, expected_status):
    assert get_installment_status(date(2027, 1, 20), None, False, date(2027, 1, day)) == expected_status
