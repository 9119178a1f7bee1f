"""Parameter types backed by the domain's parsers."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

import click

from cotalume.domain.contacts import MAX_NAME_LENGTH, parse_cpf, parse_email
from cotalume.domain.parsing import MAX_REASON_LENGTH, parse_amount_cents, parse_date, parse_text
from cotalume.domain.slip_barcode import MAX_SLIP_AMOUNT_CENTS


class ParsedType(click.ParamType[object]):
    def __init__(self, name: str, parse: Callable[[str], object]) -> None:
        self.name = name
        self.parse = parse

    def convert(self, value: object, param: click.Parameter | None, ctx: click.Context | None) -> object:
        try:
            return self.parse(value) if isinstance(value, str) else value
        except ValueError as error:
            self.fail(str(error), param, ctx)


def parse_positive_amount_cents(text: str) -> int:
    amount_cents = parse_amount_cents(text)
    if not 1 <= amount_cents <= MAX_SLIP_AMOUNT_CENTS:
        raise ValueError(f"amount={text!r} is outside 0,01 to 99.999.999,99")
    return amount_cents


AMOUNT = ParsedType("amount", parse_positive_amount_cents)
CPF = ParsedType("cpf", parse_cpf)
DATE = ParsedType("date", parse_date)
EMAIL = ParsedType("email", parse_email)
INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)
NAME = ParsedType("name", partial(parse_text, max_length=MAX_NAME_LENGTH))
REASON = ParsedType("text", partial(parse_text, max_length=MAX_REASON_LENGTH))
