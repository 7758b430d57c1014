"""Compares the database with what the users were told and with the providers' records."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import text

from simulation.journal import Journal
from simulation.providers import FakeUnreliableProvider
from tumako.core.database import db
from tumako.orders.ledger import list_mismatches

SELECT_SUCCESSFUL_TRANSFERS = """
    SELECT id, amount_ngwee FROM payments WHERE status = 'success'
    UNION ALL SELECT id, amount_ngwee FROM withdrawals WHERE status = 'success'
"""
SELECT_COMMISSIONS = """
    SELECT order_id, sum(amount_ngwee + deducted_ngwee) FROM wallet_txns
    WHERE reason = 'commission' GROUP BY order_id
"""
SELECT_PENDING_ROWS = """
    SELECT id, 'pending payment' FROM payments WHERE status = 'pending'
    UNION ALL SELECT id, 'pending withdrawal' FROM withdrawals WHERE status = 'pending'
    UNION ALL SELECT id, 'pending wallet entry' FROM wallet_txns WHERE status = 'pending'
"""


def fetch_values(query: str) -> dict[str, Any]:
    """`query` selects an id and one value."""
    with db.engine.connect() as connection:
        return {str(row_id): value for row_id, value in connection.execute(text(query))}


def list_differences(expected_values: Mapping[str, object], query: str) -> list[str]:
    stored_values = fetch_values(query)
    return [
        f"{row_id}: expected {expected_values.get(row_id)}, stored {stored_values.get(row_id)}"
        for row_id in expected_values.keys() | stored_values.keys()
        if expected_values.get(row_id) != stored_values.get(row_id)
    ]


def run_checks(
    journal: Journal, providers: Sequence[FakeUnreliableProvider]
) -> dict[str, list[str]]:
    """Return the violations of each check."""
    transferred_ngwee = {
        str(reference): amount_ngwee
        for provider in providers
        for reference, amount_ngwee in provider.transferred_ngwee.items()
    }
    return {
        "The ledger balances": [mismatch.message for mismatch in list_mismatches()],
        "Successful transfers equal the providers' records": list_differences(
            transferred_ngwee, SELECT_SUCCESSFUL_TRANSFERS
        ),
        "No order is missing or doubled": list_differences(
            journal.order_statuses, "SELECT id, status FROM orders"
        ),
        "No message is missing or doubled": list_differences(
            journal.message_sequences, "SELECT id, sequence FROM messages"
        ),
        "No socket got a message twice, or one that was not stored": [
            f"{message_id} arrived {count} times"
            for message_id, count in journal.live_message_counts.items()
            if count > 1 or message_id not in journal.message_sequences
        ],
        "No payment is missing or doubled": list_differences(
            journal.payment_amounts, "SELECT id, amount_ngwee FROM payments"
        ),
        "No withdrawal is missing or doubled": list_differences(
            journal.withdrawal_amounts, "SELECT id, amount_ngwee FROM withdrawals"
        ),
        "No cap raise is missing or doubled": list_differences(
            journal.raised_caps, "SELECT id, new_cap_ngwee FROM cap_raises WHERE status = 'paid'"
        ),
        "No commission is missing or doubled": list_differences(
            journal.order_commissions, SELECT_COMMISSIONS
        ),
        "No dispute is missing or doubled": list_differences(
            journal.dispute_refunds, "SELECT id, refund_ngwee FROM disputes"
        ),
        "Stock adds up": list_differences(journal.product_stocks, "SELECT id, stock FROM products"),
        "Every order is closed": list_differences(
            {}, "SELECT id, status FROM orders WHERE closed_at IS NULL"
        ),
        "No transfer or credit is pending": list_differences({}, SELECT_PENDING_ROWS),
        "Only disputes raised admin alerts": list_differences(
            {}, "SELECT id, message FROM admin_alerts WHERE kind <> 'dispute_opened'"
        ),
        "No 500, timeout, unexpected refusal or process exit occurred": journal.failures,
    }
