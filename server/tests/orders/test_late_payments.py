"""Money that arrives after its order or cap raise stopped needing it."""

from tests.fakes.faulty_provider import Fault
from tests.support.clock import advance_time
from tests.support.jobs import request_cap_raise
from tests.support.money import fund_wallet, pay_order
from tests.support.notifications import count_notifications, list_open_alert_kinds
from tests.support.orders import (
    create_draft_request,
    create_shopping_request,
    get_balances,
    get_order,
    run_action,
)
from tumako.gateways.interfaces import TransferOutcome


def test_success_after_the_draft_expired_goes_to_the_wallet_once(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.PENDING
    order_id = pay_order(customer, create_draft_request(customer))["id"]
    advance_time(minutes=30)

    faulty_provider.complete_pending(TransferOutcome.SUCCESS)
    advance_time(minutes=5)
    advance_time(minutes=5)

    assert get_order(customer, order_id)["status"] == "expired"
    assert get_balances(customer) == (44_500, 0)
    assert count_notifications(customer, "late_payment_refunded") == 1


def test_cancellation_during_the_charge_sends_the_money_to_the_wallet(customer, faulty_provider):
    order_id = create_draft_request(customer)
    faulty_provider.call_hooks.append(lambda: run_action(customer, order_id, "cancel"))

    assert pay_order(customer, order_id)["status"] == "cancelled"
    assert get_balances(customer) == (44_500, 0)


def test_unknown_charge_is_not_resent_once_its_order_has_closed(customer, faulty_provider):
    faulty_provider.faults = {Fault.TIMEOUT_BEFORE_RECORDING}
    order_id = pay_order(customer, create_draft_request(customer))["id"]
    run_action(customer, order_id, "cancel")

    faulty_provider.faults.clear()
    advance_time(seconds=3)

    assert get_order(customer, order_id)["payment"]["status"] == "failed"
    assert faulty_provider.records == {}


def test_success_after_a_recorded_failure_pays_the_order(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.FAILED
    order_id = pay_order(customer, create_draft_request(customer))["id"]

    faulty_provider.overwrite_outcomes(TransferOutcome.SUCCESS)
    advance_time(minutes=1)

    assert get_order(customer, order_id)["status"] == "posted"
    assert list_open_alert_kinds() == []


def test_success_after_a_retry_paid_the_order_goes_to_the_wallet(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.FAILED
    order_id = pay_order(customer, create_draft_request(customer))["id"]
    faulty_provider.outcome = TransferOutcome.SUCCESS
    pay_order(customer, order_id)

    faulty_provider.overwrite_outcomes(TransferOutcome.SUCCESS)
    advance_time(minutes=1)

    assert get_balances(customer) == (44_500, 0)


def test_cap_raise_declined_during_its_charge_is_refunded(customer, shopper, faulty_provider):
    order_id = create_shopping_request(customer, shopper)
    cap_raise_id = request_cap_raise(shopper, order_id)
    fund_wallet(customer, 7_000)
    faulty_provider.call_hooks.append(
        lambda: run_action(customer, order_id, f"cap-raises/{cap_raise_id}/decline")
    )

    order = pay_order(customer, order_id, capRaiseId=cap_raise_id, useWallet=True)

    assert order["budgetCapNgwee"] == 40_000
    assert get_balances(customer) == (10_000, 0)
