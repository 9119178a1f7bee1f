"""The HTTP API. A route parses its request, calls one service function and serializes the result."""

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from cotalume.config import Settings
from cotalume.database.base import use_read_only_engine
from cotalume.http import (
    administrator,
    assemblies,
    bids,
    deletion,
    details,
    documents,
    health,
    portfolio,
    preferences,
    reminders,
    reservations,
    sales,
    sessions,
    slips,
    statement,
    users,
)
from cotalume.http.authentication import authorize_request
from cotalume.http.errors import register_error_handlers
from cotalume.http.events import accept_connection
from cotalume.http.json_provider import OrjsonProvider
from cotalume.http.openapi import register_blueprints
from cotalume.http.rate_limits import init_rate_limits
from cotalume.http.request_ids import add_request_id_header

MAX_JSON_BODY_BYTES = 64 * 1024

BLUEPRINTS = [
    administrator.blueprint,
    assemblies.blueprint,
    bids.blueprint,
    deletion.blueprint,
    details.blueprint,
    documents.blueprint,
    health.blueprint,
    portfolio.blueprint,
    preferences.blueprint,
    reminders.blueprint,
    reservations.blueprint,
    sales.blueprint,
    sessions.blueprint,
    slips.blueprint,
    statement.blueprint,
    users.blueprint,
]


def choose_engine() -> None:
    if request.method == "GET":
        use_read_only_engine()


def forbid_caching(response: Response) -> Response:
    """The phone's HTTP cache is not encrypted."""
    response.headers["Cache-Control"] = "no-store"
    return response


def trust_proxies(app: Flask, proxy_count: int) -> None:
    """Rate limits count per client address, so earlier X-Forwarded-For entries, which a client can set, are ignored."""
    middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))
    app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's documented way to add middleware


def init_http(app: Flask, settings: Settings) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.json = OrjsonProvider(app)
    app.before_request(choose_engine)
    app.before_request(authorize_request)
    app.after_request(forbid_caching)
    app.after_request(add_request_id_header)
    trust_proxies(app, settings.trusted_proxy_count)
    register_blueprints(app, BLUEPRINTS)
    register_error_handlers(app)
    init_rate_limits(app, settings)
    app.extensions["socketio"].on_event("connect", accept_connection)
