from uuid import UUID

from sqlalchemy import select

from tumako.catalogue.photos import product_photos_released
from tumako.core.database import db
from tumako.media.services import delete_photo
from tumako.orders.models import Order, OrderItem


@product_photos_released.connect
def delete_unreferenced_photos(vendor_id: UUID, photo_ids: set[UUID]) -> None:
    """Delete each of `photo_ids` that no order item shows."""
    statement = (
        select(OrderItem.product_photo_id)
        .distinct()
        .join(Order)
        # `product_photo_id` has no index, so the vendor's orders bound the scan.
        .where(Order.vendor_id == vendor_id, OrderItem.product_photo_id.in_(photo_ids))
    )
    for photo_id in photo_ids.difference(db.session.scalars(statement)):
        delete_photo(photo_id)
