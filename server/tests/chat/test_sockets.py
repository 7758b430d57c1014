"""Real sockets on two server processes, which share only PostgreSQL and Redis."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.chat import list_texts, mark_read, send_text
from tests.support.client import expect_success
from tests.support.database import get_row, list_rows
from tests.support.jobs import release_job
from tests.support.live_server import wait_until
from tests.support.orders import bring_online, run_action
from tests.support.presence import send_position
from tumako.accounts.models import SocketConnection
from tumako.core.events import socketio
from tumako.core.tasks import run_periodic_tasks
from tumako.notifications.models import Notification, NotificationType

ROOM_EVENT_NAMES = {"message:new", "status:changed", "location:update"}
ORDER_EVENT_NAMES = ROOM_EVENT_NAMES | {"message:read", "typing"}


@pytest.fixture
def join_order(connect_socket, live_server, order_id):
    def connect_and_join(client, server=live_server):
        socket = connect_socket(client, server)
        assert socket.call("order:join", {"orderId": order_id}) == {"ok": True}
        return socket

    return connect_and_join


def post_to_server(server, client, path, body=None):
    response = server.send_request(client, "POST", path, json=body)
    assert response.ok, response.text


def drain_event_names(socket):
    """Return and forget the names of the socket's events, once all earlier ones have arrived."""
    names = {name for name, _payload in socket.wait_for_pending_events()}
    socket.events.clear()
    return names


def test_a_message_crosses_between_two_processes(
    customer, shopper, order_id, join_order, live_server, second_server
):
    sockets = [join_order(customer, live_server), join_order(shopper, second_server)]

    post_to_server(live_server, customer, f"/orders/{order_id}/messages", {"text": "Muli bwanji?"})
    post_to_server(second_server, shopper, f"/orders/{order_id}/messages", {"text": "Bwino"})

    wait_until(lambda: all(len(socket.list_payloads("message:new")) == 2 for socket in sockets))
    for socket in sockets:
        texts = {each["sequence"]: each["text"] for each in socket.list_payloads("message:new")}
        assert texts == {1: "Muli bwanji?", 2: "Bwino"}


def test_a_party_outside_the_room_gets_messages_but_no_status_or_position(
    customer, shopper, order_id, join_order, connect_socket
):
    joined_socket, other_socket = join_order(customer), connect_socket(customer)

    send_text(shopper, order_id)
    run_action(shopper, order_id, "start-shopping")
    send_position(shopper, 300)

    assert drain_event_names(joined_socket) >= ROOM_EVENT_NAMES
    assert drain_event_names(other_socket) & ROOM_EVENT_NAMES == {"message:new"}


def test_typing_reaches_the_other_party_only(customer, shopper, order_id, join_order):
    customer_socket, shopper_socket = join_order(customer), join_order(shopper)

    customer_socket.call("typing", {"orderId": order_id})

    assert shopper_socket.wait_for_event("typing")["userId"] == str(customer.user_id)
    assert "typing" not in drain_event_names(customer_socket)


def test_a_read_mark_reaches_the_sender(customer, shopper, order_id, join_order):
    customer_socket = join_order(customer)
    send_text(customer, order_id)

    mark_read(shopper, order_id, 1)

    assert customer_socket.wait_for_event("message:read")["readSequence"] == 1


def test_typing_events_are_rate_limited(customer, order_id, join_order, settings):
    socket = join_order(customer)
    for _ in range(settings.typing_events_per_minute):
        assert socket.call("typing", {"orderId": order_id}) == {"ok": True}

    assert socket.call("typing", {"orderId": order_id}) == {"ok": False, "code": "rate_limited"}


def test_a_released_shoppers_socket_on_another_process_gets_nothing_more(
    customer, shopper, order_id, join_order, create_client, live_server, second_server
):
    customer_socket, former_socket = join_order(customer), join_order(shopper, second_server)
    post_to_server(live_server, shopper, f"/orders/{order_id}/release", {"reason": "Puncture"})
    # An online shopper would rightly hear about the reposted offer.
    expect_success(shopper.delete("/presence"))
    assert "order:removed" in drain_event_names(former_socket)

    next_shopper = bring_online(create_client())
    run_action(next_shopper, order_id, "accept-request")
    send_text(customer, order_id)
    mark_read(next_shopper, order_id, 1)
    customer_socket.call("typing", {"orderId": order_id})

    assert {"status:changed", "message:new", "message:read"} <= drain_event_names(customer_socket)
    assert drain_event_names(former_socket) == set()


def test_a_former_party_gets_no_order_event_even_if_the_eviction_is_lost(
    customer, shopper, order_id, join_order, create_client, monkeypatch
):
    customer_socket, former_socket = join_order(customer), join_order(shopper)
    monkeypatch.setattr(socketio.server, "leave_room", lambda *_arguments: None)
    release_job(shopper, order_id)

    next_shopper = bring_online(create_client())
    run_action(next_shopper, order_id, "accept-request")
    send_text(customer, order_id)
    mark_read(next_shopper, order_id, 1)
    customer_socket.call("typing", {"orderId": order_id})
    send_position(next_shopper, 300)

    assert drain_event_names(customer_socket) >= ROOM_EVENT_NAMES
    assert drain_event_names(former_socket).isdisjoint(ORDER_EVENT_NAMES)


def test_sign_out_closes_a_socket_on_another_process(
    customer, join_order, live_server, second_server
):
    socket = join_order(customer, second_server)

    post_to_server(live_server, customer, "/auth/sign-out")

    assert wait_until(lambda: not socket.connected)


def test_an_ended_session_is_inert_even_if_the_disconnect_is_lost(
    customer, shopper, order_id, join_order, monkeypatch
):
    socket = join_order(customer)
    monkeypatch.setattr(socketio.server, "disconnect", lambda *_arguments: None)
    expect_success(customer.post("/auth/sign-out"))

    send_text(shopper, order_id)
    run_action(shopper, order_id, "start-shopping")
    send_position(shopper, 300)

    assert drain_event_names(socket).isdisjoint(ORDER_EVENT_NAMES)
    assert socket.call("typing", {"orderId": order_id}) == {"ok": False, "code": "unauthorized"}


def test_a_lost_disconnect_is_retried(customer, join_order, monkeypatch):
    socket = join_order(customer)
    with monkeypatch.context() as outage:
        outage.setattr(socketio.server, "disconnect", lambda *_arguments: None)
        expect_success(customer.post("/auth/sign-out"))

    run_periodic_tasks()

    wait_until(lambda: not socket.connected)
    assert wait_until(lambda: list_rows(SocketConnection, user_id=customer.user_id) == [])


def test_a_redis_outage_closes_sockets_and_loses_no_message(
    customer, shopper, order_id, join_order, second_server, redis_proxy, monkeypatch
):
    socket = join_order(shopper, second_server)

    with monkeypatch.context() as outage:
        outage.setattr(redis_proxy, "is_open", False)
        wait_until(lambda: not socket.connected)
        with pytest.raises(SocketConnectionError):
            join_order(shopper, second_server)
        post_to_server(second_server, customer, f"/orders/{order_id}/messages", {"text": "During"})
    socket = join_order(shopper, second_server)

    assert get_row(Notification, type=NotificationType.MESSAGE_RECEIVED).push_due_at is not None
    assert list_texts(shopper, order_id, after=0) == ["During"]
    send_text(customer, order_id, "After")
    assert socket.wait_for_event("message:new")["text"] == "After"
