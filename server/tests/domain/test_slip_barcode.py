from datetime import date

import pytest

from cotalume.banking.banco_do_brasil import build_free_field, build_provider_ref
from cotalume.domain.slip_barcode import (
    build_barcode,
    build_typeable_line,
    calculate_barcode_check_digit,
    calculate_due_factor,
    calculate_mod10,
    format_typeable_line,
)

FREE_FIELD = build_free_field(build_provider_ref("1234567", 4821), "17")


def test_typeable_line_of_a_known_slip():
    barcode = build_barcode("001", date(2027, 1, 11), 293_443_31, FREE_FIELD)

    line = format_typeable_line(build_typeable_line(barcode))

    assert line == "00190.00009 01234.567004 00004.821179 9 16880029344331"


@pytest.mark.parametrize(("due_date", "expected_factor"), [(date(2025, 2, 21), 9999), (date(2025, 2, 22), 1000)])
def test_due_factor_wraps_to_1000(due_date, expected_factor):
    assert calculate_due_factor(due_date) == expected_factor


def test_mod10_of_a_multiple_of_ten_is_zero():
    assert calculate_mod10("6800619000") == 0


@pytest.mark.parametrize("digits", ["0", "6", "5"], ids=["remainder 0", "remainder 1", "remainder 10"])
def test_barcode_check_digit_is_one_for_the_special_remainders(digits):
    assert calculate_barcode_check_digit(digits) == 1


def test_amount_over_ten_digits_is_refused():
    with pytest.raises(ValueError, match="amount_cents=10000000000"):
        build_barcode("001", date(2027, 1, 11), 100_000_000_00, FREE_FIELD)
