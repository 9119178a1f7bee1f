"""Sets up the Flask extensions that the services use."""

import json
from functools import cached_property

import jwt
from celery import Celery
from flask import Flask, current_app
from flask_jwt_extended import JWTManager
from flask_socketio import SocketIO
from redis import Redis
from socketio import RedisManager
from sqlalchemy import event

from cotalume.config import Settings
from cotalume.database import import_models
from cotalume.database.base import READ_ONLY_BIND_KEY, db
from cotalume.database.outages import close_session
from cotalume.database.pool import ENGINE_OPTIONS, READ_ONLY_ENGINE_OPTIONS, enable_idle_pings, forbid_writes
from cotalume.database.redaction import redact_driver_error

# A request that notifies Redis waits this long while Redis hangs.
REDIS_TIMEOUT_SECONDS = 0.5
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": REDIS_TIMEOUT_SECONDS}


class EventQueue(RedisManager):
    """Publishes with a timeout. RedisManager shares its client with the subscription, which must have none."""

    @cached_property
    def publisher(self) -> Redis:
        return Redis.from_url(self.redis_url, **REDIS_TIMEOUT_OPTIONS)

    def _publish(self, data: object) -> None:
        """The method that python-socketio's PubSubManager leaves to its subclasses."""
        self.publisher.publish(self.channel, json.dumps(data))


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_BINDS"] = {
        None: {"url": settings.database_url, **ENGINE_OPTIONS},
        READ_ONLY_BIND_KEY: {"url": settings.database_url, **READ_ONLY_ENGINE_OPTIONS},
    }
    import_models()
    db.init_app(app)
    app.teardown_appcontext(close_session)
    with app.app_context():
        event.listen(db.engines[READ_ONLY_BIND_KEY], "connect", forbid_writes, named=True)
        for engine in db.engines.values():
            event.listen(engine, "handle_error", redact_driver_error)
            enable_idle_pings(engine)


def init_jwt(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
    # Tokens never travel in a cookie, so they need no CSRF claim.
    app.config["JWT_COOKIE_CSRF_PROTECT"] = False
    JWTManager(app)


def init_celery(app: Flask, settings: Settings) -> None:
    celery = Celery(app.name, broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            # For publishing only. The worker reconnects according to broker_connection_max_retries.
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    app.extensions["celery"] = celery


def init_socketio(app: Flask, settings: Settings) -> None:
    queue = EventQueue(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}events",
        redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
    )
    # Sockets authenticate with a token, never a cookie, so their origin grants nothing.
    SocketIO(app, client_manager=queue, async_mode="gevent", transports=["websocket"], cors_allowed_origins="*")


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio
