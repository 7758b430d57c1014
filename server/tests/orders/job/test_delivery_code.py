from collections import Counter
from functools import partial

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.notifications import count_notifications, list_open_alert_kinds
from tests.support.orders import (
    NOT_ALLOWED,
    create_delivering_request,
    get_balances,
    get_order,
    post_action,
    run_action,
)

WRONG_CODE = (409, "wrong_delivery_code")
LOCKED = (409, "delivery_code_locked")


@pytest.fixture
def order_id(customer, shopper):
    return create_delivering_request(customer, shopper)


@pytest.fixture
def code(customer, order_id):
    return get_order(customer, order_id)["deliveryCode"]


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10_000:04}"


@pytest.fixture
def post_code(shopper, order_id):
    return lambda code, **options: post_action(
        shopper, order_id, "deliver", {"code": code}, **options
    )


@pytest.fixture
def lockout_responses(post_code, wrong_code):
    return [post_code(wrong_code) for _ in range(5)]


def test_four_wrong_codes_still_allow_the_right_one(post_code, code, wrong_code):
    responses = [post_code(wrong_code) for _ in range(4)]

    assert [each.json["details"]["remainingAttemptCount"] for each in responses] == [4, 3, 2, 1]
    assert list_open_alert_kinds() == []
    assert post_code(code).json["status"] == "delivered"


def test_fifth_wrong_code_keeps_the_status_and_alerts_the_admin(
    customer, order_id, lockout_responses
):
    assert get_error(lockout_responses[-1]) == LOCKED
    assert get_order(customer, order_id)["status"] == "delivering"
    assert list_open_alert_kinds() == ["delivery_code_locked"]


def test_right_code_is_refused_while_locked(post_code, code, lockout_responses):
    assert get_error(post_code(code)) == LOCKED


def test_concurrent_wrong_codes_get_five_attempts_in_total(customer, post_code, wrong_code):
    responses = run_concurrently([partial(post_code, wrong_code)] * 9)

    assert Counter(map(get_error, responses)) == {WRONG_CODE: 4, LOCKED: 5}
    assert list_open_alert_kinds() == ["delivery_code_locked"]
    assert count_notifications(customer, "delivery_code_locked") == 1


def test_wrong_code_replayed_with_its_key_counts_once(post_code, wrong_code):
    replays = run_concurrently([partial(post_code, wrong_code, idempotency_key="key")] * 6)

    assert {response.json["details"]["remainingAttemptCount"] for response in replays} == {4}
    assert post_code(wrong_code).json["details"] == {"remainingAttemptCount": 3}


@pytest.mark.parametrize("malformed_code", ["123", "12345", "12a4", ""])
def test_malformed_code_costs_no_attempt(post_code, wrong_code, malformed_code):
    assert list(post_code(malformed_code).json["fields"]) == ["code"]
    assert post_code(wrong_code).json["details"] == {"remainingAttemptCount": 4}


def test_reissue_unlocks_entry_with_the_new_code(
    customer, shopper, order_id, post_code, lockout_responses
):
    new_code = run_action(customer, order_id, "delivery-code")["deliveryCode"]

    assert list_open_alert_kinds() == []
    assert count_notifications(shopper, "delivery_code_reissued") == 1
    assert post_code(new_code).json["status"] == "delivered"


def test_reissue_revokes_the_previous_code(customer, order_id, post_code, code):
    run_action(customer, order_id, "delivery-code")

    assert get_error(post_code(code)) == WRONG_CODE


def test_delivery_agent_cannot_reissue(shopper, order_id, lockout_responses):
    assert get_error(post_action(shopper, order_id, "delivery-code")) == NOT_ALLOWED


def test_customer_cannot_confirm_the_delivery(customer, order_id, code):
    response = post_action(customer, order_id, "deliver", {"code": code})

    assert get_error(response) == NOT_ALLOWED


def test_concurrent_right_codes_settle_once(shopper, post_code, code):
    responses = run_concurrently([partial(post_code, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert get_balances(shopper) == (34_550, 3_600)
    assert shopper.get("/me").json["completedJobCount"] == 1


def test_replayed_delivery_returns_the_same_wallet_entries(post_code, code):
    first, replay = (post_code(code, idempotency_key="key").json for _ in range(2))

    amounts = {entry["reason"]: entry["amountNgwee"] for entry in first["walletEntries"]}
    assert amounts == {"receipt_reimbursement": 34_550, "shopping_earning": 3_600}
    assert replay["walletEntries"] == first["walletEntries"]
