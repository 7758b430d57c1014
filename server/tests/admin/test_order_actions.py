import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.database import get_row
from tests.support.orders import (
    ADDRESS,
    create_delivered_request,
    create_delivering_request,
    create_posted_request,
    deliver_order,
    get_balances,
    get_order,
    post_action,
)
from tumako.admin.models import AuditEntry
from tumako.notifications.models import AdminAlert
from tumako.orders.ledger import list_mismatches


@pytest.fixture
def locked_order_id(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    incorrect_code = "1111" if get_order(customer, order_id)["deliveryCode"] == "0000" else "0000"
    for _ in range(5):
        post_action(shopper, order_id, "deliver", {"code": incorrect_code})
    return order_id


@pytest.mark.parametrize(
    ("resolution", "expected_customer_balances", "expected_shopper_balances"),
    [
        ("refund", (44_500, 0), (0, 0)),
        ("refund_and_reimburse", (44_500, 0), (34_550, 0)),
        ("settle_as_delivered", (5_450, 0), (34_550, 3_600)),
    ],
)
def test_closing_an_order_divides_its_money_by_the_resolution(
    customer, shopper, console, resolution, expected_customer_balances, expected_shopper_balances
):
    order_id = create_delivering_request(customer, shopper)

    console.post(f"/orders/{order_id}/close", resolution=resolution, note="Spoke to both.")

    assert get_order(customer, order_id)["status"] == "failed"
    assert get_balances(customer) == expected_customer_balances
    assert get_balances(shopper) == expected_shopper_balances
    assert list_mismatches() == []


def test_closing_an_order_records_the_resolution_and_the_note(customer, console):
    order_id = create_posted_request(customer)

    console.post(f"/orders/{order_id}/close", resolution="refund", note="Spoke to both.")

    assert get_row(AuditEntry, subject_id=order_id).detail == "refund"
    assert "Spoke to both." in console.get_text(f"/orders/{order_id}")


def test_a_refused_resolution_changes_nothing_and_keeps_the_note(customer, console):
    order_id = create_posted_request(customer)

    response = console.post(
        f"/orders/{order_id}/close", resolution="settle_as_delivered", note="Nobody home."
    )

    assert "That outcome does not apply" in response.text
    assert "Nobody home.</textarea>" in response.text
    assert get_order(customer, order_id)["status"] == "posted"


@pytest.mark.parametrize(("status", "expected_ngwee"), [("ready", 0), ("picked_up", 10_000)])
def test_a_vendor_is_reimbursed_only_for_goods_that_left_the_store(
    customer, vendor, console, status, expected_ngwee
):
    order_id = create_catalogue_order(customer, vendor, status)

    console.post(f"/orders/{order_id}/close", resolution="refund_and_reimburse", note="Lost.")

    assert get_balances(vendor) == (0, expected_ngwee)


def test_closing_twice_refunds_once(customer, console):
    path = f"/orders/{create_posted_request(customer)}/close"

    responses = [console.post(path, resolution="refund", note="Stuck.") for _ in range(2)]

    assert [response.status_code for response in responses] == [303, 409]
    assert get_balances(customer) == (44_500, 0)


def test_a_reissued_code_unlocks_the_delivery(customer, shopper, console, locked_order_id):
    console.post(f"/orders/{locked_order_id}/delivery-code")

    assert get_row(AdminAlert).resolved_at is not None
    assert deliver_order(shopper, customer, locked_order_id)["status"] == "delivered"


def test_the_stuck_tab_lists_only_orders_with_an_open_alert(stranger, console, locked_order_id):
    other_order_id = create_posted_request(stranger)

    page = console.get_text("/orders", tab="stuck")

    assert locked_order_id in page
    assert other_order_id not in page


def test_an_alert_leads_to_its_order(console, locked_order_id):
    assert f"/admin/records/{locked_order_id}" in console.get_text("/alerts")
    assert console.get(f"/records/{locked_order_id}").location == f"/admin/orders/{locked_order_id}"


def test_the_order_page_omits_what_only_its_parties_may_see(customer, console, locked_order_id):
    delivery_code = get_order(customer, locked_order_id)["deliveryCode"]

    page = console.get_text(f"/orders/{locked_order_id}")

    assert f">{delivery_code}<" not in page
    assert ADDRESS not in page
    assert "kapenta" not in page


def test_the_order_page_shows_the_timeline_and_each_wallet_entry(customer, shopper, console):
    page = console.get_text(f"/orders/{create_delivered_request(customer, shopper)}")

    for expected_text in ("Receipt uploaded", "Delivered", "+K345.50", "+K36", "+K54.50"):
        assert expected_text in page
