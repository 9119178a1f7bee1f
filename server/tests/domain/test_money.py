from decimal import Decimal

from cotalume.domain.money import calculate_percent


def test_percent_rounds_half_up():
    assert calculate_percent(1, 32) == Decimal("3.13")
