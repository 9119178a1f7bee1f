"""Amounts, dates and free text as people and spreadsheets write them. Each parser raises ValueError."""

import re
from datetime import date, datetime, time
from decimal import Decimal

from cotalume.domain.clock import BUSINESS_TIME_ZONE

MIN_YEAR = 1900
MAX_YEAR = 2099
# The back office's reason for a rejection or a refusal.
MAX_REASON_LENGTH = 255
BRAZILIAN_AMOUNT_PATTERN = re.compile(r"([0-9]{1,3}(?:\.[0-9]{3})+(?=,)|[0-9]+)(?:,([0-9]{1,2}))?")
DECIMAL_POINT_AMOUNT_PATTERN = re.compile(r"([0-9]+)\.([0-9]{1,2})")
BRAZILIAN_DATE_PATTERN = re.compile(r"(?P<day>[0-9]{1,2})[/.-](?P<month>[0-9]{1,2})[/.-](?P<year>[0-9]{4})")
ISO_DATE_PATTERN = re.compile(r"(?P<year>[0-9]{4})[/-](?P<month>[0-9]{1,2})[/-](?P<day>[0-9]{1,2})")
DATETIME_PATTERN = re.compile(r"(?P<date>\S+)[ T]+(?P<hour>[01]?[0-9]|2[0-3]):(?P<minute>[0-5][0-9])")


def parse_amount_cents(text: str) -> int:
    """Read "1.234,56", "1234,56", "1234.56" or "1234". "1.234" is ambiguous and refused."""
    number = text.strip().removeprefix("R$").strip()
    match = BRAZILIAN_AMOUNT_PATTERN.fullmatch(number) or DECIMAL_POINT_AMOUNT_PATTERN.fullmatch(number)
    if match is None:
        raise ValueError(f"amount={text!r} must be written as 1.234,56 or 1234.56")
    reais, centavos = match.groups(default="")
    return int(reais.replace(".", "")) * 100 + int(centavos.ljust(2, "0"))


def parse_percent_as_rate(text: str) -> Decimal:
    """Return 0.165 for "16,5", "16.5" or "16,5%"."""
    number = text.strip().removesuffix("%").strip().replace(",", ".")
    if not re.fullmatch(r"[0-9]{1,2}(\.[0-9]{1,2})?", number):
        raise ValueError(f"percent={text!r} must be from 0 to 99,99 with at most two decimals")
    return Decimal(number) / 100


def parse_date(text: str) -> date:
    match = BRAZILIAN_DATE_PATTERN.fullmatch(text.strip()) or ISO_DATE_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ValueError(f"date={text!r} must be written as dd/mm/yyyy or yyyy-mm-dd")
    if not MIN_YEAR <= int(match["year"]) <= MAX_YEAR:
        raise ValueError(f"date={text!r} is outside the years {MIN_YEAR} to {MAX_YEAR}")
    try:
        return date(int(match["year"]), int(match["month"]), int(match["day"]))
    except ValueError as error:
        raise ValueError(f"date={text!r} does not exist as dd/mm/yyyy or yyyy-mm-dd") from error


def parse_datetime(text: str) -> datetime:
    """Read a date followed by hh:mm, in Brasília time."""
    match = DATETIME_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ValueError(f"datetime={text!r} must be written as dd/mm/yyyy hh:mm or yyyy-mm-dd hh:mm")
    time_of_day = time(int(match["hour"]), int(match["minute"]))
    return datetime.combine(parse_date(match["date"]), time_of_day, BUSINESS_TIME_ZONE)


def parse_text(text: str, max_length: int, min_length: int = 1) -> str:
    """Return one line of free text with its white space collapsed."""
    line = " ".join(text.split())
    if not min_length <= len(line) <= max_length:
        raise ValueError(f"length={len(line)} is outside min_length={min_length} to max_length={max_length}")
    if not line.isprintable():
        raise ValueError("text contains a control character")
    return line
