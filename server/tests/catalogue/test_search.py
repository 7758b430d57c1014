import pytest

from tests.support.catalogue import create_product, create_store
from tests.support.catalogue_orders import list_names
from tests.support.orders import build_position

PRODUCT_NAMES = [
    "Tomatoes, 1 kg",
    "Coconut hair crème",
    "Breakfast mealie meal, 25 kg",
    "Kapenta, 500 g",
    "Mama's chikanda",
    "White bread",
]


def search_products(client, query, **options):
    return list_names(client, "/products/search", query=query, **options)


@pytest.fixture
def catalogue(vendor):
    for name in PRODUCT_NAMES:
        create_product(vendor, name=name)


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("  TOMATOES ", "Tomatoes, 1 kg"),
        ("to", "Tomatoes, 1 kg"),
        ("tomatos", "Tomatoes, 1 kg"),
        ("creme", "Coconut hair crème"),
        ("cócónut", "Coconut hair crème"),
        ("25kg mealie", "Breakfast mealie meal, 25 kg"),
        ("mealiemeal", "Breakfast mealie meal, 25 kg"),
        ("milie meal", "Breakfast mealie meal, 25 kg"),
        ("kapneta", "Kapenta, 500 g"),
        ("capenta", "Kapenta, 500 g"),
        ("mama\u2019s", "Mama's chikanda"),
        ("bread (white)!", "White bread"),
    ],
)
def test_query_as_typed_finds_the_product(customer, query, expected_name):
    assert search_products(customer, query) == [expected_name]


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize("query", ["bicycle", "%", "' & | :*", "\U0001f345"])
def test_unrelated_query_finds_nothing(customer, query):
    assert search_products(customer, query) == []
    assert list_names(customer, "/stores", query=query) == []


def test_name_match_ranks_above_a_nearer_description_match(customer, vendor, create_client):
    create_product(vendor, name="Samosas", description="Filled with chicken")
    butcher = create_client()
    create_store(butcher, **build_position(9000))
    create_product(butcher, name="Whole chicken")

    assert search_products(customer, "chicken") == ["Whole chicken", "Samosas"]


def test_search_can_be_limited_to_one_store(customer, vendor, create_client):
    create_product(vendor, name="Brown bread")
    baker = create_client()
    store_id = create_store(baker)
    create_product(baker, name="White bread")

    assert search_products(customer, "bread", storeId=store_id) == ["White bread"]


@pytest.mark.parametrize("query", ["ngombe", "CAFE", "ngombi"])
def test_stores_are_searched_by_name(customer, vendor, create_client, query):
    create_store(create_client(), name="Ng'ombe Café")

    assert list_names(customer, "/stores", query=query) == ["Ng'ombe Café"]
