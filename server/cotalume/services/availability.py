"""The groups and quotas that a seller can reserve."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select

from cotalume.database.base import db
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import list_availability_conditions, match_available_quotas
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.reservations import OPEN_GROUP_STATUSES, GroupFilter, GroupNotOpenError
from cotalume.services.pagination import fetch_page
from cotalume.services.quotas import get_group


@dataclass(frozen=True)
class GroupAvailability:
    group: Group
    available_count: int


def select_open_groups(group_filter: GroupFilter) -> Select[Group]:
    has_available_quota = or_(
        *(exists().where(Quota.group_id == Group.id, condition) for condition in list_availability_conditions())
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


def count_available_quotas(groups: list[Group]) -> dict[UUID, int]:
    unreserved_count, stale_count = (
        select(func.count()).where(Quota.group_id == Group.id, condition).scalar_subquery()
        for condition in list_availability_conditions()
    )
    query = select(Group.id, unreserved_count + stale_count).where(Group.id.in_([group.id for group in groups]))
    return dict(db.session.execute(query).all())


def list_open_groups(group_filter: GroupFilter, page_request: PageRequest) -> Page[GroupAvailability]:
    page = fetch_page(select_open_groups(group_filter), page_request)
    counts_by_group = count_available_quotas(page.items)
    return Page([GroupAvailability(group, counts_by_group[group.id]) for group in page.items], page.next_page)


def validate_group_is_open(group: Group) -> None:
    if group.status not in OPEN_GROUP_STATUSES:
        raise GroupNotOpenError(group=group.code, status=group.status)


def select_available_quotas(group: Group) -> Select[Quota]:
    return select(Quota).where(Quota.group_id == group.id, match_available_quotas()).order_by(Quota.number)


def list_available_quotas(group_id: UUID, page_request: PageRequest) -> Page[Quota]:
    group = get_group(group_id)
    validate_group_is_open(group)
    return fetch_page(select_available_quotas(group), page_request)
