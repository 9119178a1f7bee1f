"""The connection pools, set up so that taking and returning a connection costs a request almost nothing."""

import ssl
import time

from pymysql.connections import Connection
from pymysql.err import MySQLError
from sqlalchemy import Engine, event, text
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

from cotalume.database.base import db

ENGINE_OPTIONS = {
    "hide_parameters": True,
    "isolation_level": "READ COMMITTED",
    "pool_size": 15,
    "max_overflow": 0,
    "pool_timeout": 10,
    # The most recently used connection is the least likely to need a ping.
    "pool_use_lifo": True,
    # Closing a session or a connection already rolls back; the pool would send a second ROLLBACK.
    "pool_reset_on_return": None,
}
# Under READ COMMITTED, a transaction gives reads no consistency, and ending it costs a round trip.
READ_ONLY_ENGINE_OPTIONS = {
    **ENGINE_OPTIONS,
    "isolation_level": "AUTOCOMMIT",
    "skip_autocommit_rollback": True,
}
# Shorter than a restart of MySQL, so a connection from before the restart is always pinged.
MAX_IDLE_SECONDS_WITHOUT_PING = 0.5
CHECKIN_TIME_KEY = "checkin_time"


def release_connection() -> None:
    """Call before slow work, so that a queue of such requests cannot exhaust the pool. Loaded entities are detached."""
    db.session.close()


def forbid_writes(dbapi_connection: Connection, **kwargs: object) -> None:
    with dbapi_connection.cursor() as cursor:
        cursor.execute("SET SESSION TRANSACTION READ ONLY")


def record_checkin_time(connection_record: ConnectionPoolEntry, **kwargs: object) -> None:
    connection_record.info[CHECKIN_TIME_KEY] = time.monotonic()


def ping_idle_connection(
    dbapi_connection: Connection, connection_record: ConnectionPoolEntry, **kwargs: object
) -> None:
    """Do what pool_pre_ping does, except for a connection that is new or has just been used."""
    checkin_time = connection_record.info.get(CHECKIN_TIME_KEY)
    if checkin_time is not None and time.monotonic() - checkin_time >= MAX_IDLE_SECONDS_WITHOUT_PING:
        try:
            dbapi_connection.ping(reconnect=False)
        except MySQLError as error:
            raise InvalidatePoolError from error


def enable_idle_pings(engine: Engine) -> None:
    event.listen(engine, "checkin", record_checkin_time, named=True)
    event.listen(engine, "checkout", ping_idle_connection, named=True)


def is_connection_encrypted(engine: Engine) -> bool:
    with engine.connect() as connection:
        _name, cipher = connection.execute(text("SHOW SESSION STATUS LIKE 'Ssl_cipher'")).one()
    return bool(cipher)


def share_tls_context(engine: Engine) -> None:
    """Give all connections one context that is equivalent to PyMySQL's default, unless DATABASE_URL has TLS options.

    The default verifies no certificate, yet loads the system's for each connection, which stalls a worker for 70 ms.
    """
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE

    def add_tls_context(cparams: dict[str, object], **kwargs: object) -> None:
        cparams.setdefault("ssl", context)

    # With a context, PyMySQL refuses a server that has no TLS.
    if is_connection_encrypted(engine):
        event.listen(engine, "do_connect", add_tls_context, named=True)
