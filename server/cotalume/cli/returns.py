"""The command for the CNAB 240 files received from the bank."""

from pathlib import Path

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import INPUT_FILE
from cotalume.domain.formatting import format_currency
from cotalume.domain.remittances import RegistrationStatus
from cotalume.services import returns

commands = CommandGroup("returns", help="Import the bank's CNAB 240 return files.")


@commands.command("import")
@click.argument("path", metavar="FILE", type=INPUT_FILE)
def import_return(path: Path) -> None:
    """Record a return file's registrations, rejections and payments.

    Repeating it records nothing twice, and completes an import that was interrupted.
    """
    summary = returns.import_return(path.read_bytes())
    if summary.entry_count == 0:
        click.echo("The return file has no entries.")
        return

    print_fields(
        {
            "Entries in the file": summary.entry_count,
            "New registrations": summary.counts_by_status[RegistrationStatus.REGISTERED],
            "New rejections": summary.counts_by_status[RegistrationStatus.REJECTED],
            "New write-offs": summary.counts_by_status[RegistrationStatus.WRITTEN_OFF],
            "New payments": f"{summary.payment_count}, totalling {format_currency(summary.paid_cents)}",
            "New payment exceptions": summary.exception_count,
        }
    )
    rows = [
        (entry.line_number, entry.provider_ref, entry.movement, " ".join(entry.reason_codes), warning)
        for entry, warning in summary.warnings
    ]
    click.echo()
    print_table(["Line", "Nosso número", "Movement", "Reasons", "Warning"], rows, "No entry needs attention.")
