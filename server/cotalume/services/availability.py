"""The groups and quotas that a seller can reserve."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select

from cotalume.database.base import db
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import match_available_quotas, match_quotas_of_stale_reservations
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.reservations import OPEN_GROUP_STATUSES, GroupFilter, GroupNotOpenError
from cotalume.services.pagination import fetch_page
from cotalume.services.quotas import get_group


@dataclass(frozen=True)
class GroupAvailability:
    group: Group
    available_count: int


def select_open_groups(group_filter: GroupFilter) -> Select[Group]:
    # Each EXISTS is one index lookup; a single one with OR inside would read every quota of a full group.
    has_quota = exists().where(Quota.group_id == Group.id)
    has_available_quota = or_(
        has_quota.where(Quota.status == QuotaStatus.AVAILABLE), has_quota.where(match_quotas_of_stale_reservations())
    )
    query = select(Group).where(Group.status.in_(OPEN_GROUP_STATUSES), has_available_quota)
    if group_filter.min_credit_value_cents is not None:
        query = query.where(Group.credit_value_cents >= group_filter.min_credit_value_cents)
    if group_filter.max_credit_value_cents is not None:
        query = query.where(Group.credit_value_cents <= group_filter.max_credit_value_cents)
    if group_filter.min_term_months is not None:
        query = query.where(Group.term_months >= group_filter.min_term_months)
    if group_filter.max_term_months is not None:
        query = query.where(Group.term_months <= group_filter.max_term_months)
    return query.order_by(Group.credit_value_cents, Group.term_months, Group.code)


def list_open_groups(group_filter: GroupFilter, page_request: PageRequest) -> Page[GroupAvailability]:
    page = fetch_page(select_open_groups(group_filter), page_request)
    rows = db.session.execute(
        select(Quota.group_id, func.count().label("available_count"))
        .where(Quota.group_id.in_([group.id for group in page.items]), match_available_quotas())
        .group_by(Quota.group_id)
    )
    counts_by_group = {row.group_id: row.available_count for row in rows}
    items = [GroupAvailability(group, counts_by_group.get(group.id, 0)) for group in page.items]
    return Page(items, page.total_count, page_request)


def validate_group_is_open(group: Group) -> None:
    if group.status not in OPEN_GROUP_STATUSES:
        raise GroupNotOpenError(group=group.code, status=group.status)


def select_available_quotas(group: Group) -> Select[Quota]:
    return select(Quota).where(Quota.group_id == group.id, match_available_quotas()).order_by(Quota.number)


def list_available_quotas(group_id: UUID, page_request: PageRequest) -> Page[Quota]:
    group = get_group(group_id)
    validate_group_is_open(group)
    return fetch_page(select_available_quotas(group), page_request)
