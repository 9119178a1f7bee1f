from cotalume.database.base import db
from cotalume.domain.clock import get_today
from cotalume.domain.payments import PaymentReport
from cotalume.domain.slips import SlipSelection, SlipType
from cotalume.services.contracts import list_unpaid_installments
from cotalume.services.payments import record_payment
from cotalume.services.slip_issuance import add_slip, quote_slip


def get_installment_ids(contract, seqs):
    return [installment.id for installment in list_unpaid_installments(contract) if installment.seq in seqs]


def create_slip(contract, selection):
    slip = add_slip(contract, quote_slip(contract, selection))
    db.session.commit()
    return slip


def create_balance_slip(contract):
    return create_slip(contract, SlipSelection(SlipType.BALANCE))


def create_open_slip(contract, seqs):
    return create_slip(contract, SlipSelection(SlipType.OPEN, get_installment_ids(contract, seqs)))


def create_anticipation_slip(contract, installment_count):
    return create_slip(contract, SlipSelection(SlipType.ANTICIPATION, installment_count=installment_count))


def pay_slip(slip, amount_cents=None, paid_at=None):
    return record_payment(PaymentReport(slip.provider_ref, paid_at or get_today(), amount_cents or slip.amount_cents))
