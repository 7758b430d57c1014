from uuid import UUID

from sqlalchemy import update

from tumako.chat.models import Message
from tumako.core.database import db


def erase_user_messages(user_id: UUID) -> None:
    """Empty the user's messages. The rows stay, so that no thread has a gap in its sequence."""
    statement = update(Message).filter_by(sender_id=user_id)
    db.session.execute(statement.values(text=None, photo_id=None))
