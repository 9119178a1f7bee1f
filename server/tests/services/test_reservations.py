from datetime import timedelta

import pytest
from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.quotas import Group
from cotalume.domain.reservations import RESERVATION_LIFETIME
from cotalume.services.reservations import expire_reservations, release_reservation
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.sales import sell_quotas
from tests.factories.users import SellerFactory


@pytest.fixture
def quotas(app):
    return create_available_quotas(2)


@pytest.fixture
def reservation(seller, quotas):
    return create_reservation(seller, quotas)


@pytest.mark.parametrize(
    ("remaining_seconds", "expected_statuses"), [(1, ("active", "reserved")), (0, ("expired", "available"))]
)
def test_task_frees_the_quotas_after_48_hours(reservation, quotas, clock, remaining_seconds, expected_statuses):
    clock.shift(RESERVATION_LIFETIME - timedelta(seconds=remaining_seconds))

    expire_reservations()

    assert (reservation.status, quotas[0].status) == expected_statuses


def test_task_keeps_a_quota_that_another_seller_reserved_after_the_expiry(reservation, quotas, clock):
    clock.shift(RESERVATION_LIFETIME)
    create_reservation(SellerFactory(), quotas[:1])

    expire_reservations()

    assert [quota.status for quota in quotas] == ["reserved", "available"]


def test_task_keeps_a_sold_quota(seller, reservation, quotas, clock):
    sell_quotas(seller, reservation, quotas[:1])
    clock.shift(RESERVATION_LIFETIME)

    expire_reservations()

    assert [quota.status for quota in quotas] == ["sold", "available"]


def test_task_notifies_the_seller(reservation, seller_client, published_events, clock):
    clock.shift(RESERVATION_LIFETIME)

    expire_reservations()

    assert [event["topics"] for event in published_events] == [["reservations", "sales"]]


def test_release_keeps_a_sold_quota(seller, reservation, quotas):
    sell_quotas(seller, reservation, quotas[:1])

    release_reservation(seller.id, reservation.id)

    assert [quota.status for quota in quotas] == ["sold", "available"]


def test_sale_does_not_wait_for_the_group_lock_of_a_concurrent_reservation(seller, reservation, quotas):
    with db.engine.connect() as reserving_connection:
        reserving_connection.execute(select(Group).with_for_update())
        sale = sell_quotas(seller, reservation, quotas)

    assert sale.status == "submitted"
