"""Pricing, inserting and cancelling slips, inside a transaction that holds the quota's lock."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from cotalume.banking.banco_do_brasil import BANK_CODE, build_free_field, build_provider_ref
from cotalume.config import get_settings
from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.sales import Sale
from cotalume.database.slips import Slip, SlipNumber, match_slip_status
from cotalume.domain.clock import get_today
from cotalume.domain.slip_barcode import build_barcode
from cotalume.domain.slips import Payer, SlipCancelReason, SlipQuote, SlipSelection, SlipStatus, calculate_quote
from cotalume.services.events import publish_contract_change
from cotalume.services.installments import list_charged_installments


def quote_slip(contract: Contract, selection: SlipSelection) -> SlipQuote:
    return calculate_quote(selection, list_charged_installments(contract), get_today())


def get_payer(contract: Contract) -> Payer:
    """Until the sale is approved, the payer exists only inside it."""
    member = contract.member
    if member is None:
        return db.session.get_one(Sale, contract.sale_id).client.payer
    assert member.address is not None, f"member_id={member.id} owes money and has no address"
    return Payer(member.name, member.cpf, member.address.value)


def get_payer_cpf(contract: Contract) -> str:
    """Return the current CPF. After a correction, the sale and the issued slips still hold the previous one."""
    return contract.member_cpf or db.session.get_one(Sale, contract.sale_id).client.cpf


def list_contract_slips(contract: Contract, status: SlipStatus) -> list[Slip]:
    query = select(Slip).where(Slip.contract_id == contract.id, match_slip_status(status)).order_by(Slip.provider_ref)
    return list(db.session.scalars(query.execution_options(populate_existing=True)))


def list_overlapping_slips(contract: Contract, installment_ids: Iterable[UUID], status: SlipStatus) -> list[Slip]:
    covered_ids = set(installment_ids)
    return [slip for slip in list_contract_slips(contract, status) if covered_ids.intersection(slip.installment_ids)]


def cancel_overlapping_slips(contract: Contract, installment_ids: Iterable[UUID], reason: SlipCancelReason) -> None:
    for slip in list_overlapping_slips(contract, installment_ids, SlipStatus.ISSUED):
        slip.cancel_reason = reason


def cancel_contract_slips(contract: Contract) -> None:
    for slip in list_contract_slips(contract, SlipStatus.ISSUED):
        slip.cancel_reason = SlipCancelReason.CONTRACT_ENDED


def allocate_slip_number() -> int:
    slip_number = SlipNumber()
    db.session.add(slip_number)
    db.session.flush()
    return slip_number.value


def add_slip(contract: Contract, quote: SlipQuote, idempotency_key: UUID | None = None) -> Slip:
    """Insert a slip, and cancel every issued slip that shares an installment with it."""
    cancel_overlapping_slips(contract, quote.installment_ids, SlipCancelReason.REPLACED)

    beneficiary = get_settings().beneficiary
    provider_ref = build_provider_ref(beneficiary.agreement, allocate_slip_number())
    free_field = build_free_field(provider_ref, beneficiary.wallet)
    slip = Slip(
        contract=contract,
        type=quote.type,
        amount_cents=quote.amount_cents,
        due_date=quote.due_date,
        provider_ref=provider_ref,
        barcode=build_barcode(BANK_CODE, quote.due_date, quote.amount_cents, free_field),
        items=quote.items,
        payer=get_payer(contract),
        beneficiary=beneficiary,
        idempotency_key=idempotency_key,
    )
    db.session.add(slip)
    db.session.flush()
    publish_contract_change(contract)
    return slip


def get_or_add_slips(contract: Contract, selection: SlipSelection) -> list[Slip]:
    """Return the payable slips that overlap selection, or a new one. Only the member may replace a slip."""
    quote = quote_slip(contract, selection)
    payable_slips = list_overlapping_slips(contract, quote.installment_ids, SlipStatus.ISSUED)
    return payable_slips or [add_slip(contract, quote)]
