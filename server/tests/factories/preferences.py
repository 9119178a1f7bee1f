from uuid import uuid4

import factory

from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.clock import get_current_time
from cotalume.domain.preferences import BankAccount, DebitStatus
from tests.factories.base import ModelFactory
from tests.factories.contracts import create_contract


class DigitalSlipFactory(ModelFactory):
    class Meta:
        model = PaymentPreferences

    contract = factory.LazyFunction(create_contract)
    digital_slip = True
    slip_email = "boletos@example.com"


class DirectDebitFactory(ModelFactory):
    class Meta:
        model = PaymentPreferences

    contract = factory.LazyFunction(create_contract)
    debit_status = DebitStatus.REQUESTED
    debit_request_id = factory.LazyFunction(uuid4)
    debit_changed_at = factory.LazyFunction(get_current_time)
    bank_account = BankAccount("341", "0912", "45871", "3")
