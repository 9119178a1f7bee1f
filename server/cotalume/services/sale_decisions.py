"""The back office reviews, approves and rejects sales."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import joinedload, selectinload

from cotalume.database.base import db
from cotalume.database.sales import Sale
from cotalume.database.users import Address, User
from cotalume.domain.clock import get_current_time
from cotalume.domain.events import Topic
from cotalume.domain.quotas import QuotaStatus
from cotalume.domain.sales import ClientEmailMismatchError, SaleAlreadyDecidedError, SaleClient, SaleStatus
from cotalume.mail.sales import build_welcome_content
from cotalume.services.emails import cancel_unsent_email, queue_email
from cotalume.services.events import CONTRACT_TOPICS, publish_invalidation
from cotalume.services.payments import add_contract_ended_exceptions
from cotalume.services.sales import get_sale, lock_sale, select_sales
from cotalume.services.settlement import update_payoff_status
from cotalume.services.slip_issuance import cancel_contract_slips
from cotalume.services.users import find_user_by_cpf, lock_user

NEW_MEMBER_TOPICS = (*CONTRACT_TOPICS, Topic.ASSEMBLIES, Topic.PREFERENCES, Topic.USERS)


@dataclass(frozen=True)
class SaleApproval:
    sale: Sale
    member: User
    is_first_access: bool


def list_sales_by_status(status: SaleStatus) -> list[Sale]:
    query = select_sales().where(Sale.status == status).order_by(Sale.created_at)
    return list(db.session.scalars(query.options(joinedload(Sale.seller), selectinload(Sale.documents))))


def lock_submitted_sale(sale_id: UUID) -> Sale:
    sale = lock_sale(get_sale(sale_id))
    if sale.status != SaleStatus.SUBMITTED:
        raise SaleAlreadyDecidedError(sale_id=sale_id, status=sale.status)
    return sale


def record_decision(sale: Sale, status: SaleStatus) -> None:
    sale.status = status
    sale.decided_at = get_current_time()
    publish_invalidation([sale.seller_id], [Topic.SALES, Topic.PORTFOLIO, Topic.RESERVATIONS])


def add_member_profile(user: User, client: SaleClient) -> None:
    """An account takes from the sale only what it lacks: it may be new, erased, or a seller's without an address."""
    if user.email is None or user.address is None:
        user.address = Address(value=client.address)
    if user.email is None:
        user.set_contact(client.email, client.phone)
        user.marital_status = client.marital_status
    user.is_member = True
    db.session.add(user)
    db.session.flush()


def approve_sale(sale_id: UUID, *, allows_email_mismatch: bool = False) -> SaleApproval:
    sale = lock_submitted_sale(sale_id)
    client = sale.client
    account = find_user_by_cpf(client.cpf)
    member = lock_user(account.id) if account else User(cpf=client.cpf, name=client.name)
    if account is not None and member.email != client.email and not allows_email_mismatch:
        error = ClientEmailMismatchError(account_email=member.email, sale_email=client.email)
        # No lock may be held while the operator answers the confirmation.
        db.session.rollback()
        raise error

    is_first_access = member.email is None
    add_member_profile(member, client)
    for contract in sale.contracts:
        contract.member = member
        contract.quota.status = QuotaStatus.ACTIVE
        update_payoff_status(contract)
    record_decision(sale, SaleStatus.APPROVED)
    publish_invalidation([member.id], NEW_MEMBER_TOPICS)
    if is_first_access:
        content = build_welcome_content(member.name, sale.quotas_label, sale.total_credit_value_cents)
        queue_email(client.email, content, recipient_cpf=client.cpf)
    db.session.commit()
    return SaleApproval(sale, member, is_first_access)


def reject_sale(sale_id: UUID, reason: str) -> int:
    """Return the cents already paid, which become payment exceptions."""
    sale = lock_submitted_sale(sale_id)
    unapplied_cents = 0
    for contract in sale.contracts:
        contract.voided_at = get_current_time()
        contract.quota.status = QuotaStatus.AVAILABLE
        cancel_contract_slips(contract)
        unapplied_cents += add_contract_ended_exceptions(contract)
    cancel_unsent_email(sale.email)
    sale.reject_reason = reason
    record_decision(sale, SaleStatus.REJECTED)
    db.session.commit()
    return unapplied_cents
