"""Bulk inserts for a batch of imported rows, inside a transaction that holds their quotas' locks."""

from collections.abc import Sequence

from sqlalchemy import case, insert, select, update
from sqlalchemy.orm import selectinload
from uuid_utils.compat import uuid7

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.database.quotas import Quota
from cotalume.database.users import Address, User
from cotalume.domain.clock import get_today
from cotalume.domain.portfolio_import import get_imported_status
from cotalume.domain.portfolio_rows import PortfolioRow
from cotalume.services.contracts import build_installment_values
from cotalume.services.events import CONTRACT_TOPICS, publish_invalidation
from cotalume.services.portfolio_matching import Holding


def add_members(rows: Sequence[PortfolioRow]) -> dict[str, User]:
    """Return the user of each CPF. An existing account takes from the file only the data that it lacks."""
    query = select(User).where(User.cpf.in_({row.cpf for row in rows})).options(selectinload(User.address))
    users = db.session.scalars(query.with_for_update().execution_options(populate_existing=True))
    users_by_cpf = {user.cpf: user for user in users}
    for row in rows:
        user = users_by_cpf[row.cpf] = users_by_cpf.get(row.cpf) or User(id=uuid7(), cpf=row.cpf, name=row.name)
        user.is_member = True
        if user.email is None:
            user.set_contact(row.email, row.phone)
        if user.address is None:
            user.address = Address(value=row.address)
    db.session.add_all(users_by_cpf.values())
    db.session.flush()
    return users_by_cpf


def update_quotas(holdings: Sequence[Holding]) -> None:
    """CASE updates the whole batch in one statement; the driver would send one per row."""
    statuses = [
        (Quota.id == holding.quota_id, get_imported_status(holding.row, holding.group.term_months).value)
        for holding in holdings
    ]
    db.session.connection().execute(
        update(Quota)
        .where(Quota.id.in_([holding.quota_id for holding in holdings]))
        .values(status=case(*statuses), reservation_id=None)
    )


def add_contracts(holdings: Sequence[Holding], members_by_cpf: dict[str, User]) -> None:
    """The file has no payment dates, so a paid installment takes its due date, or today if that is earlier."""
    today = get_today()
    contract_values = []
    installment_values = []
    for holding in holdings:
        row, contract_id = holding.row, uuid7()
        member = members_by_cpf[row.cpf]
        schedule = build_installment_values(contract_id, holding.group, row.first_due_date)
        paid, unpaid = schedule[: row.paid_count], schedule[row.paid_count :]
        installment_values += [{**values, "paid_at": min(values["due_date"], today)} for values in paid]
        installment_values += [{**values, "paid_at": None} for values in unpaid]
        contract_values.append(
            {
                "id": contract_id,
                "quota_id": holding.quota_id,
                "member_id": member.id,
                "member_name": member.name,
                "member_cpf": member.cpf,
                "seller_id": holding.seller_id,
                "contemplated_at": row.contemplated_at,
                "oldest_unpaid_due_date": unpaid[0]["due_date"] if unpaid else None,
            }
        )
    connection = db.session.connection()
    connection.execute(insert(Contract), contract_values)
    connection.execute(insert(Installment), installment_values)


def add_holdings(holdings: Sequence[Holding]) -> None:
    members_by_cpf = add_members([holding.row for holding in holdings])
    update_quotas(holdings)
    add_contracts(holdings, members_by_cpf)
    member_ids = [member.id for member in members_by_cpf.values()]
    seller_ids = [holding.seller_id for holding in holdings if holding.seller_id]
    publish_invalidation([*member_ids, *seller_ids], CONTRACT_TOPICS)
