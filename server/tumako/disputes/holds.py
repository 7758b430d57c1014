"""Keeps an order's pending credits from becoming available while it has an open dispute."""

from sqlalchemy import select

from tumako.core.database import db
from tumako.core.queries import has_row
from tumako.disputes.models import IS_OPEN_DISPUTE, Dispute
from tumako.orders.models import Order
from tumako.wallet.entries import IS_PENDING_CREDIT, WALLET_UPDATED
from tumako.wallet.models import WalletTxn


def lock_pending_credits(order: Order) -> list[WalletTxn]:
    statement = (
        select(WalletTxn)
        .where(WalletTxn.order_id == order.id, IS_PENDING_CREDIT)
        .order_by(WalletTxn.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def update_hold(locked_order: Order) -> None:
    """Settlement reads `is_disputed`, so credits that are created later are held too."""
    locked_order.is_disputed = has_row(Dispute.order_id == locked_order.id, IS_OPEN_DISPUTE)
    for credit in lock_pending_credits(locked_order):
        credit.is_held = locked_order.is_disputed
        WALLET_UPDATED.emit_to_users([credit.user_id], credit)
