"""The statement and a quota's installments."""

from marshmallow import fields

from cotalume.domain.installments import InstallmentStatus
from cotalume.domain.quotas import QuotaStatus
from cotalume.http.schemas.base import ResponseSchema
from cotalume.http.schemas.fields import NativeDate, NativeEnum, NativeInteger, NativeUuid, Percent
from cotalume.http.schemas.plans import PlanSchema
from cotalume.http.schemas.slips import LineItemSchema


class QuotaSchema(ResponseSchema):
    id = NativeUuid()
    group_id = NativeUuid()
    group_code = fields.String()
    number = NativeInteger()
    status = NativeEnum(QuotaStatus)
    contemplated_at = NativeDate(allow_none=True)
    plan = fields.Nested(PlanSchema)
    outstanding_balance_cents = NativeInteger()
    paid_amount_cents = NativeInteger()
    paid_count = NativeInteger()
    percent_paid = Percent()
    bid_credit_cents = NativeInteger(metadata={"description": "What a winning bid took off one installment."})
    end_date = NativeDate(metadata={"description": "The last unpaid due date, or the payoff date."})
    next_installment = fields.Nested(LineItemSchema, allow_none=True)
    overdue_count = NativeInteger()
    overdue_total_cents = NativeInteger(metadata={"description": "Includes late charges up to today."})
    percent_overdue = Percent()
    payment_under_review_cents = NativeInteger()


class AccountPositionSchema(ResponseSchema):
    quota_count = NativeInteger()
    credit_value_cents = NativeInteger()
    paid_amount_cents = NativeInteger()
    outstanding_balance_cents = NativeInteger()
    overdue_total_cents = NativeInteger()


class NextAssemblySchema(ResponseSchema):
    id = fields.UUID()
    group_code = fields.String()
    date = fields.AwareDateTime()
    bid_cutoff = fields.AwareDateTime()


class StatementSchema(ResponseSchema):
    today = fields.Date()
    position = fields.Nested(AccountPositionSchema)
    quotas = fields.Nested(QuotaSchema, many=True)
    next_assembly = fields.Nested(NextAssemblySchema, allow_none=True)


class InstallmentSchema(ResponseSchema):
    id = NativeUuid()
    seq = NativeInteger()
    due_date = NativeDate()
    amount_cents = NativeInteger()
    paid_at = NativeDate(allow_none=True)
    status = NativeEnum(InstallmentStatus)


class BalancePointSchema(ResponseSchema):
    date = NativeDate()
    amount_cents = NativeInteger()


class BalanceHistorySchema(ResponseSchema):
    actual = fields.Nested(BalancePointSchema, many=True)
    projected = fields.Nested(BalancePointSchema, many=True)
