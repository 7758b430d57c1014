from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tumako.accounts.models import Role
from tumako.core.database import Base
from tumako.core.geo import Point


class ShopperPresence(Base):
    """The online flag and last position of a shopper, courier or delivering vendor."""

    __tablename__ = "shopper_presences"
    __table_args__ = (
        Index("ix_shopper_presences_online", "lat", "lng", postgresql_where=text("online")),
        Index(None, "updated_at", postgresql_where=text("online")),
        Index(
            "ix_shopper_presences_offline_position",
            "user_id",
            postgresql_where=text("NOT online AND lat IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[Role]
    online: Mapped[bool] = mapped_column(default=False)
    # Null once nobody needs the position.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # When the phone measured the position.
    recorded_at: Mapped[datetime | None]
    # When the server last received a position.
    updated_at: Mapped[datetime]
    # How often the position changed during the minute of `updated_at`.
    change_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Set while the user is offline because their position became stale.
    expired_at: Mapped[datetime | None]
    courier_code: Mapped[str | None] = mapped_column(unique=True)

    @property
    def point(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)
