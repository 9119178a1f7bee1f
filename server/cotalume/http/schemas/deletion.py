"""Deletion requests."""

from marshmallow import fields

from cotalume.domain.deletion import DeletionStatus
from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import EnumValue


class DeletionRequestSchema(ResponseSchema):
    id = fields.UUID()
    protocol_number = fields.String()
    status = EnumValue(DeletionStatus)
    created_at = fields.AwareDateTime()


class DeletionStateSchema(ResponseSchema):
    open_request = fields.Nested(DeletionRequestSchema, allow_none=True)
