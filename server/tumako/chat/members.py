"""Each party's range of messages, read mark and unread count."""

from uuid import UUID

from sqlalchemy import delete, func, select

from tumako.accounts.sessions import list_session_rooms
from tumako.chat.events import MESSAGE_READ
from tumako.chat.models import ChatMember, Message
from tumako.core.database import db
from tumako.core.paging import MAX_PAGE_SIZE
from tumako.notifications.services import mark_thread_notification_read
from tumako.orders.access import list_party_ids, lock_party_order
from tumako.orders.events import party_removed
from tumako.orders.models import Order


def get_members(order_id: UUID) -> dict[UUID, ChatMember]:
    """Return the order's members by user id."""
    members = db.session.scalars(select(ChatMember).where(ChatMember.order_id == order_id))
    return {member.user_id: member for member in members}


def get_last_sequence(members: dict[UUID, ChatMember]) -> int:
    # The customer never leaves, so their range always ends at the newest message.
    return max((member.last_sequence for member in members.values()), default=0)


@party_removed.connect
def remove_member(order: Order, user_id: UUID) -> None:
    db.session.execute(delete(ChatMember).filter_by(order_id=order.id, user_id=user_id))
    mark_thread_notification_read(user_id, order.id)


def list_unread_threads(user_id: UUID) -> list[ChatMember]:
    """Return the user's memberships that have unread messages, newest order first."""
    statement = (
        select(ChatMember)
        .join(Order)
        .where(ChatMember.user_id == user_id, ChatMember.unread_count > 0)
        .order_by(Order.created_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    return list(db.session.scalars(statement))


def mark_messages_read(user_id: UUID, order_id: UUID, sequence: int) -> None:
    """Move the user's read mark forward to `sequence`. A repeated or older mark changes nothing."""
    order = lock_party_order(user_id, order_id)
    member = db.session.get(ChatMember, (order_id, user_id))
    if member is None or min(sequence, member.last_sequence) <= member.read_sequence:
        return
    if sequence < member.last_sequence:
        member.unread_count = count_received_messages(member, after=sequence)
    else:
        mark_thread_notification_read(user_id, order_id)
        member.unread_count = 0
    member.read_sequence = min(sequence, member.last_sequence)
    MESSAGE_READ.emit_to_rooms(list_session_rooms(list_party_ids(order)), member)


def count_received_messages(member: ChatMember, after: int) -> int:
    statement = select(func.count()).where(
        Message.order_id == member.order_id,
        Message.sequence > after,
        Message.sequence >= member.first_sequence,
        Message.sender_id != member.user_id,
    )
    return db.session.execute(statement).scalar_one()
