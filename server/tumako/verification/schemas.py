from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema
from marshmallow.validate import OneOf

from tumako.core.database import list_enum_values
from tumako.core.local_time import get_local_date
from tumako.core.schemas import EnumField, Payload, RequestSchema, ResponseSchema
from tumako.verification.applications import Identity
from tumako.verification.models import ApplicationPurpose, ApplicationStatus, AssessmentTopic
from tumako.verification.nrc import normalize_nrc_number

EARLIEST_DOB = date(1920, 1, 1)


class NrcNumberField(fields.String):
    """An NRC number in any usual spelling, loaded as 123456/11/1."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            return normalize_nrc_number(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


def validate_dob(dob: date) -> None:
    if not EARLIEST_DOB <= dob <= get_local_date():
        raise ValidationError(f"Must be from {EARLIEST_DOB} to today.")


class IdentitySchema(RequestSchema):
    dob = fields.Date(required=True, validate=validate_dob)
    nrc_number = NrcNumberField(required=True)
    nrc_front_id = fields.UUID(required=True)
    nrc_back_id = fields.UUID(required=True)
    selfie_id = fields.UUID(required=True)

    @validates_schema
    def validate_distinct_sides(self, data: Payload, **kwargs: Any) -> None:
        if data["nrc_front_id"] == data["nrc_back_id"]:
            raise ValidationError("Must differ from nrcFrontId.", "nrc_back_id")

    @post_load
    def create_identity(self, data: Payload, **kwargs: Any) -> Identity:
        return Identity(**data)


class ApplicationInputSchema(RequestSchema):
    purpose = EnumField(ApplicationPurpose, required=True)
    identity = fields.Nested(IdentitySchema)
    has_android_phone = fields.Boolean()


class ApplicationSchema(ResponseSchema):
    id = fields.UUID()
    status = EnumField(ApplicationStatus)
    review_note = fields.String(allow_none=True)
    submitted_at = fields.DateTime(allow_none=True)
    reviewed_at = fields.DateTime(allow_none=True)
    reapply_at = fields.DateTime(allow_none=True)
    can_apply = fields.Boolean()


class AssessmentProgressSchema(ResponseSchema):
    question_count = fields.Integer()
    pass_score = fields.Integer()
    remaining_attempt_count = fields.Integer()
    passed_score = fields.Integer(allow_none=True)


class VerificationSchema(ResponseSchema):
    """The caller's latest application for each purpose, or null where there is none."""

    shopper = fields.Nested(ApplicationSchema, allow_none=True)
    courier = fields.Nested(ApplicationSchema, allow_none=True)
    badge = fields.Nested(ApplicationSchema, allow_none=True)
    is_identity_required = fields.Boolean()
    is_under_age = fields.Boolean()
    minimum_age = fields.Integer()
    assessment = fields.Nested(AssessmentProgressSchema)


class AssessmentQuestionSchema(ResponseSchema):
    topic = fields.String(validate=OneOf(list_enum_values(AssessmentTopic)))
    text = fields.String()
    options = fields.List(fields.String())


class AssessmentAttemptSchema(ResponseSchema):
    id = fields.UUID()
    questions = fields.List(fields.Nested(AssessmentQuestionSchema))


class AssessmentAnswersSchema(RequestSchema):
    option_indexes = fields.List(fields.Integer(strict=True), required=True)


class AssessmentResultSchema(ResponseSchema):
    score = fields.Integer()
    is_passed = fields.Boolean()
    missed_topics = fields.List(EnumField(AssessmentTopic))
    verification = fields.Nested(VerificationSchema)
