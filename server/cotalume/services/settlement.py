"""Marking installments as paid, inside a transaction that holds the quota's lock."""

from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import func, select, update

from cotalume.database.base import db
from cotalume.database.contracts import Contract, Installment
from cotalume.domain.quotas import PAYABLE_QUOTA_STATUSES, QuotaStatus
from cotalume.domain.slips import SlipCancelReason
from cotalume.services.bids import cancel_contract_bids
from cotalume.services.debit_cancellations import cancel_contract_debit
from cotalume.services.slip_issuance import cancel_overlapping_slips


def find_unpaid_installments(contract: Contract, seqs: Collection[int]) -> Sequence[Installment]:
    query = select(Installment).where(
        Installment.contract_id == contract.id, Installment.seq.in_(seqs), Installment.paid_at.is_(None)
    )
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def update_payoff_status(contract: Contract) -> None:
    if contract.oldest_unpaid_due_date is None and contract.quota.status in PAYABLE_QUOTA_STATUSES:
        contract.quota.status = QuotaStatus.PAID_OFF
        cancel_contract_bids(contract)
        cancel_contract_debit(contract)


def settle_installments(
    contract: Contract, installments: Sequence[Installment], paid_at: date, *, is_anticipated: bool
) -> None:
    db.session.execute(
        update(Installment)
        .where(Installment.contract_id == contract.id)
        .where(Installment.seq.in_([installment.seq for installment in installments]))
        .values(paid_at=paid_at, is_anticipated=is_anticipated)
    )
    installment_ids = [installment.id for installment in installments]
    cancel_overlapping_slips(contract, installment_ids, SlipCancelReason.INSTALLMENTS_CHANGED)

    contract.oldest_unpaid_due_date = db.session.scalar(
        select(func.min(Installment.due_date)).where(
            Installment.contract_id == contract.id, Installment.paid_at.is_(None)
        )
    )
    update_payoff_status(contract)
