from tumako.core.events import SocketEvent
from tumako.orders.access import list_party_ids
from tumako.orders.events import OrderIdSchema, publish_update
from tumako.orders.models import Order

DISPUTE_UPDATED = SocketEvent("dispute:updated", OrderIdSchema)


def publish_dispute_update(locked_order: Order) -> None:
    DISPUTE_UPDATED.emit_to_users(list_party_ids(locked_order), {"order_id": locked_order.id})
    publish_update(locked_order)
