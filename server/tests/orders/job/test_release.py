import pytest

from tests.support.client import get_error
from tests.support.clock import advance_time
from tests.support.jobs import REASON, create_assigned_request
from tests.support.live_server import wait_until
from tests.support.orders import (
    NOT_ALLOWED,
    create_accepted_request,
    create_posted_request,
    get_order,
    post_action,
    run_action,
)
from tests.support.presence import list_offer_ids, put_presence


@pytest.fixture
def order_id(customer, shopper):
    return create_accepted_request(customer, shopper)


def list_pushed_order_ids(socket):
    return [offer["orderId"] for offer in socket.list_payloads("offer:new")]


def test_another_shopper_can_accept_a_released_job(shopper, other_shopper, order_id):
    post_action(shopper, order_id, "release", REASON)

    assert run_action(other_shopper, order_id, "accept-request")["status"] == "accepted"


def test_shopper_loses_access_to_a_released_job(shopper, order_id):
    post_action(shopper, order_id, "release", REASON)

    assert get_error(shopper.get(f"/orders/{order_id}")) == (404, "order_not_found")


def test_released_job_is_pushed_once_and_only_to_other_shoppers(
    customer, shopper, other_shopper, order_id, connect_socket
):
    sockets = [connect_socket(shopper), connect_socket(other_shopper)]

    post_action(shopper, order_id, "release", REASON)

    # Events arrive in order, so a later offer shows that no earlier one is still in flight.
    later_order_id = create_posted_request(customer)
    wait_until(lambda: all(later_order_id in list_pushed_order_ids(socket) for socket in sockets))
    assert list(map(list_pushed_order_ids, sockets)) == [
        [later_order_id],
        [order_id, later_order_id],
    ]


def test_released_job_is_listed_only_for_other_shoppers(shopper, other_shopper, order_id):
    post_action(shopper, order_id, "release", REASON)

    assert list_offer_ids(shopper) == []
    assert list_offer_ids(other_shopper) == [order_id]


def test_released_delivery_is_listed_only_for_other_couriers(
    customer, shopper, courier, other_courier
):
    order_id = create_assigned_request(customer, shopper, courier)

    post_action(courier, order_id, "release-delivery", REASON)

    assert list_offer_ids(courier, "courier") == []
    assert list_offer_ids(other_courier, "courier") == [order_id]


def test_job_that_was_not_started_in_time_is_listed_for_its_shopper(shopper, order_id):
    advance_time(minutes=45)

    put_presence(shopper)

    assert list_offer_ids(shopper) == [order_id]


def test_release_needs_a_reason(shopper, order_id):
    response = post_action(shopper, order_id, "release", {"reason": "  "})

    assert list(response.json["fields"]) == ["reason"]


def test_customer_does_not_see_the_reason(customer, shopper, order_id):
    post_action(shopper, order_id, "release", REASON)

    order = get_order(customer, order_id)

    assert order["status"] == "posted"
    assert REASON["reason"] not in str(order)


def test_replayed_release_leaves_the_next_shopper_assigned(shopper, other_shopper, order_id):
    post_action(shopper, order_id, "release", REASON, idempotency_key="key")
    run_action(other_shopper, order_id, "accept-request")

    response = post_action(shopper, order_id, "release", REASON, idempotency_key="key")

    assert response.status_code == 204
    assert get_order(other_shopper, order_id)["status"] == "accepted"


def test_job_cannot_be_released_once_shopping(shopper, order_id):
    run_action(shopper, order_id, "start-shopping")

    assert get_error(post_action(shopper, order_id, "release", REASON)) == NOT_ALLOWED
