"""The back office corrects a name or a CPF, which users cannot change in the app."""

from sqlalchemy import update

from cotalume.database.base import db
from cotalume.database.contracts import Contract
from cotalume.database.emails import OutgoingEmail
from cotalume.database.users import User
from cotalume.domain.events import Topic
from cotalume.domain.users import CpfTakenError
from cotalume.services.contracts import list_contracts
from cotalume.services.events import publish_contract_change, publish_invalidation
from cotalume.services.users import find_user_by_cpf, get_user_by_cpf, lock_user


def replace_cpf(user: User, cpf: str) -> None:
    if find_user_by_cpf(cpf) not in (None, user):
        raise CpfTakenError
    # A data deletion finds the user's mail by this column.
    db.session.execute(update(OutgoingEmail).filter_by(recipient_cpf=user.cpf).values(recipient_cpf=cpf))
    user.cpf = cpf


def correct_user(cpf: str, new_name: str | None, new_cpf: str | None) -> User:
    user = lock_user(get_user_by_cpf(cpf).id)
    if new_cpf is not None:
        replace_cpf(user, new_cpf)
    if new_name is not None:
        user.name = new_name
    publish_invalidation([user.id], [Topic.USERS, Topic.DETAILS])
    publish_contract_change(*list_contracts(Contract.member_id == user.id))
    db.session.commit()
    return user
