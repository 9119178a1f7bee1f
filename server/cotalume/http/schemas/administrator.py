"""The administrator's public contact."""

from marshmallow import fields

from cotalume.http.schemas.base import ResponseSchema


class AdministratorSchema(ResponseSchema):
    name = fields.String()
    cnpj = fields.String()
    address = fields.String()
    phone = fields.String()
    email = fields.String()
    privacy_policy_url = fields.String()
