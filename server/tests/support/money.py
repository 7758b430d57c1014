"""Arranges wallet balances, payments and withdrawals through the API."""

from uuid import UUID

from tests.support.client import expect_success
from tests.support.orders import MOBILE_MONEY, create_posted_request, get_order, run_action

REQUEST_FEE_NGWEE = 4_500


def fund_wallet(client, amount_ngwee):
    """Pay for a request of `amount_ngwee`, from 6,500 to 304,500, and cancel it."""
    order_id = create_posted_request(client, budgetCapNgwee=amount_ngwee - REQUEST_FEE_NGWEE)
    run_action(client, order_id, "cancel")


def pay_order(customer, order_id, **overrides):
    """Return the order as it is once the first attempt to charge has run."""
    run_action(customer, order_id, "payments", MOBILE_MONEY | overrides)
    return get_order(customer, order_id)


def post_withdrawal(client, amount_ngwee, idempotency_key=None, **overrides):
    body = MOBILE_MONEY | {"amountNgwee": amount_ngwee} | overrides
    return client.post("/wallet/withdrawals", body, idempotency_key=idempotency_key)


def create_withdrawal(client, amount_ngwee, **overrides):
    """Return the id of the transfer."""
    entry = expect_success(post_withdrawal(client, amount_ngwee, **overrides))
    return UUID(entry["withdrawal"]["id"])


def list_entries(client, **query):
    return expect_success(client.get("/wallet/transactions", query_string=query))["items"]


def get_withdrawal_entry(client):
    (entry,) = list_entries(client, kind="withdrawal")
    return entry
