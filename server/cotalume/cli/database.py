"""Commands for the database schema."""

import click

from cotalume.cli.base import AppCommand
from cotalume.services.schema import upgrade_schema

commands = click.Group("database", help="Manage the database schema.")


@commands.command("upgrade", cls=AppCommand)
def upgrade_database() -> None:
    """Apply the pending migrations."""
    upgrade_schema()
    click.echo("The database schema is up to date.")
