import pytest

from tests.support.client import expect_success
from tests.support.database import count_queries
from tests.support.orders import (
    create_accepted_request,
    create_draft_request,
    create_posted_request,
    run_action,
)


def get_page(client, **query):
    return expect_success(client.get("/orders", query_string=query))


def list_order_ids(client, **query):
    return [order["id"] for order in get_page(client, **query)["items"]]


def test_newest_order_is_first(customer, clock):
    older_id = create_draft_request(customer)
    clock.advance(minutes=1)
    newer_id = create_draft_request(customer)

    assert list_order_ids(customer) == [newer_id, older_id]


def test_pages_cover_orders_with_equal_timestamps_exactly_once(customer, clock):
    expected_ids = [create_draft_request(customer) for _ in range(4)]
    first_page = get_page(customer, limit=2)
    clock.advance(minutes=1)
    create_draft_request(customer)

    second_page = get_page(customer, limit=2, cursor=first_page["nextCursor"])

    order_ids = [order["id"] for order in first_page["items"] + second_page["items"]]
    assert (sorted(order_ids), second_page["nextCursor"]) == (sorted(expected_ids), None)


def test_is_open_separates_drafts_and_active_orders_from_closed_ones(customer):
    open_ids = {create_draft_request(customer), create_posted_request(customer)}
    closed_id = run_action(customer, create_posted_request(customer), "cancel")["id"]

    assert set(list_order_ids(customer, isOpen=True)) == open_ids
    assert list_order_ids(customer, isOpen=False) == [closed_id]


def test_cancelled_unpaid_draft_is_not_listed(customer):
    run_action(customer, create_draft_request(customer), "cancel")

    assert list_order_ids(customer) == []


def test_each_role_lists_only_its_own_orders(customer, shopper):
    order_id = create_accepted_request(customer, shopper)

    assert list_order_ids(shopper, role="shopper") == [order_id]
    assert list_order_ids(shopper, role="customer") == []
    assert list_order_ids(customer, role="shopper") == []


def test_summary_previews_the_first_three_items(customer):
    create_draft_request(customer, items=["salt", "sugar", "rice", "beans"])

    (order,) = get_page(customer)["items"]

    assert [item["name"] for item in order["previewItems"]] == ["salt", "sugar", "rice"]
    assert order["itemCount"] == 4


def test_query_count_is_independent_of_the_row_count(customer):
    create_draft_request(customer)
    expected_count = count_queries(lambda: get_page(customer))
    for _ in range(5):
        create_posted_request(customer)

    assert count_queries(lambda: get_page(customer)) == expected_count


@pytest.mark.parametrize(
    ("field", "value"),
    [("limit", 0), ("limit", 51), ("cursor", "page-2"), ("role", "admin"), ("isOpen", "maybe")],
)
def test_invalid_parameter_is_named(customer, field, value):
    response = customer.get("/orders", query_string={field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
