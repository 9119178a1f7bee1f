import pytest

from cotalume.database.slips import Slip
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slip_barcode import format_typeable_line
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_balance_slip, create_open_slip, pay_slip
from tests.factories.users import SellerFactory
from tests.support.database import list_rows
from tests.support.smtp import get_body


@pytest.fixture
def contract(member, seller):
    return create_overdue_contract(member, seller)


def send_slip(client, contract):
    return client.post(f"/portfolio/quotas/{contract.quota_id}/send-slip")


def test_slip_covers_the_overdue_installments_and_the_next_one(seller_client, contract):
    [slip] = send_slip(seller_client, contract).json["slips"]

    assert slip["amount"] == 3_443_33 + 1_666_67


def test_email_goes_to_the_registered_address(seller_client, contract, member, smtp_sink):
    response = send_slip(seller_client, contract)

    [message] = smtp_sink.receive_messages()
    assert message["To"] == response.json["recipient"] == member.email


def test_email_carries_the_slip(seller_client, contract, smtp_sink):
    send_slip(seller_client, contract)

    [slip] = list_rows(Slip)
    [message] = smtp_sink.receive_messages()
    assert format_typeable_line(slip.typeable_line) in get_body(message)
    assert [part.get_filename() for part in message.iter_attachments()] == [f"boleto-{slip.provider_ref}.pdf"]


def test_payable_slip_of_the_member_is_sent_instead_of_replaced(seller_client, contract):
    member_slip = create_open_slip(contract, [5])

    [slip] = send_slip(seller_client, contract).json["slips"]

    assert (slip["id"], slip["status"]) == (str(member_slip.id), "issued")


def test_quota_sold_by_another_seller_returns_404(seller_client, contract, member):
    response = send_slip(seller_client, create_overdue_contract(member, SellerFactory()))

    assert (response.status_code, response.json["code"]) == (404, "quota_not_found")


def test_quota_that_the_seller_holds_but_did_not_sell_returns_404(seller_client, seller):
    response = send_slip(seller_client, create_overdue_contract(member=seller, seller=SellerFactory()))

    assert (response.status_code, response.json["code"]) == (404, "quota_not_found")


def test_cancelled_quota_returns_409(seller_client, contract):
    contract.quota.status = QuotaStatus.CANCELLED

    response = send_slip(seller_client, contract)

    assert (response.status_code, response.json["code"]) == (409, "nothing_to_pay")


def test_paid_off_client_without_an_address_returns_409(seller_client, contract, member):
    pay_slip(create_balance_slip(contract))
    member.address = None

    response = send_slip(seller_client, contract)

    assert (response.status_code, response.json["code"]) == (409, "nothing_to_pay")


def test_client_without_an_email_address_returns_409(seller_client, contract, member):
    member.email = None

    response = send_slip(seller_client, contract)

    assert (response.status_code, response.json["code"]) == (409, "client_email_missing")


def test_fourth_email_in_an_hour_returns_429(seller_client, contract):
    assert [send_slip(seller_client, contract).status_code for _ in range(4)] == [202, 202, 202, 429]


def test_rate_limit_is_counted_per_quota(seller, seller_client, contract):
    for _ in range(3):
        send_slip(seller_client, contract)

    assert send_slip(seller_client, create_overdue_contract(seller=seller)).status_code == 202
