from enum import StrEnum, auto

from tumako.catalogue.models import Product, StoreStatus


class Availability(StrEnum):
    """Whether a link's product can be ordered, and if not, why."""

    AVAILABLE = auto()
    SOLD_OUT = auto()
    STORE_PAUSED = auto()
    HIDDEN = auto()
    DELETED = auto()


def get_availability(product: Product) -> Availability:
    if product.deleted_at:
        return Availability.DELETED
    if not product.is_listed:
        return Availability.HIDDEN
    if product.store.status == StoreStatus.PAUSED:
        return Availability.STORE_PAUSED
    return Availability.AVAILABLE if product.stock else Availability.SOLD_OUT
