"""Commands for data deletion requests."""

from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.domain.deletion import DeletionStatus
from cotalume.domain.formatting import format_cpf, format_datetime
from cotalume.services import deletion

commands = CommandGroup("deletions", help="Complete users' data deletion requests.")


@commands.command("list")
@click.option(
    "--status", type=click.Choice(DeletionStatus, case_sensitive=False), default="received", show_default=True
)
def list_requests(status: DeletionStatus) -> None:
    """List deletion requests, oldest first."""
    rows = [
        (
            request.id,
            request.protocol_number,
            format_datetime(request.created_at),
            request.user.name,
            format_cpf(request.user.cpf),
            ", ".join(request.user.roles),
        )
        for request in deletion.list_requests(status)
    ]
    headers = ["ID", "Protocol", "Received", "Name", "CPF", "Profiles"]
    print_table(headers, rows, f"There are no deletion requests with the status {status}.")


@commands.command("complete")
@click.argument("request_id", type=click.UUID)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def complete_deletion(request_id: UUID, is_confirmed: bool) -> None:
    """Erase the user's login, contact data, preferences and stored mail. Contracts and payments remain."""
    if not is_confirmed:
        user = deletion.get_open_request(request_id).user
        click.confirm(f"Permanently erase the login and contact data of {user.name}?", abort=True)

    result = deletion.complete_deletion(request_id)
    click.echo(f"Completed request {result.request.protocol_number} of {result.request.user.name}.")
    if result.is_address_retained:
        click.echo("The postal address stays until the outstanding balance is paid.")
    for quota in result.quotas_with_active_debit:
        click.echo(f"Cancel the direct debit of {quota.label} with the bank.")
