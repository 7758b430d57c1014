from uuid import UUID

import pytest

from tests.support.catalogue import create_product, create_store, get_stock
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import count_queries, get_row
from tests.support.orders import get_order
from tumako.catalogue.models import Product
from tumako.catalogue.moderation import block_product, unblock_product
from tumako.core.database import commit_transaction
from tumako.notifications.models import Notification


def build_new_product(vendor, **overrides):
    photo_ids = [vendor.upload_image("product_photo")]
    return {
        "name": "Mangoes, 6",
        "priceNgwee": 5_000,
        "stock": 3,
        "photoIds": photo_ids,
    } | overrides


def patch_product(vendor, product_id, changes, **options):
    return vendor.patch(f"/vendor/products/{product_id}", changes, **options)


def get_page(vendor, **query):
    return expect_success(vendor.get("/vendor/products", query_string=query))


def list_names(vendor, **query):
    return sorted(product["name"] for product in get_page(vendor, **query)["items"])


def test_new_product_is_listed_with_its_values(vendor):
    new_product = build_new_product(vendor, commissionPct=12.5, description="Sweet")

    expect_success(vendor.post("/vendor/products", new_product))

    (product,) = get_page(vendor)["items"]
    assert {key: product[key] for key in new_product} == new_product


def test_replayed_request_creates_one_product(vendor):
    new_product = build_new_product(vendor)

    for _ in range(2):
        expect_success(vendor.post("/vendor/products", new_product, idempotency_key="entry-1"))

    assert list_names(vendor) == ["Mangoes, 6"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("priceNgwee", 0),
        ("priceNgwee", 50.5),
        ("priceNgwee", 10_000_001),
        ("stock", -1),
        ("stock", 100_000),
        ("commissionPct", -1),
        ("commissionPct", 30.01),
        ("commissionPct", 12.345),
        ("photoIds", []),
        ("photoIds", [UUID(int=1)] * 2),
        ("photoIds", [UUID(int=index) for index in range(7)]),
    ],
)
def test_invalid_value_is_refused_with_its_field(vendor, field_name, value):
    response = vendor.post("/vendor/products", build_new_product(vendor, **{field_name: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_product_needs_a_store(customer):
    response = customer.post("/vendor/products", build_new_product(customer))

    assert get_error(response) == (409, "store_required")


def test_another_users_photo_is_refused(vendor, stranger):
    response = vendor.post("/vendor/products", build_new_product(stranger))

    assert get_error(response) == (422, "invalid_media")


def test_new_photo_can_become_the_cover(vendor):
    product = expect_success(vendor.post("/vendor/products", build_new_product(vendor)))
    photo_ids = [vendor.upload_image("product_photo"), *product["photoIds"]]

    response = patch_product(vendor, product["id"], {"photoIds": photo_ids})

    assert response.json["photoUrls"] == [f"/media/{photo_id}" for photo_id in photo_ids]


@pytest.mark.parametrize(
    ("changes", "expected_stock"), [({"priceNgwee": 6_000}, 7), ({"stockDelta": 5}, 12)]
)
def test_sale_made_while_the_editor_is_open_is_kept(vendor, customer, changes, expected_stock):
    product_id = create_product(vendor, stock=10)
    create_catalogue_order(customer, vendor, quantities={product_id: 3})

    expect_success(patch_product(vendor, product_id, changes))

    assert get_stock(product_id) == expected_stock


def test_absolute_stock_is_refused_in_an_edit(vendor):
    response = patch_product(vendor, create_product(vendor), {"stock": 10})

    assert get_error(response) == (422, "invalid_input")


def test_concurrent_stock_changes_all_apply(vendor):
    product_id = create_product(vendor, stock=0)

    run_concurrently([lambda: patch_product(vendor, product_id, {"stockDelta": 1})] * 8)

    assert get_stock(product_id) == 8


def test_replayed_stock_change_applies_once(vendor):
    product_id = create_product(vendor, stock=3)

    for _ in range(2):
        patch_product(vendor, product_id, {"stockDelta": 2}, idempotency_key="entry-1")

    assert get_stock(product_id) == 5


def test_list_reports_the_last_applied_edit(vendor):
    patch_product(vendor, create_product(vendor), {"stockDelta": 2, "editId": "entry-1"})

    assert get_page(vendor)["items"][0]["lastEditId"] == "entry-1"


def test_stock_stops_at_zero(vendor):
    response = patch_product(vendor, create_product(vendor, stock=3), {"stockDelta": -10})

    assert response.json["stock"] == 0


def test_sale_sends_the_vendor_a_stock_event(vendor, customer, connect_socket):
    socket = connect_socket(vendor)

    order_id = create_catalogue_order(customer, vendor)

    store_id = get_order(vendor, order_id)["store"]["id"]
    assert socket.wait_for_event("stock:changed") == {"storeId": store_id}


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_vendor_cannot_access_another_stores_product(vendor, stranger, method):
    create_store(stranger)
    product_id = create_product(vendor)
    original_page = get_page(vendor)

    response = stranger.send(method, f"/vendor/products/{product_id}", {"stockDelta": -1})

    assert get_error(response) == (404, "product_not_found")
    assert get_page(vendor) == original_page


def test_list_holds_only_the_callers_products(vendor, stranger):
    create_store(stranger)
    create_product(vendor)

    assert list_names(stranger) == []


def test_deleted_product_leaves_the_list_and_stays_on_its_order(vendor, customer):
    product_id = create_product(vendor, name="Cabbage")
    order_id = create_catalogue_order(customer, vendor, quantities={product_id: 1})

    responses = [vendor.delete(f"/vendor/products/{product_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_names(vendor) == []
    assert get_order(vendor, order_id)["items"][0]["name"] == "Cabbage"


def test_each_inventory_filter_lists_and_counts_its_products(vendor):
    create_product(vendor, name="Onions", stock=6)
    create_product(vendor, name="Avocados", stock=5)
    create_product(vendor, name="Watermelon", stock=0)
    create_product(vendor, name="Okra", stock=9, hidden=True)

    assert get_page(vendor)["counts"] == {"all": 4, "lowStock": 1, "soldOut": 1, "hidden": 1}
    assert list_names(vendor, inventoryFilter="low_stock") == ["Avocados"]
    assert list_names(vendor, inventoryFilter="sold_out") == ["Watermelon"]
    assert list_names(vendor, inventoryFilter="hidden") == ["Okra"]


@pytest.mark.parametrize("query", ["CREME", "hair cr", " 250ML crème ", "%hair_"])
def test_search_ignores_case_accents_and_word_order(vendor, query):
    create_product(vendor, name="Hair crème, 250 ml")
    create_product(vendor, name="Afro comb")

    assert list_names(vendor, query=query) == ["Hair crème, 250 ml"]


def test_query_count_is_the_same_for_1_and_300_products(vendor):
    create_product(vendor)
    query_count = count_queries(lambda: get_page(vendor, limit=50))
    for _ in range(299):
        create_product(vendor)

    assert count_queries(lambda: get_page(vendor, limit=50)) == query_count


def test_vendor_cannot_relist_a_blocked_product(vendor):
    product_id = create_product(vendor)
    block_product(UUID(product_id), "Prescription-only medicine")
    commit_transaction()

    response = patch_product(vendor, product_id, {"hidden": False})

    assert response.json["blockReason"] == "Prescription-only medicine"
    assert not get_row(Product).is_listed


def test_blocking_notifies_the_vendor(vendor):
    product_id = create_product(vendor)

    block_product(UUID(product_id), "Counterfeit")

    assert get_row(Notification, user_id=vendor.user_id).payload == {"product_id": product_id}


def test_admin_relists_a_blocked_product(vendor):
    product_id = UUID(create_product(vendor, block_reason="Counterfeit"))

    assert unblock_product(product_id).is_listed
