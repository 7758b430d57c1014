"""A shopper or delivery agent reports that they cannot complete a job."""

from uuid import UUID

from tumako.core.context import get_now
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.couriers import remove_courier_offer
from tumako.orders.enums import SHOPPING_STATUSES, CapRaiseStatus, OrderAction
from tumako.orders.models import Order
from tumako.orders.notifications import notify_other_parties
from tumako.orders.settlement import close_unpaid_cap_raise
from tumako.orders.transitions import apply_action


def abandon_job(user_id: UUID, order_id: UUID, reason: str) -> Order:
    """Alert the admin, and free the user to take another job. They can still finish this one."""
    with apply_action(order_id, OrderAction.ABANDON_JOB, user_id, reason) as order:
        if order.status in SHOPPING_STATUSES:
            withdraw_open_requests(order)
        order.abandoned_at = get_now()
        message = f"Order {order.reference} cannot be completed by its shopper or delivery agent"
        alert_admin(AlertKind.JOB_ABANDONED, order.id, message)
        notify_other_parties(order, user_id, NotificationType.JOB_ABANDONED)
    return order


def withdraw_open_requests(order: Order) -> None:
    """Keep a courier from travelling, and the customer from paying more, for a stalled order."""
    remove_courier_offer(order)
    if order.open_cap_raise:
        close_unpaid_cap_raise(order, order.open_cap_raise, CapRaiseStatus.WITHDRAWN)
