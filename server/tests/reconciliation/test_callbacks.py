from functools import partial
from uuid import uuid4

import pytest

from tests.support.client import run_concurrently
from tests.support.clock import advance_time
from tests.support.money import get_withdrawal_entry
from tests.support.notifications import count_notifications
from tests.support.orders import get_balances, get_order
from tumako.core.tasks import run_periodic_tasks
from tumako.gateways.interfaces import TransferOutcome


def post_mtn_callback(client, reference, method="POST"):
    body = {"externalId": str(reference), "status": "SUCCESSFUL"}
    return client.send(method, "/callbacks/mtn", body)


def post_airtel_callback(client, reference, status_code="TS"):
    body = {"transaction": {"id": reference.hex, "status_code": status_code}}
    return client.post("/callbacks/airtel", body)


@pytest.mark.parametrize(
    "post_callback",
    [post_mtn_callback, partial(post_mtn_callback, method="PUT"), post_airtel_callback],
)
def test_callback_triggers_a_poll(
    anonymous, customer, order_id, payment_id, faulty_provider, post_callback
):
    faulty_provider.complete_pending(TransferOutcome.SUCCESS)

    assert post_callback(anonymous, payment_id).status_code == 200
    assert get_order(customer, order_id)["status"] == "posted"


@pytest.mark.usefixtures("withdrawal_id")
def test_result_arrives_when_the_callback_never_comes(customer, faulty_provider):
    faulty_provider.complete_pending(TransferOutcome.SUCCESS)

    advance_time(seconds=3)

    assert get_withdrawal_entry(customer)["status"] == "paid"


def test_repeated_callback_applies_the_result_once(
    anonymous, customer, payment_id, faulty_provider
):
    faulty_provider.complete_pending(TransferOutcome.SUCCESS)

    post_mtn_callback(anonymous, payment_id)
    post_mtn_callback(anonymous, payment_id)

    assert count_notifications(customer, "payment_succeeded") == 1
    assert get_balances(customer) == (0, 0)


def test_repeated_callback_restores_a_failed_payout_once(
    anonymous, customer, withdrawal_id, faulty_provider
):
    faulty_provider.complete_pending(TransferOutcome.FAILED)

    post_airtel_callback(anonymous, withdrawal_id, "TF")
    post_airtel_callback(anonymous, withdrawal_id, "TF")

    assert count_notifications(customer, "withdrawal_failed") == 1
    assert get_balances(customer) == (10_000, 0)


def test_callback_not_from_the_provider_does_not_pay_an_order(customer, order_id, payment_id):
    post_mtn_callback(customer, payment_id)

    assert get_order(customer, order_id)["status"] == "draft"


def test_callback_not_from_the_provider_does_not_restore_a_payout(customer, withdrawal_id):
    post_airtel_callback(customer, withdrawal_id, "TF")

    assert get_balances(customer) == (6_000, 0)


def test_callbacks_racing_polls_apply_the_result_once(
    app, anonymous, customer, payment_id, faulty_provider, clock
):
    def run_poll():
        with app.app_context():
            run_periodic_tasks()

    faulty_provider.complete_pending(TransferOutcome.SUCCESS)
    clock.advance(seconds=3)

    run_concurrently([partial(post_mtn_callback, anonymous, payment_id), run_poll] * 3)

    assert count_notifications(customer, "payment_succeeded") == 1
    assert get_balances(customer) == (0, 0)


def test_callback_during_a_poll_causes_another_poll_at_once(
    anonymous, customer, order_id, payment_id, faulty_provider
):
    faulty_provider.call_hooks = [
        partial(faulty_provider.complete_pending, TransferOutcome.SUCCESS),
        partial(post_mtn_callback, anonymous, payment_id),
    ]
    advance_time(minutes=10)
    assert faulty_provider.query_count == 1

    run_periodic_tasks()

    assert get_order(customer, order_id)["status"] == "posted"


def test_repeated_callbacks_cause_a_bounded_number_of_queries(
    anonymous, payment_id, faulty_provider
):
    for _ in range(15):
        post_mtn_callback(anonymous, payment_id)

    assert faulty_provider.query_count == 10


@pytest.mark.parametrize("body", ["", "{", "[]", '{"externalId": 7}', '{"transaction": null}'])
def test_malformed_callback_is_ignored(anonymous, body):
    assert anonymous.post("/callbacks/mtn", data=body).status_code == 200


def test_unknown_reference_gets_the_same_response(anonymous, payment_id):
    responses = [post_mtn_callback(anonymous, reference) for reference in (payment_id, uuid4())]

    assert [(each.status_code, each.json) for each in responses] == [(200, {}), (200, {})]
