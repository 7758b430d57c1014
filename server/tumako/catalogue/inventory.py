"""The vendor's own product list, which includes hidden products."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, func, true

from tumako.catalogue.models import Product
from tumako.catalogue.products import select_own_products
from tumako.catalogue.search_text import fold_text
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.paging import Cursor, fetch_page
from tumako.core.schemas import Payload


class InventoryFilter(StrEnum):
    ALL = auto()
    LOW_STOCK = auto()
    SOLD_OUT = auto()
    HIDDEN = auto()


def build_filter_conditions() -> dict[InventoryFilter, ColumnElement[bool]]:
    return {
        InventoryFilter.ALL: true(),
        InventoryFilter.LOW_STOCK: Product.stock.between(1, get_settings().low_stock_threshold),
        InventoryFilter.SOLD_OUT: Product.stock == 0,
        InventoryFilter.HIDDEN: ~Product.is_listed,
    }


def list_inventory(
    vendor_id: UUID,
    inventory_filter: InventoryFilter,
    query: str,
    limit: int,
    cursor: Cursor | None = None,
) -> Payload:
    """Return a page of the products whose name contains every word of `query`, with counts."""
    conditions = build_filter_conditions()
    matches = select_own_products(vendor_id).where(
        # strpos keeps the planner on the store's index; LIKE would search every store's trigrams.
        *(func.strpos(Product.search_name, word) > 0 for word in fold_text(query).split())
    )
    count_columns = (func.count().filter(each).label(name) for name, each in conditions.items())
    page = fetch_page(matches.where(conditions[inventory_filter]), Product, limit, cursor)
    return {
        "items": page.items,
        "next_cursor": page.next_cursor,
        "counts": db.session.execute(matches.with_only_columns(*count_columns)).mappings().one(),
        "low_stock_threshold": get_settings().low_stock_threshold,
    }
