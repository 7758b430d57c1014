from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import Role, User
from tumako.core.database import Base, Entity
from tumako.core.encryption import EncryptedText


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("order_id", "sequence"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    # Counts from 1 per order. The app reads a gap as a missed message, so no row is ever deleted.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sender_role: Mapped[Role]
    # The id of the sender's outbox entry, by which the app replaces its queued copy.
    client_id: Mapped[str | None]
    text: Mapped[str | None] = mapped_column(EncryptedText)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )

    sender: Mapped[User] = relationship()

    @property
    def image_url(self) -> str | None:
        return f"/orders/{self.order_id}/messages/{self.id}/photo" if self.photo_id else None


class ChatMember(Base):
    """The range of messages that one party may read.

    The first message after a party joins creates the row, and leaving the order deletes it. The
    range is therefore independent of the clock.
    """

    __tablename__ = "chat_members"
    __table_args__ = (
        Index("ix_chat_members_unread", "user_id", postgresql_where=text("unread_count > 0")),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[Role]
    first_sequence: Mapped[int]
    last_sequence: Mapped[int]
    read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int]
