"""Commands for bids."""

from datetime import date

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_fields, print_table
from cotalume.cli.parameters import DATE
from cotalume.database.bids import Bid
from cotalume.domain.clock import get_today
from cotalume.domain.formatting import format_currency, format_date, format_datetime, format_percent
from cotalume.services import bid_management

commands = CommandGroup("bids", help="List bids and record the payment of winning ones.")


def build_bid_row(bid: Bid) -> list[object]:
    return [
        bid.protocol_number,
        bid.assembly.group.code,
        bid.contract.quota.number,
        format_datetime(bid.assembly.date),
        format_percent(bid.percent),
        format_currency(bid.value_cents),
        format_datetime(bid.created_at),
        bid.status,
        bid.paid_at and format_date(bid.paid_at),
    ]


@commands.command("list")
@click.argument("group_code", required=False)
@click.option("--all", "includes_closed", is_flag=True, help="Also list the cancelled, lost and paid bids.")
def list_bids(group_code: str | None, includes_closed: bool) -> None:
    """List the bids that await a result or a payment, by assembly and highest percent first."""
    print_table(
        ["Protocol", "Group", "Quota", "Assembly", "Percent", "Value", "Submitted", "Status", "Paid on"],
        [build_bid_row(bid) for bid in bid_management.list_bids(group_code, includes_closed=includes_closed)],
        "No bid matches.",
    )


@commands.command("record-payment")
@click.argument("protocol_number")
@click.option("--date", "paid_at", type=DATE, default=get_today, help="The bank's payment date.  [default: today]")
def record_payment(protocol_number: str, paid_at: date) -> None:
    """Record the payment of the winning bid with PROTOCOL_NUMBER: its value, capped at the outstanding balance."""
    settlement = bid_management.record_bid_payment(protocol_number, paid_at)

    allocation = settlement.allocation
    click.echo(f"Recorded {format_currency(allocation.amount_cents)}, paid on {format_date(paid_at)}.")
    print_fields(
        {
            "Quota": f"{settlement.quota.label}, {settlement.quota.status}",
            "Installments settled": allocation.settled_count,
            "Credit on the last unpaid one": format_currency(allocation.remainder_cents),
        }
    )
