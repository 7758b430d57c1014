from functools import partial

import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.jobs import REASON, request_cap_raise
from tests.support.money import fund_wallet, pay_order
from tests.support.notifications import count_notifications
from tests.support.orders import (
    MOBILE_MONEY,
    NOT_ALLOWED,
    deliver_order,
    get_balances,
    get_order,
    mark_all_found,
    post_action,
    post_receipt,
    run_action,
)
from tumako.orders.ledger import list_mismatches


@pytest.fixture
def cap_raise_id(shopper, order_id):
    """An open request to raise the cap from 40,000 to 50,000 ngwee."""
    return request_cap_raise(shopper, order_id)


@pytest.fixture
def part_paid_cap_raise_id(customer, order_id, cap_raise_id, provider):
    """The wallet has paid 7,000 ngwee of the raise, and the charge for the rest was refused."""
    fund_wallet(customer, 7_000)
    provider.set_mode("refuse")
    pay_order(customer, order_id, capRaiseId=cap_raise_id, useWallet=True)
    provider.set_mode("succeed")
    assert get_balances(customer) == (0, 0)
    return cap_raise_id


def delete_cap_raise(shopper, order_id, cap_raise_id):
    return shopper.delete(f"/orders/{order_id}/cap-raises/{cap_raise_id}")


def start_delivery(shopper, order_id, receipt_ngwee):
    mark_all_found(shopper, order_id)
    expect_success(post_receipt(shopper, order_id, receipt_ngwee))
    return run_action(shopper, order_id, "start-delivery")


def test_request_notifies_the_customer(customer, cap_raise_id):
    assert count_notifications(customer, "cap_raise_requested") == 1


@pytest.mark.parametrize(
    ("new_cap_ngwee", "expected"),
    [
        (40_000, (422, "cap_not_higher")),
        (40_001, (200, None)),
        (300_000, (200, None)),
        (300_001, (422, "cap_out_of_range")),
    ],
)
def test_new_cap_must_be_higher_and_within_the_limit(shopper, order_id, new_cap_ngwee, expected):
    response = post_action(shopper, order_id, "cap-raises", {"newCapNgwee": new_cap_ngwee})

    assert get_error(response) == expected


def test_only_one_of_two_concurrent_requests_opens(shopper, order_id):
    send_request = partial(post_action, shopper, order_id, "cap-raises", {"newCapNgwee": 50_000})

    responses = run_concurrently([send_request, send_request])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_cap_holds_while_the_payment_is_pending(
    customer, shopper, order_id, cap_raise_id, provider
):
    provider.set_mode("slow")
    pay_order(customer, order_id, capRaiseId=cap_raise_id)

    assert get_error(post_receipt(shopper, order_id, 40_001)) == (422, "receipt_exceeds_cap")


def test_paying_the_difference_raises_the_cap(customer, shopper, order_id, cap_raise_id, provider):
    order = pay_order(customer, order_id, capRaiseId=cap_raise_id)

    assert (order["budgetCapNgwee"], order["totalNgwee"]) == (50_000, 54_500)
    assert sorted(provider.list_amounts("charge")) == [10_000, 44_500]
    assert count_notifications(shopper, "cap_raise_paid") == 1


def test_receipt_refused_by_the_cap_succeeds_on_retry_after_the_raise(
    customer, shopper, order_id, cap_raise_id
):
    receipt = {"photoId": shopper.upload_image("receipt"), "amountNgwee": 45_000}
    send_receipt = partial(
        post_action, shopper, order_id, "receipts", receipt, idempotency_key="key"
    )
    assert send_receipt().status_code == 422

    pay_order(customer, order_id, capRaiseId=cap_raise_id)

    assert send_receipt().status_code == 200


def test_unspent_part_of_a_raised_cap_is_refunded(customer, shopper, order_id, cap_raise_id):
    pay_order(customer, order_id, capRaiseId=cap_raise_id)
    start_delivery(shopper, order_id, 46_000)

    deliver_order(shopper, customer, order_id)

    assert (get_balances(customer), get_balances(shopper)) == ((4_000, 0), (46_000, 3_600))
    assert list_mismatches() == []


def test_failed_order_refunds_a_paid_raise(customer, shopper, order_id, cap_raise_id):
    pay_order(customer, order_id, capRaiseId=cap_raise_id)

    run_action(shopper, order_id, "nothing-available")

    assert get_balances(customer) == (54_500, 0)
    assert list_mismatches() == []


def test_declining_keeps_the_cap_and_tells_the_shopper(customer, shopper, order_id, cap_raise_id):
    order = run_action(customer, order_id, f"cap-raises/{cap_raise_id}/decline")

    assert (order["budgetCapNgwee"], order["capRaises"][0]["status"]) == (40_000, "declined")
    assert count_notifications(shopper, "cap_raise_declined") == 1


def test_payment_for_a_withdrawn_raise_does_not_pay_the_next_one(
    customer, shopper, order_id, cap_raise_id
):
    expect_success(delete_cap_raise(shopper, order_id, cap_raise_id))
    request_cap_raise(shopper, order_id, 90_000)

    response = post_action(
        customer, order_id, "payments", MOBILE_MONEY | {"capRaiseId": cap_raise_id}
    )

    assert get_error(response) == NOT_ALLOWED


def test_charge_that_succeeds_after_the_withdrawal_goes_to_the_wallet(
    customer, shopper, order_id, cap_raise_id, provider
):
    provider.set_mode("slow")
    pay_order(customer, order_id, capRaiseId=cap_raise_id)
    expect_success(delete_cap_raise(shopper, order_id, cap_raise_id))

    advance_time(minutes=2)

    assert get_order(customer, order_id)["budgetCapNgwee"] == 40_000
    assert get_balances(customer) == (10_000, 0)


def test_retry_of_a_part_paid_raise_charges_only_the_rest(
    customer, order_id, part_paid_cap_raise_id
):
    order = pay_order(customer, order_id, capRaiseId=part_paid_cap_raise_id, useWallet=True)

    assert (order["budgetCapNgwee"], order["payment"]["amountNgwee"]) == (50_000, 3_000)


def test_declining_refunds_the_wallet_part(customer, order_id, part_paid_cap_raise_id):
    run_action(customer, order_id, f"cap-raises/{part_paid_cap_raise_id}/decline")

    assert get_balances(customer) == (7_000, 0)


def test_withdrawing_refunds_the_wallet_part(customer, shopper, order_id, part_paid_cap_raise_id):
    delete_cap_raise(shopper, order_id, part_paid_cap_raise_id)

    assert get_balances(customer) == (7_000, 0)


def test_abandoning_refunds_the_wallet_part(customer, shopper, order_id, part_paid_cap_raise_id):
    run_action(shopper, order_id, "abandon", REASON)

    assert get_balances(customer) == (7_000, 0)


def test_starting_delivery_withdraws_an_open_raise(
    customer, shopper, order_id, part_paid_cap_raise_id
):
    order = start_delivery(shopper, order_id, 40_000)
    deliver_order(shopper, customer, order_id)

    assert order["capRaises"][0]["status"] == "withdrawn"
    assert get_balances(customer) == (7_000, 0)
    assert list_mismatches() == []


def test_wallet_payment_racing_a_withdrawal_loses_no_money(
    customer, shopper, order_id, cap_raise_id
):
    fund_wallet(customer, 10_000)
    payment = {"capRaiseId": cap_raise_id, "useWallet": True}

    run_concurrently(
        [
            partial(post_action, customer, order_id, "payments", payment),
            partial(delete_cap_raise, shopper, order_id, cap_raise_id),
        ]
    )

    order = get_order(customer, order_id)
    outcome = (order["capRaises"][0]["status"], order["budgetCapNgwee"], get_balances(customer)[0])
    assert outcome in [("paid", 50_000, 0), ("withdrawn", 40_000, 10_000)]
