"""Requests to delete a user's data."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.deletion import DeletionStatus
from cotalume.domain.formatting import format_short_id


class DeletionRequest(Entity):
    __tablename__ = "deletion_requests"
    __table_args__ = (UniqueConstraint("user_id", "open_marker"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.RECEIVED, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    open_marker: Mapped[bool | None] = mapped_column(Computed("if(status = 'received', 1, null)", persisted=True))

    user: Mapped[User] = relationship()

    @property
    def protocol_number(self) -> str:
        return format_short_id(self.id)
