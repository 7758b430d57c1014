"""Quoting and creating a shopping request."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from tumako.accounts.models import Role
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import InvalidInputError
from tumako.core.geo import (
    GRID_CELL_METERS,
    Point,
    build_bounding_box_filter,
    build_distance_expression,
    build_grid_expression,
)
from tumako.orders.drafts import save_draft
from tumako.orders.enums import OrderType, StoreType
from tumako.orders.models import Order, OrderItem
from tumako.orders.offers import build_availability_filter
from tumako.orders.pricing import calculate_request_fee
from tumako.presence.models import ShopperPresence
from tumako.presence.services import IS_ONLINE


@dataclass(frozen=True)
class RequestQuote:
    fee_ngwee: int
    total_ngwee: int


def quote_request(item_count: int, budget_cap_ngwee: int) -> RequestQuote:
    ensure_item_count_in_range(item_count, "item_count")
    ensure_cap_in_range(budget_cap_ngwee, "budget_cap_ngwee")
    fee_ngwee = calculate_request_fee(item_count)
    return RequestQuote(fee_ngwee, budget_cap_ngwee + fee_ngwee)


def ensure_item_count_in_range(item_count: int, field: str) -> None:
    max_item_count = get_settings().request_max_item_count
    if item_count > max_item_count:
        raise InvalidInputError(
            "too_many_items",
            f"The request has {item_count} items; the maximum is {max_item_count}",
            field=field,
            max_item_count=max_item_count,
        )


def ensure_cap_in_range(cap_ngwee: int, field: str) -> None:
    settings = get_settings()
    min_ngwee, max_ngwee = settings.budget_cap_min_ngwee, settings.budget_cap_max_ngwee
    if not min_ngwee <= cap_ngwee <= max_ngwee:
        raise InvalidInputError(
            "cap_out_of_range",
            f"A cap of {cap_ngwee} ngwee is outside {min_ngwee} to {max_ngwee}",
            field=field,
            min_ngwee=min_ngwee,
            max_ngwee=max_ngwee,
        )


def create_request(
    customer_id: UUID,
    *,
    store_type: StoreType,
    items: list[str],
    budget_cap_ngwee: int,
    address: str,
    lat: float,
    lng: float,
    preferred_store: str | None = None,
) -> Order:
    ensure_item_count_in_range(len(items), "items")
    quote = quote_request(len(items), budget_cap_ngwee)
    order = Order(
        type=OrderType.REQUEST,
        customer_id=customer_id,
        store_type=store_type,
        preferred_store=preferred_store or None,
        items=[
            OrderItem(position=index, name=name, quantity=1) for index, name in enumerate(items)
        ],
        budget_cap_ngwee=budget_cap_ngwee,
        fee_ngwee=quote.fee_ngwee,
        total_ngwee=quote.total_ngwee,
        address=address,
        lat=lat,
        lng=lng,
    )
    return save_draft(order)


def count_available_shoppers(customer_id: UUID, pin: Point) -> int:
    """Measure to each shopper's grid cell, so that moving `pin` cannot locate them within it."""
    radius_meters = get_settings().offer_radius_meters
    lat, lng = ShopperPresence.lat, ShopperPresence.lng
    distance = build_distance_expression(
        build_grid_expression(lat), build_grid_expression(lng), pin
    )
    statement = select(func.count()).where(
        IS_ONLINE,
        ShopperPresence.role == Role.SHOPPER,
        ShopperPresence.user_id != customer_id,
        build_bounding_box_filter(lat, lng, pin, radius_meters + GRID_CELL_METERS),
        distance <= radius_meters,
        build_availability_filter(ShopperPresence.user_id),
    )
    return db.session.execute(statement).scalar_one()
