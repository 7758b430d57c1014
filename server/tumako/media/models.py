from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.database import Entity


class MediaPurpose(StrEnum):
    STORE_LOGO = auto()
    PRODUCT_PHOTO = auto()
    PROFILE_PHOTO = auto()
    NRC_PHOTO = auto()
    SELFIE = auto()
    RECEIPT = auto()
    SUBSTITUTE_PHOTO = auto()
    HANDOVER_PHOTO = auto()
    CHAT_PHOTO = auto()
    DISPUTE_PHOTO = auto()


class ImageSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


PUBLIC_PURPOSES = {MediaPurpose.STORE_LOGO, MediaPurpose.PRODUCT_PHOTO}


def get_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


class Media(Entity):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[MediaPurpose]
    attached_at: Mapped[datetime | None]

    @property
    def is_public(self) -> bool:
        return self.purpose in PUBLIC_PURPOSES

    @property
    def url(self) -> str:
        return get_media_url(self.id)
