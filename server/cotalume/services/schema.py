"""Running the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from cotalume.database.base import db

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def create_database(*, drop_existing: bool = False) -> None:
    """Create the database that DATABASE_URL names, unless it exists."""
    server_engine = create_engine(db.engine.url.set(database=""), poolclass=NullPool)
    name = server_engine.dialect.identifier_preparer.quote_identifier(str(db.engine.url.database))
    with server_engine.connect() as connection:
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS {name}"))


def upgrade_schema() -> None:
    command.upgrade(build_alembic_config(), "head")
