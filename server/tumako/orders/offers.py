"""What a shopper or courier sees of an order before accepting it."""

from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    cast,
    exists,
    func,
    select,
)

from tumako.accounts.models import Role
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.geo import (
    Point,
    PointBundle,
    build_distance_expression,
    calculate_bounding_box,
    calculate_distance_meters,
    snap_to_grid,
)
from tumako.core.schemas import Payload
from tumako.orders.enums import OrderType, StoreType
from tumako.orders.models import HAS_BUSY_COURIER, HAS_BUSY_SHOPPER, Order, OrderOrRow
from tumako.orders.pricing import calculate_courier_earning
from tumako.presence.services import get_online_point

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


@dataclass(frozen=True)
class OfferList:
    items: list[Offer]
    has_more: bool
    radius_meters: int


def get_offer_role(order: OrderOrRow) -> Role:
    return Role.COURIER if order.pickup_point else Role.SHOPPER


def get_offer_point(order: OrderOrRow) -> Point:
    """Return the centre of the offer's radius: the pickup for couriers, else the delivery pin."""
    return order.pickup_point or order.point


def estimate_distance_meters(start: Point, private_point: Point) -> int:
    """Measure to the grid cell of `private_point`, to the nearest 100 m."""
    return round(calculate_distance_meters(start, snap_to_grid(private_point)) / 100) * 100


def build_distance_estimate(
    lat: SQLColumnExpression[float | None],
    lng: SQLColumnExpression[float | None],
    private_point: Point,
) -> ColumnElement[int]:
    """The SQL form of `estimate_distance_meters`, for an offer with thousands of recipients."""
    distance_meters = build_distance_expression(lat, lng, snap_to_grid(private_point))
    return cast(distance_meters / 100, Integer) * 100


def build_offer(order: OrderOrRow, distance_meters: int) -> Offer:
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


def build_offer_at(order: OrderOrRow, earner_point: Point) -> Offer:
    return build_offer(order, estimate_distance_meters(earner_point, get_offer_point(order)))


def build_availability_filter(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match if the user has no job, as a shopper or as a courier."""
    return and_(
        ~exists().where(Order.shopper_id == user_id, HAS_BUSY_SHOPPER).correlate_except(Order),
        ~exists().where(Order.courier_id == user_id, HAS_BUSY_COURIER).correlate_except(Order),
    )


SELECT_OFFERS = select(
    Order.id,
    Order.type,
    Order.store_type,
    Order.neighbourhood,
    PointBundle("point", Order.lat, Order.lng),
    PointBundle("pickup_point", Order.pickup_lat, Order.pickup_lng),
    Order.item_count,
    Order.budget_cap_ngwee,
    Order.fee_ngwee,
    Order.earning_ngwee,
    Order.offered_at,
).execution_options(prepare=True)
USER_ID = bindparam("user_id", type_=Uuid())
IS_OFFERED_TO_USER = and_(
    Order.offered_at.is_not(None),
    Order.customer_id != USER_ID,
    Order.vendor_id.is_distinct_from(USER_ID),
    Order.shopper_id.is_distinct_from(USER_ID),
    Order.released_by_ids.all_() != USER_ID,
    build_availability_filter(USER_ID),
)


class OfferStatements:
    """The statements of one role, built once because each position update runs one of them."""

    def __init__(
        self,
        lat: SQLColumnExpression[float | None],
        lng: SQLColumnExpression[float | None],
        *conditions: ColumnElement[bool],
    ) -> None:
        distance = func.distance_meters(lat, lng, bindparam("lat"), bindparam("lng"))
        previous_distance = func.distance_meters(
            lat, lng, bindparam("previous_lat"), bindparam("previous_lng")
        )
        radius = bindparam("radius_meters", type_=Integer())
        is_offered_in_box = and_(
            IS_OFFERED_TO_USER,
            lat.between(bindparam("south"), bindparam("north")),
            lng.between(bindparam("west"), bindparam("east")),
            *conditions,
        )
        is_in_range = distance <= radius
        # The caller applies the radius, because a WHERE clause would compute each distance twice.
        self.select_nearest = (
            SELECT_OFFERS.add_columns(distance.label("exact_distance_meters"))
            .where(is_offered_in_box)
            .order_by(distance)
            .limit(MAX_OFFER_COUNT + 1)
        )
        self.select_crossing = SELECT_OFFERS.add_columns(is_in_range.label("is_in_range")).where(
            is_offered_in_box, is_in_range != (previous_distance <= radius)
        )


STATEMENTS_BY_ROLE = {
    Role.SHOPPER: OfferStatements(Order.lat, Order.lng, Order.pickup_lat.is_(None)),
    Role.COURIER: OfferStatements(Order.pickup_lat, Order.pickup_lng),
}


def build_search_parameters(user_id: UUID, point: Point, margin_meters: float = 0) -> Payload:
    radius_meters = get_settings().offer_radius_meters
    box = calculate_bounding_box(point, radius_meters + margin_meters)
    return {"user_id": user_id, "radius_meters": radius_meters, **point._asdict(), **box._asdict()}


def list_offers(user_id: UUID, role: Role) -> OfferList:
    """Return the nearest offers within the radius of the user's last position."""
    point = get_online_point(user_id, role)
    statement = STATEMENTS_BY_ROLE[role].select_nearest
    rows = db.session.execute(statement, build_search_parameters(user_id, point)).all()
    radius_meters = get_settings().offer_radius_meters
    orders = [row for row in rows if row.exact_distance_meters <= radius_meters]
    offers = [build_offer_at(order, point) for order in orders[:MAX_OFFER_COUNT]]
    offers.sort(key=attrgetter("distance_meters", "offered_at"))
    return OfferList(offers, len(orders) > MAX_OFFER_COUNT, radius_meters)


def list_range_crossings(
    user_id: UUID, role: Role, previous_point: Point, point: Point
) -> list[tuple[Offer, bool]]:
    """Return each offer that a move brought into range (True) or out of it (False)."""
    moved_meters = calculate_distance_meters(previous_point, point)
    parameters = build_search_parameters(user_id, point, margin_meters=moved_meters)
    parameters |= {"previous_lat": previous_point.lat, "previous_lng": previous_point.lng}
    rows = db.session.execute(STATEMENTS_BY_ROLE[role].select_crossing, parameters)
    return [(build_offer_at(row, point), row.is_in_range) for row in rows]
