from functools import partial

import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import get_row
from tests.support.orders import (
    bring_online,
    create_packed_request,
    deliver_order,
    get_courier_code,
    post_action,
    post_handover,
    run_action,
)
from tests.support.presence import list_offer_ids
from tumako.accounts.models import User
from tumako.core.database import db
from tumako.verification.models import ApplicationStatus, ShopperApplication

INVALID_CODE = (422, "invalid_courier_code")


@pytest.fixture
def order_id(customer, shopper):
    return create_packed_request(customer, shopper)


@pytest.fixture
def code(courier):
    return get_courier_code(courier)


@pytest.fixture(params=["on_site", "assigned"])
def handover_order_id(request, shopper, courier, order_id):
    """A packed request for `courier`, who has either met the shopper or accepted their offer."""
    if request.param == "assigned":
        assign_courier(shopper, courier, order_id)
    return order_id


def assign_courier(shopper, courier, order_id):
    run_action(shopper, order_id, "courier-offer")
    run_action(courier, order_id, "accept-delivery")


def test_handover_makes_the_courier_the_delivery_agent(shopper, courier, handover_order_id, code):
    order = expect_success(post_handover(shopper, handover_order_id, code))

    assert (order["status"], order["courier"]["id"]) == ("handed_over", str(courier.user_id))
    assert "deliver" not in order["allowedActions"]


def test_vendor_hands_over_a_catalogue_order(customer, vendor, code):
    order_id = create_catalogue_order(customer, vendor, "ready")

    assert post_handover(vendor, order_id, code).json["status"] == "picked_up"


def test_customer_reads_the_handover_photo(customer, shopper, order_id, code):
    order = expect_success(post_handover(shopper, order_id, code))

    assert customer.get(order["handoverPhotoUrl"]).status_code == 200


def test_code_may_be_typed_with_spaces(shopper, order_id, code):
    assert post_handover(shopper, order_id, f"{code[:3]} {code[3:]}").status_code == 200


def test_handover_needs_a_photo(shopper, order_id, code):
    response = post_action(shopper, order_id, "handover", {"courierCode": code})

    assert list(response.json["fields"]) == ["photoId"]


def test_on_site_handover_closes_an_open_offer(shopper, other_courier, order_id, code):
    run_action(shopper, order_id, "courier-offer")

    expect_success(post_handover(shopper, order_id, code))

    assert list_offer_ids(other_courier, "courier") == []


def test_used_code_is_refused_and_its_successor_works(customer, shopper, courier, order_id, code):
    expect_success(post_handover(shopper, order_id, code))
    deliver_order(courier, customer, order_id)
    next_order_id = create_packed_request(customer, shopper)

    assert get_error(post_handover(shopper, next_order_id, code)) == INVALID_CODE
    assert post_handover(shopper, next_order_id, get_courier_code(courier)).status_code == 200


def test_code_works_for_one_of_two_concurrent_senders(
    customer, shopper, other_shopper, order_id, code
):
    other_order_id = create_packed_request(customer, other_shopper)

    responses = run_concurrently(
        [
            partial(post_handover, shopper, order_id, code),
            partial(post_handover, other_shopper, other_order_id, code),
        ]
    )

    assert sorted(response.status_code for response in responses) in ([200, 409], [200, 422])


def test_code_of_an_unapproved_courier_is_refused(shopper, courier, handover_order_id, code):
    get_row(ShopperApplication, user_id=courier.user_id).status = ApplicationStatus.REJECTED
    db.session.commit()

    assert get_error(post_handover(shopper, handover_order_id, code)) == INVALID_CODE


def test_code_of_a_suspended_courier_is_refused(shopper, courier, handover_order_id, code, clock):
    get_row(User, id=courier.user_id).suspended_at = clock.get_now()
    db.session.commit()

    assert get_error(post_handover(shopper, handover_order_id, code)) == INVALID_CODE


def test_assigned_order_refuses_another_couriers_code(shopper, other_courier, order_id, code):
    assign_courier(shopper, other_courier, order_id)

    assert get_error(post_handover(shopper, order_id, code)) == INVALID_CODE


@pytest.mark.parametrize("party", ["customer", "shopper"])
def test_party_cannot_be_the_courier(request, shopper, order_id, party):
    code = get_courier_code(bring_online(request.getfixturevalue(party), "courier"))

    assert get_error(post_handover(shopper, order_id, code)) == (409, "courier_is_party")


def test_vendor_cannot_be_the_courier(customer, vendor):
    order_id = create_catalogue_order(customer, vendor, "ready")
    code = get_courier_code(bring_online(vendor, "courier"))

    assert get_error(post_handover(vendor, order_id, code)) == (409, "courier_is_party")


def test_offline_courier_is_refused_on_site(shopper, courier, order_id, code):
    expect_success(courier.delete("/presence"))

    assert get_error(post_handover(shopper, order_id, code)) == (409, "courier_offline")


def test_assigned_courier_collects_after_going_offline(shopper, courier, order_id):
    assign_courier(shopper, courier, order_id)
    expect_success(courier.delete("/presence"))

    assert post_handover(shopper, order_id, get_courier_code(courier)).status_code == 200


def test_courier_with_a_job_is_refused(customer, shopper, courier, order_id, code):
    expect_success(post_handover(shopper, order_id, code))
    next_order_id = create_packed_request(customer, shopper)

    response = post_handover(shopper, next_order_id, get_courier_code(courier))

    assert get_error(response) == (409, "courier_busy")


def test_distant_courier_is_refused(shopper, stranger, order_id):
    code = get_courier_code(bring_online(stranger, "courier", distance_meters=8_100))

    assert get_error(post_handover(shopper, order_id, code)) == (409, "courier_too_far")


def test_eleventh_attempt_in_a_minute_is_rate_limited(shopper, order_id):
    handover = {"courierCode": "000000", "photoId": shopper.upload_image("handover_photo")}

    responses = [post_action(shopper, order_id, "handover", handover) for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]
