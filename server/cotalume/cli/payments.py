"""Commands for payments."""

from datetime import date

import click

from cotalume.banking.banco_do_brasil import parse_provider_ref
from cotalume.cli.base import CommandGroup
from cotalume.cli.parameters import AMOUNT, DATE, ParsedType
from cotalume.domain.clock import get_today
from cotalume.domain.formatting import format_currency, format_date
from cotalume.domain.payments import PaymentReport
from cotalume.services import payments

commands = CommandGroup("payments", help="Record payments.")


@commands.command("record")
@click.argument("provider_ref", type=ParsedType("provider_ref", parse_provider_ref))
@click.option("--amount", "amount_cents", type=AMOUNT, required=True, help="Amount received, such as 3.443,33.")
@click.option("--date", "paid_at", type=DATE, default=get_today, help="The bank's payment date.  [default: today]")
def record_payment(provider_ref: str, amount_cents: int, paid_at: date) -> None:
    """Record a payment of the slip whose nosso número is PROVIDER_REF."""
    payment = payments.record_payment(PaymentReport(provider_ref, paid_at, amount_cents))

    click.echo(f"Recorded {format_currency(payment.amount_cents)}, paid on {format_date(payment.paid_at)}.")
    if payment.slip is not None:
        quota = payment.slip.contract.quota
        click.echo(f"{quota.label}: the slip is {payment.slip.status} and the quota is {quota.status}.")
    for exception in payment.exceptions:
        click.echo(f"Payment exception: {exception.reason}, {format_currency(exception.unapplied_cents)} unapplied.")
