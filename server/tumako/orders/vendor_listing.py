"""A vendor's paid orders, by stage."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, func, select

from tumako.core.database import db
from tumako.core.paging import Cursor, Page
from tumako.orders.enums import OrderStatus
from tumako.orders.listing import fetch_order_page
from tumako.orders.models import Order
from tumako.orders.visibility import OrderView


class OrderStage(StrEnum):
    NEW = auto()
    PREPARING = auto()
    READY = auto()
    DONE = auto()


OPEN_STAGE_STATUSES = {
    OrderStage.NEW: [OrderStatus.PLACED],
    OrderStage.PREPARING: [OrderStatus.ACCEPTED, OrderStatus.PREPARING],
    OrderStage.READY: [OrderStatus.READY, OrderStatus.PICKED_UP],
}
# Implied by the statuses above. It lets the index on (vendor_id, closed_at) skip the history.
IS_OPEN = Order.closed_at.is_(None)


def build_stage_filter(stage: OrderStage) -> ColumnElement[bool]:
    if stage == OrderStage.DONE:
        return Order.closed_at.is_not(None) & Order.paid_at.is_not(None)
    return IS_OPEN & Order.status.in_(OPEN_STAGE_STATUSES[stage])


def list_vendor_orders(
    vendor_id: UUID, stage: OrderStage, limit: int, cursor: Cursor | None = None
) -> Page[OrderView]:
    conditions = [Order.vendor_id == vendor_id, build_stage_filter(stage)]
    return fetch_order_page(vendor_id, conditions, limit, cursor)


def count_open_orders(vendor_id: UUID) -> RowMapping:
    count_columns = (
        func.count().filter(Order.status.in_(statuses)).label(stage)
        for stage, statuses in OPEN_STAGE_STATUSES.items()
    )
    statement = select(*count_columns).where(Order.vendor_id == vendor_id, IS_OPEN)
    return db.session.execute(statement).mappings().one()
