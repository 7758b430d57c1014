from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.clock import advance_time
from tests.support.database import list_rows
from tests.support.money import create_withdrawal
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import create_delivered_request, create_posted_request
from tumako.core.database import db
from tumako.reconciliation import tasks
from tumako.reconciliation.models import LedgerCheck
from tumako.wallet.entries import EntrySource, add_entry
from tumako.wallet.models import EntryReason

INCREMENT_AMOUNT = "SET amount_ngwee = amount_ngwee + 1"


@pytest.fixture(autouse=True)
def create_history(customer, shopper):
    create_delivered_request(customer, shopper)
    create_withdrawal(shopper, 34_550)
    create_posted_request(customer, budgetCapNgwee=10_000)


def run_ledger_check(app):
    return app.test_cli_runner().invoke(args=["ledger", "check"])


def execute_sql(statement):
    db.session.execute(text(statement))
    db.session.commit()


def test_check_passes_on_an_untouched_ledger(app):
    assert run_ledger_check(app).exit_code == 0


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        (f"UPDATE wallet_txns {INCREMENT_AMOUNT} WHERE kind = 'credit'", "44501 out"),
        ("DELETE FROM wallet_txns WHERE reason = 'unspent_cap'", "39050 out"),
        (f"UPDATE payments {INCREMENT_AMOUNT} WHERE amount_ngwee = 44500", "44501 ngwee in"),
        ("UPDATE payments SET status = 'failed' WHERE amount_ngwee = 14500", "14500 out or held"),
        ("UPDATE orders SET fee_ngwee = 4600 WHERE status = 'delivered'", "44600 out"),
        (f"UPDATE withdrawals {INCREMENT_AMOUNT}", "of 34551 ngwee is success"),
        ("UPDATE wallet_txns SET status = 'failed' WHERE kind = 'withdrawal'", "status failed"),
        ("DELETE FROM wallet_txns WHERE kind = 'withdrawal'", "amount None"),
        (f"UPDATE wallet_txns {INCREMENT_AMOUNT} WHERE kind = 'withdrawal'", "balance of -1"),
    ],
)
def test_check_fails_on_a_corrupted_row(app, statement, expected_text):
    execute_sql(statement)

    result = run_ledger_check(app)

    assert result.exit_code == 1
    assert expected_text in result.output


def test_check_fails_on_an_entry_without_a_source(app, customer):
    add_entry(customer.user_id, EntryReason.ORDER_REFUND, 100, EntrySource(uuid4()))
    db.session.commit()

    assert "belongs to no order" in run_ledger_check(app).output


def test_nightly_check_runs_once_for_each_lusaka_day():
    advance_time(minutes=1)
    execute_sql(f"UPDATE withdrawals {INCREMENT_AMOUNT}")

    advance_time(hours=13, minutes=58)
    assert list_open_alert_kinds() == []

    advance_time(minutes=1)
    assert list_open_alert_kinds() == ["ledger_mismatch"]


def test_nightly_check_catches_up_when_nothing_ran_at_midnight():
    advance_time(minutes=1)
    execute_sql(f"UPDATE withdrawals {INCREMENT_AMOUNT}")

    advance_time(hours=21)

    assert list_open_alert_kinds() == ["ledger_mismatch"]


def test_interrupted_nightly_check_is_not_recorded_as_done(monkeypatch):
    monkeypatch.setattr(tasks, "list_mismatches", Mock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        advance_time(minutes=1)

    assert list_rows(LedgerCheck) == []
