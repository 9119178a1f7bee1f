"""Commands for e-mail that could not be delivered."""

from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.domain.formatting import format_datetime
from cotalume.services import failed_emails

commands = CommandGroup("emails", help="Review and retry failed e-mail.")


@commands.command("list")
def list_failed_emails() -> None:
    """List the e-mails whose every delivery attempt failed."""
    rows = [
        (email.id, format_datetime(email.created_at), email.recipient, email.subject, email.last_error)
        for email in failed_emails.list_failed_emails()
    ]
    print_table(["ID", "Created", "Recipient", "Subject", "Last error"], rows, "There are no failed e-mails.")


@commands.command("retry")
@click.argument("email_ids", type=click.UUID, nargs=-1)
@click.option("--all", "retries_all", is_flag=True, help="Retry every failed e-mail.")
def retry_emails(email_ids: tuple[UUID, ...], retries_all: bool) -> None:
    """Queue failed e-mails again."""
    if retries_all == bool(email_ids):
        raise click.UsageError("pass either EMAIL_IDS or --all")
    queued_count = failed_emails.retry_emails(None if retries_all else email_ids)
    click.echo(f"E-mails queued again: {queued_count}.")
