"""The last leg of a seeded order. `sender_id` is its shopper or its vendor."""

from datetime import timedelta
from uuid import UUID

from dev.seed.accounts import COURIER_PHONE, get_account
from dev.seed.illustrations import BAGS_ASSET, Tint, store_illustration
from dev.seed.support import advance_clock
from tumako.accounts.models import Role
from tumako.core.context import get_now
from tumako.media.models import MediaPurpose
from tumako.notifications.services import mark_all_notifications_read
from tumako.orders.access import list_party_ids
from tumako.orders.couriers import hand_over_order
from tumako.orders.delivery import deliver_order, start_delivery
from tumako.orders.models import Order
from tumako.presence.services import go_online, stop_sharing_location


def deliver_packed_order(sender_id: UUID, order: Order, is_handed_over: bool) -> None:
    advance_clock(timedelta(minutes=3))
    agent_id = get_account(COURIER_PHONE).id if is_handed_over else sender_id
    if is_handed_over:
        courier_code = str(go_online(agent_id, Role.COURIER, order.point).courier_code)
        photo_id = store_illustration(
            sender_id, MediaPurpose.HANDOVER_PHOTO, BAGS_ASSET, Tint.VIOLET
        )
        hand_over_order(sender_id, order.id, courier_code, photo_id)
    else:
        start_delivery(sender_id, order.id)
    advance_clock(timedelta(minutes=12))
    deliver_order(agent_id, order.id, order.delivery_code)
    for user_id in {sender_id, agent_id}:
        stop_sharing_location(user_id)
    for user_id in list_party_ids(order):
        mark_all_notifications_read(user_id, get_now())
