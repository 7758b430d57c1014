from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.due_rows import process_each_id
from tumako.core.tasks import register_periodic_task
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.wallet.entries import IS_PENDING_CREDIT, WALLET_UPDATED
from tumako.wallet.models import EntryStatus, WalletTxn


def build_release_condition() -> ColumnElement[bool]:
    return IS_PENDING_CREDIT & (WalletTxn.available_at <= get_now()) & ~WalletTxn.is_held


@register_periodic_task(timedelta(minutes=1))
def release_due_credits() -> None:
    user_ids = select(WalletTxn.user_id).where(build_release_condition()).distinct()
    process_each_id(user_ids, release_user_credits)


def release_user_credits(user_id: UUID) -> None:
    statement = select(WalletTxn).where(WalletTxn.user_id == user_id, build_release_condition())
    released_ngwee = 0
    for entry in db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)):
        entry.status = EntryStatus.AVAILABLE
        released_ngwee += entry.amount_ngwee
        WALLET_UPDATED.emit_to_users([user_id], entry)
    if released_ngwee:
        notify_user(user_id, NotificationType.CREDIT_AVAILABLE, amount_ngwee=released_ngwee)
