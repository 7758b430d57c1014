import pytest

from tests.fakes.faulty_provider import Fault
from tests.support.client import get_error
from tests.support.clock import advance_time
from tests.support.money import (
    create_withdrawal,
    fund_wallet,
    get_withdrawal_entry,
    post_withdrawal,
)
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import (
    MOBILE_MONEY,
    create_draft_request,
    create_posted_request,
    get_balances,
    get_order,
    post_action,
)
from tumako.core.database import run_in_transaction
from tumako.core.errors import ConflictError, InvalidInputError
from tumako.gateways.interfaces import TransferOutcome
from tumako.reconciliation import services
from tumako.wallet.payouts import correct_withdrawal


def run_service(function, *arguments, **options):
    with run_in_transaction():
        function(*arguments, **options)


def settle_transfer(transfer_id, is_paid, note="Checked against the statement"):
    run_service(
        services.settle_transfer, transfer_id, is_paid=is_paid, external_ref="ST-881", note=note
    )


def report_outcome(provider, outcome):
    provider.complete_pending(outcome)
    provider.outcome = TransferOutcome.SUCCESS
    advance_time(minutes=1)


@pytest.fixture
def blocked_customer(customer, withdrawal_id, faulty_provider):
    """A customer with K60, whose payout was settled as paid and then reported as failed."""
    settle_transfer(withdrawal_id, is_paid=True)
    report_outcome(faulty_provider, TransferOutcome.FAILED)
    return customer


@pytest.mark.parametrize("kind", ["payment", "withdrawal"])
def test_transfer_is_overdue_after_30_minutes(request, kind):
    transfer_id = request.getfixturevalue(f"{kind}_id")

    advance_time(minutes=29)
    assert (services.list_overdue_transfers(), list_open_alert_kinds()) == ([], [])

    advance_time(minutes=1)
    advance_time(minutes=1)
    assert [transfer.id for transfer in services.list_overdue_transfers()] == [transfer_id]
    assert list_open_alert_kinds() == [f"{kind}_overdue"]


def test_requery_applies_the_result_and_resolves_the_alert(
    customer, withdrawal_id, faulty_provider
):
    advance_time(minutes=30)
    faulty_provider.complete_pending(TransferOutcome.SUCCESS)

    run_service(services.requery_transfer, withdrawal_id)

    assert get_withdrawal_entry(customer)["status"] == "paid"
    assert list_open_alert_kinds() == []


@pytest.mark.parametrize(("is_paid", "expected_status"), [(True, "posted"), (False, "draft")])
def test_admin_settles_a_payment(customer, order_id, payment_id, is_paid, expected_status):
    settle_transfer(payment_id, is_paid)

    order = get_order(customer, order_id)
    assert order["status"] == expected_status
    assert order["payment"]["status"] != "pending"


@pytest.mark.parametrize(("is_paid", "expected_ngwee"), [(True, 6_000), (False, 10_000)])
def test_admin_settles_a_withdrawal(customer, withdrawal_id, is_paid, expected_ngwee):
    settle_transfer(withdrawal_id, is_paid)

    assert get_balances(customer) == (expected_ngwee, 0)
    assert get_withdrawal_entry(customer)["withdrawal"]["externalRef"] == "ST-881"


def test_settlement_needs_a_note(withdrawal_id):
    with pytest.raises(InvalidInputError, match="note"):
        settle_transfer(withdrawal_id, is_paid=True, note="  ")


def test_transfer_is_settled_once(withdrawal_id):
    settle_transfer(withdrawal_id, is_paid=False)

    with pytest.raises(ConflictError, match="already has status failed"):
        settle_transfer(withdrawal_id, is_paid=True)


def test_settlement_is_refused_while_a_worker_holds_the_transfer(customer, faulty_provider):
    fund_wallet(customer, 10_000)
    faulty_provider.faults = {Fault.CRASH_AFTER_CALL}
    withdrawal_id = create_withdrawal(customer, 4_000)

    with pytest.raises(ConflictError, match="in progress"):
        settle_transfer(withdrawal_id, is_paid=False)


@pytest.mark.parametrize("is_paid", [True, False])
def test_settled_payout_is_polled_but_never_resent(withdrawal_id, faulty_provider, is_paid):
    del faulty_provider.records[withdrawal_id]
    settle_transfer(withdrawal_id, is_paid)

    advance_time(minutes=1)

    assert faulty_provider.query_count == 1
    assert withdrawal_id not in faulty_provider.records


@pytest.mark.parametrize(
    ("is_paid", "expected_kinds"), [(True, ["transfer_unconfirmed"]), (False, [])]
)
def test_only_a_paid_settlement_that_the_provider_never_records_alerts_the_admin(
    withdrawal_id, faulty_provider, is_paid, expected_kinds
):
    del faulty_provider.records[withdrawal_id]
    settle_transfer(withdrawal_id, is_paid)

    advance_time(days=7)

    assert list_open_alert_kinds() == expected_kinds


def test_agreeing_result_changes_nothing(customer, withdrawal_id, faulty_provider):
    settle_transfer(withdrawal_id, is_paid=True)

    report_outcome(faulty_provider, TransferOutcome.SUCCESS)

    assert (get_balances(customer), list_open_alert_kinds()) == ((6_000, 0), [])


@pytest.mark.parametrize("kind", ["payment", "withdrawal"])
@pytest.mark.parametrize(("is_paid", "outcome"), [(True, "failed"), (False, "success")])
def test_contrary_result_alerts_the_admin_and_blocks_withdrawals(
    request, customer, faulty_provider, kind, is_paid, outcome
):
    transfer_id = request.getfixturevalue(f"{kind}_id")
    settle_transfer(transfer_id, is_paid)

    report_outcome(faulty_provider, TransferOutcome(outcome))

    assert list_open_alert_kinds() == ["transfer_contradicted"]
    assert [transfer.id for transfer in services.list_contradicted_transfers()] == [transfer_id]
    assert get_error(post_withdrawal(customer, 2_000)) == (403, "withdrawals_blocked")


def test_charge_that_succeeds_after_being_settled_as_failed_reaches_the_wallet(
    customer, payment_id, faulty_provider
):
    advance_time(minutes=30)
    settle_transfer(payment_id, is_paid=False)

    report_outcome(faulty_provider, TransferOutcome.SUCCESS)

    assert get_balances(customer) == (44_500, 0)


def test_payout_made_twice_is_recovered_only_when_the_balance_covers_it(
    customer, withdrawal_id, faulty_provider
):
    settle_transfer(withdrawal_id, is_paid=False)
    create_withdrawal(customer, 10_000)
    report_outcome(faulty_provider, TransferOutcome.SUCCESS)
    with pytest.raises(ConflictError, match="does not cover"):
        run_service(correct_withdrawal, withdrawal_id)

    fund_wallet(customer, 7_000)
    run_service(correct_withdrawal, withdrawal_id)

    assert get_balances(customer) == (3_000, 0)


def test_payout_wrongly_settled_as_paid_is_restored_by_the_admin(blocked_customer, withdrawal_id):
    assert get_balances(blocked_customer) == (6_000, 0)

    run_service(correct_withdrawal, withdrawal_id)

    assert get_balances(blocked_customer) == (10_000, 0)


def test_blocked_user_cannot_pay_from_the_wallet(blocked_customer):
    order_id = create_draft_request(blocked_customer)

    response = post_action(
        blocked_customer, order_id, "payments", MOBILE_MONEY | {"useWallet": True}
    )

    assert get_error(response) == (403, "withdrawals_blocked")
    assert get_balances(blocked_customer) == (6_000, 0)


def test_blocked_user_can_pay_by_mobile_money(blocked_customer):
    order_id = create_posted_request(blocked_customer)

    assert get_order(blocked_customer, order_id)["status"] == "posted"


def test_unblocked_user_stays_unblocked(blocked_customer):
    run_service(services.unblock_withdrawals, blocked_customer.user_id)

    advance_time(hours=1)

    assert post_withdrawal(blocked_customer, 2_000).status_code == 200
    assert list_open_alert_kinds() == []
