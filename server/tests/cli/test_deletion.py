from uuid import uuid4

import pytest

from cotalume.database.base import db
from cotalume.database.details import ProfileChange
from cotalume.database.emails import OutgoingEmail
from cotalume.database.preferences import PaymentPreferences
from cotalume.database.sessions import AuthSession
from cotalume.domain.details import ContactDetails
from cotalume.domain.preferences import DebitStatus
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.deletion import erase_retained_addresses
from tests.factories.contracts import create_contract
from tests.factories.preferences import DirectDebitFactory
from tests.factories.sales import create_sale
from tests.factories.slips import create_balance_slip, pay_slip
from tests.factories.users import ADDRESS, MemberFactory
from tests.support.commands import run_command
from tests.support.database import list_rows
from tests.support.one_time_codes import receive_code, request_code, verify_code


@pytest.fixture
def deletion_request(member_client):
    return member_client.post("/me/deletion").json


def complete_deletion(deletion_request):
    return run_command("deletions", "complete", deletion_request["id"], "--yes")


def test_list_shows_the_protocol_number(deletion_request):
    assert deletion_request["protocolNumber"] in run_command("deletions", "list").output


def test_list_omits_a_completed_request(deletion_request):
    complete_deletion(deletion_request)

    assert run_command("deletions", "list").output == "There are no deletion requests with the status received.\n"


def test_declined_confirmation_erases_nothing(member, deletion_request):
    run_command("deletions", "complete", deletion_request["id"], standard_input="n\n")

    assert member.erased_at is None


def test_unknown_request_is_reported(app):
    assert "no deletion request has request_id" in complete_deletion({"id": uuid4()}).output


def test_request_is_completed_once(deletion_request):
    complete_deletion(deletion_request)

    assert "is already completed" in complete_deletion(deletion_request).output


def test_completion_erases_the_login_and_contact_data(member, deletion_request):
    member.password_hash = "hash"

    complete_deletion(deletion_request)

    assert [member.email, member.phone, member.marital_status, member.password_hash, member.address] == [None] * 5


def test_completion_erases_the_sessions(deletion_request):
    complete_deletion(deletion_request)

    assert list_rows(AuthSession) == []


def test_completion_invalidates_a_sent_code(member, deletion_request, smtp_sink):
    code = receive_code(smtp_sink, member.cpf)

    complete_deletion(deletion_request)

    assert verify_code(member.cpf, code).status_code == 401


def test_completion_erases_profile_changes(member, deletion_request):
    db.session.add(ProfileChange(user=member, payload=ContactDetails("new@example.com", member.phone, None, ADDRESS)))

    complete_deletion(deletion_request)

    assert list_rows(ProfileChange) == []


def test_completion_erases_only_the_payment_preferences_of_the_user(member, deletion_request):
    contracts = [create_contract(member), create_contract()]
    db.session.add_all(PaymentPreferences(contract=contract) for contract in contracts)

    complete_deletion(deletion_request)

    assert [preferences.contract for preferences in list_rows(PaymentPreferences)] == contracts[1:]


def test_completion_names_the_direct_debit_to_cancel(member, deletion_request):
    DirectDebitFactory(contract=create_contract(member, number=7), debit_status=DebitStatus.ACTIVE)

    assert "Cota 7 with the bank" in complete_deletion(deletion_request).output


def test_completion_erases_sent_and_queued_mail(member, seller, deletion_request, smtp_sink):
    smtp_sink.receive_messages()
    create_sale(seller, cpf=member.cpf, email="other-address@example.com")

    complete_deletion(deletion_request)

    emails = [(row.recipient, row.recipient_cpf, row.subject, row.message) for row in list_rows(OutgoingEmail)]
    assert emails == [("", None, "", None)] * 2


def test_completion_keeps_the_mail_of_a_relative_with_the_same_address(member, deletion_request, smtp_sink):
    request_code(MemberFactory(email=member.email).cpf)

    complete_deletion(deletion_request)

    assert [message["Subject"] for message in smtp_sink.receive_messages()] == ["Seu código de acesso ao Cotalume"]


def test_seller_still_reads_the_statement_of_an_erased_client(member, seller, seller_client, deletion_request):
    create_contract(member, seller)

    complete_deletion(deletion_request)

    assert seller_client.get(f"/portfolio/{member.id}").status_code == 200


def test_address_stays_while_money_is_owed(member, deletion_request):
    create_contract(member)

    complete_deletion(deletion_request)
    erase_retained_addresses()

    assert member.address.value == ADDRESS


def test_cancelled_quota_does_not_retain_the_address(member, deletion_request):
    create_contract(member, status=QuotaStatus.CANCELLED)

    complete_deletion(deletion_request)

    assert member.address is None


def test_debt_of_another_member_does_not_retain_the_address(member, deletion_request):
    create_contract()

    complete_deletion(deletion_request)

    assert member.address is None


def test_retained_address_is_erased_after_the_payoff(member, deletion_request):
    slip = create_balance_slip(create_contract(member))
    complete_deletion(deletion_request)
    pay_slip(slip)

    erase_retained_addresses()

    assert member.address is None


def test_address_of_a_user_who_was_not_erased_stays(member):
    erase_retained_addresses()

    assert member.address.value == ADDRESS
