"""Sends notifications through the `PushGateway`, and retries the sends that fail."""

from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import RowMapping, update

from tumako.core.context import get_gateways, get_now
from tumako.core.database import commit_transaction, db, run_after_commit
from tumako.core.due_rows import process_due_rows
from tumako.core.events import SocketEvent
from tumako.core.schemas import Payload
from tumako.core.tasks import register_periodic_task
from tumako.gateways.interfaces import PushDeliveryError
from tumako.gateways.push import PUSH_EVENT_NAME
from tumako.notifications.models import Notification
from tumako.notifications.retries import POLL_INTERVAL, get_retry_time
from tumako.notifications.schemas import NotificationSchema

logger = structlog.get_logger()

PUSH_EVENT = SocketEvent(PUSH_EVENT_NAME, NotificationSchema)


def push_after_commit(notification: RowMapping) -> None:
    body = PUSH_EVENT.schema.dump(notification)
    run_after_commit(partial(attempt_push, notification["user_id"], body, attempt_count=1))


def attempt_push(user_id: UUID, body: Payload, attempt_count: int) -> None:
    """Send `body` outside a transaction. Only a failure is written, to schedule its retry."""
    try:
        get_gateways().push.send(user_id, body)
    except PushDeliveryError:
        logger.warning("push_failed", notification_id=body["id"], attempt_count=attempt_count)
        db.session.execute(
            update(Notification)
            .filter_by(id=UUID(body["id"]), read=False)
            .values(push_attempt_count=attempt_count, push_due_at=get_retry_time(attempt_count))
        )
        commit_transaction()


@register_periodic_task(POLL_INTERVAL)
def retry_failed_pushes() -> None:
    process_due_rows(Notification, Notification.push_due_at <= get_now(), retry_push)


def retry_push(notification: Notification) -> None:
    notification.push_due_at = None
    commit_transaction()
    body = PUSH_EVENT.schema.dump(notification)
    attempt_push(notification.user_id, body, notification.push_attempt_count + 1)
