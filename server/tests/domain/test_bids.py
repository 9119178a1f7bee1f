from decimal import Decimal

import pytest
from hypothesis import given, strategies

from cotalume.domain.bids import BidAllocation, allocate_bid_payment, calculate_bid_value


@pytest.mark.parametrize(
    ("credit_value_cents", "percent", "expected_cents"),
    [(80_000_00, "25.00", 20_000_00), (1_000_50, "1.00", 10_01), (1_000_49, "1.00", 10_00), (50_00, "1.13", 57)],
)
def test_value_is_rounded_half_up(credit_value_cents, percent, expected_cents):
    assert calculate_bid_value(credit_value_cents, Decimal(percent)) == expected_cents


@pytest.mark.parametrize(
    ("value_cents", "expected_allocation"),
    [
        (89, BidAllocation(89, settled_count=0, remainder_cents=89)),
        (90, BidAllocation(90, settled_count=1, remainder_cents=0)),
        (289, BidAllocation(289, settled_count=2, remainder_cents=99)),
        (290, BidAllocation(290, settled_count=3, remainder_cents=0)),
        (291, BidAllocation(290, settled_count=3, remainder_cents=0)),
    ],
)
def test_payment_is_applied_from_the_last_installment_up_to_the_balance(value_cents, expected_allocation):
    assert allocate_bid_payment(value_cents, [100, 100, 90]) == expected_allocation


@given(strategies.integers(1, 10**7), strategies.lists(strategies.integers(1, 10**6), min_size=1, max_size=360))
def test_allocation_loses_no_cent(value_cents, amounts_cents):
    allocation = allocate_bid_payment(value_cents, amounts_cents)

    settled_cents = sum(amounts_cents[len(amounts_cents) - allocation.settled_count :])
    assert settled_cents + allocation.remainder_cents == min(value_cents, sum(amounts_cents))
