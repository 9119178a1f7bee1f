"""The readiness report."""

from marshmallow import fields

from cotalume.http.schemas.base import ResponseSchema


class ReadinessSchema(ResponseSchema):
    is_database_available = fields.Boolean()
    is_redis_available = fields.Boolean()
