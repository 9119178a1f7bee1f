"""Commands for quotas."""

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import CPF
from cotalume.domain.formatting import format_cpf, format_currency, format_date, format_percent
from cotalume.domain.statement import StatementInstallment
from cotalume.services import quota_management

commands = CommandGroup("quotas", help="Look up and cancel quotas.")


def print_contract(details: quota_management.ContractDetails) -> None:
    member, seller, statement = details.contract.member, details.contract.seller, details.statement
    print_fields(
        {
            "Quota": details.contract.quota.label,
            "Status": statement.status,
            "Member": member and f"{member.name}, CPF {format_cpf(member.cpf)}",
            "E-mail": member and member.email,
            "Seller": seller and f"{seller.name}, {seller.seller_code}",
            "Contemplated": statement.contemplated_at and format_date(statement.contemplated_at),
            "Paid": f"{statement.paid_count} of {statement.plan.term_months}, {format_percent(statement.percent_paid)}",
            "Balance": format_currency(statement.outstanding_balance_cents),
            "Overdue with charges": format_currency(statement.overdue_total_cents),
            "Payment under review": format_currency(statement.payment_under_review_cents),
        }
    )


def print_installments(installments: list[StatementInstallment]) -> None:
    rows = [
        (
            installment.seq,
            format_date(installment.due_date),
            format_currency(installment.amount_cents),
            installment.status,
            installment.paid_at and format_date(installment.paid_at),
        )
        for installment in installments
    ]
    print_table(["Installment", "Due", "Amount", "Status", "Paid on"], rows, "No installment was paid.")


@commands.command("list")
@click.argument("cpf", type=CPF)
def list_quotas(cpf: str) -> None:
    """List the quotas of the member with CPF."""
    rows = [
        (
            quota.group_code,
            quota.number,
            quota.status,
            format_percent(quota.percent_paid),
            format_currency(quota.outstanding_balance_cents),
            format_currency(quota.overdue_total_cents),
        )
        for quota in quota_management.list_member_quotas(cpf)
    ]
    print_table(["Group", "Quota", "Status", "Paid", "Balance", "Overdue"], rows, "The user has no quotas.")


@commands.command("show")
@click.argument("group_code")
@click.argument("quota_number", type=int)
@click.option("--installments", "shows_installments", is_flag=True, help="Also list the installments.")
def show_quota(group_code: str, quota_number: int, shows_installments: bool) -> None:
    """Show who holds a quota and what they owe."""
    details = quota_management.get_contract_details(group_code, quota_number)
    print_contract(details)
    if shows_installments:
        click.echo()
        print_installments(details.installments)


@commands.command("cancel")
@click.argument("group_code")
@click.argument("quota_number", type=int)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def cancel_quota(group_code: str, quota_number: int, is_confirmed: bool) -> None:
    """Cancel an active or contemplated quota. Nothing more is charged on it."""
    if not is_confirmed:
        print_contract(quota_management.get_contract_details(group_code, quota_number))
        click.confirm("Cancel this quota? This cannot be undone.", abort=True)
    quota = quota_management.cancel_quota(group_code, quota_number)
    click.echo(f"{quota.label} is cancelled.")
