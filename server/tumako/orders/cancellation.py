"""The ways in which an order closes without being delivered."""

from uuid import UUID

from tumako.core.errors import InvalidInputError
from tumako.orders.enums import (
    IN_TRANSIT_STATUSES,
    CloseReason,
    FailureResolution,
    ItemStatus,
    OrderAction,
    OrderType,
    Party,
)
from tumako.orders.models import Order
from tumako.orders.transitions import apply_action


def cancel_order(user_id: UUID, order_id: UUID, reason: str | None = None) -> Order:
    """Cancel as the customer, or as the vendor, who must give a reason."""
    with apply_action(order_id, OrderAction.CANCEL, user_id) as order:
        if user_id == order.customer_id:
            order.close_reason = CloseReason.CUSTOMER_CANCELLED
        elif reason:
            order.close_reason = CloseReason.VENDOR_CANCELLED
        else:
            raise InvalidInputError("reason_required", "reason is required", field="reason")
        order.close_note = reason or None
    return order


def reject_order(vendor_id: UUID, order_id: UUID, reason: str) -> Order:
    with apply_action(order_id, OrderAction.REJECT_ORDER, vendor_id) as order:
        order.close_reason = CloseReason.VENDOR_REJECTED
        order.close_note = reason
    return order


def cancel_order_automatically(order_id: UUID, close_reason: CloseReason) -> None:
    with apply_action(order_id, OrderAction.CANCEL, Party.SYSTEM) as order:
        order.close_reason = close_reason


def expire_draft(order_id: UUID) -> None:
    with apply_action(order_id, OrderAction.EXPIRE, Party.SYSTEM) as order:
        order.close_reason = CloseReason.NOT_PAID


def report_nothing_available(shopper_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.REPORT_NOTHING_AVAILABLE, shopper_id) as order:
        order.close_reason = CloseReason.NOTHING_AVAILABLE
        order.failure_resolution = FailureResolution.REFUND
        for item in order.items:
            item.status = ItemStatus.MISSING
            item.price_ngwee = None
    return order


def is_resolution_applicable(order: Order, resolution: FailureResolution) -> bool:
    if resolution == FailureResolution.REFUND or order.status in IN_TRANSIT_STATUSES:
        return True
    # Before transit a shopper may have paid at the till, whereas a vendor still has the goods.
    return resolution == FailureResolution.REFUND_AND_REIMBURSE and order.type == OrderType.REQUEST


def fail_order(order_id: UUID, resolution: FailureResolution, note: str) -> Order:
    """Close an active order as the admin."""
    with apply_action(order_id, OrderAction.FAIL, Party.ADMIN, note) as order:
        if not is_resolution_applicable(order, resolution):
            raise InvalidInputError(
                "resolution_not_applicable",
                f"resolution {resolution} needs an order in transit, but it is {order.status}",
                field="resolution",
            )
        order.close_reason = CloseReason.CLOSED_BY_ADMIN
        order.failure_resolution = resolution
    return order
