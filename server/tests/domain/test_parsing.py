from datetime import date

import pytest

from cotalume.domain.parsing import parse_amount_cents, parse_date


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("588,30", 588_30), ("588,3", 588_30), ("588.30", 588_30), ("R$ 3.443,33", 3_443_33), ("1200", 1_200_00)],
)
def test_amount_is_read_in_cents(text, expected_cents):
    assert parse_amount_cents(text) == expected_cents


@pytest.mark.parametrize("text", ["1.234", "1,234", "-5,00", "1e3", ""])
def test_ambiguous_or_malformed_amount_is_refused(text):
    with pytest.raises(ValueError, match="amount="):
        parse_amount_cents(text)


@pytest.mark.parametrize("text", ["05/02/2027", "5/2/2027", "2027-02-05"])
def test_date_is_read_day_first_or_as_iso(text):
    assert parse_date(text) == date(2027, 2, 5)


@pytest.mark.parametrize("text", ["31/02/2027", "05/02/27", "ontem"])
def test_malformed_date_is_refused(text):
    with pytest.raises(ValueError, match="date="):
        parse_date(text)
