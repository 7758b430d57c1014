from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.core.database import Entity


class Admin(Entity):
    """A console account. It is unrelated to any app user."""

    __tablename__ = "admins"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    disabled_at: Mapped[datetime | None]


class AdminSession(UserMixin, Entity):  # type: ignore[misc]  # Flask-Login has no types.
    """Flask-Login's user is the session, so that deleting this row invalidates its cookie."""

    __tablename__ = "admin_sessions"

    admin_id: Mapped[UUID] = mapped_column(ForeignKey("admins.id"), index=True)

    admin: Mapped[Admin] = relationship(lazy="joined")


class AuditAction(StrEnum):
    SIGNED_IN = auto()
    SIGNED_OUT = auto()
    VIEWED_APPLICATION = auto()
    VIEWED_IDENTITY_PHOTO = auto()
    APPROVED_APPLICATION = auto()
    REJECTED_APPLICATION = auto()
    RESOLVED_ALERT = auto()
    CLOSED_ORDER = auto()
    REISSUED_DELIVERY_CODE = auto()
    REQUERIED_TRANSFER = auto()
    SETTLED_TRANSFER = auto()
    CORRECTED_WITHDRAWAL = auto()
    UNBLOCKED_WITHDRAWALS = auto()
    HID_PRODUCT = auto()
    RESTORED_PRODUCT = auto()
    VIEWED_CHAT = auto()
    VIEWED_DISPUTE_PHOTO = auto()
    REFUNDED_DISPUTE = auto()
    DISMISSED_DISPUTE = auto()
    CORRECTED_NAME = auto()
    SUSPENDED_USER = auto()
    REINSTATED_USER = auto()
    REQUESTED_DELETION = auto()
    CANCELLED_DELETION = auto()


class AuditEntry(Entity):
    """What an admin did or viewed. It holds no personal data, so it can outlive an account."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at"),)

    admin_id: Mapped[UUID] = mapped_column(ForeignKey("admins.id"))
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    detail: Mapped[str | None]

    admin: Mapped[Admin] = relationship()
