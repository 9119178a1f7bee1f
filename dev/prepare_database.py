"""Creates and migrates the database at DATABASE_URL, and seeds it if it is empty."""

import click
from sqlalchemy import select

from cotalume.app import create_app
from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.services.schema import create_database, upgrade_schema
from dev.seed import seed_database


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(reset: bool) -> None:
    with create_app().app_context():
        create_database(drop_existing=reset)
        upgrade_schema()
        if db.session.scalar(select(User.id).limit(1)) is None:
            click.echo("Seeding the database...")
            seed_database()


if __name__ == "__main__":
    prepare_database()
