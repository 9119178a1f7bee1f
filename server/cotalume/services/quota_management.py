"""The back office looks up and cancels quotas."""

from dataclasses import dataclass

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Quota
from cotalume.domain.clock import get_today
from cotalume.domain.events import Topic
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES, QuotaNotCancellableError, QuotaStatus
from cotalume.domain.statement import QuotaStatement, StatementInstallment
from cotalume.services.bids import cancel_contract_bids
from cotalume.services.contracts import get_current_contract
from cotalume.services.debit_cancellations import cancel_contract_debit
from cotalume.services.events import publish_contract_change, publish_invalidation
from cotalume.services.installments import fetch_installments
from cotalume.services.quotas import get_quota_by_number, lock_quotas
from cotalume.services.slip_issuance import cancel_contract_slips
from cotalume.services.statement import fetch_contract_statements, get_member_statement
from cotalume.services.users import get_user_by_cpf


@dataclass(frozen=True)
class ContractDetails:
    contract: Contract
    statement: QuotaStatement
    installments: list[StatementInstallment]


def get_contract_details(group_code: str, quota_number: int) -> ContractDetails:
    contract = get_current_contract(get_quota_by_number(group_code, quota_number))
    today = get_today()
    [statement] = fetch_contract_statements([contract], today)
    return ContractDetails(contract, statement, fetch_installments(contract, today))


def list_member_quotas(cpf: str) -> list[QuotaStatement]:
    return get_member_statement(get_user_by_cpf(cpf).id).quotas


def cancel_quota(group_code: str, quota_number: int) -> Quota:
    [quota] = lock_quotas([get_quota_by_number(group_code, quota_number).id])
    if quota.status not in PAYABLE_QUOTA_STATUSES:
        raise QuotaNotCancellableError(status=quota.status)

    contract = get_current_contract(quota)
    quota.status = QuotaStatus.CANCELLED
    contract.oldest_unpaid_due_date = None
    cancel_contract_slips(contract)
    cancel_contract_bids(contract)
    cancel_contract_debit(contract)
    publish_contract_change(contract)
    publish_invalidation([contract.approved_member.id], [Topic.ASSEMBLIES, Topic.PREFERENCES])
    db.session.commit()
    return quota
