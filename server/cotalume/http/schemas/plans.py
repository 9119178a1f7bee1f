"""A group's plan."""

from marshmallow import fields

from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import NativeInteger, Percent


class CompositionSchema(ResponseSchema):
    amount_cents = NativeInteger()
    common_fund_cents = NativeInteger()
    admin_fee_cents = NativeInteger()
    reserve_fund_cents = NativeInteger()


class PlanSchema(ResponseSchema):
    credit_value_cents = NativeInteger()
    term_months = NativeInteger()
    admin_fee_pct = Percent()
    reserve_fund_pct = Percent()
    total = fields.Nested(CompositionSchema)
    installment = fields.Nested(CompositionSchema)
    last_installment_cents = NativeInteger()
