"""The command that imports an existing portfolio."""

from pathlib import Path
from typing import TextIO

import click
from rich.console import Console
from rich.progress import Progress

from cotalume.cli.base import CommandGroup
from cotalume.cli.parameters import INPUT_FILE
from cotalume.domain.portfolio_import import InvalidRowsError
from cotalume.services import portfolio_import
from cotalume.services.portfolio_import import ImportPhase, ImportSummary

commands = CommandGroup("portfolio", help="Import an existing portfolio.")


def open_csv_file(path: Path, encoding: str) -> TextIO:
    if not path.is_file():
        raise click.BadParameter("a pipe cannot be imported, because it is read more than once", param_hint="FILE")
    try:
        return path.open(encoding=encoding, newline="")
    except LookupError as error:
        raise click.BadParameter(f"encoding={encoding!r} is not a text encoding", param_hint="--encoding") from error


def run_import(file: TextIO, is_dry_run: bool) -> ImportSummary:
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_ids = {phase: progress.add_task(phase.capitalize(), visible=False) for phase in ImportPhase}

        def report_progress(phase: ImportPhase, processed_count: int, row_count: int) -> None:
            progress.update(task_ids[phase], completed=processed_count, total=row_count, visible=True)

        return portfolio_import.import_portfolio(file, report_progress, is_dry_run=is_dry_run)


@commands.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
@click.option("--encoding", default="utf-8", show_default=True, help="Excel's plain CSV format is cp1252.")
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Check every row and change nothing.")
def import_portfolio(path: Path, encoding: str, is_dry_run: bool) -> None:
    """Import members and their quotas from a CSV file: every row, or none."""
    try:
        with open_csv_file(path, encoding) as file:
            summary = run_import(file, is_dry_run)
    except UnicodeError as error:
        raise click.ClickException(
            f"the file is not CSV text in encoding={encoding}; save it as CSV UTF-8, "
            "or name its encoding with --encoding, such as --encoding cp1252"
        ) from error
    except InvalidRowsError as error:
        for problem in error.problems:
            click.echo(str(problem), err=True)
        raise

    if summary.metadata.ignored_titles:
        click.echo(f"Ignored columns: {', '.join(map(repr, summary.metadata.ignored_titles))}.", err=True)
    click.echo(f"Quotas {'to import' if is_dry_run else 'imported'}: {summary.new_count}.")
    if summary.skipped_count:
        click.echo(f"Quotas imported earlier and left unchanged: {summary.skipped_count}.")
    if is_dry_run:
        click.echo("Every row is valid. Nothing was changed, because this is a dry run.")
