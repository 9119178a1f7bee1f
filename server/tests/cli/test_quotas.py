import pytest

from cotalume.domain.quotas import QuotaStatus
from tests.factories.contracts import QuotaFactory, create_overdue_contract
from tests.factories.slips import create_balance_slip
from tests.support.commands import run_command


@pytest.fixture
def contract(member, seller):
    return create_overdue_contract(member, seller)


def run_quota_command(verb, quota, *options, standard_input=None):
    return run_command("quotas", verb, quota.group.code, quota.number, *options, standard_input=standard_input)


def test_list_shows_the_members_overdue_total(contract, member):
    assert "3.443,33" in run_command("quotas", "list", member.cpf).output


def test_show_names_the_member(contract):
    assert "Marina Albuquerque" in run_quota_command("show", contract.quota).output


def test_show_lists_the_installments_on_request(contract):
    assert run_quota_command("show", contract.quota, "--installments").output.count("overdue") == 2


def test_show_names_the_status_of_an_unsold_quota(app):
    assert "has status=available and no contract" in run_quota_command("show", QuotaFactory()).output


@pytest.mark.parametrize("status", [QuotaStatus.ACTIVE, QuotaStatus.CONTEMPLATED])
def test_cancel_changes_the_status(contract, status):
    contract.quota.status = status

    run_quota_command("cancel", contract.quota, standard_input="y\n")

    assert contract.quota.status == "cancelled"


def test_cancel_without_confirmation_changes_nothing(contract):
    result = run_quota_command("cancel", contract.quota, standard_input="n\n")

    assert (result.exit_code, contract.quota.status) == (1, "active")


def test_cancel_cancels_the_issued_slips(contract):
    slip = create_balance_slip(contract)

    run_quota_command("cancel", contract.quota, "--yes")

    assert slip.cancel_reason == "contract_ended"


def test_cancel_keeps_the_slips_of_other_quotas(contract):
    slip = create_balance_slip(create_overdue_contract())

    run_quota_command("cancel", contract.quota, "--yes")

    assert slip.status == "issued"


@pytest.mark.parametrize("status", [QuotaStatus.SOLD, QuotaStatus.PAID_OFF, QuotaStatus.CANCELLED])
def test_cancel_refuses_other_statuses(contract, status):
    contract.quota.status = status

    result = run_quota_command("cancel", contract.quota, "--yes")

    assert (result.exit_code, contract.quota.status) == (1, status)
