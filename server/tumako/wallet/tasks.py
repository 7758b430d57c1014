from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.tasks import register_periodic_task
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.wallet.entries import IS_PENDING_CREDIT, WALLET_UPDATED
from tumako.wallet.models import EntryStatus, WalletTxn


@register_periodic_task(timedelta(minutes=1))
def release_due_credits() -> None:
    statement = select(WalletTxn).where(
        IS_PENDING_CREDIT, WalletTxn.available_at <= get_now(), ~WalletTxn.is_held
    )
    released_ngwee: Counter[UUID] = Counter()
    for entry in db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)):
        entry.status = EntryStatus.AVAILABLE
        released_ngwee[entry.user_id] += entry.amount_ngwee
        WALLET_UPDATED.emit_to_users([entry.user_id], entry)
    for user_id, amount_ngwee in released_ngwee.items():
        if amount_ngwee:
            notify_user(user_id, NotificationType.CREDIT_AVAILABLE, amount_ngwee=amount_ngwee)
