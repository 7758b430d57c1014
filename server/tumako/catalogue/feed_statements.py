"""The newest products of several stores, or of one."""

from datetime import datetime

from sqlalchemy import (
    CTE,
    ColumnElement,
    Executable,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.sql.selectable import LateralFromClause

from tumako.catalogue.models import Product, Store
from tumako.catalogue.statements import (
    CURSOR_ID,
    IS_REQUESTED_STORE,
    IS_STORE_IN_RANGE,
    PRODUCT_COLUMNS,
    PRODUCT_STORE_COLUMNS,
    ROW_LIMIT,
    select_candidate_stores,
    select_nearest_stores,
)


def select_newest_products(
    stores: CTE, row_limit: ColumnElement[int] | int, *conditions: ColumnElement[bool]
) -> LateralFromClause:
    """Read up to `row_limit` rows after the cursor from each store's index."""
    cursor = tuple_(bindparam("cursor_key", type_=Product.created_at.type), CURSOR_ID)
    return (
        select(*PRODUCT_COLUMNS, Product.created_at.label("sort_key"))
        .where(Product.store_id == stores.c.store_id, Product.is_listed, *conditions)
        .where(CURSOR_ID.is_(None) | (tuple_(Product.created_at, Product.id) < cursor))
        .order_by(Product.created_at.desc(), Product.id.desc())
        .limit(row_limit)
        .lateral()
    )


def build_feed_cutoff(stores: CTE) -> ColumnElement[datetime]:
    """If one product from each store fills the page, no older product can be on it."""
    newest = select_newest_products(stores, 1)
    times = select(newest.c.sort_key).join_from(stores, newest, true()).correlate(None)
    cutoff = times.order_by(newest.c.sort_key.desc()).offset(ROW_LIMIT - 1).limit(1)
    return func.coalesce(cutoff.scalar_subquery(), literal_column("'-infinity'"))


def build_feed_statement(stores: CTE) -> Executable:
    is_recent = Product.created_at >= build_feed_cutoff(stores)
    products = select_newest_products(stores, ROW_LIMIT, is_recent)
    return (
        select(products, stores)
        .join_from(stores, products, true())
        .order_by(products.c.sort_key.desc(), products.c.id.desc())
        .limit(ROW_LIMIT)
        .execution_options(prepare=True)
    )


# A vendor's own store is in their feed whenever it delivers to their pin.
IS_OWN_STORE = Store.vendor_id == bindparam("viewer_id")
FEED_STORES = union_all(
    select_candidate_stores(IS_OWN_STORE, IS_STORE_IN_RANGE), select_nearest_stores(~IS_OWN_STORE)
)
NEARBY_PRODUCTS = build_feed_statement(FEED_STORES.cte())
STORE_PRODUCTS = build_feed_statement(
    select(*PRODUCT_STORE_COLUMNS).where(IS_REQUESTED_STORE).cte()
)
