"""The latest sign-in code of each identifier."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Base
from cotalume.database.emails import OutgoingEmail


class OneTimeCode(Base):
    """An unknown identifier gets a row too, without an e-mail, so it expires and counts attempts like any other."""

    __tablename__ = "one_time_codes"

    identifier_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int] = mapped_column(SmallInteger)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    email_id: Mapped[UUID | None] = mapped_column(ForeignKey("outgoing_emails.id"))

    email: Mapped[OutgoingEmail | None] = relationship()
