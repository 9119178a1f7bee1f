from datetime import UTC, date, datetime
from functools import partial

import pytest

from cotalume.database.quotas import Quota
from cotalume.domain.assemblies import AssemblyAlreadyHeldError
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.assembly_results import record_result
from cotalume.services.bids import cancel_bid
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_bid, start_assembly
from tests.factories.contracts import GroupFactory, create_contract
from tests.factories.slips import create_balance_slip, pay_slip
from tests.support.commands import run_command
from tests.support.database import list_rows, run_concurrently


@pytest.fixture
def group(app):
    return GroupFactory(code="1042")


@pytest.fixture
def bids(group):
    """The bids of quotas 1, 2 and 3, of which the third is cancelled."""
    assembly = AssemblyFactory(group=group)
    bids = [create_bid(create_contract(group=group, number=number), assembly, "43.50") for number in (1, 2, 3)]
    cancel_bid(bids[2].contract.member_id, bids[2].id)
    return bids


@pytest.fixture(autouse=True)
def assembly(bids):
    start_assembly(bids[0].assembly)
    return bids[0].assembly


def run_record_result(*options, day="08/01/2027", answer="y"):
    return run_command("assemblies", "record-result", "1042", day, *options, standard_input=f"{answer}\n")


def test_result_is_published_with_quota_numbers(assembly):
    run_record_result("--draw", 3, "--bid", 1)

    assert (assembly.status, assembly.result_text) == ("held", "Sorteio: cota 3. Lance: cota 1, com 43,50%.")


def test_submitted_bids_win_or_lose(bids):
    run_record_result("--bid", 1)

    assert [bid.status for bid in bids] == ["winner", "lost", "cancelled"]


def test_only_awarded_quotas_are_contemplated(bids):
    run_record_result("--draw", 3, "--bid", 1)

    assert [bid.contract.quota.status for bid in bids] == ["contemplated", "active", "contemplated"]


def test_award_date_is_the_assemblys_day_in_sao_paulo(bids, assembly):
    assembly.date = datetime(2027, 1, 1, 2, 30, tzinfo=UTC)

    run_record_result("--bid", 1, day="31/12/2026")

    assert bids[0].contract.contemplated_at == date(2026, 12, 31)


def test_drawn_paid_off_quota_keeps_its_status(group):
    contract = create_contract(group=group, number=4)
    pay_slip(create_balance_slip(contract))

    run_record_result("--draw", 4)

    assert (contract.quota.status, contract.contemplated_at) == ("paid_off", date(2027, 1, 8))


def test_award_cancels_the_quotas_bid_for_the_following_assembly(bids):
    following_bid = create_bid(bids[0].contract)

    run_record_result("--bid", 1)

    assert (bids[0].status, following_bid.status) == ("winner", "cancelled")


def test_result_keeps_a_losers_bid_for_the_following_assembly(bids):
    following_bid = create_bid(bids[1].contract)

    run_record_result("--bid", 1)

    assert (bids[1].status, following_bid.status) == ("lost", "submitted")


def test_assembly_without_awards_loses_every_bid(bids):
    run_record_result("--no-awards")

    assert [bid.status for bid in bids] == ["lost", "lost", "cancelled"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ([], "pass either --no-awards"),
        (["--no-awards", "--draw", 1], "pass either --no-awards"),
        (["--bid", 1, "--draw", 99], "quota=1042/99 was not found"),
        (["--bid", 1, "--bid", 3], "quota=3 has no submitted bid"),
        (["--bid", 1, "--draw", 1], "more than once"),
    ],
)
def test_invalid_result_changes_nothing(assembly, bids, options, expected_message):
    result = run_record_result(*options)

    assert expected_message in result.output
    assert (assembly.status, bids[0].status) == ("scheduled", "submitted")


@pytest.mark.parametrize(
    "quota_attributes",
    [
        {"status": QuotaStatus.SOLD},
        {"status": QuotaStatus.CANCELLED},
        {"status": QuotaStatus.CONTEMPLATED, "contemplated_at": date(2026, 5, 1)},
        {"status": QuotaStatus.PAID_OFF, "contemplated_at": date(2026, 5, 1)},
    ],
)
def test_quota_outside_the_draws_is_refused(group, bids, quota_attributes):
    create_contract(group=group, number=4, **quota_attributes)

    result = run_record_result("--draw", 4, "--bid", 1)

    assert "cannot be awarded" in result.output
    assert bids[0].status == "submitted"


def test_result_without_confirmation_changes_nothing(assembly):
    result = run_record_result("--bid", 1, answer="n")

    assert (result.exit_code, assembly.status) == (1, "scheduled")


def test_result_before_the_assembly_is_refused(group):
    AssemblyFactory(group=group)

    assert "starts at date=26/01/2027 19:00" in run_record_result("--draw", 1, day="26/01/2027").output


def test_day_without_an_assembly_is_refused():
    assert "has no assembly on day=2027-01-07" in run_record_result("--draw", 1, day="07/01/2027").output


def test_concurrent_results_record_one():
    def record_draw(quota_number):
        try:
            return record_result("1042", date(2027, 1, 8), [quota_number], []).status
        except AssemblyAlreadyHeldError as error:
            return error.code

    outcomes = run_concurrently([partial(record_draw, 1), partial(record_draw, 2)])

    assert sorted(outcomes) == ["assembly_already_held", "held"]
    assert sum(quota.status == "contemplated" for quota in list_rows(Quota)) == 1


def test_result_notifies_a_member_who_was_not_awarded(group, member, member_client, published_events):
    create_contract(member, group=group, number=4)

    run_record_result("--bid", 1)

    [event] = published_events
    assert "assemblies" in event["topics"]


def test_award_notifies_the_quotas_seller(group, seller, seller_client, published_events):
    create_contract(seller=seller, group=group, number=4)

    run_record_result("--draw", 4)

    [event] = published_events
    assert "portfolio" in event["topics"]
