"""Alembic environment. It uses the running application, or creates one for the `alembic` command."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from flask import has_app_context
from sqlalchemy import Enum, TypeDecorator

from cotalume.app import create_app
from cotalume.database.base import Base, db


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render storage types, so that a migration does not depend on application code that changes later."""
    if isinstance(item, TypeDecorator):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return f"mysql.{item.impl_instance!r}"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


def run_migrations() -> None:
    with db.engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


if has_app_context():
    run_migrations()
else:
    with create_app().app_context():
        run_migrations()
