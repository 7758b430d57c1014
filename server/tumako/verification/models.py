from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.database import Entity


class ApplicationPurpose(StrEnum):
    SHOPPER = auto()
    COURIER = auto()
    BADGE = auto()


class ApplicationStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()


class ShopperApplication(Entity):
    """An identity check. Couriers and the verified badge use the same one."""

    __tablename__ = "shopper_applications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[ApplicationPurpose]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.DRAFT)
    reviewed_at: Mapped[datetime | None]
