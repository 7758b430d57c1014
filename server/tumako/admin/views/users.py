from uuid import UUID

from flask import render_template
from sqlalchemy import select, true
from wtforms import StringField

from tumako.account_closure import deletion, suspension
from tumako.accounts.models import Role, User
from tumako.accounts.schemas import MAX_NAME_LENGTH, MIN_NAME_LENGTH
from tumako.accounts.services import correct_name, get_user
from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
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


class NameCorrectionForm(ConsoleForm):
    full_name = create_text_field(
        "Full name", field_class=StringField, min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH
    )


class SuspensionForm(ConsoleForm):
    note = create_text_field("Reason", "Only admins read it.")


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
    user = get_user(user_id)
    applications = load_history(user_id).applications
    return render_template(
        "admin/user.html",
        user=user,
        deletion=user.deletion_requested_at and deletion.get_deletion_state(user_id),
        name_form=get_form(NameCorrectionForm),
        suspension_form=get_form(SuspensionForm),
        wallet=get_wallet(user_id),
        entries=list_entries(user_id, RECENT_ENTRY_COUNT).items,
        store=find_own_store(user_id),
        applications=[row for row in applications if row.status != ApplicationStatus.DRAFT],
    )


@blueprint.post("/users/<uuid:user_id>/correct-name")
@handle_action(
    AuditAction.CORRECTED_NAME, "Name corrected.", page=show_user, form_class=NameCorrectionForm
)
def correct_user_name(user_id: UUID, form: NameCorrectionForm) -> None:
    correct_name(user_id, form.full_name.data)


@blueprint.post("/users/<uuid:user_id>/unblock-withdrawals")
@handle_action(AuditAction.UNBLOCKED_WITHDRAWALS, "This user can withdraw again.", page=show_user)
def unblock_withdrawals(user_id: UUID) -> None:
    reconciliation.unblock_withdrawals(user_id)


@blueprint.post("/users/<uuid:user_id>/suspend")
@handle_action(
    AuditAction.SUSPENDED_USER,
    "User suspended and signed out everywhere.",
    page=show_user,
    form_class=SuspensionForm,
)
def suspend_user(user_id: UUID, form: SuspensionForm) -> None:
    suspension.suspend_user(user_id, form.note.data)


@blueprint.post("/users/<uuid:user_id>/reinstate")
@handle_action(AuditAction.REINSTATED_USER, "This user can sign in again.", page=show_user)
def reinstate_user(user_id: UUID) -> None:
    suspension.reinstate_user(user_id)


@blueprint.post("/users/<uuid:user_id>/request-deletion")
@handle_action(AuditAction.REQUESTED_DELETION, "Deletion requested.", page=show_user)
def request_deletion(user_id: UUID) -> None:
    deletion.request_deletion(user_id)


@blueprint.post("/users/<uuid:user_id>/cancel-deletion")
@handle_action(AuditAction.CANCELLED_DELETION, "Deletion request cancelled.", page=show_user)
def cancel_deletion(user_id: UUID) -> None:
    deletion.cancel_deletion(user_id)
