"""A group's assemblies."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.quotas import Group
from cotalume.domain.assemblies import AssemblyStatus


class Assembly(Entity):
    __tablename__ = "assemblies"
    __table_args__ = (UniqueConstraint("group_id", "date"),)

    group_id: Mapped[UUID] = mapped_column(ForeignKey("quota_groups.id"))
    date: Mapped[datetime]
    bid_cutoff: Mapped[datetime]
    location: Mapped[str] = mapped_column(String(255))
    status: Mapped[AssemblyStatus] = mapped_column(default=AssemblyStatus.SCHEDULED)
    result_text: Mapped[str | None] = mapped_column(Text)

    group: Mapped[Group] = relationship()
