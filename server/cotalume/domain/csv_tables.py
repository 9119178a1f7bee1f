"""CSV as spreadsheets save it: any common delimiter, title rows above the header, and empty rows."""

import csv
import re
from collections import Counter
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from itertools import islice

from cotalume.domain.errors import InvalidInputError
from cotalume.domain.formatting import convert_to_ascii

DELIMITERS = (";", ",", "\t", "|")
MAX_HEADER_LINE_NUMBER = 20
MIN_HEADER_MATCH_COUNT = 3
IGNORED_HEADER_WORDS = {"de", "da", "do"}


class MalformedCsvError(InvalidInputError):
    code = "malformed_csv"
    message_template = "line {line_number}: {problem}"


class HeaderNotFoundError(InvalidInputError):
    code = "header_not_found"
    message_template = "none of the first {line_count} lines is a header with the columns {columns}"


@dataclass(frozen=True)
class CsvHeader:
    """columns has the canonical name at each index, or None for a column that is ignored."""

    line_number: int
    delimiter: str
    titles: list[str]
    columns: list[str | None]

    @property
    def ignored_titles(self) -> list[str]:
        return [title for title, column in zip(self.titles, self.columns, strict=True) if title and column is None]


@dataclass(frozen=True)
class CsvRecord:
    """cells_by_column omits empty cells."""

    line_number: int
    cells_by_column: dict[str, str]
    has_extra_cells: bool


def normalize_title(title: str) -> str:
    """Return the same key for "Data de Contemplação" and "data_contemplacao"."""
    words = re.findall(r"[a-z0-9]+", convert_to_ascii(title).lower())
    return "".join(word for word in words if word not in IGNORED_HEADER_WORDS)


def read_cells(lines: Iterator[str], delimiter: str, first_line_number: int) -> Iterator[tuple[int, list[str]]]:
    """Yield each row with the number of the line on which it starts."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = first_line_number
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = first_line_number + reader.line_num
    except csv.Error as error:
        raise MalformedCsvError(line_number=line_number, problem=f"check the row's quotes: {error}") from error


def split_titles(line: str, delimiter: str) -> list[str]:
    try:
        return [title.strip() for title in next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))]
    except csv.Error:
        return []


def validate_header(header: CsvHeader, required_columns: Collection[str]) -> None:
    if missing := [column for column in required_columns if column not in header.columns]:
        problem = f"the header lacks the columns {', '.join(missing)}"
        raise MalformedCsvError(line_number=header.line_number, problem=problem)
    if repeated := [column for column, count in Counter(header.columns).items() if column and count > 1]:
        problem = f"the header repeats the columns {', '.join(repeated)}"
        raise MalformedCsvError(line_number=header.line_number, problem=problem)


def read_header(lines: Iterator[str], known_columns: Collection[str], required_columns: Collection[str]) -> CsvHeader:
    """Consume lines up to the header: the first one that a delimiter splits into known columns."""
    columns_by_key = {normalize_title(column): column for column in known_columns}
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            titles = split_titles(line, delimiter)
            columns = [columns_by_key.get(normalize_title(title)) for title in titles]
            if sum(column is not None for column in columns) >= MIN_HEADER_MATCH_COUNT:
                header = CsvHeader(line_number, delimiter, titles, columns)
                validate_header(header, required_columns)
                return header
    raise HeaderNotFoundError(line_count=MAX_HEADER_LINE_NUMBER, columns=", ".join(required_columns))


def read_records(lines: Iterator[str], header: CsvHeader) -> Iterator[CsvRecord]:
    """Yield the rows after the header, except empty ones and repetitions of the header."""
    for line_number, cells in read_cells(lines, header.delimiter, header.line_number + 1):
        if any(cells) and cells != header.titles:
            cells_by_column = {
                column: cell for column, cell in zip(header.columns, cells, strict=False) if column and cell
            }
            yield CsvRecord(line_number, cells_by_column, has_extra_cells=any(cells[len(header.columns) :]))
