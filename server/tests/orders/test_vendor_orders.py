import pytest

from tests.support.catalogue import create_product, create_store, get_stock
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import count_queries
from tests.support.orders import NOT_ALLOWED, get_balances, get_order, post_action, run_action
from tumako.orders.ledger import list_mismatches

REASON = {"reason": "Out of stock"}


def list_orders(vendor, stage):
    return expect_success(vendor.get("/vendor/orders", query_string={"stage": stage}))["items"]


def list_statuses(vendor, stage):
    return {order["status"] for order in list_orders(vendor, stage)}


def test_each_status_is_in_its_stage(vendor, customer):
    expected_statuses = {
        "new": {"placed"},
        "preparing": {"accepted", "preparing"},
        "ready": {"ready", "picked_up"},
        "done": {"delivered", "rejected", "cancelled"},
    }
    for status in {"draft"}.union(*expected_statuses.values()):
        create_catalogue_order(customer, vendor, status)

    assert {stage: list_statuses(vendor, stage) for stage in expected_statuses} == expected_statuses
    assert vendor.get("/vendor/order-counts").json == {"new": 1, "preparing": 2, "ready": 2}


def test_order_cancelled_before_payment_is_not_listed(vendor, customer):
    run_action(customer, create_catalogue_order(customer, vendor, "draft"), "cancel", {})

    assert list_orders(vendor, "done") == []


def test_new_order_shows_its_earning_before_acceptance(vendor, customer):
    create_catalogue_order(customer, vendor)

    (order,) = list_orders(vendor, "new")

    assert order["earningNgwee"] == 10_000
    assert order["allowedActions"] == ["accept_order", "reject_order"]


def test_query_count_does_not_grow_with_the_list(vendor, create_client):
    create_catalogue_order(create_client(), vendor)
    query_count = count_queries(lambda: list_orders(vendor, "new"))
    for _ in range(4):
        create_catalogue_order(create_client(), vendor)

    assert count_queries(lambda: list_orders(vendor, "new")) == query_count


@pytest.mark.parametrize("body", [{}, {"reason": " \n"}])
@pytest.mark.parametrize(("status", "path"), [("placed", "reject"), ("preparing", "cancel")])
def test_closing_an_order_needs_a_reason(vendor, customer, status, path, body):
    order_id = create_catalogue_order(customer, vendor, status)

    response = post_action(vendor, order_id, path, body)

    assert (response.status_code, list(response.json["fields"])) == (422, ["reason"])


@pytest.mark.parametrize(
    ("idempotency_key", "expected_codes"), [("tap-1", [200] * 4), (None, [200, 409, 409, 409])]
)
def test_repeated_reject_restocks_and_refunds_once(
    vendor, customer, idempotency_key, expected_codes
):
    product_id = create_product(vendor, stock=3)
    order_id = create_catalogue_order(customer, vendor, quantities={product_id: 2})

    responses = run_concurrently(
        [lambda: post_action(vendor, order_id, "reject", REASON, idempotency_key=idempotency_key)]
        * 4
    )

    assert sorted(response.status_code for response in responses) == expected_codes
    assert get_stock(product_id) == 3
    assert get_balances(customer) == (12_400, 0)
    assert list_mismatches() == []


def test_reject_racing_the_customers_cancellation_refunds_once(vendor, customer):
    product_id = create_product(vendor, stock=3)
    order_id = create_catalogue_order(customer, vendor, quantities={product_id: 2})

    run_concurrently(
        [
            lambda: post_action(vendor, order_id, "reject", REASON),
            lambda: post_action(customer, order_id, "cancel", {}),
        ]
    )

    assert get_stock(product_id) == 3
    assert get_balances(customer) == (12_400, 0)


def test_cancelling_a_ready_order_restocks_and_tells_the_customer_why(vendor, customer):
    product_id = create_product(vendor, stock=3)
    order_id = create_catalogue_order(customer, vendor, "ready", {product_id: 2})

    run_action(vendor, order_id, "cancel", REASON)

    order = get_order(customer, order_id)
    assert (order["closeReason"], order["closeNote"]) == ("vendor_cancelled", "Out of stock")
    assert get_stock(product_id) == 3


@pytest.mark.parametrize(
    ("status", "path"),
    [
        ("placed", "mark-ready"),
        ("accepted", "reject"),
        ("cancelled", "accept"),
        ("picked_up", "cancel"),
    ],
)
def test_action_is_refused_in_the_wrong_status(vendor, customer, status, path):
    order_id = create_catalogue_order(customer, vendor, status)

    assert get_error(post_action(vendor, order_id, path, REASON)) == NOT_ALLOWED


def test_customer_cannot_accept_their_order(vendor, customer):
    response = post_action(customer, create_catalogue_order(customer, vendor), "accept")

    assert get_error(response) == NOT_ALLOWED


@pytest.mark.parametrize("path", ["accept", "reject", "start-preparing", "mark-ready", "cancel"])
def test_vendor_cannot_access_another_stores_order(vendor, customer, stranger, path):
    create_store(stranger)
    order_id = create_catalogue_order(customer, vendor)

    assert get_error(post_action(stranger, order_id, path, REASON)) == (404, "order_not_found")
    assert list_orders(stranger, "new") == []


def test_vendor_who_delivers_earns_the_delivery_share(vendor, customer):
    create_catalogue_order(customer, vendor, "delivered")

    assert get_balances(vendor) == (0, 11_920)


def test_courier_who_delivers_earns_the_delivery_share(vendor, customer, courier):
    create_catalogue_order(customer, vendor, "delivered", courier=courier)

    assert (get_balances(vendor), get_balances(courier)) == ((0, 10_000), (0, 1_920))
