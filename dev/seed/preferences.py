"""Digital slips, and a direct debit in each status."""

from datetime import timedelta
from uuid import uuid4

from cotalume.database.base import db
from cotalume.database.preferences import PaymentPreferences
from cotalume.domain.clock import get_current_time
from cotalume.domain.preferences import BankAccount, DebitStatus
from dev.seed.builders import get_seeded_contract


def create_debit(group_code: str, number: int, status: DebitStatus, bank_account: BankAccount) -> PaymentPreferences:
    preferences = PaymentPreferences(
        contract=get_seeded_contract(group_code, number),
        debit_status=status,
        debit_request_id=uuid4(),
        debit_changed_at=get_current_time() - timedelta(days=2),
        bank_account=bank_account,
    )
    db.session.add(preferences)
    return preferences


def seed_preferences() -> None:
    # This quota is due in 3 days, so the worker e-mails its slip.
    requested = create_debit("1107", 58, DebitStatus.REQUESTED, BankAccount("341", "0912", "45871", "3"))
    requested.digital_slip = True
    requested.slip_email = requested.contract.approved_member.email

    refused = create_debit("2087", 342, DebitStatus.REFUSED, BankAccount("001", "3520", "118204", "X"))
    refused.debit_refusal_reason = "A conta informada está encerrada."

    create_debit("3015", 7, DebitStatus.ACTIVE, BankAccount("237", "0156", "0284417", "P"))
