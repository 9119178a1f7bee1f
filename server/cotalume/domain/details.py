"""Rules for changing a user's registration details."""

from dataclasses import dataclass
from enum import StrEnum, auto

from cotalume.domain.contacts import PostalAddress
from cotalume.domain.users import MaritalStatus


class ProfileChangeStatus(StrEnum):
    PENDING = auto()
    APPLIED = auto()
    REJECTED = auto()


@dataclass(frozen=True)
class ContactDetails:
    email: str
    phone: str
    marital_status: MaritalStatus | None
    address: PostalAddress
