"""Accrediting and listing sellers."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.domain.business_codes import normalize_code
from cotalume.domain.events import Topic
from cotalume.domain.sellers import AlreadySellerError, DuplicateSellerCodeError
from cotalume.services.events import publish_invalidation
from cotalume.services.users import find_user_by_cpf, lock_user


@dataclass(frozen=True)
class SellerCreation:
    seller: User
    had_account: bool


def list_sellers() -> Sequence[User]:
    return db.session.scalars(select(User).where(User.seller_code.is_not(None)).order_by(User.seller_code)).all()


def fetch_sellers_by_code() -> dict[str, User]:
    return {normalize_code(seller.seller_code): seller for seller in list_sellers() if seller.seller_code}


def create_seller(seller_code: str, cpf: str, name: str, email: str, phone: str) -> SellerCreation:
    """An existing account gains the seller profile and keeps its contact data, unless that was erased."""
    if duplicate := fetch_sellers_by_code().get(normalize_code(seller_code)):
        raise DuplicateSellerCodeError(seller_code=duplicate.seller_code)

    account = find_user_by_cpf(cpf)
    seller = lock_user(account.id) if account else User(cpf=cpf, name=name)
    if seller.seller_code is not None:
        raise AlreadySellerError(seller_code=seller.seller_code)

    seller.seller_code = seller_code
    if seller.email is None:
        seller.set_contact(email, phone)
    db.session.add(seller)
    db.session.flush()
    publish_invalidation([seller.id], [Topic.USERS])
    db.session.commit()
    return SellerCreation(seller, had_account=account is not None)
