"""Which party is notified of which change."""

from uuid import UUID

from tumako.accounts.models import Role
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.orders.access import get_primary_role, list_party_ids
from tumako.orders.enums import OrderAction, OrderStatus, Party
from tumako.orders.models import Order

CUSTOMER_NOTIFICATIONS = {
    OrderAction.CONFIRM_PAYMENT: NotificationType.PAYMENT_SUCCEEDED,
    OrderAction.EXPIRE: NotificationType.ORDER_EXPIRED,
    OrderAction.ACCEPT_REQUEST: NotificationType.ORDER_ACCEPTED,
    OrderAction.ACCEPT_ORDER: NotificationType.ORDER_ACCEPTED,
    OrderAction.REJECT_ORDER: NotificationType.ORDER_REJECTED,
    OrderAction.RELEASE_JOB: NotificationType.ORDER_REPOSTED,
    OrderAction.START_SHOPPING: NotificationType.SHOPPING_STARTED,
    OrderAction.START_PREPARING: NotificationType.ORDER_PREPARING,
    OrderAction.MARK_READY: NotificationType.ORDER_READY,
    OrderAction.START_DELIVERY: NotificationType.ORDER_ON_THE_WAY,
    OrderAction.HAND_OVER: NotificationType.ORDER_ON_THE_WAY,
    OrderAction.DELIVER: NotificationType.ORDER_DELIVERED,
}
ALL_PARTY_NOTIFICATIONS = {
    OrderStatus.CANCELLED: NotificationType.ORDER_CANCELLED,
    OrderStatus.FAILED: NotificationType.ORDER_FAILED,
}


def notify_status_change(order: Order, action: OrderAction, actor: UUID | Party) -> None:
    if action in CUSTOMER_NOTIFICATIONS and actor != order.customer_id:
        notify_party(order, order.customer_id, CUSTOMER_NOTIFICATIONS[action])
    if order.status == OrderStatus.PLACED:
        notify_party(order, order.vendor_id, NotificationType.ORDER_RECEIVED)
    if order.status in ALL_PARTY_NOTIFICATIONS:
        notify_other_parties(order, actor, ALL_PARTY_NOTIFICATIONS[order.status])


def notify_other_parties(
    order: Order, actor: UUID | Party, notification_type: NotificationType
) -> None:
    for user_id in list_party_ids(order):
        if user_id != actor:
            notify_party(order, user_id, notification_type)


def notify_party(
    order: Order, user_id: UUID | None, notification_type: NotificationType, **payload: int
) -> None:
    """Notify a party about the order. A `user_id` of None, a vacant role, is skipped."""
    if user_id:
        notify_user(
            user_id,
            notification_type,
            get_party_role(order, user_id, notification_type),
            order_id=str(order.id),
            order_reference=order.reference,
            **payload,
        )


def get_party_role(order: Order, user_id: UUID, notification_type: NotificationType) -> Role:
    # A vendor who orders from their own store holds two roles.
    if notification_type == NotificationType.ORDER_RECEIVED:
        return Role.VENDOR
    return get_primary_role(order, user_id)
