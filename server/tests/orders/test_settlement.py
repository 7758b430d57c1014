from tests.support.clock import advance_time
from tests.support.orders import (
    create_delivered_request,
    create_packed_request,
    create_posted_request,
    deliver_order,
    get_balances,
    hand_over_order,
    run_action,
)
from tumako.orders.ledger import list_mismatches


def test_delivery_reimburses_the_shopper_and_credits_their_share_of_the_fee(customer, shopper):
    create_delivered_request(customer, shopper)

    assert get_balances(shopper) == (34_550, 3_600)


def test_delivery_refunds_the_unspent_cap(customer, shopper):
    create_delivered_request(customer, shopper)

    assert get_balances(customer) == (5_450, 0)


def test_credit_becomes_available_after_24_hours(customer, shopper):
    create_delivered_request(customer, shopper)
    advance_time(hours=24)

    assert get_balances(shopper) == (38_150, 0)


def test_courier_receives_the_rest_of_the_fee_after_a_handover(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)

    deliver_order(courier, customer, order_id)

    assert get_balances(courier) == (0, 900)
    assert list_mismatches() == []


def test_cancellation_refunds_everything_paid(customer):
    run_action(customer, create_posted_request(customer), "cancel")

    assert get_balances(customer) == (44_500, 0)
