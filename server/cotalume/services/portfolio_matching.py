"""Matches the rows of a portfolio file to the groups, quotas, sellers and accounts in the database."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import false, func, or_, select

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import match_available_quotas
from cotalume.database.users import User
from cotalume.domain.business_codes import normalize_code
from cotalume.domain.formatting import convert_to_ascii
from cotalume.domain.portfolio_import import RowProblem, build_problem
from cotalume.domain.portfolio_rows import PortfolioRow
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.group_management import fetch_groups_by_code
from cotalume.services.sellers import fetch_sellers_by_code


@dataclass(frozen=True)
class Holding:
    """A valid row whose contract does not exist yet."""

    row: PortfolioRow
    group: Group
    quota_id: UUID
    seller_id: UUID | None


class QuotaState(NamedTuple):
    """The fields after is_available describe the quota's current contract."""

    id: UUID
    group_id: UUID
    number: int
    status: QuotaStatus
    is_available: bool
    member_cpf: str | None
    seller_id: UUID | None
    first_due_date: date | None
    paid_count: int


def fetch_quota_states(numbers_by_group: dict[UUID, list[int]]) -> dict[tuple[UUID, int], QuotaState]:
    conditions = [(Quota.group_id == id) & Quota.number.in_(numbers) for id, numbers in numbers_by_group.items()]
    is_own_installment = Installment.contract_id == Contract.id
    rows = db.session.execute(
        select(
            Quota.id,
            Quota.group_id,
            Quota.number,
            Quota.status,
            match_available_quotas(),
            User.cpf,
            Contract.seller_id,
            select(Installment.due_date).where(is_own_installment, Installment.seq == 1).scalar_subquery(),
            select(func.count(Installment.paid_at)).where(is_own_installment).scalar_subquery(),
        )
        .outerjoin(Contract, (Contract.quota_id == Quota.id) & Contract.voided_at.is_(None))
        .outerjoin(User, User.id == Contract.member_id)
        .where(or_(false(), *conditions))
    )
    return {(row.group_id, row.number): QuotaState(*row) for row in rows}


def fetch_names_by_cpf(rows: Sequence[PortfolioRow]) -> dict[str, str]:
    users = db.session.execute(select(User.cpf, User.name).where(User.cpf.in_({row.cpf for row in rows})))
    return {user.cpf: user.name for user in users}


def find_plan_problems(row: PortfolioRow, group: Group) -> Iterator[RowProblem]:
    if row.paid_count > group.term_months:
        yield build_problem(row, "paid_count", f"paid_count={row.paid_count} exceeds term_months={group.term_months}")
    expected_cents = group.plan.installment.amount_cents
    if row.installment_cents not in (None, expected_cents):
        message = f"amount_cents={row.installment_cents} differs from the group's installment_cents={expected_cents}"
        yield build_problem(row, "installment_cents", message)


def find_contract_problems(row: PortfolioRow, seller_id: UUID | None, state: QuotaState) -> Iterator[RowProblem]:
    """Payments since the first import raise the contract's paid count, so only a higher count is a difference."""
    is_different_by_field = {
        "seller_code": seller_id != state.seller_id,
        "first_due_date": row.first_due_date != state.first_due_date,
        "paid_count": row.paid_count > state.paid_count,
    }
    for field, is_different in is_different_by_field.items():
        if is_different:
            yield build_problem(row, field, "the value differs from the existing contract, which no import changes")


def normalize_name(name: str) -> str:
    return convert_to_ascii(name).lower()


def find_account_name_problems(rows: Sequence[PortfolioRow]) -> Iterator[RowProblem]:
    """A CPF on the wrong row would show the quota to another person."""
    names_by_cpf = fetch_names_by_cpf(rows)
    for row in rows:
        if row.cpf in names_by_cpf and normalize_name(row.name) != normalize_name(names_by_cpf[row.cpf]):
            yield build_problem(row, "name", f"the account with this cpf has name={names_by_cpf[row.cpf]!r}")


class RowMatcher:
    """Appends every mismatch to problems. A row that was imported before is neither a problem nor a holding."""

    def __init__(self, problems: list[RowProblem]) -> None:
        self.problems = problems
        self.groups_by_code = fetch_groups_by_code()
        self.sellers_by_code = fetch_sellers_by_code()

    def match_rows(self, rows: Sequence[PortfolioRow]) -> list[Holding]:
        self.problems.extend(find_account_name_problems(rows))
        groups = [self.find_group(row) for row in rows]
        numbers_by_group: dict[UUID, list[int]] = defaultdict(list)
        for row, group in zip(rows, groups, strict=True):
            if group is not None:
                numbers_by_group[group.id].append(row.quota_number)
        states = fetch_quota_states(numbers_by_group)

        holdings: list[Holding] = []
        for row, group in zip(rows, groups, strict=True):
            seller_id = self.find_seller_id(row)
            if group is None:
                continue
            self.problems.extend(find_plan_problems(row, group))
            state = states.get((group.id, row.quota_number))
            if state is None:
                self.add_problem(row, "quota_number", f"group={group.code} has no quota={row.quota_number}")
            elif state.is_available:
                holdings.append(Holding(row, group, state.id, seller_id))
            elif state.member_cpf == row.cpf:
                self.problems.extend(find_contract_problems(row, seller_id, state))
            else:
                self.add_problem(row, "quota_number", f"the quota is taken by another buyer, status={state.status}")
        return holdings

    def add_problem(self, row: PortfolioRow, field: str, message: str) -> None:
        self.problems.append(build_problem(row, field, message))

    def find_group(self, row: PortfolioRow) -> Group | None:
        group = self.groups_by_code.get(normalize_code(row.group_code))
        if group is None:
            self.add_problem(row, "group_code", f"group={row.group_code!r} was not found; run `groups create`")
        return group

    def find_seller_id(self, row: PortfolioRow) -> UUID | None:
        if row.seller_code is None:
            return None
        seller = self.sellers_by_code.get(normalize_code(row.seller_code))
        if seller is None:
            self.add_problem(row, "seller_code", f"seller_code={row.seller_code!r} was not found; run `sellers create`")
            return None
        return seller.id
