"""What the home screen of a shopper or courier shows, apart from presence and offers."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from tumako.accounts.models import Role
from tumako.core.database import db
from tumako.core.local_time import get_day_start, get_local_date
from tumako.orders.jobs import find_active_job
from tumako.orders.listing import PARTY_COLUMNS
from tumako.orders.models import Order
from tumako.orders.positions import list_tracked_orders
from tumako.orders.visibility import OrderView
from tumako.verification.approvals import is_approved
from tumako.wallet.models import EntryReason, WalletTxn

EARNING_REASONS = {
    Role.SHOPPER: EntryReason.SHOPPING_EARNING,
    Role.COURIER: EntryReason.DELIVERY_EARNING,
}


@dataclass(frozen=True)
class DailyTotals:
    earned_ngwee: int
    job_count: int


@dataclass(frozen=True)
class ActiveJob:
    role: Role
    order: OrderView


@dataclass(frozen=True)
class WorkSummary:
    shopper: DailyTotals | None
    courier: DailyTotals | None
    active_job: ActiveJob | None
    has_tracked_order: bool


def get_work_summary(user_id: UUID) -> WorkSummary:
    return WorkSummary(
        shopper=calculate_daily_totals(user_id, Role.SHOPPER),
        courier=calculate_daily_totals(user_id, Role.COURIER),
        active_job=describe_active_job(user_id),
        has_tracked_order=bool(list_tracked_orders(user_id)),
    )


def calculate_daily_totals(user_id: UUID, role: Role) -> DailyTotals | None:
    """Total the fees credited today in Lusaka, or return None unless `role` is approved."""
    if not is_approved(user_id, role):
        return None
    statement = (
        select(func.coalesce(func.sum(WalletTxn.amount_ngwee), 0), func.count())
        .join(Order, Order.id == WalletTxn.order_id)
        .where(
            WalletTxn.user_id == user_id,
            WalletTxn.reason == EARNING_REASONS[role],
            WalletTxn.created_at >= get_day_start(get_local_date()),
            # A vendor's own delivery has the same reason as a courier's.
            PARTY_COLUMNS[role] == user_id,
        )
    )
    return DailyTotals(*db.session.execute(statement).one())


def describe_active_job(user_id: UUID) -> ActiveJob | None:
    order = find_active_job(user_id)
    if order is None:
        return None
    role = Role.COURIER if order.courier_id == user_id else Role.SHOPPER
    return ActiveJob(role, OrderView(order, user_id))
