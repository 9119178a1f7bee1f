import pytest

from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_balance_slip
from tests.support.commands import run_command


@pytest.fixture
def slip(app):
    return create_balance_slip(create_overdue_contract())


def test_record_reports_the_payoff(slip):
    result = run_command("payments", "record", slip.provider_ref, "--amount", "293.443,31")

    assert "the slip is paid and the quota is paid_off" in result.output


def test_record_reports_an_exception(slip):
    result = run_command("payments", "record", slip.provider_ref, "--amount", "100")

    assert "Payment exception: shortfall" in result.output


def test_record_refuses_a_future_date(slip):
    result = run_command("payments", "record", slip.provider_ref, "--amount", "100", "--date", "09/01/2027")

    assert (result.exit_code, result.output) == (1, "Error: paid_at=2027-01-09 is after today=2027-01-08\n")


@pytest.mark.parametrize("amount", ["293.443", "0"])
def test_record_refuses_an_invalid_amount(slip, amount):
    assert run_command("payments", "record", slip.provider_ref, "--amount", amount).exit_code == 2
