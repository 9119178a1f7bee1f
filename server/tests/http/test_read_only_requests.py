from contextlib import ExitStack

from sqlalchemy import text, update

from cotalume.database.base import READ_ONLY_BIND_KEY, db
from cotalume.database.users import User
from cotalume.services import preferences


def count_rollbacks():
    with db.engines[READ_ONLY_BIND_KEY].connect() as connection:
        return int(connection.execute(text("SHOW SESSION STATUS LIKE 'Com_rollback'")).one().Value)


def test_get_request_cannot_write(member, member_client, monkeypatch):
    def erase_phone(member_id):
        db.session.execute(update(User).values(phone=None))
        return []

    monkeypatch.setattr(preferences, "list_preferences", erase_phone)
    phone = member.phone

    response = member_client.get("/payment-prefs")

    assert (response.status_code, member.phone) == (500, phone)


def test_get_request_sends_no_rollback(member_client):
    initial_count = count_rollbacks()

    member_client.get("/quotas")

    assert count_rollbacks() == initial_count


def test_statement_is_served_while_writes_hold_all_their_connections(member_client):
    with ExitStack() as stack:
        for _ in range(db.engine.pool.size()):
            stack.enter_context(db.engine.connect())

        assert member_client.get("/quotas").status_code == 200
