"""Bids and what a quota may offer."""

from marshmallow import fields, validate

from cotalume.domain.bids import BLOCKING_ERRORS, BidStatus
from cotalume.domain.pagination import MAX_PAGE_SIZE
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue, Percent
from cotalume.http.schemas.statement import NextAssemblySchema


class BidQuerySchema(RequestSchema):
    quota_id = fields.UUID(required=True)


class BidRequestSchema(BidQuerySchema):
    assembly_id = fields.UUID(required=True, metadata={"description": "The assembly that the member saw."})
    percent = Percent(required=True)
    idempotency_key = fields.UUID(required=True)


class BidSchema(ResponseSchema):
    id = fields.UUID()
    quota_id = fields.UUID(attribute="contract.quota_id")
    assembly_id = fields.UUID()
    assembly_date = fields.AwareDateTime(attribute="assembly.date")
    protocol_number = fields.String()
    percent = Percent()
    value_cents = fields.Integer(data_key="valueCents")
    status = EnumValue(BidStatus)
    is_cancellable = fields.Boolean()
    created_at = fields.AwareDateTime()
    cancelled_at = fields.AwareDateTime(allow_none=True)
    paid_at = fields.Date(allow_none=True)


class BidTermsSchema(ResponseSchema):
    assembly = fields.Nested(NextAssemblySchema, allow_none=True)
    submitted_bid = fields.Nested(BidSchema, allow_none=True)
    min_percent = Percent()
    max_percent = Percent()
    blocking_reason = fields.String(
        attribute="blocking_error.code",
        dump_default=None,
        allow_none=True,
        validate=validate.OneOf([error.code for error in BLOCKING_ERRORS]),
        metadata={"description": "The error code that a submission would get now."},
    )


class WinningPercentSchema(ResponseSchema):
    date = fields.AwareDateTime()
    percent = Percent()


class BidOfferSchema(ResponseSchema):
    terms = fields.Nested(BidTermsSchema)
    winning_percents = fields.Nested(
        WinningPercentSchema, many=True, metadata={"description": "The lowest winner of each recent assembly."}
    )
    bids = fields.Nested(BidSchema, many=True, metadata={"description": f"The quota's newest {MAX_PAGE_SIZE} bids."})
