from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.fakes.faulty_provider import Fault
from tests.support.catalogue import create_product
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error
from tests.support.clock import advance_time
from tests.support.database import get_row, is_blocking_a_query
from tests.support.disputes import open_dispute, post_dismissal, post_refund
from tests.support.live_server import wait_until
from tests.support.money import create_withdrawal, fund_wallet, post_withdrawal
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import (
    MOBILE_MONEY,
    REQUEST,
    create_delivered_request,
    create_draft_request,
    create_posted_request,
    get_balances,
    get_order,
)
from tests.support.referrals import create_link, open_link
from tumako.accounts.models import Role, User
from tumako.catalogue.models import Store
from tumako.gateways.interfaces import TransferOutcome
from tumako.orders import catalogue_orders
from tumako.orders.models import Order
from tumako.payments.models import Payment, Withdrawal


def request_deletion(client):
    return expect_success(client.put("/me/deletion"))["blockers"]


def post_closing_payout(client):
    return client.post("/me/deletion/closing-payout", MOBILE_MONEY)


def is_deleted(client):
    advance_time(minutes=1)
    return get_row(User, id=client.user_id).is_deleted


@pytest.fixture
def low_balance_customer(customer):
    """A customer who has K15 and has requested deletion."""
    fund_wallet(customer, 6_500)
    create_withdrawal(customer, 5_000)
    request_deletion(customer)
    return customer


@pytest.fixture
def refused_customer(faulty_provider, low_balance_customer):
    """A customer whose closing payout the provider has refused."""
    faulty_provider.outcome = TransferOutcome.FAILED
    expect_success(post_closing_payout(low_balance_customer))
    faulty_provider.outcome = TransferOutcome.SUCCESS
    return low_balance_customer


@pytest.fixture
def promoter(create_client, customer, vendor):
    """A promoter whose link applies to the customer's next order from the vendor."""
    promoter = create_client(last_role=Role.PROMOTER)
    open_link(customer, create_link(promoter, create_product(vendor, commission_pct=10)))
    return promoter


def test_an_unblocked_request_completes_and_ends_the_session(customer):
    assert request_deletion(customer)["isEmpty"]

    assert customer.get("/me").status_code == 401


def test_an_active_order_blocks_the_request(customer):
    order = get_order(customer, create_posted_request(customer))

    assert request_deletion(customer)["activeOrders"] == [
        {"id": order["id"], "reference": order["reference"], "role": "customer"}
    ]
    assert not is_deleted(customer)


def test_pending_earnings_block_the_request(customer, shopper):
    create_delivered_request(customer, shopper)
    create_withdrawal(shopper, 34_550)

    assert request_deletion(shopper)["pendingNgwee"] == 3_600
    assert not is_deleted(shopper)


def test_an_open_dispute_blocks_the_request_until_it_is_decided(customer, shopper, console):
    dispute_id = open_dispute(shopper, create_delivered_request(customer, shopper))
    create_withdrawal(customer, 5_450)
    request_deletion(customer)
    assert not is_deleted(customer)

    post_dismissal(console, dispute_id)

    assert is_deleted(customer)


def test_a_draft_at_the_store_blocks_its_vendor_without_being_shown(customer, vendor):
    create_catalogue_order(customer, vendor, "draft")

    blockers = request_deletion(vendor)

    assert (blockers["activeOrders"], blockers["hasIndirectOrder"]) == ([], True)
    assert get_row(Store).status == "paused"


def test_an_open_referred_order_blocks_its_promoter(customer, vendor, promoter):
    create_catalogue_order(customer, vendor)

    assert request_deletion(promoter)["hasIndirectOrder"]
    assert not is_deleted(promoter)


def test_an_uncommitted_checkout_blocks_its_promoter(customer, vendor, promoter, monkeypatch):
    save_draft = catalogue_orders.save_draft

    def save_draft_during_deletion(order):
        deletion = executor.submit(request_deletion, promoter)
        wait_until(lambda: deletion.done() or is_blocking_a_query())
        return save_draft(order)

    monkeypatch.setattr(catalogue_orders, "save_draft", save_draft_during_deletion)
    with ThreadPoolExecutor() as executor:
        create_catalogue_order(customer, vendor, "draft")

    assert get_row(Order).promoter_id == promoter.user_id
    assert not is_deleted(promoter)


def test_a_request_cancels_the_drafts_of_the_user(customer):
    create_draft_request(customer)

    request_deletion(customer)

    assert get_row(Order).status == "cancelled"


def test_a_request_blocks_new_orders_until_it_is_cancelled(low_balance_customer):
    assert get_error(low_balance_customer.post("/requests", REQUEST)) == (403, "deletion_requested")

    expect_success(low_balance_customer.delete("/me/deletion"))

    assert create_draft_request(low_balance_customer)


def test_only_the_closing_payout_goes_below_the_minimum(low_balance_customer):
    assert post_withdrawal(low_balance_customer, 1_500).status_code == 422
    assert not is_deleted(low_balance_customer)

    expect_success(post_closing_payout(low_balance_customer))

    assert get_row(Withdrawal, amount_ngwee=1_500).status == "success"
    assert is_deleted(low_balance_customer)


def test_the_closing_payout_needs_every_other_blocker_cleared(customer):
    fund_wallet(customer, 6_500)
    create_withdrawal(customer, 5_000)
    create_posted_request(customer)
    request_deletion(customer)

    assert get_error(post_closing_payout(customer)) == (409, "closing_payout_not_allowed")


def test_the_closing_payout_needs_a_request(low_balance_customer):
    expect_success(low_balance_customer.delete("/me/deletion"))

    response = post_closing_payout(low_balance_customer)

    assert get_error(response) == (409, "closing_payout_not_allowed")


def test_the_closing_payout_is_refused_for_a_withdrawable_balance(customer):
    fund_wallet(customer, 6_500)
    request_deletion(customer)

    assert get_error(post_closing_payout(customer)) == (409, "closing_payout_not_allowed")


def test_a_pending_closing_payout_blocks_completion_and_cancellation(
    faulty_provider, low_balance_customer
):
    faulty_provider.outcome = TransferOutcome.PENDING
    expect_success(post_closing_payout(low_balance_customer))

    response = low_balance_customer.delete("/me/deletion")

    assert get_error(response) == (409, "deletion_not_cancellable")
    assert not is_deleted(low_balance_customer)


def test_money_that_arrives_during_a_closing_payout_is_not_its_failure(faulty_provider, customer):
    fund_wallet(customer, 6_500)
    create_withdrawal(customer, 5_000)
    faulty_provider.outcome = TransferOutcome.FAILED
    create_posted_request(customer)
    request_deletion(customer)
    faulty_provider.overwrite_outcomes(TransferOutcome.SUCCESS)
    faulty_provider.outcome = TransferOutcome.PENDING
    expect_success(post_closing_payout(customer))

    advance_time(minutes=5)

    state = customer.get("/me/deletion").json
    assert state["blockers"]["availableNgwee"] == 44_500
    assert (state["hasFailedClosingPayout"], state["isCancellable"]) == (False, False)


def test_a_failed_closing_payout_is_reported_and_blocks_completion(refused_customer):
    assert refused_customer.get("/me/deletion").json["hasFailedClosingPayout"]
    assert not is_deleted(refused_customer)


def test_a_failed_closing_payout_can_be_sent_again(refused_customer):
    expect_success(post_closing_payout(refused_customer))

    assert is_deleted(refused_customer)


def test_a_request_can_be_cancelled_after_a_failed_closing_payout(refused_customer):
    assert refused_customer.get("/me/deletion").json["isCancellable"]

    state = expect_success(refused_customer.delete("/me/deletion"))

    assert (state["requestedAt"], state["hasFailedClosingPayout"]) == (None, False)


def test_a_failed_charge_that_succeeds_after_deletion_alerts_the_admin(faulty_provider, customer):
    faulty_provider.outcome = TransferOutcome.FAILED
    create_posted_request(customer)
    request_deletion(customer)
    assert is_deleted(customer)

    faulty_provider.overwrite_outcomes(TransferOutcome.SUCCESS)
    advance_time(hours=1)

    assert list_open_alert_kinds() == ["payment_after_deletion"]


def test_a_charge_that_the_provider_indexes_late_reaches_the_wallet(faulty_provider, customer):
    faulty_provider.faults = {Fault.TIMEOUT_AFTER_RECORDING, Fault.STATUS_NOT_INDEXED}
    create_posted_request(customer)
    request_deletion(customer)
    advance_time(minutes=1)
    assert get_row(Payment).status == "failed"
    assert not is_deleted(customer)

    faulty_provider.faults.clear()
    advance_time(hours=1)

    assert get_balances(customer) == (44_500, 0)


def test_a_charge_that_the_provider_never_recorded_blocks_for_7_days(faulty_provider, customer):
    faulty_provider.faults = {Fault.TIMEOUT_BEFORE_RECORDING}
    create_posted_request(customer)
    request_deletion(customer)
    advance_time(minutes=1)

    advance_time(days=6)
    assert not is_deleted(customer)

    advance_time(days=1)
    assert is_deleted(customer)


def test_a_deleted_customer_cannot_be_refunded(customer, shopper, console):
    order_id = create_delivered_request(customer, shopper)
    create_withdrawal(customer, 5_450)
    request_deletion(customer)

    assert post_refund(console, open_dispute(shopper, order_id), "20").status_code == 409


def test_the_console_shows_what_a_request_waits_for(low_balance_customer, console):
    assert "Chanda Mwansa" in console.get_text("/deletions")
    assert "Wallet balance" in console.get_text(f"/users/{low_balance_customer.user_id}")


def test_an_admin_cancels_a_request(low_balance_customer, console):
    console.post(f"/users/{low_balance_customer.user_id}/cancel-deletion")

    assert low_balance_customer.get("/me").json["deletionRequestedAt"] is None


def test_an_admin_requests_deletion_for_a_user(customer, console):
    console.post(f"/users/{customer.user_id}/request-deletion")

    assert is_deleted(customer)
