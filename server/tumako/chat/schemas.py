from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Range

from tumako.accounts.models import Role
from tumako.core.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageSchema
from tumako.core.schemas import EnumField, Payload, RequestSchema, ResponseSchema, TextField

MESSAGE_MAX_LENGTH = 2_000
MAX_SEQUENCE = 1_000_000_000


class MessageInputSchema(RequestSchema):
    text = TextField(max_length=MESSAGE_MAX_LENGTH)
    photo_id = fields.UUID()
    client_id = TextField(max_length=100)

    @validates_schema
    def validate_content(self, data: Payload, **_kwargs: Any) -> None:
        if "text" not in data and "photo_id" not in data:
            raise ValidationError("Either text or photoId is required.", "text")


class MessageQuerySchema(RequestSchema):
    """`cursor` pages towards older messages; `after` pages from a sequence towards newer ones."""

    cursor = fields.Integer(validate=Range(1, MAX_SEQUENCE))
    after = fields.Integer(validate=Range(0, MAX_SEQUENCE))
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=Range(1, MAX_PAGE_SIZE))


class ReadMarkInputSchema(RequestSchema):
    sequence = fields.Integer(required=True, strict=True, validate=Range(1, MAX_SEQUENCE))


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    order_id = fields.UUID()
    sequence = fields.Integer()
    client_id = fields.String(allow_none=True)
    sender_id = fields.UUID()
    sender_name = fields.String(attribute="sender.public_name")
    sender_role = EnumField(Role)
    text = fields.String(allow_none=True)
    image_url = fields.String(allow_none=True)
    sent_at = fields.DateTime(attribute="created_at")


class ReadMarkSchema(ResponseSchema):
    """The user has read the messages from `first_sequence` to `read_sequence`."""

    order_id = fields.UUID()
    user_id = fields.UUID()
    first_sequence = fields.Integer()
    read_sequence = fields.Integer()


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema))
    first_sequence = fields.Integer()
    last_sequence = fields.Integer()
    read_marks = fields.List(fields.Nested(ReadMarkSchema))
    read_only_at = fields.DateTime(allow_none=True)


class TypingSchema(ResponseSchema):
    order_id = fields.UUID()
    user_id = fields.UUID()


class UnreadThreadSchema(ResponseSchema):
    order_id = fields.UUID()
    role = EnumField(Role)
    unread_count = fields.Integer()
    last_sequence = fields.Integer()


class UnreadThreadListSchema(ResponseSchema):
    items = fields.List(fields.Nested(UnreadThreadSchema))
