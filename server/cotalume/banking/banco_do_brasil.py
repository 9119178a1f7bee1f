"""Slip numbering for Banco do Brasil with a 7-digit agreement (convênio)."""

import re

BANK_CODE = "001"
BANK_CODE_WITH_DIGIT = "001-9"
BANK_NAME = "Banco do Brasil"
SEQUENCE_LENGTH = 10
# Duplicata de serviço.
DOCUMENT_KIND = "DS"
# The bank's boleto specification prescribes this wording.
PAYMENT_LOCATION = "Pagável em qualquer banco até o vencimento. Após, atualize o boleto no site bb.com.br."


def build_provider_ref(agreement: str, sequence_number: int) -> str:
    """Return the nosso número."""
    return f"{agreement}{sequence_number:0{SEQUENCE_LENGTH}d}"


def parse_provider_ref(text: str) -> str:
    if not re.fullmatch(r"[0-9]{17}", text):
        raise ValueError(f"provider_ref={text!r} must have 17 digits")
    return text


def get_document_number(provider_ref: str) -> str:
    return provider_ref[-SEQUENCE_LENGTH:]


def build_free_field(provider_ref: str, wallet: str) -> str:
    """Return barcode positions 20 to 44."""
    return f"000000{provider_ref}{wallet}"
