"""A request that waits for the PDF process or the hashing thread holds no database connection."""

import pytest

from cotalume.database.base import db
from cotalume.services import sessions, slip_documents, statement
from tests.factories.contracts import create_contract
from tests.factories.slips import create_balance_slip


@pytest.fixture
def connection_counts(app, monkeypatch):
    """The number of connections in use at each rendering or password verification."""
    counts = []

    def record_count(*arguments):
        counts.append(sum(engine.pool.checkedout() for engine in db.engines.values()))
        return b""

    monkeypatch.setattr(statement, "render_pdf", record_count)
    monkeypatch.setattr(slip_documents, "render_pdf", record_count)
    monkeypatch.setattr(sessions, "verify_password", record_count)
    return counts


def test_statement_pdf_is_rendered_without_a_connection(member, member_client, connection_counts):
    member_client.get(f"/quotas/{create_contract(member).quota_id}/pdf")

    assert connection_counts == [0]


def test_slip_pdf_is_rendered_without_a_connection(member, member_client, connection_counts):
    member_client.get(f"/slips/{create_balance_slip(create_contract(member)).id}/pdf")

    assert connection_counts == [0]


def test_password_is_verified_without_a_connection(member, anonymous_client, connection_counts):
    anonymous_client.post("/auth/login", json={"identifier": member.cpf, "password": "secret", "deviceName": "Moto G"})

    assert connection_counts == [0]
