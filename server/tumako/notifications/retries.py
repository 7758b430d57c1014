"""The retry schedule that push and SMS share."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.notifications.models import Notification

POLL_INTERVAL = timedelta(seconds=15)
FIRST_RETRY_DELAY = timedelta(seconds=30)


def get_retry_time(attempt_count: int) -> datetime | None:
    """Return when the attempt after `attempt_count` is due, or None if that was the last."""
    if attempt_count >= get_settings().notification_max_attempts:
        return None
    return get_now() + FIRST_RETRY_DELAY * (1 << (attempt_count - 1))


def lock_due_notifications(
    due_column: InstrumentedAttribute[datetime | None],
) -> Iterator[Notification]:
    """Lock and yield one due row at a time. The caller must move or clear its `due_column`."""
    statement = (
        select(Notification)
        .where(due_column <= get_now())
        .order_by(due_column)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while notification := db.session.scalar(statement):
        yield notification
