"""Fixtures. A test that uses `app` gets an empty database and a clock stopped at noon of 2027-01-08 in São Paulo."""

import os
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
import time_machine
from aiosmtpd.controller import Controller
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from cotalume.app import create_app
from cotalume.config import Settings
from cotalume.database.base import Base, db
from cotalume.extensions import get_socketio
from cotalume.http.rate_limits import limiter
from cotalume.services import one_time_codes
from cotalume.services.schema import create_database, upgrade_schema
from tests.factories.users import MemberFactory, SellerFactory
from tests.support.client import IsolatedClient, create_client
from tests.support.smtp import SmtpSink, find_free_port

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(SmtpSink(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def settings(smtp_server, tmp_path_factory):
    url = make_url(os.environ["DATABASE_URL"])
    return Settings(
        database_url=url.set(database=f"{url.database}_test").render_as_string(hide_password=False),
        secret_key="test-secret-key-of-at-least-32-characters",
        documents_directory=tmp_path_factory.mktemp("documents"),
        smtp_host=smtp_server.hostname,
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_username=None,
        smtp_sender="nao-responda@example.com",
        administrator_name="Exemplo Consórcios S.A.",
        administrator_cnpj="12.ABC.345/01DE-35",
        administrator_address="Av. Central, 900, Curitiba/PR",
        administrator_phone="0800 000 0000",
        administrator_email="atendimento@example.com",
        privacy_policy_url="https://example.com/privacidade",
        bank_branch="1234",
        bank_branch_digit="3",
        bank_account="56789",
        bank_account_digit="2",
        bank_agreement="1234567",
        bank_wallet="17",
        bank_wallet_variation="019",
    )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    with app.app_context():
        create_database(drop_existing=True)
        upgrade_schema()
    yield app
    app.extensions["celery"].control.purge()


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 8, 15, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def app(migrated_app, clock):
    with migrated_app.app_context(), patch.object(one_time_codes, "MIN_CODE_REQUEST_SECONDS", 0):
        limiter.reset()
        yield migrated_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def smtp_sink(app, smtp_server):
    smtp_server.handler.reset_state()
    return smtp_server.handler


@pytest.fixture
def published_events(app, monkeypatch):
    """The live updates published during the test, as {"rooms": [...], "topics": [...]}."""
    events = []
    monkeypatch.setattr(get_socketio(), "emit", lambda name, payload, to: events.append({"rooms": to, **payload}))
    return events


@pytest.fixture
def member(app):
    return MemberFactory()


@pytest.fixture
def seller(app):
    return SellerFactory()


@pytest.fixture
def anonymous_client(app):
    return create_client()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def seller_client(seller):
    return create_client(seller)
