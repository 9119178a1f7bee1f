"""The signed-in user."""

from marshmallow import fields

from cotalume.domain.users import Role
from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import EnumValue


class UserSchema(ResponseSchema):
    id = fields.UUID()
    cpf = fields.String()
    name = fields.String()
    email = fields.String()
    roles = fields.List(EnumValue(Role))
    seller_code = fields.String(allow_none=True)
    biometric_enabled = fields.Boolean()
