from functools import partial

import pytest

from tests.support.catalogue import create_store
from tests.support.catalogue_orders import create_catalogue_order, get_nearby
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import count_queries, get_row
from tests.support.orders import create_delivered_request, post_action
from tumako.notifications.models import Notification


def post_review(client, order_id, stars=5, text="", **options):
    return post_action(client, order_id, "review", {"stars": stars, "text": text}, **options)


def get_rating(client):
    user = expect_success(client.get("/me"))
    return user["ratingAvg"], user["ratingCount"]


def get_store_rating(client):
    (store,) = get_nearby(client, "/stores", query="Kabwata Fresh")["items"]
    return store["ratingAvg"], store["ratingCount"]


def list_reviews(reader, target, **query):
    return expect_success(reader.get(f"/users/{target.user_id}/reviews", query_string=query))


@pytest.fixture
def order_id(customer, vendor):
    return create_catalogue_order(customer, vendor, "delivered")


def test_review_rates_the_vendor_and_the_store(customer, vendor, order_id):
    expect_success(post_review(customer, order_id, 4))

    assert get_rating(vendor) == get_store_rating(customer) == (4.0, 1)


def test_review_of_a_request_rates_the_shopper(customer, shopper):
    expect_success(post_review(customer, create_delivered_request(customer, shopper), 3))

    assert get_rating(shopper) == (3.0, 1)


def test_vendor_may_review_the_customer_too(customer, vendor, order_id):
    expect_success(post_review(customer, order_id, 2))
    expect_success(post_review(vendor, order_id, 5))

    assert get_rating(customer) == (5.0, 1)


def test_review_of_a_vendor_as_a_customer_stays_off_their_store(vendor, create_client):
    baker = create_client()
    create_store(baker, name="Sunrise Bakery")

    expect_success(post_review(baker, create_catalogue_order(vendor, baker, "delivered"), 1))

    assert get_store_rating(vendor) == (None, 0)
    assert list_reviews(baker, vendor, role="vendor")["items"] == []


def test_second_review_is_refused(customer, vendor, order_id):
    expect_success(post_review(customer, order_id, 5))

    assert get_error(post_review(customer, order_id, 1)) == (409, "review_exists")
    assert get_rating(vendor) == (5.0, 1)


def test_repeat_after_a_lost_response_returns_the_review(customer, vendor, order_id):
    first, second = (post_review(customer, order_id, idempotency_key="key") for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)
    assert get_rating(vendor) == (5.0, 1)


def test_concurrent_reviews_of_one_order_count_once(customer, vendor, order_id):
    responses = run_concurrently([partial(post_review, customer, order_id)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
    assert get_rating(vendor) == (5.0, 1)


def test_concurrent_reviews_of_one_store_all_count(customer, vendor):
    order_ids = [create_catalogue_order(customer, vendor, "delivered") for _ in range(4)]

    run_concurrently([partial(post_review, customer, order_id) for order_id in order_ids])

    assert get_store_rating(customer) == (5.0, 4)


@pytest.mark.parametrize("status", ["placed", "picked_up", "rejected"])
def test_review_needs_a_delivered_order(customer, vendor, status):
    order_id = create_catalogue_order(customer, vendor, status)

    assert get_error(post_review(customer, order_id)) == (409, "review_before_delivery")


def test_vendor_cannot_review_their_own_store(vendor):
    order_id = create_catalogue_order(vendor, vendor, "delivered")

    assert vendor.get(f"/orders/{order_id}/review").json["refusal"] == "review_of_self"
    assert get_error(post_review(vendor, order_id)) == (409, "review_of_self")


def test_courier_cannot_review(customer, vendor, courier):
    order_id = create_catalogue_order(customer, vendor, "delivered", courier=courier)

    assert get_error(post_review(courier, order_id)) == (409, "review_without_target")


@pytest.mark.parametrize(("stars", "text"), [(0, ""), (6, ""), (4.5, ""), (5, "x" * 501)])
def test_invalid_review_is_refused(customer, order_id, stars, text):
    assert get_error(post_review(customer, order_id, stars, text)) == (422, "invalid_input")


def test_target_is_notified(customer, vendor, order_id):
    expect_success(post_review(customer, order_id, 4))

    notification = get_row(Notification, type="review_received")

    assert (notification.user_id, notification.payload["stars"]) == (vendor.user_id, 4)


def test_first_page_has_the_newest_review_and_the_totals_of_all(customer, vendor, stranger, clock):
    for stars, text in [(5, "Fresh"), (5, ""), (3, " Late ")]:
        clock.advance(minutes=1)
        order_id = create_catalogue_order(customer, vendor, "delivered")
        expect_success(post_review(customer, order_id, stars, text))

    page = list_reviews(stranger, vendor, limit=1)

    assert [(item["raterName"], item["text"]) for item in page["items"]] == [("Chanda M.", "Late")]
    assert (page["ratingAvg"], page["ratingCount"], page["starCounts"]) == (4.3, 3, [0, 0, 1, 0, 2])


def test_list_query_count_does_not_grow_with_the_reviews(create_client, vendor):
    query_counts = []
    for _ in range(3):
        rater = create_client()
        expect_success(post_review(rater, create_catalogue_order(rater, vendor, "delivered")))
        query_counts.append(count_queries(lambda: list_reviews(vendor, vendor)))

    assert len(set(query_counts)) == 1
