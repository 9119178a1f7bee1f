"""Reads CNAB 240 return files.

Positions are 1-based and inclusive, as in Banco do Brasil's "Particularidades BB, Leiaute CNAB 240" (August 2017).
"""

import re
from collections import Counter, deque
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date

from cotalume.banking.banco_do_brasil import BANK_CODE, RECORD_LENGTH, RecordType
from cotalume.domain.parsing import parse_date
from cotalume.domain.payments import PaymentReport
from cotalume.domain.remittances import MalformedReturnFileError, RegistrationStatus

# Includes SUB (0x1A), with which mainframe transfers end a file.
BLANK_BYTES = b" \t\x1a"
STATUSES_BY_MOVEMENT = {
    "02": RegistrationStatus.REGISTERED,
    "03": RegistrationStatus.REJECTED,
    "06": RegistrationStatus.PAID,
    "09": RegistrationStatus.WRITTEN_OFF,
    "17": RegistrationStatus.PAID,
    "26": RegistrationStatus.WRITE_OFF_REJECTED,
}


@dataclass(frozen=True)
class ReturnEntry:
    """One pair of segments T and U. payment is set only if the movement is a payment."""

    line_number: int
    movement: str
    provider_ref: str
    reason_codes: list[str]
    payment: PaymentReport | None

    @property
    def status(self) -> RegistrationStatus | None:
        return STATUSES_BY_MOVEMENT.get(self.movement)


@dataclass(frozen=True)
class Record:
    line_number: int
    text: str

    def get_text(self, start: int, end: int) -> str:
        return self.text[start - 1 : end]

    def build_error(self, problem: str) -> MalformedReturnFileError:
        return MalformedReturnFileError(line_number=self.line_number, problem=problem)

    def read_field(self, name: str, start: int, end: int, pattern: str = "[0-9]+") -> str:
        text = self.get_text(start, end)
        if not re.fullmatch(pattern, text):
            raise self.build_error(f"{name}={text!r} at positions {start}-{end} is invalid")
        return text

    def read_date(self, name: str, start: int, end: int) -> date | None:
        digits = self.read_field(name, start, end)
        try:
            return parse_date(f"{digits[:2]}/{digits[2:4]}/{digits[4:]}") if int(digits) else None
        except ValueError as error:
            raise self.build_error(f"{name}={digits!r} at positions {start}-{end} is not a date") from error


def validate_record_count(file_trailer: Record, actual_count: int) -> None:
    record_count = int(file_trailer.read_field("record_count", 24, 29))
    if record_count != actual_count:
        raise file_trailer.build_error(f"record_count={record_count} differs from actual_count={actual_count}")


class ReturnFileParser:
    def __init__(self, content: bytes) -> None:
        # Real files have trimmed and overlong lines.
        self.records = deque(
            Record(line_number, line.decode("latin-1").ljust(RECORD_LENGTH))
            for line_number, line in enumerate(content.splitlines(), start=1)
            if line.strip(BLANK_BYTES)
        )
        self.last_line_number = self.records[-1].line_number if self.records else 1
        self.payment_counts: Counter[PaymentReport] = Counter()

    def is_next(self, record_type: RecordType) -> bool:
        return bool(self.records) and self.records[0].get_text(8, 8) == record_type

    def pop_record(self, record_type: RecordType) -> Record:
        expected = f"a CNAB 240 {record_type.name.lower()} record"
        if not self.records:
            raise MalformedReturnFileError(
                line_number=self.last_line_number, problem=f"the file ends before {expected}"
            )
        record = self.records.popleft()
        if record.get_text(8, 8) != record_type:
            raise record.build_error(f"expected {expected}, found record_type={record.get_text(8, 8)!r}")
        if record.get_text(1, 3) != BANK_CODE:
            raise record.build_error(f"expected bank_code={BANK_CODE!r}, found {record.get_text(1, 3)!r}")
        return record

    def read_file(self) -> list[ReturnEntry]:
        record_count = len(self.records)
        header = self.pop_record(RecordType.FILE_HEADER)
        if header.get_text(143, 143) != "2":
            raise header.build_error(
                f"this is not a return file: position 143 is {header.get_text(143, 143)!r}, not '2'"
            )

        entries: list[ReturnEntry] = []
        while self.is_next(RecordType.BATCH_HEADER):
            entries += self.read_batch()
        trailer = self.pop_record(RecordType.FILE_TRAILER)
        if self.records:
            raise self.records[0].build_error("a record follows the file trailer")
        # A file without entries changes nothing, whatever its trailer says.
        if entries:
            validate_record_count(trailer, record_count)
        return entries

    def read_batch(self) -> Iterator[ReturnEntry]:
        self.pop_record(RecordType.BATCH_HEADER)
        while self.is_next(RecordType.DETAIL):
            record = self.pop_record(RecordType.DETAIL)
            # The optional segment Y identifies the cheque that paid the previous entry.
            if record.read_field("segment", 14, 14, "[TY]") == "T":
                yield self.read_entry(record, self.pop_record(RecordType.DETAIL))
        self.pop_record(RecordType.BATCH_TRAILER)

    def read_entry(self, segment_t: Record, segment_u: Record) -> ReturnEntry:
        movement = segment_t.read_field("movement", 16, 17)
        if (segment_u.get_text(14, 14), segment_u.get_text(16, 17)) != ("U", movement):
            raise segment_u.build_error(f"expected segment U with movement={movement}")
        provider_ref = segment_t.read_field("provider_ref", 38, 57, "[0-9A-Z ]+").strip()
        reason_codes = re.findall(r"\w\w", segment_t.read_field("reason_codes", 214, 223, "[0-9A-Z ]+"))
        # Only the movement says that a slip was paid: a registration can also carry a paid amount.
        is_paid = STATUSES_BY_MOVEMENT.get(movement) == RegistrationStatus.PAID
        return ReturnEntry(
            line_number=segment_t.line_number,
            movement=movement,
            provider_ref=provider_ref,
            reason_codes=[code for code in reason_codes if code != "00"],
            payment=self.read_payment(provider_ref, segment_u) if is_paid else None,
        )

    def read_payment(self, provider_ref: str, segment_u: Record) -> PaymentReport:
        paid_at = segment_u.read_date("event_date", 138, 145) or segment_u.read_date("credit_date", 146, 153)
        if paid_at is None:
            raise segment_u.build_error("the payment has neither an event_date nor a credit_date")
        report = PaymentReport(provider_ref, paid_at, int(segment_u.read_field("amount_paid", 78, 92)))
        self.payment_counts[report] += 1
        return replace(report, ordinal=self.payment_counts[report])


def parse_return_file(content: bytes) -> list[ReturnEntry]:
    return ReturnFileParser(content).read_file()
