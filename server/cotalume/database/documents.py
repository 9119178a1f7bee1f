"""Uploaded documents. The seller's phone generates the id; the content is on disk under storage_key."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Entity
from cotalume.domain.documents import MAX_FILENAME_LENGTH, DocumentKind


class Document(Entity):
    """sale_id is empty until the sale is submitted."""

    __tablename__ = "documents"
    __table_args__ = (Index(None, "sale_id", "uploaded_at"),)

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    kind: Mapped[DocumentKind]
    filename: Mapped[str] = mapped_column(String(MAX_FILENAME_LENGTH))
    mime: Mapped[str] = mapped_column(String(32))
    size_bytes: Mapped[int]
    sha256: Mapped[str] = mapped_column(String(64))
    storage_key: Mapped[str] = mapped_column(String(64))
    uploaded_at: Mapped[datetime]
