from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from cotalume.domain.assemblies import AssemblyStatus, Award
from cotalume.services.bids import cancel_bid
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_bid
from tests.factories.contracts import GroupFactory, create_contract, create_overdue_contract
from tests.support.database import count_statements


@pytest.fixture
def contract(member):
    return create_contract(member)


def get_offer(client, contract):
    return client.get("/bids", query_string={"quotaId": contract.quota_id}).json


def create_held_assembly(group, month, percents):
    awards = [Award(1), *(Award(number, Decimal(percent)) for number, percent in enumerate(percents, start=2))]
    date = datetime(2026, month, 26, 22, tzinfo=UTC)
    return AssemblyFactory(group=group, date=date, status=AssemblyStatus.HELD, awards=awards)


def list_winning_percents(client, contract):
    return [item["percent"] for item in get_offer(client, contract)["winningPercents"]]


def test_open_offer_has_the_next_assembly_and_the_limits(member_client, contract):
    assembly = AssemblyFactory(group=contract.quota.group)
    AssemblyFactory(group=assembly.group, date=assembly.date + timedelta(days=30))

    terms = get_offer(member_client, contract)["terms"]

    assert terms["assembly"]["id"] == str(assembly.id)
    assert (terms["minPercent"], terms["maxPercent"], terms["blockingReason"]) == ("1.00", "70.00", None)


def test_blocking_reason_is_the_submissions_error_code(member_client, member):
    assert get_offer(member_client, create_overdue_contract(member))["terms"]["blockingReason"] == "bid_quota_overdue"


def test_submitted_bid_is_not_cancellable_after_the_cutoff(member_client, contract):
    create_bid(contract).assembly.bid_cutoff = datetime.now(UTC) - timedelta(seconds=1)

    assert get_offer(member_client, contract)["terms"]["submittedBid"]["isCancellable"] is False


def test_bids_are_listed_newest_first(member_client, contract, clock):
    first_bid = cancel_bid(contract.member_id, create_bid(contract).id)
    clock.shift(timedelta(minutes=1))
    create_bid(contract, first_bid.assembly)

    assert [bid["status"] for bid in get_offer(member_client, contract)["bids"]] == ["submitted", "cancelled"]


def test_competing_bids_are_not_shown(member_client, contract):
    create_bid(create_contract(group=contract.quota.group))

    offer = get_offer(member_client, contract)

    assert (offer["bids"], offer["terms"]["submittedBid"], offer["winningPercents"]) == ([], None, [])


def test_winning_percents_cover_the_last_six_assemblies_oldest_first(member_client, contract):
    for month in range(1, 8):
        create_held_assembly(contract.quota.group, month, [f"3{month}"])

    assert list_winning_percents(member_client, contract) == ["32.00", "33.00", "34.00", "35.00", "36.00", "37.00"]


def test_assembly_with_several_winners_shows_the_lowest(member_client, contract):
    create_held_assembly(contract.quota.group, 12, ["41", "9.5"])

    assert list_winning_percents(member_client, contract) == ["9.50"]


def test_assembly_with_only_a_draw_has_no_winning_percent(member_client, contract):
    create_held_assembly(contract.quota.group, 12, [])

    assert list_winning_percents(member_client, contract) == []


def test_winning_percents_omit_other_groups(member_client, contract):
    create_held_assembly(GroupFactory(), 12, ["41"])

    assert list_winning_percents(member_client, contract) == []


def test_another_members_offer_is_not_found(member_client):
    assert get_offer(member_client, create_contract())["code"] == "quota_not_found"


def test_sql_statement_count_does_not_grow_with_the_bids(member_client, contract):
    path = f"/bids?quotaId={contract.quota_id}"
    assembly = create_bid(contract).assembly
    expected_count = count_statements(lambda: member_client.get(path))
    for day_count in range(1, 4):
        create_bid(contract, AssemblyFactory(group=assembly.group, date=assembly.date - timedelta(days=day_count)))

    assert count_statements(lambda: member_client.get(path)) == expected_count
