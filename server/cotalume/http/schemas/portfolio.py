"""A seller's clients."""

from marshmallow import fields, validate

from cotalume.domain.contacts import MAX_NAME_LENGTH
from cotalume.domain.portfolio import ClientFilter, ClientSort
from cotalume.domain.quotas import QuotaStatus
from cotalume.http.schemas.base import PageQuerySchema, PageSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue, NativeEnum, NativeInteger, NativeUuid
from cotalume.http.schemas.slips import SlipSummarySchema
from cotalume.http.schemas.statement import StatementSchema


class ClientQuerySchema(PageQuerySchema):
    search = fields.String(load_default="", validate=validate.Length(max=MAX_NAME_LENGTH))
    client_filter = EnumValue(ClientFilter, data_key="filter", load_default=ClientFilter.ALL)
    sort = EnumValue(ClientSort, load_default=ClientSort.OVERDUE)


class ClientQuotaSchema(ResponseSchema):
    id = NativeUuid()
    group_code = fields.String()
    number = NativeInteger()
    status = NativeEnum(QuotaStatus)


class ClientSummarySchema(ResponseSchema):
    id = NativeUuid()
    name = fields.String()
    quotas = fields.Nested(ClientQuotaSchema, many=True)
    is_overdue = fields.Boolean()
    overdue_total_cents = NativeInteger()


class ClientCountsSchema(ResponseSchema):
    all = fields.Integer()
    overdue = fields.Integer()
    contemplated = fields.Integer()


class ClientPageSchema(PageSchema):
    items = fields.Nested(ClientSummarySchema, many=True)
    counts = fields.Nested(ClientCountsSchema)


class ClientSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    cpf = fields.String()
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)


class ClientStatementSchema(ResponseSchema):
    client = fields.Nested(ClientSchema)
    statement = fields.Nested(StatementSchema)


class SlipDeliverySchema(ResponseSchema):
    recipient = fields.String()
    slips = fields.Nested(SlipSummarySchema, many=True)
