from marshmallow import fields

from tumako.accounts.models import Role
from tumako.core.schemas import (
    DigitCodeField,
    EnumField,
    PhoneField,
    RequestSchema,
    ResponseSchema,
    TextField,
)

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 60


class CodeRequestSchema(RequestSchema):
    phone = PhoneField(required=True)


class CodeSentSchema(ResponseSchema):
    phone = fields.String()
    resend_after_seconds = fields.Integer()


class CodeVerificationSchema(CodeRequestSchema):
    code = DigitCodeField(6, required=True)


class UserUpdateSchema(RequestSchema):
    name = TextField(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH)
    last_role = EnumField(Role)
    photo_id = fields.UUID(allow_none=True)


class ReputationSchema(ResponseSchema):
    id = fields.UUID()
    photo_url = fields.String(allow_none=True)
    verified = fields.Boolean()
    rating_avg = fields.Float(allow_none=True)
    rating_count = fields.Integer()
    completed_job_count = fields.Integer()


class PublicUserSchema(ReputationSchema):
    """A user as other users see them."""

    name = fields.String(attribute="public_name")


class UserSchema(ReputationSchema):
    """The caller's own account."""

    phone = fields.String()
    name = fields.String(allow_none=True)
    roles = fields.List(EnumField(Role))
    last_role = EnumField(Role, allow_none=True)
    location_consent_at = fields.DateTime(allow_none=True)
    deletion_requested_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
