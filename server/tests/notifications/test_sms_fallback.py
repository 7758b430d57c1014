from unittest.mock import Mock

import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success
from tests.support.jobs import request_cap_raise
from tests.support.orders import (
    create_delivering_request,
    create_shopping_request,
    deliver_order,
    get_order,
)
from tumako.gateways.interfaces import SmsDeliveryError
from tumako.notifications.sms import SMS_TEMPLATES, send_due_sms


@pytest.fixture
def send_sms(gateways, monkeypatch):
    monkeypatch.setattr(gateways.sms, "send", Mock())
    return gateways.sms.send


@pytest.fixture
def run_task_after(clock):
    def advance_and_run(**duration):
        clock.advance(**duration)
        send_due_sms()

    return advance_and_run


def test_an_urgent_notification_is_texted_once_after_3_minutes_unread(
    customer, shopper, send_sms, run_task_after
):
    reference = get_order(customer, create_delivering_request(customer, shopper))["reference"]
    run_task_after(seconds=179)
    send_sms.assert_not_called()

    run_task_after(seconds=1)
    assert send_sms.call_count == 1

    run_task_after(minutes=10)
    send_sms.assert_called_once_with(
        customer.phone,
        f"Tumako: order {reference} is on its way. Open the app for your delivery code.",
    )


@pytest.mark.parametrize(("status", "expected_count"), [("placed", 1), ("accepted", 0)])
def test_a_vendor_is_texted_only_about_an_unanswered_order(
    customer, vendor, send_sms, run_task_after, status, expected_count
):
    create_catalogue_order(customer, vendor, status)

    run_task_after(minutes=3)

    assert [call.args[0] for call in send_sms.call_args_list] == [vendor.phone] * expected_count


@pytest.mark.parametrize(("is_withdrawn", "expected_count"), [(False, 1), (True, 0)])
def test_a_customer_is_texted_only_about_an_open_cap_raise(
    customer, shopper, send_sms, run_task_after, is_withdrawn, expected_count
):
    order_id = create_shopping_request(customer, shopper)
    cap_raise_id = request_cap_raise(shopper, order_id)
    if is_withdrawn:
        expect_success(shopper.delete(f"/orders/{order_id}/cap-raises/{cap_raise_id}"))

    run_task_after(minutes=3)

    assert [call.args[0] for call in send_sms.call_args_list] == [customer.phone] * expected_count


def test_a_read_notification_is_not_texted(customer, shopper, send_sms, run_task_after):
    create_delivering_request(customer, shopper)
    ids = [each["id"] for each in expect_success(customer.get("/notifications"))["items"]]
    expect_success(customer.post("/notifications/read", {"ids": ids}))

    run_task_after(minutes=3)

    send_sms.assert_not_called()


def test_a_muted_type_is_not_texted(customer, shopper, send_sms, run_task_after):
    body = {"types": ["order_on_the_way"], "isMuted": True}
    expect_success(customer.patch("/notifications/settings", body))
    create_delivering_request(customer, shopper)

    run_task_after(minutes=3)

    send_sms.assert_not_called()


def test_an_order_that_has_arrived_is_not_texted(customer, shopper, send_sms, run_task_after):
    deliver_order(shopper, customer, create_delivering_request(customer, shopper))

    run_task_after(minutes=3)

    send_sms.assert_not_called()


@pytest.mark.parametrize(
    ("outcomes", "expected_attempt_count"), [([SmsDeliveryError, None], 2), (SmsDeliveryError, 5)]
)
def test_a_failed_sms_is_retried_until_it_succeeds_or_five_attempts_fail(
    customer, shopper, send_sms, run_task_after, outcomes, expected_attempt_count
):
    send_sms.side_effect = outcomes
    create_delivering_request(customer, shopper)

    for _ in range(7):
        run_task_after(minutes=5)

    assert send_sms.call_count == expected_attempt_count


@pytest.mark.parametrize("template", SMS_TEMPLATES.values())
def test_a_text_fits_one_sms(template):
    text = template.format(order_reference="4F7K2")

    assert text.isascii()
    assert len(text) <= 160
