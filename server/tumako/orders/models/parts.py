"""The rows that belong to one order."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.context import get_now
from tumako.core.database import Base, Entity
from tumako.media.models import get_media_url
from tumako.orders.enums import CapRaiseStatus, ItemStatus, OrderAction, OrderStatus


def get_order_photo_url(order_id: UUID, media_id: UUID | None) -> str | None:
    return f"/orders/{order_id}/photos/{media_id}" if media_id else None


class OrderItem(Entity):
    """A product line of a catalogue order, or a line of a shopping list."""

    __tablename__ = "order_items"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    quantity: Mapped[int] = mapped_column(default=1)
    # A product's unit price, or what the shopper paid for the line or its substitute.
    price_ngwee: Mapped[int | None]

    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    product_photo_id: Mapped[UUID | None]
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(4, 2), default=Decimal(0))

    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.PENDING)
    substitute_name: Mapped[str | None]
    substitute_photo_id: Mapped[UUID | None]
    substitute_proposed_at: Mapped[datetime | None]
    # From this time the shopper may answer the proposal themselves.
    substitute_deadline_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return get_media_url(self.product_photo_id) if self.product_photo_id else None

    @property
    def substitute_photo_url(self) -> str | None:
        return get_order_photo_url(self.order_id, self.substitute_photo_id)


class Receipt(Entity):
    __tablename__ = "receipts"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )
    amount_ngwee: Mapped[int]
    # The stall gave no till receipt: the photo shows the goods, and the shopper states the amount.
    is_declared: Mapped[bool]

    @property
    def image_url(self) -> str | None:
        return get_order_photo_url(self.order_id, self.photo_id)


class CapRaise(Entity):
    __tablename__ = "cap_raises"
    __table_args__ = (
        Index(
            "uq_cap_raises_open", "order_id", unique=True, postgresql_where=text("status = 'open'")
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[CapRaiseStatus] = mapped_column(default=CapRaiseStatus.OPEN)
    new_cap_ngwee: Mapped[int]
    increase_ngwee: Mapped[int]
    paid_ngwee: Mapped[int] = mapped_column(default=0)
    note: Mapped[str | None]

    @property
    def due_ngwee(self) -> int:
        return self.increase_ngwee - self.paid_ngwee


class OrderEvent(Base):
    """One step of the timeline: an action, and the status that the order had after it."""

    __tablename__ = "order_events"
    __table_args__ = (Index(None, "author_id", postgresql_where=text("author_id IS NOT NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    action: Mapped[OrderAction]
    status: Mapped[OrderStatus]
    # The reason that the actor typed. Only the admin reads it here.
    note: Mapped[str | None]
    # The user who typed `note`, so that it can be erased after they have left the order.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
