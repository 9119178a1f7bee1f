from uuid import uuid4

import pytest

from cotalume.domain.quotas import GroupStatus, QuotaStatus
from cotalume.domain.reservations import RESERVATION_LIFETIME
from tests.factories.contracts import QuotaFactory
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.support.client import create_client
from tests.support.database import count_statements


def list_group_codes(client, **query):
    return [item["group"]["code"] for item in client.get("/groups", query_string=query).json["items"]]


def test_group_has_its_installment(seller_client):
    create_available_quotas(1)

    [item] = seller_client.get("/groups").json["items"]

    assert item["group"]["plan"]["installment"]["amount"] == 1_966_67


def test_available_count_omits_reserved_quotas(seller, seller_client):
    create_reservation(seller, create_available_quotas(3)[:1])

    [item] = seller_client.get("/groups").json["items"]

    assert item["availableCount"] == 2


def test_quotas_of_an_expired_reservation_are_available_before_the_task_runs(seller, clock):
    create_reservation(seller, create_available_quotas(3))
    clock.shift(RESERVATION_LIFETIME)

    [item] = create_client(seller).get("/groups").json["items"]

    assert item["availableCount"] == 3


def test_only_forming_and_active_groups_are_listed(seller_client):
    for status in GroupStatus:
        create_available_quotas(1, code=status.value, status=status)

    assert list_group_codes(seller_client) == ["active", "forming"]


def test_group_without_an_available_quota_is_omitted(seller_client):
    QuotaFactory(status=QuotaStatus.SOLD)

    assert list_group_codes(seller_client) == []


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ({"maxCreditValue": 80_000_00}, ["A", "B"]),
        ({"minCreditValue": 80_000_00}, ["B", "C"]),
        ({"maxTermMonths": 60}, ["A", "B"]),
        ({"minTermMonths": 60}, ["B", "C"]),
        ({"maxCreditValue": 80_000_00, "minTermMonths": 60}, ["B"]),
    ],
)
def test_groups_are_filtered_by_inclusive_bounds(seller_client, query, expected_codes):
    create_available_quotas(1, code="A", credit_value_cents=45_000_00, term_months=48)
    create_available_quotas(1, code="B", credit_value_cents=80_000_00, term_months=60)
    create_available_quotas(1, code="C", credit_value_cents=250_000_00, term_months=180)

    assert list_group_codes(seller_client, **query) == expected_codes


def test_term_over_360_months_returns_422(seller_client):
    assert seller_client.get("/groups?maxTermMonths=361").status_code == 422


def test_sql_statement_count_does_not_grow_with_the_group_count(seller_client):
    create_available_quotas(1)
    expected_count = count_statements(lambda: seller_client.get("/groups"))
    for _ in range(3):
        create_available_quotas(2)

    assert count_statements(lambda: seller_client.get("/groups")) == expected_count


def test_available_quotas_are_paged_by_number(seller, seller_client):
    quotas = create_available_quotas(4)
    create_reservation(seller, [quotas[1]])

    body = seller_client.get(f"/groups/{quotas[0].group_id}/quotas?pageSize=2").json

    assert ([quota["number"] for quota in body["items"]], body["nextPage"]) == ([1, 3], 2)


def test_quotas_of_a_closed_group_return_409(seller_client):
    [quota] = create_available_quotas(1, status=GroupStatus.CLOSED)

    response = seller_client.get(f"/groups/{quota.group_id}/quotas")

    assert (response.status_code, response.json["code"]) == (409, "group_not_open")


def test_quotas_of_an_unknown_group_return_404(seller_client):
    response = seller_client.get(f"/groups/{uuid4()}/quotas")

    assert (response.status_code, response.json["code"]) == (404, "group_not_found")
