from datetime import timedelta

import pytest
from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.slips import Slip
from cotalume.domain.emails import RETRY_DELAYS
from cotalume.services.emails import send_due_emails
from cotalume.services.sale_decisions import approve_sale, reject_sale
from cotalume.services.user_corrections import correct_user
from tests.factories.reservations import create_available_quotas
from tests.factories.sales import create_sale
from tests.factories.slips import create_balance_slip, pay_slip
from tests.support.client import create_client
from tests.support.database import list_rows
from tests.support.pdf import extract_text
from tests.support.smtp import get_body


@pytest.fixture
def sale(seller, smtp_sink):
    return create_sale(seller, create_available_quotas(2))


@pytest.fixture
def failed_sale(sale, smtp_sink):
    smtp_sink.reply = "451 Try again"
    send_due_emails()
    smtp_sink.reset_state()
    return sale


def resend_email(sale):
    return create_client(sale.seller).post(f"/sales/{sale.id}/resend")


def get_email_state(sale):
    body = create_client(sale.seller).get(f"/sales/{sale.id}").json
    return body["emailStatus"], body["emailSentAt"]


def list_filenames(message):
    return [part.get_filename() for part in message.iter_attachments()]


def extract_proposal_text(message):
    return extract_text(next(message.iter_attachments()).get_content())


def test_one_email_carries_the_proposal_and_every_first_slip(sale, smtp_sink):
    [message] = smtp_sink.receive_messages()

    slip_filenames = [f"boleto-{slip.provider_ref}.pdf" for slip in sale.first_slips]
    assert message["To"] == "joana@example.com"
    assert list_filenames(message) == [f"proposta-{sale.proposal_number}.pdf", *slip_filenames]


def test_proposal_totals_the_quotas(sale, smtp_sink):
    [message] = smtp_sink.receive_messages()

    assert "R$ 200.000,00 R$ 3.933,34 60 meses" in extract_proposal_text(message)


@pytest.mark.parametrize(
    ("term_months", "expected_rows"),
    [
        (1, "1 11/01/2027 R$ 118.000,00"),
        (2, "1 11/01/2027 R$ 59.000,00 2 20/02/2027 R$ 59.000,00"),
        (3, "1 11/01/2027 R$ 39.333,33 2 20/02/2027 R$ 39.333,33 3 20/03/2027 R$ 39.333,34"),
        (60, "2 a 59 Mensal, de 20/02/2027 a 20/11/2031 R$ 1.966,67 60 20/12/2031 R$ 1.966,47"),
    ],
)
def test_proposal_lists_the_installments(seller, smtp_sink, term_months, expected_rows):
    create_sale(seller, create_available_quotas(1, term_months=term_months))

    [message] = smtp_sink.receive_messages()

    assert f"{expected_rows} Condições" in extract_proposal_text(message)


def test_client_name_stays_text(seller, smtp_sink):
    create_sale(seller, name="D'Ávila & <Filhos>")

    [message] = smtp_sink.receive_messages()

    assert "D'Ávila & <Filhos>" in extract_proposal_text(message)
    assert "Olá, D'Ávila." in get_body(message)


def test_email_is_queued_until_the_worker_runs(sale):
    assert get_email_state(sale) == ("queued", None)


def test_sent_email_sets_the_sent_time(sale):
    send_due_emails()

    assert get_email_state(sale) == ("sent", "2027-01-08T15:00:00+00:00")


def test_failed_attempt_leaves_the_sent_time_empty(failed_sale):
    assert get_email_state(failed_sale) == ("failed", None)


@pytest.mark.parametrize("reply", ["250 OK", "451 Try again"])
def test_delivery_attempt_notifies_the_seller(sale, seller_client, smtp_sink, published_events, reply):
    smtp_sink.reply = reply

    send_due_emails()

    assert [event["topics"] for event in published_events] == [["sales"]]


def test_resend_repeats_the_payable_slips(sale, smtp_sink):
    send_due_emails()

    resend_email(sale)

    first_message, second_message = smtp_sink.receive_messages()
    assert list_filenames(second_message) == list_filenames(first_message)


def test_resend_of_a_queued_email_sends_one_copy(sale, smtp_sink):
    resend_email(sale)
    resend_email(sale)

    assert len(smtp_sink.receive_messages()) == 1


def test_resend_after_a_failure_is_sent_without_a_retry_delay(failed_sale, smtp_sink):
    resend_email(failed_sale)

    assert len(smtp_sink.receive_messages()) == 1


def test_resend_after_a_failure_cancels_the_automatic_retry(failed_sale, smtp_sink, clock):
    resend_email(failed_sale)
    clock.shift(RETRY_DELAYS[0])

    assert len(smtp_sink.receive_messages()) == 1


def test_resend_during_a_delivery_queues_nothing(sale):
    with db.engine.connect() as worker_connection:
        worker_connection.execute(select(OutgoingEmail).with_for_update())

        response = resend_email(sale)

    assert (response.status_code, len(list_rows(OutgoingEmail))) == (202, 1)


def test_resend_replaces_expired_first_slips_with_late_charges(sale, clock):
    clock.shift(timedelta(days=4))

    slips = resend_email(sale).json["firstSlips"]

    expected_slip = ("issued", "2027-01-15", 1_966_67 + 39_33 + 66)
    assert [(slip["status"], slip["dueDate"], slip["amount"]) for slip in slips] == [expected_slip] * 2


def test_resend_omits_a_paid_first_slip(sale, smtp_sink):
    paid_slip, unpaid_slip = sale.first_slips
    pay_slip(paid_slip)

    resend_email(sale)

    [message] = smtp_sink.receive_messages()
    assert (list_filenames(message)[1:], len(list_rows(Slip))) == ([f"boleto-{unpaid_slip.provider_ref}.pdf"], 2)


def test_resend_after_the_approval_goes_to_the_registered_address(member, seller, smtp_sink):
    sale = create_sale(seller, cpf=member.cpf)
    approve_sale(sale.id, allows_email_mismatch=True)

    resend_email(sale)

    assert [message["To"] for message in smtp_sink.receive_messages()] == [member.email]


def test_resent_email_is_linked_to_a_corrected_cpf(sale):
    approve_sale(sale.id)
    correct_user(sale.client.cpf, new_name=None, new_cpf="01234567890")

    resend_email(sale)

    assert sale.email.recipient_cpf == "01234567890"


def test_resend_does_not_present_a_balance_slip_as_the_first_installment(sale, smtp_sink):
    approve_sale(sale.id)
    create_balance_slip(sale.contracts[0])
    send_due_emails()

    resend_email(sale)

    assert "inclui outras parcelas" in get_body(smtp_sink.receive_messages()[-1])


def test_resend_to_an_erased_account_returns_409(sale):
    approve_sale(sale.id).member.email = None

    response = resend_email(sale)

    assert (response.status_code, response.json["code"]) == (409, "client_email_missing")


def test_resend_of_a_rejected_sale_returns_409(sale):
    reject_sale(sale.id, "Documento ilegível")

    response = resend_email(sale)

    assert (response.status_code, response.json["code"]) == (409, "sale_rejected")


def test_fourth_resend_in_an_hour_returns_429(sale):
    assert [resend_email(sale).status_code for _ in range(4)] == [202, 202, 202, 429]
