"""Sends and reads chat messages through the API."""

from uuid import UUID

from tests.support.client import expect_success
from tests.support.database import get_row
from tests.support.orders import post_action, run_action
from tumako.chat.models import Message
from tumako.media.models import ImageSize, Media
from tumako.media.storage import get_image_path


def send_text(client, order_id, text="Hello"):
    return run_action(client, order_id, "messages", {"text": text})


def send_photo(client, order_id):
    return run_action(client, order_id, "messages", {"photoId": client.upload_image("chat_photo")})


def get_message_page(client, order_id, **query):
    return expect_success(client.get(f"/orders/{order_id}/messages", query_string=query))


def list_texts(client, order_id, **query):
    """Return the texts of one page, oldest first."""
    items = get_message_page(client, order_id, **query)["items"]
    return [message["text"] for message in reversed(items)]


def mark_read(client, order_id, sequence):
    assert post_action(client, order_id, "messages/read", {"sequence": sequence}).status_code == 204


def get_unread_counts(client):
    threads = expect_success(client.get("/chat/unread"))["items"]
    return {thread["orderId"]: thread["unreadCount"] for thread in threads}


def get_photo_path(message, size=ImageSize.FULL):
    photo_id = get_row(Message, id=UUID(message["id"])).photo_id
    return get_image_path(get_row(Media, id=photo_id), size)
