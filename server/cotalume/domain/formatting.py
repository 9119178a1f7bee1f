"""pt-BR display formats for PDFs, e-mails and the command line."""

import unicodedata
from collections.abc import Collection, Iterable
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from babel import lists, numbers
from stdnum.br import cnpj, cpf

from cotalume.domain.clock import BUSINESS_TIME_ZONE

LOCALE = "pt_BR"


def convert_to_ascii(text: str) -> str:
    """Remove accents, and any character that has no ASCII base."""
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def format_currency(cents: int) -> str:
    """Return the same text as Babel, whose locale lookups take a quarter of a statement PDF's rendering time."""
    sign = "-" if cents < 0 else ""
    reais, remaining_cents = divmod(abs(cents), 100)
    return f"{sign}R$\N{NO-BREAK SPACE}{reais:_},{remaining_cents:02d}".replace("_", ".")


def format_percent(percent: Decimal) -> str:
    return numbers.format_decimal(percent, "0.00", locale=LOCALE) + "%"


def format_date(day: date) -> str:
    return f"{day:%d/%m/%Y}"


def format_datetime(instant: datetime) -> str:
    return f"{instant.astimezone(BUSINESS_TIME_ZONE):%d/%m/%Y %H:%M}"


def format_cpf(digits: str) -> str:
    return cpf.format(digits)


def format_cnpj(characters: str) -> str:
    return cnpj.format(characters)


def format_cep(digits: str) -> str:
    return f"{digits[:5]}-{digits[5:]}"


def format_phone(digits: str) -> str:
    return f"({digits[:2]}) {digits[2:-4]}-{digits[-4:]}"


def format_short_id(entity_id: UUID) -> str:
    """The end of a UUID is random; the start of a version 7 one is a timestamp."""
    return entity_id.hex[-8:].upper()


def format_quota_label(group_code: str, quota_number: int) -> str:
    return f"Grupo {group_code} · Cota {quota_number}"


def format_quotas_label(group_code: str, quota_numbers: Collection[int]) -> str:
    noun = "Cotas" if len(quota_numbers) > 1 else "Cota"
    return f"Grupo {group_code} · {noun} {format_number_ranges(quota_numbers)}"


def format_number_ranges(values: Iterable[int]) -> str:
    """Return "1 a 3 e 7" for 1, 2, 3 and 7."""
    runs: list[list[int]] = []
    for value in sorted(values):
        if runs and runs[-1][-1] == value - 1:
            runs[-1].append(value)
        else:
            runs.append([value])

    labels: list[str] = []
    for run in runs:
        labels += [f"{run[0]} a {run[-1]}"] if len(run) > 2 else [str(value) for value in run]
    return lists.format_list(labels, locale=LOCALE)
