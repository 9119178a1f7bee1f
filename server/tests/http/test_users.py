from datetime import timedelta

import pytest

from cotalume.database.sessions import AuthSession
from cotalume.services.password_hashes import hash_password, verify_password
from tests.factories.users import MemberFactory
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently
from tests.support.one_time_codes import sign_in_by_code

PASSWORD = "current password"
NEW_PASSWORD = "new password"


@pytest.fixture
def user(app):
    return MemberFactory(password_hash=hash_password(PASSWORD))


@pytest.fixture
def client(user):
    return create_client(user)


def put_password(client, current_password=None, new_password=NEW_PASSWORD):
    return client.put("/me/password", json={"currentPassword": current_password, "newPassword": new_password})


def test_biometric_choice_is_stored(client):
    client.patch("/me", json={"biometricEnabled": True})

    assert client.get("/me").json["biometricEnabled"] is True


def test_change_stores_the_new_password(user, client):
    put_password(client, PASSWORD)

    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_change_revokes_only_the_other_sessions_of_the_user(user, client, seller_client):
    clients = [client, create_client(user), seller_client]

    put_password(client, PASSWORD)

    assert [client.get("/me").status_code for client in clients] == [200, 401, 200]


def test_change_is_reported_by_email(user, client, smtp_sink):
    put_password(client, PASSWORD)

    [message] = smtp_sink.receive_messages()
    assert (message["To"], message["Subject"]) == (user.email, "Sua senha do Cotalume foi alterada")


def test_wrong_current_password_returns_403(client):
    response = put_password(client, "wrong password")

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_sixth_attempt_in_15_minutes_returns_429(client):
    for _ in range(5):
        put_password(client, "wrong password")

    assert put_password(client, PASSWORD).status_code == 429


def test_session_started_by_password_needs_the_current_password(client):
    response = put_password(client)

    assert (response.status_code, response.json["code"]) == (403, "current_password_required")


@pytest.mark.parametrize(("length", "expected_status_code"), [(7, 422), (8, 204), (128, 204), (129, 422)])
def test_new_password_has_8_to_128_characters(client, length, expected_status_code):
    assert put_password(client, PASSWORD, "x" * length).status_code == expected_status_code


def test_user_without_a_password_sets_one(member_client):
    put_password(member_client)

    assert member_client.get("/me").json["hasPassword"] is True


def test_one_of_two_concurrent_changes_wins(user, client):
    other_client = create_client(user)

    responses = run_concurrently([lambda: put_password(client, PASSWORD), lambda: put_password(other_client, PASSWORD)])

    assert sorted(response.status_code for response in responses) == [204, 401]


def test_session_started_by_code_resets_the_password(user, smtp_sink):
    put_password(sign_in_by_code(smtp_sink, user.cpf))

    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_reset_revokes_the_other_sessions(user, client, smtp_sink):
    put_password(sign_in_by_code(smtp_sink, user.cpf))

    assert client.get("/me").status_code == 401


def test_guesses_from_another_session_do_not_block_a_reset(user, client, smtp_sink):
    for _ in range(5):
        put_password(client, "wrong password")

    assert put_password(sign_in_by_code(smtp_sink, user.cpf)).status_code == 204


def test_reset_is_refused_15_minutes_after_the_code(user, smtp_sink):
    client = sign_in_by_code(smtp_sink, user.cpf)
    [session] = list_rows(AuthSession)
    session.created_at -= timedelta(minutes=15)

    assert put_password(client).json["code"] == "current_password_required"
