"""Attaching photos to products, and releasing those that no product shows any more."""

from collections.abc import Iterable
from uuid import UUID

from blinker import Signal
from sqlalchemy import func, select

from tumako.catalogue.models import Product
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.queries import lock_row
from tumako.media.models import Media, MediaPurpose
from tumako.media.services import attach_media

# Sent with the vendor's id and `photo_ids`. The receiver deletes those that no order item shows.
product_photos_released = Signal()


def attach_photos(vendor_id: UUID, photo_ids: Iterable[UUID]) -> None:
    for photo_id in sorted(photo_ids):
        attach_media(vendor_id, photo_id, MediaPurpose.PRODUCT_PHOTO, "photo_ids")


def replace_photos(product: Product, photo_ids: list[UUID]) -> None:
    """Skip the ids of deleted photos, which a queued edit can still contain.

    Such a list is stale, so it may not remove a current photo: its sender may never have seen it.
    """
    current_ids = set(product.photo_ids)
    existing_ids = current_ids | lock_photos(current_ids ^ set(photo_ids))
    valid_ids = [photo_id for photo_id in photo_ids if photo_id in existing_ids]
    if not valid_ids:
        return
    removed_ids = current_ids - set(valid_ids)
    if removed_ids and valid_ids != photo_ids:
        raise ConflictError(
            "product_photos_changed",
            f"photoIds contains a deleted photo and omits a current photo of product {product.id}",
            field="photo_ids",
        )
    attach_photos(product.store.vendor_id, set(valid_ids) - current_ids)
    product.photo_ids = valid_ids
    release_photos(product, removed_ids)


def release_photos(product: Product, photo_ids: Iterable[UUID]) -> None:
    """The locks serialise concurrent edits of products that share a photo."""
    locked_ids = lock_photos(photo_ids)
    if not locked_ids:
        return
    statement = select(func.unnest(Product.photo_ids)).where(
        Product.store_id == product.store_id,
        Product.deleted_at.is_(None),
        Product.photo_ids.overlap(list(locked_ids)),
    )
    unused_ids = locked_ids - set(db.session.scalars(statement))
    product_photos_released.send(product.store.vendor_id, photo_ids=unused_ids)


def lock_photos(photo_ids: Iterable[UUID]) -> set[UUID]:
    """Lock the rows in id order, and return the ids of those that exist."""
    return {photo_id for photo_id in sorted(photo_ids) if lock_row(Media, photo_id)}
