"""Commands for the CNAB 240 files sent to the bank."""

from pathlib import Path

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.database.remittances import Remittance
from cotalume.domain.formatting import format_datetime
from cotalume.domain.remittances import MAX_REMITTANCE_NUMBER
from cotalume.services import remittances

OUTPUT_DIRECTORY = click.Path(exists=True, file_okay=False, writable=True, path_type=Path)
REMITTANCE_NUMBER = click.IntRange(1, MAX_REMITTANCE_NUMBER)

commands = CommandGroup("remittances", help="Export CNAB 240 remittances for the bank.")


def print_remittance(remittance: Remittance, output_directory: Path) -> None:
    print_fields(
        {
            "File to upload": output_directory / remittance.filename,
            "Slips to register": remittance.registration_count,
            "Slips to write off": remittance.write_off_count,
        }
    )


@commands.command("export")
@click.argument("output_directory", type=OUTPUT_DIRECTORY)
@click.option("--number", type=REMITTANCE_NUMBER, help="Continue the numbering here, after restoring a backup.")
def export_remittance(output_directory: Path, number: int | None) -> None:
    """Write the next remittance, which registers new slips and writes off those that are no longer payable."""
    remittance = remittances.export_remittance(output_directory, number)
    if remittance is None:
        click.echo("No slip is waiting for a remittance. No file was written.")
    else:
        print_remittance(remittance, output_directory)


@commands.command("reproduce")
@click.argument("number", type=REMITTANCE_NUMBER)
@click.argument("output_directory", type=OUTPUT_DIRECTORY)
def reproduce_remittance(number: int, output_directory: Path) -> None:
    """Write the file of an earlier remittance again, byte for byte."""
    print_remittance(remittances.reproduce_remittance(number, output_directory), output_directory)


@commands.command("list")
@click.option("--limit", type=click.IntRange(1, MAX_REMITTANCE_NUMBER), default=20, show_default=True)
def list_remittances(limit: int) -> None:
    """List the remittances, newest first."""
    rows = [
        (
            remittance.number,
            format_datetime(remittance.created_at),
            remittance.registration_count,
            remittance.write_off_count,
            unanswered_count,
        )
        for remittance, unanswered_count in remittances.list_remittances(limit)
    ]
    print_table(
        ["Number", "Exported", "To register", "To write off", "Unanswered"], rows, "No remittance was exported."
    )
