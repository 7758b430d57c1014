from functools import partial

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.jobs import REASON, create_assigned_request
from tests.support.notifications import count_notifications
from tests.support.orders import (
    NOT_ALLOWED,
    bring_online,
    create_packed_request,
    get_order,
    hand_over_order,
    post_action,
    run_action,
)
from tests.support.presence import list_offer_ids


@pytest.fixture
def offered_order_id(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "courier-offer")
    return order_id


@pytest.fixture
def assigned_order_id(customer, shopper, courier):
    return create_assigned_request(customer, shopper, courier)


def delete_offer(shopper, order_id):
    return shopper.delete(f"/orders/{order_id}/courier-offer")


def test_offer_is_listed_for_couriers_only(courier, other_shopper, offered_order_id):
    assert list_offer_ids(courier, "courier") == [offered_order_id]
    assert list_offer_ids(other_shopper, "shopper") == []


def test_request_without_a_receipt_cannot_be_offered(shopper, order_id):
    assert get_error(post_action(shopper, order_id, "courier-offer")) == NOT_ALLOWED


def test_shopper_cannot_deliver_while_the_offer_is_open(shopper, offered_order_id):
    assert get_error(post_action(shopper, offered_order_id, "start-delivery")) == NOT_ALLOWED


def test_withdrawn_offer_lets_the_shopper_deliver(shopper, courier, offered_order_id):
    order = delete_offer(shopper, offered_order_id).json

    assert "start_delivery" in order["allowedActions"]
    assert list_offer_ids(courier, "courier") == []


def test_withdrawal_removes_a_courier_who_accepted(shopper, courier, assigned_order_id):
    delete_offer(shopper, assigned_order_id)

    assert courier.get(f"/orders/{assigned_order_id}").status_code == 404
    assert count_notifications(courier, "job_removed") == 1


def test_acceptance_racing_a_withdrawal_leaves_no_courier(shopper, courier, offered_order_id):
    run_concurrently(
        [
            partial(post_action, courier, offered_order_id, "accept-delivery"),
            partial(delete_offer, shopper, offered_order_id),
        ]
    )

    order = get_order(shopper, offered_order_id)
    assert (order["courier"], order["offeredAt"]) == (None, None)


@pytest.mark.parametrize("party", ["customer", "shopper"])
def test_party_cannot_accept_as_the_courier(request, offered_order_id, party):
    client = bring_online(request.getfixturevalue(party), "courier")

    assert get_error(post_action(client, offered_order_id, "accept-delivery")) == (409, "own_order")


def test_released_delivery_is_offered_again(shopper, courier, other_courier, assigned_order_id):
    post_action(courier, assigned_order_id, "release-delivery", REASON)

    assert list_offer_ids(other_courier, "courier") == [assigned_order_id]
    assert count_notifications(shopper, "courier_released") == 1


def test_delivery_cannot_be_released_or_withdrawn_after_pickup(shopper, courier, assigned_order_id):
    hand_over_order(shopper, courier, assigned_order_id)

    responses = [
        post_action(courier, assigned_order_id, "release-delivery", REASON),
        delete_offer(shopper, assigned_order_id),
    ]

    assert [get_error(response) for response in responses] == [NOT_ALLOWED] * 2
