"""Checks the schema's revision without importing Alembic, which would add 10 MB to every API worker."""

from sqlalchemy import inspect, text

from cotalume.database.base import db
from cotalume.domain.errors import ApplicationError

HEAD_REVISION = "0003"


class SchemaOutdatedError(ApplicationError):
    code = "schema_outdated"
    status_code = 503
    message_template = (
        "the database has revision={revision} and this release needs head={head}; run the command `database upgrade`"
    )


def check_schema_revision() -> None:
    with db.engine.connect() as connection:
        is_migrated = inspect(connection).has_table("alembic_version")
        revision = connection.scalar(text("SELECT version_num FROM alembic_version")) if is_migrated else None
    if revision != HEAD_REVISION:
        raise SchemaOutdatedError(revision=revision, head=HEAD_REVISION)
