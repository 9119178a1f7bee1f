"""Database helpers for tests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import Flask, current_app
from sqlalchemy import Engine, event, make_url, select

from cotalume.database.base import db
from cotalume.extensions import init_database
from cotalume.services.schema import create_database


def create_empty_database_app(settings, suffix):
    """Return a bare application on a new database that has no tables."""
    url = make_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)
    app = Flask(__name__)
    init_database(app, settings.model_copy(update={"database_url": database_url}))
    with app.app_context():
        create_database(drop_existing=True)
    return app


def list_rows(model):
    return db.session.scalars(select(model)).all()


def count_statements(function):
    """Return how many SQL statements function executes."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def run_concurrently(functions):
    """Start the functions together, each in its own thread and application context. Return their results."""
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    db.session.commit()
    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions, app_contexts))
    db.session.expire_all()
    return results
