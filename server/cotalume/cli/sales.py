"""Commands for sales."""

from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import REASON
from cotalume.database.sales import Sale
from cotalume.domain.formatting import format_cpf, format_currency, format_date, format_datetime, format_phone
from cotalume.domain.sales import ClientEmailMismatchError, SaleStatus
from cotalume.services import sale_decisions
from cotalume.services.document_storage import get_document_path
from cotalume.services.sales import get_sale
from cotalume.services.users import find_user_by_cpf

commands = CommandGroup("sales", help="Review, approve and reject sales.")


def build_sale_row(sale: Sale) -> list[object]:
    return [
        sale.id,
        format_datetime(sale.created_at),
        sale.seller.seller_code,
        sale.client.name,
        sale.quotas_label,
        format_currency(sale.total_credit_value_cents),
        ", ".join(document.kind for document in sale.sorted_documents),
    ]


def build_sale_fields(sale: Sale) -> dict[str, object]:
    client = sale.client
    account = find_user_by_cpf(client.cpf)
    return {
        "Proposal": sale.proposal_number,
        "Status": sale.status,
        "Rejection reason": sale.reject_reason,
        "Quotas": sale.quotas_label,
        "Credit": format_currency(sale.total_credit_value_cents),
        "Seller": sale.seller.name,
        "Accepted": format_datetime(sale.accepted_at),
        "Submitted": format_datetime(sale.created_at),
        "Decided": sale.decided_at and format_datetime(sale.decided_at),
        "Proposal e-mail": sale.email_status,
        "Client": client.name,
        "CPF": format_cpf(client.cpf),
        "E-mail": client.email,
        "Phone": format_phone(client.phone),
        "Marital status": client.marital_status,
        "Address": client.address.full_line,
        "Account with this CPF": f"{account.name} ({account.email or 'erased'})" if account else "none",
    }


def build_mismatch_prompt(error: ClientEmailMismatchError) -> str:
    if error.details["account_email"] is None:
        return (
            "Warning: the account with the client's CPF was erased, and keeps its earlier quotas and profiles.\n"
            f"Give the owner of {error.details['sale_email']} access to it?"
        )
    return f"Warning: {error}.\nLink the quotas to that account and keep its address?"


@commands.command("list")
@click.option("--status", type=click.Choice(SaleStatus, case_sensitive=False), default="submitted", show_default=True)
def list_sales(status: SaleStatus) -> None:
    """List sales, oldest first."""
    print_table(
        ["ID", "Submitted", "Seller", "Client", "Quotas", "Credit", "Documents"],
        [build_sale_row(sale) for sale in sale_decisions.list_sales_by_status(status)],
        f"There are no {status} sales.",
    )


@commands.command("show")
@click.argument("sale_id", type=click.UUID)
def show_sale(sale_id: UUID) -> None:
    """Show a sale with its client, first slips and the paths of its documents."""
    sale = get_sale(sale_id)
    print_fields(build_sale_fields(sale))
    click.echo("\nFirst slips:")
    for slip in sale.first_slips:
        amount = format_currency(slip.amount_cents)
        click.echo(f"  {slip.provider_ref}  {amount}, due on {format_date(slip.due_date)}, {slip.status}")
    # A table would fold the paths, which the operator copies.
    click.echo("\nDocuments:")
    for document in sale.sorted_documents:
        click.echo(f"  {document.kind}: {get_document_path(document.storage_key)}")


@commands.command("approve")
@click.argument("sale_id", type=click.UUID)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask when the account's e-mail differs or is erased.")
def approve_sale(sale_id: UUID, is_confirmed: bool) -> None:
    """Approve a sale, and link its quotas to the account with the client's CPF or to a new one."""
    try:
        approval = sale_decisions.approve_sale(sale_id, allows_email_mismatch=is_confirmed)
    except ClientEmailMismatchError as error:
        click.confirm(build_mismatch_prompt(error), abort=True)
        approval = sale_decisions.approve_sale(sale_id, allows_email_mismatch=True)

    click.echo(f"Approved {approval.sale.quotas_label} for {approval.member.name}.")
    if approval.is_first_access:
        click.echo(f"Sign-in instructions are queued for {approval.member.email}.")


@commands.command("reject")
@click.argument("sale_id", type=click.UUID)
@click.option("--reason", type=REASON, required=True, help="Shown to the seller.")
def reject_sale(sale_id: UUID, reason: str) -> None:
    """Reject a sale, cancel its slips and free its quotas."""
    unapplied_cents = sale_decisions.reject_sale(sale_id, reason)
    click.echo("The sale is rejected and its quotas are available again.")
    if unapplied_cents:
        click.echo(f"The client had paid {format_currency(unapplied_cents)}; see `exceptions list`.")
