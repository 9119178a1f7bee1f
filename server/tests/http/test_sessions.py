from datetime import timedelta

import pytest
from sqlalchemy import update

from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.services import sessions
from cotalume.services.password_hashes import hash_password, verify_password
from tests.factories.users import MemberFactory
from tests.support.client import create_client, create_session_tokens
from tests.support.database import count_statements

PASSWORD = "correct password"


@pytest.fixture
def user(app):
    return MemberFactory(cpf="01234567890", email="marina@example.com", password_hash=hash_password(PASSWORD))


@pytest.fixture
def tokens(member):
    return create_session_tokens(member)


def post_login(client, identifier, password=PASSWORD):
    return client.post("/auth/login", json={"identifier": identifier, "password": password, "deviceName": "Moto G"})


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_user(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def get_session_id(client):
    return client.get("/me/sessions").json["currentSessionId"]


def list_session_ids(client):
    return [session["id"] for session in client.get("/me/sessions").json["sessions"]]


@pytest.mark.parametrize("identifier", ["01234567890", " 012.345.678-90 ", "Marina@Example.com "])
def test_sign_in_returns_a_working_token(anonymous_client, user, identifier):
    access_token = post_login(anonymous_client, identifier).json["accessToken"]

    assert get_user(anonymous_client, access_token).json["id"] == str(user.id)


def test_user_with_both_profiles_gets_both_roles(anonymous_client, user):
    user.seller_code = "V-0311"

    assert post_login(anonymous_client, user.cpf).json["user"]["roles"] == ["member", "seller"]


def test_password_reset_during_the_verification_refuses_the_sign_in(anonymous_client, user, monkeypatch):
    def reset_and_verify(password, password_hash):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash=None))
        return verify_password(password, password_hash)

    monkeypatch.setattr(sessions, "verify_password", reset_and_verify)

    assert post_login(anonymous_client, user.cpf).status_code == 401


def test_wrong_password_returns_401(anonymous_client, user):
    response = post_login(anonymous_client, user.cpf, "wrong password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_identifier_gets_the_wrong_password_response(anonymous_client, user):
    expected_body = post_login(anonymous_client, user.cpf, "wrong password").json

    assert post_login(anonymous_client, "unknown@example.com").json == expected_body


def test_user_without_a_password_cannot_sign_in(anonymous_client, member):
    assert post_login(anonymous_client, member.cpf).status_code == 401


def test_shared_email_matches_no_account(anonymous_client, user):
    MemberFactory(email=user.email)

    assert post_login(anonymous_client, user.email).status_code == 401


def test_identifier_limit_counts_every_format_of_a_cpf(anonymous_client, user):
    for _ in range(10):
        post_login(anonymous_client, "012.345.678-90", "wrong password")

    response = post_login(anonymous_client, "01234567890")

    assert (response.status_code, response.json["details"]) == (429, {"retryAfterSeconds": 900})


def test_address_limit_counts_failures_across_identifiers(anonymous_client, user):
    for index in range(100):
        post_login(anonymous_client, f"unknown{index}@example.com")

    assert post_login(anonymous_client, user.cpf).status_code == 429


def test_access_token_expires_after_15_minutes(anonymous_client, tokens, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert get_user(anonymous_client, tokens.access_token).status_code == 401


def test_access_token_that_was_accepted_before_expires_too(anonymous_client, tokens, clock):
    get_user(anonymous_client, tokens.access_token)
    clock.shift(timedelta(minutes=15))

    assert get_user(anonymous_client, tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_user(anonymous_client, tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    assert post_refresh(anonymous_client, tokens.access_token).status_code == 401


def test_refresh_can_be_retried_after_a_lost_response(anonymous_client, tokens):
    post_refresh(anonymous_client, tokens.refresh_token)

    assert post_refresh(anonymous_client, tokens.refresh_token).status_code == 200


def test_superseded_refresh_token_revokes_the_session(anonymous_client, tokens):
    second_tokens = post_refresh(anonymous_client, tokens.refresh_token).json
    third_tokens = post_refresh(anonymous_client, second_tokens["refreshToken"]).json

    post_refresh(anonymous_client, tokens.refresh_token)

    assert post_refresh(anonymous_client, third_tokens["refreshToken"]).status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert get_user(anonymous_client, tokens.access_token).status_code == 401


def test_list_starts_with_the_most_recently_active_session(member, member_client, clock):
    clock.shift(timedelta(minutes=1))
    newer_client = create_client(member)

    assert list_session_ids(member_client) == [get_session_id(newer_client), get_session_id(member_client)]


def test_list_omits_the_sessions_of_other_users(member_client, seller_client):
    assert list_session_ids(member_client) == [get_session_id(member_client)]


def test_list_omits_a_revoked_session(member, member_client):
    member_client.delete(f"/me/sessions/{get_session_id(create_client(member))}")

    assert list_session_ids(member_client) == [get_session_id(member_client)]


def test_sql_statement_count_does_not_grow_with_the_session_count(member, member_client):
    expected_count = count_statements(lambda: member_client.get("/me/sessions"))
    for _ in range(3):
        create_client(member)

    assert count_statements(lambda: member_client.get("/me/sessions")) == expected_count


def test_revoked_device_gets_401(member, member_client):
    other_client = create_client(member)

    member_client.delete(f"/me/sessions/{get_session_id(other_client)}")

    assert other_client.get("/me").status_code == 401


def test_revocation_can_be_retried(member, member_client):
    path = f"/me/sessions/{get_session_id(create_client(member))}"
    member_client.delete(path)

    assert member_client.delete(path).status_code == 204


def test_revoking_the_session_of_another_user_returns_404(member_client, seller_client):
    response = member_client.delete(f"/me/sessions/{get_session_id(seller_client)}")

    assert (response.status_code, response.json["code"]) == (404, "session_not_found")
