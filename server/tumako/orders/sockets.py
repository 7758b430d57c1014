"""Joining and leaving the room `order:{id}`."""

from flask_socketio import join_room, leave_room

from tumako.accounts.sockets import get_socket_user_id
from tumako.core.events import register_socket_handler
from tumako.core.schemas import Payload
from tumako.orders.access import lock_party_order
from tumako.orders.events import OrderIdSchema, get_order_room

ORDER_ID_SCHEMA = OrderIdSchema()


@register_socket_handler("order:join")
def join_order_room(payload: Payload) -> Payload:
    # The lock makes a concurrent removal of this party run wholly before or after the join.
    order = lock_party_order(get_socket_user_id(), ORDER_ID_SCHEMA.load(payload)["order_id"])
    join_room(get_order_room(order.id))
    return {"ok": True}


@register_socket_handler("order:leave")
def leave_order_room(payload: Payload) -> Payload:
    leave_room(get_order_room(ORDER_ID_SCHEMA.load(payload)["order_id"]))
    return {"ok": True}
