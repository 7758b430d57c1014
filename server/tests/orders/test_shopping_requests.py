from functools import partial

import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import list_rows
from tests.support.orders import (
    MOBILE_MONEY,
    PIN,
    REQUEST,
    bring_online,
    create_accepted_request,
    post_action,
)
from tests.support.presence import put_presence
from tumako.core.geo import METERS_PER_DEGREE, Point, snap_to_grid
from tumako.orders.models import Order


def get_quote(client, **overrides):
    query = {"itemCount": 5, "budgetCapNgwee": 40_000} | overrides
    return client.get("/requests/quote", query_string=query)


def count_shoppers(client, pin=PIN):
    return expect_success(client.get("/requests/availability", query_string=pin))["shopperCount"]


@pytest.mark.parametrize(
    ("item_count", "expected_fee_ngwee"), [(1, 4_500), (10, 4_500), (11, 4_700), (50, 12_500)]
)
def test_fee_grows_from_the_eleventh_item(customer, item_count, expected_fee_ngwee):
    assert get_quote(customer, itemCount=item_count).json == {
        "feeNgwee": expected_fee_ngwee,
        "totalNgwee": 40_000 + expected_fee_ngwee,
    }


@pytest.mark.parametrize("cap_ngwee", [2_000, 300_000])
def test_cap_range_is_inclusive(customer, cap_ngwee):
    assert get_quote(customer, budgetCapNgwee=cap_ngwee).json["totalNgwee"] == cap_ngwee + 4_500


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("itemCount", 0),
        ("itemCount", 51),
        ("itemCount", "five"),
        ("budgetCapNgwee", 1_999),
        ("budgetCapNgwee", 300_001),
        ("budgetCapNgwee", 10**30),
        ("budgetCapNgwee", "400.50"),
    ],
)
def test_invalid_quote_parameter_is_named(customer, field, value):
    response = get_quote(customer, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_request_starts_as_a_priced_draft(customer):
    order = expect_success(customer.post("/requests", REQUEST))

    assert (order["status"], order["feeNgwee"], order["dueNgwee"]) == ("draft", 4_500, 44_500)
    assert order["allowedActions"] == ["pay", "cancel"]


def test_items_keep_their_text_and_sequence(customer):
    items = ["  2 bars of soap ", "<b>salt</b>", "Robert'); --", "🍅 tomatoes"]

    order = expect_success(customer.post("/requests", REQUEST | {"items": items}))

    assert [item["name"] for item in order["items"]] == [item.strip() for item in items]


def test_blank_preferred_store_is_stored_as_none(customer):
    order = expect_success(customer.post("/requests", REQUEST | {"preferredStore": "  "}))

    assert order["preferredStore"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("storeType", "butchery"),
        ("storeType", ["market"]),
        ("items", []),
        ("items", "tomatoes"),
        ("items", ["salt", " "]),
        ("items", ["x" * 121]),
        ("items", [None]),
        ("items", ["salt\0"]),
        ("items", ["salt"] * 51),
        ("budgetCapNgwee", 1_999),
        ("budgetCapNgwee", 300_001),
        ("budgetCapNgwee", 2**63),
        ("budgetCapNgwee", 4000.5),
        ("budgetCapNgwee", True),
        ("address", ""),
        ("address", "x" * 301),
        ("preferredStore", "x" * 81),
        ("lat", 0),
        ("lat", "NaN"),
        ("lng", None),
        ("feeNgwee", 0),
    ],
)
def test_invalid_request_field_is_named_and_nothing_is_stored(customer, field, value):
    response = customer.post("/requests", REQUEST | {field: value})

    assert response.status_code == 422
    assert [name.split(".")[0] for name in response.json["fields"]] == [field]
    assert list_rows(Order) == []


def test_deletion_request_blocks_a_new_request(create_client, clock):
    customer = create_client(deletion_requested_at=clock.get_now())

    assert get_error(customer.post("/requests", REQUEST)) == (403, "deletion_requested")


def test_replay_after_lost_responses_makes_one_order_and_one_charge(customer, provider):
    for _ in range(2):
        order = expect_success(customer.post("/requests", REQUEST, idempotency_key="create"))
        expect_success(
            post_action(customer, order["id"], "payments", MOBILE_MONEY, idempotency_key="pay")
        )

    assert [order.status for order in list_rows(Order)] == ["posted"]
    assert provider.list_amounts("charge") == [44_500]


def test_concurrent_replays_make_one_order(customer):
    send_request = partial(customer.post, "/requests", REQUEST, idempotency_key="create")

    responses = run_concurrently([send_request] * 5)

    (order,) = list_rows(Order)
    assert {response.json["id"] for response in responses} == {str(order.id)}


def test_key_reused_for_another_list_is_refused(customer):
    customer.post("/requests", REQUEST, idempotency_key="create")

    response = customer.post("/requests", REQUEST | {"items": ["salt"]}, idempotency_key="create")

    assert get_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize(("distance_meters", "expected_count"), [(4_700, 1), (5_300, 0)])
def test_availability_counts_shoppers_within_5_km(
    customer, stranger, distance_meters, expected_count
):
    bring_online(stranger, "shopper", distance_meters)

    assert count_shoppers(customer) == expected_count


@pytest.mark.parametrize("offset_meters", [-200, 200])
def test_availability_is_the_same_throughout_a_shoppers_grid_cell(customer, shopper, offset_meters):
    lat, lng = snap_to_grid(Point(**PIN))
    put_presence(shopper, lat=lat + offset_meters / METERS_PER_DEGREE, lng=lng)

    assert count_shoppers(customer, {"lat": lat + 4_990 / METERS_PER_DEGREE, "lng": lng}) == 1


def test_availability_excludes_the_caller(shopper):
    assert count_shoppers(shopper) == 0


def test_availability_excludes_a_shopper_with_a_job(customer, shopper, stranger):
    create_accepted_request(stranger, shopper)

    assert count_shoppers(customer) == 0


@pytest.mark.usefixtures("courier")
def test_availability_excludes_couriers(customer):
    assert count_shoppers(customer) == 0
