from collections.abc import Iterable, Mapping
from uuid import UUID

from marshmallow import fields
from sqlalchemy import select

from tumako.catalogue.models import Product, Store
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.schemas import ResponseSchema


class StockChangeSchema(ResponseSchema):
    store_id = fields.UUID()


# Sent to the vendor when an order takes or returns stock.
STOCK_CHANGED = SocketEvent("stock:changed", StockChangeSchema)


def is_low_stock(stock: int) -> bool:
    return 0 < stock <= get_settings().low_stock_threshold


def lock_products(product_ids: Iterable[UUID]) -> list[Product]:
    """Lock in id order, so that orders which share products cannot deadlock."""
    statement = select(Product).where(Product.id.in_(list(product_ids))).order_by(Product.id)
    statement = statement.with_for_update(key_share=True, of=Product)
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def reserve_stock(quantities: Mapping[UUID, int]) -> bool:
    """Decrement every product's stock, or none of them and return False."""
    products = lock_products(quantities)
    if any(product.stock < quantities[product.id] for product in products):
        return False
    for product in products:
        product.stock -= quantities[product.id]
    publish_stock_change(products[0].store)
    return True


def restore_stock(quantities: Mapping[UUID, int]) -> None:
    products = lock_products(quantities)
    for product in products:
        product.stock += quantities[product.id]
    publish_stock_change(products[0].store)


def publish_stock_change(store: Store) -> None:
    STOCK_CHANGED.emit_to_users([store.vendor_id], {"store_id": store.id})
