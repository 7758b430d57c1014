from datetime import timedelta

from sqlalchemy import select

from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.tasks import register_periodic_task
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.presence.models import ShopperPresence
from tumako.presence.services import get_stale_cutoff, go_offline


@register_periodic_task(timedelta(seconds=30))
def expire_stale_presences() -> None:
    statement = select(ShopperPresence).where(
        ShopperPresence.online, ShopperPresence.updated_at <= get_stale_cutoff()
    )
    for presence in db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)):
        go_offline(presence.user_id, expired_at=get_now())
        notify_user(presence.user_id, NotificationType.PRESENCE_EXPIRED, presence.role)
