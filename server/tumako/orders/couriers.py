"""Offering a packed order to couriers, and handing it over."""

from uuid import UUID

from sqlalchemy import select

from tumako.accounts.models import Role
from tumako.accounts.services import get_user
from tumako.core.database import db
from tumako.core.errors import ConflictError, ForbiddenError, InvalidInputError
from tumako.core.queries import lock_row
from tumako.media.models import MediaPurpose
from tumako.notifications.alerts import resolve_alerts
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.enums import OrderAction, Party
from tumako.orders.jobs import lock_eligible_earner
from tumako.orders.models import Order
from tumako.orders.notifications import notify_party
from tumako.orders.offer_events import close_offer, open_offer
from tumako.orders.photos import attach_unused_photo
from tumako.orders.transitions import apply_action
from tumako.presence.models import ShopperPresence
from tumako.presence.services import rotate_courier_code
from tumako.verification.approvals import is_approved

# The sender reads these errors, so each has a code distinct from the one shown to the courier.
SENDER_ERROR_CODES = {
    "own_order": "courier_is_party",
    "job_in_progress": "courier_busy",
    "not_online": "courier_offline",
    "out_of_range": "courier_too_far",
}


class InvalidCourierCodeError(InvalidInputError):
    def __init__(self) -> None:
        message = "courierCode is not the current code of an approved courier for this order"
        super().__init__("invalid_courier_code", message, field="courier_code")


def offer_to_couriers(sender_id: UUID, order_id: UUID) -> Order:
    """`sender_id` is the shopper or the vendor, here and below."""
    with apply_action(order_id, OrderAction.OFFER_TO_COURIERS, sender_id) as order:
        set_pickup_point(order)
        open_offer(order)
    return order


def set_pickup_point(order: Order) -> None:
    origin = order.store or db.session.get(ShopperPresence, order.shopper_id)
    if origin is None or origin.point is None:
        raise ConflictError("position_unknown", "The shopper has no stored position")
    order.pickup_lat, order.pickup_lng = origin.point


def withdraw_courier_offer(sender_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.WITHDRAW_COURIER_OFFER, sender_id) as order:
        remove_courier_offer(order)
    return order


def remove_courier_offer(order: Order) -> None:
    """Take back the offer, also from a courier who has accepted it."""
    close_offer(order)
    notify_party(order, order.courier_id, NotificationType.JOB_REMOVED)
    order.set_courier(None)
    order.pickup_lat = order.pickup_lng = None


def accept_delivery(courier_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.ACCEPT_DELIVERY, Party.CANDIDATE) as order:
        assign_courier(order, courier_id)
        notify_party(order, order.shopper_id or order.vendor_id, NotificationType.COURIER_ASSIGNED)
    return order


def assign_courier(order: Order, courier_id: UUID) -> None:
    order.set_courier(lock_eligible_earner(order, courier_id, Role.COURIER))
    close_offer(order)


def release_delivery(courier_id: UUID, order_id: UUID, reason: str) -> Order:
    with apply_action(order_id, OrderAction.RELEASE_DELIVERY, courier_id, reason) as order:
        order.released_by_ids = [*order.released_by_ids, courier_id]
        order.set_courier(None)
        open_offer(order)
        notify_party(order, order.shopper_id or order.vendor_id, NotificationType.COURIER_RELEASED)
    return order


def hand_over_order(sender_id: UUID, order_id: UUID, courier_code: str, photo_id: UUID) -> Order:
    """Give the goods to the courier who accepted the offer, or to any online courier nearby."""
    with apply_action(order_id, OrderAction.HAND_OVER, sender_id) as order:
        presence = get_courier_presence(order, courier_code)
        if order.courier_id is None:
            assign_courier_on_site(order, presence.user_id)
        # Locking reloads the row, which shows whether a concurrent handover used the code.
        lock_row(ShopperPresence, presence.user_id)
        if presence.courier_code != courier_code:
            raise InvalidCourierCodeError
        rotate_courier_code(presence)
        attach_unused_photo(sender_id, photo_id, MediaPurpose.HANDOVER_PHOTO)
        order.handover_photo_id = photo_id
    # A job that its shopper abandoned is under way again, and occupies the courier.
    order.abandoned_at = None
    resolve_alerts(order.id, AlertKind.JOB_ABANDONED)
    return order


def get_courier_presence(order: Order, courier_code: str) -> ShopperPresence:
    presence = db.session.scalar(select(ShopperPresence).filter_by(courier_code=courier_code))
    if presence is None or order.courier_id not in (None, presence.user_id):
        raise InvalidCourierCodeError
    if get_user(presence.user_id).suspended_at or not is_approved(presence.user_id, Role.COURIER):
        raise InvalidCourierCodeError
    return presence


def assign_courier_on_site(order: Order, courier_id: UUID) -> None:
    close_offer(order)
    set_pickup_point(order)
    try:
        assign_courier(order, courier_id)
    except ForbiddenError as error:
        raise InvalidCourierCodeError from error
    except ConflictError as error:
        raise ConflictError(
            SENDER_ERROR_CODES[error.code],
            f"The courier cannot take this order: {error.code}",
            field="courier_code",
        ) from error
