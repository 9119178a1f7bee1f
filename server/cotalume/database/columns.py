"""Column types shared by the models."""

from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BINARY, Dialect, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME, MEDIUMTEXT

Value = TypeVar("Value")


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class UtcDateTime(TypeDecorator[datetime]):
    """MySQL's DATETIME has no time zone: values are stored in UTC and loaded as aware datetimes."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class JsonSnapshot(TypeDecorator[Value]):
    """An immutable domain value stored as JSON text. Renaming one of its fields needs a data migration."""

    impl = MEDIUMTEXT
    cache_ok = True

    def __init__(self, value_type: type[Value]) -> None:
        super().__init__()
        # SQLAlchemy builds the statement cache key from attributes named after the constructor's parameters.
        self.value_type = value_type
        self.adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: Value | None, dialect: Dialect) -> str | None:
        return None if value is None else self.adapter.dump_json(value).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> Value | None:
        return None if value is None else self.adapter.validate_json(value)
