from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from cotalume.database.base import Base, db


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
