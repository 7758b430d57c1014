"""Opens disputes through the API, and decides them through the console."""

from tests.support.client import expect_success
from tests.support.database import list_rows
from tests.support.orders import post_action
from tumako.wallet.models import WalletTxn

REPORT = {"reason": "missing_items", "description": "The kapenta was not in the bag"}


def post_dispute(client, order_id, **overrides):
    return post_action(client, order_id, "disputes", REPORT | overrides)


def open_dispute(client, order_id, **overrides):
    disputes = expect_success(post_dispute(client, order_id, **overrides))["disputes"]
    return next(each["id"] for each in disputes if each["isOwn"] and each["status"] == "open")


def get_only_dispute(client, order_id):
    (dispute,) = expect_success(client.get(f"/orders/{order_id}/disputes"))["disputes"]
    return dispute


def list_credit_ids(order_id, **column_values):
    entries = list_rows(WalletTxn, order_id=order_id, kind="credit", **column_values)
    return [str(entry.id) for entry in entries]


def post_refund(console, dispute_id, amount, credit_ids=(), note="The chat confirms it"):
    path = f"/disputes/{dispute_id}/refund"
    return console.post(path, amount=amount, credit_ids=list(credit_ids), note=note)


def post_dismissal(console, dispute_id, reason="The receipt shows every item"):
    return console.post(f"/disputes/{dispute_id}/dismiss", reason=reason)
