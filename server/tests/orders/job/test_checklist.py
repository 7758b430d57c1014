from uuid import uuid4

import pytest

from tests.support.client import expect_success, get_error
from tests.support.jobs import get_first_item, propose_substitute, put_first_item
from tests.support.orders import (
    NOT_ALLOWED,
    create_accepted_request,
    create_delivering_request,
    create_packed_request,
    get_balances,
    post_action,
    post_receipt,
    run_action,
)
from tumako.orders.ledger import list_mismatches

FOUND = {"status": "found", "priceNgwee": 4_000}


def test_customer_sees_a_found_item_with_its_price(customer, shopper, order_id):
    put_first_item(shopper, order_id, FOUND)

    assert get_first_item(customer, order_id).items() >= FOUND.items()


@pytest.mark.parametrize("status", ["missing", "pending"])
def test_changing_a_found_item_drops_its_price(shopper, order_id, status):
    put_first_item(shopper, order_id, FOUND)

    item = put_first_item(shopper, order_id, FOUND | {"status": status}).json["items"][0]

    assert (item["status"], item["priceNgwee"]) == (status, None)


def test_replayed_mark_does_not_undo_a_later_one(shopper, order_id):
    put_first_item(shopper, order_id, FOUND, idempotency_key="first")
    put_first_item(shopper, order_id, {"status": "missing"})

    response = put_first_item(shopper, order_id, FOUND, idempotency_key="first")

    assert response.json["items"][0]["status"] == "missing"


@pytest.mark.parametrize(
    ("field", "value"), [("status", "substituted"), ("priceNgwee", -1), ("priceNgwee", 40.5)]
)
def test_invalid_mark_names_its_field(shopper, order_id, field, value):
    response = put_first_item(shopper, order_id, FOUND | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_unknown_item_is_not_found(shopper, order_id):
    response = shopper.put(f"/orders/{order_id}/items/{uuid4()}", FOUND)

    assert get_error(response) == (404, "item_not_found")


def test_customer_cannot_mark_items(customer, order_id):
    assert get_error(put_first_item(customer, order_id, FOUND)) == NOT_ALLOWED


@pytest.mark.parametrize("create_request", [create_accepted_request, create_delivering_request])
def test_items_are_marked_only_while_shopping(customer, shopper, create_request):
    order_id = create_request(customer, shopper)

    assert get_error(put_first_item(shopper, order_id, FOUND)) == NOT_ALLOWED


def test_delivery_waits_for_every_item_to_be_marked(shopper, order_id):
    expect_success(post_receipt(shopper, order_id, 4_000))

    assert get_error(post_action(shopper, order_id, "start-delivery")) == NOT_ALLOWED


def test_delivery_waits_for_an_open_substitute(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    propose_substitute(shopper, order_id)

    assert get_error(post_action(shopper, order_id, "start-delivery")) == NOT_ALLOWED


def test_nothing_available_fails_the_order_with_a_full_refund(customer, shopper, order_id):
    order = run_action(shopper, order_id, "nothing-available")

    assert (order["status"], order["closeReason"]) == ("failed", "nothing_available")
    assert (get_balances(customer), get_balances(shopper)) == ((44_500, 0), (0, 0))
    assert list_mismatches() == []


def test_nothing_available_is_refused_after_a_receipt(shopper, order_id):
    expect_success(post_receipt(shopper, order_id, 4_000))

    assert get_error(post_action(shopper, order_id, "nothing-available")) == NOT_ALLOWED
