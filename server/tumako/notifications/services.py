"""Storing notifications, listing them and marking them read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tumako.accounts.models import Role
from tumako.core.database import db
from tumako.core.paging import DEFAULT_PAGE_SIZE, Cursor, Page, fetch_page
from tumako.notifications.models import MutedNotificationType, Notification, NotificationType
from tumako.notifications.push import push_after_commit
from tumako.notifications.sms import cancel_obsolete_sms, get_sms_due_time

IS_MUTED = exists().where(
    MutedNotificationType.user_id == bindparam("recipient_id"),
    MutedNotificationType.type == bindparam("notification_type"),
)
INSERT_NOTIFICATION = insert(Notification).values(is_muted=IS_MUTED)
UPSERT_NOTIFICATION = INSERT_NOTIFICATION.on_conflict_do_update(
    index_elements=[Notification.user_id, Notification.thread_id],
    set_=dict(INSERT_NOTIFICATION.excluded.items()),
).returning(Notification)


def notify_user(
    user_id: UUID,
    notification_type: NotificationType,
    role: Role | None = None,
    /,
    **payload: str | int,
) -> None:
    """Store a notification, and push it after commit. See `NotificationPayloadSchema`."""
    is_message = notification_type == NotificationType.MESSAGE_RECEIVED
    parameters = {
        "recipient_id": user_id,
        "notification_type": notification_type,
        "user_id": user_id,
        "type": notification_type,
        "role": role,
        "payload": payload,
        "thread_id": UUID(str(payload["order_id"])) if is_message else None,
        "sms_due_at": get_sms_due_time(notification_type),
    }
    notification = db.session.connection().execute(UPSERT_NOTIFICATION, parameters).mappings().one()
    cancel_obsolete_sms(notification_type, payload.get("order_id"))
    if not notification["is_muted"]:
        push_after_commit(notification)


def list_notifications(
    user_id: UUID, limit: int, cursor: Cursor | None = None
) -> Page[Notification]:
    return fetch_page(select(Notification).filter_by(user_id=user_id), Notification, limit, cursor)


def list_unread_notifications(user_id: UUID) -> list[Notification]:
    """Return the newest page of unread notifications."""
    statement = select(Notification).where(build_unread_filter(user_id))
    return fetch_page(statement, Notification, DEFAULT_PAGE_SIZE).items


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.execute(select(func.count()).where(build_unread_filter(user_id))).scalar_one()


def mark_notifications_read(user_id: UUID, ids: list[UUID]) -> None:
    mark_matching_read(user_id, Notification.id.in_(ids))


def mark_all_notifications_read(user_id: UUID, newest_created_at: datetime) -> None:
    mark_matching_read(user_id, Notification.created_at <= newest_created_at)


def mark_thread_notification_read(user_id: UUID, order_id: UUID) -> None:
    mark_matching_read(user_id, Notification.thread_id == order_id)


def mark_matching_read(user_id: UUID, condition: ColumnElement[bool]) -> None:
    """Reading a notification also cancels its SMS and any push retry."""
    db.session.connection().execute(
        update(Notification)
        .where(build_unread_filter(user_id), condition)
        .values(read=True, push_due_at=None, sms_due_at=None)
    )


def build_unread_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & ~Notification.read
