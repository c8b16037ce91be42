from typing import Any

from marshmallow import fields, pre_dump

from bashirni.ads.models import Category
from bashirni.core.fields import Choice, Text
from bashirni.core.limits import MAX_SENTENCE_LENGTH
from bashirni.core.schemas import RequestSchema, ResponseSchema
from bashirni.searches.schemas import SearchCriteriaSchema


class SentenceSchema(RequestSchema):
    text = Text(MAX_SENTENCE_LENGTH, required=True)


class ParsedCriteriaSchema(SearchCriteriaSchema):
    category = Choice(Category, allow_none=True)

    @pre_dump
    def add_unset_criteria(self, criteria: dict[str, Any], **_: Any) -> dict[str, Any]:
        return dict.fromkeys(self.fields) | {"area_ids": [], "governorate_ids": []} | criteria


class ParsedSentenceSchema(ResponseSchema):
    criteria = fields.Nested(ParsedCriteriaSchema)
    unrecognized_terms = fields.List(fields.String())
