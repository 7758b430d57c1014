from datetime import datetime
from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Row, Uuid, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import User
from tumako.catalogue.models import Store
from tumako.core.codes import UNAMBIGUOUS_ALPHABET, generate_code
from tumako.core.context import get_settings
from tumako.core.database import Entity
from tumako.core.geo import Point
from tumako.orders.enums import (
    ACTIVE_STATUSES,
    IN_TRANSIT_STATUSES,
    SHOPPING_STATUSES,
    CapRaiseStatus,
    CloseReason,
    FailureResolution,
    OrderStatus,
    OrderType,
    StoreType,
)
from tumako.orders.models.parts import CapRaise, OrderEvent, OrderItem, Receipt, get_order_photo_url
from tumako.payments.models import Payment


class Order(Entity):
    __tablename__ = "orders"

    # What people read out to each other. It is short, and therefore not unique.
    reference: Mapped[str] = mapped_column(
        default=lambda: generate_code(5, UNAMBIGUOUS_ALPHABET), index=True
    )
    type: Mapped[OrderType]
    # Incremented on each change, so that the app can discard a response that arrives late.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.DRAFT)
    item_count: Mapped[int]
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    store_type: Mapped[StoreType | None]
    preferred_store: Mapped[str | None]

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    vendor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    shopper_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    budget_cap_ngwee: Mapped[int | None]
    # The products' prices, or the sum of a request's receipts.
    subtotal_ngwee: Mapped[int] = mapped_column(default=0)
    fee_ngwee: Mapped[int]
    # What the customer pays: the fee plus the subtotal or the cap.
    total_ngwee: Mapped[int]
    paid_ngwee: Mapped[int] = mapped_column(default=0)
    refund_ngwee: Mapped[int] = mapped_column(default=0)
    # The share of the fee for a request's shopper or a catalogue order's delivery agent.
    earning_ngwee: Mapped[int]
    platform_expense_ngwee: Mapped[int] = mapped_column(default=0)
    # True while the order has an open dispute.
    is_disputed: Mapped[bool] = mapped_column(default=False, server_default="false")
    referral_code: Mapped[str | None]
    promoter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    commission_ngwee: Mapped[int] = mapped_column(default=0)

    address: Mapped[str]
    neighbourhood: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # Where a courier collects the goods.
    pickup_lat: Mapped[float | None]
    pickup_lng: Mapped[float | None]
    # Set while the order is on offer: to shoppers when posted, otherwise to couriers.
    offered_at: Mapped[datetime | None]
    # The shoppers and couriers who released the job. It is not offered to them again.
    released_by_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    handover_photo_id: Mapped[UUID | None]
    delivery_code: Mapped[str] = mapped_column(default=lambda: generate_code(4))
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    is_call_allowed: Mapped[bool] = mapped_column(default=False)

    # When the periodic task next acts on the order. What it does depends on `status`.
    deadline_at: Mapped[datetime | None] = mapped_column(index=True)
    overdue_at: Mapped[datetime | None]
    # When the shopper or delivery agent reported that they cannot complete the job.
    abandoned_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    close_reason: Mapped[CloseReason | None]
    close_note: Mapped[str | None]
    failure_resolution: Mapped[FailureResolution | None]

    # These are written through their id columns, because every flush examines each relationship
    # that is not view-only.
    store: Mapped[Store | None] = relationship(viewonly=True)
    customer: Mapped[User] = relationship(foreign_keys=[customer_id], viewonly=True)
    vendor: Mapped[User | None] = relationship(foreign_keys=[vendor_id], viewonly=True)
    shopper: Mapped[User | None] = relationship(foreign_keys=[shopper_id], viewonly=True)
    courier: Mapped[User | None] = relationship(foreign_keys=[courier_id], viewonly=True)
    events: Mapped[list[OrderEvent]] = relationship(order_by=OrderEvent.id, viewonly=True)
    payments: Mapped[list[Payment]] = relationship(order_by=Payment.sequence, viewonly=True)

    items: Mapped[list[OrderItem]] = relationship(order_by=OrderItem.position)
    cap_raises: Mapped[list[CapRaise]] = relationship(order_by=CapRaise.created_at)
    receipts: Mapped[list[Receipt]] = relationship(
        order_by=Receipt.created_at, cascade="all, delete-orphan"
    )

    def set_shopper(self, shopper: User | None) -> None:
        self.shopper = shopper
        self.shopper_id = shopper.id if shopper else None

    def set_courier(self, courier: User | None) -> None:
        self.courier = courier
        self.courier_id = courier.id if courier else None

    @property
    def delivery_agent_id(self) -> UUID | None:
        """Whoever holds the goods while they are in transit."""
        if self.status not in IN_TRANSIT_STATUSES:
            return None
        return self.courier_id or self.shopper_id or self.vendor_id

    @property
    def due_ngwee(self) -> int:
        return self.total_ngwee - self.paid_ngwee

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES

    @property
    def is_settled_as_delivered(self) -> bool:
        return (
            self.status == OrderStatus.DELIVERED
            or self.failure_resolution == FailureResolution.SETTLE_AS_DELIVERED
        )

    @property
    def is_delivery_code_locked(self) -> bool:
        return self.wrong_code_count >= get_settings().delivery_code_max_attempts

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def pickup_point(self) -> Point | None:
        if self.pickup_lat is None or self.pickup_lng is None:
            return None
        return Point(self.pickup_lat, self.pickup_lng)

    @property
    def open_cap_raise(self) -> CapRaise | None:
        return next((each for each in self.cap_raises if each.status == CapRaiseStatus.OPEN), None)

    @property
    def product_quantities(self) -> dict[UUID, int]:
        return {item.product_id: item.quantity for item in self.items if item.product_id}

    @property
    def handover_photo_url(self) -> str | None:
        return get_order_photo_url(self.id, self.handover_photo_id)


# An order, or a result row with some of its attributes, which is cheaper to load.
OrderOrRow: TypeAlias = Order | Row[*tuple[Any, ...]]

# A shopper is free again after a handover, and anyone is after abandoning the job.
BUSY_SHOPPER_STATUSES = (OrderStatus.ACCEPTED, *SHOPPING_STATUSES, OrderStatus.DELIVERING)
# The statuses are SQL literals, so that a prepared statement can use the partial index.
HAS_BUSY_SHOPPER = Order.abandoned_at.is_(None) & Order.status.in_(
    [literal_column(f"'{status}'") for status in BUSY_SHOPPER_STATUSES]
)
HAS_BUSY_COURIER = Order.abandoned_at.is_(None) & Order.closed_at.is_(None)
IS_OFFERED = Order.offered_at.is_not(None)
IS_SETTLED_AS_DELIVERED = (Order.status == OrderStatus.DELIVERED) | (
    Order.failure_resolution == FailureResolution.SETTLE_AS_DELIVERED
)
PARTY_ID_COLUMNS = (Order.customer_id, Order.vendor_id, Order.shopper_id, Order.courier_id)

Index("uq_orders_busy_shopper", Order.shopper_id, unique=True, postgresql_where=HAS_BUSY_SHOPPER)
Index("uq_orders_busy_courier", Order.courier_id, unique=True, postgresql_where=HAS_BUSY_COURIER)
Index("ix_orders_offered_pin", Order.lat, Order.lng, postgresql_where=IS_OFFERED)
Index("ix_orders_offered_pickup", Order.pickup_lat, Order.pickup_lng, postgresql_where=IS_OFFERED)
Index(None, Order.customer_id, Order.created_at, Order.id)
Index(None, Order.vendor_id, Order.created_at, Order.id)
Index(None, Order.vendor_id, Order.closed_at)
Index(
    None,
    Order.promoter_id,
    Order.referral_code,
    postgresql_include=["status", "failure_resolution", "commission_ngwee"],
    postgresql_where=Order.promoter_id.is_not(None),
)
Index(None, Order.shopper_id, Order.created_at, Order.id)
Index(None, Order.courier_id, Order.created_at, Order.id)
