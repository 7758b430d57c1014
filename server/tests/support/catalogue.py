"""Arranges stores and products. Keyword arguments are column values."""

from uuid import UUID, uuid4

from sqlalchemy import select

from tests.support.orders import build_position
from tumako.catalogue import products, stores
from tumako.catalogue.hours import WEEKDAYS
from tumako.catalogue.models import Product, StoreCategory
from tumako.core.database import commit_transaction, db
from tumako.core.queries import insert_row

# 600 m from PIN: the delivery fee is K24, of which the delivery agent earns K19.20.
STORE = {"name": "Kabwata Fresh", "category": StoreCategory.FRESH_PRODUCE, **build_position(600)}
PRODUCT = {"name": "Tomatoes, 1 kg", "price_ngwee": 5_000, "stock": 3}


def build_hours(opening_time, closing_time, weekdays=WEEKDAYS):
    day_hours = {"opening_time": opening_time, "closing_time": closing_time}
    return {weekday: day_hours if weekday in weekdays else None for weekday in WEEKDAYS}


def create_store(vendor, **column_values):
    store = stores.create_store(vendor.user_id, STORE | column_values)
    commit_transaction()
    return str(store.id)


def update_store(vendor, **column_values):
    stores.update_store(vendor.user_id, column_values)
    commit_transaction()


def create_product(vendor, **column_values):
    """The default photo id names no upload, which keeps large catalogues fast to arrange."""
    defaults = PRODUCT | {"photo_ids": [uuid4()]}
    store_id = stores.get_own_store(vendor.user_id).id
    product = insert_row(Product(store_id=store_id, **defaults | column_values))
    commit_transaction()
    return str(product.id)


def update_product(vendor, product_id, stock_delta=0, **column_values):
    products.update_product(vendor.user_id, UUID(product_id), column_values, stock_delta)
    commit_transaction()


def delete_product(vendor, product_id):
    products.delete_product(vendor.user_id, UUID(product_id))
    commit_transaction()


def get_stock(product_id):
    return db.session.scalar(select(Product.stock).filter_by(id=UUID(product_id)))
