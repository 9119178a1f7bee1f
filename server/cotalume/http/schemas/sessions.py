"""Sign-in requests and their tokens."""

from functools import partial

from marshmallow import fields, validate

from cotalume.domain.contacts import MAX_EMAIL_LENGTH, parse_text
from cotalume.domain.sessions import MAX_DEVICE_NAME_LENGTH, MAX_PASSWORD_LENGTH
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import ParsedString
from cotalume.http.schemas.users import UserSchema


class SignInRequestSchema(RequestSchema):
    identifier = fields.String(required=True, validate=validate.Length(1, MAX_EMAIL_LENGTH))
    password = fields.String(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))
    device_name = ParsedString(partial(parse_text, max_length=MAX_DEVICE_NAME_LENGTH), required=True)


class RefreshRequestSchema(RequestSchema):
    refresh_token = fields.String(required=True)


class SessionTokensSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)
