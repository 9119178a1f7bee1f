"""The FEBRABAN barcode (44 digits) and typeable line (47 digits)."""

from datetime import date
from itertools import cycle

CURRENCY_CODE = "9"
DUE_FACTOR_BASE_DATE = date(1997, 10, 7)
MAX_SLIP_AMOUNT_CENTS = 99_999_999_99


def calculate_due_factor(due_date: date) -> int:
    """Return the day count since the base date, which wraps from 9999 to 1000."""
    return ((due_date - DUE_FACTOR_BASE_DATE).days - 1000) % 9000 + 1000


def calculate_mod10(digits: str) -> int:
    products = (int(digit) * weight for digit, weight in zip(reversed(digits), cycle((2, 1))))
    digit_sum = sum(product // 10 + product % 10 for product in products)
    return (10 - digit_sum % 10) % 10


def calculate_barcode_check_digit(digits: str) -> int:
    remainder = sum(int(digit) * weight for digit, weight in zip(reversed(digits), cycle(range(2, 10)))) % 11
    return 1 if remainder in (0, 1, 10) else 11 - remainder


def build_barcode(bank_code: str, due_date: date, amount_cents: int, free_field: str) -> str:
    if not 0 <= amount_cents <= MAX_SLIP_AMOUNT_CENTS:
        raise ValueError(f"amount_cents={amount_cents} does not fit the barcode's 10 digits")
    prefix = bank_code + CURRENCY_CODE
    suffix = f"{calculate_due_factor(due_date)}{amount_cents:010d}{free_field}"
    return f"{prefix}{calculate_barcode_check_digit(prefix + suffix)}{suffix}"


def build_typeable_line(barcode: str) -> str:
    checked_fields = (barcode[:4] + barcode[19:24], barcode[24:34], barcode[34:44])
    return "".join(f"{field}{calculate_mod10(field)}" for field in checked_fields) + barcode[4:19]


def parse_barcode(digits: str) -> str:
    """Return the barcode of a barcode or a typeable line, after verifying its check digit."""
    is_line = len(digits) == 47
    barcode = digits[:4] + digits[32:] + digits[4:9] + digits[10:20] + digits[21:31] if is_line else digits
    if int(barcode[4]) != calculate_barcode_check_digit(barcode[:4] + barcode[5:]):
        raise ValueError(f"digits={digits} fail the barcode's check digit")
    return barcode


def format_typeable_line(line: str) -> str:
    return f"{line[:5]}.{line[5:10]} {line[10:15]}.{line[15:21]} {line[21:26]}.{line[26:32]} {line[32]} {line[33:]}"
