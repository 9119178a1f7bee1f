from functools import partial

import pytest

from cotalume.domain.preferences import DebitStatus
from cotalume.domain.quotas import QuotaStatus
from tests.factories.contracts import create_contract
from tests.factories.preferences import DigitalSlipFactory, DirectDebitFactory
from tests.support.client import create_client
from tests.support.database import count_statements, run_concurrently

ACCOUNT = {"bankCode": "001", "branch": "0042", "account": "0012345", "accountDigit": "6"}
WRITE_REQUESTS = [
    ("PUT", "digital-slip", {"slipEmail": "boletos@example.com"}),
    ("DELETE", "digital-slip", None),
    ("PUT", "direct-debit", ACCOUNT),
    ("DELETE", "direct-debit", None),
]


@pytest.fixture
def contract(member):
    return create_contract(member)


def get_preferences(client):
    [preferences] = client.get("/payment-prefs").json
    return preferences


def enable_digital_slip(client, quota_id, slip_email):
    return client.put(f"/payment-prefs/{quota_id}/digital-slip", json={"slipEmail": slip_email})


def request_debit(client, quota_id, **overrides):
    return client.put(f"/payment-prefs/{quota_id}/direct-debit", json={**ACCOUNT, **overrides})


def test_new_contract_has_neither_option(member_client, contract):
    assert get_preferences(member_client) == {
        "quotaId": str(contract.quota_id),
        "groupCode": contract.quota.group.code,
        "quotaNumber": contract.quota.number,
        "digitalSlip": False,
        "slipEmail": None,
        "debitStatus": "none",
        "bankAccount": None,
        "debitRefusalReason": None,
        "debitChangedAt": None,
    }


def test_list_omits_finished_quotas_and_other_members(member, member_client):
    create_contract(member, status=QuotaStatus.PAID_OFF)
    create_contract(member, status=QuotaStatus.CANCELLED)
    DigitalSlipFactory()

    assert member_client.get("/payment-prefs").json == []


def test_sql_statement_count_does_not_grow_with_the_quota_count(member, member_client, contract):
    list_preferences = partial(member_client.get, "/payment-prefs")
    expected_count = count_statements(list_preferences)
    for _ in range(3):
        DigitalSlipFactory(contract=create_contract(member))

    assert count_statements(list_preferences) == expected_count


@pytest.mark.parametrize(("method", "resource", "body"), WRITE_REQUESTS)
def test_another_members_quota_returns_404(member_client, method, resource, body):
    response = member_client.open(f"/payment-prefs/{create_contract().quota_id}/{resource}", method=method, json=body)

    assert (response.status_code, response.json["code"]) == (404, "quota_not_found")


@pytest.mark.parametrize(("method", "resource", "body"), WRITE_REQUESTS)
def test_change_notifies_the_members_devices(member_client, contract, published_events, method, resource, body):
    member_client.open(f"/payment-prefs/{contract.quota_id}/{resource}", method=method, json=body)

    assert [event["topics"] for event in published_events] == [["preferences", "reminders", "slips"]]


@pytest.mark.parametrize("status", [QuotaStatus.PAID_OFF, QuotaStatus.CANCELLED])
def test_finished_quota_returns_409(member, member_client, status):
    response = request_debit(member_client, create_contract(member, status=status).quota_id)

    assert (response.status_code, response.json["code"]) == (409, "quota_not_payable")


def test_opt_in_stores_the_normalized_email(member_client, contract):
    enable_digital_slip(member_client, contract.quota_id, "Boletos@Example.com ")

    preferences = get_preferences(member_client)
    assert (preferences["digitalSlip"], preferences["slipEmail"]) == (True, "boletos@example.com")


def test_opt_in_with_an_invalid_email_returns_422(member_client, contract):
    assert enable_digital_slip(member_client, contract.quota_id, "boletos@").status_code == 422


def test_opt_out_erases_the_email(member_client, contract):
    DigitalSlipFactory(contract=contract)

    member_client.delete(f"/payment-prefs/{contract.quota_id}/digital-slip")

    preferences = get_preferences(member_client)
    assert (preferences["digitalSlip"], preferences["slipEmail"]) == (False, None)


def test_debit_request_keeps_leading_zeros(member_client, contract):
    request_debit(member_client, contract.quota_id)

    preferences = get_preferences(member_client)
    assert (preferences["debitStatus"], preferences["bankAccount"]) == ("requested", ACCOUNT)


@pytest.mark.parametrize(
    ("field", "text", "expected_value"),
    [("branch", "42", "0042"), ("accountDigit", "x", "X"), ("accountDigit", "P", "P")],
)
def test_account_field_is_normalized(member_client, contract, field, text, expected_value):
    response = request_debit(member_client, contract.quota_id, **{field: text})

    assert response.json["bankAccount"][field] == expected_value


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("bankCode", "34"),
        ("branch", "12345"),
        ("branch", "12a4"),
        ("account", ""),
        ("account", "123-4"),
        ("account", "1" * 21),
        ("accountDigit", "A"),
        ("accountDigit", "12"),
    ],
)
def test_invalid_account_field_is_named(member_client, contract, field, text):
    response = request_debit(member_client, contract.quota_id, **{field: text})

    assert list(response.json["details"]["fields"]) == [field]


def test_repeated_request_succeeds(member_client, contract):
    first_response = request_debit(member_client, contract.quota_id)

    assert request_debit(member_client, contract.quota_id).json == first_response.json


@pytest.mark.parametrize("status", [DebitStatus.REQUESTED, DebitStatus.ACTIVE])
def test_second_account_returns_409(member_client, contract, status):
    DirectDebitFactory(contract=contract, debit_status=status)

    response = request_debit(member_client, contract.quota_id)

    assert (response.status_code, response.json["code"]) == (409, "direct_debit_exists")


def test_concurrent_requests_register_one_account(member, contract):
    requests = [partial(request_debit, create_client(member), contract.quota_id, account=text) for text in ("1", "2")]

    assert sorted(response.status_code for response in run_concurrently(requests)) == [200, 409]


def test_request_after_a_refusal_clears_the_reason(member_client, contract):
    DirectDebitFactory(contract=contract, debit_status=DebitStatus.REFUSED, debit_refusal_reason="Conta encerrada")

    preferences = request_debit(member_client, contract.quota_id).json

    assert (preferences["debitStatus"], preferences["debitRefusalReason"]) == ("requested", None)


@pytest.mark.parametrize("status", DebitStatus)
def test_cancellation_returns_to_none(member_client, contract, status):
    DirectDebitFactory(contract=contract, debit_status=status)

    member_client.delete(f"/payment-prefs/{contract.quota_id}/direct-debit")

    assert get_preferences(member_client)["debitStatus"] == "none"
