"""A seller's temporary hold on quotas."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Entity
from cotalume.domain.clock import get_current_time
from cotalume.domain.reservations import ReservationStatus


class Reservation(Entity):
    __tablename__ = "reservations"
    __table_args__ = (Index(None, "status", "expires_at"),)

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ReservationStatus] = mapped_column(default=ReservationStatus.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
