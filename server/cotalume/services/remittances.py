"""Exporting the remittances that register slips with the bank and write them off."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, insert, select, update
from sqlalchemy.exc import IntegrityError

from cotalume.banking.remittances import RemittanceHeader, RemittanceMovement, SlipInstruction, build_remittance_file
from cotalume.config import get_settings
from cotalume.database.base import db
from cotalume.database.remittances import Remittance, SlipRegistration
from cotalume.database.slips import Slip, match_slip_status
from cotalume.domain.batches import split_into_batches
from cotalume.domain.remittances import (
    OPEN_REGISTRATION_STATUSES,
    RegistrationStatus,
    RemittanceFileExistsError,
    RemittanceNotFoundError,
    RemittanceNumberUsedError,
    RemittanceWriteError,
)
from cotalume.domain.slips import SlipStatus

UPDATE_BATCH_SIZE = 1000


def select_slip_ids_to_register() -> Select[UUID]:
    """A slip that stopped being payable before its export never reaches the bank."""
    return (
        select(Slip.id)
        .outerjoin(SlipRegistration)
        .where(match_slip_status(SlipStatus.ISSUED), SlipRegistration.slip_id.is_(None))
    )


def select_slip_ids_to_write_off() -> Select[UUID]:
    """The bank would still accept these slips, which were cancelled, expired, or paid by a manual entry."""
    return (
        select(Slip.id)
        .join(SlipRegistration)
        .where(
            SlipRegistration.status.in_(OPEN_REGISTRATION_STATUSES),
            SlipRegistration.write_off_remittance_number.is_(None),
            ~match_slip_status(SlipStatus.ISSUED),
        )
    )


def list_remittances(limit: int) -> list[tuple[Remittance, int]]:
    """Return each remittance with the count of its slips that no return file has mentioned yet."""
    unanswered_count = select(func.count()).where(
        SlipRegistration.remittance_number == Remittance.number, SlipRegistration.status == RegistrationStatus.SENT
    )
    query = select(Remittance, unanswered_count.scalar_subquery()).order_by(Remittance.number.desc()).limit(limit)
    return [(remittance, count) for remittance, count in db.session.execute(query)]


def add_remittance(number: int | None) -> Remittance:
    """The primary key serializes exports: the second of two concurrent ones waits here, then fails."""
    number = number or (db.session.scalar(select(func.max(Remittance.number))) or 0) + 1
    remittance = Remittance(number=number, beneficiary=get_settings().beneficiary)
    db.session.add(remittance)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise RemittanceNumberUsedError(remittance_number=number) from error
    return remittance


def add_instructions(remittance: Remittance) -> None:
    for slip_ids in split_into_batches(db.session.scalars(select_slip_ids_to_write_off()).all(), UPDATE_BATCH_SIZE):
        statement = update(SlipRegistration).where(SlipRegistration.slip_id.in_(slip_ids))
        db.session.execute(statement.values(write_off_remittance_number=remittance.number))
        remittance.write_off_count += len(slip_ids)

    if slip_ids := list(db.session.scalars(select_slip_ids_to_register())):
        values = [{"slip_id": slip_id, "remittance_number": remittance.number} for slip_id in slip_ids]
        db.session.execute(insert(SlipRegistration), values)
        remittance.registration_count = len(slip_ids)


def fetch_instructions(movement: RemittanceMovement, condition: ColumnElement[bool]) -> list[SlipInstruction]:
    rows = db.session.execute(
        select(Slip.provider_ref, Slip.issued_at, Slip.due_date, Slip.amount_cents, Slip.payer)
        .join(SlipRegistration)
        .where(condition)
        .order_by(Slip.provider_ref)
    )
    return [SlipInstruction(movement, *row) for row in rows]


def build_file_content(remittance: Remittance) -> bytes:
    number = remittance.number
    instructions = [
        *fetch_instructions(RemittanceMovement.REGISTER, SlipRegistration.remittance_number == number),
        *fetch_instructions(RemittanceMovement.WRITE_OFF, SlipRegistration.write_off_remittance_number == number),
    ]
    return build_remittance_file(RemittanceHeader(number, remittance.created_at, remittance.beneficiary), instructions)


def get_unused_path(remittance: Remittance, output_directory: Path) -> Path:
    path = output_directory / remittance.filename
    if path.exists():
        raise RemittanceFileExistsError(path=path)
    return path


def write_file(remittance: Remittance, path: Path) -> None:
    content = build_file_content(remittance)
    try:
        path.write_bytes(content)
    except OSError as error:
        path.unlink(missing_ok=True)
        raise RemittanceWriteError(remittance_number=remittance.number, error=error) from error


def export_remittance(output_directory: Path, number: int | None = None) -> Remittance | None:
    """Return None if there is nothing to send. The file follows the commit, so every file is a recorded one."""
    remittance = add_remittance(number)
    add_instructions(remittance)
    if remittance.registration_count + remittance.write_off_count == 0:
        db.session.rollback()
        return None
    path = get_unused_path(remittance, output_directory)
    db.session.commit()
    write_file(remittance, path)
    return remittance


def reproduce_remittance(number: int, output_directory: Path) -> Remittance:
    remittance = db.session.get(Remittance, number)
    if remittance is None:
        raise RemittanceNotFoundError(remittance_number=number)
    write_file(remittance, get_unused_path(remittance, output_directory))
    return remittance
