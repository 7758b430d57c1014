"""The totals on the overview page."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from tumako.admin.queues import count_rows
from tumako.core.database import db
from tumako.core.local_time import get_day_start, get_local_date
from tumako.disputes.models import Dispute
from tumako.orders.enums import ACTIVE_STATUSES, FailureResolution, OrderStatus
from tumako.orders.ledger import PLATFORM_REVENUE
from tumako.orders.models import Order
from tumako.payments.models import Payment, Transfer, TransferStatus, Withdrawal
from tumako.wallet.entries import AVAILABLE_AMOUNT, IS_PENDING_CREDIT
from tumako.wallet.models import EntryKind, WalletTxn


def sum_amounts(amount: SQLColumnExpression[Any], *conditions: ColumnElement[bool]) -> int:
    return int(db.session.scalar(select(func.sum(amount)).where(*conditions)) or 0)


def calculate_figures() -> dict[str, int]:
    """Return the totals of the current Lusaka day, and what the wallets hold now."""
    day_start = get_day_start(get_local_date())
    is_closed_today = Order.closed_at >= day_start
    is_resolved_today = Dispute.resolved_at >= day_start
    has_lost_goods = Order.failure_resolution == FailureResolution.REFUND_AND_REIMBURSE

    def sum_transfers(model: type[Transfer]) -> int:
        is_paid = model.status == TransferStatus.SUCCESS
        return sum_amounts(model.amount_ngwee, is_paid, model.completed_at >= day_start)

    def sum_entries(kind: EntryKind) -> int:
        is_from_today = WalletTxn.created_at >= day_start
        return sum_amounts(WalletTxn.amount_ngwee, WalletTxn.kind == kind, is_from_today)

    return {
        "collected_ngwee": sum_transfers(Payment),
        "paid_out_ngwee": sum_transfers(Withdrawal),
        "credited_ngwee": sum_entries(EntryKind.CREDIT),
        "refunded_ngwee": sum_entries(EntryKind.REFUND),
        "revenue_ngwee": sum_amounts(PLATFORM_REVENUE, is_closed_today),
        "expense_ngwee": (
            sum_amounts(Order.subtotal_ngwee, is_closed_today, has_lost_goods)
            + sum_amounts(Dispute.platform_expense_ngwee, is_resolved_today)
        ),
        "dispute_refund_ngwee": sum_amounts(Dispute.refund_ngwee, is_resolved_today),
        "available_ngwee": sum_amounts(AVAILABLE_AMOUNT),
        "pending_ngwee": sum_amounts(WalletTxn.amount_ngwee, IS_PENDING_CREDIT),
        "delivered_count": count_rows(is_closed_today, Order.status == OrderStatus.DELIVERED),
        "active_count": count_rows(Order.status.in_(ACTIVE_STATUSES)),
    }
