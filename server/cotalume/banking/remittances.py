"""Writes CNAB 240 remittance files.

Positions are 1-based and inclusive, as in Banco do Brasil's "Particularidades BB, Leiaute CNAB 240" (August 2017).
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from cotalume.banking.banco_do_brasil import (
    BANK_CODE,
    DOCUMENT_KIND_CODE,
    RECORD_LENGTH,
    RecordType,
    get_document_number,
)
from cotalume.domain.batches import split_into_batches
from cotalume.domain.clock import BUSINESS_TIME_ZONE, get_business_date
from cotalume.domain.formatting import convert_to_ascii
from cotalume.domain.slips import Beneficiary, Payer

# A batch numbers its details with 5 digits, and an instruction takes two.
MAX_BATCH_INSTRUCTION_COUNT = 49_999

# The first position, the last position and the value.
Field = tuple[int, int, int | str]


class RemittanceMovement(StrEnum):
    REGISTER = "01"
    WRITE_OFF = "02"


@dataclass(frozen=True)
class RemittanceHeader:
    number: int
    created_at: datetime
    beneficiary: Beneficiary


@dataclass(frozen=True)
class SlipInstruction:
    movement: RemittanceMovement
    provider_ref: str
    issued_at: datetime
    due_date: date
    amount_cents: int
    payer: Payer


def format_field(value: int | str, width: int) -> str:
    """Numbers are padded with zeros on the left. Text is padded with blanks on the right, or truncated."""
    if isinstance(value, str):
        return convert_to_ascii(value).upper()[:width].ljust(width)
    if value >= 10**width:
        raise ValueError(f"value={value} does not fit width={width}")
    return str(value).zfill(width)


def build_record(batch_number: int, record_type: RecordType, fields: Sequence[Field]) -> str:
    """fields are in position order. Positions that none covers are blank."""
    record = f"{BANK_CODE}{batch_number:04d}{record_type}"
    for start, end, value in fields:
        record = record.ljust(start - 1) + format_field(value, end - start + 1)
    return record.ljust(RECORD_LENGTH)


def format_cnab_date(day: date) -> str:
    return f"{day:%d%m%Y}"


def format_agreement(beneficiary: Beneficiary) -> str:
    """0014 is the bank's product code for collection."""
    return f"{beneficiary.agreement:0>9}0014{beneficiary.wallet}{beneficiary.wallet_variation}"


def format_account(beneficiary: Beneficiary) -> str:
    return f"{beneficiary.branch:0>5}{beneficiary.branch_digit}{beneficiary.account:0>12}{beneficiary.account_digit}"


def build_file_header(header: RemittanceHeader) -> str:
    beneficiary = header.beneficiary
    fields: list[Field] = [
        (18, 18, 2),  # Identified by CNPJ
        (19, 32, beneficiary.cnpj),
        (33, 52, format_agreement(beneficiary)),
        (53, 71, format_account(beneficiary)),
        (73, 102, beneficiary.name),
        (103, 132, "BANCO DO BRASIL S.A."),
        (143, 143, 1),  # Remittance
        (144, 157, f"{header.created_at.astimezone(BUSINESS_TIME_ZONE):%d%m%Y%H%M%S}"),
        (158, 163, header.number),
        (164, 166, 83),  # File layout version
        (167, 171, 0),  # Recording density
    ]
    return build_record(0, RecordType.FILE_HEADER, fields)


def build_batch_header(header: RemittanceHeader, batch_number: int) -> str:
    beneficiary = header.beneficiary
    fields: list[Field] = [
        (9, 9, "R"),  # Remittance
        (10, 11, 1),  # Collection service
        (14, 16, 42),  # Batch layout version that goes with file layout 083
        (18, 18, 2),  # Identified by CNPJ
        (19, 33, beneficiary.cnpj.zfill(15)),
        (34, 53, format_agreement(beneficiary)),
        (54, 72, format_account(beneficiary)),
        (74, 103, beneficiary.name),
        (184, 191, header.number),
        (192, 199, format_cnab_date(get_business_date(header.created_at))),
        (200, 207, 0),  # Credit date
    ]
    return build_record(batch_number, RecordType.BATCH_HEADER, fields)


def list_segment_p_fields(instruction: SlipInstruction, beneficiary: Beneficiary) -> list[Field]:
    return [
        (14, 14, "P"),
        (16, 17, instruction.movement),
        (18, 36, format_account(beneficiary)),
        (38, 57, instruction.provider_ref),
        (58, 58, 7 if beneficiary.wallet == "17" else 1),  # Simple collection
        (59, 59, 1),  # Registered collection
        (60, 60, 1),  # Traditional document
        (61, 61, 2),  # The beneficiary prints the slip
        (62, 62, 2),  # The beneficiary delivers the slip
        (63, 77, get_document_number(instruction.provider_ref)),
        (78, 85, format_cnab_date(instruction.due_date)),
        (86, 100, instruction.amount_cents),
        (101, 105, 0),  # The bank chooses the collecting branch
        (107, 108, DOCUMENT_KIND_CODE),
        (109, 109, "N"),  # Aceite, as printed
        (110, 117, format_cnab_date(get_business_date(instruction.issued_at))),
        (118, 118, 3),  # No interest: the amount already includes the late charges
        (119, 195, 0),  # Interest, discount, IOF and rebate
        (221, 221, 3),  # No protest
        (222, 227, 0),  # Days until protest and automatic write-off
        (228, 229, 9),  # Currency: real
        (230, 239, 0),  # Credit contract
        (240, 240, 1),  # No partial payment
    ]


def list_segment_q_fields(instruction: SlipInstruction) -> list[Field]:
    payer = instruction.payer
    return [
        (14, 14, "Q"),
        (16, 17, instruction.movement),
        (18, 18, 1),  # Identified by CPF
        (19, 33, payer.cpf.zfill(15)),
        (34, 73, payer.name),
        (74, 113, payer.address.street_line),
        (114, 128, payer.address.district),
        (129, 136, payer.address.cep),
        (137, 151, payer.address.city),
        (152, 153, payer.address.uf),
        (154, 169, 0),  # No guarantor
        (210, 212, 0),  # No correspondent bank
    ]


def build_batch(header: RemittanceHeader, batch_number: int, instructions: Sequence[SlipInstruction]) -> Iterator[str]:
    yield build_batch_header(header, batch_number)
    detail_number = 0
    for instruction in instructions:
        for fields in (list_segment_p_fields(instruction, header.beneficiary), list_segment_q_fields(instruction)):
            detail_number += 1
            yield build_record(batch_number, RecordType.DETAIL, [(9, 13, detail_number), *fields])
    # The record count includes the batch's header and trailer.
    yield build_record(batch_number, RecordType.BATCH_TRAILER, [(18, 23, detail_number + 2)])


def build_remittance_file(header: RemittanceHeader, instructions: Sequence[SlipInstruction]) -> bytes:
    batches = list(split_into_batches(instructions, MAX_BATCH_INSTRUCTION_COUNT))
    records = [build_file_header(header)]
    for batch_number, batch in enumerate(batches, start=1):
        records += build_batch(header, batch_number, batch)
    trailer_fields: list[Field] = [(18, 23, len(batches)), (24, 29, len(records) + 1), (30, 35, 0)]
    records.append(build_record(9999, RecordType.FILE_TRAILER, trailer_fields))
    return "\r\n".join([*records, ""]).encode("ascii")
