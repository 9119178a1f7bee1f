"""Slip previews and slips."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from cotalume.database.slips import Slip
from cotalume.domain.installments import MAX_TERM_MONTHS
from cotalume.domain.slip_barcode import MAX_SLIP_AMOUNT_CENTS
from cotalume.domain.slips import SlipCancelReason, SlipSelection, SlipStatus, SlipType
from cotalume.http.schemas.base import PageQuerySchema, PageSchema, RequestSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue, NativeDate, NativeInteger, NativeUuid

MEMBER_SLIP_TYPES = [SlipType.OPEN, SlipType.BALANCE, SlipType.ANTICIPATION]
PAYABLE_ONLY_METADATA = {"type": ["string", "null"], "description": "Null unless the status is issued."}


class SlipSelectionSchema(RequestSchema):
    type = fields.String(required=True, validate=validate.OneOf(MEMBER_SLIP_TYPES))
    installment_ids = fields.List(
        fields.UUID(),
        validate=validate.Length(1, MAX_TERM_MONTHS),
        metadata={"description": "For type open. The default is the overdue installments and the next one."},
    )
    installment_count = fields.Integer(
        strict=True,
        validate=validate.Range(1, MAX_TERM_MONTHS),
        metadata={"description": "For type anticipation. The default is every future installment."},
    )

    @validates_schema
    def validate_fields_match_type(self, data: dict[str, Any], **kwargs: object) -> None:
        if "installment_ids" in data and data["type"] != SlipType.OPEN:
            raise ValidationError("requires type=open", "installmentIds")
        if "installment_count" in data and data["type"] != SlipType.ANTICIPATION:
            raise ValidationError("requires type=anticipation", "installmentCount")

    @post_load
    def build_selection(self, data: dict[str, Any], **kwargs: object) -> SlipSelection:
        return SlipSelection(SlipType(data["type"]), data.get("installment_ids"), data.get("installment_count"))


class SlipPreviewRequestSchema(RequestSchema):
    quota_id = fields.UUID(required=True)
    selection = fields.Nested(SlipSelectionSchema, required=True)


class SlipRequestSchema(SlipPreviewRequestSchema):
    expected_amount_cents = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, MAX_SLIP_AMOUNT_CENTS)
    )
    idempotency_key = fields.UUID(required=True)


class SlipQuerySchema(PageQuerySchema):
    status = EnumValue(SlipStatus)


class LineItemSchema(ResponseSchema):
    installment_id = NativeUuid()
    seq = NativeInteger()
    due_date = NativeDate()
    amount_cents = NativeInteger()
    fee_cents = NativeInteger()
    interest_cents = NativeInteger()
    total_cents = NativeInteger()
    days_overdue = NativeInteger()


class SlipBreakdownSchema(ResponseSchema):
    upcoming_count = fields.Integer()
    upcoming_amount_cents = fields.Integer()
    overdue_count = fields.Integer()
    overdue_amount_cents = fields.Integer()
    principal_cents = fields.Integer()
    fee_cents = fields.Integer()
    interest_cents = fields.Integer()


class SlipQuoteSchema(ResponseSchema):
    amount_cents = fields.Integer()
    due_date = fields.Date()
    items = fields.Nested(LineItemSchema, many=True)
    breakdown = fields.Nested(SlipBreakdownSchema)
    end_date = fields.Date()
    new_end_date = fields.Date(allow_none=True, metadata={"description": "Null when the slip pays the quota off."})


class SlipSummarySchema(ResponseSchema):
    id = fields.UUID()
    quota_id = fields.UUID(attribute="contract.quota_id")
    group_code = fields.String(attribute="contract.quota.group.code")
    quota_number = fields.Integer(attribute="contract.quota.number")
    type = EnumValue(SlipType)
    status = EnumValue(SlipStatus)
    amount_cents = fields.Integer()
    due_date = fields.Date()
    issued_at = fields.AwareDateTime()
    paid_at = fields.Date(allow_none=True)


class SlipPreviewSchema(ResponseSchema):
    quote = fields.Nested(SlipQuoteSchema)
    replaced_slips = fields.Nested(SlipSummarySchema, many=True)
    clearing_slips = fields.Nested(SlipSummarySchema, many=True)
    is_direct_debit_active = fields.Boolean()


class BeneficiarySchema(ResponseSchema):
    name = fields.String()
    cnpj = fields.String()


class SlipSchema(SlipSummarySchema):
    provider_ref = fields.String()
    installment_ids = fields.List(fields.UUID())
    items = fields.Nested(LineItemSchema, many=True)
    breakdown = fields.Nested(SlipBreakdownSchema)
    beneficiary = fields.Nested(BeneficiarySchema)
    cancel_reason = EnumValue(SlipCancelReason, allow_none=True)
    bank_rejection = fields.String(allow_none=True)
    typeable_line = fields.Method("get_typeable_line", metadata=PAYABLE_ONLY_METADATA)
    barcode = fields.Method("get_barcode", metadata=PAYABLE_ONLY_METADATA)
    pdf_url = fields.Method("get_pdf_url", metadata=PAYABLE_ONLY_METADATA)

    def get_typeable_line(self, slip: Slip) -> str | None:
        return slip.typeable_line if slip.is_payable else None

    def get_barcode(self, slip: Slip) -> str | None:
        return slip.barcode if slip.is_payable else None

    def get_pdf_url(self, slip: Slip) -> str | None:
        return f"/slips/{slip.id}/pdf" if slip.is_payable else None


class SlipPageSchema(PageSchema):
    items = fields.Nested(SlipSummarySchema, many=True)
