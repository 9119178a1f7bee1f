"""Requests to change a user's registration details."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.columns import JsonSnapshot
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.details import ContactDetails, ProfileChangeStatus
from cotalume.domain.parsing import MAX_REASON_LENGTH


class ProfileChange(Entity):
    __tablename__ = "profile_changes"
    __table_args__ = (UniqueConstraint("user_id", "pending_marker"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payload: Mapped[ContactDetails] = mapped_column(JsonSnapshot(ContactDetails))
    status: Mapped[ProfileChangeStatus] = mapped_column(default=ProfileChangeStatus.PENDING, index=True)
    reject_reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]
    pending_marker: Mapped[bool | None] = mapped_column(Computed("if(status = 'pending', 1, null)", persisted=True))

    user: Mapped[User] = relationship()
