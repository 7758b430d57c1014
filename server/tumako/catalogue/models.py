from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.database import Entity
from tumako.core.geo import Point
from tumako.media.models import get_media_url


class StoreCategory(StrEnum):
    GROCERIES = auto()
    FRESH_PRODUCE = auto()
    BUTCHERY = auto()
    BAKERY = auto()
    PHARMACY = auto()
    HOUSEHOLD = auto()
    BEAUTY = auto()
    FASHION = auto()
    ELECTRONICS = auto()
    OTHER = auto()


class StoreStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()


class Store(Entity):
    __tablename__ = "stores"

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    category: Mapped[StoreCategory]
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    lat: Mapped[float]
    lng: Mapped[float]
    # Null means open all day, every day.
    hours: Mapped[dict[str, Any] | None]
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.ACTIVE)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def logo_url(self) -> str | None:
        return get_media_url(self.logo_id) if self.logo_id else None


class Product(Entity):
    __tablename__ = "products"
    __table_args__ = (CheckConstraint("stock >= 0", name="stock_not_negative"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    price_ngwee: Mapped[int]
    stock: Mapped[int]
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(4, 2), default=Decimal(0))
    hidden: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]
