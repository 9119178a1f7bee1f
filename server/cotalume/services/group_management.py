"""The back office creates groups with their quotas and changes their status."""

from dataclasses import dataclass

from sqlalchemy import func, insert, select

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.domain.business_codes import normalize_code
from cotalume.domain.events import Topic
from cotalume.domain.quotas import DuplicateGroupError, GroupStatus
from cotalume.domain.slip_barcode import MAX_SLIP_AMOUNT_CENTS
from cotalume.domain.slips import SlipAmountTooLargeError
from cotalume.services.events import publish_invalidation
from cotalume.services.quotas import get_group_by_code
from cotalume.services.sellers import list_sellers


@dataclass(frozen=True)
class GroupOccupancy:
    group: Group
    quota_count: int
    sold_count: int


def fetch_groups_by_code() -> dict[str, Group]:
    return {normalize_code(group.code): group for group in db.session.scalars(select(Group))}


def publish_group_change() -> None:
    publish_invalidation((seller.id for seller in list_sellers()), [Topic.RESERVATIONS])


def create_group(group: Group, quota_count: int) -> None:
    """Insert group with available quotas numbered from 1 to quota_count."""
    if duplicate := fetch_groups_by_code().get(normalize_code(group.code)):
        raise DuplicateGroupError(group=duplicate.code)
    # One slip must be able to carry the outstanding balance.
    if group.plan.total.amount_cents > MAX_SLIP_AMOUNT_CENTS:
        raise SlipAmountTooLargeError(amount=group.plan.total.amount_cents, max_amount=MAX_SLIP_AMOUNT_CENTS)

    db.session.add(group)
    db.session.flush()
    quota_values = [{"group_id": group.id, "number": number} for number in range(1, quota_count + 1)]
    db.session.execute(insert(Quota), quota_values)
    publish_group_change()
    db.session.commit()


def list_group_occupancy() -> list[GroupOccupancy]:
    rows = db.session.execute(
        select(Quota.group_id, func.count(), func.count(Contract.id))
        .outerjoin(Contract, (Contract.quota_id == Quota.id) & Contract.voided_at.is_(None))
        .group_by(Quota.group_id)
    )
    counts_by_group = {group_id: (quota_count, sold_count) for group_id, quota_count, sold_count in rows}
    groups = db.session.scalars(select(Group).order_by(Group.code))
    return [GroupOccupancy(group, *counts_by_group.get(group.id, (0, 0))) for group in groups]


def set_group_status(group_code: str, status: GroupStatus) -> Group:
    group = get_group_by_code(group_code)
    group.status = status
    publish_group_change()
    db.session.commit()
    return group
