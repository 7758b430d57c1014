from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, selectinload

from tumako.accounts.models import User
from tumako.catalogue.models import Store
from tumako.core.paging import Cursor, Page, fetch_page
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order, OrderItem
from tumako.orders.visibility import OrderView

PARTY_COLUMNS = {
    "customer": Order.customer_id,
    "shopper": Order.shopper_id,
    "courier": Order.courier_id,
}
SELECT_ORDER_SUMMARIES = (
    select(Order)
    .options(
        joinedload(Order.store).load_only(Store.name, Store.logo_id, Store.lat, Store.lng),
        joinedload(Order.customer, innerjoin=True).load_only(User.name),
        selectinload(Order.items).load_only(
            OrderItem.name, OrderItem.quantity, OrderItem.product_photo_id
        ),
    )
    .execution_options(prepare=True)
)


def list_orders(
    user_id: UUID, role: str, limit: int, cursor: Cursor | None = None, is_open: bool | None = None
) -> Page[OrderView]:
    conditions = [PARTY_COLUMNS[role] == user_id]
    if role == "customer":
        # A cancelled draft on which nothing was paid is not part of the order history.
        conditions.append((Order.status != OrderStatus.CANCELLED) | (Order.paid_ngwee > 0))
    if is_open is not None:
        conditions.append(Order.closed_at.is_(None) if is_open else Order.closed_at.is_not(None))
    return fetch_order_page(user_id, conditions, limit, cursor)


def fetch_order_page(
    reader_id: UUID, conditions: list[ColumnElement[bool]], limit: int, cursor: Cursor | None
) -> Page[OrderView]:
    page = fetch_page(SELECT_ORDER_SUMMARIES.where(*conditions), Order, limit, cursor)
    return Page([OrderView(order, reader_id) for order in page.items], page.next_cursor)
