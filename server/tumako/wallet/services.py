from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tumako.core.database import db
from tumako.core.paging import Cursor, Page, fetch_page
from tumako.wallet.entries import IS_PENDING_CREDIT, get_available_balance, get_pending_balance
from tumako.wallet.models import EntryKind, WalletTxn


@dataclass(frozen=True)
class Wallet:
    available_ngwee: int
    pending_ngwee: int
    next_credit: WalletTxn | None


def get_wallet(user_id: UUID) -> Wallet:
    next_credit = db.session.scalar(
        select(WalletTxn)
        .where(WalletTxn.user_id == user_id, IS_PENDING_CREDIT, ~WalletTxn.is_held)
        .order_by(WalletTxn.available_at)
        .limit(1)
    )
    return Wallet(get_available_balance(user_id), get_pending_balance(user_id), next_credit)


def list_entries(
    user_id: UUID, limit: int, cursor: Cursor | None = None, kind: EntryKind | None = None
) -> Page[WalletTxn]:
    statement = select(WalletTxn).filter_by(user_id=user_id)
    if kind:
        statement = statement.filter_by(kind=kind)
    return fetch_page(statement, WalletTxn, limit, cursor)


def list_order_entries(user_id: UUID, order_id: UUID) -> list[WalletTxn]:
    statement = select(WalletTxn).filter_by(user_id=user_id, order_id=order_id)
    return list(db.session.scalars(statement.order_by(WalletTxn.created_at)))
