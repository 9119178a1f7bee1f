"""Digital slip and direct debit preferences."""

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.preferences import DebitStatus


def is_direct_debit_active(contract: Contract) -> bool:
    preferences = db.session.get(PaymentPreferences, contract.id)
    return preferences is not None and preferences.debit_status == DebitStatus.ACTIVE
