"""Finding and locking groups and quotas."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.quotas import Group, Quota
from cotalume.domain.batches import split_into_batches
from cotalume.domain.quotas import GroupNotFoundError, QuotaNotFoundError

LOCK_BATCH_SIZE = 1000


def get_group(group_id: UUID) -> Group:
    group = db.session.get(Group, group_id)
    if group is None:
        raise GroupNotFoundError(group=group_id)
    return group


def get_group_by_code(group_code: str) -> Group:
    group = db.session.scalar(select(Group).where(Group.code == group_code))
    if group is None:
        raise GroupNotFoundError(group=group_code)
    return group


def get_quota_by_number(group_code: str, number: int) -> Quota:
    group = get_group_by_code(group_code)
    quota = db.session.scalar(select(Quota).where(Quota.group_id == group.id, Quota.number == number))
    if quota is None:
        raise QuotaNotFoundError(quota=f"{group_code}/{number}")
    return quota


def lock_group(group: Group) -> Group:
    """Lock and reload the group. A transaction takes this lock before those of quotas and assemblies."""
    db.session.refresh(group, with_for_update=True)
    return group


def lock_quotas(quota_ids: Collection[UUID]) -> list[Quota]:
    """Lock and reload the quotas. Every writer locks in id order, which prevents deadlocks."""
    query = select(Quota).where(Quota.id.in_(quota_ids)).order_by(Quota.id).with_for_update()
    return list(db.session.scalars(query.execution_options(populate_existing=True)))


def lock_quotas_in_batches(quota_ids: Iterable[UUID]) -> None:
    """Lock the quotas of a whole file, in id order, without keeping them in memory."""
    for batch in split_into_batches(sorted(quota_ids), LOCK_BATCH_SIZE):
        lock_quotas(batch)
