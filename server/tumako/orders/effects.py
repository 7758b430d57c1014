"""What follows from an order entering a status, whichever action brought it there."""

from datetime import timedelta

from tumako.catalogue.stock import adjust_stock
from tumako.core.context import get_now, get_settings
from tumako.notifications.alerts import resolve_alerts
from tumako.notifications.models import AlertKind
from tumako.orders.enums import (
    CLOSED_STATUSES,
    SHOPPING_STATUSES,
    CapRaiseStatus,
    OrderStatus,
    OrderType,
)
from tumako.orders.models import Order
from tumako.orders.offer_events import close_offer, open_offer
from tumako.orders.settlement import close_unpaid_cap_raise, settle_order
from tumako.referrals.attributions import consume_attribution


def run_status_effects(order: Order) -> None:
    if order.status == OrderStatus.POSTED and order.offered_at is None:
        open_offer(order)
    if order.status == OrderStatus.PLACED and order.referral_code:
        consume_attribution(order.customer_id, order.referral_code)
    if order.shopper_id and order.status not in SHOPPING_STATUSES and order.open_cap_raise:
        close_unpaid_cap_raise(order, order.open_cap_raise, CapRaiseStatus.WITHDRAWN)
    if order.status in (OrderStatus.REJECTED, OrderStatus.CANCELLED):
        release_stock(order)
    if order.status in CLOSED_STATUSES:
        close_order(order)


def release_stock(order: Order) -> None:
    # Stock is reserved when `paid_at` is set.
    if order.vendor_id and order.paid_at:
        adjust_stock(order.vendor_id, order.product_quantities)


def close_order(order: Order) -> None:
    order.closed_at = get_now()
    close_offer(order)
    settle_order(order)
    resolve_alerts(
        order.id, AlertKind.JOB_ABANDONED, AlertKind.DELIVERY_CODE_LOCKED, AlertKind.PARTY_SUSPENDED
    )


def refresh_deadline(order: Order, has_new_status: bool) -> None:
    """A status with its own timeout counts from its start; any other from the last action."""
    status_timeout = get_status_timeout(order)
    if order.status in CLOSED_STATUSES:
        order.deadline_at = None
    elif status_timeout is None:
        order.deadline_at = get_now() + get_settings().order_overdue_timeout
    elif has_new_status:
        order.deadline_at = get_now() + status_timeout
    if order.overdue_at:
        order.overdue_at = None
        resolve_alerts(order.id, AlertKind.ORDER_OVERDUE)


def get_status_timeout(order: Order) -> timedelta | None:
    settings = get_settings()
    if order.status == OrderStatus.DRAFT:
        return settings.draft_timeout
    if order.status in (OrderStatus.POSTED, OrderStatus.PLACED):
        return settings.acceptance_timeout
    if order.status == OrderStatus.ACCEPTED and order.type == OrderType.REQUEST:
        return settings.shopping_start_timeout
    return None
