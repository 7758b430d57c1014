"""Removes what identifies the people who opened a link. Click counts are unaffected."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.tasks import register_periodic_task
from tumako.referrals.models import AccountClick, Attribution, PageClick

PAGE_CLICK_RETENTION = timedelta(days=90)


def erase_referral_data(user_id: UUID) -> None:
    """The user's own links stay and still open their products, but earn no commission."""
    db.session.execute(delete(AccountClick).filter_by(user_id=user_id))
    db.session.execute(delete(Attribution).filter_by(customer_id=user_id))


@register_periodic_task(timedelta(minutes=10))
def delete_expired_referral_data() -> None:
    now = get_now()
    attribution_cutoff = now - get_settings().referral_attribution_window
    db.session.execute(delete(PageClick).where(PageClick.created_at < now - PAGE_CLICK_RETENTION))
    db.session.execute(delete(Attribution).where(Attribution.opened_at < attribution_cutoff))
