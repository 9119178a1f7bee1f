"""Personal identifiers and contact data. Each parser returns the stored form or raises ValueError.

Messages omit the value, because they can reach a log.
"""

import re
from dataclasses import dataclass

import email_validator
from stdnum.br import cpf

from cotalume.domain.formatting import format_cep

STATE_CODES = (
    *("AC", "AL", "AM", "AP", "BA", "CE", "DF", "ES", "GO", "MA", "MG", "MS", "MT", "PA"),
    *("PB", "PE", "PI", "PR", "RJ", "RN", "RO", "RR", "RS", "SC", "SE", "SP", "TO"),
)
MAX_NAME_LENGTH = 120
MAX_EMAIL_LENGTH = 254
MAX_ADDRESS_LENGTHS = {"street": 120, "number": 10, "complement": 60, "district": 60, "city": 60}


@dataclass(frozen=True)
class PostalAddress:
    cep: str
    street: str
    number: str
    complement: str
    district: str
    city: str
    uf: str

    @property
    def street_line(self) -> str:
        return ", ".join(part for part in (self.street, self.number, self.complement) if part)

    @property
    def locality_line(self) -> str:
        return f"{self.district}, {self.city}/{self.uf}, CEP {format_cep(self.cep)}"

    @property
    def full_line(self) -> str:
        return f"{self.street_line}, {self.locality_line}"


def parse_cpf(text: str) -> str:
    digits = cpf.compact(text)
    # Repeated digits pass the checksum but are never issued.
    if not cpf.is_valid(digits) or len(set(digits)) == 1:
        raise ValueError("cpf must have 11 digits with valid check digits")
    return digits


def parse_email(text: str) -> str:
    try:
        address = email_validator.validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except email_validator.EmailNotValidError as error:
        raise ValueError("email is not a valid address") from error
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def parse_cep(text: str) -> str:
    digits = re.sub(r"[\s.-]", "", text)
    if not re.fullmatch(r"[0-9]{8}", digits):
        raise ValueError("cep must have 8 digits")
    return digits


def parse_phone(text: str) -> str:
    match = re.fullmatch(r"(?:\+?55|0)?([1-9]{2}[0-9]{8,9})", re.sub(r"[\s().-]", "", text))
    if match is None:
        raise ValueError("phone must have an area code and 8 or 9 digits")
    return match.group(1)


def parse_state_code(text: str) -> str:
    state_code = text.strip().upper()
    if state_code not in STATE_CODES:
        raise ValueError("uf must be a Brazilian state code")
    return state_code
