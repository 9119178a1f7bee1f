"""A member's registration details and their change requests."""

from typing import Any

from marshmallow import fields, post_load, validate

from cotalume.domain.contacts import parse_email, parse_phone
from cotalume.domain.details import ContactDetails, ProfileChangeStatus
from cotalume.domain.passwords import MAX_PASSWORD_LENGTH
from cotalume.domain.users import MaritalStatus
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.contacts import AddressSchema
from cotalume.http.schemas.fields import EnumValue, ParsedString


class ContactDetailsSchema(RequestSchema):
    email = ParsedString(parse_email, required=True)
    phone = ParsedString(parse_phone, required=True)
    marital_status = EnumValue(MaritalStatus, required=True, allow_none=True)
    address = fields.Nested(AddressSchema, required=True)

    @post_load
    def build_details(self, data: dict[str, Any], **kwargs: object) -> ContactDetails:
        return ContactDetails(**data)


class ProfileChangeRequestSchema(RequestSchema):
    payload = fields.Nested(ContactDetailsSchema, required=True)
    password = fields.String(
        validate=validate.Length(1, MAX_PASSWORD_LENGTH), metadata={"description": "Required to change the e-mail."}
    )


class ProfileChangeSchema(ResponseSchema):
    id = fields.UUID()
    status = EnumValue(ProfileChangeStatus)
    payload = fields.Nested(ContactDetailsSchema)
    reject_reason = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()
    decided_at = fields.AwareDateTime(allow_none=True)


class MemberDetailsSchema(ResponseSchema):
    name = fields.String(attribute="user.name")
    cpf = fields.String(attribute="user.cpf")
    email = fields.String(attribute="user.email")
    phone = fields.String()
    marital_status = EnumValue(MaritalStatus, attribute="user.marital_status", allow_none=True)
    address = fields.Nested(AddressSchema, allow_none=True)
    latest_change = fields.Nested(ProfileChangeSchema, allow_none=True)
