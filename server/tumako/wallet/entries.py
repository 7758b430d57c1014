"""Writes wallet entries and sums them into balances."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, select

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.events import SocketEvent
from tumako.core.queries import insert_row
from tumako.wallet.models import (
    IS_DUE_FOR_SUBTOTAL,
    KIND_BY_REASON,
    EntryKind,
    EntryReason,
    EntryStatus,
    WalletSubtotal,
    WalletTxn,
)
from tumako.wallet.schemas import WalletTxnSchema

WALLET_UPDATED = SocketEvent("wallet:updated", WalletTxnSchema)

INITIAL_STATUS_BY_KIND = {
    EntryKind.CREDIT: EntryStatus.PENDING,
    EntryKind.REFUND: EntryStatus.AVAILABLE,
    EntryKind.PAYMENT: EntryStatus.PAID,
    EntryKind.WITHDRAWAL: EntryStatus.PENDING,
}

# What an entry adds to the available balance. A pending withdrawal is already deducted.
AVAILABLE_AMOUNT = case(
    (WalletTxn.status == EntryStatus.AVAILABLE, WalletTxn.amount_ngwee),
    (WalletTxn.status == EntryStatus.FAILED, 0),
    (WalletTxn.kind == EntryKind.CREDIT, 0),
    else_=-WalletTxn.amount_ngwee,
)
IS_PENDING_CREDIT = (WalletTxn.kind == EntryKind.CREDIT) & (WalletTxn.status == EntryStatus.PENDING)


def sum_user_entries(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    """Sum the matching entries of the user in the bound parameter `user_id`."""
    total = func.coalesce(func.sum(WalletTxn.amount_ngwee), 0)
    is_own = WalletTxn.user_id == bindparam("user_id")
    return select(total).where(is_own, *conditions).correlate(None).scalar_subquery()


SUBTOTAL = select(WalletSubtotal.amount_ngwee).filter_by(user_id=bindparam("user_id"))
# The sum of AVAILABLE_AMOUNT, written as index ranges so that no condition is evaluated per row.
AVAILABLE_BALANCE: ColumnElement[int] = (
    func.coalesce(SUBTOTAL.scalar_subquery(), 0)
    + sum_user_entries(IS_DUE_FOR_SUBTOTAL)
    - sum_user_entries(WalletTxn.status == EntryStatus.PAID)
    - sum_user_entries(WalletTxn.status == EntryStatus.PENDING, WalletTxn.kind != EntryKind.CREDIT)
)
PENDING_BALANCE = sum_user_entries(IS_PENDING_CREDIT)


@dataclass(frozen=True)
class EntrySource:
    id: UUID
    order_id: UUID | None = None
    order_reference: str | None = None
    is_disputed: bool = False


def add_entry(
    user_id: UUID, reason: EntryReason, amount_ngwee: int, source: EntrySource
) -> WalletTxn:
    """Write an entry. Before a debit, lock the user and check `get_available_balance`."""
    kind = KIND_BY_REASON[reason]
    entry = WalletTxn(
        user_id=user_id,
        kind=kind,
        reason=reason,
        amount_ngwee=amount_ngwee,
        status=INITIAL_STATUS_BY_KIND[kind],
        source_id=source.id,
        order_id=source.order_id,
        order_reference=source.order_reference,
        withdrawal_id=source.id if kind == EntryKind.WITHDRAWAL else None,
    )
    if kind == EntryKind.CREDIT:
        entry.available_at = get_now() + get_settings().credit_hold_duration
        entry.is_held = source.is_disputed
    insert_row(entry)
    WALLET_UPDATED.emit_to_users([user_id], entry)
    return entry


def get_available_balance(user_id: UUID) -> int:
    return db.session.execute(select(AVAILABLE_BALANCE), {"user_id": user_id}).scalar_one()
