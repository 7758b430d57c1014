from tumako.orders.models.order import (
    HAS_BUSY_COURIER,
    HAS_BUSY_SHOPPER,
    IS_SETTLED_AS_DELIVERED,
    PARTY_ID_COLUMNS,
    Order,
    OrderOrRow,
)
from tumako.orders.models.parts import CapRaise, OrderEvent, OrderItem, Receipt

__all__ = [
    "HAS_BUSY_COURIER",
    "HAS_BUSY_SHOPPER",
    "IS_SETTLED_AS_DELIVERED",
    "PARTY_ID_COLUMNS",
    "CapRaise",
    "Order",
    "OrderEvent",
    "OrderItem",
    "OrderOrRow",
    "Receipt",
]
