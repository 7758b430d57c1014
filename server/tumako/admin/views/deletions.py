"""The list of deletion requests. A request's blockers and actions are on its user's page."""

from flask import render_template
from sqlalchemy import select

from tumako.accounts.models import IS_AWAITING_DELETION, User
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import fetch_listing, match_user

blueprint = create_console_blueprint("deletions", __name__)


@blueprint.get("/deletions")
def list_deletions() -> str:
    listing = fetch_listing(
        select(User).order_by(User.deletion_requested_at, User.id),
        match_user,
        {"waiting": IS_AWAITING_DELETION, "completed": User.phone.is_(None)},
    )
    return render_template("admin/deletion_list.html", listing=listing)
