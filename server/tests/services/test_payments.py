from datetime import date, timedelta

import pytest
from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.payments import Payment
from cotalume.database.quotas import Quota
from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.payments import DuplicatePaymentError, PaymentReport
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.payments import add_payment, record_payment
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_anticipation_slip, create_balance_slip, create_open_slip, pay_slip
from tests.support.database import list_rows
from tests.support.payments import get_installment


@pytest.fixture
def contract(app):
    return create_overdue_contract()


def get_exceptions(payment):
    return {exception.reason: exception.unapplied_cents for exception in payment.exceptions}


@pytest.mark.parametrize("status", [QuotaStatus.ACTIVE, QuotaStatus.CONTEMPLATED])
def test_paying_the_balance_pays_the_quota_off(contract, status):
    contract.quota.status = status

    pay_slip(create_balance_slip(contract))

    assert contract.quota.status == "paid_off"


def test_paying_some_installments_keeps_the_quota_active(contract):
    pay_slip(create_open_slip(contract, [5, 6]))

    assert contract.quota.status == "active"


def test_exact_payment_on_the_due_date_creates_no_exception(contract, clock):
    slip = create_open_slip(contract, [5, 6])
    clock.shift(timedelta(days=5))

    assert get_exceptions(pay_slip(slip, paid_at=slip.due_date)) == {}


def test_installment_takes_the_banks_payment_date(contract, clock):
    slip = create_open_slip(contract, [5])
    clock.shift(timedelta(days=2))

    pay_slip(slip, paid_at=date(2027, 1, 9))

    assert get_installment(contract, 5).paid_at == date(2027, 1, 9)


def test_anticipation_slip_marks_installments_as_anticipated(contract):
    pay_slip(create_anticipation_slip(contract, installment_count=1))

    assert get_installment(contract, 180).status == "anticipated"


def test_balance_slip_marks_future_installments_as_paid(contract):
    pay_slip(create_balance_slip(contract))

    assert get_installment(contract, 180).status == "paid"


def test_payment_of_a_cancelled_slip_cancels_its_replacement(contract):
    cancelled_slip = create_open_slip(contract, [5])
    replacement_slip = create_balance_slip(contract)

    pay_slip(cancelled_slip)

    assert (cancelled_slip.status, replacement_slip.status) == ("paid", "cancelled")


def test_installment_paid_by_two_slips_becomes_a_surplus(contract):
    first_slip = create_open_slip(contract, [5, 6])
    pay_slip(create_open_slip(contract, [5]))

    assert get_exceptions(pay_slip(first_slip)) == {"surplus": 1_730_00}


def test_overpayment_settles_the_slip_and_records_the_surplus(contract):
    slip = create_open_slip(contract, [5])

    payment = pay_slip(slip, amount_cents=slip.amount_cents + 1)

    assert (slip.status, get_exceptions(payment)) == ("paid", {"surplus": 1})


def test_shortfall_settles_nothing(contract):
    slip = create_open_slip(contract, [5])

    payment = pay_slip(slip, amount_cents=slip.amount_cents - 1)

    assert (get_installment(contract, 5).status, get_exceptions(payment)) == ("overdue", {"shortfall": 1_729_99})


def test_shortfall_cancels_the_slip(contract):
    slip = create_open_slip(contract, [5])

    pay_slip(slip, amount_cents=slip.amount_cents - 1)

    assert (slip.status, slip.cancel_reason) == ("cancelled", "underpaid")


def test_shortfall_after_a_full_payment_leaves_the_slip_paid(contract):
    slip = create_open_slip(contract, [5])
    pay_slip(slip)

    pay_slip(slip, amount_cents=1)

    assert (slip.status, slip.cancel_reason) == ("paid", None)


def test_late_payment_settles_the_slip_and_records_an_exception(contract, clock):
    slip = create_open_slip(contract, [5])
    clock.shift(timedelta(days=4))

    payment = pay_slip(slip)

    assert (get_installment(contract, 5).status, get_exceptions(payment)) == ("paid", {"late": 0})


def test_payment_on_a_voided_contract_settles_nothing(contract):
    slip = create_open_slip(contract, [5])
    contract.voided_at = get_current_time()

    payment = pay_slip(slip)

    assert (slip.paid_at, get_exceptions(payment)) == (None, {"contract_ended": 1_730_00})


def test_payment_with_an_unknown_reference_is_recorded(app):
    record_payment(PaymentReport("12345679999999999", get_today(), 100_00))

    [payment] = list_rows(Payment)
    assert get_exceptions(payment) == {"unknown_reference": 100_00}


def test_repeated_payment_is_refused(contract):
    slip = create_open_slip(contract, [5])
    pay_slip(slip)

    with pytest.raises(DuplicatePaymentError):
        pay_slip(slip)


def test_same_amount_on_another_date_is_a_second_payment(contract, clock):
    slip = pay_slip(create_open_slip(contract, [5])).slip
    clock.shift(timedelta(days=1))

    assert get_exceptions(pay_slip(slip)) == {"surplus": 1_730_00}


def test_second_payment_keeps_the_slips_payment_date(contract, clock):
    slip = pay_slip(create_open_slip(contract, [5])).slip
    clock.shift(timedelta(days=1))

    pay_slip(slip)

    assert slip.paid_at == date(2027, 1, 8)


def test_shortfall_is_measured_against_the_whole_slip(contract):
    slip = create_open_slip(contract, [5, 6])
    pay_slip(create_open_slip(contract, [5]))

    assert get_exceptions(pay_slip(slip, amount_cents=2_000_00)) == {"shortfall": 2_000_00}


def test_payment_on_a_cancelled_quota_is_an_exception(contract):
    slip = create_open_slip(contract, [5])
    contract.quota.status = QuotaStatus.CANCELLED

    assert get_exceptions(pay_slip(slip)) == {"contract_ended": 1_730_00}


def test_payment_settles_no_installment_of_another_contract(contract):
    pay_slip(create_open_slip(create_overdue_contract(), [5]))

    assert get_installment(contract, 5).status == "overdue"


def test_payment_holds_the_quota_lock_until_the_commit(contract):
    slip = create_open_slip(contract, [5])

    add_payment(PaymentReport(slip.provider_ref, get_today(), slip.amount_cents))

    query = select(Quota.id).where(Quota.id == contract.quota_id).with_for_update(skip_locked=True)
    with db.engine.connect() as other_connection:
        assert other_connection.scalar(query) is None
