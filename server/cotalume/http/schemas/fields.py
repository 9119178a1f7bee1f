"""Fields shared by the schemas."""

import re
from collections.abc import Callable, Mapping
from decimal import Decimal
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate

Choice = TypeVar("Choice", bound=StrEnum)


class NativeFieldMixin:
    """Dumps the attribute of the field's name unchanged, because the JSON provider encodes its type.

    marshmallow's own lookup and conversion take most of the time of a response with hundreds of values.
    """

    def serialize(self, attr: str, obj: object, accessor: object = None, **kwargs: object) -> object:
        return getattr(obj, attr)


class NativeInteger(NativeFieldMixin, fields.Integer):
    pass


class NativeDate(NativeFieldMixin, fields.Date):
    pass


class NativeUuid(NativeFieldMixin, fields.UUID):
    pass


class EnumValue(fields.Enum[Choice]):
    """An enum that travels as its lower-case value."""

    def __init__(self, enum: type[Choice], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class NativeEnum(NativeFieldMixin, EnumValue[Choice]):
    pass


class Percent(fields.Decimal):
    """A percentage with two decimals. It travels as a string, such as "12.50", so that no float carries it."""

    def __init__(self, **kwargs: Any) -> None:
        schema_type = ["string", "null"] if kwargs.get("allow_none") else "string"
        super().__init__(places=2, as_string=True, metadata={"type": schema_type}, **kwargs)

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> Decimal:
        # The base field would round a third decimal instead of refusing it.
        if not isinstance(value, str) or not re.fullmatch(r"[0-9]{1,3}([.,][0-9]{1,2})?", value):
            raise ValidationError('percent must be a string with at most two decimals, such as "12.50"')
        return super()._deserialize(value.replace(",", "."), attr, data, **kwargs)


class ParsedString(fields.String):
    """A string that a domain parser validates and normalizes."""

    def __init__(self, parse: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.parse = parse

    def _deserialize(self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        try:
            return self.parse(text)
        except ValueError as error:
            raise ValidationError(str(error)) from error


def validate_unique_ids(ids: list[UUID]) -> None:
    if len(set(ids)) != len(ids):
        raise ValidationError("ids must not repeat")


class UniqueIds(fields.List[UUID]):
    """A list of 1 to max_count different ids."""

    def __init__(self, max_count: int, **kwargs: Any) -> None:
        super().__init__(fields.UUID(), validate=[validate.Length(1, max_count), validate_unique_ids], **kwargs)
