"""Slips, payments and bids that arrive together for one quota."""

from functools import partial
from uuid import uuid4

import pytest

from cotalume.database.bids import Bid
from cotalume.database.contracts import Installment
from cotalume.database.payments import Payment, PaymentException
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_today
from cotalume.domain.payments import PaymentReport
from cotalume.services.payments import record_payment
from cotalume.services.returns import import_return
from tests.factories.assemblies import AssemblyFactory
from tests.factories.contracts import create_contract
from tests.factories.slips import create_open_slip
from tests.support.client import create_client
from tests.support.database import list_rows, run_concurrently
from tests.support.return_files import build_entry, build_return_file

INSTALLMENT_CENTS = 1_966_67
SLIP_BODIES = [
    {"selection": {"type": "open"}, "expectedAmount": INSTALLMENT_CENTS},
    {"selection": {"type": "balance"}, "expectedAmount": 82_599_94},
    {"selection": {"type": "anticipation", "installmentCount": 1}, "expectedAmount": 1_966_47},
]


def build_post(contract, path, body):
    values = {"quotaId": contract.quota_id, "idempotencyKey": uuid4(), **body}
    return partial(create_client(contract.member).post, path, json=values)


def build_payments(contract):
    """Pay installment 19 through three slips: by two manual entries and a return file."""
    *manual_refs, imported_ref = [create_open_slip(contract, [19]).provider_ref for _ in range(3)]
    return [
        *(partial(record_payment, PaymentReport(ref, get_today(), INSTALLMENT_CENTS)) for ref in manual_refs),
        partial(import_return, build_return_file(build_entry(imported_ref, "06", INSTALLMENT_CENTS))),
    ]


def list_payable_seqs():
    return [item.seq for slip in list_rows(Slip) if slip.is_payable for item in slip.items]


@pytest.fixture
def responses(member):
    contract = create_contract(member)
    bid_body = {"assemblyId": AssemblyFactory(group=contract.quota.group).id, "percent": "25.00"}
    posts = [
        *(build_post(contract, "/slips", body) for body in SLIP_BODIES * 2),
        *(build_post(contract, "/bids", bid_body) for _ in range(3)),
    ]
    return run_concurrently([*posts, *build_payments(contract)])[: len(posts)]


def test_each_request_is_accepted_or_refused_as_a_conflict(responses):
    assert {response.status_code for response in responses} == {201, 409}


def test_installment_is_paid_once(responses):
    paid_cents = sum(payment.amount_cents for payment in list_rows(Payment))
    unapplied_cents = sum(exception.unapplied_cents for exception in list_rows(PaymentException))
    settled_seqs = [installment.seq for installment in list_rows(Installment) if installment.paid_at == get_today()]

    assert (settled_seqs, paid_cents, unapplied_cents) == ([19], 3 * INSTALLMENT_CENTS, 2 * INSTALLMENT_CENTS)


def test_no_installment_is_on_two_payable_slips(responses):
    seqs = list_payable_seqs()

    assert len(seqs) == len(set(seqs))


def test_paid_installment_is_on_no_payable_slip(responses):
    assert 19 not in list_payable_seqs()


def test_one_bid_is_submitted(responses):
    assert [bid.status for bid in list_rows(Bid)] == ["submitted"]
