from marshmallow import fields

from bashirni.core.schemas import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()
