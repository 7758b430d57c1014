"""Prices a cart, and finds what keeps it from being ordered. The cart itself is on the phone."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from tumako.catalogue.delivery_fees import calculate_delivery_fee
from tumako.catalogue.models import Product, Store, StoreStatus
from tumako.catalogue.stock import SELECT_PRODUCTS, is_low_stock
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, NotFoundError
from tumako.core.geo import Point, calculate_distance_meters

SELECT_STORE = (
    select(Store)
    .filter_by(id=bindparam("store_id"))
    .options(joinedload(Store.vendor, innerjoin=True))
)


class StoreProblem(StrEnum):
    STORE_PAUSED = auto()
    STORE_TOO_FAR = auto()
    STORE_CLOSED = auto()


class LineProblem(StrEnum):
    PRODUCT_REMOVED = auto()
    PRODUCT_SOLD_OUT = auto()
    INSUFFICIENT_STOCK = auto()


@dataclass(frozen=True)
class CartLine:
    product_id: UUID
    quantity: int
    # The unit price that the customer last saw.
    seen_price_ngwee: int | None = None


@dataclass(frozen=True)
class QuotedLine:
    line: CartLine
    # None unless the store lists the product.
    product: Product | None

    @property
    def stock(self) -> int:
        return self.product.stock if self.product else 0

    @property
    def is_low_stock(self) -> bool:
        return is_low_stock(self.stock)

    @property
    def price_ngwee(self) -> int | None:
        return self.product.price_ngwee if self.product else None

    @property
    def has_price_changed(self) -> bool:
        seen_price_ngwee = self.line.seen_price_ngwee
        return self.product is not None and seen_price_ngwee not in (None, self.price_ngwee)

    @property
    def total_ngwee(self) -> int:
        """A line that cannot be bought in any quantity costs nothing."""
        return self.product.price_ngwee * self.line.quantity if self.product and self.stock else 0

    @property
    def problem(self) -> LineProblem | None:
        if self.product is None:
            return LineProblem.PRODUCT_REMOVED
        if self.stock == 0:
            return LineProblem.PRODUCT_SOLD_OUT
        return LineProblem.INSUFFICIENT_STOCK if self.stock < self.line.quantity else None


@dataclass(frozen=True)
class CartQuote:
    store: Store
    lines: list[QuotedLine]
    distance_meters: int

    @property
    def subtotal_ngwee(self) -> int:
        return sum(line.total_ngwee for line in self.lines)

    @property
    def fee_ngwee(self) -> int | None:
        return calculate_delivery_fee(self.distance_meters)

    @property
    def total_ngwee(self) -> int:
        return self.subtotal_ngwee + (self.fee_ngwee or 0)

    @property
    def store_problem(self) -> StoreProblem | None:
        if self.store.status == StoreStatus.PAUSED:
            return StoreProblem.STORE_PAUSED
        if self.fee_ngwee is None:
            return StoreProblem.STORE_TOO_FAR
        return None if self.store.opening_status.is_open else StoreProblem.STORE_CLOSED

    @property
    def is_available(self) -> bool:
        return self.store_problem is None and not any(line.problem for line in self.lines)


def quote_cart(store_id: UUID, lines: list[CartLine], pin: Point) -> CartQuote:
    product_ids = [line.product_id for line in lines]
    products = db.session.scalars(SELECT_PRODUCTS, {"product_ids": product_ids}).all()
    return quote_products(store_id, lines, products, pin)


def quote_products(
    store_id: UUID, lines: list[CartLine], products: Iterable[Product], pin: Point
) -> CartQuote:
    store = db.session.scalar(SELECT_STORE, {"store_id": store_id})
    if store is None:
        raise NotFoundError("store", store_id)
    listed_products = {
        product.id: product
        for product in products
        if product.store_id == store_id and product.is_listed
    }
    return CartQuote(
        store,
        [QuotedLine(line, listed_products.get(line.product_id)) for line in lines],
        round(calculate_distance_meters(store.point, pin)),
    )


def ensure_cart_available(quote: CartQuote) -> None:
    """Raise the quote's first problem, with the problem as the error's code."""
    if quote.store_problem:
        opens_at = quote.store.opening_status.opens_at
        raise ConflictError(
            quote.store_problem,
            f"Store {quote.store.id} cannot take the order: {quote.store_problem}",
            store_name=quote.store.name,
            opens_at=opens_at and opens_at.isoformat(),
            max_distance_kilometers=get_settings().delivery_max_distance_meters / 1000,
        )
    for quoted in quote.lines:
        if quoted.problem:
            raise ConflictError(
                quoted.problem,
                f"Product {quoted.line.product_id} has {quoted.stock} units on sale;"
                f" quantity is {quoted.line.quantity}",
                product_name=quoted.product and quoted.product.name,
                stock=quoted.stock,
            )
