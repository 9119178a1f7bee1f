from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from cotalume.database.reservations import Reservation
from cotalume.domain.quotas import GroupStatus
from cotalume.domain.reservations import RESERVATION_LIFETIME
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.users import SellerFactory
from tests.support.client import create_client
from tests.support.database import count_statements, list_rows, run_concurrently


@pytest.fixture
def quotas(app):
    return create_available_quotas(3)


def build_quantity_body(quotas, quantity):
    return {"id": uuid4(), "groupId": quotas[0].group_id, "quantity": quantity}


def build_selection_body(quotas):
    return {"id": uuid4(), "groupId": quotas[0].group_id, "quotaIds": [quota.id for quota in quotas]}


def reserve_concurrently(bodies):
    """Send each body as a different seller."""
    return run_concurrently(
        [partial(create_client(SellerFactory()).post, "/reservations", json=body) for body in bodies]
    )


def list_reserved_numbers(responses):
    return sorted(quota["number"] for response in responses for quota in response.json.get("quotas", []))


def test_reservation_is_active_for_48_hours(seller_client, quotas):
    body = seller_client.post("/reservations", json=build_quantity_body(quotas, 3)).json

    assert (body["status"], body["expiresAt"]) == ("active", "2027-01-10T15:00:00+00:00")


def test_each_quota_is_reserved_until_the_expiry(seller_client, quotas):
    body = seller_client.post("/reservations", json=build_quantity_body(quotas, 3)).json

    expected_state = ("reserved", body["expiresAt"])
    assert [(quota["status"], quota["reservedUntil"]) for quota in body["quotas"]] == [expected_state] * 3


def test_quantity_takes_the_lowest_available_numbers(seller_client):
    quotas = create_available_quotas(4)
    create_reservation(SellerFactory(), quotas[:1])

    response = seller_client.post("/reservations", json=build_quantity_body(quotas, 2))

    assert list_reserved_numbers([response]) == [2, 3]


def test_specific_quotas_are_reserved(seller_client, quotas):
    seller_client.post("/reservations", json=build_selection_body([quotas[2], quotas[0]]))

    assert [quota.status for quota in quotas] == ["reserved", "available", "reserved"]


def test_reservation_has_the_composition_of_the_installment(seller_client, quotas):
    body = seller_client.post("/reservations", json=build_selection_body(quotas)).json

    expected_composition = {"amount": 1_966_67, "commonFund": 1_666_67, "adminFee": 266_67, "reserveFund": 33_33}
    assert body["group"]["plan"]["installment"] == expected_composition


@pytest.mark.parametrize(("quantity", "expected_status_code"), [(0, 422), (1, 201), (10, 201), (11, 422)])
def test_quantity_is_1_to_10(seller_client, quantity, expected_status_code):
    body = build_quantity_body(create_available_quotas(11), quantity)

    assert seller_client.post("/reservations", json=body).status_code == expected_status_code


@pytest.mark.parametrize(
    "selection",
    [
        {},
        {"quantity": 1, "quotaIds": [uuid4()]},
        {"quotaIds": []},
        {"quotaIds": [uuid4()] * 2},
        {"quotaIds": [uuid4() for _ in range(11)]},
    ],
)
def test_invalid_selection_returns_422(seller_client, selection):
    assert seller_client.post("/reservations", json={"id": uuid4(), "groupId": uuid4(), **selection}).status_code == 422


def test_taken_quotas_are_listed_in_the_409(seller_client, quotas):
    create_reservation(SellerFactory(), quotas[1:])

    response = seller_client.post("/reservations", json=build_selection_body(quotas))

    assert (response.status_code, response.json["code"]) == (409, "quotas_taken")
    assert response.json["details"] == {"quotaIds": [str(quota.id) for quota in quotas[1:]], "quotaNumbers": [2, 3]}


def test_one_taken_quota_reserves_nothing(seller_client, quotas):
    create_reservation(SellerFactory(), quotas[2:])

    seller_client.post("/reservations", json=build_selection_body(quotas))

    assert [quota.status for quota in quotas[:2]] == ["available", "available"]


def test_quantity_above_the_available_count_returns_409(seller_client, quotas):
    body = seller_client.post("/reservations", json=build_quantity_body(quotas, 4)).json

    assert (body["code"], body["details"]["availableCount"]) == ("not_enough_quotas", 3)


def test_quota_of_another_group_returns_404(seller_client, quotas):
    response = seller_client.post("/reservations", json=build_selection_body(quotas + create_available_quotas(1)))

    assert (response.status_code, response.json["code"]) == (404, "quota_not_found")


def test_closed_group_returns_409(seller_client):
    quotas = create_available_quotas(1, status=GroupStatus.CLOSED)

    response = seller_client.post("/reservations", json=build_selection_body(quotas))

    assert (response.status_code, response.json["code"]) == (409, "group_not_open")


def test_concurrent_retries_reserve_once(seller_client, quotas):
    send_request = partial(seller_client.post, "/reservations", json=build_quantity_body(quotas, 1))

    responses = run_concurrently([send_request] * 5)

    assert list_reserved_numbers(responses) == [1] * 5
    assert len(list_rows(Reservation)) == 1


def test_id_reused_for_another_selection_returns_409(seller, seller_client, quotas):
    reservation = create_reservation(seller, quotas[:1])

    response = seller_client.post("/reservations", json={**build_selection_body(quotas[1:2]), "id": reservation.id})

    assert (response.status_code, response.json["code"]) == (409, "reservation_id_reused")


def test_id_of_another_sellers_reservation_returns_409(seller_client, quotas):
    reservation = create_reservation(SellerFactory(), quotas)

    response = seller_client.post("/reservations", json={**build_selection_body(quotas), "id": reservation.id})

    assert (response.status_code, response.json["code"]) == (409, "reservation_id_reused")


def test_20_concurrent_overlapping_reservations_never_hold_a_quota_twice(app):
    quotas = create_available_quotas(22)

    responses = reserve_concurrently([build_selection_body(quotas[index : index + 3]) for index in range(20)])

    assert {response.status_code for response in responses} == {201, 409}
    assert list_reserved_numbers(responses) == [quota.number for quota in quotas if quota.status == "reserved"]


def test_20_concurrent_reservations_by_quantity_all_get_different_quotas(app):
    quotas = create_available_quotas(20)

    responses = reserve_concurrently([build_quantity_body(quotas, 1) for _ in range(20)])

    assert list_reserved_numbers(responses) == list(range(1, 21))


@pytest.mark.parametrize(("remaining_seconds", "expected_status"), [(1, "active"), (0, "expired")])
def test_status_follows_the_clock(seller, quotas, clock, remaining_seconds, expected_status):
    create_reservation(seller, quotas)
    clock.shift(RESERVATION_LIFETIME - timedelta(seconds=remaining_seconds))

    [reservation] = create_client(seller).get(f"/reservations?status={expected_status}").json["items"]

    assert reservation["status"] == expected_status


def test_list_starts_with_the_active_reservation_that_expires_first(seller, quotas, clock):
    for quota in quotas:
        create_reservation(seller, [quota])
        clock.shift(timedelta(hours=20))

    items = create_client(seller).get("/reservations").json["items"]

    assert [item["quotas"][0]["number"] for item in items] == [2, 3, 1]


def test_list_omits_the_reservations_of_another_seller(seller_client, quotas):
    create_reservation(SellerFactory(), quotas)

    assert seller_client.get("/reservations").json["items"] == []


def test_sql_statement_count_does_not_grow_with_the_reservation_count(seller, seller_client, quotas):
    create_reservation(seller, quotas)
    expected_count = count_statements(lambda: seller_client.get("/reservations"))
    for _ in range(3):
        create_reservation(seller, create_available_quotas(2))

    assert count_statements(lambda: seller_client.get("/reservations")) == expected_count


def test_release_frees_the_quotas(seller, seller_client, quotas):
    reservation = create_reservation(seller, quotas)

    body = seller_client.post(f"/reservations/{reservation.id}/release").json

    assert (body["status"], [quota.status for quota in quotas]) == ("released", ["available"] * 3)


def test_repeated_release_leaves_the_next_reservation_intact(seller, seller_client, quotas):
    path = f"/reservations/{create_reservation(seller, quotas).id}/release"
    seller_client.post(path)
    create_reservation(SellerFactory(), quotas)

    response = seller_client.post(path)

    assert (response.status_code, [quota.status for quota in quotas]) == (200, ["reserved"] * 3)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/release")])
def test_reservation_of_another_seller_returns_404(seller_client, quotas, method, suffix):
    reservation = create_reservation(SellerFactory(), quotas)

    response = seller_client.open(f"/reservations/{reservation.id}{suffix}", method=method)

    assert (response.status_code, response.json["code"]) == (404, "reservation_not_found")
