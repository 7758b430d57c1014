"""A vendor's changes to their own products."""

from uuid import UUID

from sqlalchemy import Select, select

from tumako.catalogue.models import Product, Store
from tumako.catalogue.photos import attach_photos, release_photos, replace_photos
from tumako.catalogue.stores import get_own_store
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.queries import insert_row, lock_row
from tumako.core.schemas import Payload

MAX_STOCK = 99_999


def select_own_products(vendor_id: UUID) -> Select[Product]:
    store_id = select(Store.id).filter_by(vendor_id=vendor_id).scalar_subquery()
    return select(Product).where(Product.store_id == store_id, Product.deleted_at.is_(None))


def get_own_product(vendor_id: UUID, product_id: UUID) -> Product:
    product = db.session.scalar(select_own_products(vendor_id).where(Product.id == product_id))
    if product is None:
        raise NotFoundError("product", product_id)
    return product


def lock_product(product_id: UUID) -> Product:
    """Also returns a deleted product."""
    product = lock_row(Product, product_id)
    if product is None:
        raise NotFoundError("product", product_id)
    return product


def lock_own_product(vendor_id: UUID, product_id: UUID) -> Product:
    product = lock_product(product_id)
    if product.store.vendor_id != vendor_id:
        raise NotFoundError("product", product_id)
    return product


def create_product(vendor_id: UUID, column_values: Payload) -> Product:
    store = get_own_store(vendor_id)
    attach_photos(vendor_id, column_values["photo_ids"])
    return insert_row(Product(store_id=store.id, **column_values))


def update_product(
    vendor_id: UUID, product_id: UUID, column_values: Payload, stock_delta: int = 0
) -> Product:
    """Stock changes only by `stock_delta`, so a sale since the vendor read it is not undone."""
    product = lock_own_product(vendor_id, product_id)
    if product.deleted_at:
        raise NotFoundError("product", product_id)
    for column_name, value in column_values.items():
        if column_name == "photo_ids":
            replace_photos(product, value)
        else:
            setattr(product, column_name, value)
    product.stock = min(max(product.stock + stock_delta, 0), MAX_STOCK)
    return product


def delete_product(vendor_id: UUID, product_id: UUID) -> None:
    """Keep the row, which past orders reference. Repeating the call changes nothing."""
    product = lock_own_product(vendor_id, product_id)
    product.deleted_at = product.deleted_at or get_now()
    release_photos(product, product.photo_ids)
