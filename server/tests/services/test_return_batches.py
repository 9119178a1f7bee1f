"""A return file is committed in batches, so an import can stop halfway."""

from itertools import count
from unittest.mock import patch

import pytest
from hypothesis import HealthCheck, example, given, strategies
from hypothesis import settings as hypothesis_settings
from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.payments import Payment
from cotalume.database.quotas import Quota
from cotalume.database.remittances import SlipRegistration
from cotalume.services import returns
from cotalume.services.returns import apply_entries, import_return
from tests.factories.contracts import create_contract
from tests.factories.slips import create_open_slip
from tests.support.database import list_rows
from tests.support.return_files import build_entry, build_return_file

INSTALLMENT_CENTS = 1_966_67

# The index of one of two slips, a movement and the amount paid.
entry_values = strategies.tuples(
    strategies.integers(0, 1),
    strategies.sampled_from(["02", "03", "06", "09", "26"]),
    strategies.sampled_from([INSTALLMENT_CENTS, 1_000_00]),
)


@pytest.fixture(autouse=True)
def use_batches_of_one_entry(app, monkeypatch):
    monkeypatch.setattr(returns, "ENTRY_BATCH_SIZE", 1)


def build_payments_file(slips):
    return build_return_file(*(build_entry(slip.provider_ref, "06", slip.amount_cents) for slip in slips))


def interrupt_import(content, committed_batch_count):
    """Stop just before the next batch's commit, and leave its transaction open."""
    batch_indexes = count()

    def apply_entries_and_exit(*arguments):
        apply_entries(*arguments)
        if next(batch_indexes) == committed_batch_count:
            raise SystemExit

    with patch.object(returns, "apply_entries", apply_entries_and_exit), pytest.raises(SystemExit):
        import_return(content)


def create_slips_and_file(values):
    """Both slips cover the same installment, so the second replaces the first."""
    contract = create_contract()
    slips = [create_open_slip(contract, [19]) for _ in range(2)]
    entries = [build_entry(slips[index].provider_ref, movement, paid_cents) for index, movement, paid_cents in values]
    return slips, build_return_file(*entries)


def fetch_slip_state(slip):
    payments = db.session.scalars(select(Payment).filter_by(slip=slip).order_by(Payment.amount_cents, Payment.ordinal))
    return {
        "slip": (slip.paid_at, slip.cancel_reason, slip.bank_rejection),
        "registration": db.session.scalar(select(SlipRegistration.status).filter_by(slip_id=slip.id)),
        "oldest_unpaid_due_date": slip.contract.oldest_unpaid_due_date,
        "payments": [[exception.unapplied_cents for exception in payment.exceptions] for payment in payments],
        "email_count": sum(email.recipient_cpf == slip.payer.cpf for email in list_rows(OutgoingEmail)),
    }


def test_interrupted_import_keeps_its_committed_batches():
    slips = [create_open_slip(create_contract(), [19]) for _ in range(2)]

    interrupt_import(build_payments_file(slips), committed_batch_count=1)
    db.session.rollback()

    assert [slip.status for slip in slips] == ["paid", "issued"]


def test_import_locks_only_the_quotas_of_the_current_batch():
    slips = [create_open_slip(create_contract(number=number), [19]) for number in (1, 2, 3)]

    interrupt_import(build_payments_file(slips), committed_batch_count=1)

    with db.engine.connect() as other_connection:
        assert set(other_connection.scalars(select(Quota.number).with_for_update(skip_locked=True))) == {1, 3}


# Each example creates its own contracts, so the examples can share the fixture's database.
@hypothesis_settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(strategies.lists(entry_values, min_size=1, max_size=4), strategies.lists(entry_values, min_size=1, max_size=2))
@example([(1, "03", 0), (1, "26", 0), (1, "02", 0)], [(0, "02", 0)])
def test_interrupted_and_repeated_import_equals_a_single_one(committed_values, remaining_values):
    expected_slips, expected_content = create_slips_and_file(committed_values + remaining_values)
    import_return(expected_content)
    slips, content = create_slips_and_file(committed_values + remaining_values)

    interrupt_import(content, committed_batch_count=len(committed_values))
    db.session.rollback()
    import_return(content)

    assert [fetch_slip_state(slip) for slip in slips] == [fetch_slip_state(slip) for slip in expected_slips]
