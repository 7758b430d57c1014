"""An admin's control over a product's listing, which its vendor cannot override."""

from uuid import UUID

from tumako.accounts.models import Role
from tumako.catalogue.models import Product
from tumako.catalogue.products import lock_product
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user


def block_product(product_id: UUID, reason: str) -> Product:
    """Hide the product from customers. The vendor is notified, and reads `reason` in the editor."""
    product = lock_product(product_id)
    product.block_reason = reason
    notify_user(
        product.store.vendor_id,
        NotificationType.PRODUCT_BLOCKED,
        Role.VENDOR,
        product_id=str(product.id),
    )
    return product


def unblock_product(product_id: UUID) -> Product:
    product = lock_product(product_id)
    product.block_reason = None
    return product
