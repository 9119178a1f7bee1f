"""Assemblies and their results."""

from marshmallow import fields

from cotalume.domain.assemblies import AssemblyStatus
from cotalume.http.schemas.base import PageSchema, ResponseSchema
from cotalume.http.schemas.fields import EnumValue, Percent
from cotalume.http.schemas.statement import NextAssemblySchema


class AwardSchema(ResponseSchema):
    quota_number = fields.Integer()
    bid_percent = Percent(allow_none=True)


class AssemblySchema(NextAssemblySchema):
    group_id = fields.UUID()
    location = fields.String()
    online_url = fields.String(allow_none=True, metadata={"description": "location, if it is an http(s) address."})
    status = EnumValue(AssemblyStatus)
    result_text = fields.String(allow_none=True, metadata={"description": "awards as pt-BR text, once held."})
    awards = fields.Nested(AwardSchema, many=True, metadata={"description": "An award by draw has no bidPercent."})


class AssemblyPageSchema(PageSchema):
    items = fields.Nested(AssemblySchema, many=True)
