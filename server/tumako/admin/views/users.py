from uuid import UUID

from flask import render_template
from sqlalchemy import select, true

from tumako.accounts.models import Role, User
from tumako.accounts.services import get_user
from tumako.admin.actions import handle_action
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import fetch_listing, match_user
from tumako.admin.models import AuditAction
from tumako.catalogue.stores import find_own_store
from tumako.reconciliation import services as reconciliation
from tumako.verification.eligibility import load_history
from tumako.verification.models import ApplicationStatus
from tumako.wallet.services import get_wallet, list_entries

RECENT_ENTRY_COUNT = 10

blueprint = create_console_blueprint("users", __name__)


@blueprint.get("/users")
def list_users() -> str:
    listing = fetch_listing(
        select(User).order_by(User.created_at.desc(), User.id),
        match_user,
        {"all": true(), **{f"{role}s": User.roles.contains([role]) for role in Role}},
    )
    return render_template("admin/user_list.html", listing=listing)


@blueprint.get("/users/<uuid:user_id>")
def show_user(user_id: UUID) -> str:
    applications = load_history(user_id).applications
    return render_template(
        "admin/user.html",
        user=get_user(user_id),
        wallet=get_wallet(user_id),
        entries=list_entries(user_id, RECENT_ENTRY_COUNT).items,
        store=find_own_store(user_id),
        applications=[row for row in applications if row.status != ApplicationStatus.DRAFT],
    )


@blueprint.post("/users/<uuid:user_id>/unblock-withdrawals")
@handle_action(AuditAction.UNBLOCKED_WITHDRAWALS, "This user can withdraw again.", page=show_user)
def unblock_withdrawals(user_id: UUID) -> None:
    reconciliation.unblock_withdrawals(user_id)
