from marshmallow import fields

from tumako.accounts.models import Role
from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema, TextField
from tumako.disputes.models import DisputeReason, DisputeStatus
from tumako.disputes.reporting import DisputeRefusal


class NewDisputeSchema(RequestSchema):
    reason = EnumField(DisputeReason, required=True)
    description = TextField(max_length=1000, required=True)
    photo_id = fields.UUID()


class DisputeSchema(ResponseSchema):
    id = fields.UUID(attribute="dispute.id")
    reason = EnumField(DisputeReason, attribute="dispute.reason")
    reporter_role = EnumField(Role, attribute="dispute.reporter_role")
    is_own = fields.Boolean()
    description = fields.String(allow_none=True)
    photo_url = fields.String(allow_none=True)
    status = EnumField(DisputeStatus, attribute="dispute.status")
    refund_ngwee = fields.Integer(attribute="dispute.refund_ngwee")
    # The part of the refund that came from the caller's credits.
    deduction_ngwee = fields.Integer()
    resolution_note = fields.String(attribute="dispute.resolution_note", allow_none=True)
    created_at = fields.DateTime(attribute="dispute.created_at")
    resolved_at = fields.DateTime(attribute="dispute.resolved_at", allow_none=True)


class DisputeStateSchema(ResponseSchema):
    """An order's disputes, newest first. `refusal` is null if the caller may open one."""

    disputes = fields.List(fields.Nested(DisputeSchema))
    refusal = EnumField(DisputeRefusal, allow_none=True)
