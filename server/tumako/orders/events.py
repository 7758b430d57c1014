"""An order's socket events. They carry nothing that any party may not see."""

from uuid import UUID

from blinker import Signal
from marshmallow import fields

from tumako.accounts.sessions import list_session_rooms
from tumako.accounts.sockets import evict_from_room
from tumako.core.events import SocketEvent
from tumako.core.rooms import RestrictedRoom
from tumako.core.schemas import EnumField, ResponseSchema
from tumako.orders.access import list_party_ids
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order


class OrderIdSchema(ResponseSchema):
    order_id = fields.UUID()


class StatusChangeSchema(OrderIdSchema):
    status = EnumField(OrderStatus)


STATUS_CHANGED = SocketEvent("status:changed", StatusChangeSchema)
ORDER_UPDATED = SocketEvent("order:updated", OrderIdSchema)
ORDER_REMOVED = SocketEvent("order:removed", OrderIdSchema)

# Sent with the order and `user_id`, inside the transaction that removes the party.
party_removed = Signal()


def get_order_room(order_id: UUID) -> str:
    return f"order:{order_id}"


def emit_to_order_room(event: SocketEvent, order: Order, **payload: object) -> None:
    """Emit to the room's sockets that belong to a live session of a current party.

    An eviction travels through Redis and can be lost, so room membership alone permits nothing.
    """
    session_rooms = list_session_rooms(list_party_ids(order))
    room = RestrictedRoom(room=get_order_room(order.id), permitted_rooms=session_rooms)
    event.emit_to_restricted_room(room, {"order_id": order.id, **payload})


def publish_status(order: Order) -> None:
    emit_to_order_room(STATUS_CHANGED, order, status=order.status)


def publish_update(order: Order) -> None:
    """Tell every party, in the order's room or not, to read the locked order again."""
    order.revision += 1
    ORDER_UPDATED.emit_to_users(list_party_ids(order), {"order_id": order.id})


def publish_party_removal(order: Order, user_id: UUID) -> None:
    party_removed.send(order, user_id=user_id)
    evict_from_room(user_id, get_order_room(order.id))
    ORDER_REMOVED.emit_to_users([user_id], {"order_id": order.id})
