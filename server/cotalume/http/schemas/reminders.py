"""The reminders that the app schedules as local notifications."""

from marshmallow import fields

from cotalume.http.schemas.base import ResponseSchema


class ReminderSchema(ResponseSchema):
    id = fields.String(metadata={"description": "The same in every response, even if the event is rescheduled."})
    fire_at = fields.AwareDateTime(metadata={"description": "Can be in the past."})
    expires_at = fields.AwareDateTime(metadata={"description": "The end of the due date, or the bid cutoff."})
    group_code = fields.String()


class DueReminderSchema(ReminderSchema):
    quota_id = fields.UUID()
    quota_number = fields.Integer()
    due_date = fields.Date()
    is_direct_debit_active = fields.Boolean()


class AssemblyReminderSchema(ReminderSchema):
    assembly_id = fields.UUID()
    date = fields.AwareDateTime()
    bid_cutoff = fields.AwareDateTime()


class RemindersSchema(ResponseSchema):
    due = fields.Nested(DueReminderSchema, many=True)
    assembly = fields.Nested(AssemblyReminderSchema, many=True)
