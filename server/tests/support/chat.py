"""Sends and reads chat messages through the API."""

from tests.support.client import expect_success
from tests.support.orders import post_action, run_action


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
