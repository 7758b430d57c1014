from functools import partial

import pytest

from tests.fakes.faulty_provider import Fault
from tests.support.client import get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.money import fund_wallet, pay_order
from tests.support.notifications import count_notifications
from tests.support.orders import (
    MOBILE_MONEY,
    create_draft_request,
    get_balances,
    get_order,
    post_action,
    run_action,
)
from tumako.gateways.interfaces import TransferOutcome


@pytest.fixture
def order_id(customer, faulty_provider):
    return create_draft_request(customer)


def test_order_stays_a_draft_until_the_charge_succeeds(customer, order_id, faulty_provider):
    faulty_provider.outcome = TransferOutcome.PENDING
    assert pay_order(customer, order_id)["status"] == "draft"

    faulty_provider.complete_pending(TransferOutcome.SUCCESS)
    advance_time(seconds=3)

    assert get_order(customer, order_id)["status"] == "posted"
    assert count_notifications(customer, "payment_succeeded") == 1


def test_replayed_payment_makes_one_charge(customer, order_id, faulty_provider):
    post_payment = partial(post_action, customer, order_id, "payments", MOBILE_MONEY)

    responses = [post_payment(idempotency_key="first-tap") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert len(faulty_provider.sent_requests) == 1


def test_delayed_copy_of_a_refused_payment_spends_nothing(customer, order_id):
    post_payment = partial(post_action, customer, order_id, "payments", {"useWallet": True})
    post_payment(idempotency_key="first-tap")
    fund_wallet(customer, 100_000)

    response = post_payment(idempotency_key="first-tap")

    assert get_error(response) == (422, "mobile_money_required")


def test_concurrent_payments_with_different_keys_make_one_charge(
    customer, order_id, faulty_provider
):
    run_concurrently([partial(post_action, customer, order_id, "payments", MOBILE_MONEY)] * 8)

    assert faulty_provider.list_transferred_amounts() == [44_500]


def test_second_payment_is_refused_while_one_is_pending(customer, order_id, faulty_provider):
    faulty_provider.outcome = TransferOutcome.PENDING
    pay_order(customer, order_id)

    response = post_action(customer, order_id, "payments", MOBILE_MONEY)

    assert get_error(response) == (409, "payment_pending")


def test_only_the_customer_can_pay(stranger, order_id):
    assert post_action(stranger, order_id, "payments", MOBILE_MONEY).status_code == 404


def test_failed_charge_leaves_a_draft_with_its_reason(customer, order_id, faulty_provider):
    faulty_provider.outcome = TransferOutcome.FAILED

    order = pay_order(customer, order_id)

    assert (order["status"], order["payment"]["failureReason"]) == ("draft", "declined")
    assert count_notifications(customer, "payment_failed") == 1


def test_draft_can_be_retried_for_30_minutes_after_its_first_failure(
    customer, order_id, faulty_provider
):
    advance_time(minutes=20)
    faulty_provider.outcome = TransferOutcome.FAILED
    pay_order(customer, order_id)
    advance_time(minutes=29)
    faulty_provider.outcome = TransferOutcome.SUCCESS

    assert pay_order(customer, order_id)["status"] == "posted"


@pytest.mark.parametrize(
    "fault",
    [
        Fault.TIMEOUT_BEFORE_RECORDING,
        Fault.TIMEOUT_AFTER_RECORDING,
        Fault.CRASH_BEFORE_CALL,
        Fault.CRASH_AFTER_CALL,
    ],
)
def test_interrupted_charge_is_made_once(customer, order_id, faulty_provider, fault):
    faulty_provider.faults = {fault}
    assert pay_order(customer, order_id)["payment"]["status"] == "pending"

    faulty_provider.faults.clear()
    advance_time(minutes=2)

    assert get_order(customer, order_id)["status"] == "posted"
    assert faulty_provider.list_transferred_amounts() == [44_500]


def test_wallet_can_pay_everything(customer, order_id):
    fund_wallet(customer, 50_000)

    order = run_action(customer, order_id, "payments", {"useWallet": True})

    assert (order["status"], order["payment"]) == ("posted", None)
    assert get_balances(customer) == (5_500, 0)


def test_mobile_money_pays_what_the_wallet_does_not(customer, order_id):
    fund_wallet(customer, 10_000)

    order = pay_order(customer, order_id, useWallet=True)

    assert (order["status"], order["payment"]["amountNgwee"]) == ("posted", 34_500)
    assert get_balances(customer) == (0, 0)


def test_wallet_is_not_debited_without_a_number_for_the_remainder(customer, order_id):
    fund_wallet(customer, 10_000)

    response = post_action(customer, order_id, "payments", {"useWallet": True})

    assert get_error(response) == (422, "mobile_money_required")
    assert get_balances(customer) == (10_000, 0)


def test_wallet_is_debited_once_across_retries(customer, order_id, faulty_provider):
    fund_wallet(customer, 10_000)
    faulty_provider.outcome = TransferOutcome.FAILED
    pay_order(customer, order_id, useWallet=True)
    faulty_provider.outcome = TransferOutcome.SUCCESS
    fund_wallet(customer, 7_000)

    order = pay_order(customer, order_id, useWallet=True)

    assert order["payment"]["amountNgwee"] == 34_500
    assert get_balances(customer) == (7_000, 0)


def test_expiry_refunds_the_wallet_part(customer, order_id, faulty_provider):
    fund_wallet(customer, 10_000)
    faulty_provider.outcome = TransferOutcome.FAILED
    pay_order(customer, order_id, useWallet=True)

    advance_time(minutes=30)

    assert get_balances(customer) == (10_000, 0)


def test_concurrent_checkouts_spend_a_balance_once(customer, faulty_provider):
    fund_wallet(customer, 50_000)
    order_ids = [create_draft_request(customer) for _ in range(5)]

    responses = run_concurrently(
        [
            partial(post_action, customer, each, "payments", {"useWallet": True})
            for each in order_ids
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]
    assert get_balances(customer) == (5_500, 0)
