from unittest.mock import Mock

from tests.support.chat import mark_read, send_text
from tests.support.client import expect_success
from tests.support.orders import create_accepted_request
from tumako.core.database import commit_transaction
from tumako.gateways.interfaces import PushDeliveryError
from tumako.notifications.models import NotificationType
from tumako.notifications.push import retry_failed_pushes
from tumako.notifications.services import notify_user


def notify_client(client, notification_type=NotificationType.CREDIT_AVAILABLE):
    notify_user(client.user_id, notification_type, amount_ngwee=3_600)
    commit_transaction()


def list_notifications(client):
    return expect_success(client.get("/notifications"))["items"]


def list_message_notifications(client):
    return [each for each in list_notifications(client) if each["type"] == "message_received"]


def get_unread_count(client):
    return expect_success(client.get("/notifications/unread"))["unreadCount"]


def set_muted(client, is_muted):
    body = {"types": ["credit_available"], "isMuted": is_muted}
    return expect_success(client.patch("/notifications/settings", body))


def test_a_notification_is_stored_and_pushed_to_its_user_only(customer, stranger, gateways):
    notify_client(customer)

    (notification,) = list_notifications(customer)

    assert notification["payload"] == {"amountNgwee": 3_600}
    assert list(gateways.push.sends) == [(customer.user_id, notification)]
    assert list_notifications(stranger) == []


def test_only_its_user_can_mark_a_notification_read(customer, stranger):
    notify_client(customer)
    body = {"ids": [list_notifications(customer)[0]["id"]]}

    stranger.post("/notifications/read", body)
    assert get_unread_count(customer) == 1

    customer.post("/notifications/read", body)
    assert get_unread_count(customer) == 0


def test_marking_all_read_excludes_later_notifications(customer, clock):
    notify_client(customer)
    newest_created_at = list_notifications(customer)[0]["createdAt"]
    clock.advance(seconds=1)
    notify_client(customer)

    customer.post("/notifications/read-all", {"newestCreatedAt": newest_created_at})

    assert [each["read"] for each in list_notifications(customer)] == [False, True]


def test_a_muted_type_is_listed_but_not_pushed(customer, gateways):
    assert set_muted(customer, True) == {"mutedTypes": ["credit_available"]}

    notify_client(customer)
    notify_client(customer, NotificationType.WITHDRAWAL_PAID)

    assert len(list_notifications(customer)) == 2
    assert [body["type"] for _user_id, body in gateways.push.sends] == ["withdrawal_paid"]


def test_an_unmuted_type_is_pushed_again(customer, stranger, gateways):
    set_muted(stranger, True)
    set_muted(customer, True)
    set_muted(customer, False)

    notify_client(customer)
    notify_client(stranger)

    assert [user_id for user_id, _body in gateways.push.sends] == [customer.user_id]


def test_the_messages_of_a_thread_share_one_notification(customer, shopper):
    order_id = create_accepted_request(customer, shopper)
    send_text(shopper, order_id)
    (first,) = list_message_notifications(customer)

    send_text(shopper, order_id)

    (second,) = list_message_notifications(customer)
    assert second["payload"]["messageCount"] == 2
    assert second["id"] != first["id"]


def test_a_threads_notification_is_read_until_the_next_message(customer, shopper):
    order_id = create_accepted_request(customer, shopper)
    send_text(shopper, order_id)

    mark_read(customer, order_id, 1)
    assert list_message_notifications(customer)[0]["read"]

    send_text(shopper, order_id)
    assert not list_message_notifications(customer)[0]["read"]


def test_a_failed_push_is_retried_until_it_succeeds(customer, gateways, clock, monkeypatch):
    send = Mock(side_effect=[PushDeliveryError, PushDeliveryError, None])
    monkeypatch.setattr(gateways.push, "send", send)
    notify_client(customer)

    for _ in range(4):
        clock.advance(minutes=10)
        retry_failed_pushes()

    assert send.call_count == 3
    send.assert_called_with(customer.user_id, list_notifications(customer)[0])
