"""The back-office command line, grouped by noun."""

import click

from cotalume.cli import (
    database,
    payments,
)

cli = click.Group(
    help="Cotalume back office.",
    commands=[
        database.commands,
        payments.commands,
    ],
)
