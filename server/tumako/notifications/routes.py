from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page, PageQuerySchema
from tumako.core.schemas import Payload
from tumako.notifications import preferences, services
from tumako.notifications.models import Notification
from tumako.notifications.schemas import (
    NotificationCutoffSchema,
    NotificationIdsSchema,
    NotificationPageSchema,
    NotificationSettingsInputSchema,
    NotificationSettingsSchema,
    UnreadNotificationsSchema,
)

blueprint = create_protected_blueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.input(PageQuerySchema, location="query")
@blueprint.output(NotificationPageSchema)
def list_notifications(query_data: Payload) -> Page[Notification]:
    return services.list_notifications(get_caller_id(), **query_data)


@blueprint.get("/notifications/unread")
@blueprint.output(UnreadNotificationsSchema)
def list_unread_notifications() -> Payload:
    return {
        "items": services.list_unread_notifications(get_caller_id()),
        "unread_count": services.count_unread_notifications(get_caller_id()),
    }


@blueprint.post("/notifications/read")
@blueprint.input(NotificationIdsSchema)
@blueprint.output({}, status_code=204)
def mark_notifications_read(json_data: Payload) -> None:
    services.mark_notifications_read(get_caller_id(), **json_data)


@blueprint.post("/notifications/read-all")
@blueprint.input(NotificationCutoffSchema)
@blueprint.output({}, status_code=204)
def mark_all_notifications_read(json_data: Payload) -> None:
    services.mark_all_notifications_read(get_caller_id(), **json_data)


@blueprint.get("/notifications/settings")
@blueprint.output(NotificationSettingsSchema)
def get_notification_settings() -> Payload:
    return {"muted_types": preferences.list_muted_types(get_caller_id())}


@blueprint.patch("/notifications/settings")
@blueprint.input(NotificationSettingsInputSchema)
@blueprint.output(NotificationSettingsSchema)
def update_notification_settings(json_data: Payload) -> Payload:
    preferences.set_types_muted(get_caller_id(), **json_data)
    return {"muted_types": preferences.list_muted_types(get_caller_id())}
