from decimal import Decimal

import pytest
from babel import numbers
from hypothesis import given, strategies

from cotalume.domain.formatting import format_currency, format_number_ranges


def test_currency_uses_brazilian_separators():
    assert format_currency(293_443_31) == "R$\N{NO-BREAK SPACE}293.443,31"


@pytest.mark.parametrize(
    ("values", "expected_text"), [([5], "5"), ([5, 6], "5 e 6"), ([5, 6, 7], "5 a 7"), ([1, 2, 3, 7], "1 a 3 e 7")]
)
def test_consecutive_numbers_become_ranges(values, expected_text):
    assert format_number_ranges(values) == expected_text


@given(strategies.integers(-(10**12), 10**12))
def test_format_currency_matches_babel(cents):
    assert format_currency(cents) == numbers.format_currency(Decimal(cents) / 100, "BRL", locale="pt_BR")
