from uuid import UUID

from tumako.accounts.sessions import list_session_rooms
from tumako.chat.events import MESSAGE_NEW
from tumako.chat.history import is_read_only
from tumako.chat.members import get_last_sequence, get_members
from tumako.chat.models import ChatMember, Message
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.queries import insert_row
from tumako.media.models import MediaPurpose
from tumako.media.services import attach_media
from tumako.notifications.models import NotificationType
from tumako.orders.access import list_party_ids, lock_party_order
from tumako.orders.models import Order
from tumako.orders.notifications import get_party_role, notify_party


def send_message(
    sender_id: UUID,
    order_id: UUID,
    text: str | None = None,
    photo_id: UUID | None = None,
    client_id: str | None = None,
) -> Message:
    # The lock serialises sequence numbers, and keeps the parties fixed until the commit.
    order = lock_party_order(sender_id, order_id)
    party_ids = list_party_ids(order)
    # Erasure has emptied the chat of a deleted customer, and would not see a later message.
    if is_read_only(order) or (order.closed_at and order.customer.is_deleted):
        raise ConflictError("chat_read_only", f"The chat of order {order_id} is read-only")
    if party_ids == {sender_id}:
        # A party who joins later would never see the message.
        raise ConflictError("chat_has_no_recipient", f"Order {order_id} has no other party")
    if photo_id:
        attach_media(sender_id, photo_id, MediaPurpose.CHAT_PHOTO, "photo_id")

    members = get_members(order_id)
    sequence = get_last_sequence(members) + 1
    for user_id in party_ids - members.keys():
        members[user_id] = add_member(order, user_id, sequence)
    for user_id in party_ids:
        members[user_id].last_sequence = sequence
    recipients = [members[user_id] for user_id in party_ids - {sender_id}]
    for recipient in recipients:
        recipient.unread_count += 1

    message = insert_row(
        Message(
            order_id=order_id,
            sequence=sequence,
            sender_id=sender_id,
            sender_role=members[sender_id].role,
            client_id=client_id,
            text=text,
            photo_id=photo_id,
        )
    )
    MESSAGE_NEW.emit_to_rooms(list_session_rooms(party_ids), message)
    for recipient in recipients:
        notify_party(
            order,
            recipient.user_id,
            NotificationType.MESSAGE_RECEIVED,
            message_count=recipient.unread_count,
        )
    return message


def add_member(order: Order, user_id: UUID, first_sequence: int) -> ChatMember:
    member = ChatMember(
        order_id=order.id,
        user_id=user_id,
        role=get_party_role(order, user_id, NotificationType.MESSAGE_RECEIVED),
        first_sequence=first_sequence,
        unread_count=0,
    )
    db.session.add(member)
    return member
