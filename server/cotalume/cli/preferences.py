"""Commands for direct debit."""

from datetime import datetime
from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.cli.parameters import REASON
from cotalume.database.contracts import Contract
from cotalume.domain.formatting import format_cpf, format_datetime
from cotalume.domain.preferences import BankAccount, DebitStatus
from cotalume.services import debit_cancellations, preferences

STATUS_NAMES = ("requested", "active", "refused", "cancelled")

commands = CommandGroup("debits", help="List direct debits and record the banks' replies.")


def build_debit_row(
    request_id: UUID | None, changed_at: datetime | None, contract: Contract, account: BankAccount | None
) -> list[object]:
    member, quota = contract.approved_member, contract.quota
    return [
        request_id,
        changed_at and format_datetime(changed_at),
        quota.label,
        quota.status,
        member.name,
        format_cpf(member.cpf),
        account and f"{account.bank_code} / {account.branch} / {account.account}-{account.account_digit}",
    ]


def fetch_debit_rows(status_name: str) -> list[list[object]]:
    if status_name == "cancelled":
        return [
            build_debit_row(debit.id, debit.created_at, debit.contract, debit.bank_account)
            for debit in debit_cancellations.list_cancellations()
        ]
    return [
        build_debit_row(debit.debit_request_id, debit.debit_changed_at, debit.contract, debit.bank_account)
        for debit in preferences.list_debits(DebitStatus(status_name))
    ]


@commands.command("list")
@click.option("--status", "status_name", type=click.Choice(STATUS_NAMES), default="requested", show_default=True)
def list_debits(status_name: str) -> None:
    """List direct debits, oldest first. A cancelled one is listed until `record-stop`."""
    print_table(
        ["ID", "Since", "Quota", "Quota status", "Member", "CPF", "Bank / branch / account"],
        fetch_debit_rows(status_name),
        f"There are no {status_name} direct debits.",
    )


@commands.command("record-reply")
@click.argument("request_id", type=click.UUID)
@click.argument("reply", type=click.Choice(["active", "refused"]))
@click.option("--reason", type=REASON, help="The bank's reason for a refusal. Shown to the member.")
def record_reply(request_id: UUID, reply: str, reason: str | None) -> None:
    """Record the bank's reply to a direct debit request."""
    status = DebitStatus(reply)
    if reason and status != DebitStatus.REFUSED:
        raise click.UsageError("--reason requires reply=refused")
    debit = preferences.record_debit_reply(request_id, status, reason)
    click.echo(f"The direct debit of {debit.contract.quota.label} is {status}.")


@commands.command("record-stop")
@click.argument("request_id", type=click.UUID)
def record_stop(request_id: UUID) -> None:
    """Record that a cancelled direct debit was stopped at the bank."""
    quota = debit_cancellations.record_debit_stop(request_id)
    click.echo(f"The cancelled direct debit of {quota.label} is stopped.")
