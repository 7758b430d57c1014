"""Live positions, shared only with the parties of the order that the user is working on."""

from datetime import datetime
from uuid import UUID

from marshmallow import fields
from sqlalchemy import select

from tumako.accounts.models import Role
from tumako.accounts.services import get_user
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.geo import Point
from tumako.orders.enums import OrderStatus
from tumako.orders.events import OrderIdSchema, get_order_room
from tumako.orders.jobs import find_active_job
from tumako.orders.models import Order
from tumako.presence.models import ShopperPresence
from tumako.presence.services import ensure_location_consent, store_position


class LocationUpdateSchema(OrderIdSchema):
    lat = fields.Float()
    lng = fields.Float()
    recorded_at = fields.DateTime()


LOCATION_UPDATE = SocketEvent("location:update", LocationUpdateSchema)


def get_tracked_user_id(order: Order) -> UUID | None:
    """Return the shopper or delivery agent whose position the order's parties may see."""
    if not order.is_active or order.overdue_at or order.abandoned_at:
        return None
    return order.delivery_agent_id or order.shopper_id


def find_tracked_position(order: Order) -> ShopperPresence | None:
    user_id = get_tracked_user_id(order)
    return db.session.get(ShopperPresence, user_id) if user_id else None


def list_tracked_orders(user_id: UUID) -> list[Order]:
    vendor_deliveries = db.session.scalars(
        select(Order).filter_by(vendor_id=user_id, status=OrderStatus.PICKED_UP)
    )
    orders = [find_active_job(user_id), *vendor_deliveries]
    return [order for order in orders if order and get_tracked_user_id(order) == user_id]


def update_position(user_id: UUID, lat: float, lng: float, recorded_at: datetime) -> bool:
    """Store and broadcast a position. Return False, storing nothing, when nobody needs it."""
    orders = list_tracked_orders(user_id)
    presence = db.session.get(ShopperPresence, user_id)
    if not orders and not (presence and presence.online):
        return False
    if presence is None:
        ensure_location_consent(get_user(user_id))
    # Only a delivering vendor shares a position without having gone online.
    presence = store_position(user_id, Role.VENDOR, Point(lat, lng), recorded_at)
    position = {"lat": presence.lat, "lng": presence.lng, "recorded_at": presence.recorded_at}
    for order in orders:
        LOCATION_UPDATE.emit_to_room(get_order_room(order.id), {"order_id": order.id, **position})
    return True
