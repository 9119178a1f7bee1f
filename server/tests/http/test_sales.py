from datetime import UTC, datetime, timedelta

import pytest

from cotalume.domain.reservations import RESERVATION_LIFETIME
from cotalume.services.sale_decisions import approve_sale, reject_sale
from tests.factories.contracts import create_contract
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.sales import create_sale
from tests.factories.slips import pay_slip
from tests.factories.users import SellerFactory
from tests.support.client import create_client
from tests.support.database import count_statements


@pytest.fixture
def sales(seller, clock):
    """Sales of the last second of 31 January, and of the first second of 1 and 2 February, in São Paulo."""
    clock.move_to(datetime(2027, 2, 1, 2, 59, 59, tzinfo=UTC))
    approve_sale(create_sale(seller, name="Ana").id)
    clock.shift(timedelta(seconds=1))
    create_sale(seller, create_available_quotas(2), name="Bruno")
    clock.shift(timedelta(days=1))
    reject_sale(create_sale(seller, name="Cecília").id, "Documento ilegível")


def list_client_names(seller, **query):
    return [item["clientName"] for item in create_client(seller).get("/sales", query_string=query).json["items"]]


def get_summary(seller):
    return create_client(seller).get("/sales/summary").json


def test_sales_are_paged_from_the_newest(seller, sales):
    pages = [list_client_names(seller, pageSize=2, page=page) for page in (1, 2)]

    assert pages == [["Cecília", "Bruno"], ["Ana"]]


@pytest.mark.parametrize(
    ("status", "expected_name"), [("approved", "Ana"), ("submitted", "Bruno"), ("rejected", "Cecília")]
)
def test_sales_are_filtered_by_status(seller, sales, status, expected_name):
    assert list_client_names(seller, status=status) == [expected_name]


def test_period_covers_whole_days_in_sao_paulo(seller, sales):
    assert list_client_names(seller, startDate="2027-02-01", endDate="2027-02-01") == ["Bruno"]


@pytest.mark.parametrize("query", ["startDate=2027-02-02&endDate=2027-02-01", "endDate=9999-12-31"])
def test_invalid_period_returns_422(seller_client, query):
    assert seller_client.get(f"/sales?{query}").status_code == 422


def test_list_omits_the_sales_of_another_seller(seller):
    create_sale(SellerFactory())

    assert list_client_names(seller) == []


def test_sql_statement_count_does_not_grow_with_the_sale_count(seller, seller_client):
    create_sale(seller)
    expected_count = count_statements(lambda: seller_client.get("/sales"))
    create_sale(seller, create_available_quotas(2))

    assert count_statements(lambda: seller_client.get("/sales")) == expected_count


def test_sql_statement_count_does_not_grow_with_the_quota_count(seller, seller_client):
    paths = [f"/sales/{create_sale(seller, create_available_quotas(count)).id}" for count in (1, 3)]
    expected_count = count_statements(lambda: seller_client.get(paths[0]))

    assert count_statements(lambda: seller_client.get(paths[1])) == expected_count


def test_rejected_sale_shows_its_reason(seller, seller_client):
    sale = create_sale(seller)
    reject_sale(sale.id, "Documento ilegível")

    body = seller_client.get(f"/sales/{sale.id}").json

    assert (body["rejectReason"], body["decidedAt"]) == ("Documento ilegível", "2027-01-08T15:00:00+00:00")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/resend")])
def test_sale_of_another_seller_returns_404(seller_client, method, suffix):
    response = seller_client.open(f"/sales/{create_sale(SellerFactory()).id}{suffix}", method=method)

    assert (response.status_code, response.json["code"]) == (404, "sale_not_found")


def test_member_sees_no_quota_before_the_approval(member, member_client, seller):
    create_sale(seller, cpf=member.cpf)

    assert member_client.get("/quotas").json["quotas"] == []


def test_seller_cannot_read_the_statement_before_the_approval(seller, seller_client):
    [quota] = create_sale(seller).quotas

    assert seller_client.get(f"/quotas/{quota.id}/pdf").status_code == 404


def test_next_buyer_of_a_freed_quota_sees_nothing_of_the_previous_one(member, member_client, seller):
    previous_sale = create_sale(seller)
    pay_slip(previous_sale.first_slips[0])
    reject_sale(previous_sale.id, "Documento ilegível")
    sale = create_sale(seller, previous_sale.quotas, cpf=member.cpf, email=member.email)

    approve_sale(sale.id)

    [quota] = member_client.get("/quotas").json["quotas"]
    assert (quota["paidAmount"], quota["paymentUnderReview"]) == (0, 0)
    assert [slip["id"] for slip in member_client.get("/slips").json["items"]] == [str(sale.first_slips[0].id)]


def test_previous_seller_of_a_freed_quota_cannot_read_the_next_contract(seller, seller_client):
    quotas = create_available_quotas(1)
    reject_sale(create_sale(seller, quotas).id, "Documento ilegível")
    approve_sale(create_sale(SellerFactory(), quotas).id)

    assert seller_client.get(f"/quotas/{quotas[0].id}/installments").status_code == 404


def test_credit_sold_omits_rejected_sales_and_earlier_months(seller, sales):
    summary = get_summary(seller)

    assert (summary["monthStartDate"], summary["creditSold"]) == ("2027-02-01", 200_000_00)


def test_client_count_has_each_approved_client_once(member, seller):
    create_contract(member, seller)
    create_contract(member, seller)
    create_sale(seller)

    assert get_summary(seller)["clientCount"] == 1


def test_active_reservation_count_omits_expired_ones(seller, clock):
    create_reservation(seller, create_available_quotas(1))
    clock.shift(RESERVATION_LIFETIME)
    create_reservation(seller, create_available_quotas(2))

    assert get_summary(seller)["activeReservationCount"] == 1


def test_summary_omits_the_figures_of_another_seller(seller):
    approve_sale(create_sale(seller).id)
    create_reservation(seller, create_available_quotas(1))

    summary = get_summary(SellerFactory())

    assert (summary["creditSold"], summary["clientCount"], summary["activeReservationCount"]) == (0, 0, 0)
