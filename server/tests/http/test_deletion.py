from cotalume.database.deletion import DeletionRequest
from tests.factories.contracts import create_overdue_contract
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently
from tests.support.smtp import get_body


def test_member_with_a_debt_can_request_deletion(member, member_client):
    create_overdue_contract(member)

    response = member_client.post("/me/deletion")

    assert (response.status_code, response.json["status"]) == (202, "received")


def test_seller_can_request_deletion(seller_client):
    assert seller_client.post("/me/deletion").status_code == 202


def test_repeated_request_returns_the_open_one(member_client):
    expected_request = member_client.post("/me/deletion").json

    assert member_client.post("/me/deletion").json == expected_request


def test_concurrent_requests_return_the_same_one(member):
    clients = [create_client(member) for _ in range(3)]

    responses = run_concurrently([lambda client=client: client.post("/me/deletion") for client in clients])

    [request] = list_rows(DeletionRequest)
    assert {response.json["id"] for response in responses} == {str(request.id)}


def test_state_holds_the_open_request(member_client):
    expected_request = member_client.post("/me/deletion").json

    assert member_client.get("/me/deletion").json == {"openRequest": expected_request}


def test_state_omits_the_request_of_another_user(member_client, seller_client):
    member_client.post("/me/deletion")

    assert seller_client.get("/me/deletion").json == {"openRequest": None}


def test_protocol_number_is_emailed_once(member_client, smtp_sink):
    member_client.post("/me/deletion")
    protocol_number = member_client.post("/me/deletion").json["protocolNumber"]

    [message] = smtp_sink.receive_messages()
    assert protocol_number in get_body(message)
