from functools import partial
from uuid import UUID

import pytest

from tests.fakes.mobile_money import ProviderMode
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import get_error, run_concurrently
from tests.support.database import list_rows
from tests.support.orders import (
    MOBILE_MONEY,
    NOT_ALLOWED,
    create_accepted_request,
    create_draft_request,
    create_posted_request,
    create_shopping_request,
    get_balances,
    get_order,
    post_action,
    run_action,
)
from tumako.core.database import run_in_transaction
from tumako.core.errors import InvalidInputError
from tumako.notifications.models import Notification, NotificationType
from tumako.orders.cancellation import fail_order
from tumako.orders.enums import FailureResolution
from tumako.orders.ledger import list_mismatches


def test_cancelled_order_shows_its_reason_and_its_refund(customer):
    order_id = create_posted_request(customer)

    order = run_action(customer, order_id, "cancel", {"reason": " Wrong address "})

    assert (order["closeReason"], order["closeNote"]) == ("customer_cancelled", "Wrong address")
    (entry,) = order["walletEntries"]
    assert (entry["kind"], entry["status"], entry["amountNgwee"]) == ("refund", "available", 44_500)


def test_customer_needs_no_reason(customer):
    order = run_action(customer, create_posted_request(customer), "cancel", {"reason": " "})

    assert (order["status"], order["closeNote"]) == ("cancelled", None)


def test_cancelling_an_unpaid_draft_refunds_nothing(customer):
    run_action(customer, create_draft_request(customer), "cancel")

    assert get_balances(customer) == (0, 0)


def test_cancelling_a_partly_paid_draft_returns_the_wallet_part(customer, provider):
    run_action(customer, create_posted_request(customer, budgetCapNgwee=2_000), "cancel")
    provider.set_mode(ProviderMode.REFUSE)
    order_id = create_draft_request(customer)
    run_action(customer, order_id, "payments", MOBILE_MONEY | {"useWallet": True})

    order = run_action(customer, order_id, "cancel")

    assert (order["refundNgwee"], get_balances(customer)) == (6_500, (6_500, 0))


def test_cancellation_notifies_the_shopper_but_not_the_customer(customer, shopper):
    run_action(customer, create_accepted_request(customer, shopper), "cancel")

    notifications = list_rows(Notification, type=NotificationType.ORDER_CANCELLED)
    assert [notification.user_id for notification in notifications] == [shopper.user_id]


def test_cancellation_frees_the_shopper(customer, shopper):
    run_action(customer, create_accepted_request(customer, shopper), "cancel")

    response = post_action(shopper, create_posted_request(customer), "accept-request")

    assert response.status_code == 200


def test_cancellation_is_refused_once_shopping_has_started(customer, shopper):
    response = post_action(customer, create_shopping_request(customer, shopper), "cancel")

    assert get_error(response) == NOT_ALLOWED
    assert get_balances(customer) == (0, 0)


def test_other_user_cannot_cancel(customer, stranger):
    response = post_action(stranger, create_posted_request(customer), "cancel")

    assert get_error(response) == (404, "order_not_found")


def test_concurrent_cancellations_refund_once(customer):
    order_id = create_posted_request(customer)

    responses = run_concurrently([partial(post_action, customer, order_id, "cancel")] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert get_balances(customer) == (44_500, 0)


def test_cancellation_racing_the_start_of_shopping_has_one_winner(customer, shopper):
    order_id = create_accepted_request(customer, shopper)

    responses = run_concurrently(
        [
            partial(post_action, customer, order_id, "cancel"),
            partial(post_action, shopper, order_id, "start-shopping"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    outcome = (get_order(customer, order_id)["status"], get_balances(customer))
    assert outcome in [("cancelled", (44_500, 0)), ("shopping", (0, 0))]
    assert list_mismatches() == []


def test_vendor_must_give_a_reason(customer, vendor):
    order_id = create_catalogue_order(customer, vendor)
    run_action(vendor, order_id, "accept")

    response = post_action(vendor, order_id, "cancel", {"reason": " "})

    assert (response.status_code, list(response.json["fields"])) == (422, ["reason"])


def test_order_that_never_left_the_shop_cannot_be_settled_as_delivered(customer, shopper):
    order_id = create_shopping_request(customer, shopper)

    with pytest.raises(InvalidInputError), run_in_transaction():
        fail_order(UUID(order_id), FailureResolution.SETTLE_AS_DELIVERED, "Customer absent")

    assert get_order(customer, order_id)["status"] == "shopping"
