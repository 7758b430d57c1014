"""A promoter's results: counts and amounts, and nothing about the buyers.

Pending and available commission is read from the wallet, so that it reflects dispute refunds.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select, true
from sqlalchemy.orm import joinedload

from tumako.catalogue.models import Product
from tumako.core.database import db
from tumako.core.paging import Cursor, Page, fetch_page
from tumako.core.periods import calculate_trend
from tumako.core.schemas import Payload
from tumako.orders.enums import ACTIVE_STATUSES
from tumako.orders.models import IS_SETTLED_AS_DELIVERED, Order
from tumako.referrals.availability import get_availability
from tumako.referrals.models import ReferralLink
from tumako.wallet.models import EntryReason, EntryStatus, WalletTxn

IS_AWAITING_DELIVERY = Order.status.in_(ACTIVE_STATUSES)


def sum_matching(
    column: SQLColumnExpression[int], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(column).filter(condition), 0)


def sum_entries(status: EntryStatus) -> ColumnElement[int]:
    return sum_matching(WalletTxn.amount_ngwee, WalletTxn.status == status)


ORDER_COLUMNS = (
    func.count().label("order_count"),
    sum_matching(Order.commission_ngwee, IS_AWAITING_DELIVERY).label("awaiting_delivery_ngwee"),
)
ENTRY_COLUMNS = (
    sum_entries(EntryStatus.PENDING).label("pending_ngwee"),
    sum_entries(EntryStatus.AVAILABLE).label("available_ngwee"),
)
ZERO_ORDER_TOTALS = {column.name: 0 for column in (*ORDER_COLUMNS, *ENTRY_COLUMNS)}


def build_commission_filter(promoter_id: UUID) -> ColumnElement[bool]:
    return (WalletTxn.user_id == promoter_id) & (WalletTxn.reason == EntryReason.COMMISSION)


def select_order_totals(promoter_id: UUID) -> Select[int, int]:
    is_counted = IS_AWAITING_DELIVERY | IS_SETTLED_AS_DELIVERED
    return select(*ORDER_COLUMNS).where(Order.promoter_id == promoter_id, is_counted)


def calculate_totals(promoter_id: UUID) -> Payload:
    """Orders and entries are summed apart, because each sum can then read an index alone."""
    orders = select_order_totals(promoter_id).subquery()
    entries = select(*ENTRY_COLUMNS).where(build_commission_filter(promoter_id)).subquery()
    statement = select(orders, entries).join_from(orders, entries, true())
    return db.session.execute(statement).one()._asdict()


def build_results(click_count: int, order_totals: Payload) -> Payload:
    # Repeat orders and typed codes bring orders without clicks, so the ratio can exceed 1.
    ratio = min(1, order_totals["order_count"] / click_count) if click_count else None
    conversion_pct = ratio and round(100 * ratio, 1)
    return order_totals | {"click_count": click_count, "conversion_pct": conversion_pct}


def build_promoter_stats(promoter_id: UUID, day_count: int) -> Payload:
    click_total = select(func.sum(ReferralLink.click_count)).filter_by(promoter_id=promoter_id)
    return {
        "totals": build_results(db.session.scalar(click_total) or 0, calculate_totals(promoter_id)),
        "earnings": calculate_trend(
            day_count,
            WalletTxn.created_at,
            WalletTxn.amount_ngwee,
            build_commission_filter(promoter_id),
        ),
    }


def list_link_stats(promoter_id: UUID, limit: int, cursor: Cursor | None = None) -> Page[Payload]:
    links = (
        select(ReferralLink)
        .filter_by(promoter_id=promoter_id)
        .options(joinedload(ReferralLink.product).joinedload(Product.store))
    )
    page = fetch_page(links, ReferralLink, limit, cursor)
    is_order_commission = (WalletTxn.source_id == Order.id) & build_commission_filter(promoter_id)
    rows = db.session.execute(
        select_order_totals(promoter_id)
        .add_columns(*ENTRY_COLUMNS, Order.referral_code)
        .outerjoin_from(Order, WalletTxn, is_order_commission)
        .where(Order.referral_code.in_([link.code for link in page.items]))
        .group_by(Order.referral_code)
    )
    totals_by_code = {row.referral_code: row._asdict() for row in rows}
    items = [
        build_link_stats(link, totals_by_code.get(link.code, ZERO_ORDER_TOTALS))
        for link in page.items
    ]
    return Page(items, page.next_cursor)


def build_link_stats(link: ReferralLink, order_totals: Payload) -> Payload:
    return {
        "code": link.code,
        "url": link.url,
        "product": link.product,
        "store_name": link.product.store.name,
        "availability": get_availability(link.product),
        "results": build_results(link.click_count, order_totals),
    }
