"""The vendor's steps from a placed catalogue order to a packed one."""

from uuid import UUID

from tumako.orders.enums import OrderAction
from tumako.orders.models import Order
from tumako.orders.transitions import apply_action


def accept_order(vendor_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.ACCEPT_ORDER, vendor_id) as order:
        return order


def start_preparing(vendor_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.START_PREPARING, vendor_id) as order:
        return order


def mark_ready(vendor_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.MARK_READY, vendor_id) as order:
        return order
