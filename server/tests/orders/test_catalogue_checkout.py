from decimal import Decimal

import pytest

from tests.fakes.mobile_money import ProviderMode
from tests.support.catalogue import (
    build_hours,
    create_product,
    delete_product,
    get_stock,
    update_product,
    update_store,
)
from tests.support.catalogue_orders import (
    advance_catalogue_order,
    build_checkout,
    create_catalogue_order,
)
from tests.support.client import expect_success, get_error
from tests.support.database import get_row, list_rows
from tests.support.orders import (
    MOBILE_MONEY,
    build_position,
    get_balances,
    get_order,
    post_action,
    run_action,
)
from tumako.orders.ledger import list_mismatches
from tumako.orders.models import Order, OrderItem

STORE_CHANGES = [
    ({"status": "paused"}, "store_paused"),
    ({"hours": build_hours("18:00", "02:00")}, "store_closed"),
    (build_position(15_010), "store_too_far"),
]
PRODUCT_CHANGES = [
    ({"stock_delta": -2}, "insufficient_stock"),
    ({"stock_delta": -3}, "product_sold_out"),
    ({"hidden": True}, "product_removed"),
]


@pytest.fixture
def product_id(vendor):
    return create_product(vendor, commission_pct=Decimal("12.5"))


@pytest.fixture
def checkout(customer, vendor, product_id):
    return build_checkout(customer, vendor, {product_id: 2})


@pytest.fixture
def draft_id(customer, checkout):
    return expect_success(customer.post("/orders", checkout))["id"]


def test_stock_is_taken_at_payment_and_not_before(customer, product_id, draft_id):
    assert get_stock(product_id) == 3

    run_action(customer, draft_id, "payments", MOBILE_MONEY)

    assert (get_order(customer, draft_id)["status"], get_stock(product_id)) == ("placed", 1)


def test_draft_keeps_its_price_and_rate(customer, vendor, product_id, draft_id, provider):
    update_product(vendor, product_id, price_ngwee=9_000, commission_pct=Decimal(30))

    run_action(customer, draft_id, "payments", MOBILE_MONEY)

    assert provider.list_amounts("charge") == [12_400]
    assert get_row(OrderItem).commission_pct == Decimal("12.5")


@pytest.mark.parametrize(("price_ngwee", "expected_total"), [(6_000, 14_400), (4_000, 10_400)])
def test_changed_total_is_refused_with_the_new_one(
    customer, vendor, product_id, checkout, price_ngwee, expected_total
):
    update_product(vendor, product_id, price_ngwee=price_ngwee)

    response = customer.post("/orders", checkout)

    assert get_error(response) == (409, "total_changed")
    assert response.json["details"] == {"totalNgwee": expected_total}
    assert list_rows(Order) == []


@pytest.mark.parametrize(("changes", "expected_code"), STORE_CHANGES)
def test_checkout_refuses_an_unavailable_store(customer, vendor, checkout, changes, expected_code):
    update_store(vendor, **changes)

    assert get_error(customer.post("/orders", checkout)) == (409, expected_code)


@pytest.mark.parametrize(("changes", "expected_code"), PRODUCT_CHANGES)
def test_checkout_refuses_an_unavailable_product(
    customer, vendor, product_id, checkout, changes, expected_code
):
    update_product(vendor, product_id, **changes)

    assert get_error(customer.post("/orders", checkout)) == (409, expected_code)


@pytest.mark.parametrize(("changes", "expected_code"), STORE_CHANGES)
def test_paying_later_checks_the_store(
    customer, vendor, draft_id, provider, changes, expected_code
):
    update_store(vendor, **changes)

    response = post_action(customer, draft_id, "payments", MOBILE_MONEY)

    assert get_error(response) == (409, expected_code)
    assert provider.list_amounts("charge") == []


@pytest.mark.parametrize(("changes", "expected_code"), PRODUCT_CHANGES)
def test_paying_later_checks_the_stock(
    customer, vendor, product_id, draft_id, provider, changes, expected_code
):
    update_product(vendor, product_id, **changes)

    response = post_action(customer, draft_id, "payments", MOBILE_MONEY)

    assert get_error(response) == (409, expected_code)
    assert provider.list_amounts("charge") == []


def test_total_above_the_maximum_is_refused(customer, vendor):
    quantities = {create_product(vendor, price_ngwee=10_000_000, stock=99): 99 for _ in range(3)}

    response = customer.post("/orders", build_checkout(customer, vendor, quantities))

    assert get_error(response) == (422, "order_too_large")


def test_unchanged_cart_returns_to_its_draft(customer, checkout, draft_id):
    order = expect_success(customer.post("/orders", checkout | {"previousOrderId": draft_id}))

    assert order["id"] == draft_id
    assert len(list_rows(Order)) == 1


def test_changed_cart_cancels_its_draft(customer, checkout, draft_id):
    changes = {"previousOrderId": draft_id, "address": "House 18, Burma Road"}

    order = expect_success(customer.post("/orders", checkout | changes))

    assert (order["status"], get_order(customer, draft_id)["status"]) == ("draft", "cancelled")


def test_draft_with_a_pending_payment_is_not_replaced(customer, checkout, draft_id, provider):
    provider.set_mode(ProviderMode.SLOW)
    run_action(customer, draft_id, "payments", MOBILE_MONEY)
    changes = {"previousOrderId": draft_id, "address": "House 18, Burma Road"}

    response = customer.post("/orders", checkout | changes)

    assert get_error(response) == (409, "previous_payment_pending")


def test_draft_of_another_customer_cannot_be_replaced(stranger, checkout, draft_id):
    response = stranger.post("/orders", checkout | {"previousOrderId": draft_id})

    assert get_error(response) == (404, "order_not_found")


def test_order_of_a_deleted_product_is_delivered_and_settled(customer, vendor, product_id):
    order_id = create_catalogue_order(customer, vendor, "placed", {product_id: 2})
    delete_product(vendor, product_id)

    advance_catalogue_order(customer, vendor, order_id, "delivered")

    assert get_order(customer, order_id)["items"][0]["name"] == "Tomatoes, 1 kg"
    assert get_balances(vendor) == (0, 10_000 + 1_920)
    assert list_mismatches() == []


def test_order_of_a_deleted_product_can_be_cancelled(customer, vendor, product_id):
    order_id = create_catalogue_order(customer, vendor, "placed", {product_id: 2})
    delete_product(vendor, product_id)

    advance_catalogue_order(customer, vendor, order_id, "cancelled")

    assert get_balances(customer) == (12_400, 0)
