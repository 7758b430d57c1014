from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.catalogue import (
    build_hours,
    create_product,
    create_store,
    delete_product,
    update_store,
)
from tests.support.catalogue_orders import get_nearby, list_names
from tests.support.client import get_error
from tests.support.orders import PIN, build_position


def read_all_pages(client, path, **query):
    names, cursor = [], {}
    while True:
        page = get_nearby(client, path, limit=2, **cursor, **query)
        names += [item["name"] for item in page["items"]]
        if page["nextCursor"] is None:
            return names
        cursor = {"cursor": page["nextCursor"]}


@pytest.fixture
def create_vendor(create_client):
    def create_vendor_at(distance_meters, **column_values):
        client = create_client()
        name = f"Store {distance_meters}"
        create_store(client, name=name, **build_position(distance_meters), **column_values)
        return client

    return create_vendor_at


def test_stores_within_15_km_are_listed_nearest_first(customer, create_vendor):
    for distance_meters in (15_000, 200, 15_010, 3000, 900):
        create_vendor(distance_meters)

    names = read_all_pages(customer, "/stores")

    assert names == ["Store 200", "Store 900", "Store 3000", "Store 15000"]


@pytest.mark.parametrize(
    ("distance_meters", "expected_fee"), [(600, 2400), (1000, 2400), (1001, 2800), (15_000, 8000)]
)
def test_fee_counts_started_kilometers(customer, create_vendor, distance_meters, expected_fee):
    create_vendor(distance_meters)

    (store,) = get_nearby(customer, "/stores")["items"]

    assert (store["distanceMeters"], store["feeNgwee"]) == (distance_meters, expected_fee)


def test_feed_merges_stores_newest_first(customer, create_vendor, clock):
    vendors = [create_vendor(500), create_vendor(9000)]
    for index, vendor_index in enumerate([0, 0, 0, 1, 0, 1, 1]):
        clock.advance(seconds=1)
        create_product(vendors[vendor_index], name=f"Product {index}")

    names = read_all_pages(customer, "/products")

    assert names == [f"Product {index}" for index in reversed(range(7))]


@pytest.mark.parametrize("interval_seconds", [0, 1])
def test_feed_of_more_stores_than_a_page_holds_omits_no_product(
    customer, create_vendor, clock, interval_seconds
):
    vendors = [create_vendor(100 * index) for index in range(1, 6)]
    for index, vendor_index in enumerate([4, 0, 1, 1, 2, 3, 4, 0, 0]):
        clock.advance(seconds=interval_seconds)
        create_product(vendors[vendor_index], name=f"Product {index}")

    names = read_all_pages(customer, "/products")

    assert sorted(names) == [f"Product {index}" for index in range(9)]


def test_feed_pages_through_products_with_one_creation_time(customer, vendor):
    expected_names = [f"Product {index}" for index in range(5)]
    for name in expected_names:
        create_product(vendor, name=name)

    assert sorted(read_all_pages(customer, "/products")) == expected_names


@pytest.mark.parametrize("query", ["tomatoes", "tomtoes"])
def test_search_pages_without_gaps_or_repeats(customer, create_vendor, query):
    expected_names = [f"Tomatoes {index}" for index in range(1, 6)]
    for index, name in enumerate(expected_names):
        create_product(create_vendor(100 * index), name=name)

    assert read_all_pages(customer, "/products/search", query=query) == expected_names


def test_feed_includes_the_callers_store_beyond_the_nearest(create_vendor, settings, monkeypatch):
    monkeypatch.setattr(settings, "feed_store_count", 1)
    create_product(create_vendor(100), name="Bread")
    create_product(create_vendor(200), name="Eggs")
    distant_vendor = create_vendor(9000)
    create_product(distant_vendor, name="Kapenta")

    assert sorted(list_names(distant_vendor, "/products")) == ["Bread", "Kapenta"]


def test_nearest_store_is_measured_on_the_ground(
    customer, create_client, create_vendor, settings, monkeypatch
):
    """In Lusaka, 0.0092 degrees of longitude are 986 m, and 1,000 m are 0.009 of latitude."""
    monkeypatch.setattr(settings, "feed_store_count", 1)
    create_product(create_vendor(1000), name="Bread")
    eastern_vendor = create_client()
    create_store(eastern_vendor, lat=PIN["lat"], lng=PIN["lng"] + 0.0092)
    create_product(eastern_vendor, name="Eggs")

    assert list_names(customer, "/products") == ["Eggs"]


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/products", {}),
        ("/products/search", {"query": "kapenta"}),
        ("/products/search", {"query": "k"}),
        ("/products/search", {"query": "kapneta"}),
    ],
)
def test_product_beyond_the_delivery_range_is_not_listed(customer, create_vendor, path, query):
    create_product(create_vendor(15_010), name="Kapenta")

    assert list_names(customer, path, **query) == []


def test_search_reaches_stores_beyond_the_feed(customer, create_vendor, settings, monkeypatch):
    monkeypatch.setattr(settings, "feed_store_count", 1)
    monkeypatch.setattr(settings, "search_store_count", 1)
    create_product(create_vendor(100), name="Bread")
    create_product(create_vendor(9000), name="Kapenta")

    assert list_names(customer, "/products") == ["Bread"]
    assert list_names(customer, "/products/search", query="kapenta") == ["Kapenta"]


@pytest.mark.parametrize(
    ("path", "query", "expected_name"),
    [
        ("/stores", {}, "Store 200"),
        ("/products", {}, "Fresh bread"),
        ("/products/search", {"query": "fresh"}, "Fresh bread"),
    ],
)
def test_category_filters_by_store(customer, create_vendor, path, query, expected_name):
    create_product(create_vendor(100), name="Fresh maize")
    create_product(create_vendor(200, category="bakery"), name="Fresh bread")

    assert list_names(customer, path, category="bakery", **query) == [expected_name]


@pytest.mark.parametrize("column_values", [{"hidden": True}, {"block_reason": "Not allowed"}])
def test_unlisted_product_cannot_be_found(customer, vendor, column_values):
    product_id = create_product(vendor, **column_values)

    assert list_names(customer, "/products") == []
    assert list_names(customer, "/products/search", query="tomatoes") == []
    assert get_error(customer.get(f"/products/{product_id}")) == (404, "product_not_found")


def test_store_page_lists_only_its_own_listed_products(customer, create_client, vendor):
    baker = create_client()
    store_id = create_store(baker)
    create_product(baker, name="Bread")
    delete_product(baker, create_product(baker, name="Scones"))
    create_product(vendor)

    items = customer.get(f"/stores/{store_id}/products").json["items"]

    assert [item["name"] for item in items] == ["Bread"]


def test_paused_store_and_its_products_are_not_listed(customer, vendor):
    create_product(vendor)
    update_store(vendor, status="paused")

    assert list_names(customer, "/stores") == list_names(customer, "/products") == []


def test_closed_store_shows_its_products_with_the_opening_time(customer, vendor, clock):
    create_product(vendor)
    update_store(vendor, hours=build_hours("18:00", "02:00"))

    (product,) = get_nearby(customer, "/products")["items"]

    assert product["storeOpensAt"] == (clock.get_now() + timedelta(hours=8)).isoformat()


@pytest.mark.parametrize(("stock", "is_low_stock"), [(0, False), (5, True), (6, False)])
def test_product_reports_its_stock(customer, vendor, stock, is_low_stock):
    create_product(vendor, stock=stock)

    (product,) = get_nearby(customer, "/products")["items"]

    assert (product["stock"], product["isLowStock"]) == (stock, is_low_stock)


def test_product_detail_has_every_photo_and_the_store(customer, create_client):
    vendor = create_client(verified=True)
    store_id = create_store(vendor)
    photo_ids = [uuid4(), uuid4()]
    product_id = create_product(vendor, photo_ids=photo_ids)

    product = customer.get(f"/products/{product_id}").json

    assert (product["id"], product["name"]) == (product_id, "Tomatoes, 1 kg")
    assert product["photoUrls"] == [f"/media/{photo_id}" for photo_id in photo_ids]
    assert (product["store"]["id"], product["store"]["verified"]) == (store_id, True)


def test_store_beyond_the_delivery_range_has_no_fee(customer, create_client):
    store_id = create_store(create_client(), **build_position(20_000))

    store = get_nearby(customer, f"/stores/{store_id}")

    assert (store["distanceMeters"], store["feeNgwee"]) == (20_000, None)


@pytest.mark.parametrize("cursor", ["x", "9" * 12 + "_" + "a" * 32])
def test_malformed_cursor_is_refused(customer, cursor):
    response = customer.get("/stores", query_string={**PIN, "cursor": cursor})

    assert get_error(response) == (422, "invalid_input")
