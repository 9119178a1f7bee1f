"""Sign-in requests and their tokens."""

from functools import partial

from marshmallow import fields, validate

from cotalume.domain.contacts import MAX_EMAIL_LENGTH
from cotalume.domain.one_time_codes import parse_one_time_code
from cotalume.domain.parsing import parse_text
from cotalume.domain.passwords import MAX_PASSWORD_LENGTH
from cotalume.domain.sessions import MAX_DEVICE_NAME_LENGTH, parse_identifier
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import ParsedString
from cotalume.http.schemas.users import UserSchema

parse_device_name = partial(parse_text, max_length=MAX_DEVICE_NAME_LENGTH)


class SignInRequestSchema(RequestSchema):
    identifier = fields.String(required=True, validate=validate.Length(1, MAX_EMAIL_LENGTH))
    password = fields.String(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))
    device_name = ParsedString(parse_device_name, required=True)


class CodeRequestSchema(RequestSchema):
    identifier = ParsedString(parse_identifier, required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = ParsedString(parse_one_time_code, required=True)
    device_name = ParsedString(parse_device_name, required=True)


class RefreshRequestSchema(RequestSchema):
    refresh_token = fields.String(required=True)


class SessionTokensSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)


class SessionSchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String()
    created_at = fields.AwareDateTime()
    refreshed_at = fields.AwareDateTime()


class SessionListSchema(ResponseSchema):
    current_session_id = fields.UUID()
    sessions = fields.Nested(SessionSchema, many=True)
