import re
from decimal import Decimal

import pytest

from tests.support.catalogue import (
    create_product,
    create_store,
    update_product,
    update_store,
)
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.referrals import create_link
from tumako.catalogue.models import StoreCategory, StoreStatus
from tumako.core.context import get_now


def get_page(promoter, **query):
    return expect_success(promoter.get("/promoter/products", query_string=query))


def list_names(promoter, **query):
    return [item["name"] for item in get_page(promoter, **query)["items"]]


@pytest.fixture
def catalogue(vendor, stranger):
    create_store(stranger, name="Chitenge House", category=StoreCategory.FASHION)
    create_product(stranger, name="Dress", price_ngwee=35_000, commission_pct=Decimal(12))
    create_product(vendor, name="Honey", price_ngwee=12_000, commission_pct=Decimal("12.5"))
    create_product(vendor, name="Groundnuts", price_ngwee=5_000, commission_pct=Decimal("12.25"))


def test_link_has_an_eight_character_code(promoter, product_id, settings):
    link = expect_success(promoter.post("/referral-links", {"productId": product_id}))

    assert re.fullmatch("[0-9A-Z]{8}", link["code"])
    assert link["url"] == f"{settings.public_url}/r/{link['code']}"


def test_promoter_has_one_link_per_product(promoter, stranger, product_id):
    codes = run_concurrently([lambda: create_link(promoter, product_id)] * 3)

    assert len(set(codes)) == 1
    assert create_link(stranger, product_id) != codes[0]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"hidden": True}, (404, "product_not_found")),
        ({"commission_pct": Decimal(0)}, (409, "no_commission")),
    ],
)
def test_link_needs_a_listed_product_with_a_rate(
    promoter, vendor, product_id, changes, expected_error
):
    update_product(vendor, product_id, **changes)

    response = promoter.post("/referral-links", {"productId": product_id})

    assert get_error(response) == expected_error


def test_code_resolves_to_its_product(customer, code, product_id):
    link = expect_success(customer.get(f"/referral-links/{code.lower()}"))

    assert (link["productId"], link["promoterName"]) == (product_id, "Natasha Z.")


@pytest.mark.parametrize("unknown_code", ["ZZZZ9999", "%00", "é"])
def test_unknown_code_is_not_found(customer, unknown_code):
    response = customer.get(f"/referral-links/{unknown_code}")

    assert get_error(response) == (404, "referral_link_not_found")


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("earnings", ["Dress", "Honey", "Groundnuts"]), ("rate", ["Honey", "Groundnuts", "Dress"])],
)
def test_catalogue_pages_in_sort_order(promoter, sort, expected_names):
    first_page = get_page(promoter, sort=sort, limit=1)

    other_names = list_names(promoter, sort=sort, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *other_names] == expected_names


@pytest.mark.usefixtures("catalogue")
def test_cursor_above_every_rate_lists_from_the_start(promoter):
    assert len(list_names(promoter, sort="rate", cursor=f"999999999_{'0' * 32}")) == 3


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"query": " HON"}, ["Honey"]),
        ({"query": "grondnuts"}, ["Groundnuts"]),
        ({"query": "?!"}, []),
        ({"category": "fashion"}, ["Dress"]),
    ],
)
def test_catalogue_is_filtered(promoter, query, expected_names):
    assert list_names(promoter, **query) == expected_names


def test_catalogue_omits_products_that_cannot_earn(promoter, vendor):
    create_product(vendor, commission_pct=Decimal(0))
    for column_values in ({"stock": 0}, {"hidden": True}, {"deleted_at": get_now()}):
        create_product(vendor, commission_pct=Decimal(10), **column_values)

    assert list_names(promoter) == []


@pytest.mark.usefixtures("product_id")
def test_catalogue_omits_a_paused_store(promoter, vendor):
    update_store(vendor, status=StoreStatus.PAUSED)

    assert list_names(promoter) == []


def test_catalogue_rounds_the_unit_commission_down(promoter, vendor):
    create_product(vendor, price_ngwee=3_333, commission_pct=Decimal("12.5"))

    (product,) = get_page(promoter)["items"]

    assert (product["commissionPct"], product["unitCommissionNgwee"]) == (12.5, 416)


def test_catalogue_shows_only_the_callers_link(promoter, stranger, code):
    assert get_page(promoter)["items"][0]["linkUrl"].endswith(code)
    assert get_page(stranger)["items"][0]["linkUrl"] is None
