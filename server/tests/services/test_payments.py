from datetime import date, timedelta

import pytest

from cotalume.database.payments import Payment
from cotalume.domain.clock import get_current_time, get_today
from cotalume.domain.payments import DuplicatePaymentError, PaymentReport
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.installments import fetch_installments
from cotalume.services.payments import record_payment
from tests.factories.contracts import create_overdue_contract
from tests.factories.slips import create_anticipation_slip, create_balance_slip, create_open_slip, pay_slip
from tests.support.database import list_rows


@pytest.fixture
def contract(app):
    return create_overdue_contract()


def get_installment(contract, seq):
    return fetch_installments(contract, get_today())[seq - 1]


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
