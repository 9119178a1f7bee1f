"""One revocable row per sign-in."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, String, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.clock import bind_current_time
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.sessions import MAX_DEVICE_NAME_LENGTH, SESSION_LIFETIME


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_name: Mapped[str] = mapped_column(String(MAX_DEVICE_NAME_LENGTH))
    is_started_by_code: Mapped[bool] = mapped_column(default=False)
    highest_presented_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


def match_active_sessions() -> ColumnElement[bool]:
    return and_(AuthSession.revoked_at.is_(None), AuthSession.refreshed_at > bind_current_time(-SESSION_LIFETIME))
