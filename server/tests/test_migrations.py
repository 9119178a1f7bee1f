from datetime import date

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text

from cotalume.database.base import Base, db
from cotalume.database.contracts import Contract
from cotalume.database.revision import HEAD_REVISION
from cotalume.services.schema import build_alembic_config, upgrade_schema
from tests.support.database import create_empty_database_app, list_rows

REVISION_0002_INSERTS = [
    """
    INSERT INTO users (id, cpf, name, is_member, biometric_enabled, created_at)
    VALUES ('member', '01234567890', 'João da Silva', TRUE, FALSE, '2026-01-01')
    """,
    """
    INSERT INTO quota_groups
        (id, code, credit_value_cents, term_months, admin_fee_rate, reserve_fund_rate, start_date, status)
    VALUES ('group', '1042', 10000000, 60, 0.16, 0.02, '2025-07-20', 'active')
    """,
    """
    INSERT INTO quotas (id, group_id, number, status, contemplated_at)
    VALUES ('1', 'group', 1, 'contemplated', '2026-05-05'), ('2', 'group', 2, 'cancelled', NULL),
           ('3', 'group', 3, 'sold', NULL)
    """,
    """
    INSERT INTO contracts (id, quota_id, member_id, oldest_unpaid_due_date, created_at)
    SELECT id, id, IF(status = 'sold', NULL, 'member'), '2026-11-20', '2026-01-01' FROM quotas
    """,
]


@pytest.fixture(scope="module")
def upgraded_contracts(settings):
    """The contracts of a database that was filled at revision 0002 and then upgraded, by their quota's status."""
    with create_empty_database_app(settings, "migrations").app_context():
        command.upgrade(build_alembic_config(), "0002")
        for statement in REVISION_0002_INSERTS:
            db.session.execute(text(statement))
        db.session.commit()
        upgrade_schema()
        return {contract.quota.status: contract for contract in list_rows(Contract)}


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_head_revision_is_the_latest_migration():
    assert ScriptDirectory.from_config(build_alembic_config()).get_current_head() == HEAD_REVISION


def test_upgrade_keeps_the_contemplation_date(upgraded_contracts):
    assert upgraded_contracts["contemplated"].contemplated_at == date(2026, 5, 5)


def test_upgrade_copies_the_name_and_cpf_of_the_member(upgraded_contracts):
    contract = upgraded_contracts["contemplated"]

    assert (contract.member_name, contract.member_cpf) == ("João da Silva", "01234567890")


def test_upgrade_clears_the_unpaid_due_date_of_cancelled_quotas_only(upgraded_contracts):
    due_dates = {status: contract.oldest_unpaid_due_date for status, contract in upgraded_contracts.items()}

    assert due_dates == {"contemplated": date(2026, 11, 20), "cancelled": None, "sold": date(2026, 11, 20)}
