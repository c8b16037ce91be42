from marshmallow import fields

from bashirni.ads.schemas import AdSchema
from bashirni.core.fields import Id
from bashirni.core.schemas import PageSchema, RequestSchema, ResponseSchema


class AlertSchema(ResponseSchema):
    id = Id()
    ad = fields.Nested(AdSchema)
    created_at = fields.DateTime()
    is_read = fields.Boolean()


class AlertPageSchema(PageSchema):
    items = fields.List(fields.Nested(AlertSchema))


class UnreadCountSchema(ResponseSchema):
    unread_count = fields.Integer(metadata={"description": "Capped at maxResultCount."})


class ReadAlertsSchema(RequestSchema):
    up_to_alert_id = Id(required=True)
