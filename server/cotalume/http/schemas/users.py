"""The signed-in user."""

from marshmallow import fields, validate

from cotalume.domain.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from cotalume.domain.users import Role
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue


class UserSchema(ResponseSchema):
    id = fields.UUID()
    cpf = fields.String()
    name = fields.String()
    email = fields.String()
    roles = fields.List(EnumValue(Role))
    seller_code = fields.String(allow_none=True)
    biometric_enabled = fields.Boolean()
    has_password = fields.Boolean()


class UserUpdateSchema(RequestSchema):
    biometric_enabled = fields.Boolean(required=True)


class PasswordChangeSchema(RequestSchema):
    current_password = fields.String(load_default=None, validate=validate.Length(1, MAX_PASSWORD_LENGTH))
    new_password = fields.String(required=True, validate=validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH))
