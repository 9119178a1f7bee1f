"""Rules for changing a user's registration details."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto

from cotalume.domain.contacts import PostalAddress
from cotalume.domain.errors import InvalidInputError, NotFoundError
from cotalume.domain.users import MaritalStatus

# Members open the app about once a month.
DECISION_DISPLAY_PERIOD = timedelta(days=45)


class ProfileChangeStatus(StrEnum):
    PENDING = auto()
    APPLIED = auto()
    REJECTED = auto()


class DetailsUnchangedError(InvalidInputError):
    code = "details_unchanged"
    message_template = "the requested details equal the registered ones"


class ProfileChangeNotFoundError(NotFoundError):
    code = "profile_change_not_found"
    message_template = "change_id={change_id} is not pending; it may have been decided, replaced or cancelled"


@dataclass(frozen=True)
class ContactDetails:
    email: str
    phone: str
    marital_status: MaritalStatus | None
    address: PostalAddress
