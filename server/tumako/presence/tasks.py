from datetime import timedelta

from tumako.core.context import get_now
from tumako.core.due_rows import process_due_rows
from tumako.core.tasks import register_periodic_task
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.presence.models import ShopperPresence
from tumako.presence.services import get_stale_cutoff, go_offline


@register_periodic_task(timedelta(seconds=30))
def expire_stale_presences() -> None:
    is_stale = ShopperPresence.online & (ShopperPresence.updated_at <= get_stale_cutoff())
    process_due_rows(ShopperPresence, is_stale, expire_presence)


def expire_presence(presence: ShopperPresence) -> None:
    go_offline(presence.user_id, expired_at=get_now())
    notify_user(presence.user_id, NotificationType.PRESENCE_EXPIRED, presence.role)
