"""Bounds how long a request waits for the database, and tells temporary failures from bugs."""

from contextlib import suppress

from pymysql.constants import CR, ER
from sqlalchemy import Engine, event
from sqlalchemy.exc import DBAPIError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from cotalume.database.base import db
from cotalume.domain.outages import DatabaseUnavailableError, ResourceBusyError, RetryableError

LOCK_TIMEOUT_SECONDS = 5
# A hanging server costs this twice, for the pool's ping and the reconnection. The app gives up after 15 seconds.
SOCKET_TIMEOUT_SECONDS = 7

LOCK_ERROR_CODES = (ER.LOCK_WAIT_TIMEOUT, ER.LOCK_DEADLOCK)
CONNECTION_ERROR_CODES = (
    ER.CON_COUNT_ERROR,
    ER.SERVER_SHUTDOWN,
    ER.QUERY_INTERRUPTED,
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_LOST,
)


def add_timeouts(cparams: dict[str, object], **kwargs: object) -> None:
    cparams.update(
        connect_timeout=SOCKET_TIMEOUT_SECONDS,
        read_timeout=SOCKET_TIMEOUT_SECONDS,
        write_timeout=SOCKET_TIMEOUT_SECONDS,
        init_command=f"SET innodb_lock_wait_timeout = {LOCK_TIMEOUT_SECONDS}",
    )


def enable_request_timeouts(engine: Engine) -> None:
    """Only for the API's processes: commands and tasks run long statements and can wait for each other."""
    event.listen(engine, "do_connect", add_timeouts, named=True)
    engine.dispose()


def close_session(error: BaseException | None) -> None:
    """A connection lost during Flask-SQLAlchemy's own teardown would replace the finished response with a 500."""
    with suppress(OperationalError):
        db.session.remove()


def find_retryable_error(error: SQLAlchemyError) -> RetryableError | None:
    if isinstance(error, PoolTimeoutError):
        return DatabaseUnavailableError()
    if not isinstance(error, DBAPIError) or error.orig is None:
        return None
    error_code = error.orig.args[0]
    if error_code in LOCK_ERROR_CODES:
        return ResourceBusyError()
    if error.connection_invalidated or error_code in CONNECTION_ERROR_CODES:
        return DatabaseUnavailableError()
    return None
