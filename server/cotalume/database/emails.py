"""The queue of outgoing e-mail."""

from datetime import datetime

from sqlalchemy import Index, Integer, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Entity
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import MAX_EMAIL_LENGTH
from cotalume.domain.emails import EmailStatus

MAX_ERROR_LENGTH = 255


class OutgoingEmail(Entity):
    __tablename__ = "outgoing_emails"
    __table_args__ = (Index(None, "status", "is_bulk", "next_attempt_at"),)

    recipient: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    # Identifies the mail to erase with a user's data: an address can be shared, and a sale's client has no user yet.
    recipient_cpf: Mapped[str | None] = mapped_column(String(11), index=True)
    subject: Mapped[str] = mapped_column(String(255))
    # The MIME message. It can hold a one-time code or personal data, so it is erased once sent.
    message: Mapped[bytes | None] = mapped_column(MEDIUMBLOB, deferred=True)
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    # Bulk mail is sent only while no other mail is due.
    is_bulk: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(Integer, default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_error: Mapped[str | None] = mapped_column(String(MAX_ERROR_LENGTH))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sent_at: Mapped[datetime | None]
