from marshmallow import fields

from bashirni.core.schemas import ResponseSchema


class AppInfoSchema(ResponseSchema):
    terms_url = fields.String()
    privacy_url = fields.String()
    support_email = fields.String()
