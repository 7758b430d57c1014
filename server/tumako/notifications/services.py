from functools import partial
from uuid import UUID

from tumako.accounts.models import Role
from tumako.core.context import get_gateways
from tumako.core.database import run_after_commit
from tumako.core.events import SocketEvent
from tumako.core.queries import insert_row
from tumako.gateways.push import PUSH_EVENT_NAME
from tumako.notifications.models import Notification, NotificationType
from tumako.notifications.schemas import NotificationSchema

PUSH_EVENT = SocketEvent(PUSH_EVENT_NAME, NotificationSchema)


def notify_user(
    user_id: UUID,
    notification_type: NotificationType,
    role: Role | None = None,
    /,
    **payload: str | int,
) -> None:
    """Store a notification, and push it after commit. See `NotificationPayloadSchema`."""
    notification = insert_row(
        Notification(user_id=user_id, type=notification_type, role=role, payload=payload)
    )
    body = PUSH_EVENT.schema.dump(notification)
    run_after_commit(partial(get_gateways().push.send, user_id, body))
