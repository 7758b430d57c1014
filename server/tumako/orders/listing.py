from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select
from sqlalchemy.orm import joinedload

from tumako.accounts.models import User
from tumako.catalogue.models import Store
from tumako.core.database import db
from tumako.core.paging import Cursor, Page, fetch_page
from tumako.core.schemas import Payload
from tumako.media.models import get_media_url
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order, OrderItem
from tumako.orders.visibility import PREVIEW_ITEM_COUNT, OrderView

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
    )
    .execution_options(prepare=True)
)
SELECT_PREVIEW_ITEMS = (
    select(OrderItem.order_id, OrderItem.name, OrderItem.quantity, OrderItem.product_photo_id)
    .where(OrderItem.order_id == any_(bindparam("order_ids", type_=ARRAY(Uuid))))
    .where(OrderItem.position < PREVIEW_ITEM_COUNT)
    .order_by(OrderItem.position)
    .execution_options(prepare=True)
)


class ListedOrderView(OrderView):
    """An order in a list, for which only the previewed items are loaded."""

    def __init__(self, order: Order, reader_id: UUID, first_items: list[Payload]) -> None:
        super().__init__(order, reader_id)
        self.first_items = first_items

    @property
    def preview_items(self) -> list[Payload]:
        return self.first_items if self.can_see_items else []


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
    items_by_order_id = fetch_preview_items([order.id for order in page.items])
    return Page(
        [ListedOrderView(order, reader_id, items_by_order_id[order.id]) for order in page.items],
        page.next_cursor,
    )


def fetch_preview_items(order_ids: list[UUID]) -> defaultdict[UUID, list[Payload]]:
    items_by_order_id = defaultdict(list)
    rows = db.session.connection().execute(SELECT_PREVIEW_ITEMS, {"order_ids": order_ids})
    for order_id, name, quantity, photo_id in rows.all():
        photo_url = photo_id and get_media_url(photo_id)
        item = {"name": name, "quantity": quantity, "photo_url": photo_url}
        items_by_order_id[order_id].append(item)
    return items_by_order_id
