"""Acts on orders whose `deadline_at` has passed."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tumako.core.context import get_now
from tumako.core.due_rows import process_each_id
from tumako.core.tasks import register_periodic_task
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.orders.access import lock_order
from tumako.orders.cancellation import cancel_order_automatically, expire_draft
from tumako.orders.enums import CloseReason, OrderStatus, OrderType, Party
from tumako.orders.events import publish_update
from tumako.orders.jobs import release_job
from tumako.orders.models import Order


@register_periodic_task(timedelta(seconds=15))
def enforce_order_deadlines() -> None:
    process_each_id(select(Order.id).where(Order.deadline_at <= get_now()), enforce_deadline)


def enforce_deadline(order_id: UUID) -> None:
    order = lock_order(order_id)
    if order.deadline_at is None or order.deadline_at > get_now():
        return
    if order.status == OrderStatus.DRAFT:
        expire_draft(order_id)
    elif order.status in (OrderStatus.POSTED, OrderStatus.PLACED):
        cancel_order_automatically(order_id, CloseReason.NOT_ACCEPTED)
    elif order.status == OrderStatus.ACCEPTED and order.type == OrderType.REQUEST:
        release_job(Party.SYSTEM, order_id, "Shopping did not start in time")
    else:
        flag_overdue_order(order)


def flag_overdue_order(order: Order) -> None:
    order.deadline_at = None
    order.overdue_at = get_now()
    message = f"Order {order.reference} has stalled in status {order.status}"
    alert_admin(AlertKind.ORDER_OVERDUE, order.id, message)
    publish_update(order)
