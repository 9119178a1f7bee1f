"""The statement that searches, counts, sorts and pages a seller's clients, from ix_contracts_portfolio alone."""

import re
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    and_,
    bindparam,
    case,
    distinct,
    func,
    or_,
    select,
    true,
    union_all,
)

from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.domain.portfolio import ClientFilter, ClientSort
from cotalume.services.contracts import match_approved_contracts

# Shorter numbers are quota numbers and group codes, and would match many CPFs by chance.
MIN_CPF_SEARCH_LENGTH = 5
QUOTA_LABEL_WORDS = {"grupo", "cota", "group", "quota"}


def match_seller_contracts() -> ColumnElement[bool]:
    return and_(Contract.seller_id == bindparam("seller_id"), match_approved_contracts())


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


def select_clients(search: str, sort: ClientSort) -> Select[*tuple[Any, ...]]:
    """Select one row per client, with a column named after each filter: 1 if the client passes it, or NULL."""
    columns = [func.max(case((match_filter(option), 1))).label(option) for option in ClientFilter]
    if sort == ClientSort.NEWEST:
        columns.append(func.max(Contract.created_at).label("latest_contract_at"))
    return (
        select(Contract.member_id.label("client_id"), Contract.member_name.label("name"), *columns)
        .where(match_seller_contracts(), match_search(search))
        .group_by(Contract.member_name, Contract.member_id)
    )


def select_all_clients(search: str, sort: ClientSort) -> tuple[FromClause, FromClause]:
    """Return the clients and their counts, from one scan."""
    clients = select_clients(search, sort).cte("clients")
    return clients, select(*(func.count(clients.c[option]).label(option) for option in ClientFilter)).subquery()


def select_first_clients(client_filter: ClientFilter, sort: ClientSort) -> tuple[FromClause, FromClause]:
    """Return enough clients for the page, and the counts of all. The index is in name order, so this stops early."""
    clients = select_clients("", sort)
    flags = clients.selected_columns
    clients = (
        clients.having(flags[client_filter].is_not(None))
        .order_by(Contract.member_name, Contract.member_id)
        .limit(bindparam("page_end"))
    )
    is_overdue = flags[ClientFilter.OVERDUE].is_not(None)
    rows = union_all(clients.having(is_overdue), clients.having(~is_overdue)) if sort == ClientSort.OVERDUE else clients
    counts = [
        func.count(distinct(case((match_filter(option), Contract.member_id)))).label(option) for option in ClientFilter
    ]
    return rows.subquery(), select(*counts).where(match_seller_contracts()).subquery()


def list_sort_keys(clients: FromClause, sort: ClientSort) -> list[ColumnElement[Any]]:
    match sort:
        case ClientSort.OVERDUE:
            return [clients.c[ClientFilter.OVERDUE].desc(), clients.c.name, clients.c.client_id]
        case ClientSort.NAME:
            return [clients.c.name, clients.c.client_id]
        case ClientSort.NEWEST:
            return [clients.c.latest_contract_at.desc(), clients.c.client_id]


@lru_cache(maxsize=32)
def select_client_page(search: str, client_filter: ClientFilter, sort: ClientSort) -> Select[*tuple[Any, ...]]:
    """Each row has the counts, client_id and name. An empty page gives one row without a client_id.

    The bound parameters are seller_id, today, offset, limit and page_end, which is offset + limit.
    """
    if search or sort == ClientSort.NEWEST:
        clients, counts = select_all_clients(search, sort)
    else:
        clients, counts = select_first_clients(client_filter, sort)
    page = (
        select(clients)
        .where(clients.c[client_filter].is_not(None))
        .order_by(*list_sort_keys(clients, sort))
        .limit(bindparam("limit"))
        .offset(bindparam("offset"))
        .subquery()
    )
    return (
        select(counts, page.c.client_id, page.c.name)
        .outerjoin_from(counts, page, true())
        .order_by(*list_sort_keys(page, sort))
    )
