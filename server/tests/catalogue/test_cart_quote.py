from uuid import uuid4

import pytest

from tests.support.catalogue import (
    build_hours,
    create_product,
    create_store,
    delete_product,
    update_store,
)
from tests.support.catalogue_orders import build_cart, get_quote
from tests.support.client import get_error
from tests.support.orders import build_position


def test_quote_adds_the_lines_and_the_fee(customer, vendor):
    quantities = {create_product(vendor): 2, create_product(vendor, price_ngwee=1_250): 3}

    quote = get_quote(customer, build_cart(vendor, quantities))

    assert [line["totalNgwee"] for line in quote["lines"]] == [10_000, 3_750]
    assert (quote["feeNgwee"], quote["totalNgwee"], quote["isAvailable"]) == (2_400, 16_150, True)


@pytest.mark.parametrize(("seen_price", "has_changed"), [(5_000, False), (4_500, True)])
def test_quote_reports_a_changed_price(customer, vendor, seen_price, has_changed):
    cart = build_cart(vendor, {create_product(vendor): 1})
    cart["lines"][0]["seenPriceNgwee"] = seen_price

    (line,) = get_quote(customer, cart)["lines"]

    assert (line["priceNgwee"], line["hasPriceChanged"]) == (5_000, has_changed)


@pytest.mark.parametrize(
    ("column_values", "expected_problem"),
    [
        ({"stock": 1}, "insufficient_stock"),
        ({"stock": 0}, "product_sold_out"),
        ({"hidden": True}, "product_removed"),
    ],
)
def test_quote_reports_a_line_problem(customer, vendor, column_values, expected_problem):
    quote = get_quote(customer, build_cart(vendor, {create_product(vendor, **column_values): 2}))

    assert (quote["lines"][0]["problem"], quote["isAvailable"]) == (expected_problem, False)


@pytest.mark.parametrize(
    ("column_values", "expected_problem"),
    [
        ({"status": "paused"}, "store_paused"),
        ({"hours": build_hours("18:00", "02:00")}, "store_closed"),
        (build_position(15_010), "store_too_far"),
    ],
)
def test_quote_reports_a_store_problem(customer, vendor, column_values, expected_problem):
    update_store(vendor, **column_values)

    quote = get_quote(customer, build_cart(vendor, {create_product(vendor): 1}))

    assert (quote["storeProblem"], quote["isAvailable"]) == (expected_problem, False)


def test_product_deleted_while_in_a_cart_leaves_the_other_lines_priced(customer, vendor):
    deleted_id = create_product(vendor)
    cart = build_cart(vendor, {deleted_id: 1, create_product(vendor): 1})
    delete_product(vendor, deleted_id)

    quote = get_quote(customer, cart)

    assert [line["problem"] for line in quote["lines"]] == ["product_removed", None]
    assert quote["subtotalNgwee"] == 5_000


def test_product_of_another_store_counts_as_removed(customer, vendor, create_client):
    other_vendor = create_client()
    create_store(other_vendor)

    quote = get_quote(customer, build_cart(vendor, {create_product(other_vendor): 1}))

    assert quote["lines"][0]["problem"] == "product_removed"


PRODUCT_ID = str(uuid4())


@pytest.mark.parametrize(
    "lines",
    [
        [],
        [{"productId": PRODUCT_ID, "quantity": 0}],
        [{"productId": PRODUCT_ID, "quantity": 1.5}],
        [{"productId": PRODUCT_ID, "quantity": 100}],
        [{"productId": PRODUCT_ID, "quantity": 1}] * 2,
        [{"productId": str(uuid4()), "quantity": 1} for _ in range(51)],
    ],
)
def test_malformed_lines_are_refused(customer, vendor, lines):
    response = customer.post("/cart/quote", build_cart(vendor, {}) | {"lines": lines})

    assert get_error(response) == (422, "invalid_input")
