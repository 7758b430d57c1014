from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.paging import Cursor, Page, fetch_page
from tumako.wallet.entries import AVAILABLE_BALANCE, IS_PENDING_CREDIT, PENDING_BALANCE
from tumako.wallet.models import EntryKind, WalletTxn
from tumako.wallet.withdrawals import WithdrawalLimits, get_withdrawal_limits

# One statement, so that a credit that is being released counts in exactly one of the balances.
SELECT_BALANCES = select(AVAILABLE_BALANCE, PENDING_BALANCE).execution_options(prepare=True)
SELECT_NEXT_CREDIT = (
    select(WalletTxn)
    .where(WalletTxn.user_id == bindparam("user_id"), IS_PENDING_CREDIT, ~WalletTxn.is_held)
    .order_by(WalletTxn.available_at)
    .limit(1)
    .execution_options(prepare=True)
)
SELECT_ENTRIES = (
    select(WalletTxn).options(joinedload(WalletTxn.withdrawal)).execution_options(prepare=True)
)


@dataclass(frozen=True)
class Wallet:
    available_ngwee: int
    pending_ngwee: int
    next_credit: WalletTxn | None
    withdrawal_limits: WithdrawalLimits


def get_wallet(user_id: UUID) -> Wallet:
    parameters = {"user_id": user_id}
    balances = db.session.connection().execute(SELECT_BALANCES, parameters)
    available_ngwee, pending_ngwee = balances.one()
    next_credit = db.session.scalar(SELECT_NEXT_CREDIT, parameters) if pending_ngwee else None
    return Wallet(available_ngwee, pending_ngwee, next_credit, get_withdrawal_limits(user_id))


def get_entry(user_id: UUID, entry_id: UUID) -> WalletTxn:
    entry = db.session.get(WalletTxn, entry_id)
    if entry is None or entry.user_id != user_id:
        raise NotFoundError("transaction", entry_id)
    return entry


def list_entries(
    user_id: UUID, limit: int, cursor: Cursor | None = None, kind: EntryKind | None = None
) -> Page[WalletTxn]:
    statement = SELECT_ENTRIES.where(WalletTxn.user_id == user_id)
    if kind:
        statement = statement.where(WalletTxn.kind == kind)
    return fetch_page(statement, WalletTxn, limit, cursor)


def list_order_entries(user_id: UUID, order_id: UUID) -> list[WalletTxn]:
    statement = select(WalletTxn).filter_by(user_id=user_id, order_id=order_id)
    return list(db.session.scalars(statement.order_by(WalletTxn.created_at)))
