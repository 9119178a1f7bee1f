"""Commands for payment exceptions."""

from uuid import UUID

import click

from cotalume.cli.base import CommandGroup
from cotalume.cli.output import print_table
from cotalume.database.payments import PaymentException
from cotalume.domain.formatting import format_currency, format_date
from cotalume.domain.payment_exceptions import PaymentApplication
from cotalume.domain.payments import ExceptionResolution
from cotalume.services import payment_exceptions

commands = CommandGroup("exceptions", help="Review payments that did not match their slips.")


def build_exception_row(exception: PaymentException) -> list[object]:
    payment = exception.payment
    return [
        exception.id,
        exception.reason,
        payment.contract and payment.contract.quota.label,
        payment.provider_ref,
        format_date(payment.paid_at),
        format_currency(payment.amount_cents),
        format_currency(exception.unapplied_cents),
        f"applied to {exception.applied_to}" if exception.applied_to else exception.resolution or "open",
    ]


@commands.command("list")
@click.option("--closed", "is_closed", is_flag=True, help="List the closed exceptions instead.")
def list_exceptions(is_closed: bool) -> None:
    """List the open payment exceptions, oldest first."""
    print_table(
        ["ID", "Reason", "Quota", "Nosso número", "Paid on", "Paid", "Unapplied", "Status"],
        [build_exception_row(exception) for exception in payment_exceptions.list_exceptions(is_closed=is_closed)],
        f"There are no {'closed' if is_closed else 'open'} payment exceptions.",
    )


@commands.command("close")
@click.argument("exception_id", type=click.UUID)
@click.argument("resolution", type=click.Choice(ExceptionResolution, case_sensitive=False))
@click.option("--installment", "seqs", type=int, multiple=True, help="Number of an installment to settle. Repeatable.")
@click.option("--quota", type=(str, int), metavar="GROUP NUMBER", help="Apply to this quota, not the payment's own.")
@click.option("--waive-shortfall", "waives_shortfall", is_flag=True, help="Settle even if the amount is too small.")
def close_exception(
    exception_id: UUID,
    resolution: ExceptionResolution,
    seqs: tuple[int, ...],
    quota: tuple[str, int] | None,
    waives_shortfall: bool,
) -> None:
    """Close an exception as refunded, dismissed, or applied to the named installments."""
    if resolution != ExceptionResolution.APPLIED:
        if seqs or quota or waives_shortfall:
            raise click.UsageError("--installment, --quota and --waive-shortfall require resolution=applied")
        payment_exceptions.close_exception(exception_id, resolution)
        click.echo(f"The exception is closed as {resolution}.")
        return

    if not seqs:
        raise click.UsageError("resolution=applied requires at least one --installment")
    application = PaymentApplication(frozenset(seqs), quota, waives_shortfall)
    remainder_cents = payment_exceptions.apply_exception(exception_id, application)
    click.echo("The installments are settled and the exception is closed.")
    if remainder_cents:
        click.echo(f"The remaining {format_currency(remainder_cents)} is a new surplus exception.")
