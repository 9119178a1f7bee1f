"""A seller's clients. A seller sees only the quotas that they sold."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, String, and_, bindparam, case, cast, distinct, func, or_, true

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Group, Quota
from cotalume.database.slips import Slip
from cotalume.database.users import User
from cotalume.domain.clock import get_today
from cotalume.domain.installments import UnpaidInstallment
from cotalume.domain.pagination import Page, PageRequest
from cotalume.domain.portfolio import (
    ClientEmailMissingError,
    ClientFilter,
    ClientNotFoundError,
    ClientQuota,
    ClientSort,
    ClientSummary,
)
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES, QuotaStatus
from cotalume.domain.slips import SlipSelection, SlipType, build_line_item
from cotalume.services.contracts import get_contract, list_contracts, lock_contract, select_approved_contracts
from cotalume.services.emails import queue_email
from cotalume.services.installments import select_overdue_installments
from cotalume.services.slip_documents import build_slip_email
from cotalume.services.slip_issuance import get_member_payer, get_or_add_slips
from cotalume.services.statement import Statement, build_quota_statements, build_statement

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


@dataclass(frozen=True)
class SlipDelivery:
    recipient: str
    slips: list[Slip]


def match_search_term(term: str) -> ColumnElement[bool]:
    """The collation makes the name match ignore case and accents."""
    conditions = [User.name.contains(term, autoescape=True), Group.code == term, cast(Quota.number, String) == term]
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


def list_clients(
    seller_id: UUID, search: str, client_filter: ClientFilter, sort: ClientSort, page_request: PageRequest
) -> ClientPage:
    today = get_today()
    matching_contracts = (
        select_approved_contracts().join(Contract.member).where(Contract.seller_id == seller_id, match_search(search))
    )

    count_columns = [func.count(distinct(case((match_filter(option, today), User.id)))) for option in ClientFilter]
    count_row = db.session.execute(matching_contracts.with_only_columns(*count_columns)).one()
    counts = dict(zip(ClientFilter, count_row, strict=True))

    sort_columns = {
        ClientSort.OVERDUE: func.max(case((match_filter(ClientFilter.OVERDUE, today), 1), else_=0)).desc(),
        ClientSort.NAME: User.name.asc(),
        ClientSort.NEWEST: func.max(Contract.created_at).desc(),
    }
    clients = db.session.execute(
        matching_contracts.with_only_columns(User.id, User.name)
        .where(match_filter(client_filter, today))
        .group_by(User.id, User.name)
        .order_by(sort_columns[sort], User.name, User.id)
        .limit(page_request.page_size)
        .offset(page_request.offset)
    ).all()

    quotas_by_client = fetch_client_quotas(seller_id, [client.id for client in clients], today)
    summaries = [ClientSummary(client.id, client.name, quotas_by_client[client.id]) for client in clients]
    return ClientPage(summaries, counts[client_filter], page_request, counts)


def get_client_statement(seller_id: UUID, client_id: UUID) -> ClientStatement:
    contracts = list_contracts(and_(Contract.seller_id == seller_id, Contract.member_id == client_id))
    if not contracts:
        raise ClientNotFoundError(client_id=client_id)
    today = get_today()
    statement = build_statement(build_quota_statements(contracts, today), today)
    return ClientStatement(contracts[0].approved_member, statement)


def get_registered_email(client: User) -> str:
    if client.email is None:
        raise ClientEmailMissingError(client_id=client.id)
    return client.email


def send_client_slip(seller_id: UUID, quota_id: UUID) -> SlipDelivery:
    contract = lock_contract(get_contract(quota_id, Contract.seller_id == seller_id))
    recipient = get_registered_email(contract.approved_member)
    slips = get_or_add_slips(contract, SlipSelection(SlipType.OPEN), get_member_payer(contract))
    queue_email(recipient, build_slip_email(contract, slips), recipient_cpf=contract.approved_member.cpf)
    db.session.commit()
    return SlipDelivery(recipient, slips)
