"""Commands for changes of registration details."""

from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.cli.parameters import REASON
from cotalume.database.details import ProfileChange
from cotalume.domain.formatting import format_cpf, format_datetime, format_phone
from cotalume.services import details

commands = CommandGroup("details", help="Review members' changes of registration details.")


def format_differences(change: ProfileChange) -> str:
    user, payload = change.user, change.payload
    values_by_label = {
        "E-mail": (user.email, payload.email),
        "Phone": (user.phone and format_phone(user.phone), format_phone(payload.phone)),
        "Marital status": (user.marital_status, payload.marital_status),
        "Address": (user.address and user.address.value.full_line, payload.address.full_line),
    }
    return "\n".join(
        f"{label}: {old_value or 'none'} -> {new_value or 'none'}"
        for label, (old_value, new_value) in values_by_label.items()
        if old_value != new_value
    )


def build_change_row(change: ProfileChange) -> list[object]:
    user = change.user
    return [change.id, format_datetime(change.created_at), user.name, format_cpf(user.cpf), format_differences(change)]


@commands.command("list")
def list_changes() -> None:
    """List the pending changes, oldest first, with their old and new values."""
    print_table(
        ["ID", "Requested", "Member", "CPF", "Changes"],
        [build_change_row(change) for change in details.list_pending_changes()],
        "There are no pending profile changes.",
    )


@commands.command("apply")
@click.argument("change_id", type=click.UUID)
def apply_change(change_id: UUID) -> None:
    """Apply a pending change to the member's account."""
    change = details.apply_change(change_id)
    click.echo(f"The details of {change.user.name} are updated.")


@commands.command("reject")
@click.argument("change_id", type=click.UUID)
@click.option("--reason", type=REASON, required=True, help="Shown to the member.")
def reject_change(change_id: UUID, reason: str) -> None:
    """Reject a pending change."""
    change = details.reject_change(change_id, reason)
    click.echo(f"The change requested by {change.user.name} is rejected.")
