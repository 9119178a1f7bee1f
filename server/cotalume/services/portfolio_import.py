"""Importing an existing portfolio from a CSV file, in one transaction.

The file is streamed in batches, twice: every row is checked before the first is inserted.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import TextIO

from cotalume.database.base import db
from cotalume.domain.batches import split_into_batches
from cotalume.domain.clock import get_today
from cotalume.domain.portfolio_import import FileMetadata, InvalidRowsError, PortfolioReader, RowProblem, read_metadata
from cotalume.services.group_management import publish_group_change
from cotalume.services.portfolio_inserts import add_holdings
from cotalume.services.portfolio_matching import Holding, RowMatcher
from cotalume.services.quotas import lock_quotas_in_batches

ROW_BATCH_SIZE = 200


class ImportPhase(StrEnum):
    CHECKING = auto()
    IMPORTING = auto()


# Receives the phase, the count of rows that it has processed and the total row count.
ProgressCallback = Callable[[ImportPhase, int, int], None]


@dataclass(frozen=True)
class ImportSummary:
    metadata: FileMetadata
    new_count: int

    @property
    def skipped_count(self) -> int:
        return self.metadata.row_count - self.new_count


def read_new_holdings(file: TextIO, report_row_count: Callable[[int], None]) -> Iterator[list[Holding]]:
    """Yield batches until a row is invalid. Then check the remaining rows and raise InvalidRowsError."""
    file.seek(0)
    problems: list[RowProblem] = []
    matcher = RowMatcher(problems)
    row_count = 0
    for rows in split_into_batches(PortfolioReader(get_today(), problems).read_rows(file), ROW_BATCH_SIZE):
        holdings = matcher.match_rows(rows)
        if holdings and not problems:
            yield holdings
        row_count += len(rows)
        report_row_count(row_count)
    if problems:
        raise InvalidRowsError(problems)


def import_portfolio(file: TextIO, report_progress: ProgressCallback, *, is_dry_run: bool) -> ImportSummary:
    metadata = read_metadata(file)

    def read_batches(phase: ImportPhase) -> Iterator[list[Holding]]:
        return read_new_holdings(file, lambda row_count: report_progress(phase, row_count, metadata.row_count))

    quota_ids = [holding.quota_id for holdings in read_batches(ImportPhase.CHECKING) for holding in holdings]
    if is_dry_run or not quota_ids:
        return ImportSummary(metadata, len(quota_ids))

    lock_quotas_in_batches(quota_ids)
    new_count = 0
    for holdings in read_batches(ImportPhase.IMPORTING):
        add_holdings(holdings)
        new_count += len(holdings)
    publish_group_change()
    db.session.commit()
    return ImportSummary(metadata, new_count)
