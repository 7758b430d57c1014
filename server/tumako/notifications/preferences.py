"""The types of notification that a user has muted."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tumako.core.database import db
from tumako.notifications.models import MutedNotificationType, NotificationType


def list_muted_types(user_id: UUID) -> list[NotificationType]:
    return sorted(db.session.scalars(select(MutedNotificationType.type).filter_by(user_id=user_id)))


def set_types_muted(user_id: UUID, types: list[NotificationType], is_muted: bool) -> None:
    if is_muted:
        rows = [{"user_id": user_id, "type": muted_type} for muted_type in sorted(types)]
        db.session.execute(insert(MutedNotificationType).values(rows).on_conflict_do_nothing())
    else:
        statement = delete(MutedNotificationType).filter_by(user_id=user_id)
        db.session.execute(statement.where(MutedNotificationType.type.in_(types)))
