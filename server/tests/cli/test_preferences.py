import pytest

from cotalume.domain.preferences import BankAccount, DebitStatus
from cotalume.services.preferences import cancel_direct_debit, request_direct_debit
from tests.factories.contracts import create_contract
from tests.factories.preferences import DigitalSlipFactory, DirectDebitFactory
from tests.support.commands import run_command


@pytest.fixture
def debit(member):
    return DirectDebitFactory(contract=create_contract(member))


def list_request_ids(*options):
    return [line.split()[0] for line in run_command("debits", "list", *options).output.splitlines()[2:]]


def test_empty_list_prints_a_message(app):
    assert run_command("debits", "list").output == "There are no requested direct debits.\n"


def test_list_shows_the_account(debit):
    assert "341 / 0912 / 45871-3" in run_command("debits", "list").output


def test_list_omits_answered_requests(debit):
    DirectDebitFactory(debit_status=DebitStatus.ACTIVE)

    assert list_request_ids() == [str(debit.debit_request_id)]


def test_cancelled_list_omits_quotas_that_never_had_a_debit(member, debit):
    DigitalSlipFactory()
    cancel_direct_debit(member.id, debit.contract.quota_id)

    assert list_request_ids("--status", "cancelled") == [str(debit.debit_request_id)]


def test_acceptance_activates_the_debit(debit):
    run_command("debits", "record-reply", debit.debit_request_id, "active")

    assert debit.debit_status == DebitStatus.ACTIVE


def test_refusal_stores_the_reason(debit):
    run_command("debits", "record-reply", debit.debit_request_id, "refused", "--reason", "Conta encerrada")

    assert (debit.debit_status, debit.debit_refusal_reason) == (DebitStatus.REFUSED, "Conta encerrada")


def test_reason_for_an_acceptance_is_a_usage_error(debit):
    assert run_command("debits", "record-reply", debit.debit_request_id, "active", "--reason", "Ok").exit_code == 2


def test_second_reply_is_refused(debit):
    run_command("debits", "record-reply", debit.debit_request_id, "refused")

    assert "awaits no reply" in run_command("debits", "record-reply", debit.debit_request_id, "active").output


def test_reply_about_a_previous_account_is_refused(member, debit):
    previous_request_id = debit.debit_request_id
    cancel_direct_debit(member.id, debit.contract.quota_id)
    request_direct_debit(member.id, debit.contract.quota_id, BankAccount("001", "0042", "12345", "X"))

    assert "awaits no reply" in run_command("debits", "record-reply", previous_request_id, "active").output


def test_reply_notifies_the_member(member_client, debit, published_events):
    run_command("debits", "record-reply", debit.debit_request_id, "active")

    assert [event["topics"] for event in published_events] == [["preferences", "reminders", "slips"]]
