from functools import partial

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.orders import (
    build_position,
    create_delivered_request,
    create_packed_request,
    create_shopping_request,
    get_order,
    hand_over_order,
    run_action,
)
from tests.support.presence import get_work_summary, put_position, send_position


def get_visible_position(client, order_id):
    position = get_order(client, order_id)["position"]
    return position and {"lat": position["lat"], "lng": position["lng"]}


def test_offline_shopper_is_tracked_during_a_job(customer, shopper):
    order_id = create_shopping_request(customer, shopper)
    shopper.delete("/presence")

    assert send_position(shopper, 1000) is True
    assert get_visible_position(customer, order_id) == build_position(1000)


def test_tracking_ends_with_the_delivery(customer, shopper):
    order_id = create_delivered_request(customer, shopper)
    shopper.delete("/presence")

    assert send_position(shopper, 1000) is False
    assert get_visible_position(customer, order_id) is None


def test_tracking_ends_when_the_order_is_overdue(customer, shopper):
    order_id = create_shopping_request(customer, shopper)

    advance_time(hours=3)

    assert send_position(shopper, 1000) is False
    assert get_visible_position(customer, order_id) is None
    assert get_work_summary(shopper)["hasTrackedOrder"] is False


def test_tracking_ends_when_the_job_is_abandoned(customer, shopper):
    order_id = create_shopping_request(customer, shopper)
    shopper.delete("/presence")

    run_action(shopper, order_id, "abandon", {"reason": "My bicycle broke down"})

    assert send_position(shopper, 1000) is False
    assert get_visible_position(customer, order_id) is None


def test_courier_is_tracked_from_acceptance_and_visible_from_the_handover(
    customer, shopper, courier
):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "courier-offer")
    run_action(courier, order_id, "accept-delivery")
    courier.delete("/presence")

    assert send_position(courier, 2500) is True
    assert get_visible_position(customer, order_id) == build_position(3000)

    hand_over_order(shopper, courier, order_id)

    assert get_visible_position(customer, order_id) == build_position(2500)


def test_delivering_vendor_is_tracked_on_each_of_their_deliveries(customer, vendor):
    vendor.put("/me/location-consent")
    order_ids = [create_catalogue_order(customer, vendor, "picked_up") for _ in range(2)]

    assert get_work_summary(vendor)["hasTrackedOrder"] is True
    assert run_concurrently([partial(send_position, vendor, 300)] * 3) == [True] * 3
    assert [get_visible_position(customer, each) for each in order_ids] == [build_position(300)] * 2


def test_delivering_vendor_needs_consent(customer, vendor):
    create_catalogue_order(customer, vendor, "picked_up")

    assert get_error(put_position(vendor, 300)) == (403, "location_consent_required")


def test_vendor_is_not_tracked_while_a_courier_delivers(customer, vendor, courier):
    vendor.put("/me/location-consent")
    create_catalogue_order(customer, vendor, "picked_up", courier=courier)

    assert send_position(vendor, 300) is False
