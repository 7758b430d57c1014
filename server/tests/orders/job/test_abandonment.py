from tests.support.client import get_error
from tests.support.jobs import REASON, create_assigned_request
from tests.support.notifications import count_notifications, list_open_alert_kinds
from tests.support.orders import (
    NOT_ALLOWED,
    create_accepted_request,
    create_packed_request,
    create_posted_request,
    deliver_order,
    get_balances,
    hand_over_order,
    post_action,
    run_action,
)


def test_abandoning_alerts_the_admin_and_moves_no_money(customer, shopper, order_id):
    order = run_action(shopper, order_id, "abandon", REASON)

    assert (order["status"], get_balances(customer)) == ("shopping", (0, 0))
    assert list_open_alert_kinds() == ["job_abandoned"]


def test_shopper_can_take_another_job_only_after_abandoning(customer, shopper, order_id):
    next_order_id = create_posted_request(customer)
    assert get_error(post_action(shopper, next_order_id, "accept-request")) == (
        409,
        "job_in_progress",
    )

    run_action(shopper, order_id, "abandon", REASON)

    assert post_action(shopper, next_order_id, "accept-request").status_code == 200


def test_abandoning_notifies_the_other_parties(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)

    run_action(courier, order_id, "abandon", REASON)

    parties = (customer, shopper, courier)
    assert [count_notifications(party, "job_abandoned") for party in parties] == [1, 1, 0]


def test_job_is_abandoned_once(shopper, order_id):
    run_action(shopper, order_id, "abandon", REASON)

    assert get_error(post_action(shopper, order_id, "abandon", REASON)) == NOT_ALLOWED


def test_abandoned_job_can_be_delivered_beside_a_new_one(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "abandon", REASON)
    create_accepted_request(customer, shopper)

    run_action(shopper, order_id, "start-delivery")

    assert deliver_order(shopper, customer, order_id)["status"] == "delivered"
    assert list_open_alert_kinds() == []


def test_abandoning_releases_the_assigned_courier(customer, shopper, courier):
    order_id = create_assigned_request(customer, shopper, courier)

    assert run_action(shopper, order_id, "abandon", REASON)["courier"] is None
    assert count_notifications(courier, "job_removed") == 1
    assert count_notifications(courier, "job_abandoned") == 0


def test_abandoned_job_cannot_be_offered_to_couriers(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "abandon", REASON)

    assert get_error(post_action(shopper, order_id, "courier-offer")) == NOT_ALLOWED


def test_handover_resumes_an_abandoned_job(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "abandon", REASON)
    create_accepted_request(customer, shopper)

    assert hand_over_order(shopper, courier, order_id)["abandonedAt"] is None
    assert list_open_alert_kinds() == []


def test_courier_can_take_another_job_after_abandoning(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)
    run_action(courier, order_id, "abandon", REASON)

    next_order = hand_over_order(shopper, courier, create_packed_request(customer, shopper))

    assert next_order["status"] == "handed_over"


def test_shopper_cannot_abandon_after_the_handover(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)

    assert get_error(post_action(shopper, order_id, "abandon", REASON)) == NOT_ALLOWED
