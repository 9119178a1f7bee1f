"""A seller's clients. A seller sees only the quotas that they sold."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache, lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, FromClause, Select, and_, bindparam, case, func, or_, select, true

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.packed_rows import pack_row
from cotalume.database.quotas import Group, Quota
from cotalume.database.users import User
from cotalume.domain.clock import get_today
from cotalume.domain.installments import UnpaidInstallment
from cotalume.domain.pagination import Page, PageRequest, build_page
from cotalume.domain.portfolio import ClientFilter, ClientNotFoundError, ClientQuota, ClientSort, ClientSummary
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.slips import build_line_item
from cotalume.services.contracts import list_contracts, match_approved_contracts, select_approved_contracts
from cotalume.services.installments import select_overdue_installments
from cotalume.services.statement import Statement, build_statement, fetch_contract_statements

# Shorter numbers are quota numbers and group codes, and would match many CPFs by chance.
MIN_CPF_SEARCH_LENGTH = 5
QUOTA_LABEL_WORDS = {"grupo", "cota", "group", "quota"}


class ClientQuotaRow(NamedTuple):
    client_id: UUID
    quota_id: UUID
    group_code: str
    number: int
    status: QuotaStatus


@dataclass(frozen=True)
class ClientPage(Page[ClientSummary]):
    counts: dict[ClientFilter, int]


@dataclass(frozen=True)
class ClientStatement:
    client: User
    statement: Statement


def match_quotas(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """The subquery runs once, where a join would look up the quota of each contract."""
    return Contract.quota_id.in_(select(Quota.id).join(Quota.group).where(condition))


def match_search_term(term: str) -> ColumnElement[bool]:
    """The collation makes the name match ignore case and accents."""
    conditions = [Contract.member_name.contains(term, autoescape=True), match_quotas(Group.code == term)]
    if term.isdecimal():
        conditions.append(match_quotas(Quota.number == int(term)))
    digits = re.sub(r"[.-]", "", term)
    if digits.isdecimal() and len(term) >= MIN_CPF_SEARCH_LENGTH:
        conditions.append(Contract.member_cpf.contains(digits))
    return or_(*conditions)


def match_search(search: str) -> ColumnElement[bool]:
    terms = [term for term in re.findall(r"[^\s/,·]+", search) if term.lower() not in QUOTA_LABEL_WORDS]
    # "Cota" alone is a surname, not a label.
    return and_(true(), *(match_search_term(term) for term in terms or search.split()))


def match_filter(client_filter: ClientFilter) -> ColumnElement[bool]:
    match client_filter:
        case ClientFilter.ALL:
            return true()
        case ClientFilter.OVERDUE:
            return Contract.oldest_unpaid_due_date < bindparam("today")
        case ClientFilter.CONTEMPLATED:
            return Contract.contemplated_at.is_not(None)


def select_matching_clients(search: str, sort: ClientSort) -> CTE:
    """Select one row per client, with a column named after each filter: 1 if the client passes it, or NULL."""
    columns = [func.max(case((match_filter(option), 1))).label(option) for option in ClientFilter]
    if sort == ClientSort.NEWEST:
        columns.append(func.max(Contract.created_at).label("latest_contract_at"))
    return (
        select(Contract.member_id.label("id"), Contract.member_name.label("name"), *columns)
        .where(Contract.seller_id == bindparam("seller_id"), match_approved_contracts(), match_search(search))
        .group_by(Contract.member_name, Contract.member_id)
        .cte("clients")
    )


def list_sort_keys(clients: FromClause, sort: ClientSort) -> list[ColumnElement[Any]]:
    match sort:
        case ClientSort.OVERDUE:
            return [clients.c[ClientFilter.OVERDUE].desc(), clients.c.name, clients.c.id]
        case ClientSort.NAME:
            return [clients.c.name, clients.c.id]
        case ClientSort.NEWEST:
            return [clients.c.latest_contract_at.desc(), clients.c.id]


@lru_cache(maxsize=32)
def select_client_page(search: str, client_filter: ClientFilter, sort: ClientSort) -> Select[Any]:
    """One statement reads the portfolio once for the counts and the page. An empty page gives one row without an id."""
    clients = select_matching_clients(search, sort)
    page = (
        select(clients)
        .where(clients.c[client_filter].is_not(None))
        .order_by(*list_sort_keys(clients, sort))
        .limit(bindparam("limit"))
        .offset(bindparam("offset"))
        .subquery()
    )
    totals = select(*(func.count(clients.c[option]).label(option) for option in ClientFilter)).subquery()
    return (
        select(totals, page.c.id, page.c.name)
        .outerjoin_from(totals, page, true())
        .order_by(*list_sort_keys(page, sort))
    )


@cache
def select_client_quotas() -> Select[ClientQuotaRow, list[UnpaidInstallment] | None]:
    columns = (func.hex(Contract.member_id), func.hex(Quota.id), Group.code, Quota.number, Quota.status)
    # CASE skips the subquery for a contract that is up to date.
    overdue_installments = case((match_filter(ClientFilter.OVERDUE), select_overdue_installments().scalar_subquery()))
    return (
        select_approved_contracts()
        .with_only_columns(pack_row(ClientQuotaRow, *columns), overdue_installments)
        .where(Contract.seller_id == bindparam("seller_id"), Contract.member_id.in_(bindparam("client_ids")))
    )


def fetch_client_quotas(seller_id: UUID, client_ids: list[UUID], today: date) -> dict[UUID, list[ClientQuota]]:
    rows = db.session.execute(
        select_client_quotas(), {"seller_id": seller_id, "client_ids": client_ids, "today": today}
    )
    quotas_by_client: dict[UUID, list[ClientQuota]] = defaultdict(list)
    for (client_id, quota_id, group_code, number, status), overdue_installments in rows:
        overdue_total_cents = sum(build_line_item(item, today).total_cents for item in overdue_installments or [])
        quotas_by_client[client_id].append(ClientQuota(quota_id, group_code, number, status, overdue_total_cents))
    return quotas_by_client


def list_clients(
    seller_id: UUID, search: str, client_filter: ClientFilter, sort: ClientSort, page_request: PageRequest
) -> ClientPage:
    today = get_today()
    parameters = {"seller_id": seller_id, "today": today, "limit": page_request.limit, "offset": page_request.offset}
    rows = db.session.execute(select_client_page(search, client_filter, sort), parameters).all()

    page = build_page([row for row in rows if row.id is not None], page_request)
    quotas_by_client = fetch_client_quotas(seller_id, [row.id for row in page.items], today)
    summaries = [ClientSummary(row.id, row.name, quotas_by_client[row.id]) for row in page.items]
    return ClientPage(summaries, page.next_page, counts={option: getattr(rows[0], option) for option in ClientFilter})


def get_client_statement(seller_id: UUID, client_id: UUID) -> ClientStatement:
    contracts = list_contracts(and_(Contract.seller_id == seller_id, Contract.member_id == client_id))
    if not contracts:
        raise ClientNotFoundError(client_id=client_id)
    today = get_today()
    statement = build_statement(fetch_contract_statements(contracts, today), today)
    return ClientStatement(contracts[0].approved_member, statement)
