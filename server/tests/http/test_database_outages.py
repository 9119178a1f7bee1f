import socket
from contextlib import ExitStack
from unittest.mock import patch

import pytest
from sqlalchemy import create_engine, select, text

from cotalume.database import outages
from cotalume.database.base import db
from cotalume.database.preferences import PaymentPreferences
from cotalume.database.quotas import Quota
from cotalume.http.openapi import get_openapi_document
from cotalume.services import preferences, slips, statement
from tests.factories.contracts import create_contract
from tests.support.database import list_rows
from tests.support.smtp import find_free_port


@pytest.fixture
def replace_engine(app):
    """The following requests use a new engine with the API's timeouts."""
    with ExitStack() as stack:

        def install_engine(url, **options):
            db.session.commit()
            engine = create_engine(url, **options)
            stack.callback(engine.dispose)
            stack.callback(db.session.rollback)
            stack.enter_context(patch.dict(db.engines, dict.fromkeys(db.engines, engine)))
            outages.enable_request_timeouts(engine)

        yield install_engine


@pytest.fixture
def quota_id(member):
    return create_contract(member).quota_id


def enable_digital_slip(client, quota_id):
    return client.put(f"/payment-prefs/{quota_id}/digital-slip", json={"slipEmail": "marina@example.com"})


def get_error(response):
    return response.status_code, response.json["code"], response.headers.get("Retry-After")


def kill_connection(*arguments):
    db.session.flush()
    with db.engine.connect() as connection:
        connection.execute(text("KILL :id"), {"id": db.session.scalar(text("SELECT CONNECTION_ID()"))})


def test_refusing_database_returns_503(member_client, replace_engine):
    replace_engine(f"mysql+pymysql://127.0.0.1:{find_free_port()}")

    assert get_error(member_client.get("/quotas")) == (503, "database_unavailable", "5")


def test_hanging_database_returns_503(member_client, replace_engine, monkeypatch):
    monkeypatch.setattr(outages, "SOCKET_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as server:
        replace_engine(f"mysql+pymysql://127.0.0.1:{server.getsockname()[1]}")

        assert get_error(member_client.get("/quotas")) == (503, "database_unavailable", "5")


def test_exhausted_pool_returns_503(member_client, replace_engine):
    replace_engine(db.engine.url, pool_size=1, max_overflow=0, pool_timeout=0)

    with db.engine.connect():
        assert get_error(member_client.get("/quotas")) == (503, "database_unavailable", "5")


def test_connection_lost_before_the_commit_returns_503_and_stores_nothing(member_client, quota_id, monkeypatch):
    monkeypatch.setattr(preferences, "publish_invalidation", kill_connection)

    response = enable_digital_slip(member_client, quota_id)

    assert (get_error(response), list_rows(PaymentPreferences)) == ((503, "database_unavailable", "5"), [])


def test_connection_lost_after_the_last_statement_keeps_the_response(member_client, quota_id, monkeypatch):
    monkeypatch.setattr(slips, "is_direct_debit_active", lambda contract: kill_connection() or False)

    response = member_client.post("/slips/preview", json={"quotaId": str(quota_id), "selection": {"type": "balance"}})

    assert response.status_code == 200


def test_write_to_a_locked_quota_returns_503(member_client, quota_id, replace_engine, monkeypatch):
    monkeypatch.setattr(outages, "LOCK_TIMEOUT_SECONDS", 1)
    replace_engine(db.engine.url)

    with db.engine.connect() as connection:
        connection.execute(select(Quota.id).where(Quota.id == quota_id).with_for_update())

        assert get_error(enable_digital_slip(member_client, quota_id)) == (503, "resource_busy", "5")


def test_invalid_statement_returns_500(member_client, monkeypatch):
    monkeypatch.setattr(statement, "get_member_statement", lambda member_id: db.session.execute(text("SELECT missing")))

    assert get_error(member_client.get("/quotas")) == (500, "internal_error", None)


def test_503_is_documented(app):
    responses = get_openapi_document(app)["paths"]["/slips"]["post"]["responses"]

    assert responses["503"]["description"] == "database_unavailable, resource_busy"
