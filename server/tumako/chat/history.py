"""Reading messages and their photos."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tumako.accounts.models import User
from tumako.chat.members import get_last_sequence, get_members
from tumako.chat.models import ChatMember, Message
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.paging import Page
from tumako.media.models import Media
from tumako.orders.access import get_party_order
from tumako.orders.models import Order


@dataclass(frozen=True)
class MessagePage(Page[Message]):
    # The range that the reader may read. It is empty when first_sequence exceeds last_sequence.
    first_sequence: int
    last_sequence: int
    read_marks: list[ChatMember]
    read_only_at: datetime | None


def get_read_only_time(order: Order) -> datetime | None:
    return order.closed_at + get_settings().closed_order_grace_period if order.closed_at else None


def is_read_only(order: Order) -> bool:
    read_only_at = get_read_only_time(order)
    return read_only_at is not None and get_now() >= read_only_at


def list_messages(
    reader_id: UUID, order_id: UUID, limit: int, cursor: int | None = None, after: int | None = None
) -> MessagePage:
    """Return the `limit` messages that follow `after`, or else precede `cursor`, newest first."""
    order = get_party_order(reader_id, order_id)
    members = get_members(order_id)
    last_sequence = get_last_sequence(members)
    reader = members.get(reader_id)
    first_sequence = reader.first_sequence if reader else last_sequence + 1

    if after is None:
        end = min(cursor - 1, last_sequence) if cursor else last_sequence
        start = max(end - limit + 1, first_sequence)
    else:
        start = max(after + 1, first_sequence)
        end = min(start + limit - 1, last_sequence)
    statement = (
        select(Message)
        .options(joinedload(Message.sender, innerjoin=True).load_only(User.name))
        .where(Message.order_id == order_id, Message.sequence.between(start, end))
        .order_by(Message.sequence.desc())
    )
    return MessagePage(
        items=list(db.session.scalars(statement)),
        next_cursor=str(start) if start > first_sequence else None,
        first_sequence=first_sequence,
        last_sequence=last_sequence,
        read_marks=list(members.values()),
        read_only_at=get_read_only_time(order),
    )


def get_message(reader_id: UUID, message_id: UUID) -> Message:
    message = db.session.get(Message, message_id)
    member = db.session.get(ChatMember, (message.order_id, reader_id)) if message else None
    if message is None or member is None or message.sequence < member.first_sequence:
        raise NotFoundError("message", message_id)
    return message


def get_message_photo(reader_id: UUID, order_id: UUID, message_id: UUID) -> Media:
    order = get_party_order(reader_id, order_id)
    message = get_message(reader_id, message_id)
    if message.order_id != order.id or message.photo_id is None:
        raise NotFoundError("message", message_id)
    return db.session.get_one(Media, message.photo_id)
