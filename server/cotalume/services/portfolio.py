"""A seller's clients. A seller sees only the quotas that they sold."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, String, and_, bindparam, case, cast, func, or_, select, true

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.database.users import User
from cotalume.domain.clock import get_today
from cotalume.domain.installments import UnpaidInstallment
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.portfolio import (
    ClientFilter,
    ClientNotFoundError,
    ClientQuota,
    ClientSort,
    ClientSummary,
)
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES, QuotaStatus
from cotalume.domain.slips import build_line_item
from cotalume.services.contracts import (
    list_contracts,
    match_approved_contracts,
    select_approved_contracts,
)
from cotalume.services.installments import select_overdue_installments
from cotalume.services.statement import Statement, build_statement, fetch_contract_statements

# Shorter numbers are quota numbers and group codes, and would match many CPFs by chance.
MIN_CPF_SEARCH_LENGTH = 5
QUOTA_LABEL_WORDS = {"grupo", "cota", "group", "quota"}


@dataclass(frozen=True)
class ClientPage(Page[ClientSummary]):
    counts: dict[ClientFilter, int]


@dataclass(frozen=True)
class ClientStatement:
    client: User
    statement: Statement


def match_search_term(term: str) -> ColumnElement[bool]:
    """The collation makes the name match ignore case and accents."""
    # A subquery runs once, so a search by name reads only the quotas of the clients that it finds.
    group_quota_ids = select(Quota.id).join(Quota.group).where(Group.code == term).correlate(None)
    conditions = [User.name.contains(term, autoescape=True), Contract.quota_id.in_(group_quota_ids)]
    if term.isdecimal():
        conditions.append(cast(Quota.number, String) == term)
    digits = re.sub(r"[.-]", "", term)
    if digits.isdecimal() and len(term) >= MIN_CPF_SEARCH_LENGTH:
        conditions.append(User.cpf.contains(digits))
    return or_(*conditions)


def match_search(search: str) -> ColumnElement[bool]:
    terms = [term for term in re.findall(r"[^\s/,·]+", search) if term.lower() not in QUOTA_LABEL_WORDS]
    # "Cota" alone is a surname, not a label.
    return and_(true(), *(match_search_term(term) for term in terms or search.split()))


def match_filter(client_filter: ClientFilter, today: date) -> ColumnElement[bool]:
    match client_filter:
        case ClientFilter.ALL:
            return true()
        case ClientFilter.OVERDUE:
            return and_(Quota.status.in_(PAYABLE_QUOTA_STATUSES), Contract.oldest_unpaid_due_date < today)
        case ClientFilter.CONTEMPLATED:
            return Quota.contemplated_at.is_not(None)


@cache
def select_client_quotas() -> Select[UUID | None, UUID, str, int, QuotaStatus, list[UnpaidInstallment]]:
    overdue_installments = select_overdue_installments().scalar_subquery()
    return (
        select_approved_contracts()
        .with_only_columns(Contract.member_id, Quota.id, Group.code, Quota.number, Quota.status, overdue_installments)
        .where(Contract.seller_id == bindparam("seller_id"), Contract.member_id.in_(bindparam("client_ids")))
    )


def fetch_client_quotas(seller_id: UUID, client_ids: list[UUID], today: date) -> dict[UUID | None, list[ClientQuota]]:
    rows = db.session.execute(
        select_client_quotas(), {"seller_id": seller_id, "client_ids": client_ids, "today": today}
    )
    quotas_by_client: dict[UUID | None, list[ClientQuota]] = defaultdict(list)
    for client_id, quota_id, group_code, number, status, overdue_installments in rows:
        overdue_total_cents = sum(build_line_item(item, today).total_cents for item in overdue_installments)
        quotas_by_client[client_id].append(ClientQuota(quota_id, group_code, number, status, overdue_total_cents))
    return quotas_by_client


def select_matching_clients(seller_id: UUID, search: str, today: date) -> CTE:
    """Select one row per client, with a column named after each filter: 1 if the client passes it, or NULL."""
    flags = [func.max(case((match_filter(option, today), 1))).label(option) for option in ClientFilter]
    query = (
        select(Contract.member_id, func.max(Contract.created_at).label("latest_contract_at"), *flags)
        .join(Contract.quota)
        .where(Contract.seller_id == seller_id, match_approved_contracts())
        .group_by(Contract.member_id)
    )
    if search:
        query = query.join(Contract.member).where(match_search(search))
    return query.cte("clients")


def list_clients(
    seller_id: UUID, search: str, client_filter: ClientFilter, sort: ClientSort, page_request: PageRequest
) -> ClientPage:
    today = get_today()
    clients = select_matching_clients(seller_id, search, today)
    sort_keys = {
        ClientSort.OVERDUE: clients.c[ClientFilter.OVERDUE],
        ClientSort.NAME: clients.c[ClientFilter.ALL],
        ClientSort.NEWEST: clients.c.latest_contract_at,
    }
    page = (
        select(User.id, User.name, sort_keys[sort].label("sort_key"))
        .join_from(clients, User, User.id == clients.c.member_id)
        .where(clients.c[client_filter].is_not(None))
        .order_by(sort_keys[sort].desc(), User.name, User.id)
        .limit(page_request.page_size)
        .offset(page_request.offset)
        .subquery()
    )
    totals = select(*(func.count(clients.c[option]).label(option) for option in ClientFilter)).subquery()
    # One statement reads the portfolio once for the counts and the page. An empty page gives one row without an id.
    rows = db.session.execute(
        select(totals, page.c.id, page.c.name)
        .outerjoin_from(totals, page, true())
        .order_by(page.c.sort_key.desc(), page.c.name, page.c.id)
    ).all()

    counts = {option: getattr(rows[0], option) for option in ClientFilter}
    names_by_id = {row.id: row.name for row in rows if row.id is not None}
    quotas_by_client = fetch_client_quotas(seller_id, list(names_by_id), today)
    summaries = [ClientSummary(client_id, name, quotas_by_client[client_id]) for client_id, name in names_by_id.items()]
    return ClientPage(summaries, counts[client_filter], page_request, counts)


def get_client_statement(seller_id: UUID, client_id: UUID) -> ClientStatement:
    contracts = list_contracts(and_(Contract.seller_id == seller_id, Contract.member_id == client_id))
    if not contracts:
        raise ClientNotFoundError(client_id=client_id)
    today = get_today()
    statement = build_statement(fetch_contract_statements(contracts, today), today)
    return ClientStatement(contracts[0].approved_member, statement)
