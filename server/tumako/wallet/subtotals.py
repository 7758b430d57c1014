"""Keeps the cost of reading a balance independent of the wallet's age."""

from datetime import timedelta

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from tumako.core.database import db
from tumako.core.tasks import register_periodic_task
from tumako.wallet.models import IS_DUE_FOR_SUBTOTAL, WalletSubtotal, WalletTxn


@register_periodic_task(timedelta(minutes=1))
def update_wallet_subtotals() -> None:
    """One statement marks the entries and adds them, so every snapshot counts each exactly once."""
    entries = (
        update(WalletTxn)
        .where(IS_DUE_FOR_SUBTOTAL)
        .values(is_in_subtotal=True)
        .returning(WalletTxn.user_id, WalletTxn.amount_ngwee)
        .cte()
    )
    sums = select(entries.c.user_id, func.sum(entries.c.amount_ngwee)).group_by(entries.c.user_id)
    statement = insert(WalletSubtotal).from_select(["user_id", "amount_ngwee"], sums)
    new_amount = WalletSubtotal.amount_ngwee + statement.excluded.amount_ngwee
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[WalletSubtotal.user_id], set_={"amount_ngwee": new_amount}
        )
    )
