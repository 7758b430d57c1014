"""The SMS fallback. A killed app receives no push, so an unread urgent notification is texted."""

from datetime import datetime

import structlog
from sqlalchemy import update

from tumako.accounts.models import User
from tumako.core.context import get_gateways, get_now, get_settings
from tumako.core.database import commit_transaction, db
from tumako.core.due_rows import process_due_rows
from tumako.core.tasks import SMS_QUEUE, register_periodic_task
from tumako.gateways.interfaces import SmsDeliveryError
from tumako.notifications.models import Notification, NotificationType
from tumako.notifications.retries import POLL_INTERVAL, get_retry_time

logger = structlog.get_logger()

SMS_TEMPLATES = {
    NotificationType.ORDER_RECEIVED: (
        "Tumako: new order {order_reference} is waiting for your store. Open the app to accept it."
    ),
    NotificationType.CAP_RAISE_REQUESTED: (
        "Tumako: your shopper needs a bigger budget for order {order_reference}. "
        "Open the app to answer. Never share your PIN."
    ),
    NotificationType.ORDER_ON_THE_WAY: (
        "Tumako: order {order_reference} is on its way. Open the app for your delivery code."
    ),
}

# A notification of the key's type, to any party, makes the order's SMS of that type obsolete.
OBSOLETE_SMS_TYPES = {
    NotificationType.ORDER_ACCEPTED: [NotificationType.ORDER_RECEIVED],
    NotificationType.ORDER_REJECTED: [NotificationType.ORDER_RECEIVED],
    NotificationType.CAP_RAISE_PAID: [NotificationType.CAP_RAISE_REQUESTED],
    NotificationType.ORDER_DELIVERED: list(SMS_TEMPLATES),
    NotificationType.ORDER_CANCELLED: list(SMS_TEMPLATES),
    NotificationType.ORDER_FAILED: list(SMS_TEMPLATES),
}


def get_sms_due_time(notification_type: NotificationType) -> datetime | None:
    is_urgent = notification_type in SMS_TEMPLATES
    return get_now() + get_settings().sms_fallback_delay if is_urgent else None


def cancel_obsolete_sms(new_type: NotificationType, order_id: object) -> None:
    if new_type in OBSOLETE_SMS_TYPES:
        cancel_sms(order_id, *OBSOLETE_SMS_TYPES[new_type])


def cancel_sms(order_id: object, *notification_types: NotificationType) -> None:
    db.session.connection().execute(
        update(Notification)
        .where(
            Notification.sms_due_at.is_not(None),
            Notification.type.in_(notification_types),
            Notification.payload["order_id"].astext == str(order_id),
        )
        .values(sms_due_at=None)
    )


@register_periodic_task(POLL_INTERVAL, queue=SMS_QUEUE)
def send_due_sms() -> None:
    process_due_rows(Notification, Notification.sms_due_at <= get_now(), send_fallback_sms)


def send_fallback_sms(notification: Notification) -> None:
    phone = db.session.get_one(User, notification.user_id).phone
    if phone is None or notification.is_muted:
        notification.sms_due_at = None
    else:
        attempt_sms(notification, phone)


def attempt_sms(notification: Notification, phone: str) -> None:
    # The retry is committed first, so that it also follows a crash during the gateway call.
    notification.sms_attempt_count += 1
    notification.sms_due_at = get_retry_time(notification.sms_attempt_count)
    commit_transaction()
    text = SMS_TEMPLATES[notification.type].format_map(notification.payload)
    try:
        get_gateways().sms.send(phone, text)
    except SmsDeliveryError:
        logger.warning("sms_fallback_failed", notification_id=str(notification.id))
    else:
        notification.sms_due_at = None
