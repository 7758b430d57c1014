"""What a shopper or courier sees of an order before accepting it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from tumako.accounts.models import Role
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.geo import (
    Point,
    build_bounding_box_filter,
    build_distance_expression,
    calculate_distance_meters,
    snap_to_grid,
)
from tumako.orders.enums import OrderType, StoreType
from tumako.orders.models import Order
from tumako.orders.pricing import calculate_courier_earning
from tumako.presence.services import get_online_presence

MAX_OFFER_COUNT = 20


@dataclass(frozen=True)
class Offer:
    order_id: UUID
    role: Role
    order_type: OrderType
    store_type: StoreType | None
    neighbourhood: str | None
    distance_meters: int
    trip_distance_meters: int | None
    item_count: int
    budget_cap_ngwee: int | None
    earning_ngwee: int
    offered_at: datetime | None


def get_offer_role(order: Order) -> Role:
    return Role.COURIER if order.pickup_point else Role.SHOPPER


def get_offer_point(order: Order) -> Point:
    """Return the centre of the offer's radius: the pickup for couriers, else the delivery pin."""
    return order.pickup_point or order.point


def estimate_distance_meters(start: Point, private_point: Point) -> int:
    """Measure to the grid cell of `private_point`, to the nearest 100 m."""
    return round(calculate_distance_meters(start, snap_to_grid(private_point)) / 100) * 100


def build_offer(order: Order, distance_meters: int) -> Offer:
    pickup = order.pickup_point
    return Offer(
        order_id=order.id,
        role=get_offer_role(order),
        order_type=order.type,
        store_type=order.store_type,
        neighbourhood=order.neighbourhood,
        distance_meters=distance_meters,
        trip_distance_meters=estimate_distance_meters(pickup, order.point) if pickup else None,
        item_count=order.item_count,
        budget_cap_ngwee=order.budget_cap_ngwee,
        earning_ngwee=calculate_courier_earning(order) if pickup else order.earning_ngwee,
        offered_at=order.offered_at,
    )


def list_offers(user_id: UUID, role: Role) -> list[Offer]:
    """Return the nearest offers within the radius of the user's last position."""
    position = get_online_presence(user_id, role).point
    radius_meters = get_settings().offer_radius_meters
    statement = select(Order).where(
        Order.offered_at.is_not(None),
        Order.customer_id != user_id,
        Order.vendor_id.is_distinct_from(user_id),
        Order.shopper_id.is_distinct_from(user_id),
    )
    if role == Role.COURIER:
        columns = (Order.pickup_lat, Order.pickup_lng)
    else:
        columns = (Order.lat, Order.lng)
        statement = statement.where(Order.pickup_lat.is_(None))
    distance = build_distance_expression(*columns, position)
    statement = statement.where(
        build_bounding_box_filter(*columns, position, radius_meters), distance <= radius_meters
    )
    return [
        build_offer(order, estimate_distance_meters(position, get_offer_point(order)))
        for order in db.session.scalars(statement.order_by(distance).limit(MAX_OFFER_COUNT))
    ]
