import pytest

from tests.fakes.mobile_money import ProviderMode
from tests.support.catalogue import get_stock
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.database import list_rows
from tests.support.orders import (
    MOBILE_MONEY,
    NOT_ALLOWED,
    create_accepted_request,
    create_delivered_request,
    create_delivering_request,
    create_draft_request,
    create_packed_request,
    create_posted_request,
    create_shopping_request,
    get_balances,
    get_order,
    mark_all_found,
    post_action,
    run_action,
)
from tumako.notifications.models import AdminAlert, AlertKind
from tumako.orders import deadlines


@pytest.fixture
def read_statuses_at_deadline(customer):
    """Return a function that reads the status one second before `minutes` pass, and then."""

    def read_statuses(order_id, minutes):
        advance_time(minutes=minutes, seconds=-1)
        earlier_status = get_order(customer, order_id)["status"]
        advance_time(seconds=1)
        return earlier_status, get_order(customer, order_id)["status"]

    return read_statuses


def count_overdue_alerts():
    return len(list_rows(AdminAlert, kind=AlertKind.ORDER_OVERDUE, resolved_at=None))


def test_draft_expires_30_minutes_after_creation(customer, read_statuses_at_deadline):
    assert read_statuses_at_deadline(create_draft_request(customer), 30) == ("draft", "expired")


def test_draft_expires_30_minutes_after_its_first_failed_payment(
    customer, provider, read_statuses_at_deadline
):
    provider.set_mode(ProviderMode.REFUSE)
    order_id = create_draft_request(customer)
    for _ in range(2):
        advance_time(minutes=20)
        run_action(customer, order_id, "payments", MOBILE_MONEY)

    assert read_statuses_at_deadline(order_id, 10) == ("draft", "expired")


def test_expired_draft_cannot_be_paid(customer):
    order_id = create_draft_request(customer)
    advance_time(minutes=30)

    response = post_action(customer, order_id, "payments", MOBILE_MONEY)

    assert get_error(response) == NOT_ALLOWED


def test_unaccepted_request_is_refunded_after_60_minutes(customer, read_statuses_at_deadline):
    order_id = create_posted_request(customer)

    assert read_statuses_at_deadline(order_id, 60) == ("posted", "cancelled")
    assert get_order(customer, order_id)["closeReason"] == "not_accepted"
    assert get_balances(customer) == (44_500, 0)


def test_unaccepted_catalogue_order_is_refunded_and_restocked_after_60_minutes(
    customer, vendor, read_statuses_at_deadline
):
    order = get_order(customer, create_catalogue_order(customer, vendor))

    assert read_statuses_at_deadline(order["id"], 60) == ("placed", "cancelled")
    assert get_balances(customer) == (order["totalNgwee"], 0)
    assert get_stock(order["items"][0]["productId"]) == 3


def test_unstarted_job_is_posted_again_after_45_minutes(
    customer, shopper, read_statuses_at_deadline
):
    order_id = create_accepted_request(customer, shopper)

    assert read_statuses_at_deadline(order_id, 45) == ("accepted", "posted")
    assert shopper.get(f"/orders/{order_id}").status_code == 404


def test_released_request_has_another_60_minutes(customer, shopper, read_statuses_at_deadline):
    order_id = create_accepted_request(customer, shopper)
    advance_time(minutes=40)
    run_action(shopper, order_id, "release", {"reason": "Puncture"})

    assert read_statuses_at_deadline(order_id, 60) == ("posted", "cancelled")


@pytest.mark.parametrize(
    "create_order", [create_shopping_request, create_packed_request, create_delivering_request]
)
def test_order_unchanged_for_3_hours_alerts_the_admin_once(customer, shopper, create_order):
    create_order(customer, shopper)
    alert_counts = []

    for seconds in (3 * 3600 - 1, 1, 3 * 3600):
        advance_time(seconds=seconds)
        alert_counts.append(count_overdue_alerts())

    assert alert_counts == [0, 1, 1]


def test_accepted_catalogue_order_becomes_overdue_and_stays_open(customer, vendor):
    order_id = create_catalogue_order(customer, vendor)
    run_action(vendor, order_id, "accept")

    advance_time(hours=3)

    assert (get_order(customer, order_id)["status"], count_overdue_alerts()) == ("accepted", 1)


def test_overdue_order_stops_sharing_the_position(customer, shopper):
    order_id = create_shopping_request(customer, shopper)

    advance_time(hours=3)

    assert get_order(customer, order_id)["position"] is None


def test_progress_resolves_the_overdue_alert(customer, shopper):
    order_id = create_shopping_request(customer, shopper)
    advance_time(hours=3)

    mark_all_found(shopper, order_id)

    assert (get_order(customer, order_id)["overdueAt"], count_overdue_alerts()) == (None, 0)


def test_customer_settings_do_not_resume_position_sharing(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    advance_time(hours=3)

    expect_success(customer.put(f"/orders/{order_id}/call-permission", {"isCallAllowed": True}))
    order = run_action(customer, order_id, "delivery-code")

    assert (order["position"], count_overdue_alerts()) == (None, 1)


def test_closed_order_has_no_deadline(customer, shopper):
    assert get_order(customer, create_delivered_request(customer, shopper))["deadlineAt"] is None


def test_concurrent_workers_refund_once(app, customer, clock):
    create_posted_request(customer)
    clock.advance(minutes=60)
    task = app.extensions["celery"].tasks["tumako.orders.deadlines.enforce_order_deadlines"]

    run_concurrently([task] * 3)

    assert get_balances(customer) == (44_500, 0)


def test_failure_on_one_order_does_not_block_the_others(customer, monkeypatch):
    def raise_error(_order_id):
        raise RuntimeError("Injected failure")

    order_ids = [create_draft_request(customer), create_posted_request(customer)]
    monkeypatch.setattr(deadlines, "expire_draft", raise_error)

    advance_time(minutes=60)

    statuses = [get_order(customer, order_id)["status"] for order_id in order_ids]
    assert statuses == ["draft", "cancelled"]
