from collections.abc import Iterable, Mapping
from uuid import UUID

from marshmallow import fields
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from tumako.catalogue.models import Product
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.schemas import ResponseSchema


class StockChangeSchema(ResponseSchema):
    store_id = fields.UUID()


# Sent to the vendor when an order takes or returns stock.
STOCK_CHANGED = SocketEvent("stock:changed", StockChangeSchema)

SELECT_PRODUCTS = (
    select(Product)
    .where(Product.id == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
    .execution_options(prepare=True)
)
LOCK_PRODUCTS = (
    SELECT_PRODUCTS.order_by(Product.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def is_low_stock(stock: int) -> bool:
    return 0 < stock <= get_settings().low_stock_threshold


def lock_products(product_ids: Iterable[UUID]) -> list[Product]:
    """Lock in id order, so that orders which share products cannot deadlock."""
    return list(db.session.scalars(LOCK_PRODUCTS, {"product_ids": list(product_ids)}))


def reserve_stock(vendor_id: UUID, quantities: Mapping[UUID, int]) -> bool:
    """Decrement every product's stock, or none of them and return False."""
    products = lock_products(quantities)
    if any(product.stock < quantities[product.id] for product in products):
        return False
    for product in products:
        product.stock -= quantities[product.id]
    publish_stock_change(vendor_id, products[0].store_id)
    return True


def restore_stock(vendor_id: UUID, quantities: Mapping[UUID, int]) -> None:
    products = lock_products(quantities)
    for product in products:
        product.stock += quantities[product.id]
    publish_stock_change(vendor_id, products[0].store_id)


def publish_stock_change(vendor_id: UUID, store_id: UUID) -> None:
    STOCK_CHANGED.emit_to_users([vendor_id], {"store_id": store_id})
