"""Reserving quotas, and ending a reservation by sale, release or expiry."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.orm import joinedload, selectinload

from cotalume.database.base import db
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import (
    Reservation,
    ReservationItem,
    match_reservation_status,
    match_stale_reservations,
)
from cotalume.domain.clock import get_current_time
from cotalume.domain.events import Topic
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.quotas import QuotaNotFoundError, QuotaStatus
from cotalume.domain.reservations import (
    RESERVATION_LIFETIME,
    NotEnoughQuotasError,
    QuotasNotReservedError,
    QuotasTakenError,
    ReservationIdReusedError,
    ReservationNotActiveError,
    ReservationNotFoundError,
    ReservationRequest,
    ReservationStatus,
)
from cotalume.services.availability import select_available_quotas, validate_group_is_open
from cotalume.services.events import publish_invalidation
from cotalume.services.pagination import fetch_page
from cotalume.services.quotas import get_group, lock_group, lock_quotas

# The sales summary counts the active reservations.
RESERVATION_TOPICS = (Topic.RESERVATIONS, Topic.SALES)


def select_reservations(seller_id: UUID) -> Select[Reservation]:
    return (
        select(Reservation)
        .where(Reservation.seller_id == seller_id)
        .options(joinedload(Reservation.group), selectinload(Reservation.items).joinedload(ReservationItem.quota))
    )


def list_reservations(
    seller_id: UUID, status: ReservationStatus | None, page_request: PageRequest
) -> Page[Reservation]:
    """List active reservations first, by the nearest expiry, then the others from the newest."""
    is_active = match_reservation_status(ReservationStatus.ACTIVE)
    query = select_reservations(seller_id).order_by(
        is_active.desc(), case((is_active, Reservation.expires_at)), Reservation.created_at.desc(), Reservation.id
    )
    if status is not None:
        query = query.where(match_reservation_status(status))
    return fetch_page(query, page_request)


def get_reservation(seller_id: UUID, reservation_id: UUID) -> Reservation:
    query = select_reservations(seller_id).where(Reservation.id == reservation_id)
    reservation = db.session.scalar(query.execution_options(populate_existing=True))
    if reservation is None:
        raise ReservationNotFoundError(reservation_id=reservation_id)
    return reservation


def lock_reservation(seller_id: UUID, reservation_id: UUID) -> Reservation:
    """Lock all of the reservation's quotas, then reload what another transaction may have changed before the lock."""
    lock_quotas(get_reservation(seller_id, reservation_id).quota_ids)
    return get_reservation(seller_id, reservation_id)


def choose_quota_ids(group: Group, quantity: int) -> set[UUID]:
    quota_ids = {quota.id for quota in db.session.scalars(select_available_quotas(group).limit(quantity))}
    if len(quota_ids) < quantity:
        raise NotEnoughQuotasError(quantity=quantity, available_count=len(quota_ids))
    return quota_ids


def lock_available_quotas(group: Group, quota_ids: Set[UUID]) -> list[Quota]:
    quotas = [quota for quota in lock_quotas(quota_ids) if quota.group_id == group.id]
    if unknown_ids := quota_ids - {quota.id for quota in quotas}:
        raise QuotaNotFoundError(quota=min(unknown_ids))

    available_quotas = set(db.session.scalars(select_available_quotas(group).where(Quota.id.in_(quota_ids))))
    if taken_quotas := sorted(set(quotas) - available_quotas, key=lambda quota: quota.number):
        raise QuotasTakenError(
            quota_ids=[quota.id for quota in taken_quotas], quota_numbers=[quota.number for quota in taken_quotas]
        )
    return quotas


def add_reservation(seller_id: UUID, group: Group, request: ReservationRequest) -> None:
    validate_group_is_open(group)
    quotas = lock_available_quotas(group, request.quota_ids or choose_quota_ids(group, request.quantity))
    current_time = get_current_time()
    reservation = Reservation(
        id=request.id,
        seller_id=seller_id,
        group=group,
        created_at=current_time,
        expires_at=current_time + RESERVATION_LIFETIME,
        items=[ReservationItem(quota=quota) for quota in quotas],
    )
    db.session.add(reservation)
    db.session.flush()
    for quota in quotas:
        quota.status = QuotaStatus.RESERVED
        quota.reservation_id = reservation.id
    publish_invalidation([seller_id], RESERVATION_TOPICS)


def reserve_quotas(seller_id: UUID, request: ReservationRequest) -> Reservation:
    # The group's lock serializes retries, and keeps concurrent requests by quantity from choosing the same quotas.
    group = lock_group(get_group(request.group_id))
    existing = db.session.get(Reservation, request.id)
    if existing is None:
        add_reservation(seller_id, group, request)
    elif existing.seller_id != seller_id or not request.is_satisfied_by(existing.group_id, existing.quota_ids):
        raise ReservationIdReusedError(reservation_id=request.id)
    db.session.commit()
    return get_reservation(seller_id, request.id)


def mark_quotas_sold(reservation: Reservation, quota_ids: Set[UUID]) -> list[Quota]:
    """Take quota_ids out of a locked reservation, in the caller's transaction."""
    if reservation.current_status != ReservationStatus.ACTIVE:
        raise ReservationNotActiveError(reservation_id=reservation.id, status=reservation.current_status)
    if missing_ids := quota_ids - {quota.id for quota in reservation.held_quotas}:
        raise QuotasNotReservedError(reservation_id=reservation.id, quota_ids=sorted(map(str, missing_ids)))

    items = [item for item in reservation.sorted_items if item.quota_id in quota_ids]
    for item in items:
        item.is_sold = True
        item.quota.status = QuotaStatus.SOLD
        item.quota.reservation_id = None
    if not reservation.held_quotas:
        reservation.status = ReservationStatus.CONVERTED
    publish_invalidation([reservation.seller_id], RESERVATION_TOPICS)
    return [item.quota for item in items]


def end_reservation(reservation: Reservation, status: ReservationStatus) -> None:
    """Free the unsold quotas of a locked reservation, in the caller's transaction."""
    for quota in reservation.held_quotas:
        quota.status = QuotaStatus.AVAILABLE
        quota.reservation_id = None
    reservation.status = status
    publish_invalidation([reservation.seller_id], RESERVATION_TOPICS)


def release_reservation(seller_id: UUID, reservation_id: UUID) -> Reservation:
    reservation = lock_reservation(seller_id, reservation_id)
    if reservation.current_status == ReservationStatus.ACTIVE:
        end_reservation(reservation, ReservationStatus.RELEASED)
    db.session.commit()
    return reservation


def expire_reservations() -> None:
    rows = db.session.execute(select(Reservation.seller_id, Reservation.id).where(match_stale_reservations())).all()
    for seller_id, reservation_id in rows:
        reservation = lock_reservation(seller_id, reservation_id)
        if reservation.status == ReservationStatus.ACTIVE:
            end_reservation(reservation, ReservationStatus.EXPIRED)
        db.session.commit()
