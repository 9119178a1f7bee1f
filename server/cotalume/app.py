"""The application factory."""

import logging

from flask import Flask

from cotalume.config import Settings, load_settings
from cotalume.database.base import db
from cotalume.database.outages import enable_request_timeouts
from cotalume.database.pool import share_tls_context
from cotalume.database.revision import check_schema_revision
from cotalume.extensions import init_celery, init_database, init_jwt, init_socketio
from cotalume.http import init_http
from cotalume.http.request_ids import build_log_handler


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or load_settings()
    app = Flask("cotalume", static_folder=None)
    app.config["SETTINGS"] = settings
    init_database(app, settings)
    init_celery(app, settings)
    init_socketio(app, settings)
    init_jwt(app, settings)
    init_http(app, settings)
    return app


def create_verified_app() -> Flask:
    """Create the application for a long-running process, which must not start on an old schema."""
    logging.basicConfig(handlers=[build_log_handler()])
    app = create_app()
    with app.app_context():
        check_schema_revision()
    return app


def create_api_app() -> Flask:
    app = create_verified_app()
    with app.app_context():
        for engine in db.engines.values():
            share_tls_context(engine)
            enable_request_timeouts(engine)
    return app
