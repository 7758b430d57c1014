"""A conversation for each order of the past week, timed by the order's own timeline."""

from datetime import datetime, timedelta
from itertools import cycle
from uuid import UUID

from sqlalchemy import select

from dev.seed.illustrations import BAGS_ASSET, Tint, store_illustration
from dev.seed.support import rewind_clock
from tumako.chat.members import mark_messages_read
from tumako.chat.schemas import MAX_SEQUENCE
from tumako.chat.sending import send_message
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.media.models import MediaPurpose
from tumako.orders.access import list_party_ids
from tumako.orders.enums import IN_TRANSIT_STATUSES, OrderStatus
from tumako.orders.models import Order

MAX_ORDER_AGE = timedelta(days=7)
LINE_INTERVAL = timedelta(seconds=40)
PHOTO_CAPTION = "All packed and ready."

# The lines that follow each status. The earner speaks first, and the customer every second line.
Script = dict[OrderStatus, list[str]]
SCRIPTS: list[Script] = [
    {
        OrderStatus.ACCEPTED: ["Muli bwanji? I have your order.", "Bwino, zikomo!"],
        OrderStatus.SHOPPING: ["I have arrived. Anything I should check?", "The freshest, please."],
        OrderStatus.RECEIPT_UPLOADED: [PHOTO_CAPTION, "That looks good."],
        OrderStatus.READY: [PHOTO_CAPTION],
        OrderStatus.DELIVERING: [
            "On my way. Any landmark nearby?",
            "A big mango tree by the gate.",
        ],
    },
    {
        OrderStatus.ACCEPTED: ["Hello, I am starting on your order now."],
        OrderStatus.DELIVERING: ["I am about 10 minutes away.", "Okay, I will wait outside."],
    },
    {
        OrderStatus.SHOPPING: ["There is a short queue here.", "No problem, take your time."],
        OrderStatus.PREPARING: ["We are packing it now.", "Please use a strong bag.", "We will."],
        OrderStatus.DELIVERING: ["Leaving now.", "Natotela. Knock hard, the bell is broken."],
    },
]


def seed_chats() -> None:
    rewind_clock(timedelta())
    now = get_now()
    statement = (
        select(Order)
        .where(Order.created_at > now - MAX_ORDER_AGE)
        .order_by(Order.created_at.desc())
    )
    orders = [order for order in db.session.scalars(statement) if len(list_party_ids(order)) > 1]
    for order, script in zip(orders, cycle(SCRIPTS)):
        send_script(order, script, now)
        if order.closed_at:
            for user_id in list_party_ids(order):
                mark_messages_read(user_id, order.id, MAX_SEQUENCE)


def send_script(order: Order, script: Script, now: datetime) -> None:
    sent_at = order.created_at
    for event in order.events:
        is_in_transit = event.status in IN_TRANSIT_STATUSES
        # The courier is a party by now, and would be sent the lines from before they joined.
        if order.courier_id and not is_in_transit:
            continue
        earner_id = order.courier_id or order.shopper_id or order.vendor_id
        assert earner_id
        lines = script.get(OrderStatus.DELIVERING if is_in_transit else event.status, [])
        for index, text in enumerate(lines):
            sent_at = min(max(sent_at + LINE_INTERVAL, event.created_at), now)
            rewind_clock(now - sent_at)
            send_line(order.customer_id if index % 2 else earner_id, order.id, text)


def send_line(sender_id: UUID, order_id: UUID, text: str) -> None:
    photo_id = None
    if text == PHOTO_CAPTION:
        photo_id = store_illustration(sender_id, MediaPurpose.CHAT_PHOTO, BAGS_ASSET, Tint.VIOLET)
    mark_messages_read(sender_id, order_id, MAX_SEQUENCE)
    send_message(sender_id, order_id, text, photo_id)
