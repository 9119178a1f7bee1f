"""A seller submits, follows and resends sales."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, distinct, func, select
from sqlalchemy.orm import joinedload, selectinload

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import Reservation, match_reservation_status
from cotalume.database.sales import Sale
from cotalume.domain.clock import get_current_time, get_day_start, get_today
from cotalume.domain.documents import validate_required_kinds
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.reservations import ReservationStatus
from cotalume.domain.sales import (
    SaleFilter,
    SaleIdReusedError,
    SaleNotFoundError,
    SaleRejectedError,
    SaleStatus,
    SaleSubmission,
    SellerSummary,
    validate_acceptance_time,
)
from cotalume.services.availability import validate_group_is_open
from cotalume.services.contracts import add_contract
from cotalume.services.documents import lock_unattached_documents
from cotalume.services.emails import cancel_unsent_email, try_lock_email
from cotalume.services.pagination import fetch_page
from cotalume.services.proposals import get_first_due_date, queue_proposal_email
from cotalume.services.quotas import lock_quotas
from cotalume.services.reservations import lock_reservation, mark_quotas_sold


def select_sales() -> Select[Sale]:
    return select(Sale).options(
        joinedload(Sale.email),
        joinedload(Sale.reservation).joinedload(Reservation.group),
        selectinload(Sale.contracts).joinedload(Contract.quota),
    )


def list_sales(seller_id: UUID, sale_filter: SaleFilter, page_request: PageRequest) -> Page[Sale]:
    query = select_sales().where(Sale.seller_id == seller_id).order_by(Sale.created_at.desc(), Sale.id.desc())
    if sale_filter.status is not None:
        query = query.where(Sale.status == sale_filter.status)
    if sale_filter.start_date is not None:
        query = query.where(Sale.created_at >= get_day_start(sale_filter.start_date))
    if sale_filter.end_date is not None:
        query = query.where(Sale.created_at < get_day_start(sale_filter.end_date + timedelta(days=1)))
    return fetch_page(query, page_request)


def get_sale(sale_id: UUID, *scope: ColumnElement[bool]) -> Sale:
    sale = db.session.scalar(select_sales().where(Sale.id == sale_id, *scope).execution_options(populate_existing=True))
    if sale is None:
        raise SaleNotFoundError(sale_id=sale_id)
    return sale


def get_seller_sale(seller_id: UUID, sale_id: UUID) -> Sale:
    return get_sale(sale_id, Sale.seller_id == seller_id)


def lock_sale(sale: Sale) -> Sale:
    """Lock the sale's quotas, then reload what another transaction may have changed before the lock."""
    lock_quotas([quota.id for quota in sale.quotas])
    return get_sale(sale.id)


def add_sale(reservation: Reservation, submission: SaleSubmission) -> None:
    quotas = mark_quotas_sold(reservation, submission.quota_ids)
    validate_group_is_open(reservation.group)
    validate_acceptance_time(submission.accepted_at, reservation.created_at, get_current_time())
    documents = lock_unattached_documents(reservation.seller_id, submission.document_ids)
    validate_required_kinds(document.kind for document in documents)

    sale = Sale(
        id=submission.id,
        seller_id=reservation.seller_id,
        reservation=reservation,
        client=submission.client,
        accepted_at=submission.accepted_at,
        documents=documents,
        contracts=[Contract(quota=quota, seller_id=reservation.seller_id) for quota in quotas],
    )
    db.session.add(sale)
    db.session.flush()
    for contract in sale.contracts:
        add_contract(contract, get_first_due_date(sale))
    queue_proposal_email(sale)


def submit_sale(seller_id: UUID, submission: SaleSubmission) -> Sale:
    # The lock serializes replays. A replay is recognized first, so it succeeds after the reservation has ended.
    reservation = lock_reservation(seller_id, submission.reservation_id)
    existing_sale = db.session.get(Sale, submission.id)
    if existing_sale is None:
        add_sale(reservation, submission)
    elif existing_sale.seller_id != seller_id:
        raise SaleIdReusedError(sale_id=submission.id)
    db.session.commit()
    return get_sale(submission.id)


def resend_sale_email(seller_id: UUID, sale_id: UUID) -> Sale:
    """Replace an unsent e-mail, so that the client gets one copy. Do nothing while a worker is sending it."""
    sale = lock_sale(get_seller_sale(seller_id, sale_id))
    if sale.status == SaleStatus.REJECTED:
        raise SaleRejectedError(sale_id=sale_id)
    if try_lock_email(sale.email):
        cancel_unsent_email(sale.email)
        queue_proposal_email(sale)
    db.session.commit()
    return get_sale(sale_id)


def get_seller_summary(seller_id: UUID) -> SellerSummary:
    month_start_date = get_today().replace(day=1)
    credit_sold_query = (
        select(func.coalesce(func.sum(Group.credit_value_cents), 0))
        .select_from(Sale)
        .join(Sale.contracts)
        .join(Contract.quota)
        .join(Quota.group)
        .where(Sale.seller_id == seller_id, Sale.status != SaleStatus.REJECTED)
        .where(Sale.created_at >= get_day_start(month_start_date))
    )
    client_count_query = select(func.count(distinct(Contract.member_id))).where(Contract.seller_id == seller_id)
    reservation_count_query = select(func.count()).where(
        Reservation.seller_id == seller_id, match_reservation_status(ReservationStatus.ACTIVE)
    )
    return SellerSummary(
        month_start_date=month_start_date,
        # MySQL returns SUM() as DECIMAL.
        credit_sold_cents=int(db.session.scalars(credit_sold_query).one()),
        client_count=db.session.scalars(client_count_query).one(),
        active_reservation_count=db.session.scalars(reservation_count_query).one(),
    )
