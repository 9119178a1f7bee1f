"""Reading the portfolio file, and the checks that need no database."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import islice
from typing import NamedTuple

from pydantic import ValidationError

from cotalume.domain.business_codes import normalize_code
from cotalume.domain.csv_tables import CsvHeader, CsvRecord, read_header, read_records
from cotalume.domain.errors import InvalidInputError
from cotalume.domain.portfolio_rows import COLUMNS_BY_FIELD, MEMBER_FIELDS, REQUIRED_COLUMNS, PortfolioRow
from cotalume.domain.quotas import QuotaStatus

MAX_ROW_COUNT = 200_000
MAX_FIRST_DUE_DATE_DELAY = timedelta(days=366)


class RowProblem(NamedTuple):
    """column is None for a problem of the whole row."""

    line_number: int
    column: str | None
    message: str

    def __str__(self) -> str:
        location = f"line {self.line_number}, column {self.column}" if self.column else f"line {self.line_number}"
        return f"{location}: {self.message}"


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"
    message_template = "the file has more than max_row_count={max_row_count} rows; split it"


class NoRowsError(InvalidInputError):
    code = "no_rows"
    message_template = "the file has a header and no rows"


class InvalidRowsError(InvalidInputError):
    code = "invalid_rows"
    message_template = "nothing was imported; invalid_row_count={invalid_row_count}"

    def __init__(self, problems: list[RowProblem]) -> None:
        super().__init__(invalid_row_count=len({problem.line_number for problem in problems}))
        self.problems = sorted(problems, key=lambda problem: problem.line_number)


@dataclass(frozen=True)
class FileMetadata:
    row_count: int
    ignored_titles: list[str]


def build_problem(row: PortfolioRow, field: str, message: str) -> RowProblem:
    return RowProblem(row.line_number, COLUMNS_BY_FIELD[field], message)


def read_portfolio_header(lines: Iterator[str]) -> CsvHeader:
    return read_header(lines, COLUMNS_BY_FIELD.values(), REQUIRED_COLUMNS)


def read_metadata(lines: Iterator[str]) -> FileMetadata:
    """Count the rows without parsing their values, so that an oversized file is refused quickly."""
    header = read_portfolio_header(lines)
    row_count = sum(1 for _ in islice(read_records(lines, header), MAX_ROW_COUNT + 1))
    if row_count == 0:
        raise NoRowsError
    if row_count > MAX_ROW_COUNT:
        raise TooManyRowsError(max_row_count=MAX_ROW_COUNT)
    return FileMetadata(row_count, header.ignored_titles)


def get_imported_status(row: PortfolioRow, term_months: int) -> QuotaStatus:
    if row.paid_count == term_months:
        return QuotaStatus.PAID_OFF
    return QuotaStatus.CONTEMPLATED if row.contemplated_at else QuotaStatus.ACTIVE


def find_value_problems(row: PortfolioRow, today: date) -> Iterator[RowProblem]:
    if row.cep.startswith("0") and row.uf != "SP":
        yield build_problem(row, "cep", f"cep={row.cep} does not match uf={row.uf}; only in SP does a CEP start with 0")
    if row.first_due_date > today + MAX_FIRST_DUE_DATE_DELAY:
        yield build_problem(row, "first_due_date", f"date={row.first_due_date} is more than a year after today={today}")
    if row.contemplated_at and row.contemplated_at > today:
        yield build_problem(row, "contemplated_at", f"date={row.contemplated_at} is after today={today}")


class PortfolioReader:
    """Yields the rows whose cells are valid, and appends each validation failure to problems."""

    def __init__(self, today: date, problems: list[RowProblem]) -> None:
        self.today = today
        self.problems = problems
        self.line_numbers_by_quota: dict[tuple[str, int], int] = {}
        # One joined string per member takes a fifth of the memory of the separate values.
        self.first_members_by_cpf: dict[str, tuple[int, str]] = {}

    def read_rows(self, lines: Iterator[str]) -> Iterator[PortfolioRow]:
        for record in read_records(lines, read_portfolio_header(lines)):
            if row := self.parse_record(record):
                self.problems.extend(find_value_problems(row, self.today))
                self.problems.extend(self.find_repeated_quota_problems(row))
                self.problems.extend(self.find_repeated_member_problems(row))
                yield row

    def parse_record(self, record: CsvRecord) -> PortfolioRow | None:
        if record.has_extra_cells:
            message = "the row has more cells than the header; quote any cell that contains the delimiter"
            self.problems.append(RowProblem(record.line_number, None, message))
            return None
        try:
            return PortfolioRow.model_validate({**record.cells_by_column, "line_number": record.line_number})
        except ValidationError as error:
            for detail in error.errors():
                message = "the cell is empty" if detail["type"] == "missing" else str(detail["ctx"]["error"])
                self.problems.append(RowProblem(record.line_number, str(detail["loc"][0]), message))
            return None

    def find_repeated_quota_problems(self, row: PortfolioRow) -> Iterator[RowProblem]:
        quota = (normalize_code(row.group_code), row.quota_number)
        first_line_number = self.line_numbers_by_quota.setdefault(quota, row.line_number)
        if first_line_number != row.line_number:
            yield build_problem(row, "quota_number", f"the quota is also on line {first_line_number}")

    def find_repeated_member_problems(self, row: PortfolioRow) -> Iterator[RowProblem]:
        values = [getattr(row, field) for field in MEMBER_FIELDS]
        first_line_number, joined_values = self.first_members_by_cpf.setdefault(
            row.cpf, (row.line_number, "\n".join(values))
        )
        for field, value, first_value in zip(MEMBER_FIELDS, values, joined_values.split("\n"), strict=True):
            if value.casefold() != first_value.casefold():
                message = f"the value differs from line {first_line_number}, which has the same cpf"
                yield build_problem(row, field, message)
