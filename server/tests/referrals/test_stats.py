from decimal import Decimal

import pytest

from tests.support.catalogue import create_product, delete_product
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success
from tests.support.clock import advance_time
from tests.support.database import count_queries
from tests.support.referrals import Browser, create_link, get_stats, get_totals, open_link

EXPECTED_RESULTS = {
    "clickCount": 8,
    "orderCount": 3,
    "conversionPct": 37.5,
    "awaitingDeliveryNgwee": 1_500,
    "pendingNgwee": 1_000,
    "availableNgwee": 500,
}


def list_links(promoter):
    return expect_success(promoter.get("/promoter/links"))["items"]


@pytest.fixture
def referred_orders(app, customer, vendor, product_id, code):
    def order_through_link(status, quantity):
        open_link(customer, code)
        create_catalogue_order(customer, vendor, status, {product_id: quantity})

    order_through_link("delivered", 1)
    advance_time(days=8)
    for status, quantity in [("delivered", 2), ("accepted", 3), ("rejected", 4), ("draft", 5)]:
        order_through_link(status, quantity)
    for _ in range(7):
        Browser(app).open_page(code)


@pytest.mark.usefixtures("referred_orders")
def test_totals_split_commission_by_stage(promoter):
    assert get_totals(promoter) == EXPECTED_RESULTS


@pytest.mark.usefixtures("referred_orders")
def test_each_link_has_its_own_results(promoter, vendor):
    create_link(promoter, create_product(vendor, commission_pct=Decimal(5)))

    new_link, first_link = list_links(promoter)

    assert first_link["results"] == EXPECTED_RESULTS
    assert new_link["results"] == dict.fromkeys(EXPECTED_RESULTS, 0) | {"conversionPct": None}


@pytest.mark.usefixtures("referred_orders")
def test_chart_sums_delivered_commission_by_day(promoter):
    week, month = (get_stats(promoter, day_count)["earnings"] for day_count in (7, 30))

    assert [day["amountNgwee"] for day in week["days"]] == [0, 0, 0, 0, 0, 0, 1_000]
    assert (week["previousAmountNgwee"], month["amountNgwee"]) == (500, 1_500)


@pytest.mark.usefixtures("referred_orders")
def test_another_user_sees_none_of_the_results(stranger):
    assert list_links(stranger) == []
    assert not any(get_totals(stranger).values())


def test_conversion_is_at_most_100_percent(customer, vendor, promoter, code):
    for _ in range(2):
        open_link(customer, code)
        create_catalogue_order(customer, vendor)

    assert get_totals(promoter)["conversionPct"] == 100


def test_link_to_a_deleted_product_stays_listed(promoter, vendor, product_id, code):
    delete_product(vendor, product_id)

    (link,) = list_links(promoter)

    assert (link["code"], link["availability"]) == (code, "deleted")


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("path", ["links", "products", "stats?dayCount=30"])
def test_query_count_does_not_grow_with_links(promoter, vendor, path):
    def count_request_queries():
        return count_queries(lambda: expect_success(promoter.get(f"/promoter/{path}")))

    expected_count = count_request_queries()
    for _ in range(5):
        create_link(promoter, create_product(vendor, commission_pct=Decimal(5)))

    assert count_request_queries() == expected_count
