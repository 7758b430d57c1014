"""Opens and closes an order's offer, and tells the shoppers or couriers in range."""

from uuid import UUID

from sqlalchemy import Select, func, select

from tumako.accounts.models import Role
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.geo import Point, build_bounding_box_filter, build_distance_expression
from tumako.orders.access import list_party_ids
from tumako.orders.events import OrderIdSchema
from tumako.orders.models import Order
from tumako.orders.offers import (
    build_availability_filter,
    build_distance_estimate,
    build_offer,
    get_offer_point,
    get_offer_role,
    list_range_crossings,
)
from tumako.orders.schemas.offers import OfferSchema
from tumako.presence.models import ShopperPresence
from tumako.presence.services import IS_ONLINE

OFFER_NEW = SocketEvent("offer:new", OfferSchema)
OFFER_REMOVED = SocketEvent("offer:removed", OrderIdSchema)


def select_earners_in_range(role: Role, center: Point) -> Select[UUID]:
    radius_meters = get_settings().offer_radius_meters
    columns = (ShopperPresence.lat, ShopperPresence.lng)
    return select(ShopperPresence.user_id).where(
        IS_ONLINE,
        ShopperPresence.role == role,
        build_bounding_box_filter(*columns, center, radius_meters),
        build_distance_expression(*columns, center) <= radius_meters,
    )


def open_offer(order: Order) -> None:
    order.offered_at = get_now()
    center = get_offer_point(order)
    distance = build_distance_estimate(ShopperPresence.lat, ShopperPresence.lng, center)
    # Recipients at the same rounded distance share one payload, and so one emit.
    statement = (
        select_earners_in_range(get_offer_role(order), center)
        .where(
            build_availability_filter(ShopperPresence.user_id),
            ShopperPresence.user_id.not_in([*list_party_ids(order), *order.released_by_ids]),
        )
        .with_only_columns(distance.label("distance"), func.array_agg(ShopperPresence.user_id))
        .group_by("distance")
        .order_by("distance")
    )
    for distance_meters, user_ids in db.session.execute(statement):
        OFFER_NEW.emit_to_users(user_ids, build_offer(order, distance_meters))


def close_offer(order: Order) -> None:
    if order.offered_at is None:
        return
    order.offered_at = None
    statement = select_earners_in_range(get_offer_role(order), get_offer_point(order))
    OFFER_REMOVED.emit_to_users(db.session.scalars(statement), {"order_id": order.id})


def publish_range_crossings(presence: ShopperPresence, previous_point: Point, point: Point) -> None:
    """Tell an online user about the offers that their move brought into range or out of it."""
    user_id = presence.user_id
    crossings = list_range_crossings(user_id, presence.role, previous_point, point)
    for offer, is_in_range in crossings:
        if is_in_range:
            OFFER_NEW.emit_to_users([user_id], offer)
        else:
            OFFER_REMOVED.emit_to_users([user_id], {"order_id": offer.order_id})
