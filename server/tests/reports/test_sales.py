import pytest

from tests.support.catalogue import create_product, create_store, delete_product, update_product
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error
from tests.support.database import count_queries
from tests.support.orders import run_action


def get_report(vendor, day_count=7):
    return expect_success(vendor.get(f"/vendor/sales?dayCount={day_count}"))


def list_daily_amounts(vendor):
    return [day["amountNgwee"] for day in get_report(vendor)["revenue"]["days"]]


@pytest.mark.parametrize("day_count", [7, 30])
def test_new_store_has_an_empty_day_for_each_day_until_today(vendor, clock, day_count):
    report = get_report(vendor, day_count)

    days = report["revenue"]["days"]
    assert not report["hasSales"]
    assert [day["amountNgwee"] for day in days] == [0] * day_count
    assert days[-1]["day"] == clock.get_now().date().isoformat()


def test_other_period_length_is_refused(vendor):
    assert get_error(vendor.get("/vendor/sales?dayCount=365")) == (422, "invalid_input")


def test_only_the_stores_delivered_orders_count(vendor, customer, stranger):
    for status in ["placed", "picked_up", "rejected", "delivered"]:
        create_catalogue_order(customer, vendor, status)
    create_store(stranger)
    create_catalogue_order(customer, stranger, "delivered")

    revenue = get_report(vendor)["revenue"]

    assert (revenue["amountNgwee"], revenue["orderCount"]) == (10_000, 1)


def test_day_ends_at_midnight_in_lusaka(vendor, customer, clock):
    clock.advance(hours=13, minutes=59)
    create_catalogue_order(customer, vendor, "delivered")
    clock.advance(minutes=1)
    create_catalogue_order(customer, vendor, "delivered", {create_product(vendor): 1})

    assert list_daily_amounts(vendor) == [0, 0, 0, 0, 0, 10_000, 5_000]


@pytest.mark.parametrize(
    ("age_days", "expected_amounts"),
    [(6, (10_000, 0)), (7, (0, 10_000)), (13, (0, 10_000)), (14, (0, 0))],
)
def test_sale_moves_into_the_previous_period(vendor, customer, clock, age_days, expected_amounts):
    create_catalogue_order(customer, vendor, "delivered")
    clock.advance(days=age_days)

    revenue = get_report(vendor)["revenue"]

    assert (revenue["amountNgwee"], revenue["previousAmountNgwee"]) == expected_amounts


def test_top_products_are_ranked_by_revenue_at_the_price_paid(vendor, customer):
    onions_id = create_product(vendor, name="Onions", price_ngwee=1_000, stock=50)
    honey_id = create_product(vendor, name="Honey", price_ngwee=12_000, stock=4)
    create_catalogue_order(customer, vendor, "delivered", {onions_id: 2, honey_id: 1})
    create_catalogue_order(customer, vendor, "delivered", {onions_id: 3})
    update_product(vendor, onions_id, price_ngwee=9_000)

    products = get_report(vendor)["topProducts"]

    keys = ["name", "revenueNgwee", "soldCount", "lowStockCount"]
    assert [[product[key] for key in keys] for product in products] == [
        ["Honey", 12_000, 1, 3],
        ["Onions", 5_000, 5, None],
    ]


def test_deleted_product_stays_in_the_report(vendor, customer):
    product_id = create_product(vendor)
    create_catalogue_order(customer, vendor, "delivered", {product_id: 1})
    delete_product(vendor, product_id)

    (product,) = get_report(vendor)["topProducts"]

    assert (product["isDeleted"], product["lowStockCount"]) == (True, None)


def test_rating_counts_only_reviews_of_the_store(vendor, stranger):
    create_store(stranger)
    sale_id = create_catalogue_order(stranger, vendor, "delivered")
    purchase_id = create_catalogue_order(vendor, stranger, "delivered")
    run_action(stranger, sale_id, "review", {"stars": 4})
    run_action(stranger, purchase_id, "review", {"stars": 1})

    report = get_report(vendor)

    assert (report["ratingAvg"], report["ratingCount"]) == (4, 1)


def test_query_count_does_not_grow_with_sales(vendor, customer):
    create_catalogue_order(customer, vendor, "delivered")
    query_count = count_queries(lambda: get_report(vendor))
    for _ in range(3):
        create_catalogue_order(customer, vendor, "delivered")

    assert count_queries(lambda: get_report(vendor, 30)) == query_count
