"""Half-up rounding of cents and percentages."""

from decimal import ROUND_HALF_UP, Decimal


def round_cents(cents: Decimal) -> int:
    return int(cents.to_integral_value(ROUND_HALF_UP))


def convert_rate_to_percent(rate: Decimal) -> Decimal:
    return (rate * 100).quantize(Decimal("0.01"), ROUND_HALF_UP)


def calculate_percent(part_cents: int, total_cents: int) -> Decimal:
    return convert_rate_to_percent(Decimal(part_cents) / total_cents)
