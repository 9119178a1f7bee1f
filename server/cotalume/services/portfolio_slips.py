"""A seller e-mails a slip to a client."""

from dataclasses import dataclass
from uuid import UUID

from cotalume.database.base import db
from cotalume.database.slips import Slip
from cotalume.database.users import User
from cotalume.domain.portfolio import ClientEmailMissingError
from cotalume.domain.slips import SlipSelection, SlipType
from cotalume.services.contracts import get_seller_contract, lock_contract
from cotalume.services.emails import queue_email
from cotalume.services.slip_documents import build_slip_email
from cotalume.services.slip_issuance import get_or_add_slips


@dataclass(frozen=True)
class SlipDelivery:
    recipient: str
    slips: list[Slip]


def get_registered_email(client: User) -> str:
    if client.email is None:
        raise ClientEmailMissingError(client_id=client.id)
    return client.email


def send_client_slip(seller_id: UUID, quota_id: UUID) -> SlipDelivery:
    contract = lock_contract(get_seller_contract(seller_id, quota_id))
    recipient = get_registered_email(contract.approved_member)
    slips = get_or_add_slips(contract, SlipSelection(SlipType.OPEN))
    queue_email(recipient, build_slip_email(contract, slips), recipient_cpf=contract.approved_member.cpf)
    db.session.commit()
    return SlipDelivery(recipient, slips)
