from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tumako.accounts.models import Role
from tumako.core.context import get_now
from tumako.core.database import Base, Entity


class NotificationType(StrEnum):
    PAYMENT_SUCCEEDED = auto()
    PAYMENT_FAILED = auto()
    LATE_PAYMENT_REFUNDED = auto()
    ORDER_RECEIVED = auto()
    ORDER_ACCEPTED = auto()
    ORDER_REJECTED = auto()
    ORDER_PREPARING = auto()
    ORDER_READY = auto()
    ORDER_ON_THE_WAY = auto()
    ORDER_DELIVERED = auto()
    ORDER_CANCELLED = auto()
    ORDER_EXPIRED = auto()
    ORDER_FAILED = auto()
    ORDER_REPOSTED = auto()
    JOB_REMOVED = auto()
    JOB_ABANDONED = auto()
    SHOPPING_STARTED = auto()
    RECEIPT_ADDED = auto()
    SUBSTITUTE_PROPOSED = auto()
    SUBSTITUTE_APPROVED = auto()
    SUBSTITUTE_DECLINED = auto()
    CAP_RAISE_REQUESTED = auto()
    CAP_RAISE_PAID = auto()
    CAP_RAISE_DECLINED = auto()
    COURIER_ASSIGNED = auto()
    COURIER_RELEASED = auto()
    DELIVERY_CODE_LOCKED = auto()
    DELIVERY_CODE_REISSUED = auto()
    EARNING_CREDITED = auto()
    COMMISSION_CREDITED = auto()
    CREDIT_AVAILABLE = auto()
    WITHDRAWAL_PAID = auto()
    WITHDRAWAL_FAILED = auto()
    PRESENCE_EXPIRED = auto()
    APPLICATION_APPROVED = auto()
    APPLICATION_REJECTED = auto()
    MESSAGE_RECEIVED = auto()
    REVIEW_RECEIVED = auto()
    PRODUCT_BLOCKED = auto()
    DISPUTE_OPENED = auto()
    DISPUTE_RESOLVED = auto()


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "sms_due_at", postgresql_where=text("sms_due_at IS NOT NULL")),
        UniqueConstraint("user_id", "thread_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    # The role in which the app opens it; null when any role will do.
    role: Mapped[Role | None]
    # Ids and amounts only, never personal data. The app writes the text.
    payload: Mapped[dict[str, Any]]
    read: Mapped[bool] = mapped_column(default=False)
    # The user had muted this type: it is listed, but raises no alert and no SMS.
    is_muted: Mapped[bool] = mapped_column(default=False)
    # The order's id for MESSAGE_RECEIVED. A newer notification of a thread replaces the older one.
    thread_id: Mapped[UUID | None]

    # When the next attempt is due; null when there is nothing left to send.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    sms_due_at: Mapped[datetime | None]
    sms_attempt_count: Mapped[int] = mapped_column(default=0)


class MutedNotificationType(Base):
    __tablename__ = "muted_notification_types"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)


class AlertKind(StrEnum):
    DELIVERY_CODE_LOCKED = auto()
    ORDER_OVERDUE = auto()
    JOB_ABANDONED = auto()
    PAYMENT_OVERDUE = auto()
    WITHDRAWAL_OVERDUE = auto()
    TRANSFER_CONTRADICTED = auto()
    TRANSFER_UNCONFIRMED = auto()
    PAYOUT_ACCOUNT_EMPTY = auto()
    LEDGER_MISMATCH = auto()
    PARTY_SUSPENDED = auto()
    PAYMENT_AFTER_DELETION = auto()
    DISPUTE_OPENED = auto()


class AdminAlert(Entity):
    __tablename__ = "admin_alerts"
    __table_args__ = (
        Index(
            "uq_admin_alerts_open",
            "subject_id",
            "kind",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    kind: Mapped[AlertKind]
    # The order, payment, withdrawal or user that needs attention.
    subject_id: Mapped[UUID]
    message: Mapped[str]
    resolved_at: Mapped[datetime | None]
    # When to try emailing the alert next. Null once it has been sent.
    email_due_at: Mapped[datetime | None] = mapped_column(default=get_now)
