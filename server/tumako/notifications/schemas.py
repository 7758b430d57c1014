from marshmallow import fields
from marshmallow.validate import Length

from tumako.accounts.models import Role
from tumako.core.paging import MAX_PAGE_SIZE, PageSchema
from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema
from tumako.notifications.models import NotificationType


class NotificationPayloadSchema(RequestSchema):
    """Each type of notification carries only the fields that apply to it."""

    order_id = fields.String()
    order_reference = fields.String()
    product_id = fields.String()
    transaction_id = fields.String()
    amount_ngwee = fields.Integer()
    message_count = fields.Integer()


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    type = EnumField(NotificationType)
    role = EnumField(Role, allow_none=True)
    payload = fields.Nested(NotificationPayloadSchema)
    read = fields.Boolean()
    is_muted = fields.Boolean()
    created_at = fields.DateTime()


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema))


class UnreadNotificationsSchema(ResponseSchema):
    unread_count = fields.Integer()
    items = fields.List(fields.Nested(NotificationSchema))


class NotificationIdsSchema(RequestSchema):
    ids = fields.List(fields.UUID(), required=True, validate=Length(1, MAX_PAGE_SIZE))


class NotificationCutoffSchema(RequestSchema):
    # A queued request must not mark notifications that arrived after the user's tap.
    newest_created_at = fields.AwareDateTime(required=True)


class NotificationSettingsSchema(ResponseSchema):
    muted_types = fields.List(EnumField(NotificationType))


class NotificationSettingsInputSchema(RequestSchema):
    types = fields.List(
        EnumField(NotificationType), required=True, validate=Length(1, len(NotificationType))
    )
    is_muted = fields.Boolean(required=True)
