"""A group's assemblies."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, String, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.clock import bind_current_time
from cotalume.database.columns import JsonSnapshot
from cotalume.database.quotas import Group
from cotalume.domain.assemblies import MAX_LOCATION_LENGTH, AssemblyStatus, Award, format_result, parse_online_url
from cotalume.domain.clock import get_current_time


class Assembly(Entity):
    __tablename__ = "assemblies"
    __table_args__ = (UniqueConstraint("group_id", "date"),)

    group_id: Mapped[UUID] = mapped_column(ForeignKey("quota_groups.id"))
    date: Mapped[datetime]
    bid_cutoff: Mapped[datetime]
    location: Mapped[str] = mapped_column(String(MAX_LOCATION_LENGTH))
    status: Mapped[AssemblyStatus] = mapped_column(default=AssemblyStatus.SCHEDULED)
    awards: Mapped[list[Award]] = mapped_column(JsonSnapshot(list[Award]), default=list)

    group: Mapped[Group] = relationship()

    @property
    def group_code(self) -> str:
        return self.group.code

    @property
    def online_url(self) -> str | None:
        return parse_online_url(self.location)

    @property
    def result_text(self) -> str | None:
        return format_result(self.awards) if self.status == AssemblyStatus.HELD else None


def match_upcoming_assemblies() -> ColumnElement[bool]:
    return and_(Assembly.status == AssemblyStatus.SCHEDULED, Assembly.date >= bind_current_time())


def match_assemblies_awaiting_result() -> ColumnElement[bool]:
    return and_(Assembly.status == AssemblyStatus.SCHEDULED, Assembly.date < get_current_time())
