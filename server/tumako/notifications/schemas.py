from marshmallow import fields

from tumako.accounts.models import Role
from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema
from tumako.notifications.models import NotificationType


class NotificationPayloadSchema(RequestSchema):
    """Each type of notification carries only the fields that apply to it."""

    order_id = fields.String()
    order_reference = fields.String()
    transaction_id = fields.String()
    amount_ngwee = fields.Integer()


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    type = EnumField(NotificationType)
    role = EnumField(Role, allow_none=True)
    payload = fields.Nested(NotificationPayloadSchema)
    read = fields.Boolean()
    created_at = fields.DateTime()
