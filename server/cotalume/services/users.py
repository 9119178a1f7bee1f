"""Finding and updating users."""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.domain.sessions import normalize_identifier
from cotalume.domain.users import UserNotFoundError


class Credentials(NamedTuple):
    user_id: UUID
    password_hash: str | None


def find_user_by_cpf(cpf: str) -> User | None:
    return db.session.scalar(select(User).where(User.cpf == cpf))


def get_user_by_cpf(cpf: str) -> User:
    user = find_user_by_cpf(cpf)
    if user is None:
        raise UserNotFoundError
    return user


@cache
def select_credentials(is_email: bool) -> Select[UUID, str | None]:
    column = User.email if is_email else User.cpf
    return (
        select(User.id, User.password_hash).where(column == bindparam("identifier"), User.erased_at.is_(None)).limit(2)
    )


def find_credentials(identifier: str) -> Credentials | None:
    """Return None for an e-mail address that several users share: they sign in by CPF."""
    value = normalize_identifier(identifier)
    if value is None:
        return None
    rows = db.session.execute(select_credentials(is_email="@" in value), {"identifier": value}).all()
    return Credentials(*rows[0]) if len(rows) == 1 else None


def find_user_by_identifier(identifier: str) -> User | None:
    credentials = find_credentials(identifier)
    return db.session.get_one(User, credentials.user_id) if credentials else None


@cache
def select_locked_user() -> Select[User]:
    return (
        select(User).where(User.id == bindparam("user_id")).with_for_update().execution_options(populate_existing=True)
    )


def lock_user(user_id: UUID) -> User:
    return db.session.scalars(select_locked_user(), {"user_id": user_id}).one()


def lock_user_by_identifier(identifier: str) -> User | None:
    credentials = find_credentials(identifier)
    return lock_user(credentials.user_id) if credentials else None


def set_biometric_enabled(user: User, is_enabled: bool) -> None:
    user.biometric_enabled = is_enabled
    db.session.commit()
