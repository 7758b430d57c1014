import pytest

from tests.support.client import expect_success, get_error
from tests.support.orders import (
    NOT_ALLOWED,
    create_accepted_request,
    create_delivered_request,
    get_order,
    post_action,
)
from tumako.orders.enums import CLOSED_STATUSES, OrderAction, OrderStatus, OrderType, Party
from tumako.orders.models import Order
from tumako.orders.transition_table import TRANSITIONS, list_transitions

EXPECTED_TARGETS = {
    OrderType.REQUEST: {
        "draft": {"posted", "expired", "cancelled"},
        "posted": {"accepted", "cancelled", "failed"},
        "accepted": {"shopping", "posted", "cancelled", "failed"},
        "shopping": {"receipt_uploaded", "failed"},
        "receipt_uploaded": {"delivering", "handed_over", "shopping", "failed"},
        "delivering": {"delivered", "failed"},
        "handed_over": {"delivered", "failed"},
    },
    OrderType.CATALOGUE: {
        "draft": {"placed", "expired", "cancelled"},
        "placed": {"accepted", "rejected", "cancelled", "failed"},
        "accepted": {"preparing", "cancelled", "failed"},
        "preparing": {"ready", "cancelled", "failed"},
        "ready": {"picked_up", "cancelled", "failed"},
        "picked_up": {"delivered", "failed"},
    },
}


def list_source_statuses(order_type, party, action):
    return {
        status
        for status in EXPECTED_TARGETS[order_type]
        if action in list_transitions(Order(type=order_type, status=OrderStatus(status)), [party])
    }


@pytest.mark.parametrize("order_type", OrderType)
def test_each_status_leads_only_to_its_specified_targets(order_type):
    targets = {
        status: {row.target for row in TRANSITIONS[order_type] if status in row.sources} - {None}
        for status in EXPECTED_TARGETS[order_type]
    }

    assert targets == EXPECTED_TARGETS[order_type]


@pytest.mark.parametrize("order_type", OrderType)
@pytest.mark.parametrize("status", CLOSED_STATUSES)
def test_closed_order_has_no_transition(order_type, status):
    assert list_transitions(Order(type=order_type, status=status), list(Party)) == {}


@pytest.mark.parametrize(
    ("order_type", "party", "expected_statuses"),
    [
        (OrderType.REQUEST, Party.CUSTOMER, {"draft", "posted", "accepted"}),
        (OrderType.REQUEST, Party.SHOPPER, set()),
        (OrderType.CATALOGUE, Party.CUSTOMER, {"draft", "placed", "accepted"}),
        (OrderType.CATALOGUE, Party.VENDOR, {"accepted", "preparing", "ready"}),
        (OrderType.CATALOGUE, Party.COURIER, set()),
    ],
)
def test_cancellation_window_of_each_party(order_type, party, expected_statuses):
    assert list_source_statuses(order_type, party, OrderAction.CANCEL) == expected_statuses


def test_action_that_skips_a_status_changes_nothing(customer, shopper):
    order_id = create_accepted_request(customer, shopper)
    expected_order = get_order(customer, order_id)

    response = post_action(shopper, order_id, "start-delivery")

    assert get_error(response) == NOT_ALLOWED
    assert get_order(customer, order_id) == expected_order


def test_timeline_has_one_event_per_status(customer, shopper):
    order = get_order(customer, create_delivered_request(customer, shopper))

    assert [event["status"] for event in order["events"]] == [
        "posted",
        "accepted",
        "shopping",
        "receipt_uploaded",
        "delivering",
        "delivered",
    ]


def test_action_without_a_new_status_increments_the_revision(customer, shopper):
    order_id = create_accepted_request(customer, shopper)
    revision = get_order(customer, order_id)["revision"]

    expect_success(customer.put(f"/orders/{order_id}/call-permission", {"isCallAllowed": True}))

    assert get_order(shopper, order_id)["revision"] == revision + 1
