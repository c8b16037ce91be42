from marshmallow import fields

from bashirni.core.schemas import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()


class ReadinessSchema(HealthSchema):
    oldest_pending_alert_age_sec = fields.Float()
