import pytest

from tests.fakes.mobile_money import ProviderMode
from tests.support.clock import advance_time
from tests.support.database import get_row
from tests.support.money import create_withdrawal
from tests.support.orders import (
    MOBILE_MONEY,
    create_delivered_request,
    create_draft_request,
    get_balances,
    get_order,
    run_action,
)
from tumako.accounts.models import User
from tumako.payments.models import Payment, Withdrawal

EVIDENCE = {"external_ref": "MP240101", "note": "Confirmed on the statement."}


@pytest.fixture
def withdrawal_path(customer, shopper, provider):
    """The console path of an overdue K100 withdrawal from a balance of K345.50."""
    create_delivered_request(customer, shopper)
    provider.set_mode(ProviderMode.UNRESPONSIVE)
    create_withdrawal(shopper, 10_000)
    advance_time(minutes=30)
    return f"/transfers/{get_row(Withdrawal).id}"


def test_an_overdue_withdrawal_is_listed_until_it_is_settled(console, withdrawal_path):
    assert "Stuck or contradicted" in console.get_text("/transfers")

    console.post(f"{withdrawal_path}/settle", status="success", **EVIDENCE)

    assert "Stuck or contradicted" not in console.get_text("/transfers")


@pytest.mark.parametrize(("status", "expected_ngwee"), [("success", 24_550), ("failed", 34_550)])
def test_settling_sets_the_balance(shopper, console, withdrawal_path, status, expected_ngwee):
    console.post(f"{withdrawal_path}/settle", status=status, **EVIDENCE)

    assert get_row(Withdrawal).status == status
    assert get_balances(shopper)[0] == expected_ngwee


def test_a_settled_transfer_cannot_be_settled_again(console, withdrawal_path):
    console.post(f"{withdrawal_path}/settle", status="success", **EVIDENCE)

    response = console.post(f"{withdrawal_path}/settle", status="failed", **EVIDENCE)

    assert "already been settled" in response.text
    assert get_row(Withdrawal).status == "success"


def test_a_requery_records_the_providers_answer(console, provider, withdrawal_path):
    provider.set_mode(ProviderMode.SUCCEED)

    console.post(f"{withdrawal_path}/requery")

    assert get_row(Withdrawal).status == "success"


def test_a_contradicted_settlement_can_be_corrected(shopper, console, provider, withdrawal_path):
    console.post(f"{withdrawal_path}/settle", status="success", **EVIDENCE)
    provider.set_mode(ProviderMode.REFUSE)
    console.post(f"{withdrawal_path}/requery")
    assert "Correct withdrawal" in console.get_text(withdrawal_path)
    assert "Unblock withdrawals" in console.get_text(f"/users/{shopper.user_id}")

    console.post(f"{withdrawal_path}/correct")
    console.post(f"/users/{shopper.user_id}/unblock-withdrawals")

    assert get_balances(shopper)[0] == 34_550
    assert get_row(User, id=shopper.user_id).withdrawals_blocked_at is None


def test_settling_a_payment_posts_its_order(customer, console, provider):
    provider.set_mode(ProviderMode.UNRESPONSIVE)
    order_id = create_draft_request(customer)
    run_action(customer, order_id, "payments", MOBILE_MONEY)
    payment_path = f"/transfers/{get_row(Payment).id}"

    console.post(f"{payment_path}/settle", status="success", **EVIDENCE)

    assert get_order(customer, order_id)["status"] == "posted"
    assert EVIDENCE["note"] in console.get_text(payment_path)
