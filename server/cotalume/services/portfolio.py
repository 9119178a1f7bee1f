"""A seller's clients. A seller sees only the quotas that they sold."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, case, func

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
from cotalume.services.contracts import list_contracts, select_approved_contracts
from cotalume.services.installments import select_overdue_installments
from cotalume.services.portfolio_pages import match_filter, select_client_page
from cotalume.services.statement import Statement, build_statement, fetch_contract_statements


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
    offset, limit = page_request.offset, page_request.limit
    parameters = {"seller_id": seller_id, "today": today, "offset": offset, "limit": limit, "page_end": offset + limit}
    rows = db.session.execute(select_client_page(search, client_filter, sort), parameters).all()

    page = build_page([row for row in rows if row.client_id is not None], page_request)
    quotas_by_client = fetch_client_quotas(seller_id, [row.client_id for row in page.items], today)
    summaries = [ClientSummary(row.client_id, row.name, quotas_by_client[row.client_id]) for row in page.items]
    return ClientPage(summaries, page.next_page, counts={option: getattr(rows[0], option) for option in ClientFilter})


def get_client_statement(seller_id: UUID, client_id: UUID) -> ClientStatement:
    contracts = list_contracts(and_(Contract.seller_id == seller_id, Contract.member_id == client_id))
    if not contracts:
        raise ClientNotFoundError(client_id=client_id)
    today = get_today()
    statement = build_statement(fetch_contract_statements(contracts, today), today)
    return ClientStatement(contracts[0].approved_member, statement)
