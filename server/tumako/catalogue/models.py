from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    Uuid,
    and_,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from tumako.accounts.models import RatingMixin, User
from tumako.catalogue.hours import OpeningStatus, WeeklyHours, calculate_opening_status
from tumako.catalogue.search_text import fold_text
from tumako.core.context import get_now
from tumako.core.database import Entity
from tumako.core.geo import Point
from tumako.core.neighbourhoods import find_neighbourhood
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


def create_search_indexes(table_name: str) -> tuple[Index, Index]:
    """Index `search_vector` for words and prefixes, and `search_name` by trigram for typos."""
    return (
        Index(f"ix_{table_name}_search_vector", "search_vector", postgresql_using="gin"),
        Index(
            f"ix_{table_name}_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )


class Store(RatingMixin, Entity):
    """The rating counts reviews of the store's orders. The verified badge is the vendor's."""

    __tablename__ = "stores"
    __table_args__ = (
        Index("ix_stores_active_pin", "lat", "lng", postgresql_where=text("status = 'active'")),
        Index("ix_stores_position", text("mercator_point(lat, lng)"), postgresql_using="gist"),
        *create_search_indexes("stores"),
    )

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    category: Mapped[StoreCategory]
    logo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    lat: Mapped[float]
    lng: Mapped[float]
    # Null means open all day, every day.
    hours: Mapped[WeeklyHours | None] = mapped_column(JSONB(none_as_null=True))
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.ACTIVE)
    search_name: Mapped[str] = mapped_column(deferred=True)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('simple', search_name)", persisted=True), deferred=True
    )

    vendor: Mapped[User] = relationship(viewonly=True)

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = fold_text(name)
        return name

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def verified(self) -> bool:
        return self.vendor.verified

    @property
    def neighbourhood(self) -> str | None:
        return find_neighbourhood(self.point)

    @property
    def logo_url(self) -> str | None:
        return get_media_url(self.logo_id) if self.logo_id else None

    @property
    def opening_status(self) -> OpeningStatus:
        """Follows `hours` alone; a paused store is told apart by `status`."""
        return calculate_opening_status(self.hours, get_now())


class Product(Entity):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        Index(
            "ix_products_store_feed",
            "store_id",
            "created_at",
            "id",
            postgresql_where=text("deleted_at IS NULL"),
        ),
        *(
            Index(None, column_name, "id", postgresql_where=text("unit_commission_ngwee > 0"))
            for column_name in ("unit_commission_ngwee", "commission_pct")
        ),
        *create_search_indexes("products"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    # The first is the cover photo.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    price_ngwee: Mapped[int]
    stock: Mapped[int]
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(4, 2), default=Decimal(0))
    unit_commission_ngwee: Mapped[int] = mapped_column(
        Computed("floor(price_ngwee * commission_pct / 100)", persisted=True), deferred=True
    )
    hidden: Mapped[bool] = mapped_column(default=False)
    # Set while an admin hides the product. The vendor reads it and cannot clear it.
    block_reason: Mapped[str | None]
    deleted_at: Mapped[datetime | None]
    # Tells the app that an edit whose response was lost has been applied.
    last_edit_id: Mapped[str | None]
    search_name: Mapped[str] = mapped_column(deferred=True)
    search_description: Mapped[str] = mapped_column(default="", deferred=True)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            "setweight(to_tsvector('simple', search_name), 'A')"
            " || to_tsvector('simple', search_description)",
            persisted=True,
        ),
        deferred=True,
    )

    store: Mapped[Store] = relationship(viewonly=True)

    @validates("name", "description")
    def update_search_column(self, key: str, value: str) -> str:
        setattr(self, f"search_{key}", fold_text(value))
        return value

    @hybrid_property
    def is_listed(self) -> bool:
        """Whether customers may see the product. A sold-out product is still listed."""
        return not self.hidden and self.block_reason is None and self.deleted_at is None

    @is_listed.inplace.expression
    @classmethod
    def _build_listed_filter(cls) -> ColumnElement[bool]:
        return and_(~cls.hidden, cls.block_reason.is_(None), cls.deleted_at.is_(None))

    @property
    def photo_url(self) -> str:
        return get_media_url(self.photo_ids[0])

    @property
    def photo_urls(self) -> list[str]:
        return [get_media_url(photo_id) for photo_id in self.photo_ids]
