from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select

from tumako.catalogue.models import Product
from tumako.core.database import db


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
    return True


def restore_stock(quantities: Mapping[UUID, int]) -> None:
    for product in lock_products(quantities):
        product.stock += quantities[product.id]
