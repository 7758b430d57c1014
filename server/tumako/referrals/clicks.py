"""Counts one click for each person who opens a link, through its web page, the app or both."""

import hmac
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.queries import insert_row
from tumako.referrals.models import AccountClick, PageClick, ReferralLink


def record_page_click(link: ReferralLink, ip_address: str) -> UUID:
    click = insert_row(PageClick(link_id=link.id, ip_digest=hash_ip_address(link, ip_address)))
    adjust_click_count(link, 1)
    return click.id


def record_app_click(
    link: ReferralLink, user_id: UUID, ip_address: str, page_click_id: UUID | None = None
) -> None:
    """Count the user's first click, and subtract the page click that the same person made.

    A person who installs the app and taps the link again arrives without `page_click_id`. Their
    page click is taken to be the latest recent one from `ip_address`.
    """
    statement = insert(AccountClick).values(user_id=user_id, link_id=link.id)
    is_first_click = bool(
        db.session.scalar(statement.on_conflict_do_nothing().returning(AccountClick.link_id))
    )
    has_page_click = False
    if page_click_id:
        has_page_click = claim_page_click(link, PageClick.id == page_click_id)
    elif is_first_click:
        has_page_click = claim_page_click(
            link,
            PageClick.ip_digest == hash_ip_address(link, ip_address),
            PageClick.created_at > get_now() - get_settings().referral_ip_match_window,
        )
    is_counted = is_first_click and user_id != link.promoter_id
    adjust_click_count(link, int(is_counted) - int(has_page_click))


def claim_page_click(link: ReferralLink, *conditions: ColumnElement[bool]) -> bool:
    """Delete the link's latest page click that matches `conditions`; return whether one did."""
    latest_id = (
        select(PageClick.id)
        .where(PageClick.link_id == link.id, *conditions)
        .order_by(PageClick.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    statement = delete(PageClick).where(PageClick.id == latest_id).returning(PageClick.id)
    return db.session.scalar(statement) is not None


def adjust_click_count(link: ReferralLink, delta: int) -> None:
    if delta:
        statement = update(ReferralLink).filter_by(id=link.id)
        db.session.execute(statement.values(click_count=ReferralLink.click_count + delta))


def hash_ip_address(link: ReferralLink, ip_address: str) -> bytes:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"referral:{link.id}:{ip_address}".encode(), "sha256")
