"""Counts of what is waiting for the back office."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select

from cotalume.database.assemblies import match_assemblies_awaiting_result
from cotalume.database.base import db
from cotalume.database.bids import match_bids_awaiting_payment
from cotalume.database.deletion import DeletionRequest
from cotalume.database.details import ProfileChange
from cotalume.database.emails import OutgoingEmail
from cotalume.database.payments import PaymentException
from cotalume.database.preferences import DebitCancellation, PaymentPreferences
from cotalume.database.sales import Sale
from cotalume.domain.deletion import DeletionStatus
from cotalume.domain.details import ProfileChangeStatus
from cotalume.domain.emails import EmailStatus
from cotalume.domain.preferences import DebitStatus
from cotalume.domain.sales import SaleStatus
from cotalume.services.remittances import select_slip_ids_to_register, select_slip_ids_to_write_off


@dataclass(frozen=True)
class PendingWork:
    sale_count: int
    profile_change_count: int
    debit_request_count: int
    debit_cancellation_count: int
    deletion_request_count: int
    assembly_result_count: int
    bid_payment_count: int
    payment_exception_count: int
    failed_email_count: int
    slip_registration_count: int
    slip_write_off_count: int


def count_rows(condition: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(condition)).scalar_one()


def count_pending_work() -> PendingWork:
    return PendingWork(
        sale_count=count_rows(Sale.status == SaleStatus.SUBMITTED),
        profile_change_count=count_rows(ProfileChange.status == ProfileChangeStatus.PENDING),
        debit_request_count=count_rows(PaymentPreferences.debit_status == DebitStatus.REQUESTED),
        debit_cancellation_count=db.session.scalars(select(func.count(DebitCancellation.id))).one(),
        deletion_request_count=count_rows(DeletionRequest.status == DeletionStatus.RECEIVED),
        assembly_result_count=count_rows(match_assemblies_awaiting_result()),
        bid_payment_count=count_rows(match_bids_awaiting_payment()),
        payment_exception_count=count_rows(PaymentException.resolution.is_(None)),
        failed_email_count=count_rows(OutgoingEmail.status == EmailStatus.FAILED),
        slip_registration_count=len(db.session.scalars(select_slip_ids_to_register()).all()),
        slip_write_off_count=len(db.session.scalars(select_slip_ids_to_write_off()).all()),
    )
