"""A vendor's sales. An order counts on the day it is delivered, at its products' prices."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, case, func, select

from tumako.catalogue.models import Product
from tumako.catalogue.stores import get_own_store
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.periods import calculate_trend, get_recent_period
from tumako.core.queries import has_row
from tumako.core.schemas import Payload
from tumako.orders.models import IS_SETTLED_AS_DELIVERED, Order, OrderItem

TOP_PRODUCT_COUNT = 5


def build_sales_report(vendor_id: UUID, day_count: int) -> Payload:
    is_own_sale = (Order.vendor_id == vendor_id) & IS_SETTLED_AS_DELIVERED
    is_in_period = get_recent_period(day_count).build_filter(Order.closed_at)
    store = get_own_store(vendor_id)
    return {
        "has_sales": has_row(is_own_sale),
        "revenue": calculate_trend(day_count, Order.closed_at, Order.subtotal_ngwee, is_own_sale),
        "top_products": list_top_products(is_own_sale & is_in_period),
        "rating_avg": store.rating_avg,
        "rating_count": store.rating_count,
    }


def list_top_products(order_filter: ColumnElement[bool]) -> Sequence[RowMapping]:
    revenue_ngwee = func.sum(OrderItem.price_ngwee * OrderItem.quantity).label("revenue_ngwee")
    sold_count = func.sum(OrderItem.quantity).label("sold_count")
    totals = (
        select(OrderItem.product_id, revenue_ngwee, sold_count)
        .join(Order)
        .where(order_filter)
        .group_by(OrderItem.product_id)
        .order_by(revenue_ngwee.desc(), OrderItem.product_id)
        .limit(TOP_PRODUCT_COUNT)
        .subquery()
    )
    is_low_on_stock = Product.is_listed & (Product.stock <= get_settings().low_stock_threshold)
    statement = (
        select(
            Product,
            totals.c.revenue_ngwee,
            totals.c.sold_count,
            Product.deleted_at.is_not(None).label("is_deleted"),
            case((is_low_on_stock, Product.stock)).label("low_stock_count"),
        )
        .join(totals, totals.c.product_id == Product.id)
        .order_by(totals.c.revenue_ngwee.desc(), Product.id)
    )
    return db.session.execute(statement).mappings().all()
