from tests.support.catalogue_orders import create_catalogue_order
from tests.support.orders import (
    ADDRESS,
    approve_earner,
    create_accepted_request,
    create_delivered_request,
    create_packed_request,
    deliver_order,
    hand_over_order,
)
from tests.support.presence import get_work_summary, put_presence

NO_EARNINGS = {"earnedNgwee": 0, "jobCount": 0}


def create_handed_over_request(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)
    return order_id


def test_only_an_approved_role_has_totals(shopper):
    assert get_work_summary(shopper) == {
        "shopper": NO_EARNINGS,
        "courier": None,
        "activeJob": None,
        "hasTrackedOrder": False,
    }


def test_totals_count_fees_and_not_reimbursements(customer, shopper):
    create_delivered_request(customer, shopper)
    create_delivered_request(customer, shopper)

    assert get_work_summary(shopper)["shopper"] == {"earnedNgwee": 7_200, "jobCount": 2}


def test_totals_restart_at_midnight_in_lusaka(customer, shopper, clock):
    clock.advance(hours=13, minutes=59)
    put_presence(shopper)
    create_delivered_request(customer, shopper)
    assert get_work_summary(shopper)["shopper"]["jobCount"] == 1

    clock.advance(minutes=1)

    assert get_work_summary(shopper)["shopper"] == NO_EARNINGS


def test_handed_over_request_counts_for_the_shopper_and_the_courier(customer, shopper, courier):
    deliver_order(courier, customer, create_handed_over_request(customer, shopper, courier))

    assert get_work_summary(shopper)["shopper"] == {"earnedNgwee": 3_600, "jobCount": 1}
    assert get_work_summary(courier)["courier"] == {"earnedNgwee": 900, "jobCount": 1}


def test_own_store_delivery_is_not_courier_work(customer, vendor):
    create_catalogue_order(customer, approve_earner(vendor, "courier"), "delivered")

    assert get_work_summary(vendor)["courier"] == NO_EARNINGS


def test_active_job_is_returned_without_the_address(customer, shopper):
    order_id = create_accepted_request(customer, shopper)

    active_job = get_work_summary(shopper)["activeJob"]

    assert (active_job["role"], active_job["order"]["id"]) == ("shopper", order_id)
    assert ADDRESS not in str(active_job)


def test_handover_moves_the_active_job_to_the_courier(customer, shopper, courier):
    create_handed_over_request(customer, shopper, courier)

    assert get_work_summary(shopper)["activeJob"] is None
    assert get_work_summary(courier)["activeJob"]["role"] == "courier"
