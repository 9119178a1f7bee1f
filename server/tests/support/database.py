"""Database helpers for tests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from sqlalchemy import event, select

from cotalume.database.base import db


def list_rows(model):
    return db.session.scalars(select(model)).all()


def count_statements(function):
    """Return how many SQL statements function executes."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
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
