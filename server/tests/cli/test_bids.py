from datetime import date
from functools import partial

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from cotalume.database.contracts import Installment
from cotalume.database.payments import Payment
from cotalume.domain.bids import BidAlreadyPaidError
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.bid_management import record_bid_payment
from cotalume.services.contracts import list_unpaid_installments
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_bid, create_winning_bid
from tests.factories.contracts import GroupFactory, create_contract
from tests.factories.slips import create_anticipation_slip, create_balance_slip, create_open_slip, pay_slip
from tests.support.commands import list_pending_rows, run_command
from tests.support.database import list_rows, run_concurrently


@pytest.fixture
def contract(member):
    return create_contract(member)


def run_record_payment(bid, *options):
    return run_command("bids", "record-payment", bid.protocol_number, *options)


def get_balance(contract):
    return sum(installment.amount_cents for installment in list_unpaid_installments(contract))


def test_list_ranks_an_assemblys_bids_by_percent(app):
    assembly = AssemblyFactory()
    bids = [create_bid(create_contract(group=assembly.group), assembly, percent) for percent in ("9.00", "41.00")]

    rows = run_command("bids", "list").output.splitlines()[2:]

    assert [row.split()[0] for row in rows] == [bids[1].protocol_number, bids[0].protocol_number]


def test_list_filters_by_group(contract):
    create_bid(contract)

    assert run_command("bids", "list", GroupFactory().code).output == "No bid matches.\n"


def test_list_shows_an_unpaid_winning_bid(contract):
    assert create_winning_bid(contract).protocol_number in run_command("bids", "list").output


@pytest.mark.parametrize(("options", "is_listed"), [([], False), (["--all"], True)])
def test_list_shows_paid_bids_on_request(contract, options, is_listed):
    bid = create_winning_bid(contract)
    run_record_payment(bid)

    assert (bid.protocol_number in run_command("bids", "list", *options).output) is is_listed


def test_winning_bid_is_pending_work_while_its_quota_has_a_balance(contract):
    create_winning_bid(contract)
    pay_slip(create_balance_slip(create_winning_bid(create_contract()).contract))

    assert "Unpaid winning bids 1 bids list" in list_pending_rows()


def test_cancelling_a_quota_cancels_its_bid(contract):
    bid = create_bid(contract)

    run_command("quotas", "cancel", contract.quota.group.code, contract.quota.number, "--yes")

    assert bid.status == "cancelled"


def test_payment_anticipates_installments_from_the_last(contract):
    run_record_payment(create_winning_bid(contract, "5.00"))

    assert sorted(installment.seq for installment in list_rows(Installment) if installment.is_anticipated) == [59, 60]


def test_remainder_lowers_the_last_unpaid_installment(contract):
    run_record_payment(create_winning_bid(contract, "5.00"))

    installment = list_unpaid_installments(contract)[-1]
    assert (installment.seq, installment.amount_cents) == (58, 899_81)
    assert (installment.bid_credit_cents, installment.bid_credited_at) == (1_066_86, date(2027, 1, 8))


def test_payment_is_a_row_of_the_contract(contract):
    run_record_payment(create_winning_bid(contract))

    [payment] = list_rows(Payment)
    assert (payment.amount_cents, payment.paid_at, payment.contract_id) == (25_000_00, date(2027, 1, 8), contract.id)


def test_payment_is_capped_at_the_balance(contract):
    bid = create_winning_bid(contract)
    pay_slip(create_anticipation_slip(contract, 40))

    run_record_payment(bid)

    assert (bid.payment.amount_cents, contract.quota.status) == (2 * 1_966_67, "paid_off")


@pytest.mark.parametrize("percent", ["1.00", "25.00"], ids=["lowered", "settled"])
def test_slip_of_a_changed_installment_is_cancelled(contract, percent):
    slip = create_anticipation_slip(contract, 1)

    run_record_payment(create_winning_bid(contract, percent))

    assert slip.cancel_reason == "installments_changed"


def test_slip_of_an_unchanged_installment_stays_issued(contract):
    slip = create_open_slip(contract, [19])

    run_record_payment(create_winning_bid(contract))

    assert slip.status == "issued"


def test_bid_credit_paid_again_by_an_earlier_slip_is_a_surplus(contract):
    slip = create_anticipation_slip(contract, 1)
    run_record_payment(create_winning_bid(contract, "1.00"))

    [exception] = pay_slip(slip).exceptions

    assert (exception.reason, exception.unapplied_cents) == ("surplus", 1_000_00)


def test_payment_notifies_the_member(contract, member_client, published_events):
    bid = create_winning_bid(contract)
    published_events.clear()

    run_record_payment(bid)

    [event] = published_events
    assert {"bids", "statement"} <= set(event["topics"])


def test_concurrent_payments_record_one(contract):
    def record_payment(protocol_number):
        try:
            return record_bid_payment(protocol_number, date(2027, 1, 8)).allocation.amount_cents
        except BidAlreadyPaidError:
            return 0

    amounts_cents = run_concurrently([partial(record_payment, create_winning_bid(contract).protocol_number)] * 2)

    assert sorted(amounts_cents) == [0, 25_000_00]


def test_bid_that_did_not_win_takes_no_payment(contract):
    assert "has status=submitted" in run_record_payment(create_bid(contract)).output


@pytest.mark.parametrize("status", [QuotaStatus.PAID_OFF, QuotaStatus.CANCELLED])
def test_quota_without_a_balance_takes_no_payment(contract, status):
    bid = create_winning_bid(contract)
    contract.quota.status = status

    assert "no balance" in run_record_payment(bid).output


@pytest.mark.parametrize(
    ("paid_at", "expected_message"), [("09/01/2027", "is after today="), ("07/01/2027", "is before assembly_day=")]
)
def test_payment_date_runs_from_the_assembly_to_today(contract, paid_at, expected_message):
    assert expected_message in run_record_payment(create_winning_bid(contract), "--date", paid_at).output


def test_unknown_protocol_is_refused(app):
    assert "bid=1-1-0001 was not found" in run_command("bids", "record-payment", "1-1-0001").output


# Each example creates its own group, so the examples can share the fixture's database.
@hypothesis_settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    credit_value_cents=strategies.integers(1_000_00, 1_000_000_00),
    term_months=strategies.integers(60, 120),
    percent=strategies.decimals(1, 70, places=2),
    anticipated_count=strategies.integers(1, 41),
)
def test_plan_total_adds_up_after_any_bid_payment(app, credit_value_cents, term_months, percent, anticipated_count):
    group = GroupFactory(credit_value_cents=credit_value_cents, term_months=term_months)
    contract = create_contract(group=group)
    bid = create_winning_bid(contract, percent)
    pay_slip(create_anticipation_slip(contract, anticipated_count))
    expected_balance = max(get_balance(contract) - bid.value_cents, 0)

    run_record_payment(bid)

    installments = [installment for installment in list_rows(Installment) if installment.contract_id == contract.id]
    total_cents = sum(installment.amount_cents + installment.bid_credit_cents for installment in installments)
    assert (total_cents, get_balance(contract)) == (group.plan.total.amount_cents, expected_balance)
    assert all(installment.amount_cents > 0 for installment in installments)
