from datetime import datetime, timedelta

from tests.support.clock import advance_time
from tests.support.money import create_withdrawal, fund_wallet, list_entries
from tests.support.notifications import count_notifications
from tests.support.orders import create_delivered_request, get_balances


def test_wallet_says_when_the_next_credit_becomes_available(customer, shopper, clock):
    create_delivered_request(customer, shopper)
    expected_time = clock.get_now() + timedelta(hours=24)
    clock.advance(minutes=5)
    create_delivered_request(customer, shopper)

    wallet = shopper.get("/wallet").json

    assert wallet["pendingNgwee"] == 7_200
    assert datetime.fromisoformat(wallet["nextCredit"]["availableAt"]) == expected_time


def test_credit_is_released_once_and_not_early(customer, shopper):
    create_delivered_request(customer, shopper)

    advance_time(hours=23, minutes=59)
    assert get_balances(shopper) == (34_550, 3_600)

    advance_time(minutes=1)
    advance_time(minutes=1)
    assert count_notifications(shopper, "credit_available") == 1


def test_entries_are_listed_newest_first(customer, clock):
    fund_wallet(customer, 10_000)
    clock.advance(minutes=1)
    create_withdrawal(customer, 2_000)

    assert [entry["reason"] for entry in list_entries(customer)] == ["withdrawal", "order_refund"]


def test_entries_can_be_filtered_by_kind(customer, shopper):
    create_delivered_request(customer, shopper)

    assert [entry["reason"] for entry in list_entries(shopper, kind="credit")] == [
        "shopping_earning"
    ]


def test_only_its_owner_can_read_an_entry(customer, stranger):
    fund_wallet(customer, 10_000)
    (entry,) = list_entries(customer)
    path = f"/wallet/transactions/{entry['id']}"

    assert customer.get(path).json == entry
    assert stranger.get(path).status_code == 404
