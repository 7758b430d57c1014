from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.context import get_now
from tumako.core.database import Base, Entity, create_enum_type


class Role(StrEnum):
    CUSTOMER = auto()
    VENDOR = auto()
    PROMOTER = auto()
    SHOPPER = auto()
    COURIER = auto()


def format_public_name(name: str | None) -> str:
    """Return what other users see: the first name and an initial."""
    if not name:
        return "Tumako user"
    first_name, *other_names = name.split()
    return f"{first_name} {other_names[-1][0].upper()}." if other_names else first_name


def calculate_rating_avg(rating_sum: int, rating_count: int) -> float | None:
    return round(rating_sum / rating_count, 1) if rating_count else None


class RatingMixin:
    """Running totals of the reviews that a user or a store has received."""

    rating_count: Mapped[int] = mapped_column(default=0, server_default="0")
    rating_sum: Mapped[int] = mapped_column(default=0, server_default="0")

    @property
    def rating_avg(self) -> float | None:
        return calculate_rating_avg(self.rating_sum, self.rating_count)

    def add_rating(self, stars: int) -> None:
        self.rating_count += 1
        self.rating_sum += stars


class User(RatingMixin, Entity):
    __tablename__ = "users"

    # Null once the account is deleted.
    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    # Holding the shopper or courier role opens its screens; working also needs an approval.
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)), default=list)
    last_role: Mapped[Role | None]
    verified: Mapped[bool] = mapped_column(default=False)
    dob: Mapped[date | None]
    photo_url: Mapped[str | None]
    completed_job_count: Mapped[int] = mapped_column(default=0)
    location_consent_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    suspension_note: Mapped[str | None]
    withdrawals_blocked_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    # The `created_at` of the withdrawal that is the current deletion request's closing payout.
    closing_payout_at: Mapped[datetime | None]
    # When the erasure of a deleted account runs a second time.
    erasure_due_at: Mapped[datetime | None]

    @property
    def is_deleted(self) -> bool:
        return self.phone is None

    @property
    def public_name(self) -> str:
        return format_public_name(self.name)


IS_AWAITING_DELETION = User.deletion_requested_at.is_not(None) & User.phone.is_not(None)
Index(None, User.deletion_requested_at, postgresql_where=IS_AWAITING_DELETION)
Index(None, User.erasure_due_at, postgresql_where=User.erasure_due_at.is_not(None))


class SignInChallenge(Base):
    """A number's current sign-in code and its count of attempts."""

    __tablename__ = "sign_in_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class UserSession(Entity):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


class SocketConnection(Base):
    """An open socket, recorded so that any process can evict or disconnect it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    # Null from the end of the session until the socket's process has closed it.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    connected_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes]
    resource_id: Mapped[UUID | None]
    # The status code and arguments of a refusal that a repeated request receives again.
    error: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
