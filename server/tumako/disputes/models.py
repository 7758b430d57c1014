from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import Role, User
from tumako.core.database import Base, Entity
from tumako.core.encryption import EncryptedText
from tumako.orders.models import Order


class DisputeReason(StrEnum):
    MISSING_ITEMS = auto()
    DAMAGED_ITEMS = auto()
    NOT_DELIVERED = auto()
    WRONG_AMOUNT = auto()
    UNREACHABLE_PERSON = auto()
    BEHAVIOUR = auto()
    OTHER = auto()


class DisputeStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    REFUNDED = auto()


class DisputeDeduction(Base):
    """The amount by which a refund reduced one pending credit."""

    __tablename__ = "dispute_deductions"

    dispute_id: Mapped[UUID] = mapped_column(ForeignKey("disputes.id"), primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("wallet_txns.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_ngwee: Mapped[int]

    user: Mapped[User] = relationship()


class Dispute(Entity):
    __tablename__ = "disputes"
    __table_args__ = (
        Index(
            "uq_disputes_open",
            "order_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reporter_role: Mapped[Role]
    reason: Mapped[DisputeReason]
    # Null once a party's data has been erased.
    description: Mapped[str | None] = mapped_column(EncryptedText)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[DisputeStatus] = mapped_column(default=DisputeStatus.OPEN)
    refund_ngwee: Mapped[int] = mapped_column(default=0)
    # The part of `refund_ngwee` that `deductions` did not cover.
    platform_expense_ngwee: Mapped[int] = mapped_column(default=0)
    resolution_note: Mapped[str | None]
    resolved_at: Mapped[datetime | None]

    order: Mapped[Order] = relationship()
    reporter: Mapped[User] = relationship()
    deductions: Mapped[list[DisputeDeduction]] = relationship()


IS_OPEN_DISPUTE = Dispute.status == DisputeStatus.OPEN
