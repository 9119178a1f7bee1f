from datetime import UTC, date, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from cotalume.database.base import db
from cotalume.database.bids import Bid
from cotalume.domain.bids import BidStatus
from cotalume.domain.quotas import QuotaStatus
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_bid, create_winning_bid, start_assembly
from tests.factories.contracts import GroupFactory, create_contract
from tests.factories.slips import create_anticipation_slip, create_balance_slip, pay_slip
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently

ONE_MICROSECOND = timedelta(microseconds=1)


@pytest.fixture
def contract(member):
    return create_contract(member, group=GroupFactory(code="1042"), number=117)


@pytest.fixture
def assembly(contract):
    return AssemblyFactory(group=contract.quota.group)


def build_request(contract, assembly, percent="25.00"):
    return {"quotaId": contract.quota_id, "assemblyId": assembly.id, "percent": percent, "idempotencyKey": uuid4()}


def post_bid(client, contract, assembly, percent="25.00"):
    return client.post("/bids", json=build_request(contract, assembly, percent))


def get_outcome(response):
    return response.status_code, response.json.get("code")


def test_receipt_has_the_value_protocol_and_server_time(member_client, contract, assembly):
    bid = post_bid(member_client, contract, assembly).json

    assert (bid["status"], bid["valueCents"]) == ("submitted", 25_000_00)
    assert (bid["protocolNumber"], bid["createdAt"]) == ("1042-117-0001", "2027-01-08T15:00:00+00:00")


@pytest.mark.parametrize("percent", ["12,5", "12.5"])
def test_percent_accepts_either_separator(member_client, contract, assembly, percent):
    assert post_bid(member_client, contract, assembly, percent).json["percent"] == "12.50"


@pytest.mark.parametrize("percent", ["70.004", "-5", "1e1", "NaN", "", "1.234,56", 12.5, None])
def test_malformed_percent_returns_422(member_client, contract, assembly, percent):
    assert get_outcome(post_bid(member_client, contract, assembly, percent)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("percent", "expected_outcome"),
    [
        ("0.99", (422, "bid_percent_too_low")),
        ("1.00", (201, None)),
        ("70.00", (201, None)),
        ("70.01", (422, "bid_percent_too_high")),
    ],
)
def test_percent_runs_from_one_to_the_unpaid_percent(member_client, contract, assembly, percent, expected_outcome):
    assert get_outcome(post_bid(member_client, contract, assembly, percent)) == expected_outcome


def test_percent_above_the_maximum_names_it(member_client, contract, assembly):
    response = post_bid(member_client, contract, assembly, "75")

    assert response.json["details"] == {"percent": "75.00", "maxPercent": "70.00"}


@pytest.mark.parametrize("status", [QuotaStatus.CONTEMPLATED, QuotaStatus.PAID_OFF, QuotaStatus.CANCELLED])
def test_inactive_quota_cannot_bid(member_client, contract, assembly, status):
    contract.quota.status = status

    assert get_outcome(post_bid(member_client, contract, assembly)) == (409, "bid_quota_not_active")


@pytest.mark.parametrize(
    ("now", "expected_outcome"),
    [
        (datetime(2027, 1, 21, 2, 59, 59, tzinfo=UTC), (201, None)),
        (datetime(2027, 1, 21, 3, tzinfo=UTC), (409, "bid_quota_overdue")),
    ],
)
def test_unpaid_installment_blocks_from_midnight_in_sao_paulo(member, contract, assembly, clock, now, expected_outcome):
    clock.move_to(now)

    assert get_outcome(post_bid(create_client(member), contract, assembly)) == expected_outcome


def test_group_without_an_upcoming_assembly_takes_no_bid(member_client, contract, assembly):
    start_assembly(assembly)

    assert get_outcome(post_bid(member_client, contract, assembly)) == (409, "bid_assembly_not_scheduled")


def test_bid_for_an_assembly_other_than_the_next_is_refused(member_client, contract, assembly):
    later_assembly = AssemblyFactory(group=assembly.group, date=assembly.date + timedelta(days=30))

    assert get_outcome(post_bid(member_client, contract, later_assembly)) == (409, "bid_assembly_changed")


def test_bid_for_another_groups_assembly_is_refused(member_client, contract, assembly):
    assert get_outcome(post_bid(member_client, contract, AssemblyFactory())) == (409, "bid_assembly_changed")


@pytest.mark.parametrize(
    ("time_since_cutoff", "expected_outcome"),
    [(timedelta(0), (201, None)), (ONE_MICROSECOND, (409, "bid_cutoff_passed"))],
)
def test_submission_closes_after_the_cutoff_instant(
    member_client, contract, assembly, time_since_cutoff, expected_outcome
):
    assembly.bid_cutoff = datetime.now(UTC) - time_since_cutoff

    assert get_outcome(post_bid(member_client, contract, assembly)) == expected_outcome


@pytest.mark.parametrize(("paid_count", "expected_outcome"), [(198, (201, None)), (199, (409, "bid_maximum_too_low"))])
def test_quota_needs_one_percent_left_to_bid(member_client, member, paid_count, expected_outcome):
    assembly = AssemblyFactory(group=GroupFactory(term_months=200, start_date=date(2020, 1, 20)))
    contract = create_contract(member, paid_count=paid_count, group=assembly.group)

    assert get_outcome(post_bid(member_client, contract, assembly, "1.00")) == expected_outcome


def test_concurrent_submissions_create_one_bid(member_client, contract, assembly):
    requests = [partial(member_client.post, "/bids", json=build_request(contract, assembly)) for _ in range(2)]

    responses = run_concurrently(requests)

    assert {get_outcome(response) for response in responses} == {(201, None), (409, "bid_already_submitted")}
    assert len(list_rows(Bid)) == 1


def test_database_refuses_two_submitted_bids(contract, assembly):
    first_bid = create_bid(contract, assembly)
    first_bid.status = BidStatus.CANCELLED
    create_bid(contract, assembly)

    first_bid.status = BidStatus.SUBMITTED

    with pytest.raises(IntegrityError):
        db.session.commit()


def test_retry_returns_the_same_bid_even_after_the_cutoff(member_client, contract, assembly):
    request = build_request(contract, assembly)
    first_response = member_client.post("/bids", json=request)
    assembly.bid_cutoff = datetime.now(UTC) - ONE_MICROSECOND

    response = member_client.post("/bids", json=request)

    assert (response.status_code, response.json["id"]) == (201, first_response.json["id"])


def test_key_reused_for_another_percent_returns_409(member_client, contract, assembly):
    request = build_request(contract, assembly)
    member_client.post("/bids", json=request)

    assert get_outcome(member_client.post("/bids", json={**request, "percent": "30"})) == (409, "bid_key_reused")


def test_key_of_another_members_bid_submits_a_new_bid(member_client, contract, assembly):
    other_bid = create_bid(create_contract(group=assembly.group, number=118), assembly)
    request = {**build_request(contract, assembly), "idempotencyKey": other_bid.idempotency_key}

    assert member_client.post("/bids", json=request).json["protocolNumber"] == "1042-117-0001"


def test_another_members_quota_cannot_bid(member_client, assembly):
    other_contract = create_contract(group=assembly.group, number=118)

    assert get_outcome(post_bid(member_client, other_contract, assembly)) == (404, "quota_not_found")


def test_submission_notifies_the_members_devices(member_client, contract, assembly, published_events):
    post_bid(member_client, contract, assembly)

    assert [event["topics"] for event in published_events] == [["bids"]]


@pytest.mark.parametrize(
    ("time_since_cutoff", "expected_outcome", "expected_status"),
    [(timedelta(0), (200, None), "cancelled"), (ONE_MICROSECOND, (409, "bid_cutoff_passed"), "submitted")],
)
def test_cancellation_closes_after_the_cutoff_instant(
    member_client, contract, time_since_cutoff, expected_outcome, expected_status
):
    bid = create_bid(contract)
    bid.assembly.bid_cutoff = datetime.now(UTC) - time_since_cutoff

    response = member_client.post(f"/bids/{bid.id}/cancel")

    assert (get_outcome(response), bid.status) == (expected_outcome, expected_status)


def test_repeated_cancellation_succeeds_even_after_the_cutoff(member_client, contract):
    bid = create_bid(contract)
    member_client.post(f"/bids/{bid.id}/cancel")
    start_assembly(bid.assembly)

    assert member_client.post(f"/bids/{bid.id}/cancel").json["status"] == "cancelled"


def test_winning_bid_cannot_be_cancelled(member_client, contract):
    bid = create_winning_bid(contract)

    assert get_outcome(member_client.post(f"/bids/{bid.id}/cancel")) == (409, "bid_cutoff_passed")


def test_another_members_bid_cannot_be_cancelled(member_client):
    bid = create_bid(create_contract())

    assert get_outcome(member_client.post(f"/bids/{bid.id}/cancel")) == (404, "bid_not_found")


def test_cancelled_bid_is_replaced_under_a_new_protocol(member_client, contract, assembly):
    member_client.post(f"/bids/{create_bid(contract, assembly).id}/cancel")

    assert post_bid(member_client, contract, assembly).json["protocolNumber"] == "1042-117-0002"


def test_payoff_cancels_the_submitted_bid(contract):
    bid = create_bid(contract)

    pay_slip(create_balance_slip(contract))

    assert bid.status == "cancelled"


def test_partial_payment_keeps_the_submitted_bid(contract):
    bid = create_bid(contract)

    pay_slip(create_anticipation_slip(contract, 3))

    assert bid.status == "submitted"
