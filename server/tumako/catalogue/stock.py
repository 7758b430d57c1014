from collections.abc import Iterable, Mapping
from uuid import UUID

from marshmallow import fields
from sqlalchemy import ARRAY, Integer, Uuid, any_, bindparam, func, select, update

from tumako.catalogue.models import Product
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.schemas import ResponseSchema


class StockChangeSchema(ResponseSchema):
    store_id = fields.UUID()


# Sent to the vendor when an order takes or returns stock.
STOCK_CHANGED = SocketEvent("stock:changed", StockChangeSchema)

PRODUCT_IDS = bindparam("product_ids", type_=ARRAY(Uuid))
SELECT_PRODUCTS = (
    select(Product).where(Product.id == any_(PRODUCT_IDS)).execution_options(prepare=True)
)
LOCK_PRODUCTS = (
    SELECT_PRODUCTS.order_by(Product.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)

DELTAS = (
    func.unnest(PRODUCT_IDS, bindparam("deltas", type_=ARRAY(Integer)))
    .table_valued("product_id", "delta")
    .render_derived()
)
# Locks in id order like LOCK_PRODUCTS, which an UPDATE alone would not.
NEW_STOCKS = (
    select(Product.id, (Product.stock + DELTAS.c.delta).label("stock"))
    .join(DELTAS, DELTAS.c.product_id == Product.id)
    .order_by(Product.id)
    .with_for_update(key_share=True, of=Product)
    .cte()
)
ADJUST_STOCK = (
    update(Product)
    .where(Product.id == NEW_STOCKS.c.id)
    .where(select(func.min(NEW_STOCKS.c.stock)).correlate(None).scalar_subquery() >= 0)
    .values(stock=NEW_STOCKS.c.stock)
    .returning(Product.store_id)
    .execution_options(prepare=True)
)


def is_low_stock(stock: int) -> bool:
    return 0 < stock <= get_settings().low_stock_threshold


def lock_products(product_ids: Iterable[UUID]) -> list[Product]:
    """Lock in id order, so that orders which share products cannot deadlock."""
    return list(db.session.scalars(LOCK_PRODUCTS, {"product_ids": list(product_ids)}))


def reserve_stock(vendor_id: UUID, quantities: Mapping[UUID, int]) -> bool:
    """Decrement every product's stock, or none of them and return False."""
    deltas = {product_id: -quantity for product_id, quantity in quantities.items()}
    return adjust_stock(vendor_id, deltas)


def adjust_stock(vendor_id: UUID, deltas: Mapping[UUID, int]) -> bool:
    """Add each delta to its product's stock, unless any stock would become negative.

    A `Product` that the session has already loaded keeps its previous `stock`.
    """
    parameters = {"product_ids": list(deltas), "deltas": list(deltas.values())}
    store_id = db.session.connection().scalar(ADJUST_STOCK, parameters)
    if store_id is None:
        return False
    STOCK_CHANGED.emit_to_users([vendor_id], {"store_id": store_id})
    return True
