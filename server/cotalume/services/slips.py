"""A member previews, issues and reopens slips."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, Select, bindparam, select
from sqlalchemy.orm import contains_eager

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.pool import release_connection
from cotalume.database.quotas import Group, Quota
from cotalume.database.slips import Slip, match_slip_status
from cotalume.domain.clock import get_today
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.slips import (
    CLEARING_PERIOD,
    IdempotencyKeyReusedError,
    SlipAmountChangedError,
    SlipNotFoundError,
    SlipNotPayableError,
    SlipQuote,
    SlipSelection,
    SlipStatus,
)
from cotalume.services.contracts import get_member_contract, lock_member_contract
from cotalume.services.pagination import fetch_page
from cotalume.services.preferences import is_direct_debit_active
from cotalume.services.slip_documents import build_slip_pdf
from cotalume.services.slip_issuance import add_slip, list_overlapping_slips, quote_slip


@dataclass(frozen=True)
class SlipPreview:
    quote: SlipQuote
    replaced_slips: list[Slip]
    clearing_slips: list[Slip]
    is_direct_debit_active: bool


def preview_slip(member_id: UUID, quota_id: UUID, selection: SlipSelection) -> SlipPreview:
    contract = get_member_contract(member_id, quota_id)
    quote = quote_slip(contract, selection)
    expired_slips = list_overlapping_slips(contract, quote.installment_ids, SlipStatus.EXPIRED)
    return SlipPreview(
        quote=quote,
        replaced_slips=list_overlapping_slips(contract, quote.installment_ids, SlipStatus.ISSUED),
        clearing_slips=[slip for slip in expired_slips if get_today() - slip.due_date <= CLEARING_PERIOD],
        is_direct_debit_active=is_direct_debit_active(contract),
    )


def issue_slip(
    member_id: UUID, quota_id: UUID, selection: SlipSelection, expected_amount_cents: int, idempotency_key: UUID
) -> Slip:
    """expected_amount_cents is the total that the member saw in the preview."""
    contract = lock_member_contract(member_id, quota_id)

    existing_slip = db.session.scalar(
        select(Slip).where(Slip.contract_id == contract.id, Slip.idempotency_key == idempotency_key)
    )
    if existing_slip is not None:
        if (existing_slip.type, existing_slip.amount_cents) != (selection.type, expected_amount_cents):
            raise IdempotencyKeyReusedError(idempotency_key=idempotency_key)
        return existing_slip

    quote = quote_slip(contract, selection)
    if quote.amount_cents != expected_amount_cents:
        raise SlipAmountChangedError(expected_amount=expected_amount_cents, amount=quote.amount_cents)

    slip = add_slip(contract, quote, idempotency_key)
    db.session.commit()
    return slip


def select_member_slips(member_id: UUID | BindParameter[UUID]) -> Select[Slip]:
    quota_label_loader = (
        contains_eager(Slip.contract)
        .load_only(Contract.quota_id)
        .joinedload(Contract.quota)
        .load_only(Quota.number)
        .joinedload(Quota.group)
        .load_only(Group.code)
    )
    return select(Slip).join(Slip.contract).where(Contract.member_id == member_id).options(quota_label_loader)


@cache
def select_member_slip() -> Select[Slip]:
    return select_member_slips(bindparam("member_id")).where(Slip.id == bindparam("slip_id"))


def list_slips(member_id: UUID, status: SlipStatus | None, page_request: PageRequest) -> Page[Slip]:
    """List payable slips first, then the newest."""
    query = select_member_slips(member_id).order_by(
        match_slip_status(SlipStatus.ISSUED).desc(), Slip.issued_at.desc(), Slip.provider_ref.desc()
    )
    if status is not None:
        query = query.where(match_slip_status(status))
    return fetch_page(query, page_request)


def get_slip(member_id: UUID, slip_id: UUID) -> Slip:
    slip = db.session.scalar(select_member_slip(), {"member_id": member_id, "slip_id": slip_id})
    if slip is None:
        raise SlipNotFoundError(slip_id=slip_id)
    return slip


def get_slip_pdf(member_id: UUID, slip_id: UUID) -> bytes:
    slip = get_slip(member_id, slip_id)
    if not slip.is_payable:
        raise SlipNotPayableError(slip_id=slip_id, status=slip.status)
    release_connection()
    return build_slip_pdf(slip)
