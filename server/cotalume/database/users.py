"""Users and their postal addresses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from cotalume.database.base import Base, Entity
from cotalume.domain.clock import get_current_time
from cotalume.domain.contacts import MAX_ADDRESS_LENGTHS, MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, PostalAddress
from cotalume.domain.sellers import MAX_SELLER_CODE_LENGTH
from cotalume.domain.users import MaritalStatus, Role, list_roles


class Address(Base):
    __tablename__ = "addresses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    value: Mapped[PostalAddress] = composite(
        mapped_column("cep", String(8)),
        mapped_column("street", String(MAX_ADDRESS_LENGTHS["street"])),
        mapped_column("number", String(MAX_ADDRESS_LENGTHS["number"])),
        mapped_column("complement", String(MAX_ADDRESS_LENGTHS["complement"])),
        mapped_column("district", String(MAX_ADDRESS_LENGTHS["district"])),
        mapped_column("city", String(MAX_ADDRESS_LENGTHS["city"])),
        mapped_column("uf", String(2)),
    )


class User(Entity):
    """email and phone are empty only after a completed deletion request, which sets erased_at."""

    __tablename__ = "users"
    # The target of the contracts' foreign key.
    __table_args__ = (UniqueConstraint("id", "name", "cpf"),)

    cpf: Mapped[str] = mapped_column(String(11), unique=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), index=True)
    phone: Mapped[str | None] = mapped_column(String(11))
    marital_status: Mapped[MaritalStatus | None]
    is_member: Mapped[bool] = mapped_column(default=False)
    seller_code: Mapped[str | None] = mapped_column(String(MAX_SELLER_CODE_LENGTH), unique=True)
    password_hash: Mapped[str | None] = mapped_column(String(255))
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    erased_at: Mapped[datetime | None] = mapped_column(index=True)

    address: Mapped[Address | None] = relationship(cascade="all, delete-orphan")

    @property
    def roles(self) -> list[Role]:
        return list_roles(self.is_member, self.seller_code)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    def set_contact(self, email: str, phone: str) -> None:
        """An erased account can sign in again once it has contact data."""
        self.email = email
        self.phone = phone
        self.erased_at = None
