from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import User
from tumako.catalogue.models import Product
from tumako.core.context import get_settings
from tumako.core.database import Base, Entity


def get_link_url(code: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}/r/{code}"


class ReferralLink(Entity):
    __tablename__ = "referral_links"
    __table_args__ = (
        UniqueConstraint("promoter_id", "product_id"),
        Index(None, "promoter_id", "created_at", "id"),
    )

    promoter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    code: Mapped[str] = mapped_column(unique=True)
    click_count: Mapped[int] = mapped_column(default=0)

    promoter: Mapped[User] = relationship()
    product: Mapped[Product] = relationship()

    @property
    def url(self) -> str:
        return get_link_url(self.code)


class PageClick(Entity):
    """A counted visit to a link's web page that no account has claimed yet.

    The id is the value of the browser's cookie, and is passed to the app by "Open in Tumako".
    """

    __tablename__ = "referral_page_clicks"
    __table_args__ = (Index(None, "created_at"),)

    link_id: Mapped[UUID] = mapped_column(ForeignKey("referral_links.id"))


class AccountClick(Base):
    """Records that a user has opened a link in the app, so that a repeat is not counted."""

    __tablename__ = "referral_account_clicks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    link_id: Mapped[UUID] = mapped_column(ForeignKey("referral_links.id"), primary_key=True)


class Attribution(Base):
    """The link that applies to a customer's next order from a store."""

    __tablename__ = "referral_attributions"

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    link_id: Mapped[UUID] = mapped_column(ForeignKey("referral_links.id"))
    opened_at: Mapped[datetime] = mapped_column(index=True)
