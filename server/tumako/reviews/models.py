from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import Role, User
from tumako.core.database import Entity

MAX_STARS = 5


class Review(Entity):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("order_id", "rater_id"),
        CheckConstraint(f"stars BETWEEN 1 AND {MAX_STARS}", name="stars_in_range"),
        CheckConstraint("rater_id <> target_user_id", name="rater_is_not_target"),
        Index(None, "target_user_id", "created_at", "id"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    rater_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The target's role in the order. A store shows only the reviews of its vendor as a vendor.
    target_role: Mapped[Role]
    stars: Mapped[int]
    text: Mapped[str | None]

    rater: Mapped[User] = relationship(foreign_keys=[rater_id])
