"""The back office looks slips up and advances their numbering."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select

from cotalume.database.base import db
from cotalume.database.remittances import SlipRegistration
from cotalume.database.slips import Slip, SlipNumber
from cotalume.domain.slips import UnknownProviderRefError
from cotalume.services.contracts import get_current_contract
from cotalume.services.quotas import get_quota_by_number


class SlipDetails(NamedTuple):
    slip: Slip
    registration: SlipRegistration | None


def fetch_slip_details(condition: ColumnElement[bool]) -> list[SlipDetails]:
    query = select(Slip, SlipRegistration).outerjoin(SlipRegistration).where(condition)
    return [SlipDetails(*row) for row in db.session.execute(query.order_by(Slip.issued_at.desc()))]


def list_quota_slips(group_code: str, quota_number: int) -> list[SlipDetails]:
    contract = get_current_contract(get_quota_by_number(group_code, quota_number))
    return fetch_slip_details(Slip.contract_id == contract.id)


def get_slip_details(provider_ref: str) -> SlipDetails:
    details = fetch_slip_details(Slip.provider_ref == provider_ref)
    if not details:
        raise UnknownProviderRefError(provider_ref=provider_ref)
    return details[0]


def skip_slip_numbers(skipped_count: int) -> int:
    """Return the next sequence number. Inserting a value moves AUTO_INCREMENT past it."""
    last_number = (db.session.scalar(select(func.max(SlipNumber.value))) or 0) + skipped_count
    db.session.add(SlipNumber(value=last_number))
    db.session.commit()
    return last_number + 1
