"""Commands for direct debit."""

from functools import partial
from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.cli.parameters import ParsedType
from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.contacts import parse_text
from cotalume.domain.formatting import format_cpf, format_datetime
from cotalume.domain.preferences import MAX_REFUSAL_REASON_LENGTH, DebitStatus
from cotalume.services import preferences

REFUSAL_REASON = ParsedType("text", partial(parse_text, max_length=MAX_REFUSAL_REASON_LENGTH))
STATUSES_BY_NAME = {
    "requested": DebitStatus.REQUESTED,
    "active": DebitStatus.ACTIVE,
    "refused": DebitStatus.REFUSED,
    "cancelled": DebitStatus.NONE,
}

commands = CommandGroup("debits", help="List direct debits and record the banks' replies.")


def build_debit_row(debit: PaymentPreferences) -> list[object]:
    member, quota, account = debit.contract.approved_member, debit.contract.quota, debit.bank_account
    return [
        debit.debit_request_id,
        debit.debit_changed_at and format_datetime(debit.debit_changed_at),
        quota.label,
        quota.status,
        member.name,
        format_cpf(member.cpf),
        account and f"{account.bank_code} / {account.branch} / {account.account}-{account.account_digit}",
    ]


@commands.command("list")
@click.option("--status", "status_name", type=click.Choice(STATUSES_BY_NAME), default="requested", show_default=True)
def list_debits(status_name: str) -> None:
    """List direct debits, oldest first."""
    print_table(
        ["ID", "Since", "Quota", "Quota status", "Member", "CPF", "Bank / branch / account"],
        [build_debit_row(debit) for debit in preferences.list_debits(STATUSES_BY_NAME[status_name])],
        f"There are no {status_name} direct debits.",
    )


@commands.command("record-reply")
@click.argument("request_id", type=click.UUID)
@click.argument("reply", type=click.Choice(["active", "refused"]))
@click.option("--reason", type=REFUSAL_REASON, help="The bank's reason for a refusal. Shown to the member.")
def record_reply(request_id: UUID, reply: str, reason: str | None) -> None:
    """Record the bank's reply to a direct debit request."""
    status = DebitStatus(reply)
    if reason and status != DebitStatus.REFUSED:
        raise click.UsageError("--reason requires reply=refused")
    debit = preferences.record_debit_reply(request_id, status, reason)
    click.echo(f"The direct debit of {debit.contract.quota.label} is {status}.")
