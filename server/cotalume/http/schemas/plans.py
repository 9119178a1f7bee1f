"""A group's plan."""

from marshmallow import fields

from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import Percent


class CompositionSchema(ResponseSchema):
    amount_cents = fields.Integer()
    common_fund_cents = fields.Integer()
    admin_fee_cents = fields.Integer()
    reserve_fund_cents = fields.Integer()


class PlanSchema(ResponseSchema):
    credit_value_cents = fields.Integer()
    term_months = fields.Integer()
    admin_fee_pct = Percent()
    reserve_fund_pct = Percent()
    total = fields.Nested(CompositionSchema)
    installment = fields.Nested(CompositionSchema)
    last_installment_cents = fields.Integer()
