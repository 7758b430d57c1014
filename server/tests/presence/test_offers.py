import math
from collections import Counter
from functools import partial

import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import get_error, run_concurrently
from tests.support.database import count_queries
from tests.support.orders import (
    PIN,
    approve_earner,
    bring_online,
    build_position,
    create_accepted_request,
    create_delivered_request,
    create_draft_request,
    create_packed_request,
    create_posted_request,
    get_balances,
    get_order,
    post_action,
    run_action,
)
from tests.support.presence import (
    get_work_summary,
    list_offer_ids,
    list_offers,
    put_presence,
    send_position,
)
from tumako.core.geo import METERS_PER_DEGREE, Point, snap_to_grid
from tumako.orders.ledger import list_mismatches
from tumako.orders.offers import MAX_OFFER_COUNT

SUCCESS = (200, None)


def accept_request(shopper, order_id, **options):
    return get_error(post_action(shopper, order_id, "accept-request", **options))


def accept_delivery(courier, order_id):
    return get_error(post_action(courier, order_id, "accept-delivery"))


def create_offered_delivery(customer, vendor):
    order_id = create_catalogue_order(customer, vendor, "ready")
    run_action(vendor, order_id, "courier-offer")
    return order_id


@pytest.mark.parametrize(
    ("distance_meters", "expected_count", "expected_result"),
    [(4990, 1, SUCCESS), (5010, 0, (409, "out_of_range"))],
)
@pytest.mark.parametrize("bearing_degrees", [0, 90, 225])
def test_radius_is_five_kilometres(
    customer, shopper, bearing_degrees, distance_meters, expected_count, expected_result
):
    order_id = create_posted_request(customer)
    degrees, bearing = distance_meters / METERS_PER_DEGREE, math.radians(bearing_degrees)
    put_presence(
        shopper,
        lat=PIN["lat"] + degrees * math.cos(bearing),
        lng=PIN["lng"] + degrees * math.sin(bearing) / math.cos(math.radians(PIN["lat"])),
    )

    assert len(list_offers(shopper)) == expected_count
    assert accept_request(shopper, order_id) == expected_result


def test_offer_holds_only_what_a_candidate_may_see(customer, shopper, clock):
    order_id = create_posted_request(customer, preferredStore="Kabwata Market")

    assert list_offers(shopper) == [
        {
            "orderId": order_id,
            "role": "shopper",
            "orderType": "request",
            "storeType": "market",
            "neighbourhood": "Kabwata",
            "distanceMeters": pytest.approx(3000, abs=300),
            "tripDistanceMeters": None,
            "itemCount": 2,
            "budgetCapNgwee": 40_000,
            "earningNgwee": 3_600,
            "offeredAt": clock.now.isoformat(),
        }
    ]


def test_pins_in_one_grid_cell_have_one_distance_and_are_listed_by_age(customer, shopper, clock):
    center = snap_to_grid(Point(**PIN))
    farther_id = create_posted_request(customer, lat=center.lat - 200 / METERS_PER_DEGREE)
    clock.advance(seconds=1)
    nearer_id = create_posted_request(customer, lat=center.lat + 200 / METERS_PER_DEGREE)

    assert len({offer["distanceMeters"] for offer in list_offers(shopper)}) == 1
    assert list_offer_ids(shopper) == [farther_id, nearer_id]


def test_feed_returns_the_nearest_offers_in_a_constant_number_of_queries(create_client, shopper):
    query_count = count_queries(partial(list_offers, shopper))
    farthest_id = create_posted_request(create_client(), **build_position(-1500))
    for _ in range(MAX_OFFER_COUNT):
        create_posted_request(create_client())

    assert shopper.get("/offers?role=shopper").json["hasMore"] is True
    assert len(set(list_offer_ids(shopper)) - {farthest_id}) == MAX_OFFER_COUNT
    assert count_queries(partial(list_offers, shopper)) == query_count


def test_unpaid_request_is_not_offered(customer, shopper):
    order_id = create_draft_request(customer)

    assert list_offers(shopper) == []
    assert accept_request(shopper, order_id) == (409, "offer_unavailable")


def test_cancelled_request_is_not_offered(customer, shopper):
    order_id = create_posted_request(customer)
    run_action(customer, order_id, "cancel", {})

    assert list_offers(shopper) == []
    assert accept_request(shopper, order_id) == (409, "offer_unavailable")


def test_own_request_is_not_offered(shopper):
    order_id = create_posted_request(shopper)

    assert list_offers(shopper) == []
    assert accept_request(shopper, order_id) == (409, "own_order")


def test_offline_shopper_cannot_list_or_accept(customer, shopper):
    shopper.delete("/presence")

    assert get_error(shopper.get("/offers?role=shopper")) == (409, "not_online")
    assert accept_request(shopper, create_posted_request(customer)) == (409, "not_online")


def test_stale_shopper_cannot_accept_before_the_expiry_task_runs(customer, shopper, clock):
    clock.advance(minutes=10)

    assert accept_request(shopper, create_posted_request(customer)) == (409, "not_online")


def test_courier_cannot_list_or_accept_requests(customer, courier):
    order_id = create_posted_request(customer)

    assert list_offers(courier, "courier") == []
    assert get_error(courier.get("/offers?role=shopper")) == (409, "not_online")
    assert accept_request(courier, order_id) == (403, "not_approved")


def test_shopper_with_a_job_cannot_list_or_accept_another(customer, shopper):
    create_accepted_request(customer, shopper)
    order_id = create_posted_request(customer)

    assert list_offers(shopper) == []
    assert accept_request(shopper, order_id) == (409, "job_in_progress")


def test_shopper_can_accept_again_after_delivering(customer, shopper):
    create_delivered_request(customer, shopper)

    assert accept_request(shopper, create_posted_request(customer)) == SUCCESS


def test_shopping_job_blocks_a_delivery_for_the_same_user(customer, shopper, vendor):
    create_accepted_request(customer, shopper)
    put_presence(approve_earner(shopper, "courier"), "courier")

    assert accept_delivery(shopper, create_offered_delivery(customer, vendor)) == (
        409,
        "job_in_progress",
    )


def test_shopper_accepting_four_requests_at_once_gets_one(customer, shopper):
    order_ids = [create_posted_request(customer) for _ in range(4)]

    results = run_concurrently([partial(accept_request, shopper, each) for each in order_ids])

    assert Counter(results) == {SUCCESS: 1, (409, "job_in_progress"): 3}


def test_twenty_shoppers_accepting_at_once_produce_one_winner(customer, create_client):
    order_id = create_posted_request(customer)
    shoppers = [bring_online(create_client()) for _ in range(20)]

    results = run_concurrently([partial(accept_request, each, order_id) for each in shoppers])

    assert Counter(results) == {SUCCESS: 1, (409, "offer_unavailable"): 19}
    winner = shoppers[results.index(SUCCESS)]
    assert get_order(customer, order_id)["shopper"]["id"] == str(winner.user_id)


def test_accept_racing_cancel_refunds_once_and_frees_the_shopper(customer, shopper):
    round_count = 8
    for _ in range(round_count):
        order_id = create_posted_request(customer)

        accept_result, cancelled_order = run_concurrently(
            [
                partial(accept_request, shopper, order_id),
                partial(run_action, customer, order_id, "cancel", {}),
            ]
        )

        assert accept_result in (SUCCESS, (409, "offer_unavailable"))
        assert get_order(customer, order_id)["status"] == cancelled_order["status"] == "cancelled"
        assert get_work_summary(shopper)["activeJob"] is None
    assert get_balances(customer) == (round_count * 44_500, 0)
    assert list_mismatches() == []


def test_accept_replayed_after_a_lost_response_succeeds(customer, shopper):
    order_id = create_posted_request(customer)
    accept_request(shopper, order_id, idempotency_key="accept-request-1")

    assert accept_request(shopper, order_id, idempotency_key="accept-request-1") == SUCCESS


@pytest.mark.parametrize(("store_distance_meters", "expected_count"), [(4990, 1), (5010, 0)])
def test_delivery_radius_is_measured_to_the_store(
    customer, vendor, courier, store_distance_meters, expected_count
):
    create_offered_delivery(customer, vendor)

    send_position(courier, 600 + store_distance_meters)

    assert len(list_offers(courier, "courier")) == expected_count


def test_handover_is_offered_to_couriers_for_the_rest_of_the_fee(
    customer, shopper, courier, stranger
):
    run_action(shopper, create_packed_request(customer, shopper), "courier-offer")

    (offer,) = list_offers(courier, "courier")

    assert offer["earningNgwee"] == 900
    assert list_offers(bring_online(stranger)) == []


def test_own_order_is_not_offered_for_delivery(customer, vendor):
    order_id = create_offered_delivery(customer, vendor)

    for party in (customer, vendor):
        assert list_offers(bring_online(party, "courier"), "courier") == []
        assert accept_delivery(party, order_id) == (409, "own_order")


def test_couriers_accepting_at_once_produce_one_winner(customer, vendor, create_client):
    order_id = create_offered_delivery(customer, vendor)
    couriers = [bring_online(create_client(), "courier") for _ in range(5)]

    results = run_concurrently([partial(accept_delivery, each, order_id) for each in couriers])

    assert Counter(results) == {SUCCESS: 1, (409, "offer_unavailable"): 4}
