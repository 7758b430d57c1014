from functools import partial
from typing import IO
from uuid import UUID

from tumako.core.context import get_now, get_settings
from tumako.core.database import db, run_after_commit
from tumako.core.errors import InvalidInputError, NotFoundError, UnauthorizedError
from tumako.core.queries import insert_row, lock_row
from tumako.media.images import encode_image_sizes
from tumako.media.models import Media, MediaPurpose
from tumako.media.storage import delete_images, write_image


def store_image(owner_id: UUID, purpose: MediaPurpose, stream: IO[bytes]) -> Media:
    contents = encode_image_sizes(stream, purpose, get_settings().image_max_pixels)
    media = insert_row(Media(owner_id=owner_id, purpose=purpose))
    for size, content in contents.items():
        write_image(media, size, content)
    return media


def attach_media(owner_id: UUID, media_id: UUID, purpose: MediaPurpose, field: str) -> Media:
    """Claim an upload for a product, message or other resource. `field` names it in the error."""
    media = lock_row(Media, media_id)
    if media is None or media.owner_id != owner_id or media.purpose != purpose:
        raise InvalidInputError(
            "invalid_media", f"{media_id} is not a {purpose} uploaded by the caller", field=field
        )
    media.attached_at = media.attached_at or get_now()
    return media


def get_own_media(owner_id: UUID, media_id: UUID) -> Media:
    media = db.session.get(Media, media_id)
    if media is None or media.owner_id != owner_id:
        raise NotFoundError("media", media_id)
    return media


def get_readable_media(reader_id: UUID | None, media_id: UUID) -> Media:
    """Return a public image, a profile photo, or the reader's own upload before it is attached.

    After that, the feature that attached a private image decides who reads it, and serves it.
    """
    media = db.session.get(Media, media_id)
    if media is None:
        raise NotFoundError("media", media_id)
    if media.is_public:
        return media
    if reader_id is None:
        raise UnauthorizedError("unauthorized", "A private image needs a session token")
    is_own_upload = media.owner_id == reader_id and media.attached_at is None
    is_profile_photo = media.purpose == MediaPurpose.PROFILE_PHOTO and media.attached_at
    if not (is_own_upload or is_profile_photo):
        raise NotFoundError("media", media_id)
    return media


def delete_media(media: Media) -> None:
    db.session.delete(media)
    run_after_commit(partial(delete_images, media))


def delete_photo(photo_id: UUID | None) -> None:
    media = db.session.get(Media, photo_id) if photo_id else None
    if media:
        delete_media(media)
