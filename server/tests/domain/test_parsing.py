from datetime import UTC, date, datetime

import pytest

from cotalume.domain.parsing import parse_amount_cents, parse_date, parse_datetime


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


@pytest.mark.parametrize("text", ["31/01/2027 23:30", "2027-01-31 23:30", " 2027-01-31T23:30 "])
def test_datetime_is_read_in_brasilia_time(text):
    assert parse_datetime(text) == datetime(2027, 2, 1, 2, 30, tzinfo=UTC)


@pytest.mark.parametrize("text", ["31/01/2027", "31/01/2027 24:00", "31/01/2027 19:60", "2027-01-31T19:00Z"])
def test_malformed_datetime_is_refused(text):
    with pytest.raises(ValueError, match="datetime="):
        parse_datetime(text)
