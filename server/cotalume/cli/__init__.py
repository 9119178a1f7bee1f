"""The back-office command line, grouped by noun."""

import click

from cotalume.cli import (
    assemblies,
    bids,
    database,
    deletion,
    details,
    emails,
    groups,
    payment_exceptions,
    payments,
    pending,
    portfolio,
    preferences,
    quotas,
    remittances,
    returns,
    sales,
    sellers,
    slips,
    users,
)

cli = click.Group(
    help="Cotalume back office.",
    commands=[
        assemblies.commands,
        bids.commands,
        database.commands,
        deletion.commands,
        details.commands,
        emails.commands,
        groups.commands,
        payment_exceptions.commands,
        payments.commands,
        pending.commands,
        portfolio.commands,
        preferences.commands,
        quotas.commands,
        sales.commands,
        remittances.commands,
        returns.commands,
        sellers.commands,
        slips.commands,
        users.commands,
    ],
)
