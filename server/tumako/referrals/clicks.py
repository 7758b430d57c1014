"""Counts one click for each person who opens a link, through its web page, the app or both."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from tumako.accounts.services import get_user
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.queries import has_row, insert_row
from tumako.referrals.models import AccountClick, PageClick, ReferralLink

SIGN_UP_WINDOW = timedelta(days=1)


def record_page_click(link: ReferralLink) -> UUID:
    click = insert_row(PageClick(link_id=link.id))
    adjust_click_count(link, 1)
    return click.id


def record_app_click(link: ReferralLink, user_id: UUID, page_click_id: UUID | None = None) -> None:
    """Count the user's first click on `link`, and subtract the same person's page click."""
    statement = insert(AccountClick).values(user_id=user_id, link_id=link.id)
    is_first_click = bool(
        db.session.scalar(statement.on_conflict_do_nothing().returning(AccountClick.link_id))
    )
    has_page_click = bool(page_click_id) and claim_page_click(link, PageClick.id == page_click_id)
    if is_first_click and not has_page_click:
        has_page_click = claim_click_before_sign_up(link, user_id)
    is_counted = is_first_click and user_id != link.promoter_id
    adjust_click_count(link, int(is_counted) - int(has_page_click))


def claim_click_before_sign_up(link: ReferralLink, user_id: UUID) -> bool:
    """A person who installs the app and opens the link again arrives without a page click id.

    The first link that a new account opens is therefore taken to be one whose page they have seen.
    Only the total is reported, so it does not matter whose page click is claimed.
    """
    if has_row(AccountClick.user_id == user_id, AccountClick.link_id != link.id):
        return False
    return claim_page_click(
        link,
        PageClick.created_at > get_now() - SIGN_UP_WINDOW,
        PageClick.created_at < get_user(user_id).created_at,
    )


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
