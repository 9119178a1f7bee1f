import pytest
from sqlalchemy import NullPool, create_engine, event, select, text

from cotalume.database import pool
from cotalume.database.base import db
from cotalume.database.users import User


@pytest.fixture
def engine(app):
    engine = create_engine(db.engine.url, **pool.ENGINE_OPTIONS)
    pool.enable_idle_pings(engine)
    yield engine
    engine.dispose()


def get_connection_id(engine):
    with engine.connect() as connection:
        return connection.scalar(text("SELECT CONNECTION_ID()"))


def count_pings(engine):
    with engine.connect() as connection:
        return int(connection.execute(text("SHOW SESSION STATUS LIKE 'Com_admin_commands'")).one().Value)


def get_tls_argument(engine):
    """Return the ssl argument of the next new connection."""
    arguments = {}
    event.listen(engine, "do_connect", lambda cparams, **kwargs: arguments.update(cparams), named=True)
    engine.dispose()
    engine.connect().close()
    return arguments.get("ssl")


def test_idle_connection_that_the_server_closed_is_replaced(engine, monkeypatch):
    monkeypatch.setattr(pool, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    connection_id = get_connection_id(engine)

    db.session.execute(text("KILL :id"), {"id": connection_id})

    assert get_connection_id(engine) != connection_id


def test_recently_used_connection_is_not_pinged(engine, monkeypatch):
    monkeypatch.setattr(pool, "MAX_IDLE_SECONDS_WITHOUT_PING", 3600)
    engine.connect().close()

    assert count_pings(engine) == 0


def test_returned_connection_holds_no_lock(engine, member):
    with engine.connect() as connection:
        connection.execute(select(User.id).with_for_update())

    assert db.session.scalar(select(User.id).with_for_update(nowait=True)) == member.id


def test_tls_context_is_shared_only_if_the_server_has_tls(engine):
    is_encrypted = pool.is_connection_encrypted(engine)

    pool.share_tls_context(engine)

    assert (get_tls_argument(engine) is not None) == is_encrypted


def test_tls_options_in_the_url_replace_the_shared_context(engine):
    if not pool.is_connection_encrypted(engine):
        pytest.skip("the database server has no TLS")
    configured_engine = create_engine(engine.url.update_query_dict({"ssl_cipher": "HIGH"}), poolclass=NullPool)

    pool.share_tls_context(configured_engine)

    assert get_tls_argument(configured_engine) == {"cipher": "HIGH"}
