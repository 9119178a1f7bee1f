"""Finding and updating users."""

from uuid import UUID

from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.domain.sessions import normalize_identifier
from cotalume.domain.users import UserNotFoundError


def find_user_by_cpf(cpf: str) -> User | None:
    return db.session.scalar(select(User).where(User.cpf == cpf))


def get_user_by_cpf(cpf: str) -> User:
    user = find_user_by_cpf(cpf)
    if user is None:
        raise UserNotFoundError
    return user


def find_user_by_identifier(identifier: str) -> User | None:
    """Return None for an e-mail address that several users share: they sign in by CPF."""
    value = normalize_identifier(identifier)
    if value is None:
        return None
    column = User.email if "@" in value else User.cpf
    users = db.session.scalars(select(User).where(column == value, User.erased_at.is_(None)).limit(2)).all()
    return users[0] if len(users) == 1 else None


def lock_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id, with_for_update=True, populate_existing=True)


def lock_user_by_identifier(identifier: str) -> User | None:
    user = find_user_by_identifier(identifier)
    return lock_user(user.id) if user else None


def set_biometric_enabled(user: User, is_enabled: bool) -> None:
    user.biometric_enabled = is_enabled
    db.session.commit()
