from collections import Counter
from functools import partial

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.money import (
    create_withdrawal,
    fund_wallet,
    get_withdrawal_entry,
    post_withdrawal,
)
from tests.support.notifications import count_notifications
from tests.support.orders import (
    create_delivered_request,
    create_draft_request,
    get_balances,
    post_action,
)
from tumako.gateways.interfaces import TransferOutcome

pytestmark = pytest.mark.usefixtures("faulty_provider")


@pytest.fixture
def customer_with_k6000(customer):
    fund_wallet(customer, 300_000)
    fund_wallet(customer, 300_000)
    return customer


def get_remaining_limit(client):
    return client.get("/wallet").json["withdrawalLimits"]["remainingTodayNgwee"]


def count_concurrent_results(client, amount_ngwee):
    responses = run_concurrently([partial(post_withdrawal, client, amount_ngwee)] * 20)
    return Counter(response.json.get("code", "accepted") for response in responses)


def test_withdrawal_is_paid_to_the_number_as_typed(customer, faulty_provider):
    fund_wallet(customer, 10_000)

    create_withdrawal(customer, 2_000, provider="mtn", phone="096-123 4567")

    assert faulty_provider.sent_requests[-1].phone == "+260961234567"


def test_paid_withdrawal_is_deducted_and_reported(customer):
    fund_wallet(customer, 10_000)

    create_withdrawal(customer, 2_000)

    assert get_withdrawal_entry(customer)["status"] == "paid"
    assert get_balances(customer) == (8_000, 0)
    assert count_notifications(customer, "withdrawal_paid") == 1


def test_pending_withdrawal_reserves_its_amount_and_its_part_of_the_limit(
    customer, faulty_provider
):
    fund_wallet(customer, 10_000)
    faulty_provider.outcome = TransferOutcome.PENDING

    create_withdrawal(customer, 4_000)

    assert (get_balances(customer), get_remaining_limit(customer)) == ((6_000, 0), 496_000)


def test_refused_withdrawal_restores_the_balance_and_the_limit(customer, faulty_provider):
    fund_wallet(customer, 10_000)
    faulty_provider.outcome = TransferOutcome.FAILED

    create_withdrawal(customer, 4_000)

    entry = get_withdrawal_entry(customer)
    assert (entry["status"], entry["withdrawal"]["failureReason"]) == ("failed", "declined")
    assert (get_balances(customer), get_remaining_limit(customer)) == ((10_000, 0), 500_000)


@pytest.mark.parametrize(
    ("amount_ngwee", "expected_code"),
    [
        (1_999, "withdrawal_below_minimum"),
        (10_001, "withdrawal_exceeds_balance"),
        (-2_000, "invalid_input"),
        (2_000.5, "invalid_input"),
        (10**12, "invalid_input"),
    ],
)
def test_invalid_amount_is_refused_and_named(customer, amount_ngwee, expected_code):
    fund_wallet(customer, 10_000)

    response = post_withdrawal(customer, amount_ngwee)

    assert get_error(response) == (422, expected_code)
    assert list(response.json["fields"]) == ["amountNgwee"]


def test_pending_credit_cannot_be_withdrawn(customer, shopper):
    create_delivered_request(customer, shopper)

    assert get_error(post_withdrawal(shopper, 34_551)) == (422, "withdrawal_exceeds_balance")


def test_replayed_withdrawal_is_paid_once(customer):
    fund_wallet(customer, 10_000)

    responses = run_concurrently([partial(post_withdrawal, customer, 4_000, "first-tap")] * 3)

    assert len({response.json["id"] for response in responses}) == 1
    assert get_balances(customer) == (6_000, 0)


def test_20_concurrent_withdrawals_never_overdraw(customer):
    fund_wallet(customer, 10_000)

    results = count_concurrent_results(customer, 3_000)

    assert results == {"accepted": 3, "withdrawal_exceeds_balance": 17}
    assert get_balances(customer) == (1_000, 0)


def test_20_concurrent_withdrawals_never_pass_the_daily_limit(customer_with_k6000):
    results = count_concurrent_results(customer_with_k6000, 100_000)

    assert results == {"accepted": 5, "withdrawal_exceeds_daily_limit": 15}


def test_withdrawal_racing_a_checkout_spends_the_balance_once(customer):
    fund_wallet(customer, 50_000)
    post_payment = partial(
        post_action, customer, create_draft_request(customer), "payments", {"useWallet": True}
    )

    responses = run_concurrently([post_payment, partial(post_withdrawal, customer, 44_500)])

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert get_balances(customer) == (5_500, 0)


def test_daily_limit_resets_at_lusaka_midnight(customer_with_k6000, clock):
    create_withdrawal(customer_with_k6000, 500_000)

    clock.now = clock.now.replace(hour=21, minute=59, second=59)
    assert post_withdrawal(customer_with_k6000, 2_000).status_code == 422

    clock.advance(seconds=1)
    assert post_withdrawal(customer_with_k6000, 2_000).status_code == 200


def test_delayed_copy_of_a_refused_withdrawal_gets_the_same_refusal(customer):
    refusal = post_withdrawal(customer, 5_000, idempotency_key="first-tap")
    fund_wallet(customer, 10_000)

    response = post_withdrawal(customer, 5_000, idempotency_key="first-tap")

    assert get_error(response) == (422, "withdrawal_exceeds_balance")
    assert response.json == refusal.json


def test_concurrent_copies_of_a_refused_withdrawal_are_all_refused(customer):
    post_copy = partial(post_withdrawal, customer, 5_000, idempotency_key="first-tap")

    responses = run_concurrently([post_copy] * 10)

    assert set(map(get_error, responses)) == {(422, "withdrawal_exceeds_balance")}
