"""When reminders fire. A reminder is current from its fire_at until its expires_at."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from cotalume.domain.clock import BUSINESS_TIME_ZONE, get_day_start

DUE_LEAD_TIME = timedelta(days=3)
DUE_FIRE_TIME = time(9)
ASSEMBLY_LEAD_TIME = timedelta(days=2)
# The app schedules reminders only while it is open, so each sync covers this much of an absence.
SCHEDULING_PERIOD = timedelta(days=183)


class ReminderKind(StrEnum):
    ASSEMBLY = auto()
    DUE = auto()


@dataclass(frozen=True)
class DueReminder:
    kind: ClassVar = ReminderKind.DUE

    contract_id: UUID
    quota_id: UUID
    group_code: str
    quota_number: int
    installment_id: UUID
    seq: int
    due_date: date
    amount_cents: int
    is_direct_debit_active: bool

    @property
    def id(self) -> str:
        return f"{self.kind}:{self.installment_id}"

    @property
    def fire_at(self) -> datetime:
        return datetime.combine(self.due_date - DUE_LEAD_TIME, DUE_FIRE_TIME, BUSINESS_TIME_ZONE)

    @property
    def expires_at(self) -> datetime:
        return get_day_start(self.due_date + timedelta(days=1))


@dataclass(frozen=True)
class AssemblyReminder:
    kind: ClassVar = ReminderKind.ASSEMBLY

    contract_id: UUID
    assembly_id: UUID
    group_code: str
    date: datetime
    bid_cutoff: datetime
    location: str

    @property
    def id(self) -> str:
        return f"{self.kind}:{self.assembly_id}"

    @property
    def fire_at(self) -> datetime:
        return self.bid_cutoff - ASSEMBLY_LEAD_TIME

    @property
    def expires_at(self) -> datetime:
        return self.bid_cutoff
