"""Remittances sent to the bank, and each slip's registration there."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from cotalume.database.base import Base
from cotalume.database.columns import JsonSnapshot
from cotalume.domain.clock import get_current_time
from cotalume.domain.remittances import RegistrationStatus
from cotalume.domain.slips import Beneficiary


class Remittance(Base):
    """Its file is rebuilt from this row and its slips, none of whose exported values ever changes."""

    __tablename__ = "remittances"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    beneficiary: Mapped[Beneficiary] = mapped_column(JsonSnapshot(Beneficiary))
    registration_count: Mapped[int] = mapped_column(default=0)
    write_off_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def filename(self) -> str:
        return f"remessa-{self.number:06d}.rem"


class SlipRegistration(Base):
    """remittance_number is empty if the bank reported the slip first, as it can after a backup is restored."""

    __tablename__ = "slip_registrations"
    __table_args__ = (Index(None, "status", "write_off_remittance_number"),)

    slip_id: Mapped[UUID] = mapped_column(ForeignKey("slips.id"), primary_key=True)
    status: Mapped[RegistrationStatus] = mapped_column(default=RegistrationStatus.SENT)
    remittance_number: Mapped[int | None] = mapped_column(ForeignKey("remittances.number"))
    write_off_remittance_number: Mapped[int | None] = mapped_column(ForeignKey("remittances.number"))
