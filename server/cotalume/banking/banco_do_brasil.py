"""Slip numbering and shared CNAB 240 constants for Banco do Brasil with a 7-digit agreement (convênio)."""

import re
from enum import StrEnum

from cotalume.domain.slip_barcode import parse_barcode

BANK_CODE = "001"
BANK_CODE_WITH_DIGIT = "001-9"
BANK_NAME = "Banco do Brasil"
SEQUENCE_LENGTH = 10
RECORD_LENGTH = 240
# Duplicata de serviço, as printed and as coded in a remittance.
DOCUMENT_KIND = "DS"
DOCUMENT_KIND_CODE = "04"
# The bank's boleto specification prescribes this wording.
PAYMENT_LOCATION = "Pagável em qualquer banco até o vencimento. Após, atualize o boleto no site bb.com.br."


class RecordType(StrEnum):
    FILE_HEADER = "0"
    BATCH_HEADER = "1"
    DETAIL = "3"
    BATCH_TRAILER = "5"
    FILE_TRAILER = "9"


def build_provider_ref(agreement: str, sequence_number: int) -> str:
    """Return the nosso número."""
    return f"{agreement}{sequence_number:0{SEQUENCE_LENGTH}d}"


def parse_provider_ref(text: str) -> str:
    if not re.fullmatch(r"[0-9]{17}", text):
        raise ValueError(f"provider_ref={text!r} must have 17 digits")
    return text


def extract_provider_ref(text: str) -> str:
    """Return the nosso número of a barcode, a typeable line or a nosso número."""
    digits = re.sub(r"[\s.]", "", text)
    if not re.fullmatch(r"[0-9]{17}|[0-9]{44}|[0-9]{47}", digits):
        raise ValueError(f"reference={text!r} must have 17, 44 or 47 digits")
    return digits if len(digits) == 17 else parse_barcode(digits)[25:42]


def get_document_number(provider_ref: str) -> str:
    return provider_ref[-SEQUENCE_LENGTH:]


def build_free_field(provider_ref: str, wallet: str) -> str:
    """Return barcode positions 20 to 44."""
    return f"000000{provider_ref}{wallet}"
