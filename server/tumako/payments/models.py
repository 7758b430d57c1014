from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.context import get_now
from tumako.core.database import Entity
from tumako.gateways.interfaces import FailureReason, ProviderName, TransferRequest


class TransferStatus(StrEnum):
    PENDING = auto()
    SUCCESS = auto()
    FAILED = auto()


class Transfer(Entity):
    """Money that moves through a provider. `id` is the reference that the provider is given."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider: Mapped[ProviderName]
    msisdn: Mapped[str]
    amount_ngwee: Mapped[int]
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.PENDING)
    external_ref: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
    completed_at: Mapped[datetime | None]

    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once polling has ended.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_now, index=True)
    # Set while a worker is calling the provider.
    lease_expires_at: Mapped[datetime | None]

    # The provider's last final answer. It can contradict a `status` that was recorded earlier.
    provider_status: Mapped[TransferStatus | None]
    contradicted_at: Mapped[datetime | None]
    # Set when an admin, rather than the provider, decided `status`.
    settlement_note: Mapped[str | None]

    def to_request(self) -> TransferRequest:
        return TransferRequest(self.id, self.msisdn, self.amount_ngwee)


class Payment(Transfer):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_ngwee > 0", name="amount_positive"),
        Index(
            "uq_payments_pending",
            "order_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    # Orders the attempts to pay, which can share a timestamp.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # Set when the payment is for a cap raise rather than for the order itself.
    cap_raise_id: Mapped[UUID | None] = mapped_column(ForeignKey("cap_raises.id"))


class Withdrawal(Transfer):
    __tablename__ = "withdrawals"
    __table_args__ = (
        CheckConstraint("amount_ngwee > 0", name="amount_positive"),
        Index("ix_withdrawals_pending", "created_at", postgresql_where=text("status = 'pending'")),
    )
