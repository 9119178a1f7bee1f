"""E-mailing each reminder once, for the quotas with digital slips."""

import logging
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, tuple_

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.preferences import PaymentPreferences
from cotalume.database.quotas import Quota
from cotalume.database.reminders import SentReminder
from cotalume.domain.batches import split_into_batches
from cotalume.domain.clock import get_current_time
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES
from cotalume.domain.reminders import AssemblyReminder, DueReminder, ReminderKind
from cotalume.domain.slips import SlipSelection, SlipType
from cotalume.mail.message import EmailContent
from cotalume.mail.reminders import build_assembly_content, build_debit_content, build_due_content
from cotalume.services.contracts import list_contracts, lock_contract
from cotalume.services.emails import queue_email
from cotalume.services.reminders import fetch_assembly_reminders, fetch_due_reminders
from cotalume.services.slip_documents import build_slip_attachment, build_slip_card
from cotalume.services.slip_issuance import get_or_add_slips

CONTRACT_BATCH_SIZE = 500
# Shorter than the task's interval, so that a backlog occupies one worker thread. The next run takes the rest.
RUN_TIMEOUT = timedelta(minutes=14)

Reminder = DueReminder | AssemblyReminder

logger = logging.getLogger(__name__)


def get_sent_key(reminder: Reminder) -> tuple[UUID, ReminderKind, datetime]:
    return reminder.contract_id, reminder.kind, reminder.fire_at


def fetch_unsent_reminders(contracts: Sequence[Contract]) -> list[Reminder]:
    now = get_current_time()
    reminders: list[Reminder] = [*fetch_due_reminders(contracts, now), *fetch_assembly_reminders(contracts, now)]
    columns = (SentReminder.contract_id, SentReminder.kind, SentReminder.fire_at)
    query = select(*columns).where(tuple_(*columns).in_([get_sent_key(reminder) for reminder in reminders]))
    sent_keys = {tuple(row) for row in db.session.execute(query)}
    return [reminder for reminder in reminders if get_sent_key(reminder) not in sent_keys]


def find_contract_ids_to_remind() -> Iterator[UUID]:
    contract_ids = db.session.scalars(select(PaymentPreferences.contract_id).filter_by(digital_slip=True)).all()
    for batch in split_into_batches(contract_ids, CONTRACT_BATCH_SIZE):
        contracts = list_contracts(Contract.id.in_(batch) & Quota.status.in_(PAYABLE_QUOTA_STATUSES))
        yield from sorted({reminder.contract_id for reminder in fetch_unsent_reminders(contracts)})


def prepare_reminder_content(contract: Contract, reminder: Reminder) -> EmailContent:
    """Issue the installment's slip too, unless it has one or is paid by direct debit."""
    member_name, quota_label = contract.approved_member.name, contract.quota.label
    if isinstance(reminder, AssemblyReminder):
        return build_assembly_content(member_name, quota_label, reminder)
    if reminder.is_direct_debit_active:
        return build_debit_content(member_name, quota_label, reminder)

    selection = SlipSelection(SlipType.OPEN, [reminder.installment_id])
    slips = get_or_add_slips(contract, selection)
    return build_due_content(
        member_name,
        quota_label,
        reminder,
        cards=[build_slip_card(slip) for slip in slips],
        attachments=[build_slip_attachment(slip) for slip in slips],
        covers_other_installments=any(len(slip.items) > 1 for slip in slips),
    )


def queue_contract_reminders(contract_id: UUID) -> None:
    """Everything is read again under the quota's lock: a payment, an opt-out or another worker may have come first."""
    db.session.expunge_all()
    contract = lock_contract(db.session.get_one(Contract, contract_id))
    query = select(PaymentPreferences.slip_email).filter_by(contract_id=contract_id, digital_slip=True)
    if slip_email := db.session.scalar(query):
        for reminder in fetch_unsent_reminders([contract]):
            content = prepare_reminder_content(contract, reminder)
            queue_email(slip_email, content, recipient_cpf=contract.approved_member.cpf, is_bulk=True)
            db.session.add(SentReminder(contract_id=contract_id, kind=reminder.kind, fire_at=reminder.fire_at))
    db.session.commit()


def queue_reminder_emails() -> None:
    deadline = get_current_time() + RUN_TIMEOUT
    for contract_id in find_contract_ids_to_remind():
        if get_current_time() >= deadline:
            return
        try:
            queue_contract_reminders(contract_id)
        except Exception:
            db.session.rollback()
            logger.exception("reminders of contract_id=%s failed; the next run retries them", contract_id)
