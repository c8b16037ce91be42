from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from bashirni.ads.schemas import AdvertiserSchema
from bashirni.core.errors import CommonFieldErrorCode
from bashirni.core.fields import Choice, Id, Text
from bashirni.core.limits import MAX_REPORT_NOTE_LENGTH
from bashirni.core.schemas import RequestSchema, ResponseSchema
from bashirni.moderation.models import ReportReason


class NewReportSchema(RequestSchema):
    ad_id = Id()
    advertiser_id = Id()
    reason = Choice(ReportReason, required=True)
    note = Text(MAX_REPORT_NOTE_LENGTH)

    @validates_schema
    def check_single_target(self, report: dict[str, Any], **kwargs: Any) -> None:
        if "ad_id" not in report and "advertiser_id" not in report:
            raise ValidationError(CommonFieldErrorCode.REQUIRED, "adId")
        if "ad_id" in report and "advertiser_id" in report:
            raise ValidationError(CommonFieldErrorCode.INVALID, "advertiserId")


class BlockListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AdvertiserSchema))
