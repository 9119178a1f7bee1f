"""A quota's payment preferences."""

from marshmallow import fields, post_load

from cotalume.domain.contacts import parse_email
from cotalume.domain.preferences import (
    BankAccount,
    DebitStatus,
    parse_account,
    parse_account_digit,
    parse_bank_code,
    parse_branch,
)
from cotalume.http.schemas.base import RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue, ParsedString


class BankAccountSchema(RequestSchema):
    bank_code = ParsedString(parse_bank_code, required=True)
    branch = ParsedString(parse_branch, required=True)
    account = ParsedString(parse_account, required=True)
    account_digit = ParsedString(parse_account_digit, required=True)

    @post_load
    def build_account(self, data: dict[str, str], **kwargs: object) -> BankAccount:
        return BankAccount(**data)


class DigitalSlipRequestSchema(RequestSchema):
    slip_email = ParsedString(parse_email, required=True)


class PaymentPreferencesSchema(ResponseSchema):
    quota_id = fields.UUID(attribute="contract.quota_id")
    group_code = fields.String(attribute="contract.quota.group.code")
    quota_number = fields.Integer(attribute="contract.quota.number")
    digital_slip = fields.Boolean()
    slip_email = fields.String(allow_none=True)
    debit_status = EnumValue(DebitStatus)
    bank_account = fields.Nested(BankAccountSchema, allow_none=True)
    debit_refusal_reason = fields.String(allow_none=True)
    debit_changed_at = fields.AwareDateTime(allow_none=True)
