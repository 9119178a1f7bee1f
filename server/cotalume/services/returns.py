"""Importing the bank's return files, in one transaction per file."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from cotalume.banking.rejections import WRITTEN_OFF_EXPLANATION, explain_rejection
from cotalume.banking.returns import ReturnEntry, parse_return_file
from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.remittances import SlipRegistration
from cotalume.database.sales import Sale
from cotalume.database.slips import Slip
from cotalume.domain.batches import split_into_batches
from cotalume.domain.events import Topic
from cotalume.domain.payments import PaymentReport
from cotalume.domain.remittances import RegistrationStatus, is_progression
from cotalume.domain.slips import SlipCancelReason, SlipStatus
from cotalume.mail.returns import build_rejection_content
from cotalume.services.emails import queue_email
from cotalume.services.events import publish_contract_change, publish_invalidation
from cotalume.services.payments import add_payment
from cotalume.services.quotas import lock_quotas_in_batches
from cotalume.services.slip_documents import build_slip_card

ENTRY_BATCH_SIZE = 500


@dataclass
class ReturnSummary:
    """The counts cover only what this import changed. warnings pairs an entry with what the operator must know."""

    entry_count: int
    counts_by_status: Counter[RegistrationStatus] = field(default_factory=Counter)
    payment_count: int = 0
    paid_cents: int = 0
    exception_count: int = 0
    warnings: list[tuple[ReturnEntry, str]] = field(default_factory=list)


def lock_affected_quotas(entries: Sequence[ReturnEntry]) -> None:
    quota_ids: set[UUID] = set()
    for provider_refs in split_into_batches((entry.provider_ref for entry in entries), ENTRY_BATCH_SIZE):
        query = select(Contract.quota_id).join(Slip).where(Slip.provider_ref.in_(provider_refs))
        quota_ids.update(db.session.scalars(query))
    lock_quotas_in_batches(quota_ids)


def get_or_add_registrations(entries: Sequence[ReturnEntry]) -> dict[str, tuple[Slip, SlipRegistration]]:
    provider_refs = [entry.provider_ref for entry in entries if entry.status is not None]
    query = select(Slip, SlipRegistration).outerjoin(SlipRegistration).where(Slip.provider_ref.in_(provider_refs))
    registrations_by_ref = {
        slip.provider_ref: (slip, registration or SlipRegistration(slip_id=slip.id, status=RegistrationStatus.SENT))
        for slip, registration in db.session.execute(query)
    }
    db.session.add_all(registration for _, registration in registrations_by_ref.values())
    return registrations_by_ref


def find_payer_email(contract: Contract) -> str | None:
    if contract.member is not None:
        return contract.member.email
    return db.session.get_one(Sale, contract.sale_id).client.email


def cancel_refused_slip(slip: Slip, explanation: str) -> None:
    slip.cancel_reason = SlipCancelReason.BANK_REJECTED
    slip.bank_rejection = explanation
    contract = slip.contract
    if recipient := find_payer_email(contract):
        has_account = contract.member is not None
        content = build_rejection_content(slip.payer.name, explanation, build_slip_card(slip), has_account=has_account)
        queue_email(recipient, content, recipient_cpf=slip.payer.cpf)
    publish_contract_change(contract)
    if contract.seller_id is not None and contract.member is None:
        publish_invalidation([contract.seller_id], [Topic.SALES])


def apply_status(slip: Slip, entry: ReturnEntry, summary: ReturnSummary) -> None:
    match entry.status:
        case RegistrationStatus.REJECTED:
            explanation = explain_rejection(entry.reason_codes)
            summary.warnings.append((entry, f"Rejected: {explanation}"))
            if slip.status in (SlipStatus.ISSUED, SlipStatus.EXPIRED):
                cancel_refused_slip(slip, explanation)
        case RegistrationStatus.WRITTEN_OFF if slip.is_payable:
            summary.warnings.append((entry, "The bank wrote off a payable slip, which is now cancelled."))
            cancel_refused_slip(slip, WRITTEN_OFF_EXPLANATION)
        case RegistrationStatus.WRITE_OFF_REJECTED:
            summary.warnings.append((entry, "The write-off was rejected, so the slip may still be payable."))


def apply_payment(report: PaymentReport, summary: ReturnSummary) -> None:
    if payment := add_payment(report):
        summary.payment_count += 1
        summary.paid_cents += payment.amount_cents
        summary.exception_count += len(payment.exceptions)


def apply_entries(entries: Sequence[ReturnEntry], summary: ReturnSummary) -> None:
    registrations_by_ref = get_or_add_registrations(entries)
    for entry in entries:
        if entry.payment is not None:
            apply_payment(entry.payment, summary)

        if entry.status is None:
            summary.warnings.append((entry, "This movement is not processed; see the bank's manual."))
        elif entry.provider_ref not in registrations_by_ref:
            summary.warnings.append((entry, "No slip has this nosso número."))
        else:
            slip, registration = registrations_by_ref[entry.provider_ref]
            if is_progression(registration.status, entry.status):
                registration.status = entry.status
                summary.counts_by_status[entry.status] += 1
                apply_status(slip, entry, summary)


def import_return(content: bytes) -> ReturnSummary:
    entries = parse_return_file(content)
    lock_affected_quotas(entries)
    summary = ReturnSummary(len(entries))
    for batch in split_into_batches(entries, ENTRY_BATCH_SIZE):
        apply_entries(batch, summary)
    db.session.commit()
    return summary
