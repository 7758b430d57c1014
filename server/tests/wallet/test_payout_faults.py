import pytest

from tests.fakes.faulty_provider import Fault
from tests.support.clock import advance_time
from tests.support.money import create_withdrawal, fund_wallet, get_withdrawal_entry
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import get_balances
from tumako.gateways.interfaces import FailureReason, TransferOutcome
from tumako.wallet import withdrawals


@pytest.fixture(autouse=True)
def fund_customer(customer):
    fund_wallet(customer, 10_000)


def get_withdrawal_state(client):
    return get_withdrawal_entry(client)["status"], get_balances(client)[0]


def test_payout_that_timed_out_before_it_was_recorded_is_resent_unchanged(
    customer, faulty_provider
):
    faulty_provider.faults = {Fault.TIMEOUT_BEFORE_RECORDING}
    create_withdrawal(customer, 4_000)
    assert get_withdrawal_state(customer) == ("pending", 6_000)

    faulty_provider.faults.clear()
    advance_time(seconds=3)

    first_request, second_request = faulty_provider.sent_requests
    assert second_request == first_request
    assert get_withdrawal_state(customer) == ("paid", 6_000)


@pytest.mark.parametrize(
    "fault", [Fault.TIMEOUT_AFTER_RECORDING, Fault.CRASH_BEFORE_CALL, Fault.CRASH_AFTER_CALL]
)
def test_interrupted_payout_is_sent_once(customer, faulty_provider, fault):
    faulty_provider.faults = {fault}
    reference = create_withdrawal(customer, 4_000)
    assert get_withdrawal_state(customer) == ("pending", 6_000)

    faulty_provider.faults.clear()
    advance_time(minutes=2)

    assert [request.reference for request in faulty_provider.sent_requests] == [reference]
    assert get_withdrawal_state(customer) == ("paid", 6_000)


def test_payout_whose_task_was_lost_is_still_sent(customer, faulty_provider, monkeypatch):
    monkeypatch.setattr(withdrawals, "enqueue_task", lambda *_arguments, **_options: None)
    create_withdrawal(customer, 4_000)

    advance_time(seconds=3)

    assert faulty_provider.list_transferred_amounts() == [4_000]


def test_refusal_of_a_first_send_restores_the_balance(customer, faulty_provider):
    faulty_provider.faults = {Fault.REFUSAL_WITHOUT_RECORD}

    create_withdrawal(customer, 4_000)

    assert get_withdrawal_state(customer) == ("failed", 10_000)


def test_empty_payout_account_raises_one_alert(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.FAILED
    faulty_provider.failure_reason = FailureReason.INSUFFICIENT_FUNDS

    create_withdrawal(customer, 4_000)
    create_withdrawal(customer, 5_000)

    assert list_open_alert_kinds() == ["payout_account_empty"]


def test_refusal_of_a_resend_does_not_restore_a_payout_that_was_made(customer, faulty_provider):
    faulty_provider.faults = {Fault.TIMEOUT_AFTER_RECORDING}
    create_withdrawal(customer, 4_000)

    faulty_provider.faults = {Fault.STATUS_NOT_INDEXED, Fault.REFUSAL_WITHOUT_RECORD}
    advance_time(seconds=3)
    assert get_withdrawal_state(customer) == ("pending", 6_000)

    faulty_provider.faults.clear()
    advance_time(seconds=3)
    assert get_withdrawal_state(customer) == ("paid", 6_000)


def test_resend_fails_once_the_status_confirms_its_refusal(customer, faulty_provider):
    faulty_provider.faults = {Fault.TIMEOUT_BEFORE_RECORDING}
    create_withdrawal(customer, 4_000)

    faulty_provider.faults.clear()
    faulty_provider.outcome = TransferOutcome.FAILED
    advance_time(seconds=3)

    assert get_withdrawal_state(customer) == ("failed", 10_000)


def test_result_of_a_stalled_worker_does_not_override_its_successor(customer, faulty_provider):
    def run_second_worker():
        faulty_provider.faults = {Fault.TIMEOUT_AFTER_RECORDING}
        advance_time(minutes=2)

    faulty_provider.faults = {Fault.REFUSAL_WITHOUT_RECORD}
    faulty_provider.call_hooks.append(run_second_worker)

    create_withdrawal(customer, 4_000)

    assert faulty_provider.list_transferred_amounts() == [4_000]
    assert get_withdrawal_state(customer) == ("pending", 6_000)


def test_success_after_a_recorded_failure_is_deducted_again(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.FAILED
    create_withdrawal(customer, 4_000)

    faulty_provider.overwrite_outcomes(TransferOutcome.SUCCESS)
    advance_time(minutes=1)

    assert get_withdrawal_state(customer) == ("paid", 6_000)
    assert list_open_alert_kinds() == ["transfer_contradicted"]


def test_polling_backs_off(customer, faulty_provider):
    faulty_provider.outcome = TransferOutcome.PENDING
    create_withdrawal(customer, 4_000)
    advance_time(minutes=10)

    advance_time(seconds=119)
    assert faulty_provider.query_count == 1

    advance_time(seconds=1)
    assert faulty_provider.query_count == 2


@pytest.mark.parametrize(("outcome", "expected_count"), [("success", 0), ("failed", 1)])
def test_polling_ends(customer, faulty_provider, outcome, expected_count):
    faulty_provider.outcome = TransferOutcome(outcome)
    create_withdrawal(customer, 4_000)

    advance_time(days=7)
    advance_time(days=14)

    assert faulty_provider.query_count == expected_count
