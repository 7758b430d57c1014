from uuid import UUID

from flask import Response

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.chat import history, members, sending
from tumako.chat.models import Message
from tumako.chat.schemas import (
    MessageInputSchema,
    MessagePageSchema,
    MessageQuerySchema,
    MessageSchema,
    ReadMarkInputSchema,
    UnreadThreadListSchema,
)
from tumako.core.context import get_settings
from tumako.core.rate_limits import limiter
from tumako.core.schemas import Payload
from tumako.media.responses import IMAGE_CONTENT_TYPE, build_image_response
from tumako.media.schemas import IMAGE_SCHEMA, ImageQuerySchema

blueprint = create_protected_blueprint("chat", __name__)


@blueprint.get("/orders/<uuid:order_id>/messages")
@blueprint.input(MessageQuerySchema, location="query")
@blueprint.output(MessagePageSchema)
def list_messages(order_id: UUID, query_data: Payload) -> history.MessagePage:
    return history.list_messages(get_caller_id(), order_id, **query_data)


@blueprint.post("/orders/<uuid:order_id>/messages")
@limiter.shared_limit(
    lambda: f"{get_settings().messages_per_minute} per minute",
    scope="messages",
    key_func=lambda: str(get_caller_id()),
)
@blueprint.input(MessageInputSchema)
@blueprint.output(MessageSchema, status_code=201)
@make_idempotent(blueprint, history.get_message)
def send_message(order_id: UUID, json_data: Payload) -> Message:
    return sending.send_message(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/messages/read")
@blueprint.input(ReadMarkInputSchema)
@blueprint.output({}, status_code=204)
def mark_messages_read(order_id: UUID, json_data: Payload) -> None:
    members.mark_messages_read(get_caller_id(), order_id, **json_data)


@blueprint.get("/orders/<uuid:order_id>/messages/<uuid:message_id>/photo")
@blueprint.input(ImageQuerySchema, location="query")
@blueprint.output(IMAGE_SCHEMA, content_type=IMAGE_CONTENT_TYPE)
def get_message_photo(order_id: UUID, message_id: UUID, query_data: Payload) -> Response:
    media = history.get_message_photo(get_caller_id(), order_id, message_id)
    return build_image_response(media, **query_data)


@blueprint.get("/chat/unread")
@blueprint.output(UnreadThreadListSchema)
def list_unread_threads() -> Payload:
    return {"items": members.list_unread_threads(get_caller_id())}
