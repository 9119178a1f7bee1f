"""The statement and a quota's installments."""

from marshmallow import fields

from cotalume.domain.installments import InstallmentStatus
from cotalume.domain.quotas import QuotaStatus
from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import EnumValue, Percent
from cotalume.http.schemas.plans import PlanSchema
from cotalume.http.schemas.slips import LineItemSchema


class QuotaSchema(ResponseSchema):
    id = fields.UUID()
    group_id = fields.UUID()
    group_code = fields.String()
    number = fields.Integer()
    status = EnumValue(QuotaStatus)
    contemplated_at = fields.Date(allow_none=True)
    plan = fields.Nested(PlanSchema)
    outstanding_balance_cents = fields.Integer()
    paid_amount_cents = fields.Integer()
    paid_count = fields.Integer()
    percent_paid = Percent()
    bid_credit_cents = fields.Integer(metadata={"description": "What a winning bid took off one installment."})
    end_date = fields.Date(metadata={"description": "The last unpaid due date, or the payoff date."})
    next_installment = fields.Nested(LineItemSchema, allow_none=True)
    overdue_count = fields.Integer()
    overdue_total_cents = fields.Integer(metadata={"description": "Includes late charges up to today."})
    percent_overdue = Percent()
    payment_under_review_cents = fields.Integer()


class AccountPositionSchema(ResponseSchema):
    quota_count = fields.Integer()
    credit_value_cents = fields.Integer()
    paid_amount_cents = fields.Integer()
    outstanding_balance_cents = fields.Integer()
    overdue_total_cents = fields.Integer()


class NextAssemblySchema(ResponseSchema):
    id = fields.UUID()
    group_code = fields.String(attribute="group.code")
    date = fields.AwareDateTime()
    bid_cutoff = fields.AwareDateTime()


class StatementSchema(ResponseSchema):
    today = fields.Date()
    position = fields.Nested(AccountPositionSchema)
    quotas = fields.Nested(QuotaSchema, many=True)
    next_assembly = fields.Nested(NextAssemblySchema, allow_none=True)


class InstallmentSchema(ResponseSchema):
    id = fields.UUID()
    seq = fields.Integer()
    due_date = fields.Date()
    amount_cents = fields.Integer()
    paid_at = fields.Date(allow_none=True)
    status = EnumValue(InstallmentStatus)


class BalancePointSchema(ResponseSchema):
    date = fields.Date()
    amount_cents = fields.Integer()


class BalanceHistorySchema(ResponseSchema):
    actual = fields.Nested(BalancePointSchema, many=True)
    projected = fields.Nested(BalancePointSchema, many=True)
