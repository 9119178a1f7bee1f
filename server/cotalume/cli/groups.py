"""Commands for groups."""

from datetime import date
from decimal import Decimal
from functools import partial

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.cli.parameters import AMOUNT, DATE, ParsedType
from cotalume.database.quotas import Group
from cotalume.domain.business_codes import parse_code
from cotalume.domain.formatting import format_currency, format_date, format_percent
from cotalume.domain.installments import MAX_TERM_MONTHS
from cotalume.domain.parsing import parse_percent_as_rate
from cotalume.domain.quotas import MAX_GROUP_CODE_LENGTH, MAX_GROUP_QUOTA_COUNT, GroupStatus
from cotalume.services import group_management

GROUP_STATUS = click.Choice(GroupStatus, case_sensitive=False)
PERCENT = ParsedType("percent", parse_percent_as_rate)

commands = CommandGroup("groups", help="Create groups and change their status.")


@commands.command("create")
@click.argument("code", type=ParsedType("code", partial(parse_code, max_length=MAX_GROUP_CODE_LENGTH)))
@click.option("--credit-value", "credit_value_cents", type=AMOUNT, required=True, help="Such as 80.000,00.")
@click.option("--term-months", type=click.IntRange(1, MAX_TERM_MONTHS), required=True, help="Number of installments.")
@click.option("--admin-fee", "admin_fee_rate", type=PERCENT, required=True, help="For the whole term, such as 16,5.")
@click.option("--reserve-fund", "reserve_fund_rate", type=PERCENT, required=True, help="For the whole term, such as 2.")
@click.option("--start-date", type=DATE, required=True, help="Its day of the month is the installments' due day.")
@click.option("--quota-count", type=click.IntRange(1, MAX_GROUP_QUOTA_COUNT), required=True, help="Numbered from 1.")
@click.option("--status", type=GROUP_STATUS, default="forming", show_default=True)
def create_group(
    code: str,
    credit_value_cents: int,
    term_months: int,
    admin_fee_rate: Decimal,
    reserve_fund_rate: Decimal,
    start_date: date,
    quota_count: int,
    status: GroupStatus,
) -> None:
    """Create the group CODE and its available quotas."""
    group = Group(
        code=code,
        credit_value_cents=credit_value_cents,
        term_months=term_months,
        admin_fee_rate=admin_fee_rate,
        reserve_fund_rate=reserve_fund_rate,
        start_date=start_date,
        status=status,
    )
    group_management.create_group(group, quota_count)
    installment = format_currency(group.plan.installment.amount_cents)
    click.echo(f"Created group {code} with {quota_count} quotas and {term_months} installments of {installment}.")


def build_group_row(occupancy: group_management.GroupOccupancy) -> list[object]:
    group = occupancy.group
    plan = group.plan
    return [
        group.code,
        group.status,
        format_date(group.start_date),
        format_currency(plan.credit_value_cents),
        f"{plan.term_months} × {format_currency(plan.installment.amount_cents)}",
        format_percent(plan.admin_fee_pct),
        format_percent(plan.reserve_fund_pct),
        f"{occupancy.sold_count} of {occupancy.quota_count}",
    ]


@commands.command("list")
def list_groups() -> None:
    """List the groups and how many of their quotas are sold."""
    print_table(
        ["Group", "Status", "Start", "Credit", "Installments", "Admin fee", "Reserve fund", "Sold"],
        [build_group_row(occupancy) for occupancy in group_management.list_group_occupancy()],
        "There are no groups. Create one with `groups create`.",
    )


@commands.command("set-status")
@click.argument("code")
@click.argument("status", type=GROUP_STATUS)
def set_group_status(code: str, status: GroupStatus) -> None:
    """Change the status of the group CODE. A closed group's quotas cannot be reserved or sold."""
    group = group_management.set_group_status(code, status)
    click.echo(f"Group {group.code} is {group.status}.")
