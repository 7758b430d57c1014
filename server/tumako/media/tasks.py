from datetime import timedelta

from tumako.core.context import get_now, get_settings
from tumako.core.due_rows import process_due_rows
from tumako.core.tasks import register_periodic_task
from tumako.media.models import Media
from tumako.media.services import delete_media


@register_periodic_task(timedelta(hours=1))
def delete_unattached_media() -> None:
    """Delete uploads so old that no phone's outbox can still attach them."""
    cutoff = get_now() - get_settings().session_lifetime
    process_due_rows(Media, Media.attached_at.is_(None) & (Media.created_at < cutoff), delete_media)
