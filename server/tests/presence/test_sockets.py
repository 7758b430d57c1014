import pytest

from tests.support.clock import advance_time
from tests.support.orders import (
    bring_online,
    build_position,
    create_accepted_request,
    create_delivering_request,
    create_packed_request,
    create_posted_request,
    deliver_order,
    hand_over_order,
    run_action,
)
from tests.support.presence import list_offers, send_position


def list_events(socket, event_name):
    """Return the payloads of `event_name`, once everything emitted so far has arrived."""
    socket.wait_for_pending_events()
    return socket.list_payloads(event_name)


@pytest.fixture
def join_order(connect_socket):
    def connect_and_join(client, order_id):
        socket = connect_socket(client)
        socket.call("order:join", {"orderId": order_id})
        return socket

    return connect_and_join


def test_paid_request_is_pushed_as_the_feed_lists_it(customer, shopper, connect_socket):
    send_position(shopper, 4990)
    socket = connect_socket(shopper)

    create_posted_request(customer)

    assert [socket.wait_for_event("offer:new")] == list_offers(shopper)


def test_offer_is_not_pushed_to_anyone_who_cannot_accept_it(
    customer, shopper, courier, stranger, create_client, connect_socket
):
    create_accepted_request(customer, shopper)
    offline_shopper = bring_online(create_client())
    offline_shopper.delete("/presence")
    clients = {
        "busy": shopper,
        "courier": courier,
        "unapproved": stranger,
        "offline": offline_shopper,
        "owner": bring_online(customer),
        "out_of_range": bring_online(create_client(), distance_meters=5010),
    }
    sockets = {name: connect_socket(client) for name, client in clients.items()}

    create_posted_request(customer)

    assert [name for name, socket in sockets.items() if list_events(socket, "offer:new")] == []


def test_accepted_request_is_removed(customer, shopper, stranger, connect_socket):
    socket = connect_socket(bring_online(stranger))

    order_id = create_accepted_request(customer, shopper)

    assert list_events(socket, "offer:removed") == [{"orderId": order_id}]


def test_cancelled_request_is_removed(customer, shopper, connect_socket):
    order_id = create_posted_request(customer)
    socket = connect_socket(shopper)

    run_action(customer, order_id, "cancel", {})

    assert list_events(socket, "offer:removed") == [{"orderId": order_id}]


@pytest.mark.parametrize(
    ("start_meters", "end_meters", "expected_counts"),
    [
        (5010, 4990, (1, 0)),
        (4990, 5010, (0, 1)),
        (3000, 40_000, (0, 1)),
        (3000, 4000, (0, 0)),
        (6000, 7000, (0, 0)),
    ],
)
def test_move_pushes_only_the_offers_that_cross_the_radius(
    customer, shopper, connect_socket, start_meters, end_meters, expected_counts
):
    send_position(shopper, start_meters)
    socket = connect_socket(shopper)
    create_posted_request(customer)
    initial_count = len(list_events(socket, "offer:new"))

    send_position(shopper, end_meters)

    new_count = len(list_events(socket, "offer:new")) - initial_count
    assert (new_count, len(list_events(socket, "offer:removed"))) == expected_counts


def test_expiry_is_pushed(shopper, connect_socket):
    socket = connect_socket(shopper)

    advance_time(minutes=10)

    assert list_events(socket, "presence:changed")[-1]["online"] is False


def test_position_reaches_only_the_parties(customer, shopper, stranger, join_order, clock):
    order_id = create_accepted_request(customer, shopper)
    customer_socket, stranger_socket = (
        join_order(customer, order_id),
        join_order(stranger, order_id),
    )

    send_position(shopper, 1000)

    assert list_events(customer_socket, "location:update") == [
        {"orderId": order_id, "recordedAt": clock.now.isoformat(), **build_position(1000)}
    ]
    assert list_events(stranger_socket, "location:update") == []


def test_late_position_is_not_broadcast(customer, shopper, join_order):
    socket = join_order(customer, create_accepted_request(customer, shopper))

    send_position(shopper, 1000, age_seconds=30)

    assert list_events(socket, "location:update") == []


def test_position_is_not_broadcast_after_a_release(customer, shopper, join_order):
    order_id = create_accepted_request(customer, shopper)
    socket = join_order(customer, order_id)
    run_action(shopper, order_id, "release", {"reason": "Too far"})

    send_position(shopper, 1000)

    assert list_events(socket, "location:update") == []


def test_position_is_not_broadcast_after_the_delivery(customer, shopper, join_order):
    order_id = create_delivering_request(customer, shopper)
    socket = join_order(customer, order_id)
    deliver_order(shopper, customer, order_id)

    send_position(shopper, 1000)

    assert list_events(socket, "location:update") == []


def test_only_the_courier_is_broadcast_after_a_handover(customer, shopper, courier, join_order):
    order_id = create_packed_request(customer, shopper)
    socket = join_order(customer, order_id)
    hand_over_order(shopper, courier, order_id)

    send_position(shopper, 4000)
    send_position(courier, 1000)

    (update,) = list_events(socket, "location:update")
    assert update["lat"] == build_position(1000)["lat"]
