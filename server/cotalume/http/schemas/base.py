"""Base schemas. Python attributes are snake_case and name their unit; API fields are camelCase."""

from typing import Any

from marshmallow import Schema, fields, post_load, validate
from pydantic.alias_generators import to_camel

from cotalume.domain.pagination import MAX_PAGE_SIZE, PageRequest

MAX_PAGE = 100_000


def to_api_name(attribute_name: str) -> str:
    """Return "creditValue" for "credit_value_cents": every amount in the API is in cents."""
    return to_camel(attribute_name.removesuffix("_cents"))


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_api_name(field_name)


class ResponseSchema(RequestSchema):
    """Every field is present in the response, so the generated types have no optional properties."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PageQuerySchema(RequestSchema):
    page = fields.Integer(load_default=1, validate=validate.Range(1, MAX_PAGE))
    page_size = fields.Integer(load_default=30, validate=validate.Range(1, MAX_PAGE_SIZE))

    @post_load
    def build_page_request(self, data: dict[str, Any], **kwargs: object) -> dict[str, Any]:
        page_request = PageRequest(data.pop("page"), data.pop("page_size"))
        return {**data, "page_request": page_request}


class PageSchema(ResponseSchema):
    next_page = fields.Integer(allow_none=True)
