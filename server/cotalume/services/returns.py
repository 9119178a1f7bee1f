"""Importing the bank's return files, in one short transaction per batch of entries.

An entry that was applied before changes nothing, so repeating an interrupted import completes it.
"""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from cotalume.banking.rejections import WRITTEN_OFF_EXPLANATION, explain_rejection
from cotalume.banking.returns import ReturnEntry, parse_return_file
from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.payments import Payment
from cotalume.database.remittances import SlipRegistration
from cotalume.database.sales import Sale
from cotalume.database.slips import Slip
from cotalume.domain.batches import split_into_batches
from cotalume.domain.remittances import RegistrationStatus, is_progression
from cotalume.domain.slips import SlipCancelReason, SlipStatus
from cotalume.mail.returns import build_rejection_content
from cotalume.services.emails import queue_email
from cotalume.services.events import publish_slip_change
from cotalume.services.payments import add_slip_payment, lock_slips
from cotalume.services.slip_documents import build_slip_card
from cotalume.services.slip_issuance import get_payer_cpf

# A batch must release its quotas well within the time that a request waits for a lock.
ENTRY_BATCH_SIZE = 50


@dataclass
class ReturnSummary:
    """The counts cover only what this import changed. warnings pairs an entry with what the operator must know."""

    entry_count: int
    counts_by_status: Counter[RegistrationStatus] = field(default_factory=Counter)
    payment_count: int = 0
    paid_cents: int = 0
    exception_count: int = 0
    warnings: list[tuple[ReturnEntry, str]] = field(default_factory=list)

    def count_payment(self, payment: Payment) -> None:
        self.payment_count += 1
        self.paid_cents += payment.amount_cents
        self.exception_count += len(payment.exceptions)


def get_or_add_registrations(slips: Collection[Slip]) -> dict[UUID, SlipRegistration]:
    query = select(SlipRegistration).where(SlipRegistration.slip_id.in_([slip.id for slip in slips]))
    registrations_by_slip = {registration.slip_id: registration for registration in db.session.scalars(query)}
    for slip in slips:
        if slip.id not in registrations_by_slip:
            registrations_by_slip[slip.id] = SlipRegistration(slip_id=slip.id, status=RegistrationStatus.SENT)
    db.session.add_all(registrations_by_slip.values())
    return registrations_by_slip


def find_payer_email(contract: Contract) -> str | None:
    if contract.member is not None:
        return contract.member.email
    return db.session.get_one(Sale, contract.sale_id).client.email


def cancel_refused_slip(slip: Slip, explanation: str) -> None:
    slip.cancel_reason = SlipCancelReason.BANK_REJECTED
    slip.bank_rejection = explanation
    if recipient := find_payer_email(slip.contract):
        has_account = slip.contract.member is not None
        content = build_rejection_content(slip.payer.name, explanation, build_slip_card(slip), has_account=has_account)
        queue_email(recipient, content, recipient_cpf=get_payer_cpf(slip.contract))


def apply_refusal(entry: ReturnEntry, slip: Slip) -> None:
    if entry.status == RegistrationStatus.REJECTED and slip.status in (SlipStatus.ISSUED, SlipStatus.EXPIRED):
        cancel_refused_slip(slip, explain_rejection(entry.reason_codes))
    elif entry.status == RegistrationStatus.WRITTEN_OFF and slip.is_payable:
        cancel_refused_slip(slip, WRITTEN_OFF_EXPLANATION)


def find_warning(entry: ReturnEntry, slip: Slip, registration: SlipRegistration) -> str | None:
    """A warning follows from the stored state, so a repeated import reports those that an interruption lost."""
    if entry.status != registration.status:
        return None
    match entry.status:
        case RegistrationStatus.REJECTED:
            return f"Rejected: {explain_rejection(entry.reason_codes)}"
        case RegistrationStatus.WRITTEN_OFF if slip.bank_rejection == WRITTEN_OFF_EXPLANATION:
            return "The bank wrote off a payable slip, which is now cancelled."
        case RegistrationStatus.WRITE_OFF_REJECTED:
            return "The write-off was rejected, so the slip may still be payable."
    return None


def apply_entries(entries: Sequence[ReturnEntry], summary: ReturnSummary) -> None:
    slips_by_ref = lock_slips({entry.provider_ref for entry in entries if entry.status is not None})
    registrations_by_slip = get_or_add_registrations(slips_by_ref.values())
    for entry in entries:
        slip = slips_by_ref.get(entry.provider_ref)
        if entry.payment is not None and (payment := add_slip_payment(entry.payment, slip)):
            summary.count_payment(payment)
        if entry.status is None:
            summary.warnings.append((entry, "This movement is not processed; see the bank's manual."))
        elif slip is None:
            summary.warnings.append((entry, "No slip has this nosso número."))
        else:
            registration = registrations_by_slip[slip.id]
            if is_progression(registration.status, entry.status):
                registration.status = entry.status
                summary.counts_by_status[entry.status] += 1
                apply_refusal(entry, slip)
            if warning := find_warning(entry, slip, registration):
                summary.warnings.append((entry, warning))
    # A registration alone changes nothing that the app shows.
    publish_slip_change(*(slip for slip in slips_by_ref.values() if not slip.is_payable))


def import_return(content: bytes) -> ReturnSummary:
    entries = parse_return_file(content)
    # A rejected write-off counts only for a slip that the bank registered, which a later entry can report.
    entries.sort(key=lambda entry: entry.status == RegistrationStatus.WRITE_OFF_REJECTED)
    summary = ReturnSummary(len(entries))
    for batch in split_into_batches(entries, ENTRY_BATCH_SIZE):
        apply_entries(batch, summary)
        db.session.commit()
    return summary
