import pytest

from tests.factories.contracts import create_contract
from tests.factories.emails import FailedEmailFactory
from tests.factories.slips import create_balance_slip, pay_slip
from tests.support.commands import list_pending_rows, run_command

pytestmark = pytest.mark.usefixtures("app")


def test_empty_database_has_nothing_waiting():
    assert run_command("pending", "list").output == "Nothing is waiting.\n"


def test_failed_emails_are_counted():
    FailedEmailFactory.create_batch(2)

    assert list_pending_rows() == ["Failed e-mails 2 emails list"]


def test_payment_exceptions_are_counted():
    pay_slip(create_balance_slip(create_contract()), amount_cents=1)

    assert "Payment exceptions 1 exceptions list" in list_pending_rows()
