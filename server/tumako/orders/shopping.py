"""The shopper's checklist, and substitutes."""

from datetime import datetime
from uuid import UUID

from tumako.core.context import get_now, get_settings
from tumako.core.errors import ConflictError, NotFoundError
from tumako.media.models import MediaPurpose
from tumako.media.services import delete_photo
from tumako.notifications.models import NotificationType
from tumako.orders.enums import ItemStatus, OrderAction
from tumako.orders.models import Order, OrderItem
from tumako.orders.notifications import notify_party
from tumako.orders.photos import attach_unused_photo
from tumako.orders.transitions import apply_action

ANSWER_NOTIFICATIONS = {
    True: NotificationType.SUBSTITUTE_APPROVED,
    False: NotificationType.SUBSTITUTE_DECLINED,
}


def get_item(order: Order, item_id: UUID) -> OrderItem:
    item = next((item for item in order.items if item.id == item_id), None)
    if item is None:
        raise NotFoundError("item", item_id)
    return item


def mark_item(
    shopper_id: UUID, order_id: UUID, item_id: UUID, status: str, price_ngwee: int | None = None
) -> Order:
    """Mark a line as found, missing or pending again. This discards its substitute."""
    with apply_action(order_id, OrderAction.MARK_ITEM, shopper_id) as order:
        item = get_item(order, item_id)
        item.status = ItemStatus(status)
        item.price_ngwee = price_ngwee if item.status == ItemStatus.FOUND else None
        delete_photo(item.substitute_photo_id)
        item.substitute_name = item.substitute_photo_id = None
        item.substitute_proposed_at = item.substitute_deadline_at = None
    return order


def propose_substitute(
    shopper_id: UUID,
    order_id: UUID,
    item_id: UUID,
    name: str,
    price_ngwee: int,
    photo_id: UUID | None = None,
    keep_photo: bool = False,
) -> Order:
    """Replace any earlier proposal. Without `photo_id`, `keep_photo` carries its photo over."""
    with apply_action(order_id, OrderAction.MARK_ITEM, shopper_id) as order:
        item = get_item(order, item_id)
        if photo_id:
            attach_unused_photo(shopper_id, photo_id, MediaPurpose.SUBSTITUTE_PHOTO)
        if photo_id or not keep_photo:
            delete_photo(item.substitute_photo_id)
            item.substitute_photo_id = photo_id
        now = get_now()
        item.status = ItemStatus.SUBSTITUTE_PROPOSED
        item.price_ngwee = price_ngwee
        item.substitute_name = name
        item.substitute_proposed_at = now
        item.substitute_deadline_at = now + get_settings().substitute_answer_timeout
        notify_party(order, order.customer_id, NotificationType.SUBSTITUTE_PROPOSED)
    return order


def answer_substitute(
    user_id: UUID, order_id: UUID, item_id: UUID, is_approved: bool, proposed_at: datetime
) -> Order:
    """Answer as the customer, or as the shopper once the customer's time has run out.

    `proposed_at` names the proposal, so that a queued answer never approves a later one.
    """
    with apply_action(order_id, OrderAction.ANSWER_SUBSTITUTE, user_id) as order:
        item = get_item(order, item_id)
        is_open = item.status == ItemStatus.SUBSTITUTE_PROPOSED
        if not is_open or item.substitute_proposed_at != proposed_at:
            raise ConflictError(
                "substitute_changed", f"Item {item_id} has no open proposal from {proposed_at}"
            )
        is_shopper = user_id == order.shopper_id
        if is_shopper and item.substitute_deadline_at and get_now() < item.substitute_deadline_at:
            raise ConflictError(
                "substitute_awaits_customer",
                f"Only the customer may answer until {item.substitute_deadline_at.isoformat()}",
            )
        item.status = ItemStatus.SUBSTITUTED if is_approved else ItemStatus.SUBSTITUTE_DECLINED
        recipient_id = order.customer_id if is_shopper else order.shopper_id
        notify_party(order, recipient_id, ANSWER_NOTIFICATIONS[is_approved])
    return order
