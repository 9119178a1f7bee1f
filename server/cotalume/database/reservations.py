"""A seller's temporary hold on quotas."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, or_, select
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Base, Entity
from cotalume.database.quotas import Group, Quota
from cotalume.domain.clock import get_current_time
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.reservations import ReservationItemStatus, ReservationStatus


class Reservation(Entity):
    """The seller's phone generates the id. status lags behind current_status until the expiry task runs."""

    __tablename__ = "reservations"
    __table_args__ = (Index(None, "status", "expires_at"),)

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("quota_groups.id"))
    status: Mapped[ReservationStatus] = mapped_column(default=ReservationStatus.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]

    group: Mapped[Group] = relationship()
    items: Mapped[list["ReservationItem"]] = relationship(back_populates="reservation")

    @property
    def current_status(self) -> ReservationStatus:
        is_stale = self.status == ReservationStatus.ACTIVE and self.expires_at <= get_current_time()
        return ReservationStatus.EXPIRED if is_stale else self.status

    @property
    def quota_ids(self) -> set[UUID]:
        return {item.quota_id for item in self.items}

    @property
    def sorted_items(self) -> list["ReservationItem"]:
        return sorted(self.items, key=lambda item: item.quota.number)

    @property
    def held_quotas(self) -> list[Quota]:
        """The quotas that are still reserved under this id, in number order."""
        return [item.quota for item in self.sorted_items if item.quota.reservation_id == self.id]


class ReservationItem(Base):
    """One quota of a reservation. The row remains after the quota is sold or freed."""

    __tablename__ = "reservation_items"

    reservation_id: Mapped[UUID] = mapped_column(ForeignKey("reservations.id"), primary_key=True)
    quota_id: Mapped[UUID] = mapped_column(ForeignKey("quotas.id"), primary_key=True)
    is_sold: Mapped[bool] = mapped_column(default=False)

    reservation: Mapped[Reservation] = relationship(back_populates="items")
    quota: Mapped[Quota] = relationship()

    @property
    def status(self) -> ReservationItemStatus:
        if self.is_sold:
            return ReservationItemStatus.SOLD
        is_active = self.reservation.current_status == ReservationStatus.ACTIVE
        return ReservationItemStatus.RESERVED if is_active else ReservationItemStatus.RELEASED


def match_stale_reservations() -> ColumnElement[bool]:
    """Match the expired reservations whose quotas the expiry task has not freed yet."""
    return and_(Reservation.status == ReservationStatus.ACTIVE, Reservation.expires_at <= get_current_time())


def match_reservation_status(status: ReservationStatus) -> ColumnElement[bool]:
    """Return the SQL condition that is equivalent to Reservation.current_status == status."""
    match status:
        case ReservationStatus.ACTIVE:
            return and_(Reservation.status == status, Reservation.expires_at > get_current_time())
        case ReservationStatus.EXPIRED:
            return or_(Reservation.status == status, match_stale_reservations())
        case ReservationStatus.CONVERTED | ReservationStatus.RELEASED:
            return Reservation.status == status


def list_availability_conditions() -> list[ColumnElement[bool]]:
    """An available quota meets one of these. Each is an index lookup by itself, while their OR reads whole rows."""
    stale_reservation_ids = select(Reservation.id).where(match_stale_reservations())
    return [
        Quota.status == QuotaStatus.AVAILABLE,
        and_(Quota.status == QuotaStatus.RESERVED, Quota.reservation_id.in_(stale_reservation_ids)),
    ]


def match_available_quotas() -> ColumnElement[bool]:
    return or_(*list_availability_conditions())
