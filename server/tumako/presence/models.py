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
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[Role]
    online: Mapped[bool] = mapped_column(default=False)
    lat: Mapped[float]
    lng: Mapped[float]
    # When the phone measured the position.
    recorded_at: Mapped[datetime]
    # When the server last received a position.
    updated_at: Mapped[datetime]
    courier_code: Mapped[str | None] = mapped_column(unique=True)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
