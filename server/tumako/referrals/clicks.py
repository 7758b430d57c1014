"""Counts one click for each person who opens a link, through its web page, the app or both."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tumako.accounts.models import UserSession
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.queries import has_row, insert_row
from tumako.referrals.models import AccountClick, PageClick, ReferralLink

# The longest time from reading the page to opening its link in the installed app.
INSTALLATION_WINDOW = timedelta(days=1)


def record_page_click(link: ReferralLink) -> UUID:
    click = insert_row(PageClick(link_id=link.id))
    adjust_click_count(link, 1)
    return click.id


def record_app_click(
    link: ReferralLink,
    user_id: UUID,
    page_click_id: UUID | None = None,
    age: timedelta = timedelta(),
) -> None:
    """Count the user's first click on `link`, made `age` ago, and subtract their page click."""
    statement = insert(AccountClick).values(user_id=user_id, link_id=link.id)
    is_first_click = bool(
        db.session.scalar(statement.on_conflict_do_nothing().returning(AccountClick.link_id))
    )
    if is_first_click:
        has_page_click = claim_for_first_click(link, user_id, page_click_id, age)
    else:
        has_page_click = claim_for_repeated_click(link, user_id, page_click_id)
    is_counted = is_first_click and user_id != link.promoter_id
    adjust_click_count(link, int(is_counted) - int(has_page_click))


def claim_for_first_click(
    link: ReferralLink, user_id: UUID, page_click_id: UUID | None, age: timedelta
) -> bool:
    """A person who installs the app and opens the link again arrives without `page_click_id`.

    An account's first link is therefore taken to be one whose page they saw before signing in.
    """
    is_recent = PageClick.created_at > get_now() - age - INSTALLATION_WINDOW
    if page_click_id:
        # If a user without an id has claimed this page click, their own remains instead.
        is_own = PageClick.id == page_click_id
        return claim_page_click(link, is_own) or claim_page_click(link, is_recent)
    if has_row(AccountClick.user_id == user_id, AccountClick.link_id != link.id):
        return False
    return claim_page_click(link, is_recent, PageClick.created_at < select_sign_in_time(user_id))


def claim_for_repeated_click(link: ReferralLink, user_id: UUID, page_click_id: UUID | None) -> bool:
    """Skip a page click from just before sign-in: the first click claimed another instead."""
    if page_click_id is None:
        return False
    signed_in_at = select_sign_in_time(user_id)
    precedes_sign_in = (PageClick.created_at < signed_in_at) & (
        PageClick.created_at > signed_in_at - INSTALLATION_WINDOW
    )
    return claim_page_click(link, PageClick.id == page_click_id, ~precedes_sign_in)


def select_sign_in_time(user_id: UUID) -> ScalarSelect[datetime]:
    statement = select(func.max(UserSession.created_at)).where(UserSession.user_id == user_id)
    return statement.scalar_subquery()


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
