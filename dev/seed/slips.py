"""A slip in each status, issued and paid through the real services."""

from datetime import date, timedelta

from cotalume.database.contracts import Contract
from cotalume.database.slips import Slip
from cotalume.domain.clock import get_today
from cotalume.domain.payments import PaymentReport
from cotalume.domain.slips import SlipSelection, SlipType
from cotalume.services.contracts import list_unpaid_installments
from cotalume.services.payments import add_payment
from cotalume.services.slip_issuance import add_slip, quote_slip
from dev.seed.builders import get_seeded_contract, set_clock_date


def issue_slip(contract: Contract, selection: SlipSelection, issue_date: date) -> Slip:
    with set_clock_date(issue_date):
        return add_slip(contract, quote_slip(contract, selection))


def select_oldest_installments(contract: Contract, count: int) -> SlipSelection:
    return SlipSelection(SlipType.OPEN, [installment.id for installment in list_unpaid_installments(contract)[:count]])


def pay_on_oldest_due_date(contract: Contract, selection: SlipSelection, shortfall_cents: int = 0) -> None:
    paid_at = list_unpaid_installments(contract)[0].due_date
    slip = issue_slip(contract, selection, paid_at - timedelta(days=2))
    add_payment(PaymentReport(slip.provider_ref, paid_at, slip.amount_cents - shortfall_cents))


def seed_slips() -> None:
    pay_on_oldest_due_date(get_seeded_contract("0930", 25), SlipSelection(SlipType.BALANCE))

    current_contract = get_seeded_contract("1042", 117)
    pay_on_oldest_due_date(current_contract, select_oldest_installments(current_contract, 1))

    underpaid_contract = get_seeded_contract("3015", 7)
    pay_on_oldest_due_date(
        underpaid_contract, select_oldest_installments(underpaid_contract, 1), shortfall_cents=900_00
    )

    # The first slip has expired, and the third replaces the second.
    overdue_contract = get_seeded_contract("2087", 342)
    for installment_count, days_ago in [(1, 20), (1, 1), (2, 0)]:
        selection = select_oldest_installments(overdue_contract, installment_count)
        issue_slip(overdue_contract, selection, get_today() - timedelta(days=days_ago))
