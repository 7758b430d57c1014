from uuid import UUID

from sqlalchemy import select

from tumako.accounts.services import lock_user
from tumako.core.database import db
from tumako.media.models import Media, MediaPurpose
from tumako.media.services import attach_media, delete_media


def replace_profile_photo(user_id: UUID, photo_id: UUID | None) -> None:
    """Delete the previous photo. A `photo_id` of None leaves the user without one."""
    user = lock_user(user_id)
    purpose = MediaPurpose.PROFILE_PHOTO
    previous_url = user.photo_url
    user.photo_url = attach_media(user_id, photo_id, purpose, "photo_id").url if photo_id else None
    for media in db.session.scalars(select(Media).filter_by(owner_id=user_id, purpose=purpose)):
        if media.url == previous_url and media.id != photo_id:
            delete_media(media)
