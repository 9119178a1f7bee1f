"""A change of registration details in each status."""

from dataclasses import replace
from datetime import timedelta

from cotalume.database.base import db
from cotalume.database.details import ProfileChange
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.details import ContactDetails, ProfileChangeStatus
from dev.seed.builders import ADDRESS
from dev.seed.logins import get_login_user

NEW_ADDRESS = PostalAddress("13025320", "Rua Coronel Quirino", "1480", "", "Cambuí", "Campinas", "SP")


def create_change(login_key: str, status: ProfileChangeStatus) -> ProfileChange:
    """The payload starts as the user's registered details."""
    user = get_login_user(login_key)
    assert user.email is not None, f"login_key={login_key} has no email"
    assert user.phone is not None, f"login_key={login_key} has no phone"
    change = ProfileChange(
        user=user,
        payload=ContactDetails(user.email, user.phone, user.marital_status, ADDRESS),
        status=status,
        created_at=get_current_time() - timedelta(days=2),
        decided_at=None if status == ProfileChangeStatus.PENDING else get_current_time() - timedelta(days=1),
    )
    db.session.add(change)
    return change


def seed_details() -> None:
    create_change("member", ProfileChangeStatus.APPLIED)

    pending = create_change("bothProfiles", ProfileChangeStatus.PENDING)
    pending.payload = replace(pending.payload, phone="19988776655", address=NEW_ADDRESS)

    rejected = create_change("memberWithoutQuotas", ProfileChangeStatus.REJECTED)
    rejected.payload = replace(rejected.payload, address=replace(NEW_ADDRESS, cep="31025320"))
    rejected.reject_reason = "O CEP informado não corresponde à cidade."
