"""Live positions, shared only with the parties of the order that the user is working on."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from marshmallow import fields
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
    update,
)

from tumako.accounts.models import Role
from tumako.accounts.services import get_user, lock_user
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.geo import Point
from tumako.core.tasks import register_periodic_task
from tumako.orders.enums import IN_TRANSIT_STATUSES, OrderStatus
from tumako.orders.events import OrderIdSchema, emit_to_order_room
from tumako.orders.models import HAS_BUSY_COURIER, HAS_BUSY_SHOPPER, Order
from tumako.orders.offer_events import publish_range_crossings
from tumako.presence.models import ShopperPresence
from tumako.presence.services import (
    LOCK_PRESENCE,
    ensure_location_consent,
    lock_or_create_presence,
    store_position,
)


class LocationUpdateSchema(OrderIdSchema):
    lat = fields.Float()
    lng = fields.Float()
    recorded_at = fields.DateTime()


LOCATION_UPDATE = SocketEvent("location:update", LocationUpdateSchema)


class TrackedOrder(NamedTuple):
    id: UUID
    is_position_visible: bool


def get_tracked_user_id(order: Order) -> UUID | None:
    """Return the shopper or delivery agent whose position the order's parties may see."""
    if not order.is_active or order.overdue_at or order.abandoned_at:
        return None
    return order.delivery_agent_id or order.shopper_id


def find_tracked_position(order: Order) -> ShopperPresence | None:
    user_id = get_tracked_user_id(order)
    presence = db.session.get(ShopperPresence, user_id) if user_id else None
    return presence if presence and presence.point else None


def build_tracking_filter(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the orders that need the user's position: their job, and a vendor's own deliveries."""
    is_vendor_delivery = and_(
        Order.status == OrderStatus.PICKED_UP,
        Order.courier_id.is_(None),
        Order.closed_at.is_(None),
        Order.abandoned_at.is_(None),
    )
    return Order.overdue_at.is_(None) & or_(
        (Order.shopper_id == user_id) & HAS_BUSY_SHOPPER,
        (Order.courier_id == user_id) & HAS_BUSY_COURIER,
        (Order.vendor_id == user_id) & is_vendor_delivery,
    )


USER_ID = bindparam("user_id", type_=Uuid())
# A courier's position becomes visible at the pickup.
IS_POSITION_VISIBLE = Order.courier_id.is_distinct_from(USER_ID) | Order.status.in_(
    IN_TRANSIT_STATUSES
)
SELECT_TRACKED_ORDERS = (
    select(Order.id, IS_POSITION_VISIBLE)
    .where(build_tracking_filter(USER_ID))
    .execution_options(prepare=True)
)
LOCK_TRACKING_STATE = LOCK_PRESENCE.add_columns(
    exists().where(build_tracking_filter(ShopperPresence.user_id))
).execution_options(prepare=True)


def list_tracked_orders(user_id: UUID) -> list[TrackedOrder]:
    rows = db.session.connection().execute(SELECT_TRACKED_ORDERS, {"user_id": user_id})
    return [TrackedOrder._make(row) for row in rows]


def lock_tracking_state(user_id: UUID) -> tuple[ShopperPresence | None, list[TrackedOrder]]:
    """Take one query for a user who has a presence and no job, as most who send positions do."""
    row = db.session.execute(LOCK_TRACKING_STATE, {"user_id": user_id}).first()
    if row is None:
        return None, list_tracked_orders(user_id)
    presence, has_tracked_order = row
    return presence, list_tracked_orders(user_id) if has_tracked_order else []


def update_position(user_id: UUID, lat: float, lng: float, recorded_at: datetime) -> bool:
    """Store and broadcast a position. Return False, storing nothing, when nobody needs it."""
    presence, orders = lock_tracking_state(user_id)
    if not orders and not (presence and presence.online):
        return False
    # Only a delivering vendor shares a position without having gone online.
    presence = presence or lock_or_create_presence(lock_user(user_id), Role.VENDOR)
    previous_point, point = presence.point, Point(lat, lng)
    # Withdrawing consent erases the position, so a stored position implies consent.
    if previous_point is None:
        ensure_location_consent(get_user(user_id))
    if store_position(presence, point, recorded_at):
        publish_position(presence, orders)
        if presence.online and previous_point and previous_point != point:
            publish_range_crossings(presence, previous_point, point)
    return True


def publish_position(presence: ShopperPresence, orders: list[TrackedOrder]) -> None:
    position = {"lat": presence.lat, "lng": presence.lng, "recorded_at": presence.recorded_at}
    for order_id, is_position_visible in orders:
        if is_position_visible:
            emit_to_order_room(LOCATION_UPDATE, db.session.get_one(Order, order_id), **position)


@register_periodic_task(timedelta(seconds=30))
def erase_unneeded_positions() -> None:
    db.session.execute(
        update(ShopperPresence)
        .where(
            ~ShopperPresence.online,
            ShopperPresence.lat.is_not(None),
            ~exists().where(build_tracking_filter(ShopperPresence.user_id)),
        )
        .values(lat=None, lng=None, recorded_at=None)
    )
