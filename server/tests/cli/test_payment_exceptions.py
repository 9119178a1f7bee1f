from datetime import date, timedelta
from uuid import uuid4

import pytest

from cotalume.domain.clock import get_today
from cotalume.domain.payments import PaymentReport
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.payments import record_payment
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_anticipation_slip, create_open_slip, pay_slip
from tests.support.commands import run_command
from tests.support.payments import get_installment, list_open_exceptions

INSTALLMENT_CENTS = 1_666_67


@pytest.fixture
def contract(member):
    return create_overdue_contract(member)


@pytest.fixture
def slip(contract):
    return create_open_slip(contract, [5])


@pytest.fixture
def shortfall(slip):
    return pay_slip(slip, slip.amount_cents - 1).exceptions[0]


@pytest.fixture
def unknown_reference(app):
    return record_payment(PaymentReport("12345679999999999", get_today(), INSTALLMENT_CENTS)).exceptions[0]


def run_close_command(exception, *arguments):
    return run_command("exceptions", "close", exception.id, *arguments)


def test_list_shows_an_open_exception(unknown_reference):
    assert str(unknown_reference.id) in run_command("exceptions", "list").output


@pytest.mark.parametrize("resolution", ["refunded", "dismissed"])
def test_close_without_applying_settles_nothing(contract, shortfall, resolution):
    run_close_command(shortfall, resolution)

    assert (shortfall.resolution, get_installment(contract, 5).status) == (resolution, "overdue")


def test_closed_exception_is_no_longer_under_review(shortfall, member_client):
    run_close_command(shortfall, "refunded")

    assert member_client.get("/quotas").json["quotas"][0]["paymentUnderReview"] == 0


def test_close_notifies_the_member(shortfall, member_client, published_events):
    run_close_command(shortfall, "dismissed")

    assert "statement" in published_events[0]["topics"]


def test_closed_exception_cannot_be_applied(contract, shortfall):
    run_close_command(shortfall, "refunded")

    result = run_close_command(shortfall, "applied", "--installment", 7)

    assert "already closed with resolution=refunded" in result.output


def test_close_of_an_unknown_exception_fails(app):
    assert "was not found" in run_command("exceptions", "close", uuid4(), "dismissed").output


def test_apply_refuses_a_shortfall(shortfall):
    result = run_close_command(shortfall, "applied", "--installment", 5)

    assert "unapplied_cents=172999 is less than due_cents=173000" in result.output
    assert shortfall.resolution is None


def test_waived_shortfall_settles_on_the_payment_date(contract, shortfall, clock):
    clock.shift(timedelta(days=2))

    run_close_command(shortfall, "applied", "--installment", 5, "--waive-shortfall")

    assert get_installment(contract, 5).paid_at == date(2027, 1, 8)


def test_waived_shortfall_leaves_no_exception(shortfall):
    run_close_command(shortfall, "applied", "--installment", 5, "--waive-shortfall")

    assert list_open_exceptions() == []


def test_overdue_installment_outside_the_slip_has_late_charges_up_to_the_payment_date(shortfall, clock):
    clock.shift(timedelta(days=2))

    run_close_command(shortfall, "applied", "--installment", 6)

    assert list_open_exceptions() == [("surplus", 1_729_99 - (INSTALLMENT_CENTS + 33_33 + 13_33))]


def test_remainder_becomes_a_surplus(shortfall):
    run_close_command(shortfall, "applied", "--installment", 7)

    assert list_open_exceptions() == [("surplus", 1_729_99 - INSTALLMENT_CENTS)]


@pytest.mark.parametrize(("seq", "expected_status"), [(180, "anticipated"), (5, "paid")])
def test_anticipation_payment_anticipates_only_the_installments_of_its_slip(contract, seq, expected_status):
    [exception] = pay_slip(create_anticipation_slip(contract, 1), 1_000_00).exceptions

    run_close_command(exception, "applied", "--installment", seq, "--waive-shortfall")

    assert get_installment(contract, seq).status == expected_status


def test_apply_keeps_the_late_charges_of_the_paid_slip(contract, clock):
    slip = create_open_slip(contract, [5, 6])
    clock.shift(timedelta(days=2))
    [exception] = pay_slip(slip, slip.items[0].total_cents).exceptions

    run_close_command(exception, "applied", "--installment", 5)

    assert list_open_exceptions() == []


def test_closed_list_names_the_settled_installments(contract, shortfall):
    run_close_command(shortfall, "applied", "--installment", 7)

    assert f"applied to {contract.quota.label}: 7" in run_command("exceptions", "list", "--closed").output


def test_unknown_reference_applies_to_the_named_quota(contract, unknown_reference):
    quota = contract.quota

    run_close_command(unknown_reference, "applied", "--installment", 7, "--quota", quota.group.code, quota.number)

    assert get_installment(contract, 7).status == "paid"


def test_unknown_reference_requires_a_quota(unknown_reference):
    assert "name one with --quota" in run_close_command(unknown_reference, "applied", "--installment", 7).output


@pytest.mark.parametrize("seq", [1, 181])
def test_apply_refuses_a_paid_or_unknown_installment(shortfall, seq):
    assert f"seqs=[{seq}]" in run_close_command(shortfall, "applied", "--installment", seq).output


def test_apply_refuses_a_cancelled_quota(contract, shortfall):
    contract.quota.status = QuotaStatus.CANCELLED

    assert "cancelled or voided" in run_close_command(shortfall, "applied", "--installment", 7).output


def test_late_payment_has_nothing_to_apply(slip, clock):
    clock.shift(timedelta(days=4))
    [exception] = pay_slip(slip).exceptions

    result = run_close_command(exception, "applied", "--installment", 6, "--waive-shortfall")

    assert "unapplied_cents=0" in result.output


@pytest.mark.parametrize("arguments", [("applied",), ("refunded", "--installment", 5)])
def test_installments_go_only_with_applied(shortfall, arguments):
    assert run_close_command(shortfall, *arguments).exit_code == 2
