from dataclasses import asdict
from datetime import timedelta
from functools import partial

import pytest

from cotalume.database.details import ProfileChange
from cotalume.domain.clock import get_current_time
from cotalume.domain.details import ProfileChangeStatus
from cotalume.services.password_hashes import hash_password
from tests.factories.details import ProfileChangeFactory
from tests.factories.users import ADDRESS, MemberFactory
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently

PASSWORD = "correct-password"


@pytest.fixture
def member(app):
    return MemberFactory(email="marina@example.com", password_hash=hash_password(PASSWORD))


def build_payload(**overrides):
    registered = {"email": "marina@example.com", "phone": "11933334444", "maritalStatus": "married"}
    return {**registered, "address": asdict(ADDRESS), **overrides}


def request_change(client, password=None, **overrides):
    credentials = {"password": password} if password else {}
    return client.put("/me/details", json={"payload": build_payload(**overrides), **credentials})


def get_latest_change(client):
    return client.get("/me/details").json["latestChange"]


def exhaust_password_attempts(client):
    for _ in range(5):
        request_change(client, "wrong-password", email="novo@example.com")


def test_details_are_the_registered_values(member, member_client):
    expected_details = {"name": member.name, "cpf": member.cpf, **build_payload(), "latestChange": None}

    assert member_client.get("/me/details").json == expected_details


def test_missing_address_is_null(app):
    assert create_client(MemberFactory(address=None)).get("/me/details").json["address"] is None


def test_missing_phone_is_an_empty_string(app):
    assert create_client(MemberFactory(phone=None)).get("/me/details").json["phone"] == ""


def test_requested_change_is_pending(member_client):
    request_change(member_client, phone="1133334444")

    change = get_latest_change(member_client)
    assert (change["status"], change["payload"]) == ("pending", build_payload(phone="1133334444"))


def test_pending_change_leaves_the_registered_email(member, member_client):
    response = request_change(member_client, PASSWORD, email="novo@example.com")

    assert (response.status_code, member.email) == (200, "marina@example.com")


@pytest.mark.parametrize(
    ("text", "expected_phone"), [("1133334444", "1133334444"), ("+55 11 93333-5555", "11933335555")]
)
def test_phone_is_stored_as_digits(member_client, text, expected_phone):
    assert request_change(member_client, phone=text).json["latestChange"]["payload"]["phone"] == expected_phone


@pytest.mark.parametrize(
    "overrides",
    [{"email": "Marina@Example.com "}, {"address": {**asdict(ADDRESS), "cep": "04022-020"}}],
    ids=["email", "cep"],
)
def test_registered_value_in_another_format_is_not_a_change(member_client, overrides):
    response = request_change(member_client, **overrides)

    assert (response.status_code, response.json["code"]) == (422, "details_unchanged")


def test_cep_of_7_digits_returns_a_field_error(member_client):
    response = request_change(member_client, address={**asdict(ADDRESS), "cep": "0402202"})

    assert response.json["details"]["fields"] == {"payload": {"address": {"cep": ["cep must have 8 digits"]}}}


@pytest.mark.parametrize("field", ["name", "cpf"])
def test_read_only_field_returns_422(member_client, field):
    response = request_change(member_client, phone="1133334444", **{field: "01234567890"})

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


@pytest.mark.parametrize("password", [None, "wrong-password"])
def test_email_change_without_the_password_returns_403(member_client, password):
    response = request_change(member_client, password, email="novo@example.com")

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_sixth_password_attempt_is_rate_limited(member_client):
    exhaust_password_attempts(member_client)

    assert request_change(member_client, PASSWORD, email="novo@example.com").status_code == 429


def test_rate_limit_exempts_changes_without_a_password(member_client):
    exhaust_password_attempts(member_client)

    assert request_change(member_client, phone="1133334444").status_code == 200


def test_new_request_replaces_the_pending_change(member, member_client):
    ProfileChangeFactory(user=member)

    request_change(member_client, phone="1133334444")

    assert [change.payload.phone for change in list_rows(ProfileChange)] == ["1133334444"]


def test_replacement_has_a_new_id(member, member_client):
    reviewed_id = str(ProfileChangeFactory(user=member).id)

    assert request_change(member_client, phone="1133334444").json["latestChange"]["id"] != reviewed_id


def test_concurrent_requests_leave_one_pending_change(member):
    requests = [partial(request_change, create_client(member), phone="1133334444") for _ in range(2)]

    responses = run_concurrently(requests)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_rows(ProfileChange)) == 1


def test_cancellation_removes_only_the_members_pending_change(member, member_client):
    ProfileChangeFactory(user=member)
    remaining_changes = {ProfileChangeFactory(), ProfileChangeFactory(user=member, status=ProfileChangeStatus.APPLIED)}

    member_client.delete("/me/details/pending-change")

    assert set(list_rows(ProfileChange)) == remaining_changes


def test_another_members_change_is_not_shown(member_client):
    ProfileChangeFactory()

    assert get_latest_change(member_client) is None


@pytest.mark.parametrize(("age_days", "is_shown"), [(45, True), (46, False)])
def test_decision_is_shown_for_45_days(member, member_client, age_days, is_shown):
    decided_at = get_current_time() - timedelta(days=age_days)
    ProfileChangeFactory(user=member, status=ProfileChangeStatus.REJECTED, decided_at=decided_at)

    assert (get_latest_change(member_client) is not None) == is_shown


def test_request_notifies_the_members_devices(member_client, published_events):
    request_change(member_client, phone="1133334444")

    assert [event["topics"] for event in published_events] == [["details"]]
