"""The reminders that were e-mailed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Base
from cotalume.domain.clock import get_current_time
from cotalume.domain.reminders import ReminderKind


class SentReminder(Base):
    """Written in the transaction that queues the e-mail, so the primary key allows one e-mail per reminder."""

    __tablename__ = "sent_reminders"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"), primary_key=True)
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
    fire_at: Mapped[datetime] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
