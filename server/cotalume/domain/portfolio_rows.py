"""One row of the portfolio file. Each field's alias is the name of its column."""

import re
from datetime import date
from functools import partial
from typing import Annotated

from babel.dates import get_month_names
from pydantic import BaseModel, ConfigDict, Field, PlainValidator
from stdnum.br import cpf

from cotalume.domain.contacts import (
    MAX_ADDRESS_LENGTHS,
    MAX_NAME_LENGTH,
    PostalAddress,
    parse_cep,
    parse_cpf,
    parse_email,
    parse_phone,
    parse_state_code,
)
from cotalume.domain.formatting import LOCALE
from cotalume.domain.parsing import parse_amount_cents, parse_date, parse_text

MEMBER_FIELDS = ("name", "email", "phone", "cep", "street", "number", "complement", "district", "city", "uf")
# A time with a UTC offset is left in place and refused, because its date depends on the time zone.
TIME_SUFFIX_PATTERN = re.compile(r"[ T][0-9]{1,2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?$")
SHORT_DATE_PATTERN = re.compile(r"([0-9]{1,2})/([0-9]{1,2})/([0-9]{2})")
NAMED_MONTH_DATE_PATTERN = re.compile(r"([0-9]{1,2})(?:[ /-]| de )([a-zç]+)\.?(?:[ /-]| de )([0-9]{2}|[0-9]{4})")
MONTH_NUMBERS_BY_NAME = {
    name.removesuffix("."): number
    for names in (get_month_names("abbreviated", locale=LOCALE), get_month_names("wide", locale=LOCALE))
    for number, name in names.items()
}


def remove_number_format(text: str) -> str:
    """Undo what a spreadsheet adds to digits that it took for a number."""
    if re.fullmatch(r"[0-9]([.,][0-9]+)?E\+?[0-9]+", text, re.IGNORECASE):
        raise ValueError(f"value={text!r} is in scientific notation, which loses digits; format the column as text")
    return re.sub(r"^([0-9]+)[.,]00?$", r"\1", text)


def parse_count_cell(text: str) -> int:
    digits = remove_number_format(text)
    if not re.fullmatch(r"[0-9]{1,9}", digits):
        raise ValueError(f"value={text!r} must be a whole number without a thousands separator")
    return int(digits)


def parse_cpf_cell(text: str) -> str:
    return parse_cpf(cpf.compact(remove_number_format(text)).zfill(11))


def parse_cep_cell(text: str) -> str:
    """The lowest CEP is 01000-000, so a spreadsheet removes at most one zero."""
    return parse_cep(re.sub(r"^([1-9][0-9]{6})$", r"0\1", remove_number_format(text)))


def parse_phone_cell(text: str) -> str:
    return parse_phone(remove_number_format(text))


def parse_date_cell(text: str) -> date:
    """Also read a spreadsheet's date formats: "20/07/25", "20-jul-2025" and "20/07/2025 00:00:00"."""
    date_text = TIME_SUFFIX_PATTERN.sub("", text)
    match = SHORT_DATE_PATTERN.fullmatch(date_text) or NAMED_MONTH_DATE_PATTERN.fullmatch(date_text.lower())
    if match is None:
        return parse_date(date_text)
    day, month, year = match.groups()
    return parse_date(f"{day}/{MONTH_NUMBERS_BY_NAME.get(month, month)}/{year if len(year) == 4 else '20' + year}")


def build_text_validator(max_length: int) -> PlainValidator:
    return PlainValidator(partial(parse_text, max_length=max_length))


class PortfolioRow(BaseModel):
    model_config = ConfigDict(frozen=True)

    line_number: int
    cpf: Annotated[str, PlainValidator(parse_cpf_cell)] = Field(alias="cpf")
    name: Annotated[str, build_text_validator(MAX_NAME_LENGTH)] = Field(alias="nome")
    email: Annotated[str, PlainValidator(parse_email)] = Field(alias="email")
    phone: Annotated[str, PlainValidator(parse_phone_cell)] = Field(alias="telefone")
    cep: Annotated[str, PlainValidator(parse_cep_cell)] = Field(alias="cep")
    street: Annotated[str, build_text_validator(MAX_ADDRESS_LENGTHS["street"])] = Field(alias="logradouro")
    number: Annotated[str, build_text_validator(MAX_ADDRESS_LENGTHS["number"])] = Field(alias="numero")
    complement: Annotated[str, build_text_validator(MAX_ADDRESS_LENGTHS["complement"])] = Field("", alias="complemento")
    district: Annotated[str, build_text_validator(MAX_ADDRESS_LENGTHS["district"])] = Field(alias="bairro")
    city: Annotated[str, build_text_validator(MAX_ADDRESS_LENGTHS["city"])] = Field(alias="cidade")
    uf: Annotated[str, PlainValidator(parse_state_code)] = Field(alias="uf")
    group_code: str = Field(alias="grupo")
    quota_number: Annotated[int, PlainValidator(parse_count_cell)] = Field(alias="cota")
    seller_code: str | None = Field(None, alias="vendedor")
    first_due_date: Annotated[date, PlainValidator(parse_date_cell)] = Field(alias="primeiro_vencimento")
    paid_count: Annotated[int, PlainValidator(parse_count_cell)] = Field(alias="parcelas_pagas")
    installment_cents: Annotated[int | None, PlainValidator(parse_amount_cents)] = Field(None, alias="valor_parcela")
    contemplated_at: Annotated[date | None, PlainValidator(parse_date_cell)] = Field(None, alias="data_contemplacao")

    @property
    def address(self) -> PostalAddress:
        return PostalAddress(self.cep, self.street, self.number, self.complement, self.district, self.city, self.uf)


COLUMNS_BY_FIELD = {name: field.alias for name, field in PortfolioRow.model_fields.items() if field.alias}
REQUIRED_COLUMNS = [
    column for name, column in COLUMNS_BY_FIELD.items() if PortfolioRow.model_fields[name].is_required()
]
