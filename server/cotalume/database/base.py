"""The declarative base and the session."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import BigInteger, Engine, Enum, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry
from uuid_utils.compat import uuid7

from cotalume.database.columns import BinaryUuid, UtcDateTime

READ_ONLY_BIND_KEY = "read_only"


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={
            int: BigInteger,
            UUID: BinaryUuid,
            datetime: UtcDateTime,
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


class Entity(Base):
    """A row with a UUID key. Version 7 is time-ordered, so inserts append to the clustered index."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid7, sort_order=-1)


class RoutingSession(Session):
    def get_bind(self, *args: object, **kwargs: object) -> Engine:
        return db.engines[self.info.get("bind_key")]


db = SQLAlchemy(metadata=Base.metadata, session_options={"class_": RoutingSession, "expire_on_commit": False})


def use_read_only_engine() -> None:
    """Run the current session's statements without a transaction, on connections that refuse writes."""
    db.session.info["bind_key"] = READ_ONLY_BIND_KEY
