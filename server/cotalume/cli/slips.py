"""Commands for slips."""

import click

from cotalume.banking.banco_do_brasil import extract_provider_ref
from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import ParsedType
from cotalume.database.remittances import SlipRegistration
from cotalume.domain.formatting import format_cpf, format_currency, format_date, format_datetime, format_number_ranges
from cotalume.domain.slip_barcode import format_typeable_line
from cotalume.services import slip_management

MAX_SKIPPED_COUNT = 100_000_000

commands = CommandGroup("slips", help="Look up slips and their status at the bank.")


def format_bank_status(registration: SlipRegistration | None) -> str:
    return registration.status if registration else "not sent"


@commands.command("list")
@click.argument("group_code")
@click.argument("quota_number", type=int)
def list_slips(group_code: str, quota_number: int) -> None:
    """List a quota's slips, newest first."""
    rows = [
        (
            slip.provider_ref,
            slip.type,
            format_number_ranges(item.seq for item in slip.items),
            format_currency(slip.amount_cents),
            format_date(slip.due_date),
            slip.status,
            format_bank_status(registration),
        )
        for slip, registration in slip_management.list_quota_slips(group_code, quota_number)
    ]
    headers = ["Nosso número", "Type", "Installments", "Amount", "Due", "Status", "At the bank"]
    print_table(headers, rows, "The quota has no slips.")


@commands.command("show")
@click.argument("provider_ref", metavar="REFERENCE", type=ParsedType("reference", extract_provider_ref))
def show_slip(provider_ref: str) -> None:
    """Show the slip whose nosso número, typeable line or barcode is REFERENCE."""
    slip, registration = slip_management.get_slip_details(provider_ref)
    print_fields(
        {
            "Nosso número": slip.provider_ref,
            "Quota": slip.contract.quota.label,
            "Payer": f"{slip.payer.name}, CPF {format_cpf(slip.payer.cpf)}",
            "Type": slip.type,
            "Installments": format_number_ranges(item.seq for item in slip.items),
            "Amount": format_currency(slip.amount_cents),
            "Issued": format_datetime(slip.issued_at),
            "Due": format_date(slip.due_date),
            "Status": slip.status,
            "Paid on": slip.paid_at and format_date(slip.paid_at),
            "Cancel reason": slip.cancel_reason,
            "Bank's reason": slip.bank_rejection,
            "At the bank": format_bank_status(registration),
            "Remittance": registration and registration.remittance_number,
            "Write-off remittance": registration and registration.write_off_remittance_number,
            "Typeable line": format_typeable_line(slip.typeable_line) if slip.is_payable else None,
        }
    )


@commands.command("skip-numbers")
@click.argument("skipped_count", metavar="COUNT", type=click.IntRange(1, MAX_SKIPPED_COUNT))
def skip_slip_numbers(skipped_count: int) -> None:
    """Leave COUNT nosso números unused, after restoring a backup.

    Slips issued after the backup still exist at the bank, so their numbers must not be issued again.
    """
    click.echo(f"The next slip's sequence number is {slip_management.skip_slip_numbers(skipped_count)}.")
