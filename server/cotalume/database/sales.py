"""Submitted sales. The seller's phone generates the id."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Entity
from cotalume.domain.clock import get_current_time
from cotalume.domain.sales import SaleStatus


class Sale(Entity):
    __tablename__ = "sales"

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reservation_id: Mapped[UUID] = mapped_column(ForeignKey("reservations.id"))
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.SUBMITTED, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
