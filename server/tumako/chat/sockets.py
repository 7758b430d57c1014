from limits import RateLimitItemPerMinute

from tumako.accounts.sessions import list_session_rooms
from tumako.accounts.sockets import get_socket_user_id
from tumako.chat.events import TYPING
from tumako.chat.history import is_read_only
from tumako.core.context import get_settings
from tumako.core.errors import RateLimitError
from tumako.core.events import register_socket_handler
from tumako.core.rate_limits import limiter
from tumako.core.schemas import Payload
from tumako.orders.access import get_party_order, list_party_ids
from tumako.orders.sockets import ORDER_ID_SCHEMA


@register_socket_handler("typing")
def relay_typing(payload: Payload) -> Payload:
    user_id = get_socket_user_id()
    rate_limit = RateLimitItemPerMinute(get_settings().typing_events_per_minute)
    if not limiter.limiter.hit(rate_limit, "typing", str(user_id)):
        raise RateLimitError("rate_limited", f"typing events are limited to {rate_limit}")
    order = get_party_order(user_id, ORDER_ID_SCHEMA.load(payload)["order_id"])
    if not is_read_only(order):
        rooms = list_session_rooms(list_party_ids(order) - {user_id})
        TYPING.emit_to_rooms(rooms, {"order_id": order.id, "user_id": user_id})
    return {"ok": True}
