from datetime import date, timedelta
from types import SimpleNamespace
from uuid import UUID

import pytest
from hypothesis import given, strategies

from cotalume.domain.slips import (
    InstallmentsNotPayableError,
    NothingToPayError,
    SlipAmountTooLargeError,
    SlipSelection,
    SlipType,
    calculate_quote,
)

TODAY = date(2027, 1, 8)
BALANCE = SlipSelection(SlipType.BALANCE)


def build_installments(day_offsets, amount_cents=1_000_00):
    return [
        SimpleNamespace(id=UUID(int=seq), seq=seq, due_date=TODAY + timedelta(days=offset), amount_cents=amount_cents)
        for seq, offset in enumerate(day_offsets, start=1)
    ]


def get_covered_seqs(selection, day_offsets):
    return [item.seq for item in calculate_quote(selection, build_installments(day_offsets), TODAY).items]


@given(
    strategies.lists(strategies.integers(-2000, 2000), min_size=1, max_size=360).map(sorted),
    strategies.integers(1, 100_000_00),
)
def test_items_and_breakdown_add_up_to_the_amount(day_offsets, amount_cents):
    quote = calculate_quote(BALANCE, build_installments(day_offsets, amount_cents), TODAY)

    items_total = sum(item.amount_cents + item.fee_cents + item.interest_cents for item in quote.items)
    breakdown_total = quote.breakdown.principal_cents + quote.breakdown.fee_cents + quote.breakdown.interest_cents
    assert quote.amount_cents == items_total == breakdown_total


@pytest.mark.parametrize(
    ("day_offsets", "expected_offset"),
    [
        pytest.param([-30], 3, id="only overdue"),
        pytest.param([0], 3, id="due today"),
        pytest.param([-30, 1], 1, id="due tomorrow"),
        pytest.param([4], 3, id="due after the validity"),
    ],
)
def test_slip_is_due_in_3_days_or_on_an_earlier_future_due_date(day_offsets, expected_offset):
    quote = calculate_quote(BALANCE, build_installments(day_offsets), TODAY)

    assert quote.due_date == TODAY + timedelta(days=expected_offset)


def test_open_slip_defaults_to_the_overdue_installments_and_the_next_one():
    assert get_covered_seqs(SlipSelection(SlipType.OPEN), [-40, -10, 20, 50]) == [1, 2, 3]


def test_open_slip_refuses_an_installment_after_the_next_one():
    with pytest.raises(InstallmentsNotPayableError):
        get_covered_seqs(SlipSelection(SlipType.OPEN, [UUID(int=1), UUID(int=3)]), [-10, 20, 50])


def test_anticipation_covers_the_last_installments():
    assert get_covered_seqs(SlipSelection(SlipType.ANTICIPATION, installment_count=2), [-10, 20, 50, 80]) == [3, 4]


def test_anticipation_refuses_more_installments_than_are_due_after_today():
    with pytest.raises(InstallmentsNotPayableError):
        get_covered_seqs(SlipSelection(SlipType.ANTICIPATION, installment_count=2), [0, 30])


def test_anticipation_moves_the_end_date():
    selection = SlipSelection(SlipType.ANTICIPATION, installment_count=1)

    quote = calculate_quote(selection, build_installments([20, 50]), TODAY)

    assert (quote.end_date, quote.new_end_date) == (date(2027, 2, 27), date(2027, 1, 28))


def test_quote_without_unpaid_installments_is_refused():
    with pytest.raises(NothingToPayError):
        calculate_quote(BALANCE, [], TODAY)


def test_amount_at_the_limit_is_accepted():
    quote = calculate_quote(BALANCE, build_installments([10], amount_cents=99_999_999_99), TODAY)

    assert quote.amount_cents == 99_999_999_99


def test_amount_over_the_limit_is_refused():
    with pytest.raises(SlipAmountTooLargeError):
        calculate_quote(BALANCE, build_installments([10], amount_cents=100_000_000_00), TODAY)
