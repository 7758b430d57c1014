"""Receipt, substitute and handover photos. Each has one use, and is deleted when that use ends."""

from uuid import UUID

from tumako.core.errors import ConflictError
from tumako.core.queries import lock_row
from tumako.media.models import Media, MediaPurpose
from tumako.media.services import attach_media


def attach_unused_photo(owner_id: UUID, photo_id: UUID, purpose: MediaPurpose) -> None:
    media = lock_row(Media, photo_id)
    if media and media.owner_id == owner_id and media.attached_at:
        raise ConflictError(
            "photo_already_used", f"Photo {photo_id} is already attached", field="photo_id"
        )
    attach_media(owner_id, photo_id, purpose, "photo_id")
