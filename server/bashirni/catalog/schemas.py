from marshmallow import fields

from bashirni.core.schemas import ResponseSchema


class CatalogEntrySchema(ResponseSchema):
    id = fields.String()
    name_ar = fields.String()
    name_en = fields.String()
    aliases = fields.List(fields.String())


class GovernorateSchema(CatalogEntrySchema):
    areas = fields.List(fields.Nested(CatalogEntrySchema))


class CarMakeSchema(CatalogEntrySchema):
    models = fields.List(fields.Nested(CatalogEntrySchema))


class CatalogSchema(ResponseSchema):
    governorates = fields.List(fields.Nested(GovernorateSchema))
    makes = fields.List(fields.Nested(CarMakeSchema))
