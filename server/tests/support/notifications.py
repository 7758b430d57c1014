from tests.support.database import list_rows
from tumako.notifications.models import AdminAlert, Notification


def count_notifications(client, notification_type):
    return len(list_rows(Notification, user_id=client.user_id, type=notification_type))


def list_open_alert_kinds():
    return [alert.kind for alert in list_rows(AdminAlert, resolved_at=None)]
