from datetime import UTC, date, datetime
from functools import partial
from uuid import uuid4

import pytest

from cotalume.database.contracts import Contract
from cotalume.database.sales import Sale
from cotalume.database.slips import Slip
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.documents import DocumentKind
from cotalume.domain.quotas import GroupStatus
from cotalume.domain.reservations import RESERVATION_LIFETIME
from cotalume.http.schemas.sales import SaleClientSchema
from cotalume.services.contracts import list_unpaid_installments
from cotalume.services.reservations import release_reservation
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.sales import CLIENT, create_document, create_required_documents, create_sale, sell_quotas
from tests.factories.users import SellerFactory
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently


@pytest.fixture
def quotas(app):
    return create_available_quotas(3)


@pytest.fixture
def reservation(seller, quotas):
    return create_reservation(seller, quotas)


@pytest.fixture
def body(seller, reservation, quotas):
    """A sale of two of the three reserved quotas."""
    return build_body(seller, reservation, quotas[:2])


def build_body(seller, reservation, quotas):
    return {
        "id": str(uuid4()),
        "reservationId": reservation.id,
        "quotaIds": [quota.id for quota in quotas],
        "documentIds": [str(document.id) for document in create_required_documents(seller)],
        "client": SaleClientSchema().dump(CLIENT),
        "acceptedAt": get_current_time(),
    }


def submit_sale(seller, body, **overrides):
    return create_client(seller).post("/sales", json={**body, **overrides})


def test_sale_is_submitted_with_its_documents(seller, body):
    sale = submit_sale(seller, body).json

    assert (sale["id"], sale["status"]) == (body["id"], "submitted")
    assert [document["id"] for document in sale["documents"]] == body["documentIds"]


def test_sale_takes_only_the_named_quotas(seller, body, quotas):
    submit_sale(seller, body)

    assert [quota.status for quota in quotas] == ["sold", "sold", "reserved"]


def test_partly_sold_reservation_stays_active(seller, seller_client, body, reservation):
    submit_sale(seller, body)

    result = seller_client.get(f"/reservations/{reservation.id}").json
    assert (result["status"], [quota["status"] for quota in result["quotas"]]) == (
        "active",
        ["sold", "sold", "reserved"],
    )


def test_reservation_is_converted_when_every_quota_is_sold(seller, body, reservation, quotas):
    sell_quotas(seller, reservation, quotas[2:])

    submit_sale(seller, body)

    assert reservation.status == "converted"


def test_each_quota_gets_a_first_slip(seller, body):
    slips = submit_sale(seller, body).json["firstSlips"]

    assert [(slip["quotaNumber"], slip["type"], slip["status"], slip["amount"]) for slip in slips] == [
        (1, "first", "issued", 1_966_67),
        (2, "first", "issued", 1_966_67),
    ]


def test_first_slip_is_due_3_days_after_the_submission_date_in_sao_paulo(seller, body, clock):
    clock.move_to(datetime(2027, 1, 10, 2, 30, tzinfo=UTC))

    assert submit_sale(seller, body).json["firstSlips"][0]["dueDate"] == "2027-01-12"


def test_late_joiner_keeps_the_full_term(seller, body):
    submit_sale(seller, body)

    due_dates = [installment.due_date for installment in list_unpaid_installments(list_rows(Contract)[0])]
    assert (len(due_dates), due_dates[:2]) == (60, [date(2027, 1, 11), date(2027, 2, 20)])


def test_submission_creates_no_account(seller, body):
    submit_sale(seller, body)

    assert list_rows(User) == [seller]


def test_client_data_is_normalized(seller, body):
    body["client"].update(cpf=" 012.345.678-90 ", email="Joana@Example.com ", phone="+55 11 93333-4444")

    client = submit_sale(seller, body).json["client"]

    assert (client["cpf"], client["email"], client["phone"]) == ("01234567890", "joana@example.com", "11933334444")


@pytest.mark.parametrize(
    ("field", "value"),
    [("cpf", "111.111.111-11"), ("email", "joana@"), ("phone", "123"), ("name", " "), ("address", {"cep": "0402202"})],
)
def test_invalid_client_field_returns_422(seller, body, field, value):
    body["client"][field] = value

    response = submit_sale(seller, body)

    assert (response.status_code, list(response.json["details"]["fields"]["client"])) == (422, [field])


@pytest.mark.parametrize("accepted_at", ["2027-01-08T03:00:00+00:00", "2027-01-09T03:00:00+00:00"])
def test_acceptance_time_within_the_clock_tolerance_is_recorded(seller, body, accepted_at):
    assert submit_sale(seller, body, acceptedAt=accepted_at).json["acceptedAt"] == accepted_at


@pytest.mark.parametrize("accepted_at", ["2027-01-08T02:59:59Z", "2027-01-09T03:00:01Z", "0001-01-01T00:00:00+03:00"])
def test_acceptance_before_the_reservation_or_in_the_future_returns_422(seller, body, accepted_at):
    response = submit_sale(seller, body, acceptedAt=accepted_at)

    assert (response.status_code, response.json["code"]) == (422, "invalid_acceptance_time")


@pytest.mark.parametrize(("index", "expected_kind"), [(0, "id_front"), (1, "address_proof")])
def test_missing_required_document_returns_422(seller, body, index, expected_kind):
    body["documentIds"][index] = create_document(seller, DocumentKind.ID_BACK).id

    response = submit_sale(seller, body)

    assert (response.status_code, response.json["details"]) == (422, {"kinds": [expected_kind]})


@pytest.mark.parametrize(("document_count", "expected_status_code"), [(10, 201), (11, 422)])
def test_sale_has_at_most_10_documents(seller, body, document_count, expected_status_code):
    body["documentIds"] += [create_document(seller, DocumentKind.OTHER).id for _ in range(document_count - 2)]

    assert submit_sale(seller, body).status_code == expected_status_code


def test_document_that_was_not_uploaded_is_unavailable(seller, body):
    body["documentIds"].append(uuid4())

    assert submit_sale(seller, body).json["code"] == "documents_unavailable"


def test_document_of_another_seller_is_unavailable(seller, body):
    body["documentIds"].append(create_document(SellerFactory()).id)

    assert submit_sale(seller, body).json["code"] == "documents_unavailable"


def test_document_of_another_sale_is_unavailable(seller, body):
    body["documentIds"].append(create_sale(seller).documents[0].id)

    assert submit_sale(seller, body).json["code"] == "documents_unavailable"


def test_refused_sale_leaves_its_quotas_reserved(seller, body, quotas):
    submit_sale(seller, body, documentIds=[uuid4()])

    assert [quota.status for quota in quotas] == ["reserved"] * 3


def test_expired_reservation_returns_409(seller, body, clock):
    clock.shift(RESERVATION_LIFETIME)

    response = submit_sale(seller, body)

    assert (response.status_code, response.json["code"]) == (409, "reservation_not_active")


def test_released_reservation_returns_409(seller, body, reservation):
    release_reservation(seller.id, reservation.id)

    response = submit_sale(seller, body)

    assert (response.status_code, response.json["details"]["status"]) == (409, "released")


def test_group_closed_after_the_reservation_returns_409(seller, body, reservation):
    reservation.group.status = GroupStatus.CLOSED

    response = submit_sale(seller, body)

    assert (response.status_code, response.json["code"]) == (409, "group_not_open")


def test_quota_outside_the_reservation_returns_409(seller, body):
    response = submit_sale(seller, body, quotaIds=[create_available_quotas(1)[0].id])

    assert (response.status_code, response.json["code"]) == (409, "quotas_not_reserved")


def test_reservation_of_another_seller_returns_404(body):
    response = submit_sale(SellerFactory(), body)

    assert (response.status_code, response.json["code"]) == (404, "reservation_not_found")


def test_id_of_another_sellers_sale_returns_409(seller, body):
    response = submit_sale(seller, body, id=create_sale(SellerFactory()).id)

    assert (response.status_code, response.json["code"]) == (409, "sale_id_reused")


def test_409_does_not_consume_the_id(seller, body, quotas, clock):
    clock.shift(RESERVATION_LIFETIME)
    submit_sale(seller, body)
    new_reservation = create_reservation(seller, quotas)

    response = submit_sale(seller, body, reservationId=new_reservation.id, acceptedAt=get_current_time())

    assert response.status_code == 201


def test_replay_after_the_reservation_expired_returns_the_sale(seller, body, clock):
    expected_sale = submit_sale(seller, body).json
    clock.shift(RESERVATION_LIFETIME)

    response = submit_sale(seller, body)

    assert (response.status_code, response.json) == (201, expected_sale)


def test_20_concurrent_replays_give_one_sale_and_one_email(seller_client, body, smtp_sink):
    responses = run_concurrently([partial(seller_client.post, "/sales", json=body)] * 20)

    assert [response.status_code for response in responses] == [201] * 20
    assert (len(list_rows(Sale)), len(list_rows(Slip)), len(smtp_sink.receive_messages())) == (1, 2, 1)


def test_concurrent_sales_of_one_quota_sell_it_once(seller, seller_client, reservation, quotas):
    bodies = [build_body(seller, reservation, quotas[:1]) for _ in range(5)]

    responses = run_concurrently([partial(seller_client.post, "/sales", json=body) for body in bodies])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
