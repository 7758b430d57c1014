from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.core.database import Base, Entity
from tumako.payments.models import TransferStatus, Withdrawal


class EntryKind(StrEnum):
    CREDIT = auto()
    REFUND = auto()
    PAYMENT = auto()
    WITHDRAWAL = auto()


class EntryStatus(StrEnum):
    PENDING = auto()
    AVAILABLE = auto()
    PAID = auto()
    FAILED = auto()


class EntryReason(StrEnum):
    SHOPPING_EARNING = auto()
    DELIVERY_EARNING = auto()
    SALE = auto()
    COMMISSION = auto()
    DECLARED_REIMBURSEMENT = auto()
    LOST_GOODS_COMPENSATION = auto()
    RECEIPT_REIMBURSEMENT = auto()
    UNSPENT_CAP = auto()
    ORDER_REFUND = auto()
    CAP_RAISE_REFUND = auto()
    LATE_PAYMENT = auto()
    DISPUTE_REFUND = auto()
    ORDER_PAYMENT = auto()
    WITHDRAWAL = auto()


KIND_BY_REASON = {
    EntryReason.SHOPPING_EARNING: EntryKind.CREDIT,
    EntryReason.DELIVERY_EARNING: EntryKind.CREDIT,
    EntryReason.SALE: EntryKind.CREDIT,
    EntryReason.COMMISSION: EntryKind.CREDIT,
    EntryReason.DECLARED_REIMBURSEMENT: EntryKind.CREDIT,
    EntryReason.LOST_GOODS_COMPENSATION: EntryKind.CREDIT,
    EntryReason.RECEIPT_REIMBURSEMENT: EntryKind.REFUND,
    EntryReason.UNSPENT_CAP: EntryKind.REFUND,
    EntryReason.ORDER_REFUND: EntryKind.REFUND,
    EntryReason.CAP_RAISE_REFUND: EntryKind.REFUND,
    EntryReason.LATE_PAYMENT: EntryKind.REFUND,
    EntryReason.DISPUTE_REFUND: EntryKind.REFUND,
    EntryReason.ORDER_PAYMENT: EntryKind.PAYMENT,
    EntryReason.WITHDRAWAL: EntryKind.WITHDRAWAL,
}
ENTRY_STATUS_BY_TRANSFER_STATUS = {
    TransferStatus.PENDING: EntryStatus.PENDING,
    TransferStatus.SUCCESS: EntryStatus.PAID,
    TransferStatus.FAILED: EntryStatus.FAILED,
}


class WalletTxn(Entity):
    """One wallet entry. A balance is the sum of entries. An available entry never changes."""

    __tablename__ = "wallet_txns"
    __table_args__ = (
        UniqueConstraint("source_id", "user_id", "reason"),
        CheckConstraint("amount_ngwee >= 0", name="amount_not_negative"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "status", "kind", postgresql_include=["amount_ngwee", "reason"]),
        Index(None, "user_id", "kind", "created_at", "id"),
        Index("ix_wallet_txns_due", "available_at", postgresql_where=text("status = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EntryKind]
    reason: Mapped[EntryReason]
    # Never negative: `kind` gives the direction.
    amount_ngwee: Mapped[int]
    # What dispute refunds have taken from a credit. `amount_ngwee` already excludes it.
    deducted_ngwee: Mapped[int] = mapped_column(default=0, server_default="0")
    status: Mapped[EntryStatus]
    # The order, cap raise, payment, dispute or withdrawal that caused the entry.
    source_id: Mapped[UUID]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    order_reference: Mapped[str | None]
    available_at: Mapped[datetime | None]
    # An open dispute keeps a pending credit from becoming available.
    is_held: Mapped[bool] = mapped_column(default=False)
    # The amount is included in the user's `WalletSubtotal`.
    is_in_subtotal: Mapped[bool] = mapped_column(default=False, server_default="false")
    withdrawal_id: Mapped[UUID | None] = mapped_column(ForeignKey("withdrawals.id"))

    withdrawal: Mapped[Withdrawal | None] = relationship()


class WalletSubtotal(Base):
    """The sum of a user's older available entries, so that a balance need not read them again."""

    __tablename__ = "wallet_subtotals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    amount_ngwee: Mapped[int] = mapped_column(BigInteger)


# The status is a SQL literal, so that a prepared statement can use the partial index.
IS_DUE_FOR_SUBTOTAL = ~WalletTxn.is_in_subtotal & (
    WalletTxn.status == literal_column(f"'{EntryStatus.AVAILABLE}'")
)
Index("ix_wallet_txns_due_for_subtotal", WalletTxn.user_id, postgresql_where=IS_DUE_FOR_SUBTOTAL)
