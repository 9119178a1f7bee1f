"""Scheduling and listing assemblies."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from cotalume.database.assemblies import Assembly
from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.domain.assemblies import (
    AssemblyAlreadyHeldError,
    AssemblyNotFoundError,
    AssemblyStatus,
    DuplicateAssemblyError,
    validate_schedule,
)
from cotalume.domain.clock import get_business_date, get_current_time, get_day_start
from cotalume.domain.events import Topic
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.contracts import select_approved_contracts
from cotalume.services.events import publish_invalidation
from cotalume.services.pagination import fetch_page
from cotalume.services.quotas import get_group_by_code, lock_group

ASSEMBLY_TOPICS = (Topic.ASSEMBLIES, Topic.BIDS, Topic.REMINDERS, Topic.STATEMENT)


def select_participating_contracts() -> Select[Contract]:
    return select_approved_contracts().where(Quota.status != QuotaStatus.CANCELLED)


def list_member_assemblies(member_id: UUID, page_request: PageRequest) -> Page[Assembly]:
    group_ids = select_participating_contracts().where(Contract.member_id == member_id).with_only_columns(Group.id)
    query = select(Assembly).where(Assembly.group_id.in_(group_ids)).options(joinedload(Assembly.group))
    return fetch_page(query.order_by(Assembly.date.desc(), Assembly.id), page_request)


def list_assemblies(group_code: str | None, *, includes_held: bool) -> Sequence[Assembly]:
    query = select(Assembly).options(joinedload(Assembly.group)).order_by(Assembly.date, Assembly.id)
    if group_code is not None:
        query = query.where(Assembly.group_id == get_group_by_code(group_code).id)
    if not includes_held:
        query = query.where(Assembly.status == AssemblyStatus.SCHEDULED)
    return db.session.scalars(query).all()


def find_assembly(group: Group, day: date) -> Assembly | None:
    return db.session.scalar(
        select(Assembly).where(
            Assembly.group_id == group.id,
            Assembly.date >= get_day_start(day),
            Assembly.date < get_day_start(day + timedelta(days=1)),
        )
    )


def get_assembly(group_code: str, day: date) -> Assembly:
    assembly = find_assembly(get_group_by_code(group_code), day)
    if assembly is None:
        raise AssemblyNotFoundError(group=group_code, day=day)
    return assembly


def lock_scheduled_assembly(assembly: Assembly) -> Assembly:
    db.session.refresh(assembly, with_for_update=True)
    if assembly.status == AssemblyStatus.HELD:
        raise AssemblyAlreadyHeldError(result=assembly.result_text)
    return assembly


def publish_assembly_change(group: Group) -> None:
    query = select_participating_contracts().where(Group.id == group.id).with_only_columns(Contract.member_id)
    publish_invalidation(filter(None, db.session.scalars(query)), ASSEMBLY_TOPICS)


def validate_unique_assembly_day(group: Group, day: date) -> None:
    """Commands name an assembly by its group and day, so a group has at most one a day."""
    if find_assembly(group, day) is not None:
        raise DuplicateAssemblyError(group=group.code, day=day)


def schedule_assembly(group_code: str, start_time: datetime, bid_cutoff: datetime, location: str) -> Assembly:
    group = lock_group(get_group_by_code(group_code))
    validate_schedule(start_time, bid_cutoff, get_current_time())
    validate_unique_assembly_day(group, get_business_date(start_time))

    assembly = Assembly(group=group, date=start_time, bid_cutoff=bid_cutoff, location=location)
    db.session.add(assembly)
    publish_assembly_change(group)
    db.session.commit()
    return assembly


def reschedule_assembly(
    group_code: str, day: date, start_time: datetime | None, bid_cutoff: datetime | None, location: str | None
) -> Assembly:
    """Change the values that are not None. Submitted bids stay with the assembly."""
    assembly = get_assembly(group_code, day)
    lock_group(assembly.group)
    lock_scheduled_assembly(assembly)
    start_time = start_time or assembly.date
    bid_cutoff = bid_cutoff or assembly.bid_cutoff
    validate_schedule(start_time, bid_cutoff, get_current_time())
    if (new_day := get_business_date(start_time)) != day:
        validate_unique_assembly_day(assembly.group, new_day)

    assembly.date = start_time
    assembly.bid_cutoff = bid_cutoff
    assembly.location = location or assembly.location
    publish_assembly_change(assembly.group)
    db.session.commit()
    return assembly
