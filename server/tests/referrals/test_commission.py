from decimal import Decimal
from uuid import UUID

import pytest

from tests.support.catalogue import create_product, update_product
from tests.support.catalogue_orders import advance_catalogue_order, create_catalogue_order
from tests.support.clock import advance_time
from tests.support.money import list_entries
from tests.support.notifications import count_notifications
from tests.support.orders import get_order
from tests.support.referrals import open_link
from tumako.core.database import run_in_transaction
from tumako.notifications.models import NotificationType
from tumako.orders.cancellation import fail_order
from tumako.orders.enums import FailureResolution
from tumako.orders.ledger import list_mismatches


def list_amounts(client, reason="commission"):
    return [entry["amountNgwee"] for entry in list_entries(client) if entry["reason"] == reason]


@pytest.fixture
def order_id(customer, vendor, product_id, code):
    """A placed order of K100 that came through the link."""
    open_link(customer, code)
    return create_catalogue_order(customer, vendor, quantities={product_id: 2})


def test_commission_is_pending_then_available_after_24_hours(customer, vendor, promoter, order_id):
    advance_catalogue_order(customer, vendor, order_id, "delivered")
    (pending_entry,) = list_entries(promoter)

    advance_time(hours=24)

    assert (pending_entry["amountNgwee"], pending_entry["status"]) == (1_000, "pending")
    assert list_entries(promoter)[0]["status"] == "available"


def test_promoter_is_notified_of_the_commission(customer, vendor, promoter, order_id):
    advance_catalogue_order(customer, vendor, order_id, "delivered")

    assert count_notifications(promoter, NotificationType.COMMISSION_CREDITED) == 1


def test_only_the_vendor_sees_the_commission_on_the_order(customer, vendor, promoter, order_id):
    assert get_order(vendor, order_id)["commissionNgwee"] == 1_000
    assert get_order(customer, order_id)["commissionNgwee"] is None
    assert promoter.get(f"/orders/{order_id}").status_code == 404


def test_own_purchase_earns_nothing(vendor, promoter, product_id, code):
    open_link(promoter, code)

    create_catalogue_order(promoter, vendor, "delivered", {product_id: 2})

    assert list_amounts(promoter) == []
    assert list_amounts(vendor, "sale") == [10_000]


@pytest.mark.usefixtures("code")
def test_unknown_code_earns_nothing(customer, vendor, promoter, product_id):
    open_link(customer, "ZZZZ9999")

    create_catalogue_order(customer, vendor, "delivered", {product_id: 2})

    assert list_amounts(promoter) == []
    assert list_amounts(vendor, "sale") == [10_000]


@pytest.mark.parametrize("status", ["picked_up", "rejected", "cancelled"])
def test_undelivered_order_earns_nothing(customer, vendor, promoter, order_id, status):
    advance_catalogue_order(customer, vendor, order_id, status)

    assert list_amounts(promoter) == []


@pytest.mark.parametrize(
    ("resolution", "expected_amounts"),
    [
        (FailureResolution.REFUND, []),
        (FailureResolution.REFUND_AND_REIMBURSE, []),
        (FailureResolution.SETTLE_AS_DELIVERED, [1_000]),
    ],
)
def test_failed_order_earns_only_if_settled_as_delivered(
    customer, vendor, courier, promoter, order_id, resolution, expected_amounts
):
    advance_catalogue_order(customer, vendor, order_id, "picked_up", courier)

    with run_in_transaction():
        fail_order(UUID(order_id), resolution, "Reported by phone")

    assert list_amounts(promoter) == expected_amounts


def test_rate_change_after_ordering_has_no_effect(customer, vendor, promoter, product_id, order_id):
    update_product(vendor, product_id, commission_pct=Decimal(30))

    advance_catalogue_order(customer, vendor, order_id, "delivered")

    assert list_amounts(promoter) == [1_000]


def test_mixed_rate_cart_uses_each_products_rate(customer, vendor, promoter, product_id, code):
    quantities = {
        product_id: 2,
        create_product(vendor, price_ngwee=12_000, commission_pct=Decimal(15)): 1,
        create_product(vendor, price_ngwee=1_500, commission_pct=Decimal(0)): 3,
    }
    open_link(customer, code)

    create_catalogue_order(customer, vendor, "delivered", quantities)

    assert list_amounts(promoter) == [1_000 + 1_800]


def test_rounding_remainder_stays_with_the_vendor(customer, vendor, promoter, product_id, code):
    update_product(vendor, product_id, price_ngwee=3_333, commission_pct=Decimal("12.5"))
    open_link(customer, code)

    create_catalogue_order(customer, vendor, "delivered", {product_id: 1})

    assert list_amounts(promoter) == [416]
    assert list_amounts(vendor, "sale") == [2_917]
    assert list_mismatches() == []
