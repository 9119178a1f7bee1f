from datetime import timedelta

import pytest
from socketio import Manager
from sqlalchemy import create_engine

from cotalume.database.base import db
from cotalume.domain.events import Topic
from cotalume.extensions import get_socketio
from cotalume.services.events import publish_invalidation
from cotalume.services.sessions import sign_out
from tests.support.client import create_session_tokens
from tests.support.smtp import find_free_port


@pytest.fixture
def connect_socket(app, monkeypatch):
    """Flask-SocketIO's test client refuses a message queue, so an in-process manager replaces Redis."""
    socketio = get_socketio()
    manager = Manager()
    manager.set_server(socketio.server)
    monkeypatch.setattr(socketio.server, "manager", manager)
    return lambda auth: socketio.test_client(app, auth=auth)


@pytest.fixture
def tokens(member):
    return create_session_tokens(member)


@pytest.fixture
def socket(connect_socket, tokens):
    return connect_socket({"accessToken": tokens.access_token})


def publish_statement_change(user):
    publish_invalidation([user.id], [Topic.STATEMENT])
    db.session.commit()


def receive_topics(socket):
    return [event["args"][0]["topics"] for event in socket.get_received()]


def test_socket_receives_the_events_of_its_user(socket, member):
    publish_statement_change(member)

    assert receive_topics(socket) == [["statement"]]


def test_socket_receives_no_event_of_another_user(socket, seller, seller_client):
    publish_statement_change(seller)

    assert receive_topics(socket) == []


def test_revocation_is_the_last_event_of_an_open_socket(socket, member, tokens):
    sign_out(tokens.refresh_token)

    publish_statement_change(member)

    assert receive_topics(socket) == [["sessions", "users"]]


@pytest.mark.parametrize("auth", [None, {}, {"accessToken": "not a token"}, {"accessToken": 1}, ["accessToken"]])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_connection_with_a_refresh_token_is_refused(connect_socket, tokens):
    assert not connect_socket({"accessToken": tokens.refresh_token}).is_connected()


def test_connection_with_an_expired_token_is_refused(connect_socket, tokens, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert not connect_socket({"accessToken": tokens.access_token}).is_connected()


def test_connection_of_a_revoked_session_is_refused(connect_socket, tokens):
    sign_out(tokens.refresh_token)

    assert not connect_socket({"accessToken": tokens.access_token}).is_connected()


def test_connection_without_the_database_is_refused(connect_socket, tokens, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setitem(db.engines, None, create_engine(f"mysql+pymysql://127.0.0.1:{find_free_port()}"))

        assert not connect_socket({"accessToken": tokens.access_token}).is_connected()
