import pytest

from tests.support.catalogue import create_product, create_store
from tests.support.catalogue_orders import build_cart, build_checkout, get_nearby, get_quote
from tests.support.client import expect_success
from tests.support.database import count_queries

SESSION_QUERY_COUNT = 1


@pytest.mark.parametrize("store_count", [1, 6])
@pytest.mark.parametrize(
    ("path", "query", "expected_count"),
    [
        ("/stores", {}, 1),
        ("/products", {}, 1),
        ("/products/search", {"query": "tomatoes"}, 1),
        ("/products/search", {"query": "tomtoes"}, 3),
    ],
)
def test_list_has_a_fixed_query_count(
    customer, create_client, store_count, path, query, expected_count
):
    for _ in range(store_count):
        vendor = create_client()
        create_store(vendor)
        create_product(vendor)

    query_count = count_queries(lambda: get_nearby(customer, path, **query))

    assert query_count == SESSION_QUERY_COUNT + expected_count


def test_product_detail_takes_one_query(customer, vendor):
    product_id = create_product(vendor)

    query_count = count_queries(lambda: expect_success(customer.get(f"/products/{product_id}")))

    assert query_count == SESSION_QUERY_COUNT + 1


def test_quote_query_count_does_not_grow_with_the_cart(customer, vendor):
    def count_quote_queries(line_count):
        cart = build_cart(vendor, {create_product(vendor): 1 for _ in range(line_count)})
        return count_queries(lambda: get_quote(customer, cart))

    assert count_quote_queries(1) == count_quote_queries(8)


def test_checkout_query_count_does_not_grow_with_the_cart(customer, vendor):
    def count_checkout_queries(line_count):
        quantities = {create_product(vendor): 1 for _ in range(line_count)}
        checkout = build_checkout(customer, vendor, quantities)
        return count_queries(lambda: expect_success(customer.post("/orders", checkout)))

    assert count_checkout_queries(1) == count_checkout_queries(8)
