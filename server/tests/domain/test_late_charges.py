from datetime import date, timedelta

import pytest

from cotalume.domain.late_charges import calculate_late_charges

DUE_DATE = date(2026, 11, 15)


@pytest.mark.parametrize(
    ("amount_cents", "days_overdue", "expected_fee_cents", "expected_interest_cents"),
    [
        pytest.param(1_666_67, 0, 0, 0, id="on the due date"),
        pytest.param(1_666_67, 1, 33_33, 56, id="the day after"),
        pytest.param(1_666_67, 24, 33_33, 13_33, id="24 days"),
        pytest.param(1_666_67, 54, 33_33, 30_00, id="54 days"),
        pytest.param(1_25, 60, 3, 3, id="half a cent rounds up"),
        pytest.param(900_50, 30, 18_01, 9_01, id="a rounded daily rate would give 9,00"),
    ],
)
def test_fee_is_2_percent_and_interest_accrues_daily(
    amount_cents, days_overdue, expected_fee_cents, expected_interest_cents
):
    charges = calculate_late_charges(amount_cents, DUE_DATE, DUE_DATE + timedelta(days=days_overdue))

    assert (charges.fee_cents, charges.interest_cents) == (expected_fee_cents, expected_interest_cents)
