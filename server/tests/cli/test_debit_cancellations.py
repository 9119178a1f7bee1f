import pytest

from cotalume.database.deletion import DeletionRequest
from cotalume.database.preferences import DebitCancellation
from cotalume.domain.preferences import OPEN_DEBIT_STATUSES, BankAccount, DebitStatus
from cotalume.services.deletion import complete_deletion
from cotalume.services.preferences import cancel_direct_debit, request_direct_debit
from tests.factories.preferences import DirectDebitFactory
from tests.factories.slips import create_balance_slip, create_open_slip, pay_slip
from tests.support.client import create_client
from tests.support.commands import list_pending_rows, run_command
from tests.support.database import list_rows

pytestmark = pytest.mark.usefixtures("app")


def pay_off_quota(contract):
    pay_slip(create_balance_slip(contract))


def cancel_quota(contract):
    run_command("quotas", "cancel", contract.quota.group.code, contract.quota.number, standard_input="y\n")


def cancel_as_member(contract):
    cancel_direct_debit(contract.member_id, contract.quota_id)


def erase_member(contract):
    create_client(contract.member).post("/me/deletion")
    [request] = list_rows(DeletionRequest)
    complete_deletion(request.id)


@pytest.fixture
def cancelled_debit():
    debit = DirectDebitFactory(debit_status=DebitStatus.ACTIVE)
    cancel_as_member(debit.contract)
    return debit


@pytest.mark.parametrize("status", OPEN_DEBIT_STATUSES)
@pytest.mark.parametrize("end_quota", [pay_off_quota, cancel_quota])
def test_end_of_a_quota_cancels_its_debit(end_quota, status):
    debit = DirectDebitFactory(debit_status=status)

    end_quota(debit.contract)

    assert debit.debit_status == DebitStatus.NONE


def test_payment_of_one_installment_keeps_the_debit():
    debit = DirectDebitFactory(debit_status=DebitStatus.ACTIVE)

    pay_slip(create_open_slip(debit.contract, [19]))

    assert debit.debit_status == DebitStatus.ACTIVE


@pytest.mark.parametrize("cancel_debit", [pay_off_quota, cancel_quota, cancel_as_member, erase_member])
def test_pending_list_counts_a_debit_to_stop(cancel_debit):
    cancel_debit(DirectDebitFactory(debit_status=DebitStatus.ACTIVE).contract)

    assert "Direct debits to stop 1 debits list --status cancelled" in list_pending_rows()


def test_refused_debit_needs_no_stop():
    cancel_as_member(DirectDebitFactory(debit_status=DebitStatus.REFUSED).contract)

    assert list_rows(DebitCancellation) == []


def test_new_request_keeps_the_previous_account_listed(cancelled_debit):
    contract = cancelled_debit.contract

    request_direct_debit(contract.member_id, contract.quota_id, BankAccount("001", "0042", "12345", "X"))

    assert "341 / 0912 / 45871-3" in run_command("debits", "list", "--status", "cancelled").output


def test_recorded_stop_is_no_longer_pending(cancelled_debit):
    run_command("debits", "record-stop", cancelled_debit.debit_request_id)

    assert run_command("pending", "list").output == "Nothing is waiting.\n"


def test_stop_of_an_active_debit_is_refused():
    debit = DirectDebitFactory(debit_status=DebitStatus.ACTIVE)

    assert "is not a cancelled debit" in run_command("debits", "record-stop", debit.debit_request_id).output
