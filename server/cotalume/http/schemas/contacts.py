"""The postal address, in requests and responses."""

from functools import partial

from marshmallow import post_load

from cotalume.domain.contacts import MAX_ADDRESS_LENGTHS, PostalAddress, parse_cep, parse_state_code
from cotalume.domain.parsing import parse_text
from cotalume.http.schemas.base import RequestSchema
from cotalume.http.schemas.fields import ParsedString


def build_address_field(name: str, min_length: int = 1) -> ParsedString:
    return ParsedString(partial(parse_text, max_length=MAX_ADDRESS_LENGTHS[name], min_length=min_length), required=True)


class AddressSchema(RequestSchema):
    cep = ParsedString(parse_cep, required=True)
    street = build_address_field("street")
    number = build_address_field("number")
    complement = build_address_field("complement", min_length=0)
    district = build_address_field("district")
    city = build_address_field("city")
    uf = ParsedString(parse_state_code, required=True)

    @post_load
    def build_address(self, data: dict[str, str], **kwargs: object) -> PostalAddress:
        return PostalAddress(**data)
